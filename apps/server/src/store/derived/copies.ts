import { digestOf, isOnItsWay, type CustomerCopy, type Instant } from '@ovens/domain';
import type { Derivation } from './derivation';

/** The ovens of a visit arrive one by one, and one may be refused. Their mail waits this long for the rest. */
const MINUTES_FOR_THE_VISIT = 15;
/** Before each further try. Together they come to about a day. */
export const MINUTES_TO_RETRY = [1, 5, 15, 60, 180, 480, 720];
/** Well past the deadline of an exchange. A copy that is still `sending` then belongs to a server that has died. */
const MINUTES_TO_SEND = 10;

export const minutesAfter = (time: Instant, minutes: number): Instant =>
  new Date(Date.parse(time) + minutes * 60_000).toISOString();

function dueAtOf({ status, statusAt, tries }: CustomerCopy): Instant {
  if (status === 'sending') return minutesAfter(statusAt, MINUTES_TO_SEND);
  return minutesAfter(statusAt, MINUTES_TO_RETRY[tries - 1] ?? MINUTES_FOR_THE_VISIT);
}

/** Which customers' copies the mailer has yet to deal with, and when. */
export const copies: Derivation = {
  tables: ['copiesDue'],
  readsNoTask: true,
  async follow(db, before, after) {
    const [was, copy] = [before?.unit.customerCopy, after?.unit.customerCopy];
    if (was === copy) return;
    if (before) await db.deleteFrom('copiesDue').where('unitId', '=', before.unit.id).execute();
    if (!after || !copy || !isOnItsWay(copy)) return;

    const mailId = digestOf([copy.groupId, copy.email, copy.status]).slice(0, 32);
    await db
      .insertInto('copiesDue')
      .values({ unitId: after.unit.id, mailId, dueAt: dueAtOf(copy) })
      .execute();
    if (copy.status !== 'waiting' || copy.tries > 0) return;
    const arrived = await db.selectFrom('copiesDue').select('unitId').where('mailId', '=', mailId).execute();
    if (arrived.length < copy.groupSize) return;
    await db.updateTable('copiesDue').set({ dueAt: copy.statusAt }).where('mailId', '=', mailId).execute();
  }
};
