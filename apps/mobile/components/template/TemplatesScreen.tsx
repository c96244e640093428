import { fields, TEMPLATE_STAGES, variantQuery, type Template, type TemplateStage } from '@ovens/domain';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { Heading, Tag, useSheet } from '@/components/common';
import { ChoiceField, FormSheet, KnownValueField } from '@/components/form';
import { linesOf, ListScreen, RecordRow, useIsInFront, type Line } from '@/components/navigation';
import { FuelField } from '@/components/unit/UnitFormScreen';
import { useChoices } from '@/components/unit/useChoices';
import { SPACE } from '@/constants/theme';
import { useEngine, useRecords } from '@/hooks/useRecords';
import { useWords } from '@/hooks/useWords';
import { OutdatedTests } from './OutdatedTests';
import { draftKeyOf, hasTemplateDraft } from './useTemplateDraft';
import { editorOf, useVariantName } from './variants';

const variantSchema = variantQuery.shape({ stage: fields.choice(TEMPLATE_STAGES).required(fields.REQUIRED) });

const StageHeading = ({ children }: { children: string }) => (
  <View style={styles.heading}>
    <Heading>{children}</Heading>
  </View>
);

export function TemplatesScreen() {
  const { t, term } = useWords();
  const nameOf = useVariantName();
  const { models } = useChoices();
  const templates = useRecords((view) => view.list('template'));
  const { drafts } = useEngine();
  // Drafts do not announce their changes, so they are read again whenever this screen comes back to the front.
  const inFront = useIsInFront();
  const adding = useSheet();

  const row = (template: Template) => (
    <RecordRow
      href={editorOf(template)}
      title={nameOf(template)}
      facts={[
        template.name,
        t('templates.revision', { ...template }),
        t('templates.items', { count: template.items.length })
      ]}
    >
      {inFront && hasTemplateDraft(drafts.get(draftKeyOf(template.id))) && (
        <Tag tone="warn" icon="pencil-outline">
          {t('templates.hasDraft')}
        </Tag>
      )}
      {template.starter && template.items.length > 0 && (
        <Tag tone="neutral" icon="alert-outline">
          {t('templates.starter')}
        </Tag>
      )}
    </RecordRow>
  );
  const ordered = [...templates].sort((a, b) => a.id.localeCompare(b.id));
  const lines = TEMPLATE_STAGES.flatMap((stage): Line[] => [
    { key: stage, draw: () => <StageHeading>{term('stage', stage)}</StageHeading> },
    ...ordered
      .filter((template) => template.stage === stage)
      .map((template) => ({ key: template.id, draw: () => row(template) }))
  ]);

  return (
    <ListScreen
      dense
      title={t('templates.title')}
      {...linesOf(lines)}
      pinned={<OutdatedTests templates={ordered} />}
      action={{ icon: 'plus', label: t('templates.newVariant'), onPress: () => adding.show(true) }}
      footer={
        adding.shown && (
          <FormSheet
            title={t('templates.newVariant')}
            intro={t('templates.variantIntro')}
            action={t('common.continue')}
            schema={variantSchema}
            initial={{ stage: 'production' as TemplateStage, fuel: null, model: '' }}
            onSubmit={async (variant) => router.push(editorOf(variant))}
            onClose={adding.close}
          >
            <ChoiceField
              name="stage"
              label={t('templates.stage')}
              options={TEMPLATE_STAGES.map((value) => ({ value, label: term('stage', value) }))}
            />
            <FuelField />
            <KnownValueField name="model" known={models} />
          </FormSheet>
        )
      }
    />
  );
}

const styles = StyleSheet.create({ heading: { paddingHorizontal: SPACE.m, paddingVertical: SPACE.xs } });
