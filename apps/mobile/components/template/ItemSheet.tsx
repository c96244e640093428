import {
  isSiteStage,
  ITEM_KINDS,
  PHOTO_RULES,
  templateItemSchema,
  type PhotoRule,
  type TemplateStage
} from '@ovens/domain';
import { useFormikContext } from 'formik';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { Button, ConfirmSheet, Row, SheetBody, SheetFrame, useSheet } from '@/components/common';
import { ChoiceField, Field, Form, FormProblem, SubmitButton, KnownValueField, ToggleField } from '@/components/form';
import { useWords } from '@/hooks/useWords';
import { inputOf, valuesOfItem, type EditedItem } from './itemValues';
import { KindFields } from './KindFields';

export type { EditedItem };

/** Each of these keeps what has been typed. */
export type ItemStep = 'done' | 'duplicate' | 'move';

interface ItemSheetProps {
  stage: TemplateStage;
  item: Partial<EditedItem>;
  sections: string[];
  /** With a key, typing is kept as a draft when the sheet closes. Without one, closing asks first. */
  draftKey?: string;
  onSave(item: EditedItem, step: ItemStep): Promise<unknown>;
  onClose(): void;
  after?: ReactNode;
}

function Steps({ onStep, onTyped }: { onStep(step: ItemStep): void; onTyped(typed: boolean): void }) {
  const { t } = useWords();
  const { dirty, submitForm } = useFormikContext();
  useEffect(() => onTyped(dirty), [dirty, onTyped]);
  const submitThen = (step: ItemStep) => () => {
    onStep(step);
    return submitForm().finally(() => onStep('done'));
  };
  return (
    <Row wrap>
      <Button grow icon="content-copy" label={t('templates.duplicate')} onPress={submitThen('duplicate')} />
      <Button grow icon="swap-vertical" label={t('templates.move')} onPress={submitThen('move')} />
    </Row>
  );
}

export function ItemSheet({ stage, item, sections, draftKey, onSave, onClose, after }: ItemSheetProps) {
  const step = useRef<ItemStep>('done');
  const [typed, setTyped] = useState(false);
  const closing = useSheet();
  const { t, term, decimal } = useWords();
  const initial = valuesOfItem(item, decimal);
  const photoRules = [
    { value: null, label: t('common.none') },
    ...PHOTO_RULES.map((value) => ({ value, label: t(`photoRules.${value}`) }))
  ];
  // A switch has no place for an error of its own, so the first error always stands beside Done.
  const footer = () => (
    <>
      <FormProblem orField />
      <SubmitButton label={t('common.done')} />
    </>
  );
  return (
    <SheetFrame
      title={t(item.label ? 'templates.editItem' : 'templates.addItem')}
      onClose={typed && !draftKey ? () => closing.show(true) : onClose}
    >
      <Form
        draftKey={draftKey}
        schema={templateItemSchema}
        initial={initial}
        toInput={(values) => inputOf(values, initial, item, stage)}
        onSubmit={(edited) => onSave(edited, step.current)}
      >
        <SheetBody footer={footer}>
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
          {isSiteStage(stage) && (
            <ToggleField name="aboutSite" label={term('field', 'aboutSite')} hint={t('templates.aboutSiteHint')} />
          )}
          <ChoiceField<PhotoRule | null> name="photo" label={t('photos.photo')} options={photoRules} />
          <Field name="help" multiline />
          <Steps onStep={(next) => (step.current = next)} onTyped={setTyped} />
          {after}
        </SheetBody>
      </Form>
      {closing.shown && (
        <ConfirmSheet
          title={t('templates.dropTypingTitle')}
          body={t('templates.dropTypingBody')}
          action={t('templates.discard')}
          onConfirm={onClose}
          onClose={closing.close}
        />
      )}
    </SheetFrame>
  );
}
