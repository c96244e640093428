import type { Answer, Command } from '../api/commands';
import {
  isFailing,
  isNotApplicable,
  ITEM_KIND_RULES,
  mergeAnswers,
  rivalOf,
  type Merged,
  type TimeBounds
} from '../checklist';
import type { ChecklistItem, Person, Stage, Task } from '../model';
import { assertClear, conflict, invalid, refuse, worded, type Refusal } from '../refusal';
import { closed } from './actions';
import { takeIfUnassigned } from './lifecycle';
import { trackOpenPoint } from './open-items';
import type { UnitUpdate } from './unit-update';
import { assertCurrent } from './workable';

function loggedValue(item: ChecklistItem): string {
  if (item.value === null) return '—';
  return isNotApplicable(item) ? 'not_applicable' : ITEM_KIND_RULES[item.kind].logged(item.value);
}

/**
 * When a timed step on this task can have run. Nobody can have begun it before the server had the unit, or the verdict
 * that ended the last attempt, except whoever made that on their own phone with no signal. A write that has waited in
 * a queue says when it was made, so one that does not is given no such allowance.
 */
export function timeBoundsOf({ unit, stamp, context }: UnitUpdate, task: Task): TimeBounds | undefined {
  if (context.provisional) return undefined;
  const verdict = task.attempts.findLast(({ number }) => number < task.attempt);
  const mayHaveQueued = (authorId: string) => authorId === stamp.by.id && context.made?.doneAt !== undefined;
  const created = mayHaveQueued(unit.createdBy) ? null : unit.createdAt;
  return { earliest: verdict && !mayHaveQueued(verdict.by.id) ? verdict.at : created, latest: stamp.at };
}

function logChange(update: UnitUpdate, stage: Stage, { before, after, answer }: Merged['changes'][number]): void {
  const line = { stage, audience: 'stage', doneAt: answer.doneAt ?? update.stamp.doneAt } as const;
  const { label } = after;
  if (after.comments !== before.comments) {
    update.log('commented', { ...line, params: { label }, detail: answer.comment ?? null });
  }
  if (after.value === before.value && after.doneBy === before.doneBy) return;
  const { groupId } = answer;
  const params = { label, answer: loggedValue(after), ...(groupId && { groupId }) };
  if (before.value === null || before.value === after.value) update.log('answered', { ...line, params });
  else update.log('answer_changed', { ...line, params: { ...params, from: loggedValue(before) } });
  trackOpenPoint(update, stage, after);
}

function refusalOf({ items, issues, clashedIds }: Merged, update: UnitUpdate): Refusal | null {
  const [first, ...rest] = issues;
  if (!first) return null;
  const clashed = items.filter(({ id }) => clashedIds.includes(id));
  if (!clashed[0]) return invalid(first, ...rest);
  return conflict(rivalOf(clashed[0], update.stamp.by), { items: clashed, issues: issues.map(worded) });
}

/** Writes the answers that can be written, and gives the refusal of the others. */
export function giveAnswers(update: UnitUpdate, task: Task, answers: Answer[]): Refusal | null {
  if (task.sealed) throw refuse('checklist_locked');
  const merged = mergeAnswers(task.items, answers, update.stamp, timeBoundsOf(update, task));
  const { items, changes } = merged;
  if (changes.length) {
    takeIfUnassigned(update, task.stage);
    for (const change of changes) logChange(update, task.stage, change);
  }
  if (merged.issues.length < answers.length) {
    const started = task.status === 'pending' && items.some((item) => item.value !== null);
    update.revise(task.stage, { items, status: started ? 'in_progress' : task.status });
  }
  return refusalOf(merged, update);
}

/** An answer that does not say what its author saw is taken to have seen no failing answer of a colleague's. */
function guarded(given: Answer, { items }: Task, author: Person): Answer {
  const item = given.was === undefined ? items.find(({ id }) => id === given.itemId) : undefined;
  return item && isFailing(item) && rivalOf(item, author).id !== author.id ? { ...given, was: null } : given;
}

/** Answers merge by item, whatever else has changed on the task. */
export function answer(update: UnitUpdate, stage: Stage, { body }: Command<'answer'>): void {
  const task = update.task(stage);
  assertCurrent(update, task, body);
  const readOnly = closed(task);
  if (readOnly) assertClear([readOnly]);
  const answers = body.answers.map((given) => guarded(given, task, update.stamp.by));
  update.declined = giveAnswers(update, task, answers);
}
