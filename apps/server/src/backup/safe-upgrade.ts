import { StartError, type Config } from '../config/config';
import { Database } from '../shared/database/database';
import { migrate, migrationState } from '../upgrade/migrate';
import type { Place, Storage } from './storage';

async function backUpFirst(source: Storage, backupDir: string): Promise<void> {
  const { takeBackup, UnfinishedUpgrade } = await import('./backup');
  const backup = await takeBackup(source, backupDir, '-before-upgrade').catch((error: Error) => {
    if (error instanceof UnfinishedUpgrade) return undefined;
    throw new StartError(`The data was not upgraded, because no backup could be put in BACKUP_DIR: ${error.message}`);
  });
  if (backup) console.log(`Upgrading the data. A backup of it is in ${backup.folder}`);
  else console.log('Finishing an upgrade that was cut short. Its backup was made when it began.');
}

/**
 * Brings the data up to this release. Data that an earlier release wrote is backed up first, or left alone. It has
 * connections of its own, because a migration may take longer than a request is allowed to.
 */
export async function upgrade(place: Place & Pick<Config, 'backupDir'>): Promise<void> {
  const database = await Database.open(place);
  const { done, pending } = await migrationState(database.engine).finally(() => database.close());
  if (!pending.length) return;
  const { withStorage } = await import('./storage');
  await withStorage(place, async (storage) => {
    if (done.length) await backUpFirst(storage, place.backupDir);
    await migrate(storage.database.engine);
  });
}
