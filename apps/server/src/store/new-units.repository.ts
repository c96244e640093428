// Saving many new units with few statements. Their rows are worked out first, outside the write.
import { setImmediate } from 'node:timers/promises';
import { identityKey, packTask, tasksIn, type HistoryEvent, type UnitFile } from '@ovens/domain';
import type { Write } from '../shared/database/database';
import { saveChecklists } from './checklists.repository';
import { historyDocOf } from './history-doc';
import { taskColumns } from './tasks.repository';
import { unitColumns } from './units.repository';

const UNITS_A_STATEMENT = 200;

export function rowsOfNewUnit(file: UnitFile, events: HistoryEvent[]) {
  const { unit } = file;
  const tasks = tasksIn(file).map((task) => ({ task, packed: packTask(task) }));
  return {
    unit: { id: unit.id, serialKey: identityKey(unit.serial), ...unitColumns(unit), doc: JSON.stringify(unit) },
    tasks: tasks.map(({ task, packed }) => {
      const { id, unitId, stage } = task;
      return { id, unitId, stage, ...taskColumns(unit, task), doc: JSON.stringify(packed.task) };
    }),
    checklists: tasks.flatMap(({ packed }) => packed.checklists),
    history: events.map((event) => ({ unitId: event.unitId, doc: historyDocOf(event) }))
  };
}

export type NewUnitRows = ReturnType<typeof rowsOfNewUnit>;

export async function insertNewUnits(write: Write, all: NewUnitRows[]): Promise<void> {
  const { db } = write;
  const checklists = new Map(all.flatMap((rows) => rows.checklists).map((checklist) => [checklist.id, checklist]));
  await saveChecklists(db, [...checklists.values()]);

  const numbered = <Row>(row: Row) => ({ ...row, seq: write.nextSeq() });
  for (let start = 0; start < all.length; start += UNITS_A_STATEMENT) {
    // A unit's records get numbers that follow each other, so that a phone's pull brings them together.
    const some = all.slice(start, start + UNITS_A_STATEMENT).map(({ unit, tasks, history }) => ({
      units: [numbered(unit)],
      tasks: tasks.map(numbered),
      history: history.map(numbered)
    }));
    for (const table of ['units', 'tasks', 'history'] as const) {
      await db
        .insertInto(table)
        .values(some.map((rows) => rows[table]).flat())
        .execute();
    }
    await setImmediate();
  }
}
