import type { Db } from './schema';

/** The database cannot be reached, or has missed a deadline. A request that meets this answers 503. */
export class DatabaseAway extends Error {
  readonly code = 'ECONNABORTED';

  constructor({ message, code }: Error & { code?: string }) {
    super(message || code);
  }
}

/** The link was lost after the commit was sent, so the write has been saved either whole or not at all. */
export class CommitInDoubt extends DatabaseAway {}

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
