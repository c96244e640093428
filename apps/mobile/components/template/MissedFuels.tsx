import { fuelsThatMiss, type Variant } from '@ovens/domain';
import { Callout } from '@/components/common';
import { useRecords } from '@/hooks/useRecords';
import { useWords } from '@/hooks/useWords';

/** The fuels whose ovens never get this variant, in words. Empty if there are none. */
export function useMissedFuels(variant: Variant): string {
  const { term } = useWords();
  const fuels = useRecords((view) => fuelsThatMiss(view.list('template'), variant));
  return fuels.map((fuel) => term('fuel', fuel)).join(', ');
}

export function MissedFuels({ variant }: { variant: Variant }) {
  const { t } = useWords();
  const fuels = useMissedFuels(variant);
  return fuels ? (
    <Callout tone="warn" title={t('templates.missed')} body={t('templates.missedBody', { fuels })} />
  ) : null;
}
