import { daysBefore, isOpenOrRecent, LIMITS, recentSince } from '@ovens/domain';
import { tellBadNews } from './bad-news';
import type { Delivered } from './edit';
import type { Replica } from './replica';
import { ask, isEmptyObject } from './replies';
import { forgetVisits, visitedUnits } from './visits';

/** Other people's saves wait while the server deletes these. */
const KEYS_A_RELEASE = 200;

async function forgetDelivered({ outbox, device }: Replica, entries: Delivered[]): Promise<void> {
  const sent = entries.flatMap(({ edits }) => edits).filter(({ id }) => !outbox.get(id));
  for (const { file } of sent) if (file) await device.files.remove(file.path);
  await outbox.forgetDelivered(entries);
}

/**
 * Lets go of finished work that the person has not opened, old notifications, and sent edits that are past offering again.
 * Gives the keys that this phone will now never send or ask about again.
 * @param typedOn the units with unsaved typing or a report's draft.
 */
export async function tidy(replica: Replica, typedOn: string[]): Promise<string[]> {
  const { cache, outbox } = replica;
  const since = recentSince(replica.reckonedNow());
  const inUse = new Set([...outbox.laneIds(), ...typedOn, ...(await visitedUnits(replica))]);
  const idOf = ({ id }: { id: string }) => id;
  const oldUnits = cache.list('unit').filter((unit) => !isOpenOrRecent(unit, since) && !inUse.has(unit.id));
  await cache.forget('unit', oldUnits.map(idOf));
  const oldNotifications = cache.list('notification').filter(({ createdAt }) => createdAt < since);
  await cache.forget('notification', oldNotifications.map(idOf));

  for (const request of outbox.allRequests()) {
    if (!outbox.find(request.editIds).length) await outbox.removeRequest(request);
  }
  // Only a pull shows that the server has not been restored, so the days count up to the last pull and not to today.
  const { syncedAt } = cache.position;
  const isExpired = ({ at }: Delivered) => syncedAt !== null && at < daysBefore(syncedAt, LIMITS.resendDays);
  const expired = (await outbox.delivered()).filter(isExpired);
  await forgetDelivered(replica, expired);
  // If the app was killed as it settled a request, that request is still stored, and will be sent again.
  const unsettled = new Set(outbox.allRequests().map(({ key }) => key));
  return expired.map(({ key }) => key).filter((key) => !unsettled.has(key));
}

/** Lets the server delete these keys' receipts. If it does not hear, it keeps them, which costs only a little room. */
export async function releaseReceipts(replica: Replica, keys: string[]): Promise<void> {
  for (let from = 0; from < keys.length; from += KEYS_A_RELEASE) {
    if (replica.closed || (await tellBadNews(replica))) return;
    const body = { keys: keys.slice(from, from + KEYS_A_RELEASE) };
    const request = { method: 'POST', path: '/sync/receipts/release', body } as const;
    if ((await ask(replica.device.transport, request, isEmptyObject)).is !== 'ok') return;
  }
}

/** Each edit carries the words that it needs to be read and sent, so none of the cache has to stay for it. */
export async function keepOnlyUnsent(replica: Replica): Promise<void> {
  const { cache, outbox } = replica;
  await forgetVisits(replica);
  await cache.clear(cache.position.scope);
  await cache.advance({ ...cache.position, syncedAt: null });
  await forgetDelivered(replica, await outbox.delivered());
}
