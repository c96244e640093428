import type { ImportReport } from '@ovens/domain';
import { useState } from 'react';
import { Text } from 'react-native-paper';
import { Button, Callout, Card, dotted, Entry, Muted, Section } from '@/components/common';
import { Footer, goBack, Screen } from '@/components/navigation';
import { useWords } from '@/hooks/useWords';
import { documents } from '@/platform/documents';
import { unitService } from '@/service/resources';
import { toast } from '@/store/toast';

const MOST_ERRORS = 100;

export function ImportScreen() {
  const { t, reason, failure } = useWords();
  const [picked, setPicked] = useState<{ name: string; part: Blob; report?: ImportReport; problem?: string } | null>(
    null
  );

  const send = async (file: { name: string; part: Blob }, preview: boolean) => {
    try {
      const report = await unitService.importTable(file.part, preview);
      if (!report.saved) return setPicked({ ...file, report, problem: undefined });
      toast(t('import.done', { count: report.created }));
      goBack();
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
        <Callout
          tone="bad"
          title={t('import.errors', { count: report.errors.length })}
          body={report.errors
            .slice(0, MOST_ERRORS)
            .map((error) => `${t('import.row', { row: error.row })}: ${reason(error)}`)
            .join('\n')}
        />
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
