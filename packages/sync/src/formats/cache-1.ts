import {
  packTask,
  settingsFromFormat1,
  STAGES,
  taskFromFormat1,
  taskIdOf,
  unitFromFormat1,
  type CommentAuthor,
  type FactorySettings,
  type PackedTask,
  type Task,
  type TaskOfFormat1,
  type Unit
} from '@ovens/domain';
import type { Position } from '../cache';
import type { Shelf } from '../shelf';
import { KEYS_1 } from './format-1';

/** An admin's phone can hold more tasks than fit in memory at once. */
const UNITS_AT_A_TIME = 25;

interface Stored<T> {
  seq: number;
  record: T;
}
type Entries = [key: string, value: unknown][];

const isOfFormat1 = (task: TaskOfFormat1 | PackedTask): task is TaskOfFormat1 => Array.isArray(task.items);
/** An app of 1.0.0 that has pulled from an updated server holds today's tasks, but not packed. */
const isUpgraded = (task: TaskOfFormat1): task is Task => 'fieldsBy' in task;
const taskKeysOf = (unitId: string) => STAGES.map((stage) => KEYS_1.task + taskIdOf(unitId, stage));

/** Gives the checklists, the units and the tasks to store. A task must be stored last, because it marks its unit as done. */
async function upgraded(
  shelf: Shelf,
  unitKeys: string[],
  authorOf: CommentAuthor
): Promise<[Entries, Entries, Entries]> {
  const storedUnits = await shelf.getMany<Stored<Unit>>(unitKeys);
  const unitIds = [...storedUnits.values()].map(({ record }) => record.id);
  const storedTasks = await shelf.getMany<Stored<TaskOfFormat1 | PackedTask>>(unitIds.flatMap(taskKeysOf));
  const checklists = new Map<string, unknown>();
  const units: Entries = [];
  const tasks: Entries = [];
  for (const [unitKey, unit] of storedUnits) {
    const stored = taskKeysOf(unit.record.id).flatMap((key) => storedTasks.get(key) ?? []);
    const old = stored.flatMap(({ seq, record }) =>
      isOfFormat1(record) ? [{ seq, task: isUpgraded(record) ? record : taskFromFormat1(record, authorOf) }] : []
    );
    if (old.length === stored.length) {
      units.push([
        unitKey,
        {
          ...unit,
          record: unitFromFormat1(
            unit.record,
            old.map(({ task }) => task)
          )
        }
      ]);
    }
    for (const { seq, task } of old) {
      const packed = packTask(task);
      for (const record of packed.checklists) checklists.set(`cache/checklist/${record.id}`, { seq: 1, record });
      tasks.push([KEYS_1.task + task.id, { seq, record: packed.task }]);
    }
  }
  return [[...checklists], units, tasks];
}

async function upgradeSettings(shelf: Shelf): Promise<void> {
  const stored = await shelf.get<Stored<FactorySettings>>(KEYS_1.settings);
  if (!stored) return;
  await shelf
    .set(KEYS_1.settings, { ...stored, record: settingsFromFormat1(stored.record) })
    .catch(() => shelf.remove([KEYS_1.settings]).then(() => markIncomplete(shelf)));
}

/** Rewrites the cache where it lies, so that the updated app opens with no signal. */
export async function upgradeCache(shelf: Shelf, authorOf: CommentAuthor): Promise<void> {
  const unitKeys = await shelf.keys(KEYS_1.unit);
  for (let from = 0; from < unitKeys.length; from += UNITS_AT_A_TIME) {
    const [checklists, units, tasks] = await upgraded(shelf, unitKeys.slice(from, from + UNITS_AT_A_TIME), authorOf);
    const store = async () => {
      for (const entries of [checklists, units, tasks]) await shelf.setMany(entries);
    };
    // Packed tasks are smaller, so on a full phone removing the old ones first makes the room.
    await store().catch(async () => {
      await shelf.remove(tasks.map(([key]) => key));
      await store().catch(() => markIncomplete(shelf));
    });
  }
  await upgradeSettings(shelf);
}

export async function markIncomplete(shelf: Shelf): Promise<void> {
  const position = await shelf.get<Position>('position');
  if (position) await shelf.set('position', { ...position, cursor: null, whole: false });
}
