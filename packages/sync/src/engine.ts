import { refuse, type Instant, type Profile } from '@ovens/domain';
import { markTold, untoldBadNews } from './bad-news';
import { Drafts } from './drafts';
import type { Edit } from './edit';
import { Outbox } from './outbox';
import type { Device, Owner } from './ports';
import { fetchUnit, pull, tidy } from './puller';
import { Replica } from './replica';
import { ask, isApplied, type Trouble } from './replies';
import { headersFor, Sender, type Interruption, type Wait } from './sender';
import * as setbacks from './setbacks';
import { share } from './share';
import { submit, type Intent } from './submit';
import type { View } from './view';

export interface SyncStatus {
  /** The badge: how many edits are queued. */
  queued: number;
  notApplied: setbacks.NotApplied[];
  syncing: boolean;
  syncedAt: Instant | null;
  /** The first pull is complete. */
  loaded: boolean;
  /** Why the last round did not finish. */
  trouble: Trouble | null;
  /** The server no longer takes the token. The queue waits for this user's next sign-in. */
  signedOut: boolean;
  profile: Profile;
}

/**
 * The phone's cache and queue. An edit that `submit` has resolved is applied exactly once, or stays in `notApplied`
 * with the reason why not.
 */
export class SyncEngine {
  readonly view: View;
  readonly drafts: Drafts;
  private readonly replica: Replica;
  private readonly sender: Sender;
  private readonly listeners = new Set<() => void>();
  private round: Pick<SyncStatus, 'syncing' | 'trouble' | 'signedOut'> = {
    syncing: false,
    trouble: null,
    signedOut: false
  };
  private snapshot?: SyncStatus;
  private running: Promise<void> | null = null;
  private following: Promise<void> | null = null;
  private unwatch?: () => void;

  private constructor(device: Device, owner: Owner) {
    this.replica = new Replica(device, owner, () => this.publish());
    this.sender = new Sender(this.replica);
    this.drafts = new Drafts(this.replica);
    this.view = this.replica.view;
  }

  /** Opens from storage alone: it never waits for the network. */
  static async open(device: Device, owner: Owner): Promise<SyncEngine> {
    const engine = new SyncEngine(device, owner);
    const { replica } = engine;
    await Promise.all([replica.open(), engine.drafts.load()]);
    engine.unwatch = replica.shelf.watch((keys) => {
      void replica.turn(async () => {
        await replica.cache.reread(keys);
        if (keys.some(Outbox.concerns)) await engine.reloadOutbox();
      });
    });
    engine.publish();
    return engine;
  }

  close(): void {
    this.replica.closed = true;
    this.unwatch?.();
    this.listeners.clear();
  }

  subscribe = (listener: () => void) => {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  };

  get status(): SyncStatus {
    return this.snapshot as SyncStatus;
  }

  private publish(): void {
    const { outbox, cache, profile } = this.replica;
    const notApplied = outbox.allSetbacks().map((setback) => setbacks.describe(this.replica, setback));
    notApplied.sort((a, b) => (String(a.edits[0]?.id) < String(b.edits[0]?.id) ? -1 : 1));
    const { syncedAt, whole } = cache.position;
    const loaded = whole || syncedAt !== null;
    this.snapshot = share(this.snapshot, { queued: outbox.size, notApplied, syncedAt, loaded, profile, ...this.round });
    this.listeners.forEach((listener) => listener());
  }

  private async reloadOutbox(): Promise<void> {
    await this.replica.outbox.load();
    await this.replica.openEdited();
  }

  submit = (...intents: Intent[]) => this.replica.turn(() => submit(this.replica, intents));

  /** Reads a unit's tasks from storage. Until then the view has the unit without them. */
  openUnit = (unitId: string) => this.replica.turn(() => this.replica.cache.openUnits([unitId]));
  isOpened = (unitId: string) => this.replica.cache.isOpened(unitId);
  /** An opened unit's tasks, and the recipes and templates, are all in storage. */
  isReadyOffline = (unitId: string) => this.replica.cache.isKept(unitId);
  fetchUnit = (unitId: string) => fetchUnit(this.replica, unitId);
  tidy = () => this.replica.turn(() => tidy(this.replica));

