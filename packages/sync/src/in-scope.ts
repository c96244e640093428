import {
  canOpen,
  canSeeUnit,
  isStaff,
  packTask,
  unpackTask,
  viewTask,
  viewUnit,
  type Actor,
  type Change,
  type Checklist,
  type Unit
} from '@ovens/domain';

const STAFF_ONLY: Change['kind'][] = ['checklist', 'instrument', 'maintenance', 'recipe'];

/** These changes, cut down to what this reader may see. */
export function inScope(reader: Actor, changes: Change[]): Change[] {
  const units = new Map<string, Unit | null>();
  const checklists = new Map<string, Checklist | null>();
  for (const change of changes) {
    if (change.kind === 'unit') units.set(change.id, change.record);
    if (change.kind === 'checklist') checklists.set(change.id, change.record);
  }

  return changes.flatMap((change): Change[] => {
    if (change.kind === 'unit' && change.record) {
      return canSeeUnit(reader, change.record) ? [{ ...change, record: viewUnit(reader, change.record) }] : [];
    }
    if (change.kind !== 'task' || !change.record) {
      return isStaff(reader) || !STAFF_ONLY.includes(change.kind) ? [change] : [];
    }
    const unit = units.get(change.record.unitId);
    if (!unit || !canOpen(reader, unit, change.record.stage)) return [];
    if (isStaff(reader)) return [change];
    const whole = unpackTask(change.record, (id) => checklists.get(id) ?? undefined);
    const packed = packTask(viewTask(reader, whole));
    const named = packed.checklists.map((record): Change => ({ kind: 'checklist', id: record.id, seq: 0, record }));
    return [...named, { ...change, record: packed.task }];
  });
}
