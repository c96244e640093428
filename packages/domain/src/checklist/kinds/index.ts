import { LIMITS } from '../../limits';
import { termOrKey } from '../../messages/catalog';
import type { ItemKind } from '../../model';
import { sameName } from '../../text';
import { NUMBER } from './number';
import { READINGS } from './readings';
import { PLAIN, type ItemKindRule } from './rule';
import { TIMER } from './timer';

export { isOutside, rangeText } from './number';
export { isSpreadTooWide, joinReadings, readingsNeeded, splitReadings, spreadOf } from './readings';
export { KIND_SETTINGS, type AnswerLine, type Fault, type KindSetting, type Measure, type Question } from './rule';
export { durationText, isTooShort, stopwatchText, timerValue, timingOf, type Start, type TimeBounds } from './timer';

export const ITEM_KIND_RULES: Record<ItemKind, ItemKindRule> = {
  bool: {
    ...PLAIN,
    parse(text, { label }) {
      const value = text.toLowerCase();
      if (value === 'true' || value === 'false') return { value };
      return { problem: { code: 'not_yes_or_no', params: { field: label } } };
    },
    isNo: (value) => value === 'false',
    say: (value, _item, { language }) => [{ text: termOrKey('answer', value, language) }]
  },
  number: NUMBER,
  text: {
    ...PLAIN,
    parse(text, { label: field }) {
      const max = LIMITS.paragraph;
      return text.length > max ? { problem: { code: 'too_long', params: { field, max } } } : { value: text };
    }
  },
  choice: {
    ...PLAIN,
    settings: ['options'],
    parse(text, { label: field, options }) {
      const labels = (options ?? []).map(({ label }) => label);
      const value = labels.includes(text) ? text : labels.find((label) => sameName(label, text));
      return value ? { value } : { problem: { code: 'not_one_of', params: { field, values: labels.join(', ') } } };
    },
    faultOf: (value, { options }) => (options?.find(({ label }) => label === value)?.fails ? 'failing_option' : null)
  },
  readings: READINGS,
  timer: TIMER
};
