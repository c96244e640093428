import { LIMITS, templateIdOf, type Template, type Variant } from '@ovens/domain';
import { router } from 'expo-router';
import { useState } from 'react';
import { Text } from 'react-native-paper';
import { ImportErrors } from '@/components/admin/ImportErrors';
import { SheetQuestions } from '@/components/admin/SheetQuestions';
import { Button, Callout, Card, Columns, dotted, Muted, Section } from '@/components/common';
import { Input } from '@/components/form';
import { Footer, MissingScreen, Screen } from '@/components/navigation';
import { useEngine } from '@/hooks/useRecords';
import { useTableImport } from '@/hooks/useTableImport';
import { useWords } from '@/hooks/useWords';
import { documentService, templateService } from '@/service/resources';
import { toast } from '@/store/toast';
import { Changes, ListedItems } from './Changes';
import { MissedFuels } from './MissedFuels';
import { draftKeyOf, hasTemplateDraft } from './useTemplateDraft';
import { useNamedVariant, useVariantName } from './variants';

function ListImport({ variant, basis }: { variant: Variant; basis: Template }) {
  const { t, term } = useWords();
  const nameOf = useVariantName();
  const { drafts } = useEngine();
  const [reason, setReason] = useState('');
  const { picked, answers, choose, confirm } = useTableImport((part, query) =>
    templateService.importTable(variant, part, { ...query, preview: 'true' })
  );
  const report = picked?.report;
  const sound = report?.errorCount === 0 ? report : undefined;
  const ready = sound && !answers.undecided && (sound.changes.length > 0 || sound.revision === 0);

  async function save(): Promise<void> {
    const done = await confirm((part, query) =>
      templateService.importTable(variant, part, { ...query, revision: sound?.revision, reason })
    );
    if (!done?.saved) return;
    toast(t('templates.saved', { revision: done.revision }));
    router.dismissTo('/templates');
  }

  return (
    <Screen
      narrow={!sound}
      title={t('listImport.title')}
      subtitle={dotted(term('stage', variant.stage), nameOf(variant), picked?.name)}
      footer={
        <Footer>
          <Button grow mode={ready ? 'outlined' : 'filled'} label={t('import.choose')} onPress={choose} />
          {ready && (
            <Button grow mode="filled" label={t('listImport.confirm', { count: sound.items.length })} onPress={save} />
          )}
        </Footer>
      }
    >
      <MissedFuels variant={variant} />
      {hasTemplateDraft(drafts.get(draftKeyOf(templateIdOf(variant)))) && (
        <Callout tone="info" title={t('listImport.hasDraft')} />
      )}
      {picked?.problem && <Callout tone="bad" title={picked.problem} />}
      <SheetQuestions {...answers} />
      {report && !sound && <ImportErrors {...report} />}
      {!sound && (
        <Card>
          <Text variant="bodyLarge">{t('import.intro')}</Text>
          <Muted>{t('listImport.columns')}</Muted>
          <Button
            icon="tray-arrow-down"
            label={t('listImport.example')}
            onPress={() => documentService.checklist(basis)}
          />
        </Card>
      )}
      {ready && (
        <Input
          label={t('templates.reason')}
          hint={t('listImport.replaces')}
          maxLength={LIMITS.line}
          value={reason}
          onChangeText={setReason}
        />
      )}
      {sound && (
        <Columns>
          <Section title={t('listImport.changes')}>
            <Changes changes={sound.changes} />
          </Section>
          <Section title={t('templates.items', { count: sound.items.length })}>
            <ListedItems items={sound.items} />
          </Section>
        </Columns>
      )}
    </Screen>
  );
}

export function ListImportScreen() {
  const { t } = useWords();
  const named = useNamedVariant();
  return named ? <ListImport {...named} /> : <MissingScreen title={t('listImport.title')} />;
}
