// The tables that a search by any part of a text reads.
import { SEARCH_FIELDS, searchedText, type SearchField, type Unit } from '@ovens/domain';
import type { Schema } from '../../shared/database/schema';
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
