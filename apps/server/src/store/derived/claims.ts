import { addAmounts, amountText, identityKey, type ClaimTotal } from '@ovens/domain';
import type { Db } from '../../shared/database/schema';
import type { Derivation } from './derivation';

/** What the carrier report reads of the claims that have been filed. */
export const claims: Derivation = {
  tables: ['claims'],
  async follow(db, before, after) {
    const changed = after?.unit.damageCases.filter((damage) => !before?.unit.damageCases.includes(damage)) ?? [];
    for (const { id, carrier = '', filedOn, amount, currency, recovered } of changed) {
      await db.deleteFrom('claims').where('id', '=', id).execute();
      if (!filedOn || !amount || !currency) continue;
      const row = { id, carrierKey: identityKey(carrier), currency, claimed: amount, recovered: recovered ?? '0' };
      await db.insertInto('claims').values(row).execute();
    }
  }
};

/** By the carrier's `identityKey`, one total for each currency. */
export async function claimTotals(db: Db): Promise<Map<string, ClaimTotal[]>> {
  const byCarrier = new Map<string, ClaimTotal[]>();
  for (const row of await db.selectFrom('claims').selectAll().orderBy('currency').execute()) {
    const { carrierKey, currency } = row;
    const totals = byCarrier.get(carrierKey) ?? [];
    const sum = (field: 'claimed' | 'recovered') =>
      amountText(addAmounts(totals.find((total) => total.currency === currency)?.[field] ?? '0', row[field]), currency);
    const others = totals.filter((total) => total.currency !== currency);
    byCarrier.set(carrierKey, [...others, { currency, claimed: sum('claimed'), recovered: sum('recovered') }]);
  }
  return byCarrier;
}
