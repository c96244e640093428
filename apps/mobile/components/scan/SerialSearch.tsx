import { codeOn, isMistyped, unitsMatching, unitsNear, unitsOnLabel, visible, type Stage } from '@ovens/domain';
import { SearchField } from '@/components/form';
import { useEngine } from '@/hooks/useRecords';
import { useWords } from '@/hooks/useWords';
import { useScanToOpen } from './useScanToOpen';

interface SerialSearchProps {
  stage?: Stage;
  value: string;
  onChange(value: string): void;
}

/** A keyboard-style scanner types here too: a whole serial and Enter opens it, and clears the field for the next. */
export function SerialSearch({ stage, ...field }: SerialSearchProps) {
  const { t } = useWords();
  const { view } = useEngine();
  const scanner = useScanToOpen(stage);
  const submit = () => {
    const text = field.value.trim();
    const units = view.list('unit');
    const isLabel = unitsOnLabel(text, units).length > 0 || codeOn(text) !== visible(text);
    // Text that is part of some oven's details is a search, and its results are already on show.
    const isSlip = () =>
      !unitsMatching(units, text).length && unitsNear(text, units).some(({ serial }) => isMistyped(text, serial));
    if (!isLabel && !isSlip()) return;
    field.onChange('');
    void scanner.open(field.value);
  };
  return (
    <>
      <SearchField {...field} label={t('find.label')} onScan={scanner.scan} onSubmit={submit} />
      {scanner.sheet}
    </>
  );
}
