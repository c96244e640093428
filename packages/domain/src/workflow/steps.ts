import { canWork } from '../access';
import { STAGE_RULES, type ActionType, type Actor, type Stage, type Step, type Task, type UnitFile } from '../model';
import { ACTION_RULES, isClosed, isDispatched, takesAction } from './actions';
import { isWorkable } from './workable';

type Offer = (task: Task, file: UnitFile) => boolean;

/** The steps that are no action, and the actions that are offered less often than the rulebook would take them. */
const OFFERS: Record<Exclude<Step, ActionType>, Offer> & Partial<Record<Step, Offer>> = {
  inspect: (_task, { unit }) => isDispatched(unit),
  handover: (task) => task.sealed !== null && !isClosed(task),
  signOff: (task) => !isClosed(task),
  commission: ({ status }, { tasks: { commissioning } }) =>
    status !== 'rejected' && commissioning?.reach === 'reached' && commissioning.status !== 'approved',
  start: ({ status }) => status === 'pending',
  stop: (task) => !isClosed(task) && !task.sealed,
  // It is offered where the signature is asked for.
  unsigned: () => false
};

export const isAction = (step: Step): step is ActionType => Object.hasOwn(ACTION_RULES, step);

/** The buttons that a task shows this person, in order. Its gate may still block them. */
export function stepsOffered(actor: Actor, file: UnitFile, stage: Stage): Step[] {
  const task = file.tasks[stage];
  if (!task || !isWorkable(task, true)) return [];
  return STAGE_RULES[stage].steps.filter((step) => {
    if (step !== 'inspect' && !canWork(actor, stage)) return false;
    return OFFERS[step]?.(task, file) ?? (isAction(step) && takesAction(file.unit, task, step));
  });
}
