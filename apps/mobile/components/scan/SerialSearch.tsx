import { sameName, type Stage } from '@ovens/domain';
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
    if (!view.list('unit').some((unit) => sameName(unit.serial, field.value))) return;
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
