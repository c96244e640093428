import { reportIdOf } from '../ids';
import type { Attempt, ChecklistItem, Inspection, StageRecords, Task } from '../model';
import { packHandover, unpackHandover, type PackedHandover } from './handover';
import { checklistOf, packItems, unpackItems, type Checklist, type PackedItems } from './items';

/** An empty checklist is left out. */
type WithPackedItems<T> = Omit<T, 'items'> & { items?: PackedItems };

type WithPackedLists<T> = Omit<WithPackedItems<T>, 'inspections' | 'inspectionItems' | 'handover'> & {
  handover?: PackedHandover | null;
  inspections?: WithPackedItems<Inspection>[];
  /** Null is an empty checklist. */
  inspectionItems?: PackedItems | null;
};

/** The attempt that a verdict froze has the answers that its task still shows, and does not repeat them. */
type PackedAttempt = WithPackedLists<Attempt> & { itemsOfTask?: true };

/** A task as it is stored and sent to phones: its answers, without the text of its checklists. */
export type PackedTask = WithPackedLists<Omit<Task, 'attempts'>> & { attempts: PackedAttempt[] };

type WithLists = StageRecords & { items: ChecklistItem[] };

/** Gives the checklists that the packed task names too. They must be stored no later than it is. */
export function packTask(task: Task): { task: PackedTask; checklists: Checklist[] } {
  const checklists = new Map<string, Checklist>();
  const pack = (items: ChecklistItem[]) => {
    if (!items.length) return undefined;
    const checklist = checklistOf(items);
    checklists.set(checklist.id, checklist);
    return packItems(items, checklist);
  };
  const packLists = <T extends WithLists>({ items, inspections, inspectionItems, handover, ...rest }: T) => ({
    ...rest,
    handover: handover && packHandover(handover),
    items: pack(items),
    inspections: inspections?.map((inspection) => ({ ...inspection, items: pack(inspection.items) })),
    inspectionItems: inspectionItems && (pack(inspectionItems) ?? null)
  });

  const current = packLists(task);
  const attempts = task.attempts.map((attempt): PackedAttempt => {
    const packed = packLists(attempt);
    const repeats = attempt.number === task.attempt && JSON.stringify(packed.items) === JSON.stringify(current.items);
    return repeats && packed.items ? { ...packed, items: undefined, itemsOfTask: true } : packed;
  });
  return { task: { ...current, attempts }, checklists: [...checklists.values()] };
}

export function checklistIdsOf(task: PackedTask): string[] {
  const lists = [task, ...task.attempts].flatMap(({ items, inspectionItems, inspections = [] }) => [
    items,
    inspectionItems,
    ...inspections.map((inspection) => inspection.items)
  ]);
  return [...new Set(lists.flatMap((list) => list?.checklist ?? []))];
}

/** @param find must know every one of `checklistIdsOf(task)`. */
export function unpackTask(task: PackedTask, find: (id: string) => Checklist | undefined): Task {
  const unpack = (packed: PackedItems | null | undefined, ownerId: string): ChecklistItem[] => {
    if (!packed) return [];
    const checklist = find(packed.checklist);
    if (!checklist) throw new Error(`Task ${task.id} names the checklist ${packed.checklist}, which is not stored`);
    return unpackItems(packed, checklist, ownerId, task.id);
  };
  const reportId = reportIdOf(task.id);
  const unpackLists = <T extends PackedAttempt | PackedTask>(packed: T) => {
    const { items, inspections, inspectionItems, handover, ...rest } = packed;
    const lists: Omit<WithLists, 'shipment' | 'payment'> = { items: unpack(items, task.id) };
    if (handover !== undefined) lists.handover = handover && unpackHandover(handover);
    if (inspectionItems !== undefined) lists.inspectionItems = unpack(inspectionItems, reportId);
    if (inspections) lists.inspections = inspections.map((one) => ({ ...one, items: unpack(one.items, reportId) }));
    return { ...rest, ...lists };
  };

  const current = unpackLists(task);
  const attempts = task.attempts.map(({ itemsOfTask, ...attempt }): Attempt => {
    const unpacked = unpackLists(attempt);
    return itemsOfTask ? { ...unpacked, items: current.items } : unpacked;
  });
  return { ...current, attempts };
}
