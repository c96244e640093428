import type { Db } from './schema';

/** All that differs between SQLite and MySQL once the tables exist. */
export interface Engine {
  name: 'sqlite' | 'mysql';
  /** Sees only what has been committed. */
  reader: Db;
  writer: Db;
  begin: string;
  /** Reads the one row of `state` and keeps other writers from it. */
  lockState: string;
}
