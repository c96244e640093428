import {
  CLAIM_SETTINGS,
  WARRANTY_SETTINGS,
  isStaff,
  myStages,
  Refusal,
  refuse,
  sameName,
  scopeKeyOf,
  type Change,
  type Context,
  type FactorySettings,
  type Instant,
  type Profile,
  type TaskPatch
} from '@ovens/domain';
import { Mutex } from 'async-mutex';
import { Cache } from './cache';
import { migrate } from './formats';
import { inScope } from './in-scope';
import { Outbox } from './outbox';
import type { Device, Owner } from './ports';
import type { Trouble } from './replies';
import { namespaceOf, Shelf } from './shelf';
import { View } from './view';

/** Stands in until the first pull. Nothing that the server stores depends on it. */
const UNKNOWN_SETTINGS: FactorySettings = {
  ...CLAIM_SETTINGS,
  ...WARRANTY_SETTINGS,
  companyName: '',
  timeZone: 'UTC',
  paper: 'a4'
};

/** One user's copy of the factory on this device: cache, outbox and the view over both. */
export class Replica {
  profile: Profile;
  /** Its user has left. Nothing more is sent, because a new engine may have opened the same queue. */
  closed = false;
  /** Something shows that the server has changes which this phone has not pulled. */
  behind = true;
  /** The cache may lack old ovens that the person has opened, because it was reloaded. */
  lacksVisited = true;
  /** The edits whose bad news the server failed to take in this round, and why. */
  readonly newsPutOff = new Map<string, Trouble>();
  /** Runs in the same turn after records have arrived. */
  afterChanges: (pulled: boolean) => Promise<void> = async () => undefined;
  readonly shelf: Shelf;
  readonly cache: Cache;
  readonly outbox: Outbox;
  readonly view: View;
  private readonly turns = new Mutex();
  private readonly evicted = new Set<string>();

  constructor(
    readonly device: Device,
    owner: Owner,
    readonly onChange: () => void
  ) {
    this.profile = owner.profile;
    this.shelf = new Shelf(device, namespaceOf(owner));
    this.cache = new Cache(
      this.shelf,
      (kind, id) => this.view.recordChanged(kind, id),
      (unitId) => this.view.laneChanged(unitId)
    );
    this.outbox = new Outbox(this.shelf, this.keep, (lane) => this.view.laneChanged(lane));
    this.view = new View(this.cache, this.outbox, this.context);
  }

  async open(): Promise<void> {
    await migrate(this);
    await Promise.all([this.cache.open(scopeKeyOf(this.profile), this.device.appVersion), this.outbox.load()]);
    await this.openEdited();
  }

  openEdited = () => this.cache.openUnits(this.outbox.laneIds());

  context = (): Context => ({
    actor: this.profile,
    now: this.device.now(),
    templates: this.view.list('template'),
    settings: this.view.list('settings')[0] ?? UNKNOWN_SETTINGS,
    instruments: this.view.list('instrument'),
    hasHadFuel: (model) => this.cache.list('unit').some((unit) => unit.fuel && sameName(unit.model, model)),
    colleague: (id) => this.cache.get('colleague', id),
    unit: (id) => this.cache.get('unit', id),
    provisional: true
  });

  /**
   * The server's time, as well as this phone can tell. A clock that was wrong at the last pull is put right, and one
   * that has been set back since cannot take it to before that pull.
   */
  reckonedNow(): Instant {
    const { clock } = this.cache.position;
    if (!clock) return this.device.now();
    const corrected = Date.parse(this.device.now()) + clock.aheadMs;
    return new Date(Math.max(corrected, Date.parse(clock.heardAt))).toISOString();
  }

  /** Changes to storage take turns. The network is never waited for inside one. */
  turn<T>(work: () => Promise<T>): Promise<T> {
    return this.turns.runExclusive(() => work().finally(this.onChange));
  }

  /** Stores the person's own work. When storage is full, the cache makes room, its least useful part first. */
  keep = async (entries: [string, unknown][]): Promise<void> => {
    for (;;) {
      try {
        return await this.shelf.setMany(entries);
      } catch (error) {
        // Storage that names another cause is not full, and giving up the cache would gain nothing.
        if (error instanceof Refusal) throw error;
        if (!(await this.makeRoom().catch(() => false))) throw refuse('storage_full', undefined, 507);
      }
    }
  };

  private async makeRoom(): Promise<boolean> {
    const edited = new Set(this.outbox.laneIds());
    const units = this.cache.list('unit').filter(({ id }) => !this.evicted.has(id));
    const use = (unit: (typeof units)[number]) =>
      edited.has(unit.id) ? 3 : unit.finishedAt ? 0 : myStages(this.profile, unit).length ? 2 : 1;
    const ids = units
      .sort((a, b) => use(a) - use(b))
      .slice(0, Math.ceil(units.length / 8))
      .map(({ id }) => id);
    await this.cache.evict(ids);
    ids.forEach((id) => this.evicted.add(id));
    if (ids.length) return true;
    const delivered = await this.outbox.delivered();
    await this.outbox.forgetDelivered(delivered);
    return delivered.length > 0;
  }

  /** Caches records. A reply may come from a role that this phone has yet to hear of, so they are cut to the one it knows. */
  async absorb(changes: Change[]): Promise<void> {
    for (const { kind, id } of changes) if (kind === 'unit') this.evicted.delete(id);
    await this.cache.apply(inScope(this.profile, changes));
    await this.afterChanges(false);
  }

  /** Resolves with false if the phone has missed a write to that task. */
  async absorbPatch(patch: TaskPatch): Promise<boolean> {
    const fits = isStaff(this.profile) && (await this.cache.patch(patch));
    if (!fits) this.behind = true;
    return fits;
  }
}
