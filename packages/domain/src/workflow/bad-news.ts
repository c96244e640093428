import { stageIn, type Action, type Command } from '../api/commands';
import { isFailing, parseAnswer, withValue } from '../checklist';
import { term } from '../messages';
import type { Stamp, Task } from '../model';
import { isJudged, type Refusal } from '../refusal';
import { digestOf } from '../text';
import { ACTION_RULES, isClosed } from './actions';
import type { Draft } from './draft';
import { liftHold, placeHold } from './holds';

/** The checklist has been closed in the oven's favour, so bad news can no longer be written on it. */
const isCleared = (task: Task) => task.sealed !== null && task.result !== 'fail';

/** A Fail, or its like at the site: Cannot proceed. */
export const condemns = ({ stage }: Task, action?: Action) =>
  (action?.type === 'fail' || action?.type === 'stop') && ACTION_RULES[action.type].stages.includes(stage);

/**
 * Whether refusing an edit would drop bad news that nothing else makes up for: the task is cleared, or it is still open
 * and someone could clear it unaware of a verdict against it.
 */
export const needsHold = (task: Task, action?: Action) =>
  isCleared(task) || (condemns(task, action) && task.reach === 'reached' && !isClosed(task));

/** The verdict and the failing answers in an edit, quoted. Of several answers to one item, the last counts. */
export function badNewsIn(task: Task, { answers = [], action }: Command<'editTask'>['body'], stamp: Stamp): string[] {
  const last = new Map(answers.filter(({ value }) => value !== undefined).map(({ itemId, value }) => [itemId, value]));
  const news = task.items.flatMap((item) => {
    const { value } = parseAnswer(item, last.get(item.id) ?? null);
    if (!value || !isFailing(withValue(item, value, stamp.by, stamp.doneAt))) return [];
    return [`${item.label}: ${[term('answer', value as 'false'), item.unit].filter(Boolean).join(' ')}`];
  });
  if (!action?.reason || !condemns(task, action)) return news;
  return [`${term('outcome', action.type === 'fail' ? 'fail' : 'stopped')}: ${action.reason}`, ...news];
}

const familyOf = ({ stamp }: Draft, task: Task) =>
  `late-${digestOf([task.id, task.attempt, stamp.by.id]).slice(0, 24)}`;

/** A verdict's hold stood in for it. Once its author has reapplied it, the rejected task stops the oven instead. */
export function liftOwnLateHold(draft: Draft, task: Task): void {
  const hold = task.sealed ? undefined : draft.unit.holds.find(({ id }) => id.startsWith(familyOf(draft, task)));
  if (hold) liftHold(draft, hold.id, 'The verdict is now on the task');
}

/** What one person says of one attempt goes on one hold, and saying it again raises no other. */
function holdForLateNews(draft: Draft, task: Task, { body }: Command<'editTask'>): void {
  const { by } = draft.stamp;
  const stale = body.version !== task.version;
  const unaware = stale || (task.sealed !== null && task.sealed.by.id !== by.id);
  if (!unaware || !needsHold(task, body.action)) return;

  const { holds, releasedHolds } = draft.unit;
  const family = familyOf(draft, task);
  const earlier = [...holds, ...releasedHolds].filter(({ id }) => id.startsWith(family));
  const isNew = (quote: string) => !earlier.some(({ reason }) => `${reason}; `.includes(`${quote}; `));
  const news = badNewsIn(task, body, draft.stamp).filter(isNew).join('; ');
  if (!news) return;

  const open = earlier.find(({ released }) => !released);
  if (open) {
    draft.changeUnit({
      holds: holds.map((hold) => (hold === open ? { ...open, reason: `${open.reason}; ${news}` } : hold))
    });
    return draft.log('held', { detail: news });
  }
  const reason = `${by.name} reported this in ${term('stage', task.stage)}, but it was not applied: ${news}`;
  placeHold(draft, { id: `${family}-${earlier.length}`, reason, source: 'late', attachmentIds: [] });
}

const LEAVING_GATES = ['dispatch', 'complete'];

/** What a refused edit leaves behind: a hold for bad news that came too late, or a record of a gate that held. */
export function recordRefusal(draft: Draft, command: Command, refusal: Refusal): void {
  const stage = stageIn(command);
  const task = stage && draft.tasks[stage];
  if (!stage || !task || !isJudged(refusal.status)) return;
  if (command.type === 'editTask') holdForLateNews(draft, task, command);

  const { blockers } = refusal.body;
  const atGate =
    command.type === 'handover' ||
    (command.type === 'editTask' && LEAVING_GATES.includes(command.body.action?.type ?? ''));
  if (!atGate || !blockers) return;
  draft.log('gate_refused', { stage, detail: refusal.message });
  if (blockers.some(({ code }) => code === 'on_hold')) draft.notify('gate_refused', { stage, roles: ['admin'] });
}
