import type { Day } from '@ovens/domain';
import { Fact } from '@/components/common';
import { useRecords } from '@/hooks/useRecords';
import { useWords } from '@/hooks/useWords';

/** The warranty's last day, and whom to call. With no warranty it draws nothing. */
export function WarrantyLine({ endsOn }: { endsOn: Day | null | undefined }) {
  const { t, day } = useWords();
  const phone = useRecords((view) => view.list('settings')[0]?.servicePhone);
  if (!endsOn) return null;
  return (
    <Fact label={t('signing.warranty')}>
      {[t('signing.until', { day: day(endsOn) }), phone && t('signing.service', { phone })].filter(Boolean).join('\n')}
    </Fact>
  );
}
