import { LIMITS, type Instant } from '@ovens/domain';
import type { KeyValueStore } from './ports';

export interface Clocks {
  /** Milliseconds that nobody can set. They stop while the device sleeps, and begin again when the app does. */
  steady(): number;
  /** The device's date and time, which its user can set to anything. */
  wall(): number;
}

interface Stored {
  now: number;
  wallToServer: number;
  counted: Record<Instant, number>;
  datedEarlyBy: Record<Instant, number | null>;
}

const KEY = 'stopwatch';
/** A reply's time is given to the second, and is a little old when it arrives. */
const SLACK_MS = 5_000;

/**
 * Times the steps of a test. It counts only time that is known to have passed: what the app has run through, and what
 * the server's clock vouches for. So setting the device's clock adds nothing and takes nothing away, and time spent
 * closed or asleep is added at the next contact.
 */
export class Stopwatch {
  /** Added to the steady clock, it gives the earliest that the server's time can be. */
  private steadyToServer: number;
  private wallToServer = 0;
  private hasHeard = false;
  /** For each timer started on this device, the steady clock's reading at its start. */
  private readonly starts = new Map<Instant, number>();
  /** How long before its true start each of them was dated. Null until the server has been heard since. */
  private readonly datedEarlyBy = new Map<Instant, number | null>();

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
    const { now, wallToServer, counted, datedEarlyBy }: Stored = JSON.parse(text);
    const steady = this.clocks.steady();
    for (const [startedAt, ms] of Object.entries(counted)) {
      if (now - Date.parse(startedAt) >= LIMITS.timerSeconds * 1000) continue;
      this.starts.set(startedAt, steady - ms);
      this.datedEarlyBy.set(startedAt, datedEarlyBy[startedAt] ?? null);
    }
    if (this.hasHeard) return void this.checkStarts(this.earliestNow(), wallToServer);
    this.steadyToServer = now - steady;
    this.wallToServer = wallToServer;
  }

  save(): Promise<void> {
    const steady = this.clocks.steady();
    const counted = Object.fromEntries([...this.starts].map(([startedAt, began]) => [startedAt, steady - began]));
    const datedEarlyBy = Object.fromEntries(this.datedEarlyBy);
    const stored: Stored = { now: this.earliestNow(), wallToServer: this.wallToServer, counted, datedEarlyBy };
    return this.storage.setMany([[KEY, JSON.stringify(stored)]]);
  }

  /** Takes the time from a reply. Returns whether it told anything new, which is then worth saving. */
  hear(serverTime: number): boolean {
    const isNews = (known: number) => !this.hasHeard || Math.abs(serverTime - known) > SLACK_MS;
    const worthSaving = isNews(this.earliestNow()) || isNews(this.wallNow());
    const now = isNews(this.earliestNow()) ? serverTime : Math.max(serverTime, this.earliestNow());
    this.checkStarts(now, this.wallToServer);
    this.steadyToServer = now - this.clocks.steady();
    this.wallToServer = now - this.clocks.wall();
    this.hasHeard = true;
    return worthSaving;
  }

  /**
   * A start is dated by the device's clock. If that turns out to have been set back, the server's time would otherwise
   * vouch for hours from before the start.
   */
  private checkStarts(now: number, wallToServerThen: number): void {
    const setBackBy = now - this.clocks.wall() - wallToServerThen;
    for (const [startedAt, early] of this.datedEarlyBy) {
      if (early !== null) continue;
      const uncounted = now - Date.parse(startedAt) - this.countedSince(startedAt);
      this.datedEarlyBy.set(startedAt, setBackBy > SLACK_MS ? Math.max(0, Math.min(setBackBy, uncounted)) : 0);
    }
  }

  private countedSince(startedAt: Instant): number {
    const steady = this.clocks.steady();
    return steady - (this.starts.get(startedAt) ?? steady);
  }

  /** The device's clock is ahead of what can be proved: it has slept, the app was closed, or the clock was set. */
  isInDoubt = () => this.wallNow() - this.earliestNow() > SLACK_MS;

  get isTiming(): boolean {
    return this.starts.size > 0;
  }

  /** In doubt it takes the later time. With the earlier, the next contact would credit time from before the start. */
  start(): Instant {
    const startedAt = new Date(this.isInDoubt() ? this.wallNow() : this.earliestNow()).toISOString();
    this.starts.set(startedAt, this.clocks.steady());
    this.datedEarlyBy.set(startedAt, null);
    return startedAt;
  }

  /** The whole seconds known to have passed since a start, on this device or a colleague's. */
  secondsSince(startedAt: Instant): number {
    const vouched = this.earliestNow() - Date.parse(startedAt) - (this.datedEarlyBy.get(startedAt) ?? 0);
    return Math.floor(Math.max(this.countedSince(startedAt), vouched) / 1000);
  }

  forget(startedAt: Instant): void {
    this.starts.delete(startedAt);
    this.datedEarlyBy.delete(startedAt);
  }
}
