// The tables that a search by any part of a text reads.
import { SEARCH_FIELDS, searchedText, type Searched, type SearchField, type Unit } from '@ovens/domain';
import type { Db, Schema } from '../../shared/database/schema';
import { inSlices } from '../../shared/limits/slices';
import { cutToTail } from '../unit-lists.repository';
import { dealerKeyOf } from '../units.repository';
import type { Derivation } from './derivation';

type Indexed = Searched & Pick<Unit, 'id'> & Partial<Pick<Unit, 'dealerId'>>;

function tailsOf(unit: Indexed, field: SearchField): Schema['serialTails'][] {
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
  readsNoTask: true,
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
  readsNoTask: true,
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

const ROWS_A_WRITE = 200;
const UNITS_A_TURN = 25;
/** Bounds the memory that very long addresses take. */
const MOST_ROWS_HELD = 100_000;

type Tails = Schema['serialTails'][];
type Insert = (db: Db) => Promise<unknown>;

/** It replaces, because an import that was cut short may have put the same rows in already. */
function insertOf(field: SearchField, rows: Tails): Insert {
  if (field === 'serial') return (db) => db.replaceInto('serialTails').values(rows).execute();
  const details = rows.map((row) => ({ ...row, field: SEARCH_FIELDS.indexOf(field) }));
  return (db) => db.replaceInto('detailTails').values(details).execute();
}

function* insertsOf(field: SearchField, byStart: Map<string, Tails>): Generator<Insert> {
  const rows: Tails = [];
  for (const start of [...byStart.keys()].sort()) {
    for (const row of byStart.get(start) ?? []) {
      if (rows.push(row) === ROWS_A_WRITE) yield insertOf(field, rows.splice(0));
    }
  }
  if (rows.length) yield insertOf(field, rows);
}

/**
 * The rows of many new units, as statements that are each short enough to be a write of its own. Tails that start alike
 * go in together. Unit by unit, every write would touch pages all over the index, and take several times as long.
 */
export async function* tailInserts(units: Indexed[]): AsyncGenerator<Insert> {
  for (const field of SEARCH_FIELDS) {
    const byStart = new Map<string, Tails>();
    let held = 0;
    for await (const some of inSlices(units, UNITS_A_TURN)) {
      for (const row of some.flatMap((unit) => tailsOf(unit, field))) {
        const start = row.tail.slice(0, 3);
        const alike = byStart.get(start) ?? [];
        alike.push(row);
        byStart.set(start, alike);
        held++;
      }
      if (held < MOST_ROWS_HELD) continue;
      yield* insertsOf(field, byStart);
      byStart.clear();
      held = 0;
    }
    yield* insertsOf(field, byStart);
  }
}
