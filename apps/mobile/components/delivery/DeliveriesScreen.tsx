import { useMemo } from 'react';
import { Card, Empty, Heading, RemoteState } from '@/components/common';
import { linesOf, ListDetail, ListScreen, useIsTab } from '@/components/navigation';
import { BarRow } from '@/components/quality/BarRow';
import { TaskScreen } from '@/components/task/TaskScreen';
import { useUnits } from '@/hooks/useRecords';
import { useRemote } from '@/hooks/useRemote';
import { useWords } from '@/hooks/useWords';
import { reportService } from '@/service/resources';
import { deliveryLines } from './deliveryLines';

/** For the factory: what has not been inspected, by age, and which carriers damage ovens. */
function DeliveryList() {
  const words = useWords();
  const { t } = words;
  const units = useUnits();
  const lines = useMemo(() => deliveryLines(units, words, false), [units, words]);
  const carriers = useRemote(['carriers'], reportService.carriers);
  return (
    <ListScreen
      dense
      root={useIsTab('deliveries')}
      title={t('tabs.deliveries')}
      {...linesOf(lines)}
      empty={<Empty icon="truck-outline" message={t('deliveries.none')} />}
    >
      {Boolean(carriers.data?.items.length) && (
        <>
          <Heading>{t('deliveries.byCarrier')}</Heading>
          <Card>
            {carriers.data?.items.map(({ carrier, damaged, inspected }) => (
              <BarRow
                key={carrier}
                label={carrier}
                figure={t('deliveries.damagedOf', { damaged, inspected })}
                share={damaged / inspected}
                tone="bad"
              />
            ))}
          </Card>
        </>
      )}
      {!carriers.data && <RemoteState query={carriers} />}
    </ListScreen>
  );
}

export const DeliveriesScreen = () => (
  <ListDetail detail={<TaskScreen />}>
    <DeliveryList />
  </ListDetail>
);
