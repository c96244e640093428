import { randomUUID } from 'node:crypto';
import { addressNotice, type Actor, type Instant, type Notice, type Notification } from '@ovens/domain';
import type { Write } from '../shared/database/database';
import type { Db } from '../shared/database/schema';
import { topic } from '../shared/events/topics';
import { recordRemoval } from './removals.repository';
import { activeUsers } from './users.repository';

export async function deliverNotices(write: Write, notices: Notice[], from: Actor, now: Instant): Promise<void> {
  if (!notices.length) return;
  const readers = await activeUsers(write.db);
  for (const notice of notices) {
    for (const reader of readers) {
      const id = randomUUID();
      const notification = addressNotice(notice, from, reader, id, now);
      if (!notification) continue;
      const seq = write.nextSeq();
      const doc = JSON.stringify(notification);
      const row = { id, userId: reader.id, unitId: notice.unitId, place: seq, unread: 1, seq, doc };
      await write.db.insertInto('notifications').values(row).execute();
      write.poke(topic.user(reader.id));
    }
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

export async function markRead(write: Write, userId: string, ids: string[] | undefined, readAt: Instant) {
  if (ids?.length === 0) return;
  const unread = await write.db
    .selectFrom('notifications')
    .select(['id', 'doc'])
    .where('userId', '=', userId)
    .where('unread', '=', 1)
    .$if(ids !== undefined, (query) => query.where('id', 'in', ids ?? []))
    .execute();
  for (const { id, doc } of unread) {
    const read: Notification = { ...JSON.parse(doc), readAt };
    const row = { unread: 0, seq: write.nextSeq(), doc: JSON.stringify(read) };
    await write.db.updateTable('notifications').set(row).where('id', '=', id).execute();
    write.poke(topic.user(userId));
  }
}

/** Takes back the notifications of one user, or about one unit, except from readers who may keep them. */
export async function withdrawNotifications(
  write: Write,
  column: 'userId' | 'unitId',
  value: string,
  keeps: (reader: Pick<Actor, 'role' | 'dealerId'>) => boolean = () => false
): Promise<void> {
  const rows = await write.db
    .selectFrom('notifications')
    .innerJoin('users', 'users.id', 'userId')
    .select(['notifications.id', 'userId', 'role', 'dealerId'])
    .where(column, '=', value)
    .execute();
  for (const { id, userId, ...reader } of rows) {
    if (keeps(reader)) continue;
    await write.db.deleteFrom('notifications').where('id', '=', id).execute();
    await recordRemoval(write, topic.user(userId), 'notification', id);
  }
}
