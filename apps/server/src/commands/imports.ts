import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { Injectable, type OnApplicationBootstrap, type OnModuleDestroy } from '@nestjs/common';
import { daysBefore, identityKey, refuse, type Actor, type Body } from '@ovens/domain';
import { Mutex } from 'async-mutex';
import { Config } from '../config/config';
import { Clock } from '../shared/clock';
import { Database, type Write } from '../shared/database/database';
import { inSlices } from '../shared/limits/slices';
import { Log } from '../shared/log';
import {
  decideDraft,
  importedId,
  importsThatAre,
  saveDraft,
  saveRows,
  serialKeysSince,
  takeRows,
  type Import
} from '../store/imports.repository';
import { dealerKeyOf } from '../store/units.repository';
import { makeUnits, ROWS_A_WRITE, writeSlice } from './unit-batch';

const LOOK_EVERY_MS = 10_000;
/** How long starting and stopping wait for an import. An ordinary one of the most rows takes less. */
const PATIENCE_MS = 8_000;

export interface Batch {
  actor: Actor;
  /** At least one. Each has been checked, and no two share a serial. */
  additions: Body<'createUnit'>[];
  /** The counter as it stood before their serials were found to be free. */
  checkedAt: number;
}

/** Gives the ids that the units will have. It throws `csv_overtaken` if a rival may have taken a serial. */
type Accept = (write: Write) => Promise<string[]>;

/**
 * Makes many units, all or nothing, with no long write. Their rows are stored as a draft, which counts for nothing. One
 * short write accepts the draft, and from then on its serials are taken and its units are certain to be made: by this
 * server, or after a crash or a restore by whichever looks first.
 */
@Injectable()
export class Imports implements OnApplicationBootstrap, OnModuleDestroy {
  private readonly finishing = new Mutex();
  private readonly patienceMs: number;
  private readonly stopping = new AbortController();
  private timer?: NodeJS.Timeout;
  private looking?: Promise<void>;

  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly log: Log,
    { stallMs }: Config
  ) {
    this.patienceMs = Math.min(PATIENCE_MS, stallMs / 2);
  }

  /** The server listens only after this, so the half of an import that a crash left is seldom seen. */
  async onApplicationBootstrap(): Promise<void> {
    await Promise.race([this.look(), sleep(this.patienceMs, undefined, { ref: false })]);
    this.timer = setInterval(() => void this.look(), LOOK_EVERY_MS).unref();
  }

  /** An import that takes longer is left for the next start. */
  async onModuleDestroy(): Promise<void> {
    clearInterval(this.timer);
    setTimeout(() => this.stopping.abort(), this.patienceMs).unref();
    await this.looking;
  }

  /**
   * Settles once the units exist, unless the server stops first.
   * @param decide makes the one write, and calls `accept` in it unless the request turns out to be a repeat.
   */
  async run<T>({ actor, additions, checkedAt }: Batch, decide: (accept: Accept) => Promise<T>): Promise<T> {
    const dealerKeys = new Set<string>();
    const serialKeys = new Set<string>();
    for await (const some of inSlices(additions, ROWS_A_WRITE)) {
      for (const { serial } of some) serialKeys.add(identityKey(serial));
      for (const dealerKey of some.flatMap((body) => dealerKeyOf(body) ?? [])) dealerKeys.add(dealerKey);
    }
    const id = randomUUID();
    const unitIds = additions.map((_body, position) => importedId(id, position));

    const accept: Accept = async ({ db }) => {
      const isOvertaken =
        (await importsThatAre(db, 'accepted')).length > 0 ||
        (await serialKeysSince(db, checkedAt)).some((key) => serialKeys.has(key));
      if (isOvertaken || !(await decideDraft(db, id, 'accepted'))) throw refuse('csv_overtaken', undefined, 409);
      return unitIds;
    };

    try {
      const begunAt = this.clock.now();
      const author = { id: actor.id, name: actor.name, role: actor.role, dealerId: actor.dealerId };
      await this.store({ id, actor: author, begunAt, count: additions.length, dealerKeys: [...dealerKeys] }, additions);
      return await decide(accept);
    } finally {
      await this.database.write(({ db }) => decideDraft(db, id, 'dropped'));
      await this.finishAll();
    }
  }

  /** Makes the units of every accepted import, and clears away the drafts that were dropped or that a crash left. */
  finishAll(): Promise<void> {
    const { database } = this;
    return this.finishing.runExclusive(async () => {
      for (const accepted of await importsThatAre(database.reader, 'accepted')) {
        await makeUnits(database, accepted, this.stopping.signal);
      }
      for (const { id, begunAt } of await importsThatAre(database.reader, 'draft')) {
        if (begunAt < daysBefore(this.clock.now(), 1)) await database.write(({ db }) => decideDraft(db, id, 'dropped'));
      }
      for (const { id } of await importsThatAre(database.reader, 'dropped')) {
        for (let areLast = false; !areLast;) {
          ({ areLast } = await writeSlice(database, ({ db }) => takeRows(db, id, ROWS_A_WRITE)));
        }
      }
    });
  }

  private async store(draft: Import, additions: Batch['additions']): Promise<void> {
    await this.database.write(({ db }) => saveDraft(db, draft));
    const rows = additions.map((body, position) => ({ position, body }));
    for await (const some of inSlices(rows, ROWS_A_WRITE)) {
      await writeSlice(this.database, ({ db }) => saveRows(db, draft.id, some));
    }
  }

  private look(): Promise<void> {
    return (this.looking ??= this.finishAll()
      .catch(({ stack }: Error) => this.log.error({ error: { stack } }, 'an import could not be finished yet'))
      .finally(() => (this.looking = undefined)));
  }
}
