import { jobStageOf, stateOf, type Stage, type Unit } from '@ovens/domain';
import { useMemo } from 'react';
import { dotted, Empty, StateTag, Tag } from '@/components/common';
import { byTime, linesOf, ListDetail, ListScreen, section, useIsTab } from '@/components/navigation';
import { TaskScreen } from '@/components/task/TaskScreen';
import { UnitRow } from '@/components/unit';
import { useOpenedUnit, useProfile, useRecords, useUnits } from '@/hooks/useRecords';
import { useWords } from '@/hooks/useWords';

const GROUPS = ['mine', 'awaiting_handover', 'stopped', 'unassigned', 'incoming', 'others'] as const;
type Group = (typeof GROUPS)[number];

/** A job is one oven, at whichever of its two site stages is next. */
function jobOf(unit: Unit, userId: string): { stage: Stage; group: Group } | null {
  const stage = jobStageOf(unit);
  if (!stage) return null;
  const state = stateOf(unit, stage);
  const assigneeId = unit.stages[stage]?.assigneeId;
  if (state === 'stopped' || state === 'awaiting_handover') return { stage, group: state };
  if (assigneeId) return { stage, group: assigneeId === userId ? 'mine' : 'others' };
  return { stage, group: state === 'incoming' ? state : 'unassigned' };
}

/** Nearly every job is on the phone, so only one that would not open in a basement is marked. */
function NotReadyTag({ unitId }: { unitId: string }) {
  const { t } = useWords();
  const { searching } = useOpenedUnit(unitId, () => true);
  const ready = useRecords((_view, engine) => engine.isReadyOffline(unitId));
  if (ready || searching) return null;
  return (
    <Tag tone="warn" icon="cellphone-off">
      {t('jobs.notReady')}
    </Tag>
  );
}

function JobRow({ unit, stage, group }: { unit: Unit; stage: Stage; group: Group }) {
  const { term } = useWords();
  const { id: userId } = useProfile();
  const state = stateOf(unit, stage);
  const { assigneeId, assigneeName, since } = unit.stages[stage] ?? {};
  const colleague = assigneeId !== userId && assigneeName;
  return (
    <UnitRow unit={unit} stage={stage} facts={[unit.site, dotted(term('stage', stage), colleague)]} since={since}>
      {state !== 'pending' && state !== group && <StateTag state={state} />}
      <NotReadyTag unitId={unit.id} />
    </UnitRow>
  );
}

function JobList() {
  const { t } = useWords();
  const { id: userId } = useProfile();
  const units = useUnits();
  const lines = useMemo(() => {
    const jobs = units
      .flatMap((unit) => {
        const job = jobOf(unit, userId);
        return job ? [{ ...job, unit, id: unit.id }] : [];
      })
      .sort(byTime(({ unit }) => unit.stages.installation?.since));
    return GROUPS.flatMap((name) =>
      section(
        t(`jobs.${name}`),
        jobs.filter(({ group }) => group === name),
        (job) => <JobRow {...job} />
      )
    );
  }, [t, units, userId]);
  return (
    <ListScreen
      dense
      root={useIsTab('jobs')}
      title={t('jobs.title')}
      {...linesOf(lines)}
      empty={<Empty icon="toolbox-outline" message={t('jobs.none')} />}
    />
  );
}

export const JobsScreen = () => (
  <ListDetail wideDetail detail={<TaskScreen />}>
    <JobList />
  </ListDetail>
);
