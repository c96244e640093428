import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { Kysely, SqliteAdapter, SqliteDialect, type SqliteDatabase } from 'kysely';
import type { Engine } from './engine';
import type { Db } from './schema';

const MOST_STATEMENTS = 500;

export const sqliteFileIn = (dataDir: string) => join(dataDir, 'ovens.db');

/** SQLite rolls back schema changes too, so a migration that is cut short leaves nothing behind. */
class Dialect extends SqliteDialect {
  override createAdapter() {
    return Object.defineProperty(new SqliteAdapter(), 'supportsTransactionalDdl', { value: true });
  }
}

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
        statements.set(sql, (statement = connection.prepare(sql)));
      }
      return statement;
    }
  };
}

function connect(file: string, ...pragmas: string[]): Db {
  const connection = new Sqlite(file);
  for (const pragma of pragmas) connection.pragma(pragma);
  return new Kysely({ dialect: new Dialect({ database: withStatementCache(connection) }) });
}

/** Readers have a connection of their own, so that they never see a write before it commits. */
export function openSqlite(dataDir: string): Engine {
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const file = sqliteFileIn(dataDir);
  return {
    name: 'sqlite',
    writer: connect(file, 'journal_mode = WAL', 'synchronous = FULL'),
    reader: connect(file, 'query_only = ON'),
    begin: 'begin immediate',
    lockState: 'select seq, epoch from state'
  };
}
