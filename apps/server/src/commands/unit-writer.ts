import { Injectable } from '@nestjs/common';
import {
  attachmentsOf,
  canOpen,
  canSeeUnit,
  partIdsOf,
  refuse,
  sameName,
  serialTaken,
  tasksIn,
  type Context,
  type Effects,
  type Unit,
  type UnitFile
} from '@ovens/domain';
import { followUnit } from '../store/derived';
import { countsMovedBy } from '../store/derived/counts';
import { deliverNotices, withdrawNotifications } from '../store/notifications.repository';
import { deleteRecipesOf } from '../store/recipes.repository';
import type { Write } from '../shared/database/database';
import { topic } from '../shared/events/topics';
import { recordRemoval } from '../store/removals.repository';
import { markHeld, saveTask } from '../store/tasks.repository';
import { appendHistory } from '../store/history.repository';
import { findPart, insertPart } from '../store/parts.repository';
import { dealerKeyOf, deleteUnit, findUnitBySerial, saveUnit } from '../store/units.repository';

export interface Saved {
  /** The new counter value of each record that was written, by id. */
  seqs: Record<string, number>;
  countsMoved: boolean;
}

const isHeld = (unit: Unit) => unit.holds.length > 0;

/** Saves what the rulebook did to one unit, with everything that follows from it. */
@Injectable()
export class UnitWriter {
  /** @param fileKey where the image is, if the command added a photo. */
  async save(
    write: Write,
    before: UnitFile | null,
    effects: Effects,
    context: Context,
    fileKey?: string
  ): Promise<Saved> {
    const { file: after, events, notices } = effects;
    const seqs = after ? await this.saveRecords(write, before, after) : {};
    if (after) await this.saveParts(write, before, after, fileKey);
    if (before) await this.takeFromSight(write, before.unit, after?.unit);
    await appendHistory(write, events);
    await deliverNotices(write, notices, context.actor, context.now);
    await followUnit(write.db, before, after);
    return { seqs, countsMoved: countsMovedBy(before?.unit, after?.unit).length > 0 };
  }

  private async saveRecords(write: Write, before: UnitFile | null, after: UnitFile): Promise<Saved['seqs']> {
    const { unit } = after;
    const dealerKey = dealerKeyOf(unit);
    const dealer = dealerKey ? [topic.dealer(dealerKey)] : [];
    const seqs: Saved['seqs'] = {};
    if (unit !== before?.unit) {
      const renamed = !before || !sameName(before.unit.serial, unit.serial);
      if (renamed && (await findUnitBySerial(write.db, unit.serial))) throw serialTaken(unit.serial);
      seqs[unit.id] = await saveUnit(write, before?.unit, unit);
      write.poke(topic.staff, ...dealer);
    }

    // A task that changes hands is written anew, so that it outranks any removal that its new dealer once had.
    const changedHands = before && dealerKeyOf(before.unit) !== dealerKey;
    for (const task of tasksIn(after)) {
      const was = before?.tasks[task.stage];
      if (task === was && !changedHands) continue;
      seqs[task.id] = await saveTask(write, was && before?.unit, unit, task);
      const dealerOpens = canOpen({ role: 'dealer', dealerId: unit.dealerId }, unit, task.stage);
      write.poke(topic.stage(task.stage), ...(dealerOpens ? dealer : []));
    }
    if (before && isHeld(before.unit) !== isHeld(unit)) await markHeld(write.db, unit);
    return seqs;
  }

  private async saveParts({ db }: Write, before: UnitFile | null, after: UnitFile, fileKey?: string): Promise<void> {
    const known = new Set(before ? partIdsOf(before) : []);
    for (const id of partIdsOf(after).filter((part) => !known.has(part))) {
      if (await findPart(db, id)) throw refuse('id_taken');
      const stage = tasksIn(after).find((task) => attachmentsOf(task).some((photo) => photo.id === id))?.stage ?? null;
      await insertPart(db, { id, unitId: after.unit.id, stage, fileKey: (stage && fileKey) ?? null });
    }
  }

  /** A unit that was deleted, or moved to another dealer, leaves those who can no longer see it. */
  private async takeFromSight(write: Write, before: Unit, after: Unit | undefined): Promise<void> {
    const dealerKey = dealerKeyOf(before);
    const leftDealer = dealerKey !== null && dealerKey !== dealerKeyOf(after);
    if (after && !leftDealer) return;
    if (leftDealer) await recordRemoval(write, topic.dealer(dealerKey), 'unit', before.id);
    await withdrawNotifications(
      write,
      'unitId',
      before.id,
      (reader) => after !== undefined && canSeeUnit(reader, after)
    );
    if (after) return;
    await deleteUnit(write.db, before);
    await deleteRecipesOf(write, before.id);
    await recordRemoval(write, topic.staff, 'unit', before.id);
  }
}
