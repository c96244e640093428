import { LIMITS, scopeKeyOf, type Pull } from '@ovens/domain';
import { replaceEqualDeep } from '@tanstack/query-core';
import { tellBadNews } from './bad-news';
import type { Replica } from './replica';
import { ask, isChanges, isPull, type Interruption } from './replies';
import { recoverFromRestore } from './restore';

/** The server still has the older ones. */
async function trimInbox({ cache }: Replica): Promise<void> {
  const inbox = cache.list('notification');
  if (inbox.length <= LIMITS.inbox) return;
  const older = inbox.sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt)).slice(LIMITS.inbox);
  await cache.forget(
    'notification',
    older.map(({ id }) => id)
  );
}

async function store(replica: Replica, page: Pull): Promise<void> {
  const { changes, cursor, more, reset, epoch, profile, now } = page;
  const { cache, device } = replica;
  const clock = { heardAt: now, aheadMs: Date.parse(now) - Date.parse(device.now()) };
  replica.profile = replaceEqualDeep(replica.profile, profile);
  const scope = scopeKeyOf(profile);
  if (reset || scope !== cache.position.scope) {
    replica.lacksVisited = true;
    await cache.clear(scope);
  }
  await replica.absorb(changes);
  await trimInbox(replica);
  const syncedAt = more ? cache.position.syncedAt : device.now();
  const whole = cache.position.whole || !more;
  await cache.advance({ scope, epoch, cursor, whole, syncedAt, clock, appVersion: device.appVersion });
  await replica.openEdited();
  await replica.afterChanges(true);
}

/** Fetches every change in scope since the cursor. */
export async function pull(replica: Replica): Promise<Interruption | null> {
  replica.behind = false;
  for (;;) {
    const untold = await tellBadNews(replica);
    if (untold) return untold;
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
  if (await tellBadNews(replica).catch(() => true)) return false;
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
