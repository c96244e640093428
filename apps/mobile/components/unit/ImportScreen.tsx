import { UNIT_FIELDS, type ImportReport } from '@ovens/domain';
import { Text } from 'react-native-paper';
import { ImportErrors } from '@/components/admin/ImportErrors';
import { SheetQuestions } from '@/components/admin/SheetQuestions';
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

const DETAILS = UNIT_FIELDS.filter((field) => field !== 'serial');

interface PreviewRowProps {
  unit: ImportReport['preview'][number];
  /** Names every field, an empty one too, so that a column in the wrong place or left out can be seen. */
  named: boolean;
}

function PreviewRow({ unit, named }: PreviewRowProps) {
  const { t, term } = useWords();
  const shown = { ...unit, fuel: unit.fuel && term('fuel', unit.fuel) };
  const detail = named
    ? DETAILS.map((field) => `${term('field', field)}: ${shown[field] ?? '—'}`).join('\n')
    : dotted(...DETAILS.map((field) => shown[field]));
  return (
    <Entry
      mono
      title={unit.serial}
      trailing={<Muted>{dotted(unit.exists && t('import.exists'), t('import.row', { row: unit.row }))}</Muted>}
      detail={detail}
    />
  );
}

export function ImportScreen() {
  const { t } = useWords();
  const { picked, answers, choose, confirm } = useTableImport((part, query) =>
    unitService.importTable(part, { ...query, preview: 'true' })
  );
  const report = picked?.report;
  const ready = report && !report.errors.length && report.created > 0 && !answers.undecided;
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
              onPress={() => confirm(unitService.importTable)}
            />
          )}
        </Footer>
      }
    >
      {!answers.notes && (
        <Card>
          <Text variant="bodyLarge">{t('import.intro')}</Text>
          <Muted>{t('import.columns')}</Muted>
        </Card>
      )}
      {picked?.problem && <Callout tone="bad" title={picked.problem} />}
      <SheetQuestions {...answers} />
      {report?.errors.length ? (
        <ImportErrors {...report} />
      ) : (
        report &&
        !answers.undecided && (
          <Callout tone="good" title={t('import.summary', { created: report.created, unchanged: report.unchanged })} />
        )
      )}
      {report && report.preview.length > 0 && (
        <Section title={t('templates.preview')}>
          {report.preview.map((unit, index) => (
            <PreviewRow key={unit.row} unit={unit} named={index === 0} />
          ))}
        </Section>
      )}
    </Screen>
  );
}
