import { canOpen, canSeeUnit, scopeOf, tasksIn, viewTask, viewUnit, type Actor, type Change } from '@ovens/domain';
import { dashboardFor } from '../dashboard/dashboard.repository';
import { entriesOfUnits } from '../maintenance/maintenance.repository';
import type { Db } from '../shared/database/schema';
import { unindexed } from '../shared/database/unindexed';
import { fileOf, type StoredFile } from '../units/units.repository';

/** A unit and those of its loaded tasks that this reader opens, as they may see them. */
export function fileChanges(actor: Actor, file: StoredFile): Change[] {
  const { unit, seqs } = file;
  if (!canSeeUnit(actor, unit)) return [];
  const tasks = tasksIn(file).filter(({ stage }) => canOpen(actor, unit, stage));
  return [
    { kind: 'unit', id: unit.id, seq: seqs[unit.id] ?? 0, record: viewUnit(actor, unit) },
    ...tasks.map((task): Change => ({
      kind: 'task',
      id: task.id,
      seq: seqs[task.id] ?? 0,
      record: viewTask(actor, task)
    }))
  ];
}

/** Units, each followed by its tasks in scope, or by those among `taskIds`. */
async function unitChanges(db: Db, actor: Actor, unitIds: string[], taskIds?: string[]): Promise<Change[]> {
  const { stages } = scopeOf(actor);
  if (!unitIds.length || !stages.length) return [];
  const units = await db
    .selectFrom('units')
    .select(['id', 'seq', 'doc'])
    .where('id', 'in', unitIds)
    .orderBy('id')
    .execute();
  const tasks = await db
    .selectFrom('tasks')
    .select(['unitId', 'seq', 'doc'])
    .where((eb) =>
      taskIds ? eb('id', 'in', taskIds) : eb('unitId', 'in', unitIds).and(unindexed('stage'), 'in', stages)
    )
    .execute();
  return units.flatMap((unit) =>
    fileChanges(
      actor,
      fileOf(
        unit,
        tasks.filter(({ unitId }) => unitId === unit.id)
      )
    )
  );
}

/** These tasks, each with its unit. */
export const taskChanges = (db: Db, actor: Actor, tasks: { id: string; unitId: string }[]) =>
  unitChanges(
    db,
    actor,
    [...new Set(tasks.map(({ unitId }) => unitId))],
    tasks.map(({ id }) => id)
  );

/** These units, with all their tasks and maintenance entries in scope. */
export async function wholeUnitChanges(db: Db, actor: Actor, unitIds: string[]): Promise<Change[]> {
  const entries = scopeOf(actor).staff ? await entriesOfUnits(db, unitIds) : [];
  return [
    ...(await unitChanges(db, actor, unitIds)),
    ...entries.map(({ seq, record }): Change => ({ kind: 'maintenance', id: record.id, seq, record }))
  ];
}

export const dashboardChange = async (db: Db, actor: Actor, seq: number): Promise<Change> => ({
  kind: 'dashboard',
  id: 'dashboard',
  seq,
  record: await dashboardFor(db, actor)
});
