import { addBusinessDays } from 'date-fns/addBusinessDays';
import { addMonths } from 'date-fns/addMonths';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import type { Day, FactorySettings, Instant } from './model';
import { invalidField } from './refusal';
import { localNameOf } from './time-zones';

const asDay = (date: Date): Day => formatISO(date, { representation: 'date' });
/** The Line Islands are 14 hours ahead of UTC all year. */
const FURTHEST_EAST_MS = 14 * 3_600_000;
const formats = new Map<string, Intl.DateTimeFormat>();

/**
 * A phone that lacks the zone altogether reckons in its own. The server, which accepted the zone, has it, and its
 * days replace the phone's at the next sync.
 */
export function dayOf(instant: Instant, timeZone: string): Day {
  const format =
    formats.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone: localNameOf(timeZone),
      year: 'numeric',
      month: '2-digit',
      day: '2-digit'
    });
  formats.set(timeZone, format);
  const [month, day, year] = format.format(new Date(instant)).split('/');
  return `${year}-${month}-${day}`;
}

/** By this device's own clock and time zone. */
export const today = (): Day => asDay(new Date());

/** The latest date that it is anywhere. Someone who works far east of the factory may already be on it. */
export const latestDayAt = (now: Instant): Day =>
  new Date(Date.parse(now) + FURTHEST_EAST_MS).toISOString().slice(0, 10);

export function assertNotFuture(field: string, day: Day | null | undefined, today: Day): void {
  if (day && day > today) throw invalidField(field, 'day_in_future');
}

/** The Monday of a day's week. */
export const weekOf = (day: Day): Day => asDay(startOfISOWeek(parseISO(day)));

/** The last day on which the carrier may be told of damage. Business days are Monday to Friday. */
export const claimDeadline = (deliveredAt: Instant, settings: FactorySettings): Day =>
  businessDaysAfter(dayOf(deliveredAt, settings.timeZone), settings.claimBusinessDays);

export const businessDaysAfter = (day: Day, days: number): Day => asDay(addBusinessDays(parseISO(day), days));

/** A day that the later month lacks becomes that month's last. */
export const monthsAfter = (day: Day, months: number): Day => asDay(addMonths(parseISO(day), months));

export const daysBefore = (now: Instant, days: number): Instant =>
  new Date(Date.parse(now) - days * 86_400_000).toISOString();

/** Negative if `to` is the earlier day. */
export const daysBetween = (from: Day, to: Day) => Math.round((Date.parse(to) - Date.parse(from)) / 86_400_000);

export const addDays = (day: Day, days: number): Day => daysBefore(`${day}T00:00:00Z`, -days).slice(0, 10);

/** Every zone is a whole number of quarter hours from UTC, and less than 15 hours ahead of it. */
const [QUARTER_HOUR_MS, MOST_AHEAD_MS] = [900_000, 15 * 3_600_000];

/** The first instant of a day in a zone. */
export function startOf(day: Day, timeZone: string): Instant {
  let time = Date.parse(`${day}T00:00:00Z`) - MOST_AHEAD_MS;
  while (daysBetween(dayOf(new Date(time).toISOString(), timeZone), day) > 0) time += QUARTER_HOUR_MS;
  return new Date(time).toISOString();
}
