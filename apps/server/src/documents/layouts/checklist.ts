import {
  bySection,
  faultOf,
  isFailing,
  isNo,
  isNotApplicable,
  isUnfinished,
  sayAnswer,
  sayAnswerLines,
  sayLimits,
  term,
  timingOf,
  wasCorrected,
  type AnsweredQuestion,
  type ChecklistItem,
  type TemplateRef
} from '@ovens/domain';
import type { Cell, Styled, Table } from '../content';
import { muted, note, type Part, type Printing } from './printing';

/** What a live item and an item of a signed statement have in common. */
type Answered = AnsweredQuestion & Pick<ChecklistItem, 'label' | 'section' | 'comments'> & { comment?: string | null };

const valueText = (item: Answered, value: string) => sayAnswer({ ...item, value });

/** An answer that runs long goes under its label, where there is room. */
const isLong = (item: Answered) => sayAnswerLines(item).some(({ text }) => text.length > 40);

/** Nothing unless the checklist was a starter list. */
export const starterNote = (template: TemplateRef | null | undefined): Part =>
  template?.starter &&
  note('warn', 'Starter limits', 'These checks and limits came with the software. The maker had not confirmed them.');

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
  if (isNotApplicable(item)) return [sayAnswer(item)];
  if (isLong(item)) return [];
  const lines = sayAnswerLines(item);
  // Of several readings, only those at fault take the row's colour.
  return lines.map(({ text, fails }) => ({ text, bold: true, tone: fails || lines.length === 1 ? tone : undefined }));
}

const limitsCell = (item: Answered): Cell => sayLimits(item)?.split('; ') ?? [];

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
  const limited = items.some((item) => sayLimits(item));
  const columns = { Check: limited ? 0.58 : 0.78, Answer: 0.22, ...(limited && { Limits: 0.2 }) };
  return table(items, columns, (item) => {
    const fault = faultOf(item);
    const tone = fault ? 'bad' : isNo(item) ? 'warn' : undefined;
    const answer: Cell = [...answerCell(item, tone), fault && { text: term('fault', fault), tone }];
    return { cells: [checkCell(item), answer, ...(limited ? [limitsCell(item)] : [])], tone };
  });
}

function judgement(item: ChecklistItem): Styled | null {
  const fault = faultOf(item);
  const why = fault && item.outOfRange ? `: ${term('fault', fault).toLowerCase()}` : '';
  if (isFailing(item)) return { text: `FAIL${why}`, bold: true, tone: 'bad' };
  if (isUnfinished(item)) return { text: 'Not finished', tone: 'warn' };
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
    const timing = item.kind === 'timer' && timingOf(item.value);
    const started = timing && muted(`Timer started ${time(timing.startedAt)}`);
    return {
      cells: [[...checkCell(item), started, ...replaced], [...answerCell(item, tone), judged], limitsCell(item), stamp],
      tone
    };
  });
}
