import type { Stage, TaskPatch } from '@ovens/domain';
import { CompiledQuery } from 'kysely';
import type { Config } from '../../config/config';
import { CommitInDoubt, DatabaseAway, type Engine } from './engine';
import { prepared, type Given } from './prepared';
import type { Db } from './schema';

export interface SharedPatch {
  stage: Stage;
  patch: TaskPatch;
}

type Announce = (topics: string[], patches: SharedPatch[]) => void;

/** One write's turn in a transaction that holds the change counter. */
export interface Write {
  readonly db: Db;
  readonly epoch: string;
  /** The counter as it stands. */
  seq(): number;
  nextSeq(): number;
  /** Tells those who listen to these topics, once the write has committed. */
  poke(...topics: string[]): void;
  /** Sends a patch to those who work its stage, once the write has committed. */
  share(patch: SharedPatch): void;
}

interface Job {
  work(write: Write): Promise<unknown>;
  resolve(result: unknown): void;
  reject(error: unknown): void;
}

const MOST_JOBS = 64;
const SAVEPOINT = CompiledQuery.raw('savepoint job');
const UNDO = CompiledQuery.raw('rollback to savepoint job');
const RELEASE = CompiledQuery.raw('release savepoint job');
const COMMIT = CompiledQuery.raw('commit');
const ROLLBACK = CompiledQuery.raw('rollback');

const saveCounter = prepared((db, given: Given<{ seq: number }>) =>
  db.updateTable('state').set('seq', given('seq')).where('id', '=', 1)
);

/** The change counter and the epoch, as committed. */
export const readState = (db: Db) => db.selectFrom('state').select(['seq', 'epoch']).executeTakeFirstOrThrow();

export class Database {
  /** For reading. It sees only what has been committed, so inside `write` or `snapshot` use the handle given there. */
  readonly reader: Db;
  private readonly waiting: Job[] = [];
  /** Set from when a write arrives until none is left. */
  private committing?: Promise<void>;
  private announce: Announce = () => {};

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
      this.committing ??= this.commitAll();
    });
  }

  onCommit(announce: Announce): void {
    this.announce = announce;
  }

  async close(): Promise<void> {
    await this.committing;
    await this.reader.destroy();
    await this.engine.writer.destroy();
  }

  private async commitAll(): Promise<void> {
    while (this.waiting.length) await this.commitNext();
    this.committing = undefined;
  }

  private async commitNext(): Promise<void> {
    // Without this pause, requests that have already arrived would each wait for a commit of their own.
    await new Promise(setImmediate);
    const jobs = this.waiting.splice(0, MOST_JOBS);
    try {
      const { outcomes, topics, patches } = await this.engine.writer
        .connection()
        .execute((db) => this.commit(db, jobs));
      for (const settle of outcomes) settle();
      if (topics.size || patches.length) this.announce([...topics], patches);
    } catch (error) {
      // Otherwise those who are waiting would sit through one deadline for each commit that is ahead of theirs.
      if (error instanceof DatabaseAway) jobs.push(...this.waiting.splice(0));
      for (const job of jobs) job.reject(error);
    }
  }

  private async commit(db: Db, jobs: Job[]) {
    const outcomes: (() => void)[] = [];
    const topics = new Set<string>();
    const patches: SharedPatch[] = [];
    await db.executeQuery(CompiledQuery.raw(this.engine.begin));
    try {
      const [state] = (await db.executeQuery<{ seq: number; epoch: string }>(CompiledQuery.raw(this.engine.lockState)))
        .rows;
      if (!state) throw new Error('The database has not been migrated');
      let { seq } = state;
      for (const job of jobs) {
        const poked = new Set<string>();
        const shared: SharedPatch[] = [];
        const write: Write = {
          db,
          epoch: state.epoch,
          seq: () => seq,
          nextSeq: () => ++seq,
          poke: (...named) => named.forEach((topic) => poked.add(topic)),
          share: (patch) => void shared.push(patch)
        };
        await db.executeQuery(SAVEPOINT);
        try {
          const result = await job.work(write);
          for (const topic of poked) topics.add(topic);
          patches.push(...shared);
          outcomes.push(() => job.resolve(result));
        } catch (error) {
          // A full disk or a lost connection takes the whole transaction with it, savepoint included.
          await db.executeQuery(UNDO).catch(() => Promise.reject(error));
          outcomes.push(() => job.reject(error));
        }
        await db.executeQuery(RELEASE);
      }
      if (seq !== state.seq) await saveCounter(db, { seq });
      await db.executeQuery(COMMIT).catch((error: unknown) => {
        throw error instanceof DatabaseAway ? new CommitInDoubt(error) : error;
      });
      return { outcomes, topics, patches };
    } catch (error) {
      await db.executeQuery(ROLLBACK).catch(() => {});
      throw error;
    }
  }
}
