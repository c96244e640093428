import type { Config } from '../config/config';
import { FolderStore } from '../shared/files/folder-store';
import { absentFrom, copyFiles, fileKeysIn, type CopiedFiles } from './files';
import { verifyBackup } from './manifest';
import { withStorage } from './storage';

/** Copies from a backup the files that today's records name and the store has lost or damaged. No record changes. */
export async function putBackFiles(folder: string, config: Config): Promise<CopiedFiles> {
  const manifest = await verifyBackup(folder);
  const backup = await FolderStore.open(folder);
  return withStorage(config, async ({ database, files }) =>
    copyFiles(backup, files, await absentFrom(files, await fileKeysIn(database.reader), manifest.files))
  );
}
