import { existsSync, mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { Kysely, SqliteAdapter, SqliteDialect, type SqliteDatabase } from 'kysely';
import { makePrivate, PRIVATE_FILE, PRIVATE_FOLDER } from '../files/private';
import type { Engine } from './engine';
import type { Db } from './schema';

const MOST_STATEMENTS = 500;
/** The write-ahead log grows for as long as a backup reads. Afterwards it is cut back to this. */
const LOG_BYTES = 32 * 2 ** 20;

export const sqliteFileIn = (dataDir: string) => join(dataDir, 'ovens.db');

/** What the names of a database's files end in. The database itself is last. */
export const SQLITE_ENDINGS = ['-wal', '-shm', ''];

/** SQLite rolls back schema changes too, so a migration that is cut short leaves nothing behind. */
class Dialect extends SqliteDialect {
  override createAdapter() {
    return Object.defineProperty(new SqliteAdapter(), 'supportsTransactionalDdl', { value: true });
  }
}

/** SQLite plans a query again at every run if its limit is a bare parameter. Any expression stops that. */
const plannedOnce = (sql: string) => sql.replaceAll(' limit ?', ' limit +?');

function withStatementCache(connection: Sqlite.Database): SqliteDatabase {
  const statements = new Map<string, Sqlite.Statement>();
  return {
    close: () => connection.close(),
    get inTransaction() {
      return connection.inTransaction;
    },
    prepare(sql) {
      let statement = statements.get(sql);
      if (!statement) {
        if (statements.size === MOST_STATEMENTS) statements.clear();
        statements.set(sql, (statement = connection.prepare(plannedOnce(sql))));
      }
      return statement;
    }
  };
}

/** The file is opened at the first query, because Kysely does not close a connection that it has never used. */
function connect(file: string, ...pragmas: string[]): Db {
  const database = async () => {
    const connection = new Sqlite(file);
    for (const pragma of pragmas) connection.pragma(pragma);
    return withStatementCache(connection);
  };
  return new Kysely({ dialect: new Dialect({ database }) });
}

/** The database holds the key that signs sessions. SQLite gives a new side file the mode of the database. */
function keepPrivate(file: string): void {
  if (!existsSync(file)) writeFileSync(file, '', { flag: 'a', mode: PRIVATE_FILE });
  for (const ending of SQLITE_ENDINGS) makePrivate(file + ending);
}

/** Readers have a connection of their own, so that they never see a write before it commits. */
export function openSqlite(dataDir: string): Engine {
  mkdirSync(dataDir, { recursive: true, mode: PRIVATE_FOLDER });
  const file = sqliteFileIn(dataDir);
  keepPrivate(file);
  return {
    name: 'sqlite',
    writer: connect(file, 'journal_mode = WAL', 'synchronous = FULL', `journal_size_limit = ${LOG_BYTES}`),
    reader: connect(file, 'query_only = ON'),
    begin: 'begin immediate',
    lockState: 'select seq, epoch from state'
  };
}
