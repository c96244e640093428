import { StartError, type Config } from '../config/config';
import type { Database } from '../shared/database/database';
import { migrate, migrationState } from '../upgrade/migrate';
import { openFileStore } from '../shared/files/open';

/** Brings the data up to this release. Data that an earlier release wrote is backed up first, or left alone. */
export async function upgrade(database: Database, config: Pick<Config, 's3' | 'dataDir' | 'backupDir'>): Promise<void> {
  const { done, pending } = await migrationState(database.engine);
  if (done.length && pending.length) {
    const { takeBackup, UnfinishedUpgrade } = await import('./backup');
    const source = { database, files: await openFileStore(config) };
    const backup = await takeBackup(source, config.backupDir, '-before-upgrade').catch((error: Error) => {
      if (error instanceof UnfinishedUpgrade) return undefined;
      throw new StartError(`The data was not upgraded, because no backup could be put in BACKUP_DIR: ${error.message}`);
    });
    if (backup) console.log(`Upgrading the data. A backup of it is in ${backup.folder}`);
    else console.log('Finishing an upgrade that was cut short. Its backup was made when it began.');
  }
  await migrate(database.engine);
}
