import { viewTaskWithPayment } from '../access';
import { STAGE_RULES, type Task } from '../model';
import { assertVersion, refuse } from '../refusal';
import { isClosed } from './actions';
import type { UnitUpdate } from './unit-update';

/** An installation may be worked on a phone while its oven is still on the way. */
export const isWorkable = ({ reach, stage }: Task, provisional = false) =>
  reach === 'reached' || (provisional && reach === 'ahead' && STAGE_RULES[stage].workedAhead === true);

export const acceptsAnswers = (task: Task) => isWorkable(task, true) && !isClosed(task) && !task.sealed;

export function assertWorkable(update: UnitUpdate, task: Task): void {
  if (!isWorkable(task, update.context.provisional)) throw refuse('not_reached', { stage: task.stage });
}

/** Checks that an edit is for the task as it stands. The version, if it has one, comes before any rule. */
export function assertCurrent(update: UnitUpdate, task: Task, edit: { version?: number; attempt?: number }): void {
  if (edit.version !== undefined) {
    assertVersion(task, edit.version, viewTaskWithPayment(update.context.actor, update.unit, task));
  }
  assertWorkable(update, task);
  if (edit.attempt !== undefined && edit.attempt !== task.attempt) throw refuse('other_attempt');
}
