import { LIMITS } from '@ovens/domain';
import { fetchUnit } from './puller';
import type { Replica } from './replica';

const VISITED = 'visited';

/** The ovens that the person has opened, latest first. These are the ones being serviced, so the phone keeps them. */
export const visitedUnits = async ({ shelf }: Replica) => (await shelf.get<string[]>(VISITED)) ?? [];

export const forgetVisits = ({ shelf }: Replica) => shelf.remove([VISITED]);

export async function noteVisit(replica: Replica, unitId: string): Promise<void> {
  const visited = await visitedUnits(replica);
  if (!unitId || visited[0] === unitId) return;
  const others = visited.filter((id) => id !== unitId);
  await replica.shelf.set(VISITED, [unitId, ...others].slice(0, LIMITS.visitedUnits));
}

/**
 * A first pull leaves out ovens that were finished long ago, so those that the person has opened are fetched one by one.
 * Resolves with whether the server answered for all of them.
 */
export async function fetchVisited(replica: Replica): Promise<boolean> {
  const { cache } = replica;
  for (const unitId of await visitedUnits(replica)) {
    if (cache.get('unit', unitId)) continue;
    if (replica.closed || !(await fetchUnit(replica, unitId))) return false;
    const isGone = cache.position.whole && !cache.get('unit', unitId);
    if (isGone) await replica.turn(() => forgetVisit(replica, unitId));
  }
  return true;
}

async function forgetVisit(replica: Replica, unitId: string): Promise<void> {
  const others = (await visitedUnits(replica)).filter((id) => id !== unitId);
  await replica.shelf.set(VISITED, others);
}
