import {
  canOpen,
  canSeeUnit,
  scopeOf,
  seesWholeTask,
  STAGES,
  tasksIn,
  viewTask,
  viewUnit,
  type Actor,
  type Change,
  type Stage,
  type Unit
} from '@ovens/domain';
import { changeBytes, type SentChange } from '../common/json';
import { dashboardFor } from '../dashboard/dashboard.repository';
import { entriesOfUnits } from '../maintenance/maintenance.repository';
import { decode } from '../shared/database/docs';
import { prepared } from '../shared/database/prepared';
import type { Db } from '../shared/database/schema';
import { unindexed } from '../shared/database/unindexed';
import type { StoredFile } from '../units/units.repository';

/** A unit and those of these tasks that this reader opens. */
function changesOf<T extends { stage: Stage }>(
  actor: Actor,
  unit: Unit,
  seq: number,
  tasks: T[],
  changeOf: (task: T) => SentChange
): SentChange[] {
  if (!canSeeUnit(actor, unit)) return [];
  const open = tasks.filter(({ stage }) => canOpen(actor, unit, stage));
  return [{ kind: 'unit', id: unit.id, seq, record: viewUnit(actor, unit) }, ...open.map(changeOf)];
}

/** A unit and its loaded tasks, as this reader may see them. */
export const fileChanges = (actor: Actor, { unit, seqs, ...file }: StoredFile) =>
  changesOf(actor, unit, seqs[unit.id] ?? 0, tasksIn(file), (task) => ({
    kind: 'task',
    id: task.id,
    seq: seqs[task.id] ?? 0,
    record: viewTask(actor, task)
  }));

const selectUnits = prepared((db, { ids }: { ids: string[] }) =>
  db.selectFrom('units').select(['seq', 'doc']).where('id', 'in', ids).orderBy('id')
);
const taskRows = (db: Db) => db.selectFrom('tasks').select(['id', 'unitId', 'stage', 'seq', 'doc']);
const selectTasks = prepared((db, { ids }: { ids: string[] }) => taskRows(db).where('id', 'in', ids));
const selectTasksOfUnits = prepared((db, { ids, stages }: { ids: string[]; stages: readonly Stage[] }) =>
  taskRows(db).where('unitId', 'in', ids).where(unindexed('stage'), 'in', stages)
);

/** For each unit, by id: the unit, followed by its tasks in scope or by those among `taskIds`. */
export async function changesByUnit(db: Db, actor: Actor, ids: string[], taskIds?: string[]) {
  const { stages } = scopeOf(actor);
  const byUnit = new Map<string, SentChange[]>();
  if (!ids.length || !stages.length) return byUnit;
  const units = await selectUnits(db, { ids });
  const tasks = await (taskIds ? selectTasks(db, { ids: taskIds }) : selectTasksOfUnits(db, { ids, stages }));
  tasks.sort((a, b) => STAGES.indexOf(a.stage) - STAGES.indexOf(b.stage));

  const taskChange = ({ id, stage, seq, doc }: (typeof tasks)[number]): SentChange =>
    seesWholeTask(actor, stage)
      ? changeBytes({ kind: 'task', id, seq }, doc)
      : { kind: 'task', id, seq, record: viewTask(actor, decode(doc)) };
  for (const { seq, doc } of units) {
    const unit = decode<Unit>(doc);
    const own = tasks.filter(({ unitId }) => unitId === unit.id);
    byUnit.set(unit.id, changesOf(actor, unit, seq, own, taskChange));
  }
  return byUnit;
}

/** These units, with all their tasks and maintenance entries in scope. */
export async function wholeUnitChanges(db: Db, actor: Actor, unitIds: string[]): Promise<SentChange[]> {
  const entries = scopeOf(actor).staff ? await entriesOfUnits(db, unitIds) : [];
  return [
    ...[...(await changesByUnit(db, actor, unitIds)).values()].flat(),
    ...entries.map(({ seq, record }): Change => ({ kind: 'maintenance', id: record.id, seq, record }))
  ];
}

export const dashboardChange = async (db: Db, actor: Actor, seq: number): Promise<Change> => ({
  kind: 'dashboard',
  id: 'dashboard',
  seq,
  record: await dashboardFor(db, actor)
});
