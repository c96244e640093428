import { rmSync } from 'node:fs';
import { join } from 'node:path';
import { HEADERS } from '@ovens/domain';
import { sql } from 'kysely';
import { withStorage } from '../../src/backup/storage';
import { Config } from '../../src/config/config';
import { ok } from '../support';
import { everythingIn } from '../support/audit';
import { backUp, command, folderStorage, ownStorage, refusal, startProcess, succeed } from '../support/process';
import '../support/services';

const inDatabase = (env, statement) =>
  withStorage(new Config(env), ({ database }) => sql.raw(statement).execute(database.engine.writer));

let server, small, before, position, first;
const unit = { serial: 'ŻÓŁĆ-北 🔥', model: 'Deck 2', customer: "O'Brien \\ ?", site: 'Dock St' };
const create = (headers = {}) => server.admin.post('/units', unit, { 'idempotency-key': 'once', ...headers });
const target = async () => ({ ...(await ownStorage()), ...small });

beforeAll(async () => {
  server = await startProcess((small = folderStorage()));
  await server.oven({}, 'signOff');
  const held = await server.oven();
  await held.photo('production');
  await ok(held.edit('production', { notes: '北'.repeat(10_000) }));
  await held.hold();
  first = await ok(create());
  [before, position] = [await everythingIn(server), await server.admin.pull()];
});

test('a move is refused while the server runs', async () => {
  expect(await command(await target(), 'move')).toEqual(refusal('is in use'));
  await server.stop();
});

test('a move is refused if the database holds a factory, or anything else', async () => {
  const taken = await ownStorage();
  await (await startProcess(taken)).stop();
  expect(await command({ ...taken, ...small }, 'move')).toEqual(refusal('is not empty'));

  const foreign = await target();
  await inDatabase(foreign, 'create table invoices (id int)');
  expect(await command(foreign, 'move')).toEqual(refusal('is not empty'));
});

test('a move that fails part-way leaves the database empty, and can be run again', async () => {
  const env = await target();
  expect(await command({ ...env, S3_BUCKET: 'no-such-bucket' }, 'move')).toEqual(refusal('Nothing was moved'));
  await inDatabase(small, `insert into sessions (id, userId, expiresAt) values ('${'x'.repeat(65)}', 'u', '')`);
  expect(await command(env, 'move')).toEqual(refusal('Data too long'));
  expect((await inDatabase(env, 'select * from units')).rows).toEqual([]);
  await inDatabase(small, "delete from sessions where userId = 'u'");
  await succeed(env, 'move');
});

test('after a move everything is there, and a phone carries on with its token, cursor and keys', async () => {
  const env = await target();
  await succeed(env, 'move');
  rmSync(join(small.DATA_DIR, 'files'), { recursive: true });
  Object.assign(server.env, env);
  await server.start();

  expect(await everythingIn(server)).toEqual(before);
  expect(await ok(create({ [HEADERS.epoch]: position.epoch }))).toEqual(first);
  const { id } = await server.oven({}, 'pass');
  const { reset, changes } = await server.admin.pull(position.cursor);
  expect([reset, changes.filter(({ kind }) => kind === 'unit').map((change) => change.id)]).toEqual([false, [id]]);
});

test('a backup of MySQL and S3 restores into SQLite and a folder, which is the way back', async () => {
  const back = folderStorage();
  await succeed(back, 'restore', await backUp(server.env));
  expect(await everythingIn(await startProcess(back))).toEqual(await everythingIn(server));
});

test('a MySQL database that a newer release wrote is never restored over', async () => {
  const backup = await backUp(server.env);
  await server.stop();
  await inDatabase(server.env, "insert into kysely_migration values ('9999-future', '')");
  expect(await command(server.env, 'restore', backup)).toEqual(refusal('Point DATABASE_URL at a new, empty one'));
});
