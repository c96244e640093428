import type { ClaimTotal } from '@ovens/domain';
import { Muted } from '@/components/common';
import { useWords } from '@/hooks/useWords';
import { sayMoney } from './money';

/** One line a currency, since sums in different currencies cannot be added. */
export function CarrierTotals({ totals }: { totals: ClaimTotal[] }) {
  const words = useWords();
  return totals.map(({ currency, claimed, recovered }) => (
    <Muted key={currency}>
      {words.t('claim.totals', {
        claimed: sayMoney(words, claimed, currency),
        recovered: sayMoney(words, recovered, currency)
      })}
    </Muted>
  ));
}
