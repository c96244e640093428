import {
  bySection,
  isFailing,
  isNo,
  isOutOfRange,
  rangeText,
  sayAnswer,
  wasCorrected,
  type ChecklistItem
} from '@ovens/domain';
import type { Cell, Styled, Table } from '../content';
import { muted, type Printing } from './printing';

/** What a live item and an item of a signed statement have in common. */
type Answered = Pick<ChecklistItem, 'label' | 'kind' | 'value' | 'section' | 'unit' | 'min' | 'max' | 'comments'> & {
  comment?: string | null;
};

const withUnit = (text: string | null, { unit }: Answered) => text && (unit ? `${text} ${unit}` : text);

const valueText = (item: Answered, value: string) => sayAnswer({ ...item, value });

/** An answer that runs long goes under its label, where there is room. */
const isLong = (item: Answered) => sayAnswer(item).length > 40;

/** A signed statement keeps the words that the customer read, without their authors. */
function commentLines({ comments, comment }: Answered): Styled[] {
  if (!comments) return comment ? [muted(`Comment: ${comment}`)] : [];
  return comments.map(({ by, text }) => muted(by ? `Comment by ${by.name}: ${text}` : `Comment: ${text}`));
}

const checkCell = (item: Answered): Cell => [
  item.label,
  isLong(item) && { text: sayAnswer(item), bold: true },
  ...commentLines(item)
];

function answerCell(item: Answered, tone?: Styled['tone']): Cell {
  if (item.value === null) return [muted('Not answered')];
  return [!isLong(item) && { text: valueText(item, item.value), bold: true, tone }];
}

const limitsCell = (item: Answered): Cell => [withUnit(rangeText(item), item)];

function table<T extends Answered>(
  items: readonly T[],
  columns: Record<string, number>,
  row: (item: T) => Table['sections'][number]['rows'][number]
): Table | null {
  if (!items.length) return null;
  return {
    kind: 'table',
    columns: Object.entries(columns).map(([title, share]) => ({ title, share })),
    sections: bySection(items).map((section) => ({ title: section.title, rows: section.items.map(row) }))
  };
}

/** The answers as a customer, dealer or carrier reads them. */
export function answersTable(items: readonly Answered[]): Table | null {
  const limited = items.some((item) => rangeText(item));
  const columns = { Check: limited ? 0.58 : 0.78, Answer: 0.22, ...(limited && { Limits: 0.2 }) };
  return table(items, columns, (item) => {
    const outside = isOutOfRange(item);
    const tone = outside ? 'bad' : isNo(item) ? 'warn' : undefined;
    const answer: Cell = [...answerCell(item, tone), outside && { text: 'Out of range', tone }];
    return { cells: [checkCell(item), answer, ...(limited ? [limitsCell(item)] : [])], tone };
  });
}

function judgement(item: ChecklistItem): Styled | null {
  if (isFailing(item)) return { text: item.outOfRange ? 'FAIL: out of range' : 'FAIL', bold: true, tone: 'bad' };
  if (isNo(item)) return { text: 'Open item', tone: 'warn' };
  if (item.value === null) return item.required ? null : muted('Optional');
  return wasCorrected(item) ? { text: 'Corrected', bold: true, tone: 'warn' } : null;
}

/** The answers as an auditor reads them: judged, with who gave each and when, and the failing values replaced. */
export function testTable(items: readonly ChecklistItem[], { time }: Printing): Table | null {
  return table(items, { Check: 0.43, Answer: 0.2, Limits: 0.17, 'By and when': 0.2 }, (item) => {
    const judged = judgement(item);
    const tone = judged?.tone === 'muted' ? undefined : judged?.tone;
    const replaced = (item.replaced ?? []).map(({ value, by, doneAt }): Styled => {
      const source = [by?.name, doneAt && time(doneAt)].filter(Boolean).join(', ');
      return { text: `Replaced failing value: ${valueText(item, value)} (${source})`, tone: 'warn' };
    });
    const stamp: Cell = item.doneAt ? [item.doneBy?.name, muted(time(item.doneAt))] : [];
    return {
      cells: [[...checkCell(item), ...replaced], [...answerCell(item, tone), judged], limitsCell(item), stamp],
      tone
    };
  });
}
