// Moving an open test to another checklist.
import { blankItem, blankItems, carriesOver, isFailing, isOutOfRange, wouldFail } from '../checklist';
import type { Attempt, ChecklistItem, Task, Template, TemplateItem, UnitFile } from '../model';
import { isSameQuestion, questionKeyOf } from '../templates/keys';
import { closestTemplate } from '../templates/templates';
import type { Context } from './context';
import { referenceTo } from './lifecycle';
import { holdDroppedAnswer, holdEasedFail } from './news-holds';
import { UnitUpdate, type Effects } from './unit-update';

const listFor = ({ unit: { model, fuel } }: UnitFile, templates: readonly Template[]) =>
  closestTemplate(templates, { stage: 'production', model, fuel });

/**
 * An answer finds its item by key. Where the new list asks something else under a key of the old one, this test takes
 * another key for it, or an answer that is still on a phone would land on a check that nobody made.
 */
function withSafeKey(next: TemplateItem, task: Task): TemplateItem {
  const key = questionKeyOf(next);
  const isTaken = task.items.some((old) => old.key === key || (old.key === next.key && !isSameQuestion(old, next)));
  return isTaken ? { ...next, key } : next;
}

function withAnswerOf(task: Task, blank: ChecklistItem): ChecklistItem {
  const old = task.items.find((item) => item.id === blank.id && carriesOver(item, blank));
  if (!old) return blank;
  const { value, doneAt, doneBy, comments, comment, replaced } = old;
  const outOfRange = isOutOfRange({ ...blank, value });
  return { ...blank, value, doneAt, doneBy, comments, comment, replaced, outOfRange };
}

/** Keeps the answers that still apply. A failing one that is dropped holds the unit. */
function moveTest(update: UnitUpdate, template: Template): void {
  const task = update.task('production');
  const questions = template.items.map((item) => withSafeKey(item, task));
  const items = blankItems(task.id, task.id, questions).map((blank) => withAnswerOf(task, blank));
  const attachments = task.attachments.map((photo) =>
    items.some((item) => item.id === photo.itemId) ? photo : { ...photo, itemId: null }
  );
  update.revise('production', { template: referenceTo(template), items, attachments });
  for (const failing of task.items.filter(isFailing)) {
    const isKept = items.some(({ id, value }) => id === failing.id && value === failing.value);
    if (!isKept) holdDroppedAnswer(update, task, failing);
  }
}

/** The Fails that no Pass has yet answered. */
const openFails = ({ attempts }: Task) =>
  attempts
    .slice(attempts.findLastIndex(({ outcome }) => outcome === 'pass') + 1)
    .filter(({ outcome }) => outcome === 'fail');

/** Otherwise an oven that failed a gas check could be given another fuel, and pass its retest on an easier list. */
function holdIfEscaped(update: UnitUpdate, task: Task, fail: Attempt, { items: next }: Template): void {
  const askedIn = (items: readonly TemplateItem[], check: TemplateItem) =>
    items.find((item) => isSameQuestion(item, check));
  const failing = fail.items.filter(isFailing);
  // A Fail with no failing answer may be about any check.
  let isEased = !failing.length && task.items.some((check) => !askedIn(next, check));
  for (const failed of failing) {
    // The retest is on the newest revision, which may have reworded the check.
    const before = askedIn(task.items, failed) ?? task.items.find(({ key }) => key === failed.key);
    const after = askedIn(next, failed) ?? (before && askedIn(next, before));
    const failsOn = (check: TemplateItem) => wouldFail(blankItem(failed.id, task.id, check), failed.value);
    if (before && !after) holdDroppedAnswer(update, task, failed);
    else if (after && !failsOn(after)) isEased = true;
  }
  if (isEased) holdEasedFail(update, task, fail);
}

/** Follows a change of model or fuel. */
export function refitTest(update: UnitUpdate): void {
  const template = listFor(update, update.context.templates);
  const task = update.task('production');
  if (!template || template.id === task.template?.id) return;
  moveTest(update, template);
  for (const fail of openFails(task)) holdIfEscaped(update, task, fail, template);
}

/** A hold for bad news shows that the test has been begun on a phone. */
function isBegun({ unit }: UnitFile, task: Task): boolean {
  const isTouched = ({ value, comments, replaced }: ChecklistItem) => value !== null || comments || replaced;
  const hasNews = unit.holds.some(({ news }) => news?.stage === task.stage && news.attempt === task.attempt);
  return task.sealed !== null || task.attachments.length > 0 || task.items.some(isTouched) || hasNews;
}

/** The list that a new test of this oven would get, if its own has another and is not yet begun. */
export function newerListFor(file: UnitFile, templates: readonly Template[]): Template | undefined {
  const task = file.tasks.production;
  const newest = listFor(file, templates);
  if (!task || !newest || isBegun(file, task)) return undefined;
  return newest.id === task.template?.id && newest.revision === task.template.revision ? undefined : newest;
}

/** Moves a test that is not yet begun to the newest revision. Null if there is nothing to move. */
export function renewTest(file: UnitFile, context: Context): Effects | null {
  const template = newerListFor(file, context.templates);
  if (!template) return null;
  const update = new UnitUpdate(file, context);
  moveTest(update, template);
  update.log('test_renewed', { stage: 'production', params: { name: template.name, revision: template.revision } });
  return update.finish();
}
