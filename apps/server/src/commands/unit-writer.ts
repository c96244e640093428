import { Injectable } from '@nestjs/common';
import {
  attachmentsOf,
  canOpen,
  canSeeUnit,
  partIdsOf,
  patchBetween,
  recipeWithModel,
  refuse,
  sameName,
  serialTaken,
  tasksIn,
  type Context,
  type Effects,
  type TaskPatch,
  type Unit,
  type UnitFile
} from '@ovens/domain';
import { followUnit } from '../store/derived';
import { countsMovedBy } from '../store/derived/counts';
import { deliverNotices, withdrawNotifications } from '../store/notifications.repository';
import { deleteRecipesOf, recipesOf, saveRecipe } from '../store/recipes.repository';
import type { Write } from '../shared/database/database';
import { topic } from '../shared/events/topics';
import { recordRemoval } from '../store/removals.repository';
import { markHeld, savePatchedTask, saveTask } from '../store/tasks.repository';
import { appendHistory } from '../store/history.repository';
import { isIdReserved } from '../store/imports.repository';
import { findPart, insertPart } from '../store/parts.repository';
import { dealerKeyOf, deleteUnit, isSerialTaken, saveUnit, type StoredFile } from '../store/units.repository';

export interface Saved {
  /** The new counter value of each record that was written, by id. */
  seqs: Record<string, number>;
  /** One for each task whose change can be told without sending it whole. */
  patches: TaskPatch[];
  countsMoved: boolean;
}

const isHeld = (unit: Unit) => unit.holds.length > 0;

/** Saves what the rulebook did to one unit, with everything that follows from it. */
@Injectable()
export class UnitWriter {
  /** @param fileKey where the image is, if the command added a photo. */
  async save(
    write: Write,
    before: StoredFile | null,
    effects: Effects,
    context: Context,
    fileKey?: string
  ): Promise<Saved> {
    const { file: after, events, notices } = effects;
    const { seqs, patches } = after ? await this.saveRecords(write, before, after) : { seqs: {}, patches: [] };
    if (after) await this.saveParts(write, before, after, fileKey);
    if (before) await this.takeFromSight(write, before.unit, after?.unit, context);
    if (before && after && before.unit.model !== after.unit.model) await this.followModel(write, after.unit, context);
    await appendHistory(write, events);
    await deliverNotices(write, notices, context.actor, context.now);
    await followUnit(write.db, before, after);
    return { seqs, patches, countsMoved: countsMovedBy(before?.unit, after?.unit).length > 0 };
  }

  private async saveRecords(write: Write, before: StoredFile | null, after: UnitFile) {
    const { unit } = after;
    const dealerKey = dealerKeyOf(unit);
    const dealer = dealerKey ? [topic.dealer(dealerKey)] : [];
    const seqs: Saved['seqs'] = {};
    if (unit !== before?.unit) {
      const renamed = !before || !sameName(before.unit.serial, unit.serial);
      if (renamed && (await isSerialTaken(write.db, unit.serial))) throw serialTaken(unit.serial);
      if (!before && (await isIdReserved(write.db, unit.id))) throw refuse('id_taken');
      seqs[unit.id] = await saveUnit(write, before?.unit, unit);
      write.poke(topic.staff, ...dealer);
    }

    // A task that changes hands is written anew, so that it outranks any removal that its new dealer once had.
    const changedHands = before && dealerKeyOf(before.unit) !== dealerKey;
    const changed = tasksIn(after).filter((task) => changedHands || task !== before?.tasks[task.stage]);
    const patches: TaskPatch[] = [];
    for (const task of changed) {
      const was = before?.tasks[task.stage];
      const seq = write.nextSeq();
      seqs[task.id] = seq;
      const patch = was && patchBetween(was, task, { seq, after: before?.seqs[task.id] ?? 0 });
      const isPatchedAlone = patch && unit === before?.unit;
      if (isPatchedAlone) await savePatchedTask(write.db, unit, task, seq);
      else await saveTask(write.db, was && before?.unit, unit, task, seq);
      if (patch) patches.push(patch);
      // A patch alone brings a phone up to date only if nothing else of the unit changed.
      if (isPatchedAlone && changed.length === 1) write.share({ stage: task.stage, patch });
      else write.poke(topic.stage(task.stage));
      if (canOpen({ role: 'dealer', dealerId: unit.dealerId }, unit, task.stage)) write.poke(...dealer);
    }
    if (before && isHeld(before.unit) !== isHeld(unit)) await markHeld(write.db, unit);
    return { seqs, patches };
  }

  private async saveParts({ db }: Write, before: UnitFile | null, after: UnitFile, fileKey?: string): Promise<void> {
    const known = new Set(before ? partIdsOf(before) : []);
    const present = partIdsOf(after);
    for (const id of present.filter((part) => !known.has(part))) {
      const holdsNews = after.unit.holds.some((hold) => hold.id === id && hold.source === 'late');
      if (await findPart(db, id)) {
        // A quiet hold that lifted itself leaves its row, and the same news may come again. It is never refused.
        if (holdsNews) continue;
        throw refuse('id_taken');
      }
      const stage = tasksIn(after).find((task) => attachmentsOf(task).some((photo) => photo.id === id))?.stage ?? null;
      await insertPart(db, { id, unitId: after.unit.id, stage, fileKey: (stage && fileKey) ?? null });
    }
  }

  private async followModel(write: Write, { id, model }: Unit, context: Context): Promise<void> {
    for (const recipe of await recipesOf(write.db, id)) {
      await saveRecipe(write, recipe.id, recipeWithModel(recipe, model, context));
    }
  }

  /** A unit that was deleted, or moved to another dealer, leaves those who can no longer see it. */
  private async takeFromSight(write: Write, before: Unit, after: Unit | undefined, { now }: Context): Promise<void> {
    const dealerKey = dealerKeyOf(before);
    const leftDealer = dealerKey !== null && dealerKey !== dealerKeyOf(after);
    if (after && !leftDealer) return;
    if (leftDealer) await recordRemoval(write, topic.dealer(dealerKey), 'unit', before.id);
    await withdrawNotifications(write, before.id, (reader) => after !== undefined && canSeeUnit(reader, after));
    if (after) return;
    await deleteUnit(write.db, before, now);
    await deleteRecipesOf(write, before.id);
    await recordRemoval(write, topic.staff, 'unit', before.id);
  }
}
