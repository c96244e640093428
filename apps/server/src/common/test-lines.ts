// A test in lines of English, as both forms of the test log give it.
import {
  isUntimed,
  measuresOf,
  sayLimits,
  sayAnswer,
  tagsIn,
  term,
  type Attempt,
  type ChecklistItem,
  type InstrumentUsed
} from '@ovens/domain';

export const readingsAmong = (items: ChecklistItem[]) => items.filter((item) => measuresOf(item).length > 0);

export const partsAmong = (items: ChecklistItem[]) =>
  items.filter(({ use, value }) => use === 'part' && value !== null);

export const untimedAmong = (items: ChecklistItem[]) => items.filter(isUntimed).map(({ label }) => label);

export const answerLine = (item: ChecklistItem) => `${item.label}: ${sayAnswer(item)}`;

export function readingLine(item: ChecklistItem): string {
  const limits = sayLimits(item);
  return limits ? `${answerLine(item)} (${limits})` : answerLine(item);
}

function instrumentLine({ tag, dueOn, state }: InstrumentUsed): string {
  const remarks = [dueOn && `due ${dueOn}`, state !== 'in_date' && term('instrumentState', state).toLowerCase()];
  return `${tag} (${remarks.filter(Boolean).join(', ')})`;
}

/** A test from before the register has its instruments as they were typed. */
export const instrumentLines = ({ calibration, items }: Attempt): string[] =>
  calibration?.instruments.map(instrumentLine) ?? items.flatMap(tagsIn);
