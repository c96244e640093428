import { LIMITS, type Instant, type Start } from '@ovens/domain';
import type { KeyValueStore } from './ports';

export interface Clocks {
  /** Milliseconds that nobody can set. They stop while the device sleeps, and begin again when the app does. */
  steady(): number;
  /** The device's date and time, which its user can set to anything. */
  wall(): number;
}

/** A timer that this device is counting. */
interface Count {
  /** The steady clock's reading when the count began. */
  began: number;
  /** The latest that it can have begun, by the server's clock. Null until the server has been heard since. */
  beganBy: number | null;
  /** Another device started the timer, so this count lacks whatever ran before it. */
  adopted?: boolean;
}

/**
 * What an uncertain start means on this device. `undated`: time asleep or closed is lost until the next contact.
 * `dated`: only other devices count it short. `adopted`: this is one of those.
 */
export type Uncertainty = 'undated' | 'dated' | 'adopted';

interface Stored {
  now: number;
  wallToServer: number;
  counts: Record<Instant, Omit<Count, 'began'> & { counted: number }>;
}

const KEY = 'stopwatch';
/** A reply's time is given to the second, and is a little old when it arrives. */
const SLACK_MS = 5_000;

/**
 * Times the steps of a test. It counts only time that is known to have passed: what the app has run through, and what
 * lies between two moments that the server's clock vouches for. The device's own clock never adds to a count.
 */
export class Stopwatch {
  /** Added to the steady clock, it gives the earliest that the server's time can be. */
  private steadyToServer: number;
  private wallToServer = 0;
  private hasHeard = false;
  /** Whether the app has been in front ever since it last heard the server, so that the steady clock missed nothing. */
  private isInStep = false;
  private readonly counts = new Map<Instant, Count>();

  constructor(
    private readonly clocks: Clocks,
    private readonly storage: Pick<KeyValueStore, 'getMany' | 'setMany'>
  ) {
    this.steadyToServer = clocks.wall() - clocks.steady();
  }

  private earliestNow = () => this.clocks.steady() + this.steadyToServer;
  private wallNow = () => this.clocks.wall() + this.wallToServer;

  /** Goes on from where the app last saved. */
  async load(): Promise<void> {
    const [text] = await this.storage.getMany([KEY]);
    if (!text) return;
    const { now, wallToServer, counts }: Stored = JSON.parse(text);
    const steady = this.clocks.steady();
    for (const [startedAt, { counted, ...count }] of Object.entries(counts)) {
      const isAbandoned = now - Date.parse(startedAt) >= LIMITS.timerSeconds * 1000;
      if (!isAbandoned) this.counts.set(startedAt, { ...count, began: steady - counted });
    }
    if (this.hasHeard) return this.dateCounts();
    this.steadyToServer = now - steady;
    this.wallToServer = wallToServer;
  }

  save(): Promise<void> {
    const stored: Stored = { now: this.earliestNow(), wallToServer: this.wallToServer, counts: {} };
    for (const [startedAt, { began, ...count }] of this.counts) {
      stored.counts[startedAt] = { ...count, counted: this.clocks.steady() - began };
    }
    return this.storage.setMany([[KEY, JSON.stringify(stored)]]);
  }

  /** Takes the time from a reply. Returns whether it told anything new, which is then worth saving. */
  hear(serverTime: number): boolean {
    const isNews = (known: number) => !this.hasHeard || Math.abs(serverTime - known) > SLACK_MS;
    const worthSaving = isNews(this.earliestNow()) || isNews(this.wallNow());
    const now = isNews(this.earliestNow()) ? serverTime : Math.max(serverTime, this.earliestNow());
    this.steadyToServer = now - this.clocks.steady();
    this.wallToServer = now - this.clocks.wall();
    this.hasHeard = true;
    this.isInStep = true;
    this.dateCounts();
    return worthSaving;
  }

  /** The app has left the screen. It may now sleep, and the clock may be set so as to hide that. */
  loseStep(): void {
    this.isInStep = false;
  }

  private dateCounts(): void {
    for (const count of this.counts.values()) count.beganBy ??= count.began + this.steadyToServer;
  }

  /** The device's clock is ahead of what can be proved: it has slept, the app was closed, or the clock was set. */
  private isBehindWall = () => this.wallNow() - this.earliestNow() > SLACK_MS;

  /** Whether the server's time is known now, so that a start can be dated for certain. */
  knowsTheTime = () => this.isInStep && Math.abs(this.wallNow() - this.earliestNow()) <= SLACK_MS;

  get isTiming(): boolean {
    return this.counts.size > 0;
  }

  /** An uncertain start is dated as well as the device can, for the record. No count relies on that date. */
  start(): Start {
    const uncertain = !this.knowsTheTime();
    const startedAt = new Date(this.isBehindWall() ? this.wallNow() : this.earliestNow()).toISOString();
    this.counts.set(startedAt, { began: this.clocks.steady(), beganBy: uncertain ? null : Date.parse(startedAt) });
    return { startedAt, uncertain };
  }

  /** Begins to count a colleague's timer whose start is uncertain. Returns whether it is new, and so worth saving. */
  adopt({ startedAt, uncertain }: Start): boolean {
    if (!uncertain || this.counts.has(startedAt)) return false;
    this.counts.set(startedAt, { began: this.clocks.steady(), beganBy: null, adopted: true });
    if (this.knowsTheTime()) this.dateCounts();
    return true;
  }

  private beganBy({ startedAt, uncertain }: Start): number | null {
    return uncertain ? (this.counts.get(startedAt)?.beganBy ?? null) : Date.parse(startedAt);
  }

  /** The whole seconds known to have passed since a start, on this device or a colleague's. */
  secondsSince(start: Start): number {
    const [steady, beganBy] = [this.clocks.steady(), this.beganBy(start)];
    const counted = steady - (this.counts.get(start.startedAt)?.began ?? steady);
    return Math.floor(Math.max(counted, beganBy === null ? 0 : this.earliestNow() - beganBy) / 1000);
  }

  /** Whether the next contact may add time that the device has slept through. */
  isOwedTime = (start: Start) => this.beganBy(start) !== null && this.isBehindWall();

  /** Null for a start that every device can count from. */
  uncertaintyOf({ startedAt, uncertain }: Start): Uncertainty | null {
    if (!uncertain) return null;
    const count = this.counts.get(startedAt);
    if (!count || count.adopted) return 'adopted';
    return count.beganBy === null ? 'undated' : 'dated';
  }

  forget(startedAt: Instant): void {
    this.counts.delete(startedAt);
  }
}
