// Several readings in one answer: "251;258.5;;249", in the order of the item's `points`. A point may be left blank.
import Big from 'big.js';
import { parseDecimal } from '../../input/decimal';
import { compose } from '../../messages/catalog';
import { isOutside, NUMBER, withUnit } from './number';
import { PLAIN, type ItemKindRule, type Measure, type Question } from './rule';

const SEPARATOR = ';';
const STORED = /^;*-?\d+(\.\d+)?(;+-?\d+(\.\d+)?)*$/;

/** One text for each point up to the last that has a reading. A blank point is an empty text. */
export const splitReadings = (value: string) => value.split(SEPARATOR);
export const joinReadings = (readings: readonly string[]) => readings.join(SEPARATOR).replace(/;+$/, '');

const takenIn = (value: string) => splitReadings(value).filter(Boolean);

/** The highest reading less the lowest, to the last digit. Null with fewer than two. */
export function spreadOf(value: string): string | null {
  const sorted = takenIn(value)
    .map((reading) => new Big(reading))
    .sort((a, b) => a.cmp(b));
  const [lowest, highest] = [sorted[0], sorted.at(-1)];
  return sorted.length > 1 && lowest && highest ? highest.minus(lowest).toFixed() : null;
}

export function isSpreadTooWide(value: string, { maxSpread }: Question): boolean {
  const spread = spreadOf(value);
  return spread !== null && isOutside(spread, { max: maxSpread });
}

/** How many readings make a whole answer. */
export const readingsNeeded = ({ points, leastPoints }: Question) => leastPoints ?? points?.length ?? 1;

export const READINGS: ItemKindRule = {
  ...PLAIN,
  settings: ['min', 'max', 'points', 'leastPoints', 'maxSpread'],
  statementFormat: 2,
  parse(text, { label, points }) {
    const typed = splitReadings(joinReadings(splitReadings(text).map((part) => part.trim())));
    const max = points?.length ?? 0;
    if (typed.length > max) return { problem: { code: 'too_many_readings', params: { field: label, max } } };
    if (!typed.some(Boolean)) return { problem: { code: 'not_a_number', params: { field: label } } };
    const readings: string[] = [];
    for (const [index, part] of typed.entries()) {
      const { value, problem } = part ? parseDecimal(part, `${label}: ${points?.[index]}`) : { value: '' };
      if (problem) return { problem };
      readings.push(value);
    }
    return { value: joinReadings(readings) };
  },
  isWhole: (value, item) => takenIn(value).length >= readingsNeeded(item),
  faultOf(value, item) {
    if (takenIn(value).some((reading) => isOutside(reading, item))) return 'out_of_range';
    return isSpreadTooWide(value, item) ? 'spread_too_wide' : null;
  },
  measures(value, { points, min = null, max = null, maxSpread = null, unit = null }) {
    const each = splitReadings(value).flatMap((reading, index): Measure[] =>
      reading ? [{ name: points?.[index] ?? null, value: reading, min, max, unit }] : []
    );
    const spread = spreadOf(value);
    return spread === null ? each : [...each, { name: 'max − min', value: spread, min: null, max: maxSpread, unit }];
  },
  say(value, item, { language, decimal }) {
    // Bad news, and typing that something overtook, come unchecked and must still be worded.
    if (!STORED.test(value)) return [{ text: value }];
    const each = splitReadings(value).flatMap((reading, index) => {
      if (!reading) return [];
      const text = [item.points?.[index], withUnit(decimal(reading), item)].filter(Boolean).join(': ');
      return [{ text, fails: isOutside(reading, item) }];
    });
    const spread = spreadOf(value);
    if (spread === null) return each;
    const text = compose('item.spread', { spread: withUnit(decimal(spread), item) }, language);
    return [...each, { text, fails: isSpreadTooWide(value, item) }];
  },
  sayLimits(item, wording) {
    const spread = NUMBER.sayLimits({ ...item, min: null, max: item.maxSpread }, wording);
    const limits = [NUMBER.sayLimits(item, wording), spread && compose('item.spread', { spread }, wording.language)];
    return limits.filter(Boolean).join('; ') || null;
  },
  logged: (value) =>
    splitReadings(value)
      .map((reading) => reading || '—')
      .join(' / ')
};
