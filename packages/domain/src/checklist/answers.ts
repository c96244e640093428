import type { Answer } from '../api/commands';
import { LIMITS } from '../limits';
import type { Reason } from '../messages';
import type { ChecklistItem, Instant, ItemComment, Person, Stamp } from '../model';
import { invalid, type Issue } from '../refusal';
import { isAboutSite } from './about-site';
import { isAmiss, isFailing, isOutOfRange, parseAnswer, wouldFail } from './judge';
import { ITEM_KIND_RULES } from './kinds';
import { canBeTrue, type TimeBounds } from './kinds/timer';

/**
 * The item with a clean value set. A failing answer that it replaces stays on the item. So does one that a colleague
 * gives again, because each of the two must see the other's finding before taking back their own.
 */
export function withValue(item: ChecklistItem, value: string | null, by: Person, doneAt: Instant): ChecklistItem {
  const failing = isFailing(item);
  if (value === item.value && !failing) return item;
  if (value === item.value && item.doneBy?.id === by.id) return { ...item, doneAt };
  const next: ChecklistItem = { ...item, value, doneAt: value === null ? null : doneAt, doneBy: by };
  next.outOfRange = isOutOfRange(next);
  if (item.value !== null && failing) {
    const earlier = { value: item.value, by: item.doneBy, doneAt: item.doneAt };
    next.replaced = [...(item.replaced ?? []), value === item.value ? { ...earlier, repeated: true } : earlier];
  }
  return next;
}

export function withComments(item: ChecklistItem, next: ItemComment[]): ChecklistItem {
  const { comments, comment, ...rest } = item;
  return next.length ? { ...rest, comments: next, comment: next.map(({ text }) => text).join('\n') } : rest;
}

/** The comment that this person would be changing if they wrote on the item now. */
export const ownComment = (item: ChecklistItem, personId: string) =>
  item.comments?.findLast(({ by }) => by?.id === personId);

/** People change only their own comments, so comments never clash. */
function withComment(item: ChecklistItem, { comment, commentWas }: Answer, by: Person, doneAt: Instant): ChecklistItem {
  const comments = item.comments ?? [];
  const own = comments.filter((earlier) => earlier.by?.id === by.id);
  const replaced = commentWas === undefined ? own.at(-1) : own.findLast(({ text }) => text === commentWas);
  if (comment ? own.some(({ text }) => text === comment) : !replaced) return item;
  const others = comments.filter((earlier) => earlier !== replaced);
  return withComments(item, comment ? [...others, { by, text: comment, doneAt }] : others);
}

/** The last answer by someone else that the item's value stands for. The person may have repeated it since. */
function colleagueAnswer({ value, doneBy, doneAt, replaced = [] }: ChecklistItem, personId: string) {
  const lastTakenBack = replaced.findLastIndex((earlier) => !earlier.repeated || earlier.value !== value);
  return [...replaced.slice(lastTakenBack + 1), { by: doneBy, doneAt }].findLast(({ by }) => by?.id !== personId);
}

/** What an answer by this person sends as `wasAt`, having been shown this item. */
export const colleagueAnsweredAt = (item: ChecklistItem | undefined, personId: string): Instant | null =>
  (item && colleagueAnswer(item, personId)?.doneAt) ?? null;

/** A colleague has answered No, or given another answer that fails. */
export const hasColleagueNo = (item: ChecklistItem, personId: string) =>
  isAmiss(item) && colleagueAnswer(item, personId) !== undefined;

/**
 * Whether writing this value would replace an answer that its author never saw. A colleague's failing answer must have
 * been seen itself, or someone who takes back their own No would take back the colleague's with it.
 */
function clashes(item: ChecklistItem, value: string | null, { was, wasAt, groupId }: Answer, by: Person): boolean {
  // Whoever answers for a whole site is not looking at this oven, whatever their phone knew of it.
  if (groupId && value !== item.value && hasColleagueNo(item, by.id)) return true;
  if (was === undefined || value === item.value) return false;
  if ((parseAnswer(item, was).value ?? was) !== item.value) return true;
  const answeredAt = colleagueAnsweredAt(item, by.id);
  return isFailing(item) && wasAt !== undefined && answeredAt !== null && answeredAt !== wasAt;
}

