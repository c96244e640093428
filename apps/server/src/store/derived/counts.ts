import { countedStatus, scopeOf, STAGES, zeroCounts, type Actor, type Dashboard, type Unit } from '@ovens/domain';
import { prepared, type Given } from '../../shared/database/prepared';
import type { Db, Schema } from '../../shared/database/schema';
import { dealerKeyOf } from '../units.repository';
import type { Derivation } from './derivation';

type Count = Schema['counts'];
const FACTORY = '';

const countsOf = prepared((db, given: Given<{ dealerKey: string }>) =>
  db.selectFrom('counts').select(['stage', 'status', 'total']).where('dealerKey', '=', given('dealerKey'))
);

export async function dashboardFor(db: Db, actor: Actor): Promise<Dashboard> {
  const scope = scopeOf(actor);
  const stages = scope.stages.map(zeroCounts);
  const rows = await countsOf(db, { dealerKey: scope.dealerKey ?? FACTORY });
  for (const { stage, status, total } of rows) {
    const row = stages.find((counted) => counted.stage === stage);
    if (row) row[status] = total;
  }
  return { stages };
}

/** By how much a change to a unit moves each count. Counts that stay as they are have no entry. */
export function countsMovedBy(before: Unit | undefined, after: Unit | undefined): Count[] {
  if (before === after) return [];
  const moves = new Map<string, Count>();
  const count = (unit: Unit | undefined, step: number) => {
    for (const stage of STAGES) {
      const status = countedStatus(unit, stage);
      if (!status) continue;
      for (const dealerKey of new Set([FACTORY, dealerKeyOf(unit) ?? FACTORY])) {
        const key = `${stage} ${status} ${dealerKey}`;
        moves.set(key, { dealerKey, stage, status, total: (moves.get(key)?.total ?? 0) + step });
      }
    }
  };
  count(before, -1);
  count(after, 1);
  return [...moves.values()].filter(({ total }) => total !== 0);
}

async function addToCounts(db: Db, moves: Iterable<Count>): Promise<void> {
  for (const move of moves) {
    const current = await db
      .selectFrom('counts')
      .select('total')
      .where('dealerKey', '=', move.dealerKey)
      .where('stage', '=', move.stage)
      .where('status', '=', move.status)
      .executeTakeFirst();
    const total = (current?.total ?? 0) + move.total;
    await db
      .replaceInto('counts')
      .values({ ...move, total })
      .execute();
  }
}

/** The dashboard's counts, for the factory and for each dealer. */
export const counts: Derivation = {
  tables: ['counts'],
  readsNoTask: true,
  follow: (db, before, after) => addToCounts(db, countsMovedBy(before?.unit, after?.unit)),
  followNew(db, files) {
    const sums = new Map<string, Count>();
    for (const move of files.flatMap(({ unit }) => countsMovedBy(undefined, unit))) {
      const key = `${move.stage} ${move.status} ${move.dealerKey}`;
      sums.set(key, { ...move, total: move.total + (sums.get(key)?.total ?? 0) });
    }
    return addToCounts(db, sums.values());
  }
};
