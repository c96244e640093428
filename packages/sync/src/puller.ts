import { daysBefore, isOpenOrRecent, LIMITS, parseTaskId, recentSince, scopeKeyOf, type Pull } from '@ovens/domain';
import { laneOf } from './edit';
import type { Replica } from './replica';
import { ask, isChanges, isPull } from './replies';
import { recoverFromRestore } from './restore';
import type { Interruption } from './sender';
import { share } from './share';

async function store(replica: Replica, { changes, cursor, more, reset, epoch, profile }: Pull): Promise<void> {
  const { cache, device } = replica;
  replica.profile = share(replica.profile, profile);
  const scope = scopeKeyOf(profile);
  if (reset || scope !== cache.position.scope) await cache.clear(scope);
  await replica.absorb(changes);
  const syncedAt = more ? cache.position.syncedAt : device.now();
  await cache.advance({ scope, epoch, cursor, whole: cache.position.whole || !more, syncedAt });
  await replica.openEdited();
}

/** Fetches every change in scope since the cursor. */
export async function pull(replica: Replica): Promise<Interruption | null> {
  for (;;) {
    const { cursor, epoch } = replica.cache.position;
    const query = { cursor: cursor ?? undefined };
    const reply = await ask(replica.device.transport, { method: 'GET', path: '/sync', query }, isPull);
    if (reply.is === 'refused') return { is: 'trouble', trouble: { kind: 'server', error: reply.error } };
    if (reply.is !== 'ok') return reply;

    const interrupted = epoch !== null && reply.body.epoch !== epoch ? await recoverFromRestore(replica) : null;
    if (interrupted) return interrupted;
    await replica.turn(() => store(replica, reply.body));
    if (!reply.body.more) return null;
  }
}

/** Fetches one unit whole, however old it is. Resolves with whether the server answered. */
export async function fetchUnit(replica: Replica, unitId: string): Promise<boolean> {
  const { cache, device } = replica;
  const { scope, epoch } = cache.position;
  const reply = await ask(
    device.transport,
    { method: 'GET', path: `/units/${encodeURIComponent(unitId)}/changes` },
    isChanges
  );
  await replica.turn(async () => {
    const stillCurrent = scope === cache.position.scope && epoch === cache.position.epoch;
    if (reply.is === 'ok' && stillCurrent) await replica.absorb(reply.body.changes);
  });
  return reply.is === 'ok' || reply.is === 'refused';
}

/** Lets go of finished work, old news, and sent edits that are past offering again. */
export async function tidy({ cache, outbox, device }: Replica): Promise<void> {
  const since = recentSince(device.now());
  const edited = new Set(outbox.all().map(laneOf));
  const old = cache.list('unit').filter((unit) => !isOpenOrRecent(unit, since) && !edited.has(unit.id));
  await cache.forget(
    'unit',
    old.map(({ id }) => id)
  );
  await cache.forget(
    'notification',
    cache
      .list('notification')
      .filter(({ createdAt }) => createdAt < since)
      .map(({ id }) => id)
  );
  const subjects = new Set(outbox.all().map(({ subject }) => subject));
  await outbox.forgetOwn((id) => subjects.has(id) || edited.has(parseTaskId(id)?.unitId ?? id));

  const expired = (await outbox.delivered()).filter(({ at }) => at < daysBefore(device.now(), LIMITS.resendDays));
  const photos = expired.flatMap(({ edits }) => edits).filter(({ id }) => !outbox.get(id));
  for (const { file } of photos) if (file) await device.files.remove(file.path);
  await outbox.forgetDelivered(expired);
}
