import type { ImportReport } from '@ovens/domain';
import { Text } from 'react-native-paper';
import { ImportErrors } from '@/components/admin/ImportErrors';
import { Button, Callout, Card, dotted, Entry, Muted, Section } from '@/components/common';
import { Footer, goBack, Screen } from '@/components/navigation';
import { useTableImport } from '@/hooks/useTableImport';
import { useWords } from '@/hooks/useWords';
import { unitService } from '@/service/resources';
import { LabelButtons } from './Labels';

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
  const { t } = useWords();
  const { picked, choose, confirm } = useTableImport((part) => unitService.importTable(part, true));
  const report = picked?.report;
  const ready = report && !report.errors.length && report.created > 0;
  if (report?.saved) return <Imported unitIds={report.unitIds} />;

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
              onPress={() => confirm((part) => unitService.importTable(part, false))}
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
        <ImportErrors {...report} />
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
