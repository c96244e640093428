import type { Answer, Command } from '../api/commands';
import { mergeAnswers, rivalOf, type Merged } from '../checklist';
import type { Stage, Task } from '../model';
import { assertClear, conflict, invalid, refuse, worded, type Refusal } from '../refusal';
import { closed } from './actions';
import { takeIfUnassigned } from './lifecycle';
import { trackOpenPoint } from './open-items';
import type { UnitUpdate } from './unit-update';
import { assertCurrent } from './workable';

function logChange(update: UnitUpdate, stage: Stage, { before, after, answer }: Merged['changes'][number]): void {
  const line = { stage, audience: 'stage', doneAt: answer.doneAt ?? update.stamp.doneAt } as const;
  const { label } = after;
  if (after.comments !== before.comments) {
    update.log('commented', { ...line, params: { label }, detail: answer.comment ?? null });
  }
  if (after.value === before.value && after.doneBy === before.doneBy) return;
  const params = { label, answer: after.value ?? '—' };
  if (before.value === null || before.value === after.value) update.log('answered', { ...line, params });
  else update.log('answer_changed', { ...line, params: { ...params, from: before.value } });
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
  const merged = mergeAnswers(task.items, answers, update.stamp);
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

/** Answers merge by item, whatever else has changed on the task. */
export function answer(update: UnitUpdate, stage: Stage, { body }: Command<'answer'>): void {
  const task = update.task(stage);
  assertCurrent(update, task, body);
  const readOnly = closed(task);
  if (readOnly) assertClear([readOnly]);
  update.declined = giveAnswers(update, task, body.answers);
}
