import { refuse } from '@ovens/domain';

export interface Capacity {
  atOnce: number;
  /** How many of those one owner may have. By default, all. */
  eachAtOnce?: number;
  /** How many jobs one owner may have waiting. */
  eachWaiting: number;
  /** A job that has not begun by then is refused. */
  patienceMs: number;
}

/** A phone keeps an edit that gets this, and sends it again. A 4xx would move it to Not applied. */
export const busy = () => refuse('busy', undefined, 503);

interface Owner {
  running: number;
  /** Each starts one job. */
  waiting: Set<() => void>;
  /** The number of the last turn that this owner was given. */
  lastTurn: number;
}

/** Bounds one kind of heavy work. Owners are served in rotation, so one's twenty jobs do not delay another's one. */
export class Turns {
  private readonly owners = new Map<string, Owner>();
  private turnsGiven = 0;
  running = 0;

  constructor(readonly capacity: Capacity) {}

  get waiting(): number {
    return [...this.owners.values()].reduce((sum, { waiting }) => sum + waiting.size, 0);
  }

  /** Runs `work` in its turn. Rejects with `busy` if too many wait or the wait is too long, and then it never runs. */
  async take<T>(ownerId: string, work: () => Promise<T>, patienceMs = this.capacity.patienceMs): Promise<T> {
    const owner = this.owners.get(ownerId) ?? { running: 0, waiting: new Set(), lastTurn: 0 };
    if (owner.waiting.size >= this.capacity.eachWaiting) throw busy();
    this.owners.set(ownerId, owner);
    try {
      await this.turnOf(owner, patienceMs);
      try {
        return await work();
      } finally {
        this.running--;
        owner.running--;
        this.startNext();
      }
    } finally {
      if (!owner.running && !owner.waiting.size) this.owners.delete(ownerId);
    }
  }

  private turnOf(owner: Owner, patienceMs: number): Promise<void> {
    return new Promise((resolve, reject) => {
      const deadline = setTimeout(() => {
        owner.waiting.delete(start);
        reject(busy());
      }, patienceMs);
      const start = () => {
        clearTimeout(deadline);
        owner.waiting.delete(start);
        owner.lastTurn = ++this.turnsGiven;
        owner.running++;
        this.running++;
        resolve();
      };
      owner.waiting.add(start);
      this.startNext();
    });
  }

  private startNext(): void {
    const { atOnce, eachAtOnce = atOnce } = this.capacity;
    if (this.running >= atOnce) return;
    const ready = [...this.owners.values()].filter(({ running, waiting }) => waiting.size && running < eachAtOnce);
    const [start] = ready.sort((a, b) => a.lastTurn - b.lastTurn)[0]?.waiting ?? [];
    start?.();
  }
}
