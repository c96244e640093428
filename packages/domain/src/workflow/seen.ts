// What a person is shown of a task, and so what a verdict of theirs covers.
import { asText, digestOfValues, valuesOf, type Values } from '../merge';
import {
  STAGE_RULES,
  TASK_FIELDS,
  type ActionType,
  type Attachment,
  type ChecklistItem,
  type Person,
  type Task,
  type TaskField,
  type Unit
} from '../model';
import { conflict, lastEditorOf } from '../refusal';
import { ACTION_RULES } from './actions';

export const commentKeyOf = (itemId: string) => `${itemId}#comment`;

export const fieldValuesOf = ({ notes, scannedSerial, shipment, payment }: Task): Values =>
  valuesOf<Partial<Record<TaskField, unknown>>>({ notes, scannedSerial, ...shipment, ...payment }, TASK_FIELDS);

/** The reader's own photos do not count, because a verdict does not wait for those that it does not need. */
const othersPhotos = ({ attachments }: Task, readerId: string) =>
  attachments.filter(({ by, purpose }) => by.id !== readerId && purpose !== 'signature');

/**
 * What colleagues have decided on the task. The count tells a second rejection from a first one with the same words.
 * The reader's own decisions are no news to them, whether or not each one reached the server.
 */
function outcomeOf({ attempts }: Task, readerId: string): string | null {
  const decided = attempts.filter(({ by }) => by.id !== readerId);
  const last = decided.at(-1);
  return last ? asText([decided.length, last.outcome, last.reason ?? '']) : null;
}

/** People undo their own decision whatever came before it, which their phone may not have heard of. */
function outcomeUndone(task: Task, readerId: string): string | null {
  const last = task.attempts.at(-1);
  return last?.by.id === readerId ? asText([last.outcome, last.reason ?? '']) : outcomeOf(task, readerId);
}

function everythingShown(unit: Unit, task: Task, readerId: string): Values {
  const photoIds = othersPhotos(task, readerId).map(({ id }) => id);
  const values: Values = {
    ...valuesOf(unit, STAGE_RULES[task.stage].aboutPayment ? ['customer', 'dealerId'] : ['serial', 'model', 'fuel']),
    ...fieldValuesOf(task),
    outcome: outcomeOf(task, readerId),
    attachments: asText(photoIds.sort())
  };
  for (const { id, value, comments = [] } of task.items) {
    values[id] = value;
    // Two people's comments may reach the server in another order than a phone showed them in.
    values[commentKeyOf(id)] = asText(comments.map(({ text }) => text).sort());
  }
  return values;
}

/** The values that an action or a signature by this reader covers, by field name or item id. */
export function valuesCovered(unit: Unit, task: Task, readerId: string, step: ActionType | 'handover'): Values {
  const covers = step === 'handover' ? 'everything' : ACTION_RULES[step].covers;
  if (covers === 'nothing') return {};
  return covers === 'outcome' ? { outcome: outcomeUndone(task, readerId) } : everythingShown(unit, task, readerId);
}

/** Something on a task that a colleague put there. */
export type ColleagueEntry = { by: Person } & (
  | { is: 'comment'; item: ChecklistItem; text: string }
  | { is: 'field'; field: TaskField; text: string | null }
  | { is: 'photo'; photo: Attachment }
  | { is: 'answer'; item: ChecklistItem }
);

/** All that others have put on a task, to be put before the reader at their verdict. Words come before plain answers. */
export function colleagueEntries(task: Task, readerId: string): ColleagueEntry[] {
  const isColleague = (by: Person | null | undefined): by is Person => Boolean(by) && by?.id !== readerId;
  const values = fieldValuesOf(task);
  const entries: ColleagueEntry[] = [];
  for (const item of task.items) {
    for (const { by, text } of item.comments ?? [])
      if (isColleague(by)) entries.push({ is: 'comment', by, item, text });
  }
  for (const field of TASK_FIELDS) {
    const by = task.fieldsBy[field];
    if (isColleague(by)) entries.push({ is: 'field', by, field, text: values[field] ?? null });
  }
  for (const photo of othersPhotos(task, readerId)) entries.push({ is: 'photo', by: photo.by, photo });
  const newestFirst = [...task.items].sort((a, b) => (b.doneAt ?? '').localeCompare(a.doneAt ?? ''));
  for (const item of newestFirst) if (isColleague(item.doneBy)) entries.push({ is: 'answer', by: item.doneBy, item });
  return entries;
}

/** The colleague most likely to have made a change that the reader did not see. Their own edits may have come after it. */
export function likelyEditor(unit: Unit, task: Task, readerId: string): Person {
  const [entry] = colleagueEntries(task, readerId);
  const candidates = [lastEditorOf(task), entry?.by, task.attempts.at(-1)?.by, lastEditorOf(unit)];
  return candidates.find((person) => person && person.id !== readerId) ?? lastEditorOf(task);
}

/** @param seen the digest of the values that the author was shown, if they sent one. */
export function assertSeen(values: Values, seen: string | undefined, changedBy: Person): void {
  if (seen !== undefined && seen !== digestOfValues(values)) throw conflict(changedBy, {});
}

export function assertTaskSeen(unit: Unit, task: Task, readerId: string, step: ActionType | 'handover', seen?: string) {
  assertSeen(valuesCovered(unit, task, readerId, step), seen, likelyEditor(unit, task, readerId));
}
