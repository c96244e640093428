import type { Instant } from '@ovens/domain';
import type { Db } from '../../shared/database/schema';
import { minutesAfter } from '../../store/derived/copies';

/** Mail servers limit a letter's size, and each certificate has its photos. */
const OVENS_A_MAIL = 10;
const MINUTES_RESERVED = 3;

export const anyCopyLeft = (db: Db) => db.selectFrom('copiesDue').select('unitId').limit(1).executeTakeFirst();

export const firstDue = (db: Db, now: Instant) =>
  db.selectFrom('copiesDue').select('mailId').where('dueAt', '<=', now).orderBy('dueAt').limit(1).executeTakeFirst();

/**
 * The units of the next mail that is due, which other servers then leave alone for a while. That only saves them work.
 * What keeps a mail from going twice is the change of its copies from `waiting` to `sending`.
 */
export async function reserveNextMail(db: Db, now: Instant): Promise<string[]> {
  const due = await firstDue(db, now);
  if (!due) return [];
  const rows = await db
    .selectFrom('copiesDue')
    .select('unitId')
    .where('mailId', '=', due.mailId)
    .orderBy('dueAt')
    .orderBy('unitId')
    .limit(OVENS_A_MAIL)
    .execute();
  const unitIds = rows.map(({ unitId }) => unitId);
  const dueAt = minutesAfter(now, MINUTES_RESERVED);
  await db.updateTable('copiesDue').set({ dueAt }).where('unitId', 'in', unitIds).execute();
  return unitIds;
}
