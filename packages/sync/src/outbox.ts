import type { Instant } from '@ovens/domain';
import { laneOf, type Edit, type Setback } from './edit';
import type { Shelf } from './shelf';

/** The versions from `from` to `to` of one record were all made by this phone. */
interface OwnRun {
  from: number;
  to: number;
}

/** A request that the server accepted, kept for a while in case the server is restored to before it. */
export interface Delivered {
  key: string;
  edits: Edit[];
  at: Instant;
}

const [EDIT, SETBACK, OWN, DELIVERED] = ['edit/', 'setback/', 'own/', 'delivered/'];
const ORDER_DIGITS = 15;
const byId = (a: Edit, b: Edit) => (a.id < b.id ? -1 : 1);

/**
 * The person's work that the server does not have yet. Memory changes only after storage has, and each change is
 * decided by one key, so the app can be killed between any two writes.
 */
export class Outbox {
  private readonly edits = new Map<string, Edit>();
  private readonly setbacks = new Map<string, Setback>();
  private readonly own = new Map<string, OwnRun>();
  private lanes = new Map<string, Edit[]>();
  private lastOrder = 0;
  /** How many edits are queued. */
  size = 0;

  constructor(
    private readonly shelf: Shelf,
    private readonly write: (entries: [string, unknown][]) => Promise<void>,
    private readonly onChange: (lane: string) => void
  ) {}

  /** Reads everything from storage: at the start, and when another tab may have been at work. */
  async load(): Promise<void> {
    const [edits, setbacks, own, delivered] = await Promise.all([
      this.shelf.all<Edit>(EDIT),
      this.shelf.all<Setback>(SETBACK),
      this.shelf.all<OwnRun>(OWN),
      this.shelf.keys(DELIVERED)
    ]);
    [this.edits, this.setbacks, this.own].forEach((map) => map.clear());
    edits.forEach((edit) => this.edits.set(edit.id, edit));
    setbacks.forEach((setback) => this.setbacks.set(setback.id, setback));
    own.forEach((run, key) => this.own.set(key.slice(OWN.length), run));
    for (const key of [...edits.keys(), ...delivered]) {
      this.lastOrder = Math.max(this.lastOrder, parseInt(key.slice(key.indexOf('/') + 1), 10));
    }
    this.index();
  }

  static concerns = (key: string) => [EDIT, SETBACK, OWN].some((prefix) => key.startsWith(prefix));

  private index(): void {
    const parked = new Set([...this.setbacks.values()].flatMap(({ editIds }) => editIds));
    const queued = [...this.edits.values()].filter(({ id }) => !parked.has(id)).sort(byId);
    const before = this.lanes;
    this.lanes = new Map();
    this.size = 0;
    queued.forEach((edit) => this.enlist(edit));
    const signature = (edits: Edit[] = []) => edits.map(({ id }) => id).join();
    for (const lane of new Set([...before.keys(), ...this.lanes.keys()])) {
      if (signature(before.get(lane)) !== signature(this.lanes.get(lane))) this.onChange(lane);
    }
  }

  private enlist(edit: Edit): void {
    const lane = this.lanes.get(laneOf(edit));
    if (lane) lane.push(edit);
    else this.lanes.set(laneOf(edit), [edit]);
    this.size++;
  }

  get = (id: string) => this.edits.get(id);
  lane = (lane: string): readonly Edit[] => this.lanes.get(lane) ?? [];
  laneIds = () => [...this.lanes.keys()];
  queued = (): Edit[] => [...this.lanes.values()].flat().sort(byId);
  all = (): Edit[] => [...this.edits.values()];
  editsOf = ({ editIds }: Pick<Setback, 'editIds'>): Edit[] => editIds.flatMap((id) => this.get(id) ?? []).sort(byId);
  setback = (id: string) => this.setbacks.get(id);
  allSetbacks = (): Setback[] =>
    [...this.setbacks.values()].filter(({ editIds }) => editIds.some((id) => this.edits.has(id)));

  /** The clock only keeps tabs roughly in step: the order rises whatever it says. */
  nextId(now: Instant, unique: string): string {
    this.lastOrder = Math.max(this.lastOrder + 1, Date.parse(now));
    return `${String(this.lastOrder).padStart(ORDER_DIGITS, '0')}-${unique}`;
  }

  async add(edit: Edit): Promise<void> {
    await this.write([[EDIT + edit.id, edit]]);
    this.edits.set(edit.id, edit);
    this.enlist(edit);
  }

  async put(edits: Edit[]): Promise<void> {
    await this.write(edits.map((edit) => [EDIT + edit.id, edit]));
    edits.forEach((edit) => this.edits.set(edit.id, edit));
    this.index();
  }

  /** The first goes last: while it is stored, its request is sent again and the rest are removed with it. */
  async remove(ids: string[]): Promise<void> {
    try {
      for (const part of [ids.slice(1), ids.slice(0, 1)]) {
        await this.shelf.remove(part.map((id) => EDIT + id));
        part.forEach((id) => this.edits.delete(id));
      }
    } finally {
      this.index();
    }
  }

  /** Takes edits off the queue. A record has one setback, which gathers all that it was refused. */
  async park(setback: Setback): Promise<void> {
    const earlier = this.editsOf(this.setbacks.get(setback.id) ?? { editIds: [] }).map(({ id }) => id);
    await this.replace({ ...setback, editIds: [...new Set([...earlier, ...setback.editIds])] });
  }

  async replace(setback: Setback): Promise<void> {
    await this.write([[SETBACK + setback.id, setback]]);
    this.setbacks.set(setback.id, setback);
    this.index();
  }

  /** Puts whatever is left of a setback's edits back in the queue, in their old places. */
  async unpark(id: string): Promise<void> {
    await this.shelf.remove([SETBACK + id]);
    this.setbacks.delete(id);
    this.index();
  }

  /** A base moves on only through versions that this phone made, never through a pull. */
  versionFor({ subject, base }: Pick<Edit, 'subject' | 'base'>): number | undefined {
    if (base === null) return undefined;
    const run = this.own.get(subject);
    return run && base >= run.from && base <= run.to ? run.to : base;
  }

  async recordOwn(versions: Record<string, number>): Promise<void> {
    const runs = Object.entries(versions).flatMap(([id, to]): [string, OwnRun][] => {
      const run = this.own.get(id);
      if (run && run.to >= to) return [];
      return [[id, { from: run?.to === to - 1 ? run.from : to - 1, to }]];
    });
    await this.write(runs.map(([id, run]) => [OWN + id, run]));
    runs.forEach(([id, run]) => this.own.set(id, run));
  }

  async forgetOwn(keep: (id: string) => boolean): Promise<void> {
    const ids = [...this.own.keys()].filter((id) => !keep(id));
    await this.shelf.remove(ids.map((id) => OWN + id));
    ids.forEach((id) => this.own.delete(id));
  }

  logDelivered(delivered: Delivered): Promise<void> {
    return this.shelf.set(DELIVERED + delivered.edits[0]?.id, delivered);
  }

  async delivered(): Promise<Delivered[]> {
    return [...(await this.shelf.all<Delivered>(DELIVERED)).values()];
  }

  forgetDelivered(entries: Delivered[]): Promise<void> {
    return this.shelf.remove(entries.map(({ edits }) => DELIVERED + edits[0]?.id));
  }
}
