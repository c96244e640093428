import { itemIdOf } from '../ids';
import { meaningsOf, type Parsed } from '../input/decimal';
import type { Attachment, ChecklistItem, TemplateItem } from '../model';
import type { Obstacle } from '../refusal';
import { digestOf, spellingKey, visible } from '../text';
import { isOutside, ITEM_KIND_RULES, type Fault, type Question } from './kinds';

/** A live item, or one in a signed statement. */
export type AnsweredQuestion = Question & Pick<ChecklistItem, 'value'>;

export const NOT_APPLICABLE = 'n/a';

/** On a text item that does not allow it, "n/a" is what somebody typed. */
export const isNotApplicable = ({ kind, allowNa, value }: AnsweredQuestion) =>
  value === NOT_APPLICABLE && (allowNa === true || kind !== 'text');

/** The value for the item's kind to judge. Null when there is none, or the item does not apply. */
const judged = (item: AnsweredQuestion) => (isNotApplicable(item) ? null : item.value);

/** Reads what was typed for an item. No and 0 are answers; blank is not. */
export function parseAnswer(item: Question & { label: string }, typed: string | null): Parsed<string | null> {
  const text = typed?.trim();
  if (!text || !visible(text)) return { value: null };
  if (text.toLowerCase() === NOT_APPLICABLE) {
    if (item.allowNa) return { value: NOT_APPLICABLE };
    const isFreeText = item.kind === 'text' && item.use !== 'part' && item.use !== 'instruments';
    if (!isFreeText) return { problem: { code: 'must_apply', params: { field: item.label } } };
  }
  return ITEM_KIND_RULES[item.kind].parse(text, item);
}

/** A timer that still runs, or readings with too few taken. */
export function isUnfinished(item: AnsweredQuestion): boolean {
  const value = judged(item);
  return value !== null && !ITEM_KIND_RULES[item.kind].isWhole(value, item);
}

/** Only 1.0.0 stored a reading such as 1.250. It was judged as 1.25, and its author may have meant 1250. */
export const hasTwoMeanings = ({ kind, value }: AnsweredQuestion) =>
  kind === 'number' && value !== null && meaningsOf(value) !== null;

export const isAnswered = (item: AnsweredQuestion) => item.value !== null && !isUnfinished(item);

/** An optional timed step that nobody ran. It does not block the gate, so the verdict and the log must point it out. */
export const isUntimed = ({ kind, value }: AnsweredQuestion) => kind === 'timer' && value === null;

export function faultOf(item: AnsweredQuestion): Fault | null {
  const value = judged(item);
  return value === null ? null : ITEM_KIND_RULES[item.kind].faultOf(value, item);
}

/** A reading, a spread or a duration is outside its limits. */
export function isOutOfRange(item: AnsweredQuestion): boolean {
  const fault = faultOf(item);
  return fault !== null && fault !== 'failing_option';
}

export const isNo = ({ kind, value }: AnsweredQuestion) => value !== null && ITEM_KIND_RULES[kind].isNo(value);
export const isFailing = (item: ChecklistItem) => faultOf(item) !== null || (item.required && isNo(item));

/** The numbers in an answer. Each has a key and a label of its own, under which it is charted. */
export function measuresOf(item: ChecklistItem) {
  const value = judged(item);
  const measures = value === null ? [] : ITEM_KIND_RULES[item.kind].measures(value, item);
  return measures.map(({ name, ...measure }) => ({
    ...measure,
    key: name === null ? item.key : digestOf([item.key, spellingKey(name)]).slice(0, 16),
    label: name === null ? item.label : `${item.label}: ${name}`,
    outOfRange: isOutside(measure.value, measure)
  }));
}

/** Whether an answer can be kept when its checklist is exchanged for one that has this item under the same key. */
export function carriesOver(old: ChecklistItem, next: TemplateItem): boolean {
  const samePoints = JSON.stringify(old.points ?? null) === JSON.stringify(next.points ?? null);
  if (old.kind !== next.kind || old.unit !== next.unit || !samePoints) return false;
  if (isNotApplicable(old)) return next.allowNa === true;
  const { value, problem } = parseAnswer(next, old.value);
  // A reading with two meanings is kept, since the gate asks about it.
  return value === old.value || problem?.code === 'ambiguous_number';
}

/** An optional No: printed on the record, not blocking. */
export const isOpenPoint = (item: ChecklistItem) => !item.required && isNo(item);

export const isAmiss = (item: ChecklistItem) => isFailing(item) || isOpenPoint(item);

/** It failed at some point in this attempt, and no longer does. */
export const wasCorrected = (item: ChecklistItem) => Boolean(item.replaced?.length) && !isFailing(item);

export function tally(items: readonly ChecklistItem[]): { answered: number; required: number } {
  let answered = 0;
  let required = 0;
  for (const item of items) {
    if (item.required) required++;
    if (item.required && isAnswered(item)) answered++;
  }
  return { answered, required };
}

export function progressOf(items: readonly ChecklistItem[], approved = false): number {
  const { answered, required } = tally(items);
  if (required === 0) return approved ? 100 : 0;
  return Math.round((100 * answered) / required);
}

/** Every read of a task makes its items, and a spread here takes six times as long. */
export const blankItem = (id: string, taskId: string, question: TemplateItem): ChecklistItem =>
  Object.assign({ id, taskId, value: null, doneAt: null, outOfRange: false }, question);

export const blankItems = (ownerId: string, taskId: string, items: readonly TemplateItem[]): ChecklistItem[] =>
  items.map((item) => blankItem(itemIdOf(ownerId, item.key), taskId, item));

/** Whether this clean value would fail the item. */
export const wouldFail = (item: ChecklistItem, value: string | null) => isFailing({ ...item, value });

type Photo = Partial<Pick<Attachment, 'itemId' | 'purpose'>>;

export const lacksPhoto = (item: ChecklistItem, photos: readonly Photo[]) =>
  item.photo === 'required' &&
  !isNotApplicable(item) &&
  !photos.some((photo) => photo.itemId === item.id && photo.purpose !== 'signature');

/** What is still missing from a checklist: required answers, answers that were begun, and required photos. */
export function gapsIn(item: ChecklistItem, photos: readonly Photo[]): Obstacle[] {
  const about = { params: { label: item.label }, itemId: item.id };
  const gaps: Obstacle[] = item.required && item.value === null ? [{ code: 'item_unanswered', ...about }] : [];
  if (isUnfinished(item)) gaps.push({ code: 'item_unfinished', ...about });
  if (lacksPhoto(item, photos)) gaps.push({ code: 'item_needs_photo', ...about });
  return gaps;
}

export const doubtIn = (item: ChecklistItem): Obstacle[] =>
  hasTwoMeanings(item)
    ? [{ code: 'item_two_meanings', params: { label: item.label, value: item.value ?? '' }, itemId: item.id }]
    : [];

export function faultIn(item: ChecklistItem): Obstacle[] {
  if (!isFailing(item)) return [];
  return [{ code: `item_${faultOf(item) ?? 'failed'}`, params: { label: item.label }, itemId: item.id }];
}

/** Items under their section headings, in order. */
export function bySection<T extends Pick<TemplateItem, 'section'>>(items: readonly T[]) {
  const sections: { title: string | null; items: T[] }[] = [];
  for (const item of items) {
    const title = item.section ?? null;
    const last = sections.at(-1);
    if (last && last.title === title) last.items.push(item);
    else sections.push({ title, items: [item] });
  }
  return sections;
}
