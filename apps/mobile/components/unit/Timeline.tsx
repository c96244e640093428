import {
  canOpen,
  isStaff,
  seesStanding,
  STAGES,
  stagesOf,
  stateOf,
  taskIdOf,
  type Standing,
  type Unit
} from '@ovens/domain';
import { router } from 'expo-router';
import { dotted, Entry, Section, StateTag } from '@/components/common';
import { STAGE_ICON } from '@/constants/states';
import { useProfile } from '@/hooks/useRecords';
import { useWords } from '@/hooks/useWords';

/** Each stage with who finished it and when or, while it is open, since when it has waited and who has it. */
export function Timeline({ unit }: { unit: Unit }) {
  const { t, term, time } = useWords();
  const profile = useProfile();
  const stages = isStaff(profile) ? STAGES.filter((stage) => seesStanding(profile, stage)) : stagesOf(profile);
  const detailOf = ({ reach, status, finished, since, assigneeName }: Standing) => {
    if (finished)
      return dotted(finished.by && t('units.finishedBy', { name: finished.by.name }), time(finished.doneAt));
    if (reach !== 'reached' || status === 'approved') return null;
    return dotted(t('units.queuedSince', { time: time(since) }), assigneeName);
  };
  return (
    <Section title={t('units.timeline')}>
      {stages.map((stage) => {
        const standing = unit.stages[stage];
        const open = () => router.push(`/task/${taskIdOf(unit.id, stage)}`);
        return (
          <Entry
            key={stage}
            icon={STAGE_ICON[stage]}
            title={term('stage', stage)}
            detail={standing && detailOf(standing)}
            trailing={<StateTag state={stateOf(unit, stage)} />}
            onPress={standing && canOpen(profile, unit, stage) ? open : undefined}
          />
        );
      })}
    </Section>
  );
}
