import type { Config } from '../../config/config';
import type { FileStore } from './file-store';
import { filesFolderIn, FolderStore } from './folder-store';
import { makePrivate } from './private';

export async function openFileStore({ s3, dataDir }: Pick<Config, 's3' | 'dataDir'>): Promise<FileStore> {
  if (s3) return new (await import('./s3-store')).S3Store(s3);
  makePrivate(filesFolderIn(dataDir));
  return FolderStore.open(dataDir);
}
