import { isStaff, myQueue, stagesOf, type Profile, type Unit } from '@ovens/domain';
import { useMemo } from 'react';
import { Callout, Columns, dotted, Empty, Heading, IconButton, Muted } from '@/components/common';
import { deliveryLines } from '@/components/delivery/deliveryLines';
import { ExportDeliveries } from '@/components/delivery/ExportDeliveries';
import { linesOf, ListDetail, ListScreen, type Line } from '@/components/navigation';
import { useScanToOpen } from '@/components/scan';
import { Setbacks } from '@/components/sync';
import { TaskScreen } from '@/components/task/TaskScreen';
import { useProfile, useRecords, useUnits } from '@/hooks/useRecords';
import { useWindowSize } from '@/hooks/useWindowSize';
import { useWords } from '@/hooks/useWords';
import { useQueue } from '@/store/queue';
import { AttentionCard } from './AttentionCard';
import { QueueRow } from './QueueRow';
import { StageChart } from './StageChart';
import { useAttention } from './useAttention';

/** Few enough that the stages and My queue are still on a phone's first screen, and on a wide one as many as stand beside them. */
const MOST_ATTENTION = { narrow: 3, wide: 5 };

/** A fourth button in a phone's app bar would cut the dealer's name short. */
const EXPORT_LINE: Line = { key: 'export', draw: () => <ExportDeliveries inList /> };

function queueLines(units: readonly Unit[], profile: Profile): Line[] {
  const namesStage = stagesOf(profile).length > 1;
  return myQueue(units, profile).map((queued) => ({
    key: queued.unit.id,
    draw: () => <QueueRow {...queued} namesStage={namesStage} />
  }));
}

function Dashboard() {
  const words = useWords();
  const { t, term, count } = words;
  const { wide } = useWindowSize();
  const profile = useProfile();
  const units = useUnits();
  const counts = useRecords((view) => view.counts());
  const loaded = useQueue((queue) => queue.loaded);
  const attention = useAttention();
  const scanner = useScanToOpen();
  const staff = isStaff(profile);
  const lines = useMemo(() => {
    if (staff) return queueLines(units, profile);
    const deliveries = deliveryLines(units, words, true);
    return wide || !deliveries.length ? deliveries : [...deliveries, EXPORT_LINE];
  }, [profile, staff, units, wide, words]);
  const most = wide && counts.length > 2 ? MOST_ATTENTION.wide : MOST_ATTENTION.narrow;

  return (
    <ListScreen
      root
      dense
      title={t('tabs.index')}
      // Beside a phone's buttons there is room for the name alone.
      subtitle={dotted(profile.name, wide && term('role', profile.role ?? 'admin'))}
      actions={
        <>
          {!staff && wide && <ExportDeliveries />}
          <IconButton icon="qrcode-scan" label={t('scan.title')} onPress={scanner.scan} />
        </>
      }
      footer={scanner.sheet}
      {...linesOf(lines)}
      empty={<Empty icon="clipboard-check-outline" message={t('queue.none')} />}
    >
      <Setbacks />
      {!counts.length && <Callout tone="warn" title={t('dashboard.noDealer')} />}
      <Columns level>
        {attention.length > 0 && <AttentionCard all={attention} most={most} />}
        {loaded && counts.length > 0 && <StageChart stages={counts} />}
      </Columns>
      {(staff || !lines.length) && (
        <Heading aside={lines.length > 0 && <Muted>{count(lines.length)}</Muted>}>{t('dashboard.myQueue')}</Heading>
      )}
    </ListScreen>
  );
}

/** A dealer's dashboard is their one list of deliveries, so those open beside it. */
export function DashboardScreen() {
  if (isStaff(useProfile())) return <Dashboard />;
  return (
    <ListDetail detail={<TaskScreen />}>
      <Dashboard />
    </ListDetail>
  );
}
