import { fields, TEMPLATE_STAGES, variantQuery, type Template, type TemplateStage, type Variant } from '@ovens/domain';
import { router } from 'expo-router';
import { Button, dotted, Entry, Tag, useSheet } from '@/components/common';
import { ChoiceField, FormSheet, KnownValueField } from '@/components/form';
import { Footer, linesOf, ListScreen, section } from '@/components/navigation';
import { FuelField } from '@/components/unit/UnitFormScreen';
import { useChoices } from '@/components/unit/useChoices';
import { useRecords } from '@/hooks/useRecords';
import { useWords } from '@/hooks/useWords';

const variantSchema = variantQuery.shape({ stage: fields.choice(TEMPLATE_STAGES).required(fields.REQUIRED) });

const openEditor = ({ stage, model, fuel }: Variant) =>
  router.push({ pathname: `/templates/${stage}`, params: { ...(model && { model }), ...(fuel && { fuel }) } });

export function useVariantName() {
  const { t, term } = useWords();
  return ({ model, fuel }: Variant) => dotted(model, fuel && term('fuel', fuel)) || t('templates.default');
}

export function TemplatesScreen() {
  const { t, term } = useWords();
  const nameOf = useVariantName();
  const { models } = useChoices();
  const templates = useRecords((view) => view.list('template'));
  const adding = useSheet();

  const row = (template: Template) => (
    <Entry
      title={nameOf(template)}
      detail={dotted(t('templates.ref', { ...template }), t('templates.items', { count: template.items.length }))}
      onPress={() => openEditor(template)}
    >
      {template.starter && template.items.length > 0 && (
        <Tag tone="warn" icon="alert-outline">
          {t('templates.starter')}
        </Tag>
      )}
    </Entry>
  );
  const ordered = [...templates].sort((a, b) => a.id.localeCompare(b.id));
  const lines = TEMPLATE_STAGES.flatMap((stage) =>
    section(
      term('stage', stage),
      ordered.filter((template) => template.stage === stage),
      row
    )
  );

  return (
    <ListScreen
      title={t('templates.title')}
      {...linesOf(lines)}
      footer={
        <Footer>
          <Button grow mode="filled" icon="plus" label={t('templates.newVariant')} onPress={() => adding.show(true)} />
          {adding.shown && (
            <FormSheet
              title={t('templates.newVariant')}
              intro={t('templates.variantIntro')}
              action={t('common.continue')}
              schema={variantSchema}
              initial={{ stage: 'production' as TemplateStage, fuel: null, model: '' }}
              onSubmit={async (variant) => openEditor(variant)}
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
          )}
        </Footer>
      }
    />
  );
}
