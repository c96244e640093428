import type { RowErrors } from '@ovens/domain';
import { Callout } from '@/components/common';
import { useWords } from '@/hooks/useWords';

const MOST_ERRORS = 100;

export function ImportErrors({ errors, errorCount }: RowErrors) {
  const { t, reason } = useWords();
  const lines = errors.slice(0, MOST_ERRORS).map((error) => `${t('import.row', { row: error.row })}: ${reason(error)}`);
  if (errorCount > lines.length) lines.unshift(t('import.firstErrors', { max: MOST_ERRORS }));
  return <Callout tone="bad" title={t('import.errors', { count: errorCount })} body={lines.join('\n')} />;
}
