import type { Day, Instant } from '@ovens/domain';
import { localTimeIn } from '../../common/local-time';

export interface Formats {
  time(instant: Instant): string;
  date(day: Day): string;
  /** Keeps every digit of a reading, and groups none. */
  decimal(value: string | number): string;
  /** A sum of money with its thousands grouped, and as many decimals as it is given with. */
  amount(value: string): string;
}

/** Dates and numbers as the app writes them in a locale. With none, they take the forms that read the same everywhere. */
export function formatsFor(locale: string | undefined, timeZone: string): Formats {
  if (!locale) return { time: localTimeIn(timeZone), date: String, decimal: String, amount: String };
  const options = { numberingSystem: 'latn', calendar: 'gregory', dateStyle: 'medium' } as const;
  const times = new Intl.DateTimeFormat(locale, { ...options, timeStyle: 'short', timeZone });
  const dates = new Intl.DateTimeFormat(locale, { ...options, timeZone: 'UTC' });
  const numbers = new Intl.NumberFormat(locale, { numberingSystem: 'latn' });
  const separator = numbers.format(1.5).charAt(1);
  return {
    time: (instant) => times.format(new Date(instant)),
    date: (day) => dates.format(new Date(`${day}T00:00:00Z`)),
    decimal: (value) => String(value).replace('.', separator),
    amount: (value) => value.replace('.', separator).replace(/^\d+/, (whole) => numbers.format(BigInt(whole)))
  };
}
