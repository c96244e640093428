import type { PaymentStatus } from '@ovens/domain';
import { Tag } from '@/components/common';
import { useWords } from '@/hooks/useWords';

const PAYMENT_LOOK = {
  pending: { tone: 'warn', icon: 'cash-clock' },
  verified: { tone: 'good', icon: 'cash-check' },
  rejected: { tone: 'bad', icon: 'cash-remove' }
} as const;

export function PaymentTag({ status }: { status: PaymentStatus }) {
  const { t } = useWords();
  return <Tag {...PAYMENT_LOOK[status]}>{t(`payment.${status}`)}</Tag>;
}
