import { useMemo } from 'react';
import { CarrierTotals } from '@/components/claim';
import { Card, Empty, IconButton, RemoteState, Sheet, Stack, useSheet } from '@/components/common';
import { linesOf, ListDetail, ListScreen, useIsTab } from '@/components/navigation';
import { BarRow } from '@/components/quality/BarRow';
import { TaskScreen } from '@/components/task/TaskScreen';
import { useUnits } from '@/hooks/useRecords';
import { useRemote } from '@/hooks/useRemote';
import { useWords } from '@/hooks/useWords';
import { reportService } from '@/service/resources';
import { deliveryLines } from './deliveryLines';
import { ExportDeliveries } from './ExportDeliveries';

/** Which carriers damage ovens. Above the list, a factory with many carriers would have to scroll to its work. */
function CarriersSheet({ onClose }: { onClose(): void }) {
  const { t } = useWords();
  const carriers = useRemote(['carriers'], reportService.carriers);
  return (
    <Sheet title={t('deliveries.byCarrier')} onClose={onClose}>
      {carriers.data?.items.map(({ carrier, damaged, inspected, claims }) => (
        <Card key={carrier}>
          <Stack gap="xs">
            <BarRow
              label={carrier}
              figure={t('deliveries.damagedOf', { damaged, inspected })}
              share={damaged / inspected}
              tone="bad"
            />
            <CarrierTotals totals={claims} />
          </Stack>
        </Card>
      ))}
      {carriers.data?.items.length === 0 && <Empty icon="truck-outline" message={t('deliveries.noneInspected')} />}
      <RemoteState query={carriers} />
    </Sheet>
  );
}

/** For the factory: what has not been inspected, by age. */
function DeliveryList() {
  const words = useWords();
  const { t } = words;
  const units = useUnits();
  const lines = useMemo(() => deliveryLines(units, words, false), [units, words]);
  const sheet = useSheet();
  return (
    <ListScreen
      dense
      root={useIsTab('deliveries')}
      title={t('tabs.deliveries')}
      actions={
        <>
          <IconButton icon="chart-box-outline" label={t('deliveries.byCarrier')} onPress={() => sheet.show(true)} />
          <ExportDeliveries />
        </>
      }
      footer={sheet.shown && <CarriersSheet onClose={sheet.close} />}
      {...linesOf(lines)}
      empty={<Empty icon="truck-outline" message={t('deliveries.none')} />}
    />
  );
}

export const DeliveriesScreen = () => (
  <ListDetail detail={<TaskScreen />}>
    <DeliveryList />
  </ListDetail>
);
