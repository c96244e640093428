import { randomUUID } from 'node:crypto';
import { notFound } from '@ovens/domain';
import type { Db } from '../shared/database/schema';
import type { FileStore } from '../shared/files/file-store';
import type { Picture } from '../shared/files/images';
import { findPart } from './parts.repository';

export const thumbnailKeyOf = (fileKey: string) => fileKey.replace(/\.\w+$/, '.thumb.jpg');

/** A photo as JPEG or PNG. The caller has checked access. */
export async function readPhoto(db: Db, files: FileStore, id: string): Promise<Buffer> {
  const fileKey = (await findPart(db, id))?.fileKey;
  if (!fileKey) throw notFound();
  return files.get(fileKey);
}

export interface StoredPicture {
  fileKey: string;
  /** Set when a write names this file. Otherwise nothing ever will. */
  used?: boolean;
}

/** The file is stored under a new key before its row commits, so no row lacks its file and none is overwritten. */
export async function withStoredPicture<T>(
  files: FileStore,
  { extension, full, thumbnail }: Picture,
  write: (stored: StoredPicture) => Promise<T>
): Promise<T> {
  const fileKey = `${randomUUID()}.${extension}`;
  const stored: StoredPicture = { fileKey };
  try {
    await files.put(fileKey, full);
    await files.put(thumbnailKeyOf(fileKey), thumbnail);
    return await write(stored);
  } finally {
    // After a commit whose outcome is unknown, `used` is set and the files stay.
    if (!stored.used) await Promise.allSettled([fileKey, thumbnailKeyOf(fileKey)].map((key) => files.remove(key)));
  }
}
