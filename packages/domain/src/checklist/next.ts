// Where a person goes next on a checklist.
import type { ChecklistItem, Standing } from '../model';
import { gapsIn, hasTwoMeanings, isAnswered, isFailing, isOpenPoint, isUnfinished, lacksPhoto } from './judge';
import { ITEM_KIND_RULES, timingOf } from './kinds';

type Photos = Parameters<typeof gapsIn>[1];

/** A timer that runs needs nothing of the person until it is time to stop it. */
const isRunning = (item: ChecklistItem) => ITEM_KIND_RULES[item.kind].runsByItself === true && isUnfinished(item);

const needsMore = (item: ChecklistItem, photos: Photos) => hasTwoMeanings(item) || gapsIn(item, photos).length > 0;

/** Whether the person is done with an item for now. One that fails, or is a No, still asks what they saw. */
export function isSettled(item: ChecklistItem, photos: Photos): boolean {
  if (isRunning(item)) return true;
  if (hasTwoMeanings(item)) return false;
  return !isFailing(item) && !isOpenPoint(item) && !isUnfinished(item) && !lacksPhoto(item, photos);
}

/**
 * The item to go to after this one: the next that the gate still needs, or else the first. Someone who answers an
 * optional item is working through those too, so they are taken to the next one that is blank.
 */
export function openAfter(items: readonly ChecklistItem[], id: string, photos: Photos): ChecklistItem | undefined {
  const index = items.findIndex((item) => item.id === id);
  const isNeeded = (item: ChecklistItem) => !isRunning(item) && needsMore(item, photos);
  const isOpen = (item: ChecklistItem) =>
    isNeeded(item) || (!items[index]?.required && !isAnswered(item) && !isRunning(item));
  return items.slice(index + 1).find(isOpen) ?? items.slice(0, index).find(isNeeded);
}

/** The items that stand in the way of the gate, in order. */
export const inTheWay = (items: readonly ChecklistItem[], photos: Photos) =>
  items.filter((item) => isFailing(item) || needsMore(item, photos));

/** The running timer that is due first, as a unit's summary of a task has it. */
export function firstTimerDue(items: readonly ChecklistItem[]): Pick<Standing, 'timer' | 'timerSeconds'> {
  const dueAt = ({ value, leastSeconds }: ChecklistItem) =>
    Date.parse(timingOf(value)?.startedAt ?? '') + (leastSeconds ?? 0) * 1000;
  const [first] = items.filter(isRunning).sort((a, b) => dueAt(a) - dueAt(b));
  return first?.value ? { timer: first.value, timerSeconds: first.leastSeconds ?? 0 } : {};
}
