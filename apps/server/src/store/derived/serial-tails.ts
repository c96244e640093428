import { searchKey, type Unit } from '@ovens/domain';
import type { Schema } from '../../shared/database/schema';
import { dealerKeyOf } from '../units.repository';
import type { Derivation } from './derivation';

function tailsOf(unit: Unit): Schema['serialTails'][] {
  const key = searchKey(unit.serial);
  return [...key.matchAll(/./gsu)].map(({ index }) => {
    const tail = key.slice(index);
    let shortest = 1;
    while (shortest <= tail.length && key.indexOf(tail.slice(0, shortest)) < index) shortest++;
    return { tail, shortest, unitId: unit.id, dealerKey: dealerKeyOf(unit) };
  });
}

/** What a search by any part of a serial reads. */
export const serialTails: Derivation = {
  tables: ['serialTails'],
  async follow(db, before, after) {
    if (before?.unit.serial === after?.unit.serial && before?.unit.dealerId === after?.unit.dealerId) return;
    if (before) {
      const tails = tailsOf(before.unit).map(({ tail }) => tail);
      await db.deleteFrom('serialTails').where('tail', 'in', tails).where('unitId', '=', before.unit.id).execute();
    }
    if (after) await db.insertInto('serialTails').values(tailsOf(after.unit)).execute();
  }
};
