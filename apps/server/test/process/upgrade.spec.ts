import { readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { sql } from 'kysely';
import { withStorage } from '../../src/backup/storage';
import { Config } from '../../src/config/config';
import { migrate, migrationState } from '../../src/upgrade/migrate';
import { MIGRATIONS } from '../../src/upgrade/migrations';
import { ok } from '../support';
import { backUp, command, folderStorage, ownStorage, refusal, startProcess, succeed } from '../support/process';

const [FIRST] = Object.keys(MIGRATIONS);
const inDatabase = (env, work) => withStorage(new Config(env), ({ database }) => work(database.engine));
const migrationsIn = async (env) => (await inDatabase(env, migrationState)).done.sort();

async function oldFactory() {
  const env = await ownStorage();
  await inDatabase(env, async (engine) => {
    await migrate(engine, [FIRST]);
    const user = { id: 'u1', email: 'old@test.example', name: 'Old', role: 'crating', active: 1, seq: 0 };
    await engine.writer.insertInto('users').values(user).execute();
  });
  return { ...env, ADMIN_EMAIL: '', ADMIN_PASSWORD: '' };
}

test('older data is backed up as it was before it is migrated, once, and that backup restores', async () => {
  const env = await oldFactory();
  const backups = join(env.DATA_DIR, 'backups');
  for (let start = 0; start < 2; start++) await succeed(env, 'reset-password', 'old@test.example');
  expect(await migrationsIn(env)).toEqual(Object.keys(MIGRATIONS));
  expect(readdirSync(backups)).toEqual([expect.stringMatching(/-before-upgrade$/)]);

  const [backup, target] = [join(backups, readdirSync(backups)[0]), await ownStorage()];
  await succeed(target, 'restore', backup);
  const users = await inDatabase(target, ({ reader }) => reader.selectFrom('users').select('email').execute());
  expect([users, await migrationsIn(target)]).toEqual([[{ email: 'old@test.example' }], Object.keys(MIGRATIONS)]);
  expect(await migrationsIn({ DATA_DIR: backup })).toEqual([FIRST]);
});

test('if that backup cannot be made, the server does not start and the data stays as it was', async () => {
  const env = await oldFactory();
  const BACKUP_DIR = join(env.DATA_DIR, 'a-file');
  writeFileSync(BACKUP_DIR, '');
  expect(await command({ ...env, BACKUP_DIR, PORT: '0' })).toEqual(refusal('no backup could be put in BACKUP_DIR'));
  expect(await migrationsIn(env)).toEqual([FIRST]);
});

test('data from a newer release is refused, and restoring an earlier backup goes back', async () => {
  const server = await startProcess(folderStorage());
  const { env } = server;
  const { id } = await server.oven();
  expect(readdirSync(env.DATA_DIR)).not.toContain('backups');
  const backup = await backUp(env);
  await server.stop();
  await inDatabase(env, ({ writer }) => sql`insert into kysely_migration values ('9999-future', '')`.execute(writer));
  for (const name of ['serve', 'backup']) {
    expect(await command(env, name)).toEqual(refusal('written by a newer release (9999-future)'));
  }

  const [, aside] = /damaged or newer, is in (.+)/.exec(await succeed(env, 'restore', backup));
  await expect(migrationsIn({ DATA_DIR: aside })).rejects.toThrow('9999-future');
  await ok((await startProcess(env)).admin.get(`/units/${id}`));
});
