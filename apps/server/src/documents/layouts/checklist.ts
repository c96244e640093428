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
  timingOf,
  wasCorrected,
  type AnsweredQuestion,
  type ChecklistItem,
  type TemplateRef
} from '@ovens/domain';
import type { Cell, Styled, Table } from '../content';
import { CHECKLIST } from '../words/checklist';
import { muted, note, own, type Part, type Printing } from './printing';

/** What a live item and an item of a signed statement have in common. */
type Answered = AnsweredQuestion & Pick<ChecklistItem, 'label' | 'section' | 'comments'> & { comment?: string | null };

const answerText = (item: Answered, { language, decimal }: Printing) => sayAnswer(item, language, decimal);

/** An answer that runs long goes under its label, where there is room. */
const isLong = (item: Answered) => sayAnswerLines(item).some(({ text }) => text.length > 40);

/** Nothing unless the checklist was a starter list. */
export function starterNote(template: TemplateRef | null | undefined, printing: Printing): Part {
  const words = printing.words(CHECKLIST);
  return template?.starter && note('warn', words.starter, words.starterWhy);
}

/** A signed statement keeps the words that the customer read, without their authors. */
function commentLines({ comments, comment }: Answered, printing: Printing): Styled[] {
  const words = printing.words(CHECKLIST);
  if (!comments) return comment ? [muted(words.comment(comment))] : [];
  return comments.map(({ by, text }) => muted(by ? words.commentBy(own(by.name), own(text)) : words.comment(text)));
}

const checkCell = (item: Answered, printing: Printing): Cell => [
  item.label,
  isLong(item) && { text: answerText(item, printing), bold: true },
  ...commentLines(item, printing)
];

function answerCell(item: Answered, printing: Printing, tone?: Styled['tone']): Cell {
  if (item.value === null) return [muted(printing.words(CHECKLIST).notAnswered)];
  if (isNotApplicable(item)) return [answerText(item, printing)];
  if (isLong(item)) return [];
  const lines = sayAnswerLines(item, printing.language, printing.decimal);
  // Of several readings, only those at fault take the row's colour.
  return lines.map(({ text, fails }) => ({ text, bold: true, tone: fails || lines.length === 1 ? tone : undefined }));
}

const limitsCell = (item: Answered, { language, decimal }: Printing): Cell =>
  sayLimits(item, language, decimal)?.split('; ') ?? [];

function table<T extends Answered>(
  items: readonly T[],
  columns: Table['columns'],
  row: (item: T) => Table['sections'][number]['rows'][number]
): Table | null {
  if (!items.length) return null;
  return {
    kind: 'table',
    columns,
    sections: bySection(items).map((section) => ({ title: section.title, rows: section.items.map(row) }))
  };
}

/** The answers as a customer, dealer or carrier reads them. */
export function answersTable(items: readonly Answered[], printing: Printing): Table | null {
  const words = printing.words(CHECKLIST);
  const limited = items.some((item) => sayLimits(item));
  const columns = [
    { title: words.check, share: limited ? 0.58 : 0.78 },
    { title: words.answer, share: 0.22 },
    ...(limited ? [{ title: words.limits, share: 0.2 }] : [])
  ];
  return table(items, columns, (item) => {
    const fault = faultOf(item);
    const tone = fault ? 'bad' : isNo(item) ? 'warn' : undefined;
    const answer: Cell = [...answerCell(item, printing, tone), fault && { text: printing.term('fault', fault), tone }];
    return { cells: [checkCell(item, printing), answer, ...(limited ? [limitsCell(item, printing)] : [])], tone };
  });
}

function judgement(item: ChecklistItem, printing: Printing): Styled | null {
  const words = printing.words(CHECKLIST);
  const fault = faultOf(item);
  const why = fault && item.outOfRange ? `: ${printing.term('fault', fault).toLowerCase()}` : '';
  if (isFailing(item)) return { text: `${words.fail}${why}`, bold: true, tone: 'bad' };
  if (isUnfinished(item)) return { text: words.notFinished, tone: 'warn' };
  if (isNo(item)) return { text: words.openItem, tone: 'warn' };
  if (item.value === null) return item.required ? null : muted(words.optional);
  return wasCorrected(item) ? { text: words.corrected, bold: true, tone: 'warn' } : null;
}

/** The answers as an auditor reads them: judged, with who gave each and when, and the failing values replaced. */
export function testTable(items: readonly ChecklistItem[], printing: Printing): Table | null {
  const { time } = printing;
  const words = printing.words(CHECKLIST);
  const columns = [
    { title: words.check, share: 0.41 },
    { title: words.answer, share: 0.19 },
    { title: words.limits, share: 0.17 },
    { title: words.byAndWhen, share: 0.23 }
  ];
  return table(items, columns, (item) => {
    const judged = judgement(item, printing);
    const tone = judged?.tone === 'muted' ? undefined : judged?.tone;
    const replaced = (item.replaced ?? []).map(({ value, by, doneAt }): Styled => {
      const source = [by && own(by.name), doneAt && time(doneAt)].filter(Boolean).join(', ');
      return { text: words.replaced(answerText({ ...item, value }, printing), source), tone: 'warn' };
    });
    const stamp: Cell = item.doneAt ? [item.doneBy?.name, muted(time(item.doneAt))] : [];
    const timing = item.kind === 'timer' && timingOf(item.value);
    const started =
      timing && muted(words[timing.uncertain ? 'timerStartedUnsure' : 'timerStarted'](time(timing.startedAt)));
    return {
      cells: [
        [...checkCell(item, printing), started, ...replaced],
        [...answerCell(item, printing, tone), judged],
        limitsCell(item, printing),
        stamp
      ],
      tone
    };
  });
}
