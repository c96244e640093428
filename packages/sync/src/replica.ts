import {
  canOpen,
  canSeeUnit,
  isStaff,
  myStages,
  refuse,
  scopeKeyOf,
  viewTask,
  viewUnit,
  type Change,
  type Context,
  type FactorySettings,
  type Profile
} from '@ovens/domain';
import { Cache } from './cache';
import { laneOf } from './edit';
import { Outbox } from './outbox';
import type { Device, Owner } from './ports';
import { Shelf } from './shelf';
import { View } from './view';

/** Stands in until the first pull. Nothing that the server stores depends on it. */
const UNKNOWN_SETTINGS: FactorySettings = { companyName: '', claimBusinessDays: 5, timeZone: 'UTC' };

/** One user's copy of the factory on this device: cache, outbox and the view over both. */
export class Replica {
  profile: Profile;
  /** Its user has left. Nothing more is sent, because a new engine may have opened the same queue. */
  closed = false;
  readonly shelf: Shelf;
  readonly cache: Cache;
  readonly outbox: Outbox;
  readonly view: View;
  private tail: Promise<unknown> = Promise.resolve();
  private readonly evicted = new Set<string>();

  constructor(
    readonly device: Device,
    owner: Owner,
    readonly onChange: () => void
  ) {
    this.profile = owner.profile;
    this.shelf = new Shelf(device, owner);
    this.cache = new Cache(this.shelf, (kind, id) => this.view.recordChanged(kind, id));
    this.outbox = new Outbox(this.shelf, this.keep, (lane) => this.view.laneChanged(lane));
    this.view = new View(this.cache, this.outbox, this.context);
  }

  async open(): Promise<void> {
    await this.shelf.checkFormat();
    await Promise.all([this.cache.open(scopeKeyOf(this.profile)), this.outbox.load()]);
    await this.openEdited();
  }

  openEdited = () => this.cache.openUnits(this.outbox.all().map(laneOf));

  context = (): Context => ({
    actor: this.profile,
    now: this.device.now(),
    templates: this.view.list('template'),
    settings: this.view.list('settings')[0] ?? UNKNOWN_SETTINGS,
    colleague: (id) => this.cache.get('colleague', id),
    provisional: true
  });

  /** Changes to storage take turns. The network is never waited for inside one. */
  turn<T>(work: () => Promise<T>): Promise<T> {
    const result = this.tail.then(work).finally(this.onChange);
    this.tail = result.catch(() => undefined);
    return result;
  }

  /** Stores the person's own work. When storage is full, the cache makes room, its least useful part first. */
  keep = async (entries: [string, unknown][]): Promise<void> => {
    for (;;) {
      try {
        return await this.shelf.setMany(entries);
      } catch {
        if (!(await this.makeRoom().catch(() => false))) throw refuse('storage_full', undefined, 507);
      }
    }
  };

  private async makeRoom(): Promise<boolean> {
    const edited = new Set(this.outbox.all().map(laneOf));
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
    const actor = this.profile;
    const units = new Map(
      changes.flatMap((change) => (change.kind === 'unit' ? [[change.id, change.record] as const] : []))
    );
    units.forEach((_unit, id) => this.evicted.delete(id));
    await this.cache.apply(
      changes.flatMap((change): Change[] => {
        if (change.kind === 'unit' && change.record) {
          return canSeeUnit(actor, change.record) ? [{ ...change, record: viewUnit(actor, change.record) }] : [];
        }
        if (change.kind === 'task' && change.record) {
          const unit = units.get(change.record.unitId);
          return unit && canOpen(actor, unit, change.record.stage)
            ? [{ ...change, record: viewTask(actor, change.record) }]
            : [];
        }
        return isStaff(actor) || (change.kind !== 'maintenance' && change.kind !== 'recipe') ? [change] : [];
      })
    );
  }
}
