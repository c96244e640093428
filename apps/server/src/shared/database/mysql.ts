import { readFileSync } from 'node:fs';
import { Kysely, MysqlDialect } from 'kysely';
import { createPool } from 'mysql2';
import type { Engine } from './engine';
import type { Db } from './schema';

export function openMysql({ url, caFile }: { url: string; caFile?: string }): Engine {
  const ssl = caFile ? { ssl: { ca: readFileSync(caFile) } } : {};
  const connect = (connectionLimit: number): Db => {
    const pool = createPool({ uri: url, connectionLimit, charset: 'utf8mb4_bin', ...ssl });
    return new Kysely({ dialect: new MysqlDialect({ pool }) });
  };
  return {
    name: 'mysql',
    // The writer has a pool of its own, so that a crowd of readers never holds up a save.
    writer: connect(2),
    reader: connect(10),
    begin: 'start transaction',
    lockState: 'select seq, epoch from state where id = 1 for update'
  };
}
