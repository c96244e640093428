import { Injectable } from '@nestjs/common';
import {
  notFound,
  recentSince,
  scopeKeyOf,
  packChanges,
  type Change,
  type PlainChange,
  type KnownReceipts,
  type Profile,
  type Pull
} from '@ovens/domain';
import { Receipts } from '../commands/receipts';
import { cursorOf, readCursor } from '../common/paging';
import { Clock } from '../shared/clock';
import { Database, readState } from '../shared/database/database';
import type { Db } from '../shared/database/schema';
import { dashboardChange, unitChanges, wholeUnitChanges } from '../store/changes';
import { readFeeds } from './feeds';
import type { Window } from './feeds.repository';

type Position = Omit<Window, 'since'>;

interface SyncPage {
  changes: PlainChange[];
  upTo: number;
  more: boolean;
}

type Sent = { changes: Change[] | PlainChange[] };

/** An app gets its tasks packed. Any other caller gets them whole. */
const asSent = (changes: PlainChange[], isApp: boolean): Sent => ({ changes: isApp ? packChanges(changes) : changes });

@Injectable()
export class SyncService {
  constructor(
    private readonly database: Database,
    private readonly receipts: Receipts,
    private readonly clock: Clock
  ) {}

  async pull(profile: Profile, isApp: boolean, cursor?: string): Promise<Omit<Pull, 'changes'> & Sent> {
    const { reader } = this.database;
    const { seq, epoch } = await readState(reader);
    const owner = `${epoch} ${profile.id} ${scopeKeyOf(profile)}`;
    const [madeFor, after = 0, began = 0] = readCursor(cursor, 'string', 'number', 'number') ?? [];
    const reset = madeFor !== owner || after > seq;
    const from: Position = reset ? { after: 0, began: seq } : { after, began };

    let page: SyncPage | null = { changes: [], upTo: seq, more: false };
    if (profile.role && from.after === seq) page.changes.push(await dashboardChange(reader, profile, seq));
    else if (profile.role) page = await this.database.snapshot((db) => this.page(db, profile, from));
    // The phone was away for longer than removals are kept. It reloads its cache, which leaves its queue alone.
    if (!page) return this.pull(profile, isApp);
    const { changes, upTo, more } = page;
    return {
      ...asSent(changes, isApp),
      cursor: cursorOf(owner, upTo, from.began),
      more,
      reset,
      epoch,
      profile,
      now: this.clock.now()
    };
  }

  async unit(profile: Profile, isApp: boolean, id: string): Promise<Sent> {
    const changes = await this.database.snapshot((db) => wholeUnitChanges(db, profile, [id]));
    if (!changes.length) throw notFound();
    return asSent(changes, isApp);
  }

  async knownReceipts(profile: Profile, keys: string[]): Promise<KnownReceipts> {
    return { known: await this.receipts.known(profile.id, keys) };
  }

  async releaseReceipts(profile: Profile, keys: string[]): Promise<object> {
    await this.receipts.release(profile.id, keys, this.clock.now());
    return {};
  }

  /** Ends where the first full feed ends, so nothing before the new cursor is left out. */
  private async page(db: Db, profile: Profile, from: Position): Promise<SyncPage | null> {
    const since = recentSince(this.clock.now());
    const read = await readFeeds(db, profile, { ...from, since });
    if (!read) return null;
    const { seq, feeds } = read;
    const upTo = Math.min(seq, ...feeds.map(({ entries, limit }) => entries[limit - 1]?.seq ?? seq));
    const entries = feeds.flatMap((feed) => feed.entries).filter((entry) => entry.seq <= upTo);

    const records = entries.flatMap((entry) => ('change' in entry && entry.change) || []);
    const ofUnits = entries.filter((entry) => 'unitId' in entry);
    // A phone may have let go of a unit finished long ago, so a change to one of its tasks brings all of it back.
    const whole = new Set(
      ofUnits
        .filter((entry) => !('taskId' in entry) || (entry.finishedAt && entry.finishedAt < since))
        .map(({ unitId }) => unitId)
    );
    const tasks = ofUnits.filter((entry) => 'taskId' in entry).filter(({ unitId }) => !whole.has(unitId));
    const changes = [
      ...records.sort((a, b) => a.seq - b.seq),
      ...(await wholeUnitChanges(db, profile, [...whole])),
      ...(await unitChanges(
        db,
        profile,
        tasks.map(({ unitId }) => unitId),
        tasks.map(({ taskId }) => taskId)
      )),
      ...(upTo === seq ? [await dashboardChange(db, profile, seq)] : [])
    ];
    return { changes, upTo, more: upTo < seq };
  }
}
