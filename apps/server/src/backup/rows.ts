import { hash } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';
import type { Kysely } from 'kysely';
import { StartError } from '../config/config';
import type { Database } from '../shared/database/database';
import type { Db, Schema } from '../shared/database/schema';

type Row = Record<string, unknown>;
/** Tables are copied without being known, so that data from any release can be. */
type AnyTables = Record<string, Row>;
type AnyDb = Kysely<Schema & AnyTables>;

/** Well inside SQLite's limit on parameters and MySQL's on a packet. */
const [BATCH_ROWS, BATCH_CHARACTERS] = [200, 1_000_000];

/** A digest of rows that does not depend on their order. */
class Checksum {
  sum = 0n;

  /** Gives the row's size. */
  add(row: Row): number {
    const text = JSON.stringify(row);
    this.sum += BigInt(`0x${hash('sha256', text)}`);
    return text.length;
  }
}

/** SQLite never yields by itself, and MySQL ends a connection that is not pinged meanwhile. */
async function* rowsOf(db: AnyDb, table: string) {
  let count = 0;
  for await (const row of db.selectFrom(table).selectAll().stream(BATCH_ROWS)) {
    yield row;
    if (++count % BATCH_ROWS === 0) await setImmediate();
  }
}

async function copyTable(from: AnyDb, to: AnyDb, table: string): Promise<void> {
  const [read, written] = [new Checksum(), new Checksum()];
  const batch: Row[] = [];
  let characters = 0;
  const flush = async () => {
    if (batch.length) await to.insertInto(table).values(batch.splice(0)).execute();
    characters = 0;
  };

  await to.deleteFrom(table).execute();
  for await (const row of rowsOf(from, table)) {
    batch.push(row);
    characters += read.add(row);
    if (batch.length === BATCH_ROWS || characters > BATCH_CHARACTERS) await flush();
  }
  await flush();

  for await (const row of rowsOf(to, table)) written.add(row);
  if (read.sum !== written.sum) throw new StartError(`The copy of the table ${table} differs from the original`);
}

/** Replaces the rows of each table, and reads them back to compare. Both sides must have had the same migrations. */
export async function copyRows(from: Db, to: Db, tables: string[]): Promise<void> {
  for (const table of tables) await copyTable(from.withTables<AnyTables>(), to.withTables<AnyTables>(), table);
}

/** Every table but the record of migrations. */
export const tablesOf = async ({ reader }: Database) =>
  (await reader.introspection.getTables()).map(({ name }) => name);

/** Reads one moment while others go on writing, whatever isolation a MySQL server defaults to. */
export const atOneMoment = <T>({ reader }: Database, read: (db: Db) => Promise<T>) =>
  reader.transaction().setIsolationLevel('repeatable read').execute(read);
