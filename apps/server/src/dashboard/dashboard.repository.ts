import { countedStatus, scopeOf, STAGES, zeroCounts, type Actor, type Dashboard, type Unit } from '@ovens/domain';
import { prepared } from '../shared/database/prepared';
import type { Db, Schema } from '../shared/database/schema';
import { dealerKeyOf } from '../units/units.repository';

type Count = Schema['counts'];
const FACTORY = '';

const selectCounts = prepared((db, { dealerKey }: { dealerKey: string }) =>
  db.selectFrom('counts').select(['stage', 'status', 'total']).where('dealerKey', '=', dealerKey)
);
const selectCount = prepared((db, { dealerKey, stage, status }: Count) =>
  db
    .selectFrom('counts')
    .select('total')
    .where('dealerKey', '=', dealerKey)
    .where('stage', '=', stage)
    .where('status', '=', status)
);
const replaceCount = prepared((db, count: Count) => db.replaceInto('counts').values(count));

export async function dashboardFor(db: Db, actor: Actor): Promise<Dashboard> {
  const scope = scopeOf(actor);
  const stages = scope.stages.map(zeroCounts);
  for (const { stage, status, total } of await selectCounts(db, { dealerKey: scope.dealerKey ?? FACTORY })) {
    const row = stages.find((counts) => counts.stage === stage);
    if (row) row[status] = total;
  }
  return { stages };
}

/** Keeps the counts true as a unit changes. Gives whether any moved. */
export async function moveCounts(db: Db, before: Unit | undefined, after: Unit | undefined): Promise<boolean> {
  const moves = new Map<string, Count>();
  for (const [unit, step] of [
    [before, -1],
    [after, 1]
  ] as const) {
    for (const stage of STAGES) {
      const status = countedStatus(unit, stage);
      if (!status) continue;
      for (const dealerKey of new Set([FACTORY, dealerKeyOf(unit) ?? FACTORY])) {
        const key = `${stage} ${status} ${dealerKey}`;
        moves.set(key, { dealerKey, stage, status, total: (moves.get(key)?.total ?? 0) + step });
      }
    }
  }
  const moved = [...moves.values()].filter(({ total }) => total !== 0);
  for (const move of moved) {
    const [current] = await selectCount(db, move);
    await replaceCount(db, { ...move, total: (current?.total ?? 0) + move.total });
  }
  return moved.length > 0;
}
