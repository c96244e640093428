import { LIMITS, type NewsReport } from '@ovens/domain';
import { laneOf, type Edit } from './edit';
import { supersededAmong } from './overwrites';
import type { Replica } from './replica';
import { ask, isEmptyObject, type Interruption } from './replies';
import { awaitingDelivery } from './waits';

/** A character can take three bytes, and a request must stay under the server's limit. */
const MOST_CHARACTERS = LIMITS.jsonBytes / 4;

interface Untold {
  edit: Edit;
  told: NonNullable<Edit['told']>;
  report: NewsReport;
}

/** The bad news that the server has not heard, or has heard only as about to land although its edit is stuck. */
export function untoldBadNews(replica: Replica): Untold[] {
  const { outbox } = replica;
  const hasUntold = ({ news, told }: Edit) => news !== undefined && told !== 'stuck';
  return [...new Set(outbox.all().filter(hasUntold).map(laneOf))].flatMap((unitId) => {
    const superseded = supersededAmong(outbox.lane(unitId));
    const undelivered = awaitingDelivery(replica, outbox.queuedIn(unitId));
    return outbox.lane(unitId).flatMap((edit): Untold[] => {
      const told = edit.setback || undelivered.has(edit) ? 'stuck' : 'following';
      if (!edit.news || !hasUntold(edit) || edit.told === told || superseded.has(edit)) return [];
      return [{ edit, told, report: { ...edit.news, unitId, following: told === 'following' } }];
    });
  });
}

export const dueBadNews = (replica: Replica) =>
  untoldBadNews(replica).filter(({ edit }) => !replica.newsPutOff.has(edit.id));

function oneRequestOf(untold: Untold[]): Untold[] {
  let characters = 0;
  const fits = ({ report }: Untold) => (characters += JSON.stringify(report).length) <= MOST_CHARACTERS;
  return untold.slice(0, LIMITS.badNewsReports).filter(fits);
}

/**
 * Tells the server all bad news that it lacks. Every other request waits for this, so that a phone which has had any
 * contact has no bad news left that only it knows. With none to tell, it makes no request.
 */
export async function tellBadNews(replica: Replica): Promise<Interruption | null> {
  const { outbox, device } = replica;
  for (;;) {
    const untold = oneRequestOf(dueBadNews(replica));
    if (!untold.length || replica.closed) return null;
    const body = { reports: untold.map(({ report }) => report) };
    const reply = await ask(device.transport, { method: 'POST', path: '/bad-news', body }, isEmptyObject);
    const error = reply.is === 'refused' ? reply.error : reply.is === 'trouble' ? reply.trouble.error : undefined;
    if (reply.is === 'refused' || (reply.is === 'trouble' && reply.trouble.kind === 'server' && error)) {
      // Our own server cannot take it. The edits hold the same news, so they must get their turn all the same.
      for (const { edit } of untold) replica.newsPutOff.set(edit.id, { kind: 'server', error });
      continue;
    }
    if (reply.is !== 'ok') return reply;
    replica.behind = true;
    await replica.turn(async () => {
      for (const { edit, told } of untold) await outbox.put(outbox.find([edit.id]).map((now) => ({ ...now, told })));
    });
  }
}
