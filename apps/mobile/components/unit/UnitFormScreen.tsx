import {
  createUnitSchema,
  FUELS,
  fuelRequired,
  invalid,
  isSameValue,
  lockedFields,
  needsFuel,
  sameName,
  type Body,
  type Fuel,
  type Unit
} from '@ovens/domain';
import { useLocalSearchParams } from 'expo-router';
import { useFormikContext } from 'formik';
import { Callout, Fact } from '@/components/common';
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
import { useOpenedUnit, useUnit } from '@/hooks/useRecords';
import { useSave } from '@/hooks/useSave';
import { useWords } from '@/hooks/useWords';
import { newId } from '@/platform/ids';
import { DeleteUnit } from './DeleteUnit';
import { useChoices } from './useChoices';

const valuesOf = (unit?: Unit) => ({
  serial: unit?.serial ?? '',
  model: unit?.model ?? '',
  fuel: unit?.fuel ?? null,
  customer: unit?.customer ?? '',
  site: unit?.site ?? '',
  dealerId: unit?.dealerId ?? '',
  contactName: unit?.contactName ?? '',
  contactPhone: unit?.contactPhone ?? ''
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

/** A tested unit's identity, and any change to it that was typed before the test and can no longer be saved. */
function LockedIdentity({ unit }: { unit: Unit }) {
  const { t, term } = useWords();
  const { values } = useFormikContext<Values>();
  const overtaken = lockedFields(unit).filter((field) => !isSameValue(values[field], unit[field]));
  const fields = overtaken.map((field) => term('field', field)).join(', ');
  return (
    <>
      <Callout
        tone={fields ? 'warn' : 'neutral'}
        icon="lock-outline"
        title={t(lockedFields(unit).includes('model') ? 'units.locked' : 'fuel.unlocked')}
        body={fields && t('units.lockedChanges', { fields })}
      />
      <Fact label={term('field', 'serial')}>{unit.serial}</Fact>
    </>
  );
}

export function UnitForm({ unit }: { unit?: Unit }) {
  const { t } = useWords();
  const save = useSave();
  const { models, modelsWithFuel, dealerIds } = useChoices();
  const locked = unit ? lockedFields(unit) : [];
  const hasHadFuel = (model: string) => modelsWithFuel.some((known) => sameName(known, model));

  const create = async (body: Body<'createUnit'>) => {
    const id = newId();
    await save({ type: 'createUnit', id, unitId: id, body }, t('units.saved', { serial: body.serial }));
  };
  const edit = async ({ id, serial }: Unit, form: Submitted<Body<'createUnit'>, Values>) => {
    const changes = { ...form.changes };
    for (const field of locked) delete changes[field];
    if (!Object.keys(changes).length) return;
    const saved = t('units.saved', { serial: changes.serial ?? serial });
    await save({ type: 'editUnit', id, unitId: id, body: { ...changes, was: form.was } }, saved);
  };
  const submit = async (body: Body<'createUnit'>, form: Submitted<Body<'createUnit'>, Values>) => {
    const changesList = !unit || 'model' in form.changes || 'fuel' in form.changes;
    if (changesList && !locked.includes('fuel') && needsFuel(body, { hasHadFuel })) throw invalid(fuelRequired(body));
    await (unit ? edit(unit, form) : create(body));
    goBack();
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
          <LockedIdentity unit={unit} />
        ) : (
          <Field name="serial" {...VERBATIM} autoCapitalize="characters" />
        )}
        {!locked.includes('model') && (
          <>
            <KnownValueField name="model" known={models} />
            <FuelField />
          </>
        )}
        <Field name="customer" />
        <Field name="site" />
        <KnownValueField name="dealerId" known={dealerIds} />
        <Field name="contactName" />
        <Field name="contactPhone" inputMode="tel" />
        {unit && <DeleteUnit unit={unit} />}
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
