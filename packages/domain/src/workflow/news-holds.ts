// Bad news either lands on its task or holds the unit.
import { canOpen, canWork, isStaff } from '../access';
import { stageIn, type Command, type NewsReport } from '../api/commands';
import { blankItems } from '../checklist';
import { sayNews } from '../messages';
import type { Access, BadNews, ChecklistItem, Hold, Person, Task, Unit } from '../model';
import { digestOf } from '../text';
import { answerNews, badNewsIn, hasLanded, type ItemFinder } from './bad-news';
import { announceHold, everHeld, liftHold, placeHold } from './holds';
import { recordsOfAttempt } from './lifecycle';
import type { UnitUpdate } from './unit-update';

/** The same news from the same person gives the same id, however it arrives, so it never holds a unit twice. */
function holdIdOf(unit: Unit, author: Person, news: BadNews): string {
  const { kind, stage, attempt, doneAt, answer, reason, inspectionId } = news;
  const what = inspectionId ?? [doneAt ?? null, answer?.itemId ?? null, answer?.value ?? reason ?? null];
  return `news-${digestOf([unit.id, author.id, kind, stage, attempt, what]).slice(0, 24)}`;
}

const canWrite = (access: Access, { dealerId }: Pick<Unit, 'dealerId'>, { kind, stage }: BadNews) =>
  kind === 'damage' ? canOpen(access, { dealerId }, 'shipping') : canWork(access, stage);

/** A phone with no signal goes on under the role and the ovens that it last heard of. */
function couldHaveWritten({ context, unit }: UnitUpdate, news: BadNews): boolean {
  const dealerIds = [unit.dealerId, ...(unit.formerDealerIds ?? [])];
  const accesses = [context.actor, ...(context.formerAccess ?? [])];
  if (news.kind === 'damage' && !unit.stages.shipping) return false;
  return accesses.some((access) => dealerIds.some((dealerId) => canWrite(access, { dealerId }, news)));
}

function announceIfQuiet(update: UnitUpdate, id: string): void {
  const { holds } = update.unit;
  const hold = holds.find((candidate) => candidate.id === id);
  if (!hold?.quiet) return;
  update.changeUnit({ holds: holds.map((other) => (other === hold ? { ...hold, quiet: undefined } : other)) });
  announceHold(update, hold);
}

function holdFor(update: UnitUpdate, news: BadNews, author: Person, quiet: boolean): void {
  const id = holdIdOf(update.unit, author, news);
  if (!quiet) announceIfQuiet(update, id);
  if (everHeld(update.unit, id) || hasLanded(news, author.id, update)) return;
  const reported = { ...news, reporter: author.name };
  const hold = { id, reason: sayNews(reported), news: reported, attachmentIds: [] };
  placeHold(update, { ...hold, source: 'late', ...(quiet && { quiet }) });
}

/** Whether nothing is known that would keep the edit with this news off its task. */
function mayStillLand({ context, unit, tasks }: UnitUpdate, news: BadNews): boolean {
  const task = tasks[news.stage];
  if (!canWrite(context.actor, unit, news)) return false;
  if (news.kind === 'damage' || !task || task.attempt < news.attempt) return true;
  return task.attempt === news.attempt && task.status !== 'approved' && !task.sealed;
}

/**
 * Bad news that a phone sends ahead of its queue. It is never refused. Staff are believed whatever their role was,
 * since any of them may hold a unit.
 */
export function takeBadNews(update: UnitUpdate, { unitId, following = false, ...news }: NewsReport): void {
  if (!isStaff(update.context.actor) && !couldHaveWritten(update, news)) return;
  holdFor(update, news, update.stamp.by, following && mayStillLand(update, news));
}

/** An item that has left the task is looked for in its earlier attempts, and then in the stage's other checklists. */
function finderFor({ context }: UnitUpdate, task: Task): ItemFinder {
  const inTemplates = () =>
    [...(context.formerTemplates ?? []), ...context.templates]
      .filter(({ stage }) => stage === task.stage)
      .flatMap(({ items }) => blankItems(task.id, task.id, items));
  return (itemId, attempt) => {
    const isIt = ({ id }: ChecklistItem) => id === itemId;
    const known = [recordsOfAttempt(task, attempt), task, ...task.attempts];
    return (
      known.map((records) => records?.items.find(isIt) ?? records?.inspectionItems?.find(isIt)).find(Boolean) ??
      inTemplates().find(isIt)
    );
  };
}

/** Holds the unit for whatever bad news a refused command did not get onto its task. */
export function holdRefusedNews(update: UnitUpdate, command: Command): void {
  const stage = stageIn(command);
  const task = stage && update.tasks[stage];
  if (!task) return;
  const { by } = update.stamp;
  for (const { news, superseded } of badNewsIn(command, task.attempt, finderFor(update, task), update.unit.serial)) {
    if (!superseded && couldHaveWritten(update, news)) holdFor(update, news, by, false);
    else announceIfQuiet(update, holdIdOf(update.unit, by, news));
  }
}

/** A change of checklist has taken a failing answer off the task. */
export function holdDroppedAnswer(update: UnitUpdate, { stage, attempt }: Task, item: ChecklistItem): void {
  const news = answerNews({ stage, attempt, doneAt: update.stamp.at }, item, item.value ?? '');
  holdFor(update, news, item.doneBy ?? update.stamp.by, false);
}

const isLanded = (update: UnitUpdate, { source, news, by }: Hold) =>
  source === 'late' && news !== undefined && hasLanded(news, by.id, update);

/** Once its news is on the task, the task stops the oven. A hold that nobody was told of leaves no trace. */
export function liftLandedHolds(update: UnitUpdate): void {
  for (const hold of update.unit.holds.filter((open) => isLanded(update, open))) {
    if (hold.quiet) update.changeUnit({ holds: update.unit.holds.filter((other) => other !== hold) });
    else liftHold(update, hold.id, '', true);
  }
}
