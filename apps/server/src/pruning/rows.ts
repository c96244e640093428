import { daysBefore } from '@ovens/domain';
import { sql } from 'kysely';
import { marksOf } from '../store/notifications.repository';
import { BATCH_ROWS, KEPT_DAYS, type Chore, type Round } from './round';

export async function* pruneRemovals({ database, oldUpTo }: Round): Chore {
  const { reader } = database;
  for (const { topic } of await reader.selectFrom('removals').select('topic').distinct().execute()) {
    const old = reader.selectFrom('removals').select('seq').where('topic', '=', topic).where('seq', '<=', oldUpTo);
    for (;;) {
      const last = (await old.orderBy('seq').limit(BATCH_ROWS).execute()).at(-1);
      if (!last) break;
      await database.write(({ db }) =>
        db.deleteFrom('removals').where('topic', '=', topic).where('seq', '<=', last.seq).execute()
      );
      yield;
    }
  }
}

/** Phones let go of notifications long before this, so they are not told. Unread ones stay, unless taken back. */
export async function* pruneInbox({ database, oldUpTo }: Round, userId: string): Chore {
  const { reader } = database;
  const { readUpTo = 0, clearedUpTo } = (await marksOf(reader, userId)) ?? {};
  const own = reader.selectFrom('notifications').select(['id', 'place', 'unread']).where('userId', '=', userId);
  for (let after = 0; ;) {
    const rows = await own
      .where('place', '>', after)
      .where('place', '<=', Math.max(oldUpTo, clearedUpTo ?? 0))
      .orderBy('place')
      .limit(BATCH_ROWS)
      .execute();
    const last = rows.at(-1);
    if (!last) return;
    const ids = rows.filter(({ unread, place }) => !unread || place <= readUpTo).map(({ id }) => id);
    if (ids.length) await database.write(({ db }) => db.deleteFrom('notifications').where('id', 'in', ids).execute());
    after = last.place;
    yield;
  }
}

/** A reply that is a whole task. A quotation mark in someone's text is escaped, so only the field's name can match. */
const HOLDS_A_TASK = sql<number>`doc like '{"result":%"attempts":%'`;

/**
 * An integration's receipt holds the whole task that it was answered with. An old one gives that up and keeps its key, so
 * a repeat is still not applied, and gets the task as it stands.
 */
export async function* slimReceipts({ database, now }: Round, userId: string): Chore {
  const keptSince = daysBefore(now, KEPT_DAYS);
  const own = database.reader
    .selectFrom('receipts')
    .select(['keyHash', 'createdAt', HOLDS_A_TASK.as('holdsTask')])
    .where('userId', '=', userId);
  for (let after = ''; ;) {
    const rows = await own.where('keyHash', '>', after).orderBy('keyHash').limit(BATCH_ROWS).execute();
    const last = rows.at(-1);
    if (!last) return;
    const keys = rows.filter((row) => row.holdsTask && row.createdAt < keptSince).map(({ keyHash }) => keyHash);
    if (keys.length) {
      await database.write(({ db }) =>
        db
          .updateTable('receipts')
          .set({ doc: '{}' })
          .where('userId', '=', userId)
          .where('keyHash', 'in', keys)
          .execute()
      );
    }
    after = last.keyHash;
    yield;
  }
}
