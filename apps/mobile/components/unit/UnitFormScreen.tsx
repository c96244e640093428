import { createUnitSchema, FUELS, IDENTITY_FIELDS, type Body, type Fuel, type Unit } from '@ovens/domain';
import { router, useLocalSearchParams } from 'expo-router';
import { Callout, DangerButton, Fact } from '@/components/common';
import {
  ChoiceField,
  Field,
  Form,
  FormProblem,
  KnownValueField,
  SubmitButton,
  VERBATIM,
  type Submitted
} from '@/components/form';
import { Footer, goBack, MissingScreen, Screen } from '@/components/navigation';
import { useEngine, useOpenedUnit, useUnit } from '@/hooks/useRecords';
import { useSave } from '@/hooks/useSave';
import { useWords } from '@/hooks/useWords';
import { newId } from '@/platform/ids';
import { toast } from '@/store/toast';
import { useChoices } from './useChoices';

const valuesOf = (unit?: Unit) => ({
  serial: unit?.serial ?? '',
  model: unit?.model ?? '',
  fuel: unit?.fuel ?? null,
  customer: unit?.customer ?? '',
  site: unit?.site ?? '',
  dealerId: unit?.dealerId ?? '',
  contactName: unit?.contactName ?? '',
  contactPhone: unit?.contactPhone ?? '',
  version: unit?.version
});
type Values = ReturnType<typeof valuesOf>;

export function FuelField() {
  const { t, term } = useWords();
  const options = [
    { value: null, label: t('units.anyFuel') },
    ...FUELS.map((value) => ({ value, label: term('fuel', value) }))
  ];
  return <ChoiceField<Fuel | null> name="fuel" options={options} />;
}

export function UnitForm({ unit }: { unit?: Unit }) {
  const { t, term } = useWords();
  const engine = useEngine();
  const save = useSave();
  const { models, dealerIds } = useChoices();

  // A draft may date from before the unit was tested, and hold changes to fields that are no longer on the form.
  const editable = (changes: Partial<Body<'createUnit'>>) =>
    unit?.tested ? { ...changes, ...Object.fromEntries(IDENTITY_FIELDS.map((field) => [field, undefined])) } : changes;

  const submit = async (body: Body<'createUnit'>, form: Submitted<Body<'createUnit'>, Values>) => {
    const id = unit?.id ?? newId();
    const about = { id, unitId: id };
    await save(
      unit
        ? { type: 'editUnit', ...about, body: { ...editable(form.changes), was: form.was } }
        : { type: 'createUnit', ...about, body }
    );
    toast(t('units.saved', { serial: body.serial }));
    goBack();
  };
  const remove = async (id: string) => {
    await engine.submit({ type: 'deleteUnit', id, unitId: id, body: {} });
    router.dismissTo('/units');
  };

  return (
    <Form schema={createUnitSchema} initial={valuesOf(unit)} draftKey={`unit/${unit?.id ?? 'new'}`} onSubmit={submit}>
      <Screen
        narrow
        title={t(unit ? 'units.edit' : 'units.new')}
        footer={
          <Footer>
            <SubmitButton grow label={t('common.save')} />
          </Footer>
        }
      >
        <FormProblem />
        {unit?.tested ? (
          <>
            <Callout tone="neutral" icon="lock-outline" title={t('units.locked')} />
            <Fact label={term('field', 'serial')}>{unit.serial}</Fact>
          </>
        ) : (
          <>
            <Field name="serial" {...VERBATIM} autoCapitalize="characters" />
            <KnownValueField name="model" known={models} />
            <FuelField />
          </>
        )}
        <Field name="customer" />
        <Field name="site" />
        <KnownValueField name="dealerId" known={dealerIds} />
        <Field name="contactName" />
        <Field name="contactPhone" inputMode="tel" />
        {unit && !unit.tested && (
          <DangerButton
            label={t('units.delete')}
            title={t('units.deleteTitle', { serial: unit.serial })}
            body={t('common.cannotUndo')}
            onConfirm={() => remove(unit.id)}
          />
        )}
      </Screen>
    </Form>
  );
}

export const NewUnitScreen = () => <UnitForm />;

export function EditUnitScreen() {
  const { t } = useWords();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { searching } = useOpenedUnit(id, (view) => view.unit(id) !== undefined);
  const unit = useUnit(id);
  return unit ? <UnitForm key={id} unit={unit} /> : <MissingScreen title={t('units.edit')} searching={searching} />;
}
