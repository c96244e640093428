// Bad news either lands on its task or holds the unit.
import { canOpen, canWork, isStaff } from '../access';
import { stageIn, type Command, type NewsReport } from '../api/commands';
import { blankItems } from '../checklist';
import { taskIdOf } from '../ids';
import { sayNews } from '../messages';
import type { Access, Attempt, BadNews, ChecklistItem, Hold, Person, Stage, Task, Unit } from '../model';
import { digestOf } from '../text';
import { answerNews, badNewsIn, hasLanded, type ItemFinder } from './bad-news';
import { announceHold, everHeld, liftHold, placeHold } from './holds';
import { recordsOfAttempt } from './lifecycle';
import type { UnitUpdate } from './unit-update';

/**
 * The same news from the same person gives the same id, however it arrives, so it never holds a unit twice. News with no
 * time reads the same as a later finding of the same fault. It counts as new once its hold has lifted itself, or once
 * the task has been worked on since that hold was released.
 */
function holdIdOf({ unit, tasks }: UnitUpdate, author: Person, news: BadNews): string {
  const { kind, stage, attempt, doneAt, answer, reason, inspectionId } = news;
  const what = inspectionId ?? [doneAt ?? null, answer?.itemId ?? null, answer?.value ?? reason ?? null];
  const first = `news-${digestOf([unit.id, author.id, kind, stage, attempt, what]).slice(0, 24)}`;
  if (doneAt || inspectionId) return first;

  const isOver = ({ released }: Hold) => released && (released.landed || released.at < (tasks[stage]?.updatedAt ?? ''));
  const over = new Set(unit.releasedHolds.filter(isOver).map(({ id }) => id));
  let id = first;
  for (let finding = 2; over.has(id); finding++) id = `${first}-${finding}`;
  return id;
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
  const id = holdIdOf(update, author, news);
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
function finderFor({ context, unit, tasks }: UnitUpdate, stage: Stage): ItemFinder {
  const task = tasks[stage];
  const taskId = taskIdOf(unit.id, stage);
  // These are made once, or a request full of unknown items would unpack every revision for each of them.
  let templateItems: ChecklistItem[] | undefined;
  const inTemplates = () =>
    (templateItems ??= [...(context.formerTemplates ?? []), ...context.templates]
      .filter((template) => template.stage === stage)
      .flatMap(({ items }) => blankItems(taskId, taskId, items)));
  return (itemId, attempt) => {
    const isIt = ({ id }: ChecklistItem) => id === itemId;
    const known = task ? [recordsOfAttempt(task, attempt), task, ...task.attempts] : [];
    return (
      known.map((records) => records?.items.find(isIt) ?? records?.inspectionItems?.find(isIt)).find(Boolean) ??
      inTemplates().find(isIt)
    );
  };
}

/** A report that was sent with no id gets a new one at every try, and would hold the unit once for each. */
const withSteadyId = (command: Command): Command =>
  command.type === 'inspect' && !command.body.id ? { ...command, id: digestOf(command.body).slice(0, 24) } : command;

/** Holds the unit for whatever bad news a refused command did not get onto its task. */
export function holdRefusedNews(update: UnitUpdate, command: Command): void {
  const stage = stageIn(command);
  if (!stage) return;
  const { by } = update.stamp;
  const attempt = update.tasks[stage]?.attempt ?? 1;
  const found = badNewsIn(withSteadyId(command), attempt, finderFor(update, stage), update.unit.serial);
  for (const { news, superseded } of found) {
    if (!superseded && couldHaveWritten(update, news)) holdFor(update, news, by, false);
    else announceIfQuiet(update, holdIdOf(update, by, news));
  }
}

/** A change of checklist has taken a failing answer off the task. */
export function holdDroppedAnswer(update: UnitUpdate, { stage, attempt }: Task, item: ChecklistItem): void {
  const news = answerNews({ stage, attempt, doneAt: update.stamp.at }, item, item.value ?? '');
  holdFor(update, news, item.doneBy ?? update.stamp.by, false);
}

/** A change of checklist has made a retest easier than the test that was failed. */
export function holdEasedFail(update: UnitUpdate, { stage, attempt }: Task, { reason, category, by }: Attempt): void {
  holdFor(update, { kind: 'fail', stage, attempt, doneAt: update.stamp.at, reason, category }, by, false);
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
