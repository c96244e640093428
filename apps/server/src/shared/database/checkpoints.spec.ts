import { copyFileSync, existsSync, statSync } from 'node:fs';
import Sqlite from 'better-sqlite3';
import { sql } from 'kysely';
import { until } from '../../../test/support';
import { temporaryFolder } from '../../../test/support/process';
import { checkpointInBackground } from './checkpoints';
import { openSqlite, sqliteFileIn } from './sqlite';

test('the log reaches the database with no further commit, and stopping leaves one whole file', async () => {
  const folder = temporaryFolder();
  const [engine, file, log] = [openSqlite(folder), sqliteFileIn(folder), { warn: jest.fn() }];
  const end = await checkpointInBackground(engine, folder, log);
  await sql`create table filler as select randomblob(3000000) as bytes`.execute(engine.writer);
  await until(() => statSync(file).size > 3_000_000);

  await sql`insert into filler values ('last')`.execute(engine.writer);
  await engine.writer.destroy();
  await end();
  expect([existsSync(`${file}-wal`), log.warn.mock.calls]).toEqual([false, []]);
  copyFileSync(file, `${file}.copy`);
  const copy = new Sqlite(`${file}.copy`);
  expect(copy.prepare('select count(*) from filler').pluck().get()).toBe(2);
  copy.close();
});

test('a log that has grown large gives its disk space back', async () => {
  const folder = temporaryFolder();
  const { writer } = openSqlite(folder);
  await sql`create table filler as select zeroblob(40000000) as bytes`.execute(writer);
  await sql`insert into filler values ('next')`.execute(writer);
  expect(statSync(`${sqliteFileIn(folder)}-wal`).size).toBe(32 * 2 ** 20);
  await writer.destroy();
});
