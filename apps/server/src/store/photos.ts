import { notFound } from '@ovens/domain';
import type { Db } from '../shared/database/schema';
import type { FileStore } from '../shared/files/file-store';
import { findPart } from './parts.repository';

export const thumbnailKeyOf = (fileKey: string) => fileKey.replace(/\.\w+$/, '.thumb.jpg');

/** A photo as JPEG or PNG. The caller has checked access. */
export async function readPhoto(db: Db, files: FileStore, id: string): Promise<Buffer> {
  const fileKey = (await findPart(db, id))?.fileKey;
  if (!fileKey) throw notFound();
  return files.get(fileKey);
}
