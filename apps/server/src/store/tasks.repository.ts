import {
  canOpen,
  countedStatus,
  packTask,
  rowOf,
  searchKey,
  type Stage,
  type Status,
  type Task,
  type Unit
} from '@ovens/domain';
import { sql } from 'kysely';
import { prepared, type Given } from '../shared/database/prepared';
import type { Db, Schema } from '../shared/database/schema';
import { saveChecklists, unpackRows } from './checklists.repository';
import { keepInHand } from './tasks-in-hand';
import { dealerKeyOf } from './units.repository';

/** A page of one stage's tasks in one status, oldest first: a stretch of an index, whatever the size of the table. */
export interface QueuePage {
  stage: Stage;
  status: Status;
  dealerKey: string | null;
  after: string;
  /** Part of the serial, as a `searchKey`. Empty for all. */
  text: string;
  limit: number;
}

export const tasksInQueue = (db: Db, { stage, status, dealerKey, after, text, limit }: QueuePage) =>
  db
    .selectFrom('tasks')
    .select(['place', 'summary'])
    .where((eb) => (dealerKey === null ? eb('stage', '=', stage) : eb('dealerKey', '=', dealerKey)))
    .where('status', '=', status)
    .where('place', '>', after)
    .$if(text !== '', (query) => query.where(sql<number>`instr(${sql.ref('searchKey')}, ${text})`, '>', 0))
    .orderBy('place')
    .limit(limit)
    .execute();

export const tasksOfUnits = (db: Db, unitIds: string[]) =>
  db
    .selectFrom('tasks')
    .select(['stage', 'status', 'dealerKey', 'searchKey', 'place', 'summary'])
    .where('unitId', 'in', unitIds)
    .execute();

const summaryOf = (unit: Unit, task: Task) => JSON.stringify(rowOf(unit, task));

/** What queues and scope need of a task, beside its document. */
export const taskColumns = (unit: Unit, task: Task) => ({
  status: countedStatus(unit, task.stage),
  dealerKey: canOpen({ role: 'dealer', dealerId: unit.dealerId }, unit, task.stage) ? dealerKeyOf(unit) : null,
  searchKey: searchKey(task.serial),
  place: task.createdAt + task.id,
  summary: summaryOf(unit, task)
});

/** @param before the unit as it was, unless the task is new. */
export async function saveTask(db: Db, before: Unit | undefined, unit: Unit, task: Task, seq: number): Promise<void> {
  const { id, unitId, stage } = task;
  // A task that moves between queues always changes its unit. Otherwise those columns and their indexes are left alone.
  const columns = before === unit ? { summary: summaryOf(unit, task) } : taskColumns(unit, task);
  const { task: packed, checklists } = packTask(task);
  await saveChecklists(db, checklists);
  const content = { seq, doc: JSON.stringify(packed) };
  if (before)
    await db
      .updateTable('tasks')
      .set({ ...columns, ...content })
      .where('id', '=', id)
      .execute();
  else
    await db
      .insertInto('tasks')
      .values({ id, unitId, stage, ...taskColumns(unit, task), ...content })
      .execute();
}

const updateContent = prepared((db, given: Given<Pick<Schema['tasks'], 'id' | 'seq' | 'summary' | 'doc'>>) =>
  db
    .updateTable('tasks')
    .set({ seq: given('seq'), summary: given('summary'), doc: given('doc') })
    .where('id', '=', given('id'))
);

/** For a change that a patch can tell and that left the unit alone. The task has the queue and checklists that it had. */
export async function savePatchedTask(db: Db, unit: Unit, task: Task, seq: number): Promise<void> {
  const doc = JSON.stringify(packTask(task).task);
  await updateContent(db, { id: task.id, seq, summary: summaryOf(unit, task), doc });
  keepInHand(doc, task);
}

/** Every row of a held unit says so, those of tasks that were not loaded too. Phones read it from the unit. */
export async function markHeld(db: Db, unit: Unit): Promise<void> {
  const rows = await db.selectFrom('tasks').select(['seq', 'doc']).where('unitId', '=', unit.id).execute();
  for (const { record: task } of await unpackRows(db, rows)) {
    await db
      .updateTable('tasks')
      .set({ summary: summaryOf(unit, task) })
      .where('id', '=', task.id)
      .execute();
  }
}
