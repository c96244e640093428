import { itemIdOf } from '../ids';
import type { Parsed } from '../input/decimal';
import type { Attachment, ChecklistItem, TemplateItem } from '../model';
import type { Obstacle } from '../refusal';
import { ITEM_KIND_RULES } from './kinds';

type Answered = Pick<ChecklistItem, 'kind' | 'value' | 'min' | 'max'>;

/** Reads what was typed for an item. No and 0 are answers; blank is not. */
export function parseAnswer(item: Pick<TemplateItem, 'kind' | 'label'>, typed: string | null): Parsed<string | null> {
  const text = typed?.trim();
  return text ? ITEM_KIND_RULES[item.kind].parse(text, item.label) : { value: null };
}

export const isOutOfRange = (item: Answered) =>
  item.value !== null && ITEM_KIND_RULES[item.kind].isOutOfRange(item.value, item);

export const isNo = ({ kind, value }: Answered) => value !== null && ITEM_KIND_RULES[kind].isNo(value);
export const isFailing = (item: ChecklistItem) => item.outOfRange || (item.required && isNo(item));

/** An optional No: printed on the record, not blocking. */
export const isOpenPoint = (item: ChecklistItem) => !item.required && isNo(item);

/** It failed at some point in this attempt, and no longer does. */
export const wasCorrected = (item: ChecklistItem) => Boolean(item.replaced?.length) && !isFailing(item);

export function tally(items: readonly ChecklistItem[]): { answered: number; required: number } {
  let answered = 0;
  let required = 0;
  for (const item of items) {
    if (item.required) required++;
    if (item.required && item.value !== null) answered++;
  }
  return { answered, required };
}

export function progressOf(items: readonly ChecklistItem[], approved = false): number {
  const { answered, required } = tally(items);
  if (required === 0) return approved ? 100 : 0;
  return Math.round((100 * answered) / required);
}

export const blankItems = (ownerId: string, taskId: string, items: readonly TemplateItem[]): ChecklistItem[] =>
  items.map((item) => ({
    ...item,
    id: itemIdOf(ownerId, item.key),
    taskId,
    value: null,
    doneAt: null,
    outOfRange: false
  }));

/** Whether this clean value would fail the item. */
export const wouldFail = (item: ChecklistItem, value: string | null) =>
  isFailing({ ...item, value, outOfRange: isOutOfRange({ ...item, value }) });

/** How many failing answers the item has had in this attempt. */
export const failuresOf = (item: ChecklistItem) => (item.replaced?.length ?? 0) + Number(isFailing(item));

type Photo = Partial<Pick<Attachment, 'itemId' | 'purpose'>>;

/** What is still missing from a checklist: required answers and required photos. */
export function gapsIn(item: ChecklistItem, photos: readonly Photo[]): Obstacle[] {
  const about = { params: { label: item.label }, itemId: item.id };
  const gaps: Obstacle[] = item.required && item.value === null ? [{ code: 'item_unanswered', ...about }] : [];
  if (item.photo === 'required' && !photos.some((photo) => photo.itemId === item.id && photo.purpose !== 'signature')) {
    gaps.push({ code: 'item_needs_photo', ...about });
  }
  return gaps;
}

export function faultIn(item: ChecklistItem): Obstacle[] {
  if (!isFailing(item)) return [];
  return [
    { code: item.outOfRange ? 'item_out_of_range' : 'item_failed', params: { label: item.label }, itemId: item.id }
  ];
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

/** The limits as printed: "3.2 – 3.8", "≥ 1" or "≤ 5". Null with neither. */
export function rangeText({ min, max }: Pick<TemplateItem, 'min' | 'max'>, show: (n: number) => string = String) {
  if (min != null && max != null) return `${show(min)} – ${show(max)}`;
  if (min != null) return `≥ ${show(min)}`;
  return max != null ? `≤ ${show(max)}` : null;
}
