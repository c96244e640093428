import type { ImportReport } from '@ovens/domain';
import { useState } from 'react';
import { Text } from 'react-native-paper';
import { Button, Callout, Card, dotted, Entry, Muted, Section } from '@/components/common';
import { Footer, goBack, Screen } from '@/components/navigation';
import { useWords } from '@/hooks/useWords';
import { documents } from '@/platform/documents';
import { unitService } from '@/service/resources';
import { LabelButtons } from './Labels';

const MOST_ERRORS = 100;

function Imported({ unitIds }: Pick<ImportReport, 'unitIds'>) {
  const { t } = useWords();
  return (
    <Screen
      narrow
      title={t('import.title')}
      footer={
        <Footer>
          <Button grow mode="filled" label={t('common.done')} onPress={goBack} />
        </Footer>
      }
    >
      <Callout tone="good" title={t('import.done', { count: unitIds.length })} />
      <LabelButtons unitIds={unitIds} />
    </Screen>
  );
}

export function ImportScreen() {
  const { t, reason, failure } = useWords();
  const [picked, setPicked] = useState<{ name: string; part: Blob; report?: ImportReport; problem?: string } | null>(
    null
  );

  const send = async (file: { name: string; part: Blob }, preview: boolean) => {
    try {
      const report = await unitService.importTable(file.part, preview);
      setPicked({ ...file, report, problem: undefined });
    } catch (error) {
      setPicked({ ...file, problem: failure(error) });
    }
  };
  const choose = async () => {
    const file = await documents.pickTable();
    if (file) await send(file, true);
  };
  const report = picked?.report;
  const ready = picked && report && !report.errors.length && report.created > 0;
  if (report?.saved) return <Imported unitIds={report.unitIds} />;

  const errorLines = (report?.errors ?? [])
    .slice(0, MOST_ERRORS)
    .map((error) => `${t('import.row', { row: error.row })}: ${reason(error)}`);
  if (report && report.errorCount > errorLines.length)
    errorLines.unshift(t('import.firstErrors', { max: MOST_ERRORS }));

  return (
    <Screen
      narrow
      title={t('import.title')}
      subtitle={picked?.name}
      footer={
        <Footer>
          <Button grow mode={ready ? 'outlined' : 'filled'} label={t('import.choose')} onPress={choose} />
          {ready && (
            <Button
              grow
              mode="filled"
              label={t('import.confirm', { count: report.created })}
              onPress={() => send(picked, false)}
            />
          )}
        </Footer>
      }
    >
      {!report && (
        <Card>
          <Text variant="bodyLarge">{t('import.intro')}</Text>
          <Muted>{t('import.columns')}</Muted>
        </Card>
      )}
      {picked?.problem && <Callout tone="bad" title={picked.problem} />}
      {report?.errors.length ? (
        <Callout tone="bad" title={t('import.errors', { count: report.errorCount })} body={errorLines.join('\n')} />
      ) : (
        report && (
          <Callout tone="good" title={t('import.summary', { created: report.created, unchanged: report.unchanged })} />
        )
      )}
      {report && report.preview.length > 0 && (
        <Section title={t('templates.preview')}>
          {report.preview.map(({ row, serial, model, customer, site, exists }) => (
            <Entry
              key={row}
              mono
              title={serial}
              trailing={<Muted>{t('import.row', { row })}</Muted>}
              detail={dotted(exists && t('import.exists'), model, customer, site)}
            />
          ))}
        </Section>
      )}
    </Screen>
  );
}
