import { stageIn, type Command } from '../api/commands';
import { isFailing, parseAnswer, withValue } from '../checklist';
import { term } from '../messages';
import type { Stamp, Task } from '../model';
import { isJudged, type Refusal } from '../refusal';
import { digestOf } from '../text';
import type { Draft } from './draft';
import { placeHold } from './holds';

/** The checklist has been closed in the oven's favour, so bad news can no longer be written on it. */
export const isCleared = (task: Task) => task.sealed !== null && task.result !== 'fail';

/** The Fail and the failing answers in an edit, quoted. Of several answers to one item, the last counts. */
export function badNewsIn(task: Task, { answers = [], action }: Command<'editTask'>['body'], stamp: Stamp): string[] {
  const last = new Map(answers.filter(({ value }) => value !== undefined).map(({ itemId, value }) => [itemId, value]));
  const news = task.items.flatMap((item) => {
    const { value } = parseAnswer(item, last.get(item.id) ?? null);
    if (!value || !isFailing(withValue(item, value, stamp.by, stamp.doneAt))) return [];
    return [`${item.label}: ${[term('answer', value as 'false'), item.unit].filter(Boolean).join(' ')}`];
  });
  const fails = action?.type === 'fail' && task.stage === 'production';
  return fails && action.reason ? [`Fail: ${action.reason}`, ...news] : news;
}

/** What one person says of one attempt goes on one hold, and saying it again raises no other. */
function holdForLateNews(draft: Draft, task: Task, { body }: Command<'editTask'>): void {
  const { by } = draft.stamp;
  const sawIt = task.sealed?.by.id === by.id && body.version === task.version;
  if (!isCleared(task) || sawIt) return;

  const { holds, releasedHolds } = draft.unit;
  const family = `late-${digestOf([task.id, task.attempt, by.id]).slice(0, 24)}`;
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
  const reason = `${by.name} reported after ${term('stage', task.stage)} was closed: ${news}`;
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
