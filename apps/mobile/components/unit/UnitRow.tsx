import { STAGES, stateOf, taskIdOf, type Stage, type Unit } from '@ovens/domain';
import { router, type Href } from 'expo-router';
import type { ReactNode } from 'react';
import { dotted, Entry, StateTag, Tag } from '@/components/common';
import { WaitingTag } from '@/components/sync';
import { useProfile } from '@/hooks/useRecords';
import { useWords } from '@/hooks/useWords';

export function HeldTag() {
  const { t } = useWords();
  return (
    <Tag tone="bad" icon="hand-back-right">
      {t('holds.held')}
    </Tag>
  );
}

export const useUnitLine = () => {
  const { term } = useWords();
  return (unit: Unit) => dotted(unit.model, unit.fuel && term('fuel', unit.fuel), unit.customer);
};

interface UnitRowProps {
  unit: Unit;
  /** With a stage, the row is that task's. Without, it is the unit's, and says where the unit stands. */
  stage?: Stage;
  /** Names the stage, for a list that holds several. */
  named?: boolean;
  /** Leaves out the state, for a row whose children describe it better. */
  plain?: boolean;
  since?: string | null;
  to?: Href;
  children?: ReactNode;
}

export function UnitRow({ unit, stage, named = !stage, plain, since, to, children }: UnitRowProps) {
  const { term, age } = useWords();
  const line = useUnitLine();
  const shown = stage ?? STAGES.findLast((candidate) => unit.stages[candidate]?.reach === 'reached');
  const standing = shown && unit.stages[shown];
  const { id: userId } = useProfile();
  const assignee = standing?.assigneeId !== userId && standing?.assigneeName;
  const from = since ?? standing?.since;
  return (
    <Entry
      mono
      title={unit.serial}
      trailing={shown && !plain && <StateTag state={stateOf(unit, shown)} />}
      detail={dotted(from && age(from), named && shown && term('stage', shown), line(unit), stage && assignee)}
      onPress={() => router.push(to ?? (stage ? `/task/${taskIdOf(unit.id, stage)}` : `/unit/${unit.id}`))}
    >
      {unit.holds.length > 0 && <HeldTag />}
      <WaitingTag lane={unit.id} />
      {children}
    </Entry>
  );
}
