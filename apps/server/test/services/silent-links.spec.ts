import { sql } from 'kysely';
import { withStorage } from '../../src/backup/storage';
import { Config } from '../../src/config/config';
import { Database } from '../../src/shared/database/database';
import { Bus } from '../../src/shared/events/bus';
import { Redis } from '../../src/shared/redis';
import { ADMIN, Client, ok, startServer, TestServer, until } from '../support';
import { Link, mysqlBehindLink } from '../support/link';
import { finallyDo, ownStorage } from '../support/process';
import '../support/services';

const AWAY = { status: 503, body: { code: 'unavailable', params: { part: 'database' } } };
const unit = (serial) => ({ serial, model: 'Deck 2', customer: 'Café', site: 'Dock St' });

let healthy;
beforeAll(async () => {
  healthy = await startServer(await ownStorage());
  finallyDo(() => healthy.stop());
});

/** A second server with the shortest deadlines. A busy machine can miss those too, so the tests try it until it works. */
async function startHasty(env) {
  const kept = Object.entries(env).filter(([name]) => !/^(ADMIN|S3)_/.test(name));
  const server = new TestServer({ ...Object.fromEntries(kept), SERVICE_TIMEOUT: '3' });
  const start = () => server.start().then(() => true);
  await until(() => start().catch(() => false), 'the second server');
  finallyDo(() => server.stop());
  server.admin = new Client(server, healthy.admin.token);
  return server;
}

const serials = async () => (await healthy.admin.all('/units')).map(({ serial }) => serial).sort();

describe('a second server on MySQL', () => {
  let link, hasty;
  beforeAll(async () => {
    const behind = await mysqlBehindLink(healthy.env);
    link = behind.link;
    hasty = await startHasty(behind.env);
  });
  const isWell = async () => (await hasty.anonymous.get('/health')).status === 200;

  test('whose link goes silent at its commit frees the lock, says so, and never commits late', async () => {
    const create = () => hasty.admin.post('/units', unit('CUT-OFF'), { 'idempotency-key': 'cut-off' });
    link.when(/update `state`/, () => link.when(/commit/, () => link.silence()));
    let cutOff;
    await until(async () => {
      let isOver = false;
      cutOff = create().finally(() => (isOver = true));
      await until(() => link.isSilent || isOver);
      return link.isSilent;
    });

    const queued = hasty.app.get(Database).write(async () => 'written');
    const meanwhile = [hasty.anonymous.get('/health'), hasty.admin.get('/units'), queued.catch(({ code }) => code)];
    await ok(healthy.admin.post('/units', unit('OTHER')));
    await ok(healthy.anonymous.get('/health'));
    expect(await Promise.all([cutOff, ...meanwhile])).toMatchObject([AWAY, AWAY, AWAY, 'ECONNABORTED']);

    link.resume();
    await until(isWell, 'the link to be used again');
    expect(await serials()).toEqual(['OTHER']);
    const { cursor } = await healthy.admin.pull();
    await until(async () => (await create()).status === 201, 'the resend');
    const units = (await healthy.admin.pull(cursor)).changes.filter(({ kind }) => kind === 'unit');
    expect(units.map(({ record }) => record.serial)).toEqual(['CUT-OFF']);
  });

  test('is not healthy while something else keeps the write lock, and the holder is not cut off', async () => {
    await healthy.app.get(Database).write(async () => {
      expect(await hasty.anonymous.get('/health')).toMatchObject(AWAY);
    });
    await until(isWell, 'the lock to be free');
  });

  test('keeps a connection that has nothing to ask, for longer than MySQL would', async () => {
    const pause = sql`do sleep(2)`;
    const survives = () =>
      hasty.app
        .get(Database)
        .write(() => withStorage(new Config(healthy.env), ({ database }) => pause.execute(database.reader)))
        .catch(() => false);
    await until(survives, 'a write with a long pause in it');
  });
});

test('a server whose link to Redis goes silent serves on, and hears the others again once it is back', async () => {
  const link = await Link.to(healthy.env.REDIS_URL);
  const hasty = await startHasty({ ...healthy.env, REDIS_URL: link.url, RATE_LIMIT: 'on' });
  const { commands, subscriber } = hasty.app.get(Redis);
  await until(() => commands.isReady && subscriber.isReady, 'Redis');

  link.silence();
  await until(async () => (await hasty.anonymous.post('/auth/login', ADMIN)).status < 300, 'a sign-in');
  // Requests keep coming, so that the link is never idle.
  const hasGivenUp = async () => (await hasty.admin.get('/me')) && !commands.isReady && !subscriber.isReady;
  await until(hasGivenUp, 'the silent connections to be dropped');

  link.resume();
  let isHeard = false;
  hasty.app.get(Bus).listen((topics) => (isHeard ||= topics !== null));
  await until(async () => (await healthy.oven()) && isHeard, 'a poke from the other server');
  await until(() => commands.isReady, 'commands to go to Redis again');
});
