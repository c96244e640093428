import { awaitedLoads, isAwaited, loadIdOf, type Inspection, type Load, type Task, type Unit } from '@ovens/domain';
import { router } from 'expo-router';
import { useMemo } from 'react';
import { Button, dotted, Entry, Tag } from '@/components/common';
import { RecordRow } from '@/components/navigation';
import { useUnits } from '@/hooks/useRecords';
import { useWords } from '@/hooks/useWords';
import { documentService } from '@/service/resources';

/** A load in a list of deliveries. */
export function LoadRow({ load, namesDealer }: { load: Load; namesDealer: boolean }) {
  const { t } = useWords();
  const [awaited, total] = [load.units.filter(isAwaited).length, load.units.length];
  return (
    <RecordRow
      mono
      href={`/load/${load.id}`}
      title={load.trackingNo}
      facts={[load.carrier, namesDealer && load.dealerId, null]}
      status={
        <Tag tone="info" icon="truck-outline">
          {awaited < total ? t('load.awaited', { awaited, total }) : t('load.ovens', { count: total })}
        </Tag>
      }
    />
  );
}

/** Leads from one oven's report to its load, while others on that load are awaited too. */
export function LoadLink({ unit }: { unit: Unit }) {
  const { t } = useWords();
  const units = useUnits();
  const load = useMemo(
    () => awaitedLoads(units).find((each) => each.units.some(({ id }) => id === unit.id)),
    [unit.id, units]
  );
  const awaited = load?.units.filter(isAwaited).length ?? 0;
  if (!load || !isAwaited(unit) || awaited < 2) return null;
  return (
    <Entry
      icon="truck-outline"
      title={t('load.whole')}
      detail={dotted(load.trackingNo, t('load.ovens', { count: awaited }))}
      onPress={() => router.dismissTo(`/load/${load.id}`)}
    />
  );
}

/** The load's PDF, for a report that was given with a load. */
export function LoadPdfButton({ task, inspection }: { task: Task; inspection: Inspection }) {
  const { t } = useWords();
  const { shipment } =
    [task, ...task.attempts].find(({ inspections }) => inspections?.some(({ id }) => id === inspection.id)) ?? {};
  if (!inspection.groupId || !shipment) return null;
  const open = () => documentService.load(loadIdOf(inspection.dealerId, shipment), shipment.trackingNo);
  return <Button grow icon="file-pdf-box" label={t('load.pdf')} onPress={open} />;
}
