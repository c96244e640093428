import { hash } from 'node:crypto';
import { StartError } from '../config/config';
import type { Db } from '../shared/database/schema';
import { thumbnailKeyOf } from '../store/photos';
import { isLostFile, type FileStore } from '../shared/files/file-store';

/** The SHA-256 of each file, by key. */
export type Digests = Record<string, string>;

export interface CopiedFiles {
  files: Digests;
  /** Files that a record names, and that were already gone. */
  missing: string[];
}

const AT_ONCE = 16;

/** A file is stored before its row commits and outlives it by a month, so any moment's rows have all their files. */
export async function fileKeysIn(db: Db): Promise<string[]> {
  const parts = await db.selectFrom('parts').select('fileKey').distinct().where('fileKey', 'is not', null).execute();
  return parts.flatMap(({ fileKey }) => (fileKey ? [fileKey, thumbnailKeyOf(fileKey)] : []));
}

const readIfThere = (store: FileStore, key: string) =>
  store.get(key).catch((error: unknown) => {
    if (isLostFile(error)) return undefined;
    throw error;
  });

export async function digestOf(store: FileStore, key: string): Promise<string | undefined> {
  const bytes = await readIfThere(store, key);
  return bytes && hash('sha256', bytes);
}

async function copyFile(from: FileStore, to: FileStore, key: string, known?: string): Promise<string | undefined> {
  const present = await digestOf(to, key);
  if (present && present === known) return present;
  const bytes = await readIfThere(from, key);
  if (!bytes) return known ? undefined : present;
  const digest = hash('sha256', bytes);
  if (digest === present) return digest;
  await to.put(key, bytes);
  if ((await digestOf(to, key)) !== digest) throw new StartError(`The copy of ${key} differs from the original`);
  return digest;
}

async function forEachKey(keys: string[], work: (key: string) => Promise<void>): Promise<void> {
  for (let start = 0; start < keys.length; start += AT_ONCE) {
    // All settle first, so that nothing is still being written when a failed copy is cleared away.
    const outcomes = await Promise.allSettled(keys.slice(start, start + AT_ONCE).map(work));
    for (const outcome of outcomes) if (outcome.status === 'rejected') throw outcome.reason;
  }
}

/** The files that the store lacks. One whose digest is `known` is read, and counts as absent if it is damaged. */
export async function absentFrom(store: FileStore, keys: string[], known: Digests = {}): Promise<string[]> {
  const absent: string[] = [];
  await forEachKey(keys, async (key) => {
    const isThere = known[key] ? (await digestOf(store, key)) === known[key] : await store.has(key);
    if (!isThere) absent.push(key);
  });
  return absent.sort();
}

/** Copies the files that `to` lacks or has damaged, and reads each back. One that matches `known` is not fetched. */
export async function copyFiles(from: FileStore, to: FileStore, keys: string[], known: Digests = {}) {
  const copied: CopiedFiles = { files: {}, missing: [] };
  await forEachKey(keys, async (key) => {
    const digest = await copyFile(from, to, key, known[key]);
    if (digest) copied.files[key] = digest;
    else copied.missing.push(key);
  });
  return copied;
}
