// Saving several new units with one statement for each table.
import { identityKey, packTask, tasksIn, type HistoryEvent, type UnitFile } from '@ovens/domain';
import type { Write } from '../shared/database/database';
import { saveChecklists } from './checklists.repository';
import { historyDocOf } from './history-doc';
import { taskColumns } from './tasks.repository';
import { unitColumns } from './units.repository';

interface NewUnit {
  file: UnitFile;
  events: HistoryEvent[];
}

/** A unit's records get numbers that follow each other, so that a phone's pull brings them together. */
function rowsOf({ nextSeq }: Write, { file, events }: NewUnit) {
  const { unit } = file;
  const tasks = tasksIn(file).map((task) => ({ task, packed: packTask(task) }));
  const serialKey = identityKey(unit.serial);
  return {
    units: [{ id: unit.id, serialKey, ...unitColumns(unit), seq: nextSeq(), doc: JSON.stringify(unit) }],
    tasks: tasks.map(({ task, packed }) => {
      const { id, unitId, stage } = task;
      return { id, unitId, stage, ...taskColumns(unit, task), seq: nextSeq(), doc: JSON.stringify(packed.task) };
    }),
    history: events.map((event) => ({ unitId: event.unitId, seq: nextSeq(), doc: historyDocOf(event) })),
    checklists: tasks.flatMap(({ packed }) => packed.checklists)
  };
}

export async function insertNewUnits(write: Write, units: NewUnit[]): Promise<void> {
  const all = units.map((unit) => rowsOf(write, unit));
  const checklists = new Map(all.flatMap((rows) => rows.checklists).map((checklist) => [checklist.id, checklist]));
  await saveChecklists(write.db, [...checklists.values()]);
  for (const table of ['units', 'tasks', 'history'] as const) {
    await write.db
      .insertInto(table)
      .values(all.map((rows) => rows[table]).flat())
      .execute();
  }
}
