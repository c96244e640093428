import type { SyncEngine } from './engine';

const FIRST_RETRY_MS = 1_000;
const LONGEST_RETRY_MS = 30_000;
const IDLE_MS = 60_000;

/** Decides when to sync: on a new edit, on a nudge, on a slow timer, and after trouble with capped, jittered backoff. */
export class Scheduler {
  private timer?: ReturnType<typeof setTimeout>;
  private sendTimer?: ReturnType<typeof setTimeout>;
  private failures = 0;
  private stopped = false;
  private readonly unsubscribe: () => void;

  constructor(
    private readonly engine: SyncEngine,
    private readonly random: () => number = Math.random
  ) {
    let last = engine.status;
    this.unsubscribe = engine.subscribe(() => {
      const { queued, untold } = engine.status;
      // Bad news does not wait for the end of a backoff.
      const due = untold > last.untold || (queued > last.queued && this.failures === 0);
      last = engine.status;
      if (due) this.sendTimer ??= setTimeout(() => void this.send(), 0);
    });
  }

  /** Something suggests that a sync would work or is due: a poke, a reconnect, the app coming forward, a tap. */
  nudge = async (): Promise<void> => {
    if (this.stopped) return;
    clearTimeout(this.timer);
    await this.engine.sync();
    this.planNext();
  };

  /** A send that went well leaves the timer alone, or steady work would put off the next pull for ever. */
  private async send(): Promise<void> {
    this.sendTimer = undefined;
    await this.engine.send();
    if (this.engine.status.trouble || this.failures > 0) this.planNext();
  }

  private planNext(): void {
    const { trouble, signedOut } = this.engine.status;
    clearTimeout(this.timer);
    if (signedOut || this.stopped) return;
    this.failures = trouble ? this.failures + 1 : 0;
    const backoff = Math.min(LONGEST_RETRY_MS, FIRST_RETRY_MS * 2 ** (this.failures - 1));
    this.timer = setTimeout(() => void this.nudge(), trouble ? backoff * (0.5 + this.random() / 2) : IDLE_MS);
  }

  stop(): void {
    this.stopped = true;
    clearTimeout(this.timer);
    clearTimeout(this.sendTimer);
    this.unsubscribe();
  }
}
