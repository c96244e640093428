import {
  refuse,
  type AtGate,
  type AtSigning,
  type Command,
  type ErrorBody,
  type Instant,
  type Obstacle,
  type Profile,
  type Task,
  type TaskPatch
} from '@ovens/domain';
import { replaceEqualDeep } from '@tanstack/query-core';
import { tellBadNews, untoldBadNews } from './bad-news';
import { Drafts } from './drafts';
import { oldestFirst, type Edit } from './edit';
import { settleFormerKeys } from './former-keys';
import { notAppliedIn, type NotApplied, type Unapplied } from './not-applied';
import { Outbox } from './outbox';
import type { Device, Owner } from './ports';
import { fetchUnit, pull } from './puller';
import { ReasonDrafts } from './reason-drafts';
import * as recourse from './recourse';
import { Replica } from './replica';
import type { Interruption, Trouble } from './replies';
import { ReportDrafts } from './report-drafts';
import { Sender } from './sender';
import { discardMoot, ownEntriesRefused, setAside } from './set-aside';
import { judge, submit, submitEach, type Intent } from './submit';
import { keepOnlyUnsent, releaseReceipts, tidy } from './tidy';
import { Typing } from './typing';
import type { View } from './view';
import { fetchVisited, noteVisit } from './visits';
import type { Wait } from './waits';

/** How the last round ended. */
interface RoundStatus {
  syncing: boolean;
  /** Why it did not finish. */
  trouble: Trouble | null;
  /** The server no longer takes the token, with its words. The queue waits for this user's next sign-in. */
  signedOut: ErrorBody | null;
  /** The server no longer serves this release of the app. The queue waits for the update. */
  outdated: boolean;
}

export interface SyncStatus extends RoundStatus {
  /** The badge: how many edits are queued. */
  queued: number;
  /** How many pieces of bad news the server has yet to hear. */
  untold: number;
  notApplied: NotApplied[];
  syncedAt: Instant | null;
  /** The first pull is complete. */
  loaded: boolean;
  profile: Profile;
}

const NO_ROUND: RoundStatus = { syncing: false, trouble: null, signedOut: null, outdated: false };

/** No later request of this round could get through. */
const endsRound = (stop: Interruption | null) =>
  stop?.is === 'signed_out' ||
  stop?.is === 'outdated' ||
  (stop?.is === 'trouble' && ['offline', 'untrusted'].includes(stop.trouble.kind));

/**
 * The phone's cache and queue. An edit that `submit` has resolved is applied exactly once, or stays in `notApplied`
 * with the reason why not.
 */
export class SyncEngine {
  readonly view: View;
  readonly drafts: Drafts;
  readonly typing: Typing;
  readonly reports: ReportDrafts;
  readonly reasons: ReasonDrafts;
  status: SyncStatus;
  private readonly replica: Replica;
  private readonly sender: Sender;
  private readonly listeners = new Set<() => void>();
  private round = NO_ROUND;
  private running: Promise<void> | null = null;
  private following: Promise<void> | null = null;
  private unwatch?: () => void;

  private constructor(device: Device, owner: Owner) {
    this.replica = new Replica(device, owner, () => this.publish());
    this.sender = new Sender(this.replica);
    this.drafts = new Drafts(this.replica);
    this.typing = new Typing(this.replica, this.drafts);
    this.reports = new ReportDrafts(this.replica, this.drafts);
    this.reasons = new ReasonDrafts(this.replica, this.drafts);
    this.replica.afterChanges = async (pulled) => {
      await this.typing.keepOvertaken(pulled);
      await this.reports.keepOvertaken(pulled);
      await this.reasons.keepOvertaken(pulled);
      await discardMoot(this.replica);
    };
    this.view = this.replica.view;
    this.status = this.currentStatus();
  }

