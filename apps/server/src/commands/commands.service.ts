import { Injectable } from '@nestjs/common';
import {
  authorize,
  creates,
  execute,
  isJudged,
  isUnitCommand,
  Refusal,
  type Actor,
  type Applied,
  type Command,
  type ErrorBody
} from '@ovens/domain';
import type { Sender } from '../common/caller';
import { Clock } from '../shared/clock';
import { Database, type Write } from '../shared/database/database';
import { contextFor } from './context';
import { libraryTarget } from './library-target';
import { assertEpoch, Receipts } from './receipts';
import type { Target } from './target';
import { unitTarget, type Upload } from './unit-target';
import { UnitWriter } from './unit-writer';

/** A phone's reply is read afresh on a repeat, so only a plain reply keeps its `result`. */
type Receipt = { versions: Applied['versions']; result?: object } | { status: number; refused: ErrorBody };

/** A create's id is in its body if the sender chose it, and otherwise differs between repeats. */
const requestOf = ({ type, id, unitId, body }: Command, upload?: Upload) =>
  creates(type) ? [type, type === 'createUnit' ? null : unitId, body, upload?.digest] : [type, unitId, id, body];

/** The one write path: access, receipt, version and rules, rows, history, notifications, receipt, commit, pokes. */
@Injectable()
export class CommandsService {
  constructor(
    private readonly database: Database,
    private readonly receipts: Receipts,
    private readonly writer: UnitWriter,
    private readonly clock: Clock
  ) {}

  async run(sender: Sender, command: Command, upload?: Upload): Promise<object> {
    const { actor, wantsChanges } = sender;
    const ticket = this.receipts.ticketFor(sender, requestOf(command, upload));

    // A refusal that leaves something behind is returned, not thrown, so that it commits.
    const transact = (refusal?: Refusal) =>
      this.database.write(async (write): Promise<object> => {
        assertEpoch(sender, write);
        const now = this.clock.now();
        const target = await (isUnitCommand(command)
          ? unitTarget(write, this.writer, actor, command, now, upload)
          : libraryTarget(write, actor, command, now));
        authorize(actor, target.file, command);

        const first = ticket && (await this.receipts.read(write, ticket));
        if (first) return this.repeat(sender, JSON.parse(first), target);

        const outcome = refusal ? { refusal } : await target.apply();
        if (outcome.refusal) {
          const receipt: Receipt = { status: outcome.refusal.status, refused: outcome.refusal.body };
          if (ticket) await this.receipts.save(write, ticket, JSON.stringify(receipt), false);
          return outcome.refusal;
        }
        const { versions } = outcome;
        const result = wantsChanges ? undefined : outcome.result();
        if (ticket) await this.receipts.save(write, ticket, JSON.stringify({ versions, result }));
        return result ?? { versions, changes: await outcome.changes() };
      });
    // Any other is rolled back, then gets its receipt too: the phone retries under a new key, so a delayed copy of
    // this request must never be applied.
    const reply = await transact().catch((error: unknown) => {
      if (ticket && error instanceof Refusal && isJudged(error.status)) return transact(error);
      throw error;
    });
    if (reply instanceof Refusal) throw reply;
    return reply;
  }

  /**
   * Makes many units, under new ids, within the caller's own write. The first refusal is thrown, which undoes them all. Several units
   * give one notification between them, and reads get their turn meanwhile.
   */
  async createUnits(write: Write, actor: Actor, commands: Command<'createUnit'>[]): Promise<void> {
    const context = await contextFor(write.db, actor, this.clock.now(), true);
    for (const [index, command] of commands.entries()) {
      const { refusal, ...effects } = execute(null, command, context);
      if (refusal) throw refusal;
      const code = commands.length > 1 ? 'imported' : undefined;
      const notices = index > 0 ? [] : effects.notices.map((notice) => ({ ...notice, code: code ?? notice.code }));
      await this.writer.save(write, null, { ...effects, notices }, context);
      if (index % 10 === 9) await new Promise(setImmediate);
    }
  }

  private async repeat({ wantsChanges }: Sender, receipt: Receipt, target: Target): Promise<object> {
    if ('refused' in receipt) return new Refusal(receipt.status, receipt.refused, receipt.refused);
    const current = target.current();
    if (wantsChanges) return { versions: receipt.versions, changes: await current.changes() };
    return receipt.result ?? current.result();
  }
}
