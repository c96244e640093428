import { randomUUID } from 'node:crypto';
import { addressNotice, LIMITS, type Actor, type Instant, type Notice } from '@ovens/domain';
import { sql } from 'kysely';
import type { Write } from '../shared/database/database';
import type { Db, Schema } from '../shared/database/schema';
import { topic } from '../shared/events/topics';
import { recordRemoval, recordRemovals } from './removals.repository';
import { usersNamedBy } from './users.repository';

const ROWS_AN_INSERT = 50;

export async function deliverNotices(write: Write, notices: Notice[], from: Actor, now: Instant): Promise<void> {
  for (const notice of notices) {
    const rows: Schema['notifications'][] = [];
    for (const reader of await usersNamedBy(write.db, notice)) {
      const id = randomUUID();
      const notification = addressNotice(notice, from, reader, id, now);
      if (!notification) continue;
      const seq = write.nextSeq();
      const doc = JSON.stringify(notification);
      rows.push({ id, userId: reader.id, unitId: notice.unitId, place: seq, unread: 1, seq, doc });
      write.poke(topic.user(reader.id));
    }
    while (rows.length) await write.db.insertInto('notifications').values(rows.splice(0, ROWS_AN_INSERT)).execute();
  }
}

export const marksOf = (db: Db, userId: string) =>
  db.selectFrom('inboxes').selectAll().where('userId', '=', userId).executeTakeFirst();

/** The `place` up to which a person's notifications have been taken back, although their rows may still be there. */
const clearedUpTo = async (db: Db, userId: string) => (await marksOf(db, userId))?.clearedUpTo ?? 0;

/** Newest first. */
export const inboxOf = async (db: Db, userId: string, before: number, limit: number) =>
  db
    .selectFrom('notifications')
    .select(['place', 'doc'])
    .where('userId', '=', userId)
    .where('place', '<', before)
    .where('place', '>', await clearedUpTo(db, userId))
    .orderBy('place', 'desc')
    .limit(limit)
    .execute();

/**
 * How many of a person's newest notifications phones are told about. It is more than a phone keeps, because a phone
 * cannot tell in which order those of one moment were made.
 */
export const LIVE_NOTIFICATIONS = 2 * LIMITS.inbox;

/** The `place` after which a person's live notifications begin. */
export async function liveInboxStart(db: Db, userId: string): Promise<number> {
  const newestOfTheRest = await db
    .selectFrom('notifications')
    .select('place')
    .where('userId', '=', userId)
    .orderBy('place', 'desc')
    .limit(1)
    .offset(LIVE_NOTIFICATIONS)
    .executeTakeFirst();
  return Math.max(newestOfTheRest?.place ?? 0, await clearedUpTo(db, userId));
}

/** Each row is compared with every `when` of its statement, so a longer one would take longer for each. */
const ROWS_A_STATEMENT = 25;

/** Each row takes a counter value of its own. */
async function markRows(write: Write, userId: string, rows: { place: number }[], readAt: Instant): Promise<void> {
  for (let start = 0; start < rows.length; start += ROWS_A_STATEMENT) {
    const places = rows.slice(start, start + ROWS_A_STATEMENT).map(({ place }) => place);
    const seqs = places.map((place) => sql`when ${place} then ${write.nextSeq()}`);
    await write.db
      .updateTable('notifications')
      .set({
        unread: 0,
        seq: sql`case place ${sql.join(seqs, sql` `)} end`,
        doc: sql`json_set(doc, '$.readAt', ${readAt})`
      })
      .where('userId', '=', userId)
      .where('place', 'in', places)
      .execute();
    write.poke(topic.user(userId));
  }
}

/** With no ids, the live ones are marked each by itself, and however many came before them by one mark. */
export async function markRead(write: Write, userId: string, ids: string[] | undefined, readAt: Instant) {
  const { db } = write;
  if (ids?.length === 0) return;
  const marks = await marksOf(db, userId);
  const start = ids ? (marks?.clearedUpTo ?? 0) : await liveInboxStart(db, userId);
  const unread = db.selectFrom('notifications').select('place').where('userId', '=', userId).where('unread', '=', 1);
  const rows = await (ids ? unread.where('id', 'in', ids) : unread.where('place', '>', start)).execute();
  await markRows(
    write,
    userId,
    rows.filter(({ place }) => place > start),
    readAt
  );
  if (ids || start <= (marks?.readUpTo ?? 0)) return;
  await db
    .replaceInto('inboxes')
    .values({ userId, readUpTo: start, readAt, clearedUpTo: marks?.clearedUpTo })
    .execute();
}

/**
 * Takes back all of one person's notifications with one mark, and leaves their rows to pruning. Only the live ones can
 * be on a phone, so only they leave a removal.
 */
export async function emptyInbox(write: Write, userId: string, now: Instant): Promise<void> {
  const { db } = write;
  const start = await liveInboxStart(db, userId);
  const live = await db
    .selectFrom('notifications')
    .select('id')
    .where('userId', '=', userId)
    .where('place', '>', start)
    .execute();
  const upTo = write.seq();
  await db.replaceInto('inboxes').values({ userId, readUpTo: upTo, readAt: now, clearedUpTo: upTo }).execute();
  await recordRemovals(
    write,
    topic.user(userId),
    'notification',
    live.map(({ id }) => id)
  );
}

/** Takes back the notifications about one unit, except from readers who may keep them. */
export async function withdrawNotifications(
  write: Write,
  unitId: string,
  keeps: (reader: Pick<Actor, 'role' | 'dealerId'>) => boolean
): Promise<void> {
  const rows = await write.db
    .selectFrom('notifications')
    .innerJoin('users', 'users.id', 'userId')
    .select(['notifications.id', 'userId', 'role', 'dealerId'])
    .where('unitId', '=', unitId)
    .execute();
  for (const { id, userId, ...reader } of rows) {
    if (keeps(reader)) continue;
    await write.db.deleteFrom('notifications').where('id', '=', id).execute();
    await recordRemoval(write, topic.user(userId), 'notification', id);
  }
}
