import type { SyncEngine } from './engine';

const FIRST_RETRY_MS = 1_000;
const LONGEST_RETRY_MS = 30_000;
const IDLE_MS = 60_000;

/** Decides when to sync: on a new edit, on a nudge, on a slow timer, and after trouble with capped, jittered backoff. */
export class Scheduler {
  private timer?: ReturnType<typeof setTimeout>;
  private failures = 0;
  private stopped = false;
  private readonly unsubscribe: () => void;

  constructor(
    private readonly engine: SyncEngine,
    private readonly random: () => number = Math.random
  ) {
    let { queued } = engine.status;
    this.unsubscribe = engine.subscribe(() => {
      const grew = engine.status.queued > queued;
      queued = engine.status.queued;
      if (grew && this.failures === 0) this.after(0);
    });
  }

  /** Something suggests that a sync would work or is due: a poke, a reconnect, the app coming forward, a tap. */
  nudge = async (): Promise<void> => {
    if (this.stopped) return;
    clearTimeout(this.timer);
    await this.engine.sync();
    const { trouble, signedOut } = this.engine.status;
    if (signedOut) return;
    this.failures = trouble ? this.failures + 1 : 0;
    const backoff = Math.min(LONGEST_RETRY_MS, FIRST_RETRY_MS * 2 ** (this.failures - 1));
    this.after(trouble ? backoff * (0.5 + this.random() / 2) : IDLE_MS);
  };

  private after(ms: number): void {
    clearTimeout(this.timer);
    if (!this.stopped) this.timer = setTimeout(() => void this.nudge(), ms);
  }

  stop(): void {
    this.stopped = true;
    clearTimeout(this.timer);
    this.unsubscribe();
  }
}
