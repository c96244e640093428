import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { copyFile, chmod, mkdir, mkdtemp, rename, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { StartError, type Config } from '../config/config';
import { readState } from '../shared/database/database';
import { migrate, migrationState, NewerData } from '../upgrade/migrate';
import { SQLITE_ENDINGS, sqliteFileIn } from '../shared/database/sqlite';
import { FolderStore } from '../shared/files/folder-store';
import { PRIVATE_FILE, PRIVATE_FOLDER } from '../shared/files/private';
import { ACCOUNT_TABLES, endSessionsAndCodes, followsOn, withdrawOutgrownNotices } from './accounts';
import { stampOf, takeBackup } from './backup';
import { copyFiles } from './files';
import { verifyBackup, type Manifest } from './manifest';
import { copyRows, tablesOf } from './rows';
import { sqliteIsDamaged } from './sqlite-file';
import { assertStopped, withStorage, type Storage } from './storage';

/** What became of the data that was there: a backup, or a database file that could only be moved. */
export interface Replaced {
  folder: string;
  as: 'backup' | 'file';
  seq: number;
}

export interface Restored {
  manifest: Manifest;
  replaced?: Replaced;
  accounts: 'present' | 'backup';
}

async function setAside(dataDir: string): Promise<Replaced> {
  const folder = join(dataDir, `replaced-${stampOf(new Date())}`);
  await mkdir(folder, { mode: PRIVATE_FOLDER });
  for (const ending of SQLITE_ENDINGS) {
    const file = sqliteFileIn(dataDir) + ending;
    if (existsSync(file)) await rename(file, sqliteFileIn(folder) + ending);
  }
  return { folder, as: 'file', seq: 0 };
}

async function keepPresent(config: Config): Promise<Replaced | undefined> {
  if (!config.mysql && sqliteIsDamaged(config.dataDir)) return setAside(config.dataDir);
  try {
    return await withStorage(config, async (present) => {
      if (!(await migrationState(present.database.engine)).done.length) return undefined;
      const { folder, seq } = await takeBackup(present, config.backupDir, '-before-restore');
      return { folder, as: 'backup', seq };
    });
  } catch (error) {
    if (!(error instanceof NewerData)) throw error;
    if (!config.mysql) return setAside(config.dataDir);
    throw new StartError('A newer release wrote this database. Point DATABASE_URL at a new, empty one to restore into');
  }
}

/** Runs `work` on a copy of the backup's database, brought up to this release. The backup itself is only read. */
async function withCopy<T>(folder: string, dataDir: string, work: (copy: Storage) => Promise<T>): Promise<T> {
  await mkdir(dataDir, { recursive: true, mode: PRIVATE_FOLDER });
  const scratch = await mkdtemp(join(dataDir, '.restoring-'));
  try {
    await copyFile(sqliteFileIn(folder), sqliteFileIn(scratch));
    await chmod(sqliteFileIn(scratch), PRIVATE_FILE);
    return await withStorage({ dataDir: scratch }, async ({ database }) => {
      await migrate(database.engine);
      return work({ database, files: await FolderStore.open(folder) });
    });
  } finally {
    await rm(scratch, { recursive: true, force: true });
  }
}

/** One transaction, so the data is either as it was or wholly restored. */
async function replaceRows(backup: Storage, target: Storage, keptAt: number): Promise<Restored['accounts']> {
  const from = backup.database.reader;
  const tables = await tablesOf(backup.database);
  return target.database.write(async ({ db, seq }) => {
    if (seq() !== keptAt) throw new StartError('A server is still writing to this database. Stop it first');
    const keepAccounts = await followsOn(from, db);
    await copyRows(from, db, keepAccounts ? tables.filter((table) => !ACCOUNT_TABLES.includes(table)) : tables);
    await (keepAccounts ? withdrawOutgrownNotices(from, db) : endSessionsAndCodes(db));
    // The counter never goes back, because accounts that were kept carry its later values.
    const state = { epoch: randomUUID(), seq: Math.max(seq(), (await readState(from)).seq) };
    await db.updateTable('state').set(state).execute();
    return keepAccounts ? 'present' : 'backup';
  });
}

export async function restore(folder: string, config: Config): Promise<Restored> {
  if (folder === config.dataDir) throw new StartError('DATA_DIR must not be the backup itself');
  const manifest = await verifyBackup(folder);
  await assertStopped(config);
  return withCopy(folder, config.dataDir, async (backup) => {
    const replaced = await keepPresent(config);
    return withStorage(config, async (target) => {
      await copyFiles(backup.files, target.files, Object.keys(manifest.files), manifest.files);
      await migrate(target.database.engine);
      return { manifest, replaced, accounts: await replaceRows(backup, target, replaced?.seq ?? 0) };
    });
  });
}
