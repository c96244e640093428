import { ITEM_KINDS, PHOTO_RULES, templateItemSchema, type PhotoRule, type TemplateStage } from '@ovens/domain';
import type { ReactNode } from 'react';
import { ChoiceField, Field, FormSheet, KnownValueField, ToggleField } from '@/components/form';
import { useWords } from '@/hooks/useWords';
import { inputOf, valuesOfItem, type EditedItem } from './itemValues';
import { KindFields } from './KindFields';

export type { EditedItem };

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
  const initial = valuesOfItem(item, decimal);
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
      toInput={(values) => inputOf(values, initial, item, stage)}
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
      <ToggleField name="allowNa" label={t('templates.allowNa')} hint={t('templates.allowNaHint')} />
      <ChoiceField<PhotoRule | null> name="photo" label={t('photos.photo')} options={photoRules} />
      <Field name="help" multiline />
    </FormSheet>
  );
}
