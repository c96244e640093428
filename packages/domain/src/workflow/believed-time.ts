// A phone's clock is evidence, not truth.
import type { Attempt, Instant, Task, Unit, UnitFile } from '../model';
import type { Context } from './context';

const within = (time: Instant, earliest: Instant, arrival: Instant) =>
  time >= earliest && time <= arrival ? time : arrival;

/**
 * When the command in hand was made. The phone's reckoning of the server's clock goes before its own. Either is
 * believed only between the step before and the command's arrival, and outside that the arrival stands.
 */
export function believedTime(
  { made, now, provisional }: Pick<Context, 'made' | 'now' | 'provisional'>,
  stepBefore: Instant
): Instant {
  // On a phone, `now` comes from the very clock that is in doubt.
  if (provisional && made?.reckonedAt) return made.reckonedAt;
  return within(made?.reckonedAt ?? made?.doneAt ?? now, stepBefore, now);
}

/** When a shipment left. 1.0.0 stored whatever the phone said, so the stored time is tested too. */
export const leftAt = ({ createdAt }: Unit, { sealed, shipment }: Pick<Task | Attempt, 'sealed' | 'shipment'>) =>
  sealed ? within(sealed.doneAt, createdAt, sealed.at) : (shipment?.dispatchedAt ?? createdAt);

/** When the crate that is to be shipped was confirmed. */
export function cratedAt({ unit, tasks }: UnitFile): Instant {
  const sealed = tasks.crating?.sealed;
  return sealed ? within(sealed.doneAt, unit.createdAt, sealed.at) : unit.createdAt;
}
