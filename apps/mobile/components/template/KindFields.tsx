import { usesOf, type ItemKind, type ItemUse, type TemplateStage } from '@ovens/domain';
import { useFormikContext } from 'formik';
import type { ComponentType } from 'react';
import { StyleSheet } from 'react-native';
import { Fill, Muted, Row } from '@/components/common';
import { ChoiceField, Field, NumberField, Toggle } from '@/components/form';
import { useWords } from '@/hooks/useWords';
import { linesOf, type ItemValues, type TimeUnit } from './itemValues';

function YesNoFields() {
  const { t } = useWords();
  return <Muted>{t('templates.yesPasses')}</Muted>;
}

function LimitFields() {
  const { t } = useWords();
  return (
    <>
      <Row style={styles.fields}>
        {['min', 'max'].map((name) => (
          <Fill key={name}>
            <NumberField name={name} keyboardType="numbers-and-punctuation" />
          </Fill>
        ))}
      </Row>
      <Field name="unit" />
      <Muted>{t('templates.limitsHint')}</Muted>
    </>
  );
}

function OptionFields() {
  const { t } = useWords();
  const { values, setFieldValue } = useFormikContext<ItemValues>();
  const labels = [...new Set(linesOf(values.options))];
  const setFails = (label: string, fails: boolean) => {
    const failing = labels.filter((other) => (other === label ? fails : values.failing.includes(other)));
    void setFieldValue('failing', failing);
  };
  return (
    <>
      <Field name="options" multiline hint={t('templates.optionsHint')} />
      {labels.map((label) => (
        <Toggle
          key={label}
          label={t('templates.optionFails', { label })}
          value={values.failing.includes(label)}
          onChange={(fails) => setFails(label, fails)}
        />
      ))}
    </>
  );
}

function ReadingsFields() {
  const { t } = useWords();
  return (
    <>
      <Field name="points" multiline hint={t('templates.pointsHint')} />
      <Field name="leastPoints" inputMode="numeric" hint={t('templates.leastPointsHint')} />
      <LimitFields />
      <NumberField name="maxSpread" hint={t('templates.spreadHint')} />
    </>
  );
}

function TimerFields() {
  const { t } = useWords();
  const units = (['s', 'min', 'h'] as const).map((value) => ({ value, label: t(`timeUnits.${value}`) }));
  return (
    <>
      <NumberField name="leastSeconds" hint={t('templates.timerHint')} />
      <ChoiceField<TimeUnit> name="timeUnit" label={t('templates.timeUnit')} options={units} />
    </>
  );
}

const FIELDS: Record<ItemKind, ComponentType | null> = {
  bool: YesNoFields,
  number: LimitFields,
  text: null,
  choice: OptionFields,
  readings: ReadingsFields,
  timer: TimerFields
};

/** The settings of the kind that is chosen in the item's sheet. */
export function KindFields({ stage }: { stage: TemplateStage }) {
  const { t } = useWords();
  const { kind } = useFormikContext<ItemValues>().values;
  const Fields = FIELDS[kind];
  const uses = usesOf(stage, kind);
  return (
    <>
      {Fields && <Fields />}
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

const styles = StyleSheet.create({ fields: { alignItems: 'flex-start' } });