  /** Opens from storage alone: it never waits for the network. */
  static async open(device: Device, owner: Owner): Promise<SyncEngine> {
    const engine = new SyncEngine(device, owner);
    const { replica } = engine;
    // What another tab stores while this one is opening must not be missed, so it waits its turn behind the opening.
    engine.unwatch = replica.shelf.watch((keys) => {
      void replica.turn(async () => {
        await replica.cache.reread(keys);
        if (keys.some(Outbox.concerns)) await engine.reloadOutbox();
      });
    });
    try {
      await replica.turn(async () => {
        await replica.open();
        await engine.drafts.load();
        engine.typing.dropSaved();
      });
    } catch (error) {
      engine.close();
      throw error;
    }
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

  private currentStatus(): SyncStatus {
    const { replica } = this;
    const { outbox, cache, view, profile } = replica;
    const lanes = outbox.laneIds().filter((lane) => outbox.lane(lane).some(({ setback }) => setback));
    const notApplied = lanes.flatMap((lane) => view.derived(lane, () => notAppliedIn(replica, lane)) ?? []);
    notApplied.sort((a, b) => String(a.entries[0]?.edit.id).localeCompare(String(b.entries[0]?.edit.id)));
    const { syncedAt, whole } = cache.position;
    return {
      queued: outbox.all().filter(({ setback }) => !setback).length,
      untold: untoldBadNews(replica).length,
      notApplied,
      syncedAt,
      loaded: whole || syncedAt !== null,
      profile,
      ...this.round
    };
  }

  private publish(): void {
    this.status = replaceEqualDeep(this.status, this.currentStatus());
    this.listeners.forEach((listener) => listener());
  }

  private async reloadOutbox(): Promise<void> {
    await this.replica.outbox.load();
    await this.replica.openEdited();
  }

  submit = (...intents: Intent[]) => this.replica.turn(() => submit(this.replica, intents, this.typing.blockersOf));

  /** Throws what `submit` would reject with, and saves nothing. The unit must be opened. */
  rehearse = (...intents: Intent[]): void => void judge(this.replica, intents, this.typing.blockersOf);

  /** The person's own input that blocks any verdict on a task: typing that is not saved, and entries not applied. */
  unsettledOn({ id, unitId, attempt }: Pick<Task, 'id' | 'unitId' | 'attempt'>): Obstacle[] {
    const command: Command = { type: 'editTask', id, unitId, body: { attempt } };
    const refused = ownEntriesRefused(this.replica.outbox.setAsideIn(unitId), { subject: id, command });
    return [...this.typing.blockersOf(command), ...refused];
  }

  /** Saves one edit on each of many units, and tells the screens once. */
  submitEach = (intents: Intent[]) => this.replica.turn(() => submitEach(this.replica, intents));

  reckonedNow = () => this.replica.reckonedNow();

  /** What a gate must know to say what would stop this person now. */
  atGate = (): AtGate => ({ ...this.replica.context(), made: { reckonedAt: this.reckonedNow() } });

  /** What a statement must know to show the warranty that a signature now would give. */
  atSigning = (): AtSigning => ({ settings: this.replica.context().settings, now: this.reckonedNow() });

  /** Reads a unit's tasks from storage. Until then the view has the unit without them. */
  openUnit = (unitId: string) => this.replica.turn(() => this.replica.cache.openUnits([unitId]));
  isOpened = (unitId: string) => this.replica.cache.isOpened(unitId);
  /** An opened unit's tasks, and the recipes and templates, are all in storage. */
  isReadyOffline = (unitId: string) => this.replica.cache.isKept(unitId);
  fetchUnit = (unitId: string) => fetchUnit(this.replica, unitId);
  /** The person has opened this oven, so the phone keeps it. Storage that is too full for that loses no work. */
  visit = (unitId: string) => this.replica.turn(() => noteVisit(this.replica, unitId)).catch(() => undefined);
  /** Rises whenever the server sends changes, which is when anything read from it may be out of date. */
  arrivals = () => this.replica.cache.arrivals;
  tidy = async () => {
    const { replica, typing, reports, reasons } = this;
    const typedOn = () => [...typing.unitIds(), ...reports.unitIds(), ...reasons.unitIds()];
    const spentKeys = await replica.turn(() => tidy(replica, typedOn()));
    await releaseReceipts(replica, spentKeys);
  };
  /** For a sign-out: leaves on the device only the person's unsent edits, photos and drafts. */
  keepOnlyUnsent = () => this.replica.turn(() => keepOnlyUnsent(this.replica));

  /** The queued edits of one unit or recipe. */
  queuedFor = (lane: string): readonly Edit[] => this.replica.outbox.queuedIn(lane);

  /** Every queued edit, oldest first, with what it waits for. */
  waiting(lanes = this.replica.outbox.laneIds()): [Edit, Wait][] {
    return lanes.flatMap(this.sender.waits).sort(([a], [b]) => oldestFirst(a, b));
  }

  retry = ({ lane }: Pick<NotApplied, 'lane'>) => this.replica.turn(() => recourse.retry(this.replica, lane));
  reapply = (shown: Unapplied) => this.replica.turn(() => recourse.reapply(this.replica, shown));
  dismiss = (...shown: Unapplied[]) => this.replica.turn(() => recourse.dismiss(this.replica, shown));
  retryWithoutPhotos = (shown: NotApplied) => this.replica.turn(() => recourse.retryWithoutPhotos(this.replica, shown));

  /** Moves an edit that will not go, with those in its request, to "Not applied", so that the rest can go. */
  setAside = (edit: Edit) =>
    this.replica.turn(async () => {
      const { outbox } = this.replica;
      for (const stuck of outbox.find(outbox.requestOf(edit)?.editIds ?? [edit.id])) {
        await setAside(this.replica, stuck, 0, refuse('set_aside').body, false);
      }
    });

  /** Takes in a patch from the event stream. Resolves with false if the phone has missed something, and must pull. */
  receive = (patch: TaskPatch) => this.replica.turn(() => this.replica.absorbPatch(patch)).catch(() => false);

  /** Sends the bad news alone. Resolves with whether none is left untold. */
  tellBadNews = async () => {
    await tellBadNews(this.replica).catch(() => undefined);
    return untoldBadNews(this.replica).length === 0;
  };

  /** Sends and pulls. Resolves after a round that began after this call, and never rejects: see `status.trouble`. */
  sync(): Promise<void> {
    this.replica.behind = true;
    return this.send();
  }

  /** As `sync`, but it pulls only if something shows that the phone is behind. */
  send(): Promise<void> {
    if (!this.running) return (this.running = this.runRound().finally(() => (this.running = null)));
    return (this.following ??= this.running.then(() => {
      this.following = null;
      return this.send();
    }));
  }

  private async runRound(): Promise<void> {
    const { siblings } = this.replica.device;
    this.round = { ...this.round, syncing: true };
    this.replica.newsPutOff.clear();
    this.publish();
    const work = async () => {
      if (siblings) await this.replica.turn(() => this.reloadOutbox());
      return this.exchange();
    };
    // The network's failures are replies, so whatever is thrown comes from the device's storage.
    const storageFailed = (): Interruption => ({ is: 'trouble', trouble: { kind: 'storage' } });
    const stop = await (siblings ? siblings.exclusive(work) : work()).catch(storageFailed);
    if (stop) this.replica.behind = true;
    this.round = {
      syncing: false,
      trouble: stop?.is === 'trouble' ? stop.trouble : ([...this.replica.newsPutOff.values()][0] ?? null),
      signedOut: stop?.is === 'signed_out' ? stop.error : null,
      outdated: stop?.is === 'outdated' || (this.round.outdated && stop?.is === 'trouble')
    };
    this.publish();
    if (!stop && this.replica.lacksVisited) void this.refetchVisited();
  }

  /** Runs beside the rounds, so that the person's own work never waits for it. */
  private async refetchVisited(): Promise<void> {
    this.replica.lacksVisited = false;
    if (!(await fetchVisited(this.replica).catch(() => false))) this.replica.lacksVisited = true;
  }

  private async exchange(): Promise<Interruption | null> {
    const { replica, sender } = this;
    const unsettled = (await tellBadNews(replica)) ?? (await settleFormerKeys(replica));
    if (unsettled) return unsettled;
    await replica.turn(() => this.drafts.removeLeftOver());

    // Work goes out first, unless the cache is too empty to say what must wait.
    const sent = replica.cache.position.whole ? await sender.round() : null;
    if (endsRound(sent) || (!sent && !replica.behind && replica.cache.position.whole)) return sent;
    const pulled = await pull(replica);
    if (pulled || sent?.is === 'trouble') return pulled ?? sent;

    // The pull may have brought what an edit was waiting for, or have turned typing into bad news.
    const sentAfter = await sender.round();
    if (endsRound(sentAfter) || (!sentAfter && !replica.behind)) return sentAfter;
    return (await pull(replica)) ?? (sentAfter?.is === 'restored' ? null : sentAfter);
  }
}
