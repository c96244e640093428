import { Injectable } from '@nestjs/common';
import {
  authorize,
  creates,
  isJudged,
  isUnitCommand,
  packChanges,
  readNewsReports,
  Refusal,
  renewTest,
  reportBadNews,
  stageIn,
  type Actor,
  type Applied,
  type Command,
  type ErrorBody
} from '@ovens/domain';
import type { Sender } from '../common/caller';
import { Clock } from '../shared/clock';
import { Database, type Write } from '../shared/database/database';
import { decode } from '../shared/database/docs';
import { loadFile } from '../store/units.repository';
import { fullContext } from './context';
import { libraryTarget } from './library-target';
import { assertEpoch, Receipts, type Ticket } from './receipts';
import type { Target } from './target';
import { unitTarget, type Upload } from './unit-target';
import { UnitWriter } from './unit-writer';

/** A phone's reply is read afresh on a repeat, so only a plain reply keeps its `result`. */
type Receipt = { result?: object } | { status: number; refused: ErrorBody };

/** A create's id is in its body if the sender chose it, and otherwise differs between repeats. */
const requestOf = ({ type, id, unitId, body }: Command, upload?: Upload) =>
  creates(type) ? [type, type === 'createUnit' ? null : unitId, body, upload?.digest] : [type, unitId, id, body];

/** A phone that is refused on the merits also gets the records that it was judged on. */
async function refusalFor({ queued }: Sender, target: Target, status: number, body: ErrorBody): Promise<Refusal> {
  const changes = queued && isJudged(status) ? packChanges(await target.standing()) : undefined;
  return new Refusal(status, body, { ...body, changes });
}

async function repeat(sender: Sender, target: Target, receipt: Receipt): Promise<object> {
  if ('refused' in receipt) return refusalFor(sender, target, receipt.status, receipt.refused);
  if (sender.queued) return { changes: packChanges(await target.standing()) } satisfies Applied;
  return receipt.result ?? target.result();
}

/** The one write path: access, receipt, rules, rows, history, notifications, receipt, commit, events. */
@Injectable()
export class CommandsService {
  constructor(
    private readonly database: Database,
    private readonly receipts: Receipts,
    private readonly writer: UnitWriter,
    private readonly clock: Clock
  ) {}

  async run(sender: Sender, command: Command, upload?: Upload): Promise<object> {
    const ticket = this.receipts.ticketFor(sender, requestOf(command, upload));

    // A refusal is returned from the write, not thrown, so that what it leaves behind commits.
    const transact = (undone?: Refusal) =>
      this.database.write(async (write): Promise<object> => {
        assertEpoch(sender, write);
        const target = await this.targetOf(write, sender.actor, command, upload);
        let receipt: string | undefined;
        try {
          authorize(sender.actor, target.file, command);
          receipt = ticket && (await this.receipts.read(write, ticket));
        } catch (error) {
          if (!(error instanceof Refusal)) throw error;
          await target.refuse(error);
          return error;
        }
        if (receipt) return repeat(sender, target, decode<Receipt>(receipt));
        if (!undone) return this.apply(write, sender, target, ticket);
        await target.refuse(undone);
        return this.refused(write, sender, target, ticket, undone, false);
      });

    // Storage can refuse what the rulebook allowed, such as a serial that is taken. That write is undone, and a second
    // one saves what the refusal leaves behind.
    const reply = await transact().catch(async (error: unknown) => {
      if (!(error instanceof Refusal)) throw error;
      if (isJudged(error.status)) return transact(error);
      await this.turnAway(sender.actor, command, error);
      throw error;
    });
    if (reply instanceof Refusal) throw reply;
    return reply;
  }

  /** Saves what a command leaves behind when it is refused without being judged. It gets no receipt. */
  async turnAway(actor: Actor, command: Command, refusal: Refusal): Promise<void> {
    if (!stageIn(command)) return;
    await this.database.write(async (write) => (await this.targetOf(write, actor, command)).refuse(refusal));
  }

  /** The reply is the same whatever the reports did, so it tells nothing about any unit. */
  async takeBadNews(actor: Actor, body: unknown): Promise<object> {
    const { reports, refusal } = readNewsReports(body);
    await this.database.write(async (write) => {
      const context = await fullContext(write.db, actor, this.clock.now());
      for (const report of reports) {
        const file = await loadFile(write.db, report.unitId, report.stage);
        if (file) await this.writer.save(write, file, reportBadNews(file, report, context), context);
      }
    });
    if (refusal) throw refusal;
    return {};
  }

  /** Gives how many of these units' tests it moved. One that has been begun meanwhile stays as it is. */
  renewTests(actor: Actor, unitIds: string[]): Promise<number> {
    return this.database.write(async (write) => {
      const context = await fullContext(write.db, actor, this.clock.now());
      let moved = 0;
      for (const id of unitIds) {
        const file = await loadFile(write.db, id, 'production');
        const effects = file && renewTest(file, context);
        if (!effects) continue;
        await this.writer.save(write, file, effects, context);
        moved++;
      }
      return moved;
    });
  }

  private targetOf(write: Write, actor: Actor, command: Command, upload?: Upload): Promise<Target> {
    const now = this.clock.now();
    return isUnitCommand(command)
      ? unitTarget(write, this.writer, actor, command, now, upload)
      : libraryTarget(write, actor, command, now);
  }

  private async apply(write: Write, sender: Sender, target: Target, ticket: Ticket | undefined): Promise<object> {
    const outcome = await target.apply();
    if (outcome.refusal) return this.refused(write, sender, target, ticket, outcome.refusal, outcome.applied);
    const result = sender.queued ? undefined : outcome.result();
    if (ticket) await this.receipts.save(write, ticket, JSON.stringify({ result } satisfies Receipt));
    if (result) return result;
    const { changes, patch } = await outcome.touched(sender.taskSeq);
    return { changes: packChanges(changes), patch } satisfies Applied;
  }

  /** A phone tries again under a new key, so without this receipt a delayed copy of the request could be applied. */
  private async refused(
    write: Write,
    sender: Sender,
    target: Target,
    ticket: Ticket | undefined,
    { status, body }: Refusal,
    partlyApplied: boolean
  ): Promise<Refusal> {
    const receipt: Receipt = { status, refused: body };
    if (ticket && isJudged(status)) await this.receipts.save(write, ticket, JSON.stringify(receipt), partlyApplied);
    return refusalFor(sender, target, status, body);
  }
}
