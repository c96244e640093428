import { addDays, type Day, type Period } from '@ovens/domain';
import type { Words } from '@/hooks/useWords';

export const PERIODS = ['month', 'quarter', 'year', 'all', 'dates'] as const;
export type PeriodName = (typeof PERIODS)[number];

const DAYS: Partial<Record<PeriodName, number>> = { month: 30, quarter: 90, year: 365 };

/** @param dates the days that the person chose, for `dates`. */
export function periodOf(name: PeriodName, today: Day, dates: Period): Period {
  const days = DAYS[name];
  if (days) return { from: addDays(today, 1 - days), to: today };
  return name === 'dates' ? dates : {};
}

export function sayPeriod({ from, to }: Period, { t, day }: Words): string {
  if (from && to) return t('audit.between', { from: day(from), to: day(to) });
  if (from) return t('audit.since', { from: day(from) });
  return to ? t('audit.until', { to: day(to) }) : t('audit.periods.all');
}
