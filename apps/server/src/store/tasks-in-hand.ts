// The tasks that were answered last. The next answer usually follows soon, and need not unpack its task again.
import type { Task } from '@ovens/domain';

const inHand = new Map<string, { doc: string; task: Task }>();
const MOST_TASKS = 300;
/** Counting those of its earlier attempts. With `MOST_TASKS`, it bounds the memory that this takes. */
const MOST_ITEMS = 300;

export function keepInHand(doc: string, task: Task): void {
  if (task.attempts.reduce((sum, { items }) => sum + items.length, task.items.length) > MOST_ITEMS) return;
  if (inHand.size === MOST_TASKS && !inHand.has(task.id)) inHand.clear();
  inHand.set(task.id, { doc, task });
}

/**
 * The task that this `doc` packs, if it is still in hand. The whole text is compared, so a write that was rolled back,
 * or one by another server, never gives a task that is not the stored one.
 */
export function taskInHand(id: string, doc: string): Task | undefined {
  const kept = inHand.get(id);
  return kept?.doc === doc ? kept.task : undefined;
}
