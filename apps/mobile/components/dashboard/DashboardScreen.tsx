import { isStaff, myStages, stagesOf, type Profile, type Unit } from '@ovens/domain';
import { useMemo } from 'react';
import { Callout, Empty, Heading, IconButton, Row } from '@/components/common';
import { deliveryLines } from '@/components/delivery/deliveryLines';
import { byTime, linesOf, ListScreen, section, type Line } from '@/components/navigation';
import { useScanToOpen } from '@/components/scan';
import { Setbacks } from '@/components/sync';
import { UnitRow } from '@/components/unit';
import { useProfile, useRecords, useUnits } from '@/hooks/useRecords';
import { useWords } from '@/hooks/useWords';
import { StageCard } from './StageCard';

function myQueue(title: string, profile: Profile, units: readonly Unit[]): Line[] {
  const tasks = units.flatMap((unit) =>
    myStages(profile, unit).map((stage) => ({ id: `${unit.id}/${stage}`, unit, stage }))
  );
  tasks.sort(byTime(({ unit, stage }) => unit.stages[stage]?.since));
  return section(title, tasks, ({ unit, stage }) => (
    <UnitRow unit={unit} stage={stage} named={stagesOf(profile).length > 1} />
  ));
}

export function DashboardScreen() {
  const words = useWords();
  const { t, term } = words;
  const profile = useProfile();
  const units = useUnits();
  const counts = useRecords((view) => view.counts());
  const scanner = useScanToOpen();
  const staff = isStaff(profile);
  const lines = useMemo(
    () => (staff ? myQueue(words.t('dashboard.myQueue'), profile, units) : deliveryLines(units, words, true)),
    [profile, staff, units, words]
  );
  const cards = counts
    .filter(({ stage }) => stage !== 'commissioning')
    .map((first) => [
      first,
      ...counts.filter(({ stage }) => first.stage === 'installation' && stage === 'commissioning')
    ]);

  return (
    <ListScreen
      root
      title={t('tabs.index')}
      subtitle={`${profile.name} · ${term('role', profile.role ?? 'admin')}`}
      actions={<IconButton icon="qrcode-scan" label={t('scan.title')} onPress={scanner.scan} />}
      footer={scanner.sheet}
      {...linesOf(lines)}
      empty={
        <>
          <Heading>{t('dashboard.myQueue')}</Heading>
          <Empty icon="tray" message={t('queue.none')} />
        </>
      }
    >
      <Setbacks />
      {!counts.length && <Callout tone="warn" title={t('dashboard.noDealer')} />}
      <Row wrap style={{ alignItems: 'flex-start' }}>
        {cards.map((charts) => (
          <StageCard key={charts[0]?.stage} charts={charts} />
        ))}
      </Row>
    </ListScreen>
  );
}
