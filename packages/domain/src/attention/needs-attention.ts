import { dayOf, daysBetween } from '../calendar';
import type { Actor, FactorySettings, Instant } from '../model';
import type { Concern, HeldRecords } from './concern';
import { ATTENTION_REASONS, type AttentionReason } from './reasons';

/** Three days, so that on a Friday it takes in Monday. */
const DAYS_PRESSING = 3;

export interface Attention extends Concern {
  reason: AttentionReason;
  /** Until `dueOn`, in the factory's days. It is negative once that day has passed. */
  daysLeft?: number;
}

/** A deadline that is about to pass goes before everything else, since tomorrow may be too late for it alone. */
const rankOf = ({ reason, daysLeft }: Attention) =>
  daysLeft !== undefined && daysLeft >= 0 && daysLeft <= DAYS_PRESSING ? daysLeft : ATTENTION_REASONS[reason].rank;

const byUrgency = (a: Attention, b: Attention) =>
  rankOf(a) - rankOf(b) || (a.daysLeft ?? 0) - (b.daysLeft ?? 0) || Date.parse(a.since) - Date.parse(b.since);

/** What is waiting for this person, most urgent first. It reads only records that a phone holds, so it works offline. */
export function needsAttention(
  records: HeldRecords,
  actor: Actor,
  now: Instant,
  settings: FactorySettings
): Attention[] {
  const today = dayOf(now, settings.timeZone);
  const reasons = Object.keys(ATTENTION_REASONS) as AttentionReason[];
  return reasons
    .flatMap((reason) =>
      ATTENTION_REASONS[reason].find(records, { actor, now, today, settings }).map((concern) => ({
        ...concern,
        id: `${reason}/${concern.id}`,
        reason,
        daysLeft: concern.dueOn === undefined ? undefined : daysBetween(today, concern.dueOn)
      }))
    )
    .sort(byUrgency);
}
