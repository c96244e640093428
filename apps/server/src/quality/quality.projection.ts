import {
  dayOf,
  identityKey,
  inspectedShipments,
  instrumentsIn,
  isFailing,
  isFirstAttempt,
  LIMITS,
  weekOf,
  yieldOf,
  type Attempt,
  type Task,
  type TestedUnit,
  type Unit
} from '@ovens/domain';
import type { Projection } from '../commands/unit-writer';
import { readSettings } from '../settings/settings.repository';
import type { Write } from '../shared/database/database';
import { prepared } from '../shared/database/prepared';
import type { Db, Schema } from '../shared/database/schema';
import { addToTally } from './tallies';

const insertTest = prepared((db, row: Schema['tests']) => db.insertInto('tests').values(row));
const insertMark = prepared((db, row: Schema['testMarks']) => db.insertInto('testMarks').values(row));
const insertReading = prepared((db, row: Schema['readings']) => db.insertInto('readings').values(row));

async function recordChecks(db: Db, seq: number, modelKey: string, { items }: Attempt): Promise<void> {
  for (const item of items) {
    const { key, label, value, min = null, max = null, unit = null } = item;
    if (isFailing(item)) {
      await insertMark(db, { kind: 'failed', mark: key, seq });
      await addToTally(db, { kind: 'failed', key, label, total: 1 });
    }
    if (item.kind === 'number' && value !== null) {
      await insertReading(db, {
        checkKey: key,
        seq,
        modelKey,
        value,
        min,
        max,
        unit,
        outOfRange: Number(item.outOfRange)
      });
      await addToTally(db, { kind: 'reading', key, label, unit, total: 1 });
    }
  }
  // A word longer than any search could never be found.
  const instruments = instrumentsIn(items).filter(({ length }) => length <= LIMITS.line);
  for (const mark of instruments) await insertMark(db, { kind: 'instrument', mark, seq });
}

/** A unit's serial and model are locked from its first verdict, and it can no longer be deleted, so rows never change. */
async function recordVerdict(write: Write, { id, serial, model }: Unit, attempt: Attempt): Promise<void> {
  const { db } = write;
  const { number, result, by, at } = attempt;
  if (!result) return;
  const seq = write.nextSeq();
  const modelKey = identityKey(model);
  const week = isFirstAttempt(attempt) ? weekOf(dayOf(at, (await readSettings(db)).timeZone)) : null;
  const test: TestedUnit = { unitId: id, serial, model, attempt: number, result, by, at };
  await insertTest(db, { seq, firstWeek: week, firstModelKey: week && modelKey, doc: JSON.stringify(test) });
  await recordChecks(db, seq, modelKey, attempt);
  if (!week) return;
  const { tested: total, passedFirstTime: hits } = yieldOf(attempt);
  await addToTally(db, { kind: 'week', key: week, label: week, total, hits });
  await addToTally(db, { kind: 'model', key: modelKey, label: model, total, hits });
}

async function countShipments(db: Db, before: Task | undefined, after: Task): Promise<void> {
  const [was, now] = [before ? inspectedShipments(before) : [], inspectedShipments(after)];
  for (const [index, shipment] of now.entries()) {
    const { carrier, damaged } = shipment;
    // A shipment's carrier is fixed by the time that it is inspected, and damage once reported stays.
    const [total, hits] = [Number(!was[index]), Number(damaged && !was[index]?.damaged)];
    if (total || hits)
      await addToTally(db, { kind: 'carrier', key: identityKey(carrier), label: carrier, total, hits });
  }
}

export const projectQuality: Projection = async (write, before, after) => {
  if (!after) return;
  const { production, shipping } = after.tasks;
  for (const attempt of production?.attempts.slice(before?.tasks.production?.attempts.length) ?? []) {
    await recordVerdict(write, after.unit, attempt);
  }
  if (shipping) await countShipments(write.db, before?.tasks.shipping, shipping);
};
