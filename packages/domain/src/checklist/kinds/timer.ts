// A timed step, as an ISO 8601 interval: "2027-01-06T09:00:00Z/.." while it runs, and ".../PT312S" once it is stopped.
import Big from 'big.js';
import { compose, termOrKey } from '../../messages/catalog';
import type { Instant } from '../../model';
import { PLAIN, type ItemKindRule, type Question } from './rule';

export interface Start {
  startedAt: Instant;
  /** It was dated by a device's own clock, which may have been set back. It is written with ISO 8601-2's "?". */
  uncertain?: boolean;
}

export interface Timing extends Start {
  /** Null while it runs. */
  seconds: number | null;
}

const INTERVAL = /^(\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d(?:\.\d{1,3})?Z)(\?)?\/(?:\.\.|PT(\d{1,8})S)$/;

/** Null for anything that is not a timer's value. */
export function timingOf(value: string | null): Timing | null {
  const [, start, mark, seconds] = INTERVAL.exec(value ?? '') ?? [];
  if (!start || Number.isNaN(Date.parse(start))) return null;
  const startedAt = new Date(start).toISOString();
  return { startedAt, uncertain: mark !== undefined, seconds: seconds === undefined ? null : Number(seconds) };
}

export const timerValue = ({ startedAt, uncertain, seconds }: Timing) =>
  `${startedAt}${uncertain ? '?' : ''}/${seconds === null ? '..' : `PT${seconds}S`}`;

/** "5:07" or "1:05:07", as a stopwatch shows it. */
export function stopwatchText(seconds: number): string {
  const twoDigits = (count: number) => String(count).padStart(2, '0');
  const [hours, minutes] = [Math.floor(seconds / 3600), Math.floor(seconds / 60) % 60];
  return `${hours ? `${hours}:${twoDigits(minutes)}` : minutes}:${twoDigits(seconds % 60)}`;
}

/** "1 h 5 min 7 s". These symbols are the same in every language. */
export function durationText(seconds: number): string {
  const parts = { h: Math.floor(seconds / 3600), min: Math.floor(seconds / 60) % 60, s: seconds % 60 };
  const said = Object.entries(parts).flatMap(([symbol, count]) => (count ? `${count} ${symbol}` : []));
  return said.join(' ') || '0 s';
}

export const isTooShort = (seconds: number, { leastSeconds }: Question) => seconds < (leastSeconds ?? 0);

/** The span, by the server's clock, within which a timed step must have run. */
export interface TimeBounds {
  /** Null where the server knows of nothing that must have come before. */
  earliest: Instant | null;
  latest: Instant;
}

/** A phone reads the server's clock to the second, and servers that share a database differ a little. */
const CLOCKS_MAY_DIFFER_MS = 5_000;

/** Whether a step can have run as this value says. Stopping a running timer cannot move its start. */
export function canBeTrue(value: string, replaced: string | null, { earliest, latest }: TimeBounds): boolean {
  const timing = timingOf(value);
  if (!timing) return true;
  const start = Date.parse(timing.startedAt);
  const running = timingOf(replaced);
  if (running?.seconds === null && timing.seconds !== null && start < Date.parse(running.startedAt)) return false;
  const notBefore = earliest ? Date.parse(earliest) - CLOCKS_MAY_DIFFER_MS : -Infinity;
  const notAfter = Date.parse(latest) + CLOCKS_MAY_DIFFER_MS - (timing.seconds ?? 0) * 1000;
  // Only the length of an uncertain timing is judged. Otherwise a wrong clock would cost a step that was truly timed.
  const isUndated = timing.uncertain && (running?.seconds !== null || running.uncertain);
  return isUndated ? notBefore <= notAfter : notBefore <= start && start <= notAfter;
}

const secondsIn = (value: string) => timingOf(value)?.seconds ?? null;

/** Four decimals keep one second apart from the next, so a chart judges as the gate does. */
const inMinutes = (seconds: number) => new Big(seconds).div(60).round(4);

function logged(value: string): string {
  const seconds = secondsIn(value);
  return seconds === null ? 'timer_started' : durationText(seconds);
}

export const TIMER: ItemKindRule = {
  ...PLAIN,
  runsByItself: true,
  settings: ['leastSeconds'],
  statementFormat: 2,
  parse(text, { label }) {
    const timing = timingOf(text);
    return timing ? { value: timerValue(timing) } : { problem: { code: 'not_timed', params: { field: label } } };
  },
  isWhole: (value) => secondsIn(value) !== null,
  faultOf(value, item) {
    const seconds = secondsIn(value);
    return seconds !== null && isTooShort(seconds, item) ? 'too_short' : null;
  },
  measures(value, { leastSeconds }) {
    const seconds = secondsIn(value);
    if (seconds === null) return [];
    const min = leastSeconds ? inMinutes(leastSeconds).toNumber() : null;
    return [{ name: null, value: inMinutes(seconds).toFixed(), min, max: null, unit: 'min' }];
  },
  say: (value, _item, { language }) => [{ text: termOrKey('answer', logged(value), language) }],
  sayLimits: ({ leastSeconds }, { language }) =>
    leastSeconds ? compose('item.at_least', { duration: durationText(leastSeconds) }, language) : null,
  logged
};
