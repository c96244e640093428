import { StartError, type Config } from '../config/config';
import { readState, type Database } from '../shared/database/database';
import { migrate, migrationState } from '../upgrade/migrate';
import type { Db } from '../shared/database/schema';
import { hasUsers } from '../store/users.repository';
import { copyFiles, fileKeysIn, type CopiedFiles } from './files';
import { atOneMoment, copyRows, tablesOf } from './rows';
import { assertExists, assertStopped, withStorage, type Storage } from './storage';
import { upgrade } from './safe-upgrade';

const notEmpty = () => new StartError('The MySQL database is not empty. Point DATABASE_URL at a new, empty one');

/** Nothing can be made without an account, so tables with none are empty, as after a move that was cut short. */
async function assertNoAccounts(db: Db): Promise<void> {
  if (await hasUsers(db)) throw notEmpty();
}

async function assertEmpty(database: Database): Promise<void> {
  const { done } = await migrationState(database.engine);
  if (done.length) await assertNoAccounts(database.reader);
  else if ((await tablesOf(database)).length) throw notEmpty();
}

/** Files first, then every row in one transaction, so a move that fails leaves the database empty. */
async function copy(source: Storage, target: Storage): Promise<CopiedFiles> {
  const { reader } = source.database;
  const { seq } = await readState(reader);
  const tables = await tablesOf(source.database);
  const copied = await copyFiles(source.files, target.files, await fileKeysIn(reader));
  await migrate(target.database.engine);
  await target.database.write(async ({ db }) => {
    await assertNoAccounts(db);
    await atOneMoment(source.database, (from) => copyRows(from, db, tables));
    if ((await readState(reader)).seq !== seq) throw new StartError('A server wrote during the move. Stop it first');
  });
  return copied;
}

/** Copies the factory in DATA_DIR to MySQL and S3. Its epoch, counter and sessions go along, so phones carry on. */
export async function move(config: Config): Promise<CopiedFiles> {
  if (!config.mysql) throw new StartError('Set DATABASE_URL and S3_* to where the data should go');
  const folder = { dataDir: config.dataDir };
  assertExists(folder);
  await assertStopped(folder);
  await assertStopped(config);
  return withStorage(config, async (target) => {
    await assertEmpty(target.database);
    await target.files.check();
    await upgrade({ dataDir: config.dataDir, backupDir: config.backupDir });
    return withStorage(folder, (source) => copy(source, target));
  });
}
