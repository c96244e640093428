import { createHash } from 'node:crypto';
import { createReadStream, existsSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { array, number, object, string } from 'yup';
import { StartError } from '../config/config';
import { MIGRATIONS } from '../upgrade/migrations';
import { sqliteFileIn } from '../shared/database/sqlite';
import { FolderStore } from '../shared/files/folder-store';
import { PRIVATE_FILE } from '../shared/files/private';
import { digestOf, type CopiedFiles } from './files';

/** What a backup holds. It is written last, so a folder without one is no backup. */
export interface Manifest extends CopiedFiles {
  takenAt: string;
  migrations: string[];
  /** The change counter at the moment that was copied. */
  seq: number;
  /** The SHA-256 of the database file. */
  database: string;
}

const manifestSchema = object({
  takenAt: string().required(),
  migrations: array(string().required()).required(),
  seq: number().required(),
  database: string().required(),
  files: object().required(),
  missing: array(string().required()).required()
}).strict();

const manifestIn = (folder: string) => join(folder, 'backup.json');

export const isBackup = (folder: string) => existsSync(manifestIn(folder));

export const writeManifest = (folder: string, manifest: Manifest) =>
  writeFile(manifestIn(folder), `${JSON.stringify(manifest, null, 2)}\n`, { flush: true, mode: PRIVATE_FILE });

export async function readManifest(folder: string): Promise<Manifest> {
  if (!isBackup(folder)) throw new StartError(`${folder} is not a finished backup: it has no backup.json`);
  const text = await readFile(manifestIn(folder), 'utf8');
  try {
    return manifestSchema.validateSync(JSON.parse(text)) as Manifest;
  } catch {
    throw new StartError(`The backup in ${folder} is damaged: backup.json cannot be read`);
  }
}

export async function databaseDigestIn(folder: string): Promise<string> {
  const digest = createHash('sha256');
  for await (const chunk of createReadStream(sqliteFileIn(folder))) digest.update(chunk);
  return digest.digest('hex');
}

/** Reads every byte of a backup, and refuses one that this release cannot restore whole. */
export async function verifyBackup(folder: string): Promise<Manifest> {
  const manifest = await readManifest(folder);
  const unknown = manifest.migrations.filter((name) => !(name in MIGRATIONS));
  if (unknown.length) {
    throw new StartError(`This backup is from a newer release (${unknown.join(', ')}). Restore it with that release`);
  }

  const damaged = (what: string) => new StartError(`The backup in ${folder} is damaged: ${what} is missing or changed`);
  if (!existsSync(sqliteFileIn(folder)) || (await databaseDigestIn(folder)) !== manifest.database) {
    throw damaged('the database');
  }
  const files = await FolderStore.open(folder);
  for (const [key, digest] of Object.entries(manifest.files)) {
    if ((await digestOf(files, key)) !== digest) throw damaged(`the file ${key}`);
  }
  return manifest;
}
