import type { Parsed } from '../../input/decimal';
import type { Language, TemplateItem } from '../../model';

/** The fields of a template item that only some kinds have. */
export const KIND_SETTINGS = ['min', 'max', 'options', 'points', 'leastPoints', 'maxSpread', 'leastSeconds'] as const;
export type KindSetting = (typeof KIND_SETTINGS)[number];

/** What an answer is read against. Bad news and queued edits keep only the kind and the unit, and can still be worded. */
export type Question = Pick<TemplateItem, 'kind' | 'unit' | 'allowNa' | 'use' | KindSetting>;

/** Why a value fails its item, required or not. */
export type Fault = 'out_of_range' | 'spread_too_wide' | 'failing_option' | 'too_short';

export interface Wording {
  language: Language;
  /** Writes a decimal string as the reader's country does. */
  decimal(value: string): string;
}

/** One number in an answer, with the limits that it is judged by. */
export interface Measure {
  /** Which of the answer's numbers this is. Null where it has only one. */
  name: string | null;
  value: string;
  min: number | null;
  max: number | null;
  unit: string | null;
}

/** A part of an answer in words. Only several readings have more than one. */
export interface AnswerLine {
  text: string;
  /** It is the part that is outside its limits. */
  fails?: boolean;
}

/** All that sets one kind of checklist item apart. Whatever its kind, an answer is one string, and merges as one. */
export interface ItemKindRule {
  /** The settings that an item of this kind takes. Saving a template drops the others. */
  settings: readonly KindSetting[];
  /** The earliest format of a customer's statement that can show such an answer truly. */
  statementFormat: number;
  /** Once begun, it needs nothing of the person until it is time to finish it. */
  runsByItself?: true;
  /** Reads trimmed text that is not blank into the value that is stored. */
  parse(text: string, item: Question & { label: string }): Parsed<string>;
  /** A value that is not whole is begun but not finished. It can already fail, and does not count as answered. */
  isWhole(value: string, item: Question): boolean;
  faultOf(value: string, item: Question): Fault | null;
  /** Such a value fails a required item, and leaves an optional one open. */
  isNo(value: string): boolean;
  /** The numbers that go into charts and the readings spreadsheet. */
  measures(value: string, item: Question): Measure[];
  say(value: string, item: Question, wording: Wording): AnswerLine[];
  /** What passes, in words. Null where the item sets no limit. */
  sayLimits(item: Question, wording: Wording): string | null;
  /** The value for a line of history, which is stored once for every language: plain text, or a key of `term.answer`. */
  logged(value: string): string;
}

/** What a kind is like unless it says otherwise. */
export const PLAIN: Omit<ItemKindRule, 'parse'> = {
  settings: [],
  statementFormat: 1,
  isWhole: () => true,
  faultOf: () => null,
  isNo: () => false,
  measures: () => [],
  say: (text) => [{ text }],
  sayLimits: () => null,
  logged: (value) => value
};
