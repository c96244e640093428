import { itemIdOf, parseTaskId, TASK_FIELDS } from '@ovens/domain';
import type { Replica } from '../replica';
import { typingKeyOf, type Spot, type Typed } from '../typing';
import { KEYS_1, type Typing1 } from './format-1';

/** The key was the task, its attempt, and then a field, an item's key, or an item's key and `comment`. */
function spotOf(key: string): Spot {
  const [taskId = '', attempt, name = '', comment] = key.slice(KEYS_1.typing.length).split('/');
  const place = { taskId, attempt: Number(attempt) };
  const field = TASK_FIELDS.find((candidate) => candidate === name);
  return field && !comment
    ? { ...place, field }
    : { ...place, itemId: itemIdOf(taskId, name), comment: Boolean(comment) };
}

/** Hands what was half typed on tasks to the engine. Other drafts are read by their screens as they were stored. */
export async function upgradeTyping({ shelf, cache, keep }: Replica): Promise<void> {
  for (const [key, { text, over }] of await shelf.all<Typing1>(KEYS_1.typing)) {
    const spot = spotOf(key);
    const unitId = parseTaskId(spot.taskId)?.unitId ?? '';
    await cache.openUnits([unitId]);
    const item = 'itemId' in spot ? cache.task(spot.taskId)?.items.find(({ id }) => id === spot.itemId) : undefined;
    const typed: Typed = { spot, text, was: over || null, item, title: cache.get('unit', unitId)?.serial ?? '' };
    await keep([[`draft/${typingKeyOf(spot)}`, typed]]);
    await shelf.remove([key]);
  }
}
