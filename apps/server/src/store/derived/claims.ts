import { addAmounts, amountText, identityKey, type ClaimTotal } from '@ovens/domain';
import type { Db } from '../../shared/database/schema';
import type { Derivation } from './derivation';

/** What the carrier report reads of the claims that have been filed. */
export const claims: Derivation = {
  tables: ['claims'],
  readsNoTask: true,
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
  const sums = new Map<string, ClaimTotal & { carrierKey: string }>();
  const rows = db.selectFrom('claims').select(['carrierKey', 'currency', 'claimed', 'recovered']);
  for (const row of await rows.execute()) {
    const key = `${row.currency} ${row.carrierKey}`;
    const { claimed = '0', recovered = '0' } = sums.get(key) ?? {};
    sums.set(key, {
      ...row,
      claimed: addAmounts(claimed, row.claimed),
      recovered: addAmounts(recovered, row.recovered)
    });
  }
  const byCarrier = new Map<string, ClaimTotal[]>();
  const byCurrency = [...sums.values()].sort((a, b) => a.currency.localeCompare(b.currency, 'en'));
  for (const { carrierKey, currency, claimed, recovered } of byCurrency) {
    const total = { currency, claimed: amountText(claimed, currency), recovered: amountText(recovered, currency) };
    byCarrier.set(carrierKey, [...(byCarrier.get(carrierKey) ?? []), total]);
  }
  return byCarrier;
}
