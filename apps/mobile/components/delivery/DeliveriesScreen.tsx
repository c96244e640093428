import { useMemo } from 'react';
import { CarrierTotals } from '@/components/claim';
import { Card, Empty, Heading, RemoteState, Stack } from '@/components/common';
import { linesOf, ListDetail, ListScreen, useIsTab } from '@/components/navigation';
import { BarRow } from '@/components/quality/BarRow';
import { TaskScreen } from '@/components/task/TaskScreen';
import { useUnits } from '@/hooks/useRecords';
import { useRemote } from '@/hooks/useRemote';
import { useWords } from '@/hooks/useWords';
import { reportService } from '@/service/resources';
import { deliveryLines } from './deliveryLines';
import { ExportDeliveries } from './ExportDeliveries';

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
      actions={<ExportDeliveries />}
      {...linesOf(lines)}
      empty={<Empty icon="truck-outline" message={t('deliveries.none')} />}
    >
      {Boolean(carriers.data?.items.length) && (
        <>
          <Heading>{t('deliveries.byCarrier')}</Heading>
          <Card>
            {carriers.data?.items.map(({ carrier, damaged, inspected, claims }) => (
              <Stack key={carrier} gap="xs">
                <BarRow
                  label={carrier}
                  figure={t('deliveries.damagedOf', { damaged, inspected })}
                  share={damaged / inspected}
                  tone="bad"
                />
                <CarrierTotals totals={claims} />
              </Stack>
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
