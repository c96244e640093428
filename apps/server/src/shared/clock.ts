import type { Instant } from '@ovens/domain';

/** The time of a write. The demo sets it back to make ovens with a past. */
export class Clock {
  now = (): Instant => new Date().toISOString();
}
