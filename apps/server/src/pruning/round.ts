import { daysBefore, type Instant } from '@ovens/domain';
import type { Database } from '../shared/database/database';

/** How long removals, read notifications and whole replies are kept, at least. */
export const KEPT_DAYS = 90;
export const BATCH_ROWS = 200;

/** One day's pruning. */
export interface Round {
  database: Database;
  now: Instant;
  /** The counter when the round began. */
  seq: number;
  /** Whatever was written up to here is older than `KEPT_DAYS`. */
  oldUpTo: number;
  sweptUpTo: number;
}

/** It yields after each batch, so that other work gets its turn. It is safe to stop there, and to run on two servers. */
export type Chore = AsyncGenerator<void>;

/**
 * Claims today's round, unless a server already has. Rows carry the counter and no date, so the counter is noted with
 * the date, and counts as old once that note is. `oldUpTo` commits before anything is deleted, so no pull misses it.
 */
export const beginRound = (database: Database, now: Instant) =>
  database.write(async ({ db, seq }): Promise<Round | null> => {
    const last = await db.selectFrom('pruning').selectAll().executeTakeFirst();
    if (last && last.ranAt > daysBefore(now, 1) && last.ranAt <= now) return null;
    const mark = { markedAt: now, markedSeq: seq() };
    const next = { id: 1, oldUpTo: 0, sweptUpTo: 0, ...mark, ...last, ranAt: now };
    if (next.markedAt <= daysBefore(now, KEPT_DAYS)) Object.assign(next, mark, { oldUpTo: next.markedSeq });
    await (last ? db.updateTable('pruning').set(next) : db.insertInto('pruning').values(next)).execute();
    return { database, now, seq: seq(), oldUpTo: next.oldUpTo, sweptUpTo: next.sweptUpTo };
  });
