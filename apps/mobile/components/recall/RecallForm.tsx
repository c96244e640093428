import { codeOn, readLabel } from '@ovens/domain';
import type { RecallSearch } from '@ovens/domain';
import { Button, Muted, Stack, useSheet } from '@/components/common';
import { Choices, DayRange, SearchField } from '@/components/form';
import { ScanSheet } from '@/components/scan/ScanSheet';
import { useWords } from '@/hooks/useWords';

/** A search as it is being typed. */
export interface Asked {
  by: 'part' | 'instrument';
  text: string;
  from?: string;
  to?: string;
}

export function searchOf({ by, text, from, to }: Asked): RecallSearch | null {
  const subject = text.trim();
  if (!subject) return null;
  return by === 'part' ? { part: subject } : { instrument: subject, from, to };
}

interface RecallFormProps {
  asked: Asked;
  onChange(asked: Asked): void;
  onFind(asked: Asked): void;
}

export function RecallForm({ asked, onChange, onFind }: RecallFormProps) {
  const { t, term } = useWords();
  const scanner = useSheet();
  const label = term('field', asked.by);
  return (
    <Stack gap="s">
      <Choices
        look="filter"
        label={t('recall.by')}
        options={(['part', 'instrument'] as const).map((value) => ({ value, label: t(`recall.${value}`) }))}
        value={asked.by}
        onChange={(by) => onChange({ ...asked, by })}
      />
      <SearchField
        label={label}
        value={asked.text}
        onChange={(text) => onChange({ ...asked, text })}
        onSubmit={() => onFind(asked)}
        onScan={() => scanner.show(true)}
      />
      {asked.by === 'instrument' && (
        <>
          <DayRange period={asked} onChange={({ from, to }) => onChange({ ...asked, from, to })} />
          <Muted>{t('recall.anyDay')}</Muted>
        </>
      )}
      <Button icon="magnify" label={t('recall.find')} onPress={() => onFind(asked)} />
      {scanner.shown && (
        <ScanSheet
          title={t('instruments.scan')}
          label={label}
          onScan={(scanned) =>
            onFind({ ...asked, text: (asked.by === 'part' && readLabel(scanned).lot) || codeOn(scanned) })
          }
          onClose={scanner.close}
        />
      )}
    </Stack>
  );
}
