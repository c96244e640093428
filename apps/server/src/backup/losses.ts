// Files that are gone for good. Once the operator has accepted their loss, only new losses fail a command.
import { StartError } from '../config/config';
import { migrationState } from '../upgrade/migrate';
import { absentFrom } from './files';
import { readManifest } from './manifest';
import { withStorage, type Place, type Storage } from './storage';

const KEYS_A_WRITE = 200;

const isUpgraded = async ({ database }: Storage) =>
  (await migrationState(database.engine)).done.includes('0013-let-go');

async function unacceptedIn(storage: Storage, keys: string[]): Promise<string[]> {
  if (!(await isUpgraded(storage))) return keys;
  const rows = await storage.database.reader.selectFrom('lostFiles').select('fileKey').execute();
  const accepted = new Set(rows.map(({ fileKey }) => fileKey));
  return keys.filter((key) => !accepted.has(key));
}

/** Those of these files whose loss nobody has accepted. */
export const unaccepted = async (place: Place, keys: string[]): Promise<string[]> =>
  keys.length ? withStorage(place, (storage) => unacceptedIn(storage, keys)) : [];

/**
 * Accepts the loss of the files that this backup found nowhere, and that are still absent. The operator has been shown
 * those, whereas the store as it stands might only be a disk that is not mounted.
 */
export async function acceptLosses(folder: string, place: Place): Promise<string[]> {
  const { missing } = await readManifest(folder);
  return withStorage(place, async (storage) => {
    if (!(await isUpgraded(storage))) throw new StartError('Start the server once first, which upgrades the data');
    const keys = await absentFrom(storage.files, await unacceptedIn(storage, missing));
    const acceptedAt = new Date().toISOString();
    for (let start = 0; start < keys.length; start += KEYS_A_WRITE) {
      const rows = keys.slice(start, start + KEYS_A_WRITE).map((fileKey) => ({ fileKey, acceptedAt }));
      await storage.database.write(({ db }) => db.replaceInto('lostFiles').values(rows).execute());
    }
    return keys;
  });
}
