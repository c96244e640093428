import { canOpen, countedStatus, rowOf, searchKey, type Stage, type Status, type Task, type Unit } from '@ovens/domain';
import { sql } from 'kysely';
import type { Write } from '../shared/database/database';
import { encode } from '../shared/database/docs';
import { prepared } from '../shared/database/prepared';
import type { Db, Schema } from '../shared/database/schema';
import { dealerKeyOf } from '../units/units.repository';

type Row = Schema['tasks'];

/** One stage's tasks in one status, oldest first: a stretch of an index, whatever the size of the table. */
export interface Lane {
  stage: Stage;
  status: Status;
  dealerKey: string | null;
  after: string;
  /** Part of the serial, as a `searchKey`. Empty for all. */
  text: string;
  limit: number;
}

const laneQuery = (narrow: boolean) =>
  prepared((db, { stage, status, dealerKey, after, text, limit }: Lane) =>
    db
      .selectFrom('tasks')
      .select(['place', 'summary'])
      .where((eb) => (narrow ? eb('dealerKey', '=', dealerKey) : eb('stage', '=', stage)))
      .where('status', '=', status)
      .where('place', '>', after)
      .where(sql<number>`instr(${sql.ref('searchKey')}, ${text})`, '>', 0)
      .orderBy('place')
      .limit(limit)
  );
const [staffLane, dealerLane] = [laneQuery(false), laneQuery(true)];

export const tasksInLane = (db: Db, lane: Lane) => (lane.dealerKey === null ? staffLane : dealerLane)(db, lane);

export const tasksOfUnits = (db: Db, unitIds: string[]) =>
  db
    .selectFrom('tasks')
    .select(['stage', 'status', 'dealerKey', 'searchKey', 'place', 'summary'])
    .where('unitId', 'in', unitIds)
    .execute();

const selectDoc = prepared((db, { id }: { id: string }) => db.selectFrom('tasks').select('doc').where('id', '=', id));
export const findTaskDoc = async (db: Db, id: string) => (await selectDoc(db, { id }))[0]?.doc;

const insertRow = prepared((db, row: Row) => db.insertInto('tasks').values(row));
const updateRow = prepared((db, { id, unitId, stage, ...row }: Row) =>
  db.updateTable('tasks').set(row).where('id', '=', id)
);
/** Most writes are answers, which move the task in no queue. Leaving those columns alone spares their indexes. */
const updateInPlace = prepared((db, { id, seq, summary, doc }: Row) =>
  db.updateTable('tasks').set({ seq, summary, doc }).where('id', '=', id)
);

const queueColumns = (unit: Unit, task: Task) => ({
  status: countedStatus(unit, task.stage),
  dealerKey: canOpen({ role: 'dealer', dealerId: unit.dealerId }, unit, task.stage) ? dealerKeyOf(unit) : null,
  searchKey: searchKey(task.serial),
  place: task.createdAt + task.id
});

/**
 * Gives the task's new `seq`.
 * @param before the unit as it was, unless the task is new.
 */
export async function saveTask(write: Write, before: Unit | undefined, unit: Unit, task: Task) {
  const { id, unitId, stage } = task;
  const seq = write.nextSeq();
  const summary = JSON.stringify(rowOf(unit, task));
  const row = { id, unitId, stage, ...queueColumns(unit, task), seq, summary, doc: encode(task) };
  // The unit sums up where each of its tasks stands, so a task that moves always changes it.
  await (!before ? insertRow : before === unit ? updateInPlace : updateRow)(write.db, row);
  return seq;
}

/** Every row of a held unit says so, those of tasks that were not loaded too. Phones read it from the unit. */
export async function markHeld(db: Db, unit: Unit): Promise<void> {
  for (const { doc } of await db.selectFrom('tasks').select('doc').where('unitId', '=', unit.id).execute()) {
    const task = JSON.parse(doc) as Task;
    await db
      .updateTable('tasks')
      .set({ summary: JSON.stringify(rowOf(unit, task)) })
      .where('id', '=', task.id)
      .execute();
  }
}
