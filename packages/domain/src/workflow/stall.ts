import { STAGE_RULES, type Attempt, type Standing, type Task } from '../model';

export type Stallable = Pick<Task, 'stage' | 'status' | 'reason' | 'sealed' | 'unsigned' | 'updatedAt'> & {
  attempts: readonly Pick<Attempt, 'doneAt'>[];
};

/** Since when, and why, a task has been rejected or has waited for its signature. */
export function stallOf(task: Stallable): Pick<Standing, 'stalledAt' | 'stallReason'> {
  const { stage, status, reason, sealed, attempts, unsigned = [] } = task;
  if (status === 'rejected') {
    return { stalledAt: attempts.at(-1)?.doneAt ?? task.updatedAt, stallReason: reason ?? undefined };
  }
  const { signedAfterComplete } = STAGE_RULES[stage];
  const isReopened = signedAfterComplete && !sealed;
  if (status === 'approved' || isReopened) return { stalledAt: undefined, stallReason: undefined };
  const completed = signedAfterComplete ? sealed : null;
  return { stalledAt: (completed ?? unsigned[0])?.doneAt, stallReason: unsigned.at(-1)?.reason ?? undefined };
}
