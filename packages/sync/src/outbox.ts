import type { Instant } from '@ovens/domain';
import { laneOf, oldestFirst, type Delivered, type Edit, type StoredRequest } from './edit';
import type { Shelf } from './shelf';

/** The starts of the keys under which the outbox stores each edit, request and delivered request. */
export const OUTBOX_KEYS = { edit: 'unsent/', request: 'request/', delivered: 'sent/' } as const;
const ORDER_DIGITS = 15;

export const deliveredKeyOf = ({ edits }: Delivered) => OUTBOX_KEYS.delivered + edits[0]?.id;

/**
 * The person's work that the server does not have yet. Memory changes only after storage has, and each change is
 * decided by one key, so the app can be killed between any two writes.
 */
export class Outbox {
  private readonly edits = new Map<string, Edit>();
  private readonly requests = new Map<string, StoredRequest>();
  /** Each lane's edits, oldest first, whether queued or set aside. */
  private readonly lanes = new Map<string, Edit[]>();
  private lastOrder = 0;

  constructor(
    private readonly shelf: Shelf,
    private readonly write: (entries: [string, unknown][]) => Promise<void>,
    private readonly onChange: (lane: string) => void
  ) {}

  static concerns = (key: string) => key.startsWith(OUTBOX_KEYS.edit) || key.startsWith(OUTBOX_KEYS.request);

  /** Reads everything from storage: at the start, and when another tab may have been at work. */
  async load(): Promise<void> {
    const [edits, requests, delivered] = await Promise.all([
      this.shelf.all<Edit>(OUTBOX_KEYS.edit),
      this.shelf.all<StoredRequest>(OUTBOX_KEYS.request),
      this.shelf.keys(OUTBOX_KEYS.delivered)
    ]);
    this.requests.clear();
    for (const request of requests.values()) this.requests.set(request.key, request);
    for (const key of [...edits.keys(), ...delivered]) {
      this.lastOrder = Math.max(this.lastOrder, parseInt(key.slice(key.indexOf('/') + 1), 10));
    }
    const gone = this.all().filter(({ id }) => !edits.has(OUTBOX_KEYS.edit + id));
    const changed = [...edits.values()].filter((edit) => JSON.stringify(edit) !== JSON.stringify(this.get(edit.id)));
    this.take(changed, gone);
  }

  private take(stored: Edit[], removed: Edit[] = []): void {
    for (const edit of stored) this.edits.set(edit.id, edit);
    for (const edit of removed) this.edits.delete(edit.id);
    for (const lane of new Set([...stored, ...removed].map(laneOf))) {
      const ids = [...this.lane(lane), ...stored.filter((edit) => laneOf(edit) === lane)].map(({ id }) => id);
      const edits = this.find([...new Set(ids)]).sort(oldestFirst);
      if (edits.length) this.lanes.set(lane, edits);
      else this.lanes.delete(lane);
      this.onChange(lane);
    }
  }

  get = (id: string) => this.edits.get(id);
  find = (ids: readonly (string | null)[]): Edit[] => ids.flatMap((id) => this.get(id ?? '') ?? []);
  all = (): Edit[] => [...this.edits.values()];
  laneIds = () => [...this.lanes.keys()];
  lane = (lane: string): readonly Edit[] => this.lanes.get(lane) ?? [];
  queuedIn = (lane: string): Edit[] => this.lane(lane).filter(({ setback }) => !setback);
  setAsideIn = (lane: string): Edit[] => this.lane(lane).filter(({ setback }) => setback);

  /** The clock only keeps tabs roughly in step: the order rises whatever it says. */
  nextId(now: Instant, unique: string): string {
    this.lastOrder = Math.max(this.lastOrder + 1, Date.parse(now));
    return `${String(this.lastOrder).padStart(ORDER_DIGITS, '0')}-${unique}`;
  }

  /** Adds the newest edit. The caller shows it, so that its lane need not be replayed from the start. */
  async append(edit: Edit): Promise<void> {
    await this.write([[OUTBOX_KEYS.edit + edit.id, edit]]);
    this.edits.set(edit.id, edit);
    this.lanes.set(laneOf(edit), [...this.lane(laneOf(edit)), edit]);
  }

  /** Stores these edits in this order. If storage fails part of the way, memory has just those that it took. */
  async put(edits: Edit[]): Promise<void> {
    for (const edit of edits) {
      await this.write([[OUTBOX_KEYS.edit + edit.id, edit]]);
      this.take([edit]);
    }
  }

  async remove(edits: Edit[]): Promise<void> {
    try {
      await this.shelf.remove(edits.map(({ id }) => OUTBOX_KEYS.edit + id));
      this.take([], edits);
    } catch (error) {
      await this.load();
      throw error;
    }
  }

  allRequests = () => [...this.requests.values()];
  requestOf = ({ id }: Edit) => this.allRequests().find(({ editIds }) => editIds.includes(id));

  async putRequest(request: StoredRequest): Promise<void> {
    await this.write([[OUTBOX_KEYS.request + request.key, request]]);
    this.requests.set(request.key, request);
  }

  async removeRequest({ key }: StoredRequest): Promise<void> {
    await this.shelf.remove([OUTBOX_KEYS.request + key]);
    this.requests.delete(key);
  }

  /** A repeat of a reply finds its entry there already, with edits that may have left the queue since. */
  async logDelivered(delivered: Delivered, firstEditId: string): Promise<void> {
    const earlier = await this.shelf.get<Delivered>(OUTBOX_KEYS.delivered + firstEditId);
    if (earlier?.key !== delivered.key) await this.shelf.set(deliveredKeyOf(delivered), delivered);
  }

  async delivered(): Promise<Delivered[]> {
    return [...(await this.shelf.all<Delivered>(OUTBOX_KEYS.delivered)).values()];
  }

  forgetDelivered(entries: Delivered[]): Promise<void> {
    return this.shelf.remove(entries.map(deliveredKeyOf));
  }
}
