import { existsSync } from 'node:fs';
import Sqlite from 'better-sqlite3';
import { sqliteFileIn } from '../shared/database/sqlite';

/** Tries something on the data folder's database, and gives SQLite's error code if it fails. */
function failureOf(dataDir: string, probe: (connection: Sqlite.Database) => unknown): string {
  if (!existsSync(sqliteFileIn(dataDir))) return '';
  const connection = new Sqlite(sqliteFileIn(dataDir), { timeout: 0 });
  try {
    probe(connection);
    return '';
  } catch (error) {
    if (error instanceof Sqlite.SqliteError) return error.code;
    throw error;
  } finally {
    connection.close();
  }
}

/** In WAL mode every connection holds a shared lock for as long as it is open, and the system frees it on a crash. */
export function sqliteIsOpen(dataDir: string): boolean {
  const lock = 'pragma locking_mode = exclusive; begin exclusive; commit';
  return failureOf(dataDir, (connection) => connection.exec(lock)) === 'SQLITE_BUSY';
}

export function sqliteIsDamaged(dataDir: string): boolean {
  let integrity: unknown = 'ok';
  const code = failureOf(
    dataDir,
    (connection) => (integrity = connection.pragma('integrity_check(1)', { simple: true }))
  );
  return integrity !== 'ok' || /^SQLITE_(CORRUPT|NOTADB)/.test(code);
}
