import { link, mkdir, mkdtemp, readdir, rename, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { StartError } from '../config/config';
import { readState, type Database } from '../shared/database/database';
import { migrate, migrationState } from '../upgrade/migrate';
import { filePathIn, filesFolderIn, syncFolder } from '../shared/files/folder-store';
import { PRIVATE_FOLDER } from '../shared/files/private';
import { absentFrom, copyFiles, fileKeysIn, type Digests } from './files';
import { databaseDigestIn, isBackup, readManifest, writeManifest, type Manifest } from './manifest';
import { atOneMoment, copyRows, tablesOf } from './rows';
import { withStorage, type Storage } from './storage';

export interface Backup extends Manifest {
  folder: string;
  /** Files that the server has lost. This backup has them only because the one before it had. */
  rescued: string[];
}

/** A time that sorts, and that any file system takes as a name. */
export const stampOf = (time: Date) => time.toISOString().replace(/[:.]/g, '-');

/** Files never change, so those of the last backup are shared by hard link. What cannot be linked is copied later. */
async function shareFiles(parent: string, folder: string, keys: string[]): Promise<Digests> {
  const earlier = (await readdir(parent)).sort().map((name) => join(parent, name));
  const last = earlier.findLast(isBackup);
  const files = last && (await readManifest(last).catch(() => undefined))?.files;
  if (!last || !files) return {};

  const folders = new Set<string>();
  for (const key of keys.filter((candidate) => candidate in files)) {
    const path = filePathIn(folder, key);
    folders.add(dirname(path));
    await mkdir(dirname(path), { recursive: true, mode: PRIVATE_FOLDER });
    await link(filePathIn(last, key), path).catch(() => {});
  }
  for (const path of [...folders, filesFolderIn(folder)]) await syncFolder(path);
  return files;
}

/** MySQL keeps the part of a migration that it got through. Its tables then fit neither release. */
export class UnfinishedUpgrade extends StartError {}

async function assertUpgradeNotBegun(source: Database, blank: Database): Promise<void> {
  if (!(await migrationState(source.engine)).pending.length) return;
  const present = await source.reader.introspection.getTables();
  for (const { name, columns } of await blank.reader.introspection.getTables()) {
    if (present.find((table) => table.name === name)?.columns.length === columns.length) continue;
    throw new UnfinishedUpgrade('An upgrade of this database was cut short. Start the server, which finishes it');
  }
}

async function fill(folder: string, source: Storage, migrations: string[]) {
  return withStorage({ dataDir: folder }, async ({ database, files }) => {
    await migrate(database.engine, migrations);
    await assertUpgradeNotBegun(source.database, database);
    const tables = await tablesOf(database);
    await atOneMoment(source.database, (from) => database.write(({ db }) => copyRows(from, db, tables)));
    const keys = await fileKeysIn(database.reader);
    const copied = await copyFiles(source.files, files, keys, await shareFiles(dirname(folder), folder, keys));
    return { seq: (await readState(database.reader)).seq, ...copied };
  });
}

/** Copies one moment of a factory, which may be running, into a new folder in `parent`. It is named only once whole. */
export async function takeBackup(source: Storage, parent: string, suffix = ''): Promise<Backup> {
  const { done: migrations } = await migrationState(source.database.engine);
  if (!migrations.length) throw new StartError('The database is empty. Run this with the same settings as the server');

  const now = new Date();
  await mkdir(parent, { recursive: true, mode: PRIVATE_FOLDER });
  const unfinished = await mkdtemp(join(parent, '.unfinished-'));
  try {
    const contents = await fill(unfinished, source, migrations);
    const database = await databaseDigestIn(unfinished);
    const manifest: Manifest = { takenAt: now.toISOString(), migrations, database, ...contents };
    const rescued = await absentFrom(source.files, Object.keys(manifest.files));
    await writeManifest(unfinished, manifest);
    await syncFolder(unfinished);
    const folder = join(parent, stampOf(now) + suffix);
    await rename(unfinished, folder);
    await syncFolder(parent);
    return { ...manifest, folder, rescued };
  } finally {
    await rm(unfinished, { recursive: true, force: true });
  }
}
