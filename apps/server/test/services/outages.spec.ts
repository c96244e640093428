import { sql } from 'kysely';
import { withStorage } from '../../src/backup/storage';
import { Config } from '../../src/config/config';
import { MIGRATIONS } from '../../src/upgrade/migrations';
import { ok, photo } from '../support';
import { expectExactly } from '../support/audit';
import { Crew } from '../support/crew';
import { ownStorage, startProcess } from '../support/process';
import { freePort } from '../support/services';

const inDatabase = (env, work) => withStorage(new Config(env), ({ database }) => work(database.engine.writer));
const alreadyGone = (error) => expect(error.code).toBe('ER_NO_SUCH_THREAD');

test('when MySQL drops every connection under load, nothing is lost and the server finds it again', async () => {
  const server = await startProcess(await ownStorage());
  const crew = await Crew.start([server], 8);
  const others = sql`select id from information_schema.processlist where db = database() and id != connection_id()`;
  for (let outage = 0; outage < 10; outage++) {
    await crew.writes(15);
    await inDatabase(server.env, async (db) => {
      for (const { id } of (await others.execute(db)).rows) await sql.raw(`kill ${id}`).execute(db).catch(alreadyGone);
    });
  }
  await crew.stop();
  expect(crew.cutOff).toBeGreaterThan(0);
  await expectExactly(server, crew);
});

test('without its file store a server refuses uploads, says why, and takes answers', async () => {
  const server = await startProcess({ ...(await ownStorage()), S3_ENDPOINT: `http://127.0.0.1:${await freePort()}` });
  const oven = await server.oven();
  const away = { status: 503, body: { code: 'unavailable', params: { part: 'file store' } } };
  expect(await server.admin.upload({ taskId: oven.taskId('production') }, await photo())).toMatchObject(away);
  expect(await server.anonymous.get('/health')).toMatchObject(away);
  expect(await ok(oven.edit('production', { notes: 'Saved' }))).toMatchObject({ notes: 'Saved', attachments: [] });
});

test('a migration that was cut short, which MySQL cannot undo, is finished by the next start', async () => {
  const env = await ownStorage();
  await (await startProcess(env)).stop();
  await inDatabase(env, async (db) => {
    await sql`delete from kysely_migration`.execute(db);
    await sql`drop table tallies`.execute(db);
    await sql`drop index users_seq on users`.execute(db);
  });
  const server = await startProcess(env);
  await server.oven({}, 'pass');
  const { rows } = await inDatabase(env, (db) => sql`select name from kysely_migration order by name`.execute(db));
  expect(rows.map(({ name }) => name)).toEqual(Object.keys(MIGRATIONS));
});
