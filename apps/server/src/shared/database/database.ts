import { CompiledQuery } from 'kysely';
import type { Config } from '../../config/config';
import type { Engine } from './engine';
import { prepared } from './prepared';
import type { Db } from './schema';

/** One write's turn in a transaction that holds the change counter. */
export interface Write {
  readonly db: Db;
  readonly epoch: string;
  /** The counter as it stands. */
  seq(): number;
  nextSeq(): number;
  /** Tells those who listen to these topics, once the write has committed. */
  poke(...topics: string[]): void;
}

interface Job {
  work(write: Write): Promise<unknown>;
  resolve(result: unknown): void;
  reject(error: unknown): void;
}

const MOST_JOBS = 64;
const [SAVEPOINT, UNDO, RELEASE, COMMIT, ROLLBACK] = [
  'savepoint job',
  'rollback to savepoint job',
  'release savepoint job',
  'commit',
  'rollback'
].map((text) => CompiledQuery.raw(text)) as [CompiledQuery, CompiledQuery, CompiledQuery, CompiledQuery, CompiledQuery];

const saveCounter = prepared((db, { seq }: { seq: number }) =>
  db.updateTable('state').set({ seq }).where('id', '=', 1)
);
const selectState = prepared((db) => db.selectFrom('state').select(['seq', 'epoch']));

/** The change counter and the epoch, as committed. */
export async function readState(db: Db) {
  const [state] = await selectState(db, {});
  if (!state) throw new Error('The database has not been migrated');
  return state;
}

export class Database {
  /** For reading. It sees only what has been committed, so inside `write` or `snapshot` use the handle given there. */
  readonly reader: Db;
  private readonly waiting: Job[] = [];
  private draining: Promise<void> | null = null;
  private announce: (topics: string[]) => void = () => {};

  private constructor(readonly engine: Engine) {
    this.reader = engine.reader;
  }

  static async open({ mysql, dataDir }: Pick<Config, 'mysql' | 'dataDir'>): Promise<Database> {
    if (mysql) return new Database((await import('./mysql')).openMysql(mysql));
    return new Database((await import('./sqlite')).openSqlite(dataDir));
  }

  /** Several reads of one moment. `read` must wait for nothing but its queries. */
  snapshot<T>(read: (db: Db) => Promise<T>): Promise<T> {
    return this.reader.transaction().execute(read);
  }

  /**
   * Runs `work` all or nothing, and settles once that is on disk. Writes that arrive together share one commit, each
   * under its own savepoint. Hashing, images and mail stay outside: every other write waits for `work`.
   */
  write<T>(work: (write: Write) => Promise<T>): Promise<T> {
    return new Promise<T>((resolve, reject) => {
      this.waiting.push({ work, resolve, reject });
      this.draining ??= this.drain();
    });
  }

  onCommit(announce: (topics: string[]) => void): void {
    this.announce = announce;
  }

  async close(): Promise<void> {
    await this.draining;
    await this.reader.destroy();
    await this.engine.writer.destroy();
  }

  private async drain(): Promise<void> {
    do {
      await new Promise(setImmediate);
      const jobs = this.waiting.splice(0, MOST_JOBS);
      try {
        const { outcomes, topics } = await this.engine.writer.connection().execute((db) => this.commit(db, jobs));
        for (const settle of outcomes) settle();
        if (topics.size) this.announce([...topics]);
      } catch (error) {
        for (const job of jobs) job.reject(error);
      }
    } while (this.waiting.length);
    this.draining = null;
  }

  private async commit(db: Db, jobs: Job[]) {
    const outcomes: (() => void)[] = [];
    const topics = new Set<string>();
    await db.executeQuery(CompiledQuery.raw(this.engine.begin));
    try {
      const [state] = (await db.executeQuery<{ seq: number; epoch: string }>(CompiledQuery.raw(this.engine.lockState)))
        .rows;
      if (!state) throw new Error('The database has not been migrated');
      let { seq } = state;
      for (const job of jobs) {
        const poked = new Set<string>();
        const poke = (...named: string[]) => named.forEach((topic) => poked.add(topic));
        await db.executeQuery(SAVEPOINT);
        try {
          const result = await job.work({ db, epoch: state.epoch, seq: () => seq, nextSeq: () => ++seq, poke });
          for (const topic of poked) topics.add(topic);
          outcomes.push(() => job.resolve(result));
        } catch (error) {
          // A full disk or a lost connection takes the whole transaction with it, savepoint included.
          await db.executeQuery(UNDO).catch(() => Promise.reject(error));
          outcomes.push(() => job.reject(error));
        }
        await db.executeQuery(RELEASE);
      }
      if (seq !== state.seq) await saveCounter(db, { seq });
      await db.executeQuery(COMMIT);
      return { outcomes, topics };
    } catch (error) {
      await db.executeQuery(ROLLBACK).catch(() => {});
      throw error;
    }
  }
}
