import Big from 'big.js';
import { parseDecimal, type Parsed } from '../input/decimal';
import { LIMITS } from '../limits';
import { termOrKey } from '../messages/catalog';
import type { ItemKind, Language, TemplateItem } from '../model';

interface Wording {
  unit?: string | null;
  language: Language;
  decimal(value: string): string;
}

/** All that sets one kind of checklist item apart. Whatever its kind, an answer is one string, and merges as one. */
export interface ItemKindRule {
  /** The item may have a minimum and a maximum. */
  hasLimits: boolean;
  /** Reads trimmed text that is not blank into the value that is stored. */
  parse(text: string, label: string): Parsed<string>;
  /** Such a value fails the item, required or not. */
  isOutOfRange(value: string, limits: Pick<TemplateItem, 'min' | 'max'>): boolean;
  /** Such a value fails a required item, and leaves an optional one open. */
  isNo(value: string): boolean;
  say(value: string, wording: Wording): string;
}

const never = () => false;

export const ITEM_KIND_RULES: Record<ItemKind, ItemKindRule> = {
  bool: {
    hasLimits: false,
    parse(text, field) {
      const value = text.toLowerCase();
      if (value === 'true' || value === 'false') return { value };
      return { problem: { code: 'not_yes_or_no', params: { field } } };
    },
    isOutOfRange: never,
    isNo: (value) => value === 'false',
    say: (value, { language }) => termOrKey('answer', value, language)
  },
  number: {
    hasLimits: true,
    parse: parseDecimal,
    // Limits are inclusive, may be one-sided, and judge every digit typed.
    isOutOfRange(value, { min, max }) {
      const reading = new Big(value);
      return (min != null && reading.lt(min)) || (max != null && reading.gt(max));
    },
    isNo: never,
    say: (value, { unit, decimal }) => [decimal(value), unit].filter(Boolean).join(' ')
  },
  text: {
    hasLimits: false,
    parse(text, field) {
      const max = LIMITS.paragraph;
      return text.length > max ? { problem: { code: 'too_long', params: { field, max } } } : { value: text };
    },
    isOutOfRange: never,
    isNo: never,
    say: (value) => value
  }
};
