import {
  identityKey,
  parseTaskId,
  searchKey,
  STAGES,
  type Stage,
  type Task,
  type Unit,
  type UnitFile
} from '@ovens/domain';
import type { Write } from '../shared/database/database';
import { decode, encode } from '../shared/database/docs';
import { prepared } from '../shared/database/prepared';
import type { Db, Schema } from '../shared/database/schema';

/** A unit's records, with the change counter's value for each, by id. */
export interface StoredFile extends UnitFile {
  seqs: Record<string, number>;
}

export const dealerKeyOf = (unit: Pick<Unit, 'dealerId'> | undefined) =>
  unit?.dealerId ? identityKey(unit.dealerId) : null;

const selectUnit = prepared((db, { id }: { id: string }) =>
  db.selectFrom('units').select(['seq', 'doc']).where('id', '=', id)
);
const selectTasks = prepared((db, { id }: { id: string }) =>
  db.selectFrom('tasks').select(['seq', 'doc']).where('unitId', '=', id)
);
const selectWithTask = prepared((db, { id, stage }: { id: string; stage: Stage }) =>
  db
    .selectFrom('units')
    .leftJoin('tasks', (join) => join.onRef('tasks.unitId', '=', 'units.id').on('tasks.stage', '=', stage))
    .select(['units.seq', 'units.doc', 'tasks.seq as taskSeq', 'tasks.doc as taskDoc'])
    .where('units.id', '=', id)
);

function fileOf(unitRow: { seq: number; doc: string }, taskRows: { seq: number; doc: string }[]): StoredFile {
  const unit = decode<Unit>(unitRow.doc);
  const file: StoredFile = { unit, tasks: {}, seqs: { [unit.id]: unitRow.seq } };
  const tasks = taskRows.map(({ seq, doc }) => ({ seq, task: decode<Task>(doc) }));
  for (const { seq, task } of tasks.sort((a, b) => STAGES.indexOf(a.task.stage) - STAGES.indexOf(b.task.stage))) {
    file.tasks[task.stage] = task;
    file.seqs[task.id] = seq;
  }
  return file;
}

/** A unit with its task for one stage, or with all of its tasks. It checks no access. */
export async function loadFile(db: Db, id: string, only?: Stage): Promise<StoredFile | null> {
  if (only) {
    const [row] = await selectWithTask(db, { id, stage: only });
    return row ? fileOf(row, row.taskDoc === null ? [] : [{ seq: row.taskSeq ?? 0, doc: row.taskDoc }]) : null;
  }
  const [row] = await selectUnit(db, { id });
  return row ? fileOf(row, await selectTasks(db, { id })) : null;
}

export async function loadFileOfTask(db: Db, taskId: string): Promise<{ unit: Unit; task: Task } | null> {
  const named = parseTaskId(taskId);
  const file = named && (await loadFile(db, named.unitId, named.stage));
  const task = named && file?.tasks[named.stage];
  return file && task ? { unit: file.unit, task } : null;
}

export async function findUnit(db: Db, id: string): Promise<Unit | null> {
  const [row] = await selectUnit(db, { id });
  return row ? decode<Unit>(row.doc) : null;
}

const selectBySerial = prepared((db, { serialKey }: { serialKey: string }) =>
  db.selectFrom('units').select('doc').where('serialKey', '=', serialKey)
);

export async function findUnitBySerial(db: Db, serial: string): Promise<Unit | null> {
  const [row] = await selectBySerial(db, { serialKey: identityKey(serial) });
  return row ? decode<Unit>(row.doc) : null;
}

const insertRow = prepared((db, row: Schema['units']) => db.insertInto('units').values(row));
const updateRow = prepared((db, { id, place, ...row }: Schema['units']) =>
  db.updateTable('units').set(row).where('id', '=', id)
);

/** One unit's rows of `serialTails`. */
type Tails = Pick<Schema['serialTails'], 'unitId' | 'dealerKey'> & { tails: string[]; shortest: number[] };

const insertTails = prepared((db, { tails, shortest, ...unit }: Tails) =>
  db.insertInto('serialTails').values(tails.map((tail, at) => ({ tail, shortest: shortest[at] ?? 0, ...unit })))
);
const deleteTails = prepared((db, { tails, unitId }: Tails) =>
  db.deleteFrom('serialTails').where('tail', 'in', tails).where('unitId', '=', unitId)
);

function tailsOf(unit: Unit): Tails {
  const key = searchKey(unit.serial);
  const tails = [...key.matchAll(/./gsu)].map(({ index }) => key.slice(index));
  const shortest = tails.map((tail) => {
    let length = 1;
    while (length <= tail.length && key.indexOf(tail.slice(0, length)) < key.length - tail.length) length++;
    return length;
  });
  return { tails, shortest, unitId: unit.id, dealerKey: dealerKeyOf(unit) };
}

/** Gives the unit's new `seq`. */
export async function saveUnit(write: Write, before: Unit | undefined, unit: Unit): Promise<number> {
  const { db } = write;
  const seq = write.nextSeq();
  await (before ? updateRow : insertRow)(db, {
    id: unit.id,
    serialKey: identityKey(unit.serial),
    modelKey: identityKey(unit.model),
    dealerKey: dealerKeyOf(unit),
    place: unit.createdAt + unit.id,
    finishedAt: unit.finishedAt,
    seq,
    doc: encode(unit)
  });
  if (before?.serial === unit.serial && before.dealerId === unit.dealerId) return seq;
  if (before) await deleteTails(db, tailsOf(before));
  await insertTails(db, tailsOf(unit));
  return seq;
}

export async function deleteUnit(db: Db, unit: Unit): Promise<void> {
  await deleteTails(db, tailsOf(unit));
  for (const table of ['tasks', 'parts', 'history', 'maintenance'] as const) {
    await db.deleteFrom(table).where('unitId', '=', unit.id).execute();
  }
  await db.deleteFrom('units').where('id', '=', unit.id).execute();
}
