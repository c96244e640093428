// A test in lines of text, as both forms of the test log give it.
import {
  isUntimed,
  measuresOf,
  sayLimits,
  sayAnswer,
  tagsIn,
  term,
  type Attempt,
  type ChecklistItem,
  type Day,
  type InstrumentUsed,
  type Language
} from '@ovens/domain';

export const readingsAmong = (items: ChecklistItem[]) => items.filter((item) => measuresOf(item).length > 0);

export const partsAmong = (items: ChecklistItem[]) =>
  items.filter(({ use, value }) => use === 'part' && value !== null);

export const untimedAmong = (items: ChecklistItem[]) => items.filter(isUntimed).map(({ label }) => label);

interface Reader {
  language: Language;
  decimal(value: string): string;
  date(day: Day): string;
}

const DUE: Record<Language, string> = { en: 'due', es: 'vence el' };

export function testLinesFor({ language, decimal, date }: Reader) {
  const answerLine = (item: ChecklistItem) => `${item.label}: ${sayAnswer(item, language, decimal)}`;

  function readingLine(item: ChecklistItem): string {
    const limits = sayLimits(item, language, decimal);
    return limits ? `${answerLine(item)} (${limits})` : answerLine(item);
  }

  function instrumentLine({ tag, dueOn, state }: InstrumentUsed): string {
    const remarks = [
      dueOn && `${DUE[language]} ${date(dueOn)}`,
      state !== 'in_date' && term('instrumentState', state, language).toLowerCase()
    ];
    return `${tag} (${remarks.filter(Boolean).join(', ')})`;
  }

  /** A test from before the register has its instruments as they were typed. */
  const instrumentLines = ({ calibration, items }: Attempt): string[] =>
    calibration?.instruments.map(instrumentLine) ?? items.flatMap(tagsIn);

  return { answerLine, readingLine, instrumentLines };
}
