import { passagesOf, type UnitFile } from '@ovens/domain';
import type { Derivation } from './derivation';

function loadIdsIn(file: UnitFile | null): string[] {
  const shipping = file?.tasks.shipping;
  return shipping ? [...new Set(passagesOf(file.unit, shipping).map(({ id }) => id))] : [];
}

/** Which ovens are, or were, on each load. */
export const loads: Derivation = {
  tables: ['loads'],
  async follow(db, before, after) {
    const unitId = (after ?? before)?.unit.id;
    if (!unitId) return;
    const [was, now] = [loadIdsIn(before), loadIdsIn(after)];
    for (const loadId of was.filter((id) => !now.includes(id))) {
      await db.deleteFrom('loads').where('loadId', '=', loadId).where('unitId', '=', unitId).execute();
    }
    for (const loadId of now.filter((id) => !was.includes(id))) {
      await db.insertInto('loads').values({ loadId, unitId }).execute();
    }
  }
};