  /** The queued edits of one unit or recipe. */
  queuedFor = (lane: string): readonly Edit[] => this.replica.outbox.lane(lane);

  /** Every queued edit, oldest first, with what it waits for. */
  waiting(lanes = this.replica.outbox.laneIds()): [Edit, Wait][] {
    return lanes.flatMap((lane) => this.sender.waits(lane)).sort(([a], [b]) => (a.id < b.id ? -1 : 1));
  }

  retry = (shown: setbacks.NotApplied) => this.replica.turn(() => setbacks.retry(this.replica, shown));
  retryWithoutPhoto = (shown: setbacks.NotApplied) =>
    this.replica.turn(() => setbacks.retryWithoutPhoto(this.replica, shown));
  sendTheRest = (shown: setbacks.NotApplied) => this.replica.turn(() => setbacks.sendTheRest(this.replica, shown));
  dismiss = (id: string) => this.replica.turn(() => setbacks.dismiss(this.replica, id));

  /** Moves an edit that will not go, and what depends on it, to "Not applied", so that the rest can. */
  setAside = ({ id }: Edit) =>
    this.replica.turn(() => {
      const carrier = this.replica.outbox.queued().find((edit) => edit.sent?.editIds.includes(id));
      return setbacks.park(this.replica, carrier?.sent?.editIds ?? [id], 0, refuse('set_aside').body);
    });

  /** Sends and pulls. Resolves after a round that began after this call, and never rejects: see `status.trouble`. */
  sync(): Promise<void> {
    if (!this.running) return (this.running = this.runRound().finally(() => (this.running = null)));
    return (this.following ??= this.running.then(() => {
      this.following = null;
      return this.sync();
    }));
  }

  private async runRound(): Promise<void> {
    const { siblings } = this.replica.device;
    this.round = { ...this.round, syncing: true };
    this.publish();
    let stop = null as Interruption | null;
    const work = async () => {
      if (siblings) await this.replica.turn(() => this.reloadOutbox());
      stop = await this.exchange();
    };
    try {
      await (siblings ? siblings.exclusive(work) : work());
    } catch {
      // The network's failures are replies, so this is the device's storage.
      stop = { is: 'trouble', trouble: { kind: 'storage' } };
    }
    this.round = {
      syncing: false,
      trouble: stop?.is === 'trouble' ? stop.trouble : null,
      signedOut: stop?.is === 'signed_out'
    };
    this.publish();
  }

  private async exchange(): Promise<Interruption | null> {
    const { replica } = this;
    const isFatal = (stop: Interruption | null) =>
      stop?.is === 'signed_out' || (stop?.is === 'trouble' && stop.trouble.kind === 'offline');
    const sendable = () => this.waiting().some(([, wait]) => wait.for === 'turn');

    // Work goes out first, unless the cache is too empty to say what must wait.
    let sent = replica.cache.position.whole ? await this.sender.round() : null;
    if (isFatal(sent)) return sent;
    const pulled = await pull(replica);
    if (pulled) return pulled;
    if (sent?.is !== 'trouble' && sendable()) {
      sent = await this.sender.round();
      if (isFatal(sent)) return sent;
      sent = (await pull(replica)) ?? sent;
    }
    return (await this.tellBadNews()) ?? (sent?.is === 'restored' ? null : sent);
  }

  private async tellBadNews(): Promise<Interruption | null> {
    const { replica } = this;
    const untold = untoldBadNews(replica);
    for (const { setbackId, editIds, request } of untold) {
      const headers = headersFor(replica, replica.device.newId());
      const reply = await ask(replica.device.transport, { ...request, headers }, isApplied);
      if (reply.is !== 'refused' && reply.is !== 'ok') return reply;
      await replica.turn(() => markTold(replica, setbackId, editIds));
    }
    return untold.length ? pull(replica) : null;
  }
}
