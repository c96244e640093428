import type { Instant } from '@ovens/domain';

/** Writes instants as "2027-01-31 14:05" in a zone: a form that reads the same everywhere, and that Excel takes. */
export function localTimeIn(timeZone: string): (instant: Instant) => string {
  const format = new Intl.DateTimeFormat('sv-SE', { timeZone, dateStyle: 'short', timeStyle: 'short' });
  return (instant) => format.format(new Date(instant));
}
