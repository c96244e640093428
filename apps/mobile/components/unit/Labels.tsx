import { LIMITS, type Unit } from '@ovens/domain';
import { Button } from '@/components/common';
import { Footer } from '@/components/navigation';
import { useWords } from '@/hooks/useWords';
import { documentService } from '@/service/resources';
import { toast } from '@/store/toast';

/** A button for each PDF that these ovens' labels take. */
export function LabelButtons({ unitIds }: { unitIds: readonly string[] }) {
  const { t } = useWords();
  const starts = Array.from({ length: Math.ceil(unitIds.length / LIMITS.labels) }, (_, file) => file * LIMITS.labels);
  return starts.map((start) => {
    const ids = unitIds.slice(start, start + LIMITS.labels);
    const label =
      starts.length === 1
        ? t('labels.print', { count: ids.length })
        : t('labels.range', { first: start + 1, last: start + ids.length });
    return <Button key={start} icon="qrcode" label={label} onPress={() => documentService.labels(ids)} />;
  });
}

interface ChosenLabelsProps {
  chosen: string[];
  listed: readonly Unit[];
  /** Null ends the choosing. */
  onChange(chosen: string[] | null): void;
}

/** The footer of a list in which ovens are being chosen for labels. */
export function ChosenLabels({ chosen, listed, onChange }: ChosenLabelsProps) {
  const { t } = useWords();
  const withListed = [...new Set([...chosen, ...listed.map(({ id }) => id)])];
  const print = () => {
    if (!chosen.length) return toast(t('labels.noneChosen'));
    if (chosen.length > LIMITS.labels) return toast(t('labels.tooMany', { max: LIMITS.labels }));
    return documentService.labels(chosen);
  };
  return (
    <Footer inTab>
      <Button grow label={t('common.done')} onPress={() => onChange(null)} />
      {withListed.length <= LIMITS.labels && (
        <Button grow label={t('labels.chooseListed')} onPress={() => onChange(withListed)} />
      )}
      <Button grow mode="filled" icon="qrcode" label={t('labels.print', { count: chosen.length })} onPress={print} />
    </Footer>
  );
}
