import {
  dayOf,
  identityKey,
  inspectedShipments,
  isFailing,
  isFirstAttempt,
  keysFinding,
  LIMITS,
  measuresOf,
  tagsIn,
  weekOf,
  yieldOf,
  type Attempt,
  type Instant,
  type Task,
  type TestedUnit,
  type Unit
} from '@ovens/domain';
import type { Db } from '../../shared/database/schema';
import { TESTS_A_MILLISECOND } from '../../shared/database/quality-tables';
import { readSettings } from '../settings.repository';
import type { Derivation } from './derivation';
import { addToTally } from './tallies';

/** Tests sort by the time of their verdict, so that a rebuild lists them in the same order. */
async function testNumberAt(db: Db, at: Instant): Promise<number> {
  const first = Date.parse(at) * TESTS_A_MILLISECOND;
  const taken = await db
    .selectFrom('tests')
    .select('seq')
    .where('seq', '>=', first)
    .where('seq', '<', first + TESTS_A_MILLISECOND)
    .execute();
  return first + taken.length;
}

async function recordChecks(db: Db, seq: number, modelKey: string, { items }: Attempt): Promise<void> {
  for (const item of items) {
    if (isFailing(item)) {
      await db.insertInto('testMarks').values({ kind: 'failed', mark: item.key, seq }).execute();
      await addToTally(db, { kind: 'failed', key: item.key, label: item.label, total: 1 });
    }
    for (const { key, label, value, min, max, unit, outOfRange } of measuresOf(item)) {
      const reading = { checkKey: key, seq, modelKey, value, min, max, unit, outOfRange: Number(outOfRange) };
      await db.insertInto('readings').values(reading).execute();
      await addToTally(db, { kind: 'reading', key, label, unit, total: 1 });
    }
  }
  // A word longer than any search could never be found.
  const instruments = items
    .flatMap(tagsIn)
    .flatMap(keysFinding)
    .filter(({ length }) => length <= LIMITS.line);
  for (const mark of new Set(instruments))
    await db.insertInto('testMarks').values({ kind: 'instrument', mark, seq }).execute();
}

/** A unit's serial and model are locked from its first verdict, and it can no longer be deleted, so rows never change. */
async function recordVerdict(db: Db, { id, serial, model }: Unit, attempt: Attempt): Promise<void> {
  const { number, result, by, at } = attempt;
  if (!result) return;
  const seq = await testNumberAt(db, at);
  const modelKey = identityKey(model);
  const week = isFirstAttempt(attempt) ? weekOf(dayOf(at, (await readSettings(db)).timeZone)) : null;
  const test: TestedUnit = { unitId: id, serial, model, attempt: number, result, by, at };
  const row = { seq, firstWeek: week, firstModelKey: week && modelKey, doc: JSON.stringify(test) };
  await db.insertInto('tests').values(row).execute();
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

/** What the quality and carrier reports read. */
export const quality: Derivation = {
  tables: ['tests', 'testMarks', 'readings', 'tallies'],
  async follow(db, before, after) {
    if (!after) return;
    const { production, shipping } = after.tasks;
    for (const attempt of production?.attempts.slice(before?.tasks.production?.attempts.length) ?? []) {
      await recordVerdict(db, after.unit, attempt);
    }
    if (shipping) await countShipments(db, before?.tasks.shipping, shipping);
  }
};