/** A step that was stopped short is bad news, and is taken whatever its times. */
const isImpossible = (item: ChecklistItem, value: string | null, bounds: TimeBounds) =>
  ITEM_KIND_RULES[item.kind].runsByItself === true &&
  value !== null &&
  !wouldFail(item, value) &&
  !canBeTrue(value, item.value, bounds);

/** The item after one answer, or the part of the answer that is at fault. */
type Outcome = { item: ChecklistItem } | { part: 'value' | 'was' | 'comment'; problem: Reason };

function answerItem(before: ChecklistItem, answer: Answer, stamp: Stamp, bounds?: TimeBounds): Outcome {
  const doneAt = answer.doneAt ?? stamp.doneAt;
  let item = before;
  if (answer.value !== undefined) {
    const { value, problem } = parseAnswer(before, answer.value);
    if (problem) return { part: 'value', problem };
    if (answer.groupId && !isAboutSite(before)) {
      return { part: 'value', problem: { code: 'not_about_site', params: { label: before.label } } };
    }
    if (clashes(before, value, answer, stamp.by)) {
      return { part: 'was', problem: { code: 'stale', params: { name: rivalOf(before, stamp.by).name } } };
    }
    if (bounds && isImpossible(before, value, bounds)) {
      return { part: 'value', problem: { code: 'impossible_time', params: { field: before.label } } };
    }
    item = withValue(before, value, stamp.by, doneAt);
  } else if (answer.comment === undefined) {
    return { part: 'value', problem: { code: 'required', params: { field: before.label } } };
  }
  if (answer.comment !== undefined) item = withComment(item, answer, stamp.by, doneAt);
  const max = LIMITS.commentsPerItem;
  if ((item.comments?.length ?? 0) > max) {
    return { part: 'comment', problem: { code: 'too_many', params: { field: 'comment', max } } };
  }
  return { item };
}

/** Whose answer stands in this person's way. It is their own if they wrote it on another device. */
export const rivalOf = (item: ChecklistItem, person: Person): Person =>
  colleagueAnswer(item, person.id)?.by ?? item.doneBy ?? person;

export interface Merged {
  /** Items that did not change are the same objects. */
  items: ChecklistItem[];
  /** Each change that was made, in order. */
  changes: { before: ChecklistItem; after: ChecklistItem; answer: Answer }[];
  /** One for each answer that was not applied. Its field starts with `answers[position]`. */
  issues: Issue[];
  /** The ids of the items whose answers clashed. */
  clashedIds: string[];
}

/**
 * Gives these answers in order. Each stands or falls alone.
 * @param bounds left out on a phone, whose clock cannot judge a timed step.
 */
export function mergeAnswers(
  items: readonly ChecklistItem[],
  answers: readonly Answer[],
  stamp: Stamp,
  bounds?: TimeBounds
): Merged {
  const merged: Merged = { items: [...items], changes: [], issues: [], clashedIds: [] };
  for (const [position, answer] of answers.entries()) {
    const index = merged.items.findIndex((item) => item.id === answer.itemId);
    const before = merged.items[index];
    if (!before) {
      merged.issues.push({ field: `answers[${position}].itemId`, code: 'unknown_item' });
      continue;
    }
    const outcome = answerItem(before, answer, stamp, bounds);
    if ('problem' in outcome) {
      merged.issues.push({ field: `answers[${position}].${outcome.part}`, ...outcome.problem });
      if (outcome.part === 'was') merged.clashedIds.push(before.id);
    } else if (outcome.item !== before) {
      merged.items[index] = outcome.item;
      merged.changes.push({ before, after: outcome.item, answer });
    }
  }
  return merged;
}

/** The position in its request of the answer that an issue is about. */
export const answerPositionOf = ({ field }: Pick<Issue, 'field'>) => Number(/^answers\[(\d+)\]/.exec(field)?.[1] ?? -1);

/** The checklist with all of these answers, or a refusal that names each one at fault. */
export function applyAnswers(
  items: readonly ChecklistItem[],
  answers: readonly Answer[],
  stamp: Stamp,
  bounds?: TimeBounds
) {
  const merged = mergeAnswers(items, answers, stamp, bounds);
  const [first, ...rest] = merged.issues;
  if (first) throw invalid(first, ...rest);
  return merged.items;
}
