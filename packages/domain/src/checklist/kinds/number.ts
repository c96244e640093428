import Big from 'big.js';
import { parseDecimal } from '../../input/decimal';
import type { TemplateItem } from '../../model';
import { PLAIN, type ItemKindRule, type Question } from './rule';

type Limits = Pick<TemplateItem, 'min' | 'max'>;

/** Limits are inclusive, may be one-sided, and judge every digit typed. */
export function isOutside(value: string, { min, max }: Limits): boolean {
  const reading = new Big(value);
  return (min != null && reading.lt(min)) || (max != null && reading.gt(max));
}

/** The limits as printed: "3.2 – 3.8", "≥ 1" or "≤ 5". Null with neither. */
export function rangeText({ min, max }: Limits, show: (n: number) => string = String) {
  if (min != null && max != null) return `${show(min)} – ${show(max)}`;
  if (min != null) return `≥ ${show(min)}`;
  return max != null ? `≤ ${show(max)}` : null;
}

export const withUnit = (text: string, { unit }: Pick<Question, 'unit'>) => (unit ? `${text} ${unit}` : text);

export const NUMBER: ItemKindRule = {
  ...PLAIN,
  settings: ['min', 'max'],
  parse: (text, { label }) => parseDecimal(text, label),
  faultOf: (value, item) => (isOutside(value, item) ? 'out_of_range' : null),
  measures: (value, { min = null, max = null, unit = null }) => [{ name: null, value, min, max, unit }],
  say: (value, item, { decimal }) => [{ text: withUnit(decimal(value), item) }],
  sayLimits(item, { decimal }) {
    const range = rangeText(item, (limit) => decimal(new Big(limit).toFixed()));
    return range && withUnit(range, item);
  }
};
