import { randomUUID } from 'node:crypto';
import { addressNotice, LIMITS, type Actor, type Instant, type Notice } from '@ovens/domain';
import { sql } from 'kysely';
import type { Write } from '../shared/database/database';
import type { Db, Schema } from '../shared/database/schema';
import { topic } from '../shared/events/topics';
import { recordRemoval } from './removals.repository';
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

/** Newest first. */
export const inboxOf = (db: Db, userId: string, before: number, limit: number) =>
  db
    .selectFrom('notifications')
    .select(['place', 'doc'])
    .where('userId', '=', userId)
    .where('place', '<', before)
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
  return newestOfTheRest?.place ?? 0;
}

export const readMarkOf = (db: Db, userId: string) =>
  db.selectFrom('inboxes').select(['readUpTo', 'readAt']).where('userId', '=', userId).executeTakeFirst();

const unreadOf = (db: Db, userId: string) =>
  db.selectFrom('notifications').select('place').where('userId', '=', userId).where('unread', '=', 1);

/** One statement, since every other save waits for it. Each row takes a counter value of its own. */
async function markRows(write: Write, userId: string, rows: { place: number }[], readAt: Instant): Promise<void> {
  if (!rows.length) return;
  const places = rows.map(({ place }) => place);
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

/** With no ids, the live ones are marked each by itself, and however many came before them by one mark. */
export async function markRead(write: Write, userId: string, ids: string[] | undefined, readAt: Instant) {
  const { db } = write;
  if (ids?.length === 0) return;
  if (ids) return markRows(write, userId, await unreadOf(db, userId).where('id', 'in', ids).execute(), readAt);
  const start = await liveInboxStart(db, userId);
  await markRows(write, userId, await unreadOf(db, userId).where('place', '>', start).execute(), readAt);
  if (start <= ((await readMarkOf(db, userId))?.readUpTo ?? 0)) return;
  await db.deleteFrom('inboxes').where('userId', '=', userId).execute();
  await db.insertInto('inboxes').values({ userId, readUpTo: start, readAt }).execute();
}

/** Takes back all of one person's notifications. Only the live ones can be on a phone, so only they leave a removal. */
export async function emptyInbox(write: Write, userId: string): Promise<void> {
  const { db } = write;
  const own = db.selectFrom('notifications').select('id').where('userId', '=', userId);
  const live = await own.orderBy('place', 'desc').limit(LIVE_NOTIFICATIONS).execute();
  await db.deleteFrom('notifications').where('userId', '=', userId).execute();
  for (const { id } of live) await recordRemoval(write, topic.user(userId), 'notification', id);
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
