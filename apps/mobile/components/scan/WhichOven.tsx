import type { Unit } from '@ovens/domain';
import { dotted, Entry, Muted, Sheet } from '@/components/common';
import { useWords } from '@/hooks/useWords';

export interface OvensOffered {
  /** Why the scan did not settle it. */
  reason: string;
  units: Unit[];
}

/** The ovens that a scan may have meant. */
export function WhichOven({
  reason,
  units,
  onChoose,
  onClose
}: OvensOffered & { onChoose(unit: Unit): unknown; onClose(): void }) {
  const { t } = useWords();
  const choose = (unit: Unit) => {
    onClose();
    onChoose(unit);
  };
  return (
    <Sheet title={t('scan.which')} onClose={onClose}>
      <Muted>{reason}</Muted>
      {units.map((unit) => (
        <Entry
          key={unit.id}
          mono
          title={unit.serial}
          detail={dotted(unit.model, unit.customer)}
          onPress={() => choose(unit)}
        />
      ))}
    </Sheet>
  );
}
