import { existsSync } from 'node:fs';
import { sql } from 'kysely';
import { StartError, type Config, type Service } from '../config/config';
import { Database } from '../shared/database/database';
import { sqliteFileIn } from '../shared/database/sqlite';
import type { FileStore } from '../shared/files/file-store';
import { openFileStore } from '../shared/files/open';
import { sqliteIsOpen } from './sqlite-file';

/** Where a factory is kept. With only a `dataDir`, that is SQLite and a folder, which is also what a backup is. */
export type Place = Pick<Config, 'dataDir' | 'mysql' | 's3'>;

export interface Storage {
  database: Database;
  files: FileStore;
}

/** To empty or index a large table takes far longer than anything that a request does. */
const BULK_PATIENCE = 60;

const patient = <S extends Service>(service?: S) =>
  service && { ...service, deadlineMs: service.deadlineMs * BULK_PATIENCE };

/** Opens a factory for work on the whole of it: a backup, a restore, a move or an upgrade. */
export async function withStorage<T>(
  { dataDir, mysql, s3 }: Place,
  work: (storage: Storage) => Promise<T>
): Promise<T> {
  const place = { dataDir, mysql: patient(mysql), s3: patient(s3) };
  const database = await Database.open(place);
  try {
    return await work({ database, files: await openFileStore(place) });
  } finally {
    await database.close();
  }
}

/** Opening SQLite would make an empty factory out of a mistyped DATA_DIR. */
export function assertExists({ mysql, dataDir }: Place): void {
  if (!mysql && !existsSync(sqliteFileIn(dataDir))) {
    throw new StartError(`There is no data in ${dataDir}. Run this with the same settings as the server`);
  }
}

/** MySQL shows an account only its own connections, so a server that signs in as another is not seen. */
async function mysqlIsOpen(place: Place): Promise<boolean> {
  const others = sql`select id from information_schema.processlist where db = database() and id != connection_id()`;
  return withStorage(place, async ({ database }) => (await others.execute(database.reader)).rows.length > 0);
}

export async function assertStopped(place: Place): Promise<void> {
  if (place.mysql ? await mysqlIsOpen(place) : sqliteIsOpen(place.dataDir)) {
    const name = place.mysql ? 'The MySQL database' : `The database in ${place.dataDir}`;
    throw new StartError(`${name} is in use. Stop every server, and anything else that has it open, first`);
  }
}
