import { identityKey, type UnitFile } from '@ovens/domain';
import type { Db } from '../../shared/database/schema';
import type { Derivation } from './derivation';
import { addToTally, talliesOf } from './tallies';

const fuelledModelOf = (file: UnitFile | null) => (file?.unit.fuel ? identityKey(file.unit.model) : null);

/** How many units of each model have a fuel. */
export const fuels: Derivation = {
  tables: ['tallies'],
  readsNoTask: true,
  async follow(db, before, after) {
    const [was, is] = [fuelledModelOf(before), fuelledModelOf(after)];
    if (was === is) return;
    if (was) await addToTally(db, { kind: 'fuelled', key: was, label: '', total: -1 });
    if (is) await addToTally(db, { kind: 'fuelled', key: is, label: '', total: 1 });
  },
  async followNew(db, files) {
    const totals = new Map<string, number>();
    for (const key of files.map(fuelledModelOf)) if (key) totals.set(key, (totals.get(key) ?? 0) + 1);
    for (const [key, total] of totals) await addToTally(db, { kind: 'fuelled', key, label: '', total });
  }
};

export async function readFuelledModels(db: Db): Promise<(model: string) => boolean> {
  const keys = new Set((await talliesOf(db, 'fuelled').execute()).map(({ key }) => key));
  return (model) => keys.has(identityKey(model));
}
