import { dayOf, type Day } from '@ovens/domain';
import { useRecords } from './useRecords';

/** The factory's day, by the server's clock as far as this phone knows it. */
export const useToday = (): Day =>
  useRecords((view, engine) => dayOf(engine.reckonedNow(), view.list('settings')[0]?.timeZone ?? 'UTC'));
