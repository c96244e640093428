import { daysBefore, isOpenOrRecent, LIMITS, recentSince } from '@ovens/domain';
import type { Delivered } from './edit';
import type { Replica } from './replica';
import { forgetVisits, visitedUnits } from './visits';

async function forgetDelivered({ outbox, device }: Replica, entries: Delivered[]): Promise<void> {
  const sent = entries.flatMap(({ edits }) => edits).filter(({ id }) => !outbox.get(id));
  for (const { file } of sent) if (file) await device.files.remove(file.path);
  await outbox.forgetDelivered(entries);
}

/**
 * Lets go of finished work that the person has not opened, old notifications, and sent edits that are past offering again.
 * @param typedOn the units with unsaved typing or a report's draft.
 */
export async function tidy(replica: Replica, typedOn: string[]): Promise<void> {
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
  await forgetDelivered(replica, (await outbox.delivered()).filter(isExpired));
}

/** Each edit carries the words that it needs to be read and sent, so none of the cache has to stay for it. */
export async function keepOnlyUnsent(replica: Replica): Promise<void> {
  const { cache, outbox } = replica;
  await forgetVisits(replica);
  await cache.clear(cache.position.scope);
  await cache.advance({ ...cache.position, syncedAt: null });
  await forgetDelivered(replica, await outbox.delivered());
}
