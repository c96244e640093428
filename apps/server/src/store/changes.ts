import {
  canOpen,
  canSeeUnit,
  scopeOf,
  STAGES,
  tasksIn,
  viewTask,
  viewUnit,
  type Actor,
  type Change,
  type Task,
  type Unit
} from '@ovens/domain';
import { stored } from '../shared/database/docs';
import type { Db, Stored } from '../shared/database/schema';
import { unindexed } from '../shared/database/unindexed';
import { dashboardFor } from './derived/counts';
import { entriesOfUnits } from './maintenance.repository';
import type { StoredFile } from './units.repository';

/** A unit and those of these tasks that this reader opens. */
function changesOf(actor: Actor, { seq, record: unit }: Stored<Unit>, tasks: Stored<Task>[]): Change[] {
  if (!canSeeUnit(actor, unit)) return [];
  const open = tasks.filter(({ record }) => canOpen(actor, unit, record.stage));
  return [
    { kind: 'unit', id: unit.id, seq, record: viewUnit(actor, unit) },
    ...open.map(({ seq, record }): Change => ({ kind: 'task', id: record.id, seq, record: viewTask(actor, record) }))
  ];
}

/** A unit and its loaded tasks, as this reader may see them. */
export function fileChanges(actor: Actor, file: StoredFile): Change[] {
  const withSeq = <T extends { id: string }>(record: T) => ({ seq: file.seqs[record.id] ?? 0, record });
  return changesOf(actor, withSeq(file.unit), tasksIn(file).map(withSeq));
}

/** Each unit, followed by its tasks in scope or by those among `taskIds`. */
export async function unitChanges(db: Db, actor: Actor, ids: string[], taskIds?: string[]): Promise<Change[]> {
  const { stages } = scopeOf(actor);
  if (!ids.length || !stages.length) return [];
  const units = await db.selectFrom('units').select(['seq', 'doc']).where('id', 'in', ids).orderBy('id').execute();
  const allTasks = db.selectFrom('tasks').select(['seq', 'doc']);
  const wanted = taskIds
    ? allTasks.where('id', 'in', taskIds)
    : allTasks.where('unitId', 'in', ids).where(unindexed('stage'), 'in', stages);
  const tasks = (await wanted.execute()).map(stored<Task>);
  tasks.sort((a, b) => STAGES.indexOf(a.record.stage) - STAGES.indexOf(b.record.stage));
  return units.map(stored<Unit>).flatMap((unit) => {
    const own = tasks.filter(({ record }) => record.unitId === unit.record.id);
    return changesOf(actor, unit, own);
  });
}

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
