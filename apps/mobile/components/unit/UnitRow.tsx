import { isHeld, taskIdOf, type Stage, type Unit } from '@ovens/domain';
import type { Href } from 'expo-router';
import type { ReactNode } from 'react';
import { dotted, Tag } from '@/components/common';
import { RecordRow, type RowFact } from '@/components/navigation';
import { WaitingTag } from '@/components/sync';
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
  /** The task that the row opens, beside the list where there is room. */
  stage: Stage;
  facts: [RowFact, RowFact];
  /** When the wait began. */
  since: string | null | undefined;
  /** A screen to open in place of the task. */
  to?: Href;
  /** Tags for what the list's heading does not already say. */
  children?: ReactNode;
}

/** An oven in a list of work: what its reader decides by, how long it has waited, and its exceptions. */
export function UnitRow({ unit, stage, facts, since, to, children }: UnitRowProps) {
  const { age } = useWords();
  const taskId = taskIdOf(unit.id, stage);
  return (
    <RecordRow
      mono
      id={to ? undefined : taskId}
      href={to ?? `/task/${taskId}`}
      title={unit.serial}
      facts={[...facts, since && age(since)]}
    >
      {isHeld(unit) && <HeldTag />}
      {children}
      <WaitingTag lane={unit.id} />
    </RecordRow>
  );
}
