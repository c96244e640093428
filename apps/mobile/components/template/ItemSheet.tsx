import {
  isSiteStage,
  ITEM_KIND_RULES,
  ITEM_KINDS,
  PHOTO_RULES,
  templateItemSchema,
  type ItemKind,
  type ItemUse,
  type PhotoRule,
  type TemplateInput,
  type TemplateStage
} from '@ovens/domain';
import { useField } from 'formik';
import type { ReactNode } from 'react';
import { Fill, Muted, Row } from '@/components/common';
import { ChoiceField, Field, FormSheet, KnownValueField, ToggleField } from '@/components/form';
import { useWords } from '@/hooks/useWords';

export type EditedItem = TemplateInput['items'][number];

/** The special uses that an item of this kind can have in this stage. */
function usesOf(stage: TemplateStage, kind: ItemKind): ItemUse[] {
  if (stage === 'inspection') return kind === 'bool' ? ['damage'] : [];
  if (kind !== 'text') return [];
  return stage === 'production' ? ['instruments'] : isSiteStage(stage) ? ['trained'] : [];
}

function KindFields({ stage }: { stage: TemplateStage }) {
  const { t } = useWords();
  const [{ value: kind }] = useField<ItemKind>('kind');
  const uses = usesOf(stage, kind);
  return (
    <>
      {kind === 'bool' && <Muted>{t('templates.yesPasses')}</Muted>}
      {ITEM_KIND_RULES[kind].hasLimits && (
        <>
          <Row style={{ alignItems: 'flex-start' }}>
            {['min', 'max', 'unit'].map((name) => (
              <Fill key={name}>
                <Field name={name} keyboardType={name === 'unit' ? 'default' : 'numbers-and-punctuation'} />
              </Fill>
            ))}
          </Row>
          <Muted>{t('templates.limitsHint')}</Muted>
        </>
      )}
      {uses.length > 0 && (
        <ChoiceField<ItemUse | null>
          name="use"
          label={t('templates.use')}
          options={[
            { value: null, label: t('common.none') },
            ...uses.map((value) => ({ value, label: t(`uses.${value}`) }))
          ]}
        />
      )}
    </>
  );
}

interface ItemSheetProps {
  stage: TemplateStage;
  item: Partial<EditedItem>;
  sections: string[];
  draftKey?: string;
  onSave(item: EditedItem): Promise<unknown>;
  onClose(): void;
  after?: ReactNode;
}

export function ItemSheet({ stage, item, sections, onSave, ...sheet }: ItemSheetProps) {
  const { t, term, decimal } = useWords();
  const initial = {
    key: item.key,
    label: item.label ?? '',
    kind: item.kind ?? 'bool',
    required: item.required ?? true,
    section: item.section ?? '',
    unit: item.unit ?? '',
    help: item.help ?? '',
    photo: item.photo ?? null,
    use: item.use ?? null,
    min: decimal(item.min ?? ''),
    max: decimal(item.max ?? '')
  };
  // A limit that was not touched goes back as the number it was: "1,125" typed afresh would be ambiguous.
  const toInput = (values: typeof initial) => ({
    ...values,
    min: values.min === initial.min ? item.min : values.min,
    max: values.max === initial.max ? item.max : values.max
  });
  const photoRules = [
    { value: null, label: t('common.none') },
    ...PHOTO_RULES.map((value) => ({ value, label: t(`photoRules.${value}`) }))
  ];
  return (
    <FormSheet
      {...sheet}
      title={t(item.label ? 'templates.editItem' : 'templates.addItem')}
      action={t('common.done')}
      schema={templateItemSchema}
      initial={initial}
      toInput={toInput}
      onSubmit={onSave}
    >
      <Field name="label" />
      <KnownValueField name="section" known={sections} />
      <ChoiceField
        name="kind"
        label={term('field', 'kind')}
        options={ITEM_KINDS.map((value) => ({ value, label: t(`kinds.${value}`) }))}
      />
      <KindFields stage={stage} />
      <ToggleField name="required" label={t('templates.required')} />
      <ChoiceField<PhotoRule | null> name="photo" label={t('photos.photo')} options={photoRules} />
      <Field name="help" multiline />
    </FormSheet>
  );
}
