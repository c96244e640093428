import { jobStageOf, stateOf, type Stage, type Unit } from '@ovens/domain';
import { useMemo } from 'react';
import { Empty, Tag } from '@/components/common';
import { byTime, linesOf, ListScreen, section, useIsTab } from '@/components/navigation';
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

function ReadyOffline({ unitId }: { unitId: string }) {
  const { t } = useWords();
  useOpenedUnit(unitId, () => true);
  const ready = useRecords((_view, engine) => engine.isReadyOffline(unitId));
  return (
    ready && (
      <Tag tone="good" icon="cellphone-check">
        {t('jobs.ready')}
      </Tag>
    )
  );
}

export function JobsScreen() {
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
        ({ unit, stage }) => (
          <UnitRow named unit={unit} stage={stage}>
            <ReadyOffline unitId={unit.id} />
          </UnitRow>
        )
      )
    );
  }, [t, units, userId]);
  return (
    <ListScreen
      root={useIsTab('jobs')}
      title={t('jobs.title')}
      {...linesOf(lines)}
      empty={<Empty icon="toolbox-outline" message={t('jobs.none')} />}
    />
  );
}
