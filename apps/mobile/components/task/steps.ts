import {
  ACTION_RULES,
  handoverBlockers,
  isAction,
  type Obstacle,
  type Step,
  type Task,
  type UnitFile
} from '@ovens/domain';
import type { SyncEngine } from '@ovens/sync';
import type { Tone } from '@/constants/theme';
import type { en } from '@/locales/en';

/** The steps that ask for a reason, and those that put the task before the person first. Each has its own words. */
export type AskingAction = keyof typeof en.why;
export type ReviewedStep = keyof typeof en.outcomes;

/** What a tap on a step's button leads to. */
type Asks<S extends Step> = S extends AskingAction
  ? 'reason'
  : S extends ReviewedStep
    ? 'review'
    : S extends 'inspect' | 'commission'
      ? 'screen'
      : 'nothing';

interface StepView<S extends Step> {
  asks: Asks<S>;
  tone: Tone;
  /** There is more to do on the task afterwards, so its screen stays. After any other step the queue opens. */
  stays?: true;
  /** It undoes a decision, so it is never drawn as the main action. */
  undoes?: true;
  /** Its button carries the name that will go on the record, because the bench's tablet is shared. */
  named?: true;
}

export const STEP_VIEWS: { [S in Step]: StepView<S> } = {
  pass: { asks: 'review', tone: 'good', named: true },
  fail: { asks: 'reason', tone: 'bad' },
  retest: { asks: 'reason', tone: 'info', stays: true },
  start: { asks: 'nothing', tone: 'info', stays: true },
  confirm: { asks: 'review', tone: 'info' },
  verify: { asks: 'review', tone: 'info' },
  reject: { asks: 'reason', tone: 'bad' },
  reopen: { asks: 'reason', tone: 'info', stays: true, undoes: true },
  dispatch: { asks: 'review', tone: 'info' },
  deliver: { asks: 'review', tone: 'info' },
  inspect: { asks: 'screen', tone: 'info' },
  complete: { asks: 'review', tone: 'info', stays: true },
  unlock: { asks: 'reason', tone: 'info', stays: true, undoes: true },
  stop: { asks: 'reason', tone: 'bad' },
  resume: { asks: 'nothing', tone: 'info', stays: true },
  unsigned: { asks: 'reason', tone: 'bad' },
  handover: { asks: 'review', tone: 'info' },
  signOff: { asks: 'review', tone: 'info' },
  commission: { asks: 'screen', tone: 'info' }
};

export const asksReason = (step: Step): step is AskingAction => STEP_VIEWS[step].asks === 'reason';
export const isReviewed = (step: Step): step is ReviewedStep => STEP_VIEWS[step].asks === 'review';

/** A signature freezes the record as any verdict does. */
const isVerdict = (step: Step) => (isAction(step) ? ACTION_RULES[step].isVerdict === true : isReviewed(step));

/** What the task and its oven have against a step. */
export function gateOf(step: Step, file: UnitFile, task: Task, engine: SyncEngine): Obstacle[] {
  const at = engine.atGate();
  if (!isAction(step)) return isReviewed(step) ? handoverBlockers(file, task, at) : [];
  const { unavailable, blockers } = ACTION_RULES[step];
  const notTaken = unavailable(task, file.unit);
  return notTaken ? [notTaken] : (blockers?.(file.unit, task, at) ?? []);
}

/** All that must be put right before a step: the person's own unsettled input first, and then the gate. */
export const blockersOf = (step: Step, file: UnitFile, task: Task, engine: SyncEngine): Obstacle[] => [
  ...(isVerdict(step) ? engine.unsettledOn(task) : []),
  ...gateOf(step, file, task, engine)
];
