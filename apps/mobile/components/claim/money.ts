import { amountText } from '@ovens/domain';
import type { Words } from '@/hooks/useWords';

export const sayMoney = ({ decimal }: Words, amount: string | null | undefined, currency: string | null | undefined) =>
  amount && currency ? `${decimal(amountText(amount, currency))} ${currency}` : null;
