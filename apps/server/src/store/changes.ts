import {
  canOpen,
  canSeeUnit,
  scopeOf,
  tasksIn,
  viewTask,
  viewUnit,
  type Actor,
  type PlainChange,
  type Task,
  type Unit
} from '@ovens/domain';
import { stored } from '../shared/database/docs';
import type { Db, Stored } from '../shared/database/schema';
import { unindexed } from '../shared/database/unindexed';
import { unpackRows } from './checklists.repository';
import { dashboardFor } from './derived/counts';
import { entriesOfUnits } from './maintenance.repository';
import { byStage, type StoredFile } from './units.repository';

/** A unit and those of these tasks that this reader opens. */
function changesOf(actor: Actor, { seq, record: unit }: Stored<Unit>, tasks: Stored<Task>[]): PlainChange[] {
  if (!canSeeUnit(actor, unit)) return [];
  const open = tasks.filter(({ record }) => canOpen(actor, unit, record.stage));
  return [
    { kind: 'unit', id: unit.id, seq, record: viewUnit(actor, unit) },
    ...open.map(({ seq, record }): PlainChange => ({
      kind: 'task',
      id: record.id,
      seq,
      record: viewTask(actor, record)
    }))
  ];
}

/** A unit and its loaded tasks, as this reader may see them. */
export function fileChanges(actor: Actor, file: StoredFile): PlainChange[] {
  const withSeq = <T extends { id: string }>(record: T) => ({ seq: file.seqs[record.id] ?? 0, record });
  return changesOf(actor, withSeq(file.unit), tasksIn(file).map(withSeq));
}

/** Each unit, followed by its tasks in scope or by those among `taskIds`. */
export async function unitChanges(db: Db, actor: Actor, ids: string[], taskIds?: string[]): Promise<PlainChange[]> {
  const { stages } = scopeOf(actor);
  if (!ids.length || !stages.length) return [];
  const units = await db.selectFrom('units').select(['seq', 'doc']).where('id', 'in', ids).orderBy('id').execute();
  const allTasks = db.selectFrom('tasks').select(['seq', 'doc']);
  const wanted = taskIds
    ? allTasks.where('id', 'in', taskIds)
    : allTasks.where('unitId', 'in', ids).where(unindexed('stage'), 'in', stages);
  const tasks = (await unpackRows(db, await wanted.execute())).sort(byStage);
  return units.map(stored<Unit>).flatMap((unit) => {
    const own = tasks.filter(({ record }) => record.unitId === unit.record.id);
    return changesOf(actor, unit, own);
  });
}

/** These units, with all their tasks and maintenance entries in scope. */
export async function wholeUnitChanges(db: Db, actor: Actor, unitIds: string[]): Promise<PlainChange[]> {
  const entries = scopeOf(actor).staff ? await entriesOfUnits(db, unitIds) : [];
  return [
    ...(await unitChanges(db, actor, unitIds)),
    ...entries.map(({ seq, record }): PlainChange => ({ kind: 'maintenance', id: record.id, seq, record }))
  ];
}

export const dashboardChange = async (db: Db, actor: Actor, seq: number): Promise<PlainChange> => ({
  kind: 'dashboard',
  id: 'dashboard',
  seq,
  record: await dashboardFor(db, actor)
});
