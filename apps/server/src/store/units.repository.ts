import {
  identityKey,
  parseTaskId,
  sameName,
  STAGES,
  taskIdOf,
  type Instant,
  type Stage,
  type Task,
  type Unit,
  type UnitFile
} from '@ovens/domain';
import type { Write } from '../shared/database/database';
import { decode } from '../shared/database/docs';
import { prepared, type Given } from '../shared/database/prepared';
import type { Db, Stored } from '../shared/database/schema';
import { unpackRows } from './checklists.repository';
import { isReserved } from './imports.repository';
import { discardFiles, photosOfUnit } from './parts.repository';
import { taskInHand } from './tasks-in-hand';

/** A unit's records, with the change counter's value for each, by id. */
export interface StoredFile extends UnitFile {
  seqs: Record<string, number>;
}

export const dealerKeyOf = (unit: Partial<Pick<Unit, 'dealerId'>> | undefined) =>
  unit?.dealerId ? identityKey(unit.dealerId) : null;

type Row = { seq: number; doc: string };

export const byStage = (a: Stored<Task>, b: Stored<Task>) =>
  STAGES.indexOf(a.record.stage) - STAGES.indexOf(b.record.stage);

function fileOf(row: Row, tasks: Stored<Task>[]): StoredFile {
  const unit = decode<Unit>(row.doc);
  const file: StoredFile = { unit, tasks: {}, seqs: { [unit.id]: row.seq } };
  for (const { seq, record: task } of tasks.sort(byStage)) {
    file.tasks[task.stage] = task;
    file.seqs[task.id] = seq;
  }
  return file;
}

const unitRows = prepared((db, given: Given<{ id: string }>) =>
  db.selectFrom('units').select(['seq', 'doc']).where('id', '=', given('id'))
);

const unitRowsWithTask = prepared((db, given: Given<{ id: string; taskId: string }>) =>
  db
    .selectFrom('units')
    .leftJoin('tasks', (join) => join.on('tasks.id', '=', given('taskId')))
    .select(['units.seq', 'units.doc', 'tasks.seq as taskSeq', 'tasks.doc as taskDoc'])
    .where('units.id', '=', given('id'))
);

/** A unit with its task for one stage, or with all of its tasks. It checks no access. */
export async function loadFile(db: Db, id: string, only?: Stage): Promise<StoredFile | null> {
  if (!only) {
    const [row] = await unitRows(db, { id });
    if (!row) return null;
    const taskRows = await db.selectFrom('tasks').select(['seq', 'doc']).where('unitId', '=', id).execute();
    return fileOf(row, await unpackRows(db, taskRows));
  }
  const taskId = taskIdOf(id, only);
  const [row] = await unitRowsWithTask(db, { id, taskId });
  if (!row) return null;
  const { taskSeq: seq, taskDoc: doc } = row;
  if (seq === null || doc === null) return fileOf(row, []);
  const record = taskInHand(taskId, doc);
  return fileOf(row, record ? [{ seq, record }] : await unpackRows(db, [{ seq, doc }]));
}

export async function loadFileOfTask(db: Db, taskId: string): Promise<{ unit: Unit; task: Task } | null> {
  const named = parseTaskId(taskId);
  const file = named && (await loadFile(db, named.unitId, named.stage));
  const task = named && file?.tasks[named.stage];
  return file && task ? { unit: file.unit, task } : null;
}

export async function findUnit(db: Db, id: string): Promise<Unit | null> {
  const [row] = await unitRows(db, { id });
  return row ? decode<Unit>(row.doc) : null;
}

/** By a unit, or by an accepted import that is about to make one. */
export async function isSerialTaken(db: Db, serial: string): Promise<boolean> {
  const unit = await db
    .selectFrom('units')
    .select('id')
    .where('serialKey', '=', identityKey(serial))
    .executeTakeFirst();
  return unit !== undefined || isReserved(db, serial);
}

/** What lists, scope and sync need of a unit, beside its document. */
export const unitColumns = (unit: Unit) => ({
  modelKey: identityKey(unit.model),
  dealerKey: dealerKeyOf(unit),
  place: unit.createdAt + unit.id,
  finishedAt: unit.finishedAt
});

/** Gives the unit's new `seq`. */
export async function saveUnit(write: Write, before: Unit | undefined, unit: Unit): Promise<number> {
  const { db } = write;
  const row = { ...unitColumns(unit), seq: write.nextSeq(), doc: JSON.stringify(unit) };
  const keyed = { ...row, serialKey: identityKey(unit.serial) };
  if (before) {
    // A unit whose serial only 1.0.0 could tell from another's has a key of its own, until it gets another serial.
    const changed = sameName(before.serial, unit.serial) ? row : keyed;
    await db.updateTable('units').set(changed).where('id', '=', unit.id).execute();
  } else {
    await db
      .insertInto('units')
      .values({ id: unit.id, ...keyed })
      .execute();
  }
  return row.seq;
}

export async function deleteUnit(db: Db, unit: Unit, now: Instant): Promise<void> {
  await discardFiles(db, await photosOfUnit(db, unit.id), now);
  for (const table of ['tasks', 'parts', 'history', 'maintenance'] as const) {
    await db.deleteFrom(table).where('unitId', '=', unit.id).execute();
  }
  await db.deleteFrom('units').where('id', '=', unit.id).execute();
}

const IDS_A_QUERY = 500;

/** Oldest first. */
export async function* everyUnitId(db: Db): AsyncGenerator<string> {
  for (let after: string | undefined = ''; after !== undefined;) {
    const rows: { id: string; place: string }[] = await db
      .selectFrom('units')
      .select(['id', 'place'])
      .where('place', '>', after)
      .orderBy('place')
      .limit(IDS_A_QUERY)
      .execute();
    yield* rows.map(({ id }) => id);
    after = rows.at(-1)?.place;
  }
}
