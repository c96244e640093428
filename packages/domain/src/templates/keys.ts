// A key names one check, in every list of its stage that has it.
import { ITEM_KIND_RULES } from '../checklist/kinds';
import type { Template, TemplateItem } from '../model';
import { digestOf, searchKey } from '../text';

/** Case, accents and spacing do not change what is asked. */
const wordingOf = ({ label }: Pick<TemplateItem, 'label'>) => searchKey(label).replace(/\s/g, '');

export const isSameWording = (a: Pick<TemplateItem, 'label'>, b: Pick<TemplateItem, 'label'>) =>
  wordingOf(a) === wordingOf(b);

const questionOf = (item: TemplateItem) => [wordingOf(item), item.kind, item.unit ?? null, item.points ?? null];

const isMeasured = ({ kind }: TemplateItem) => ITEM_KIND_RULES[kind].settings.includes('max');

/**
 * Whether an answer to one means the same as an answer to the other. Their limits may differ, and one reading may
 * have become the first of several.
 */
export function isSameQuestion(a: TemplateItem, b: TemplateItem): boolean {
  const isSameForm =
    a.kind === b.kind ? String(a.points ?? '') === String(b.points ?? '') : isMeasured(a) && isMeasured(b);
  return isSameForm && isSameWording(a, b) && (a.unit ?? null) === (b.unit ?? null);
}

/** A key that only this question, under this item's key, can have. */
export const questionKeyOf = (item: TemplateItem) => digestOf([item.key, questionOf(item)]).slice(0, 12);

/**
 * Gives a key of its own to each item that came from another list and has now been reworded. An item that only this
 * list has keeps its key, so correcting its spelling does not split its chart.
 */
export function withOwnKeys(next: Template, inForce: readonly Template[]): Template {
  const lists = inForce.filter(({ stage }) => stage === next.stage);
  const before = lists.find(({ id }) => id === next.id)?.items ?? [];
  const elsewhere = lists.filter(({ id }) => id !== next.id).flatMap(({ items }) => items);
  const isRetyped = (item: TemplateItem) => {
    const underKey = (others: TemplateItem[]) => others.filter(({ key }) => key === item.key);
    const isKnown = underKey([...before, ...elsewhere]).some((other) => isSameWording(other, item));
    return !isKnown && underKey(elsewhere).length > 0;
  };
  return { ...next, items: next.items.map((item) => (isRetyped(item) ? { ...item, key: questionKeyOf(item) } : item)) };
}
