// The tables that a search by any part of a text reads.
import { setImmediate } from 'node:timers/promises';
import { SEARCH_FIELDS, searchedText, type SearchField, type Unit } from '@ovens/domain';
import type { Db, Schema } from '../../shared/database/schema';
import { cutToTail } from '../unit-lists.repository';
import { dealerKeyOf } from '../units.repository';
import type { Derivation } from './derivation';

function tailsOf(unit: Unit, field: SearchField): Schema['serialTails'][] {
  const text = searchedText(unit, field);
  const dealerKey = dealerKeyOf(unit);
  const tails = [...text.matchAll(/./gsu)].map(({ index }) => {
    const tail = field === 'serial' ? text.slice(index) : cutToTail(text.slice(index));
    let shortest = 1;
    while (shortest <= tail.length && text.indexOf(tail.slice(0, shortest)) < index) shortest++;
    return { tail, shortest, unitId: unit.id, dealerKey };
  });
  // A search never starts with a space, and a tail that also comes earlier in its text would never be the one found.
  return tails.filter(({ tail, shortest }) => !tail.startsWith(' ') && shortest <= tail.length);
}

function changed(before: Unit | undefined, after: Unit | undefined, field: SearchField): boolean {
  if (!before || !after) return true;
  if (before === after) return false;
  return before.dealerId !== after.dealerId || searchedText(before, field) !== searchedText(after, field);
}

export const serialTails: Derivation = {
  tables: ['serialTails'],
  async follow(db, before, after) {
    if (!changed(before?.unit, after?.unit, 'serial')) return;
    if (before) {
      const tails = tailsOf(before.unit, 'serial').map(({ tail }) => tail);
      await db.deleteFrom('serialTails').where('tail', 'in', tails).where('unitId', '=', before.unit.id).execute();
    }
    if (after) await db.insertInto('serialTails').values(tailsOf(after.unit, 'serial')).execute();
  }
};

export const detailTails: Derivation = {
  tables: ['detailTails'],
  async follow(db, before, after) {
    const added: Schema['detailTails'][] = [];
    for (const [place, field] of SEARCH_FIELDS.entries()) {
      if (field === 'serial' || !changed(before?.unit, after?.unit, field)) continue;
      const old = before ? tailsOf(before.unit, field).map(({ tail }) => tail) : [];
      if (before && old.length) {
        await db
          .deleteFrom('detailTails')
          .where('field', '=', place)
          .where('tail', 'in', old)
          .where('unitId', '=', before.unit.id)
          .execute();
      }
      if (after) added.push(...tailsOf(after.unit, field).map((row) => ({ ...row, field: place })));
    }
    if (added.length) await db.insertInto('detailTails').values(added).execute();
  }
};

const ROWS_A_WRITE = 1000;
const UNITS_A_TURN = 25;
/** Bounds the memory that very long addresses take. */
const MOST_ROWS_HELD = 100_000;

type Tails = Schema['serialTails'][];
type Insert = (db: Db) => Promise<unknown>;

function* insertsOf(field: SearchField, byStart: Map<string, Tails>): Generator<Insert> {
  const rows = [...byStart.keys()].sort().flatMap((start) => byStart.get(start) ?? []);
  const place = SEARCH_FIELDS.indexOf(field);
  for (let first = 0; first < rows.length; first += ROWS_A_WRITE) {
    const some = rows.slice(first, first + ROWS_A_WRITE);
    yield field === 'serial'
      ? (db) => db.insertInto('serialTails').values(some).execute()
      : (db) =>
          db
            .insertInto('detailTails')
            .values(some.map((row) => ({ ...row, field: place })))
            .execute();
  }
}

/**
 * The rows of many new units, as statements that are each short enough to be a write of its own. Tails that start alike
 * go in together. Unit by unit, every write would touch pages all over the index, and take several times as long.
 */
export async function* tailInserts(units: Unit[]): AsyncGenerator<Insert> {
  for (const field of SEARCH_FIELDS) {
    const byStart = new Map<string, Tails>();
    let held = 0;
    for (const [index, unit] of units.entries()) {
      for (const row of tailsOf(unit, field)) {
        const start = row.tail.slice(0, 3);
        const alike = byStart.get(start) ?? [];
        alike.push(row);
        byStart.set(start, alike);
        held++;
      }
      if (index % UNITS_A_TURN === 0) await setImmediate();
      if (held < MOST_ROWS_HELD && index < units.length - 1) continue;
      yield* insertsOf(field, byStart);
      byStart.clear();
      held = 0;
    }
  }
}
