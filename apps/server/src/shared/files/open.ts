import type { Config } from '../../config/config';
import type { FileStore } from './file-store';
import { FolderStore } from './folder-store';

export async function openFileStore({ s3, dataDir }: Pick<Config, 's3' | 'dataDir'>): Promise<FileStore> {
  return s3 ? new (await import('./s3-store')).S3Store(s3) : FolderStore.open(dataDir);
}
