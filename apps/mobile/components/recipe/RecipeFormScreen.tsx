import { createRecipeSchema, invalidField, sameName, type Body, type Recipe } from '@ovens/domain';
import { router, useLocalSearchParams } from 'expo-router';
import { DangerButton } from '@/components/common';
import {
  Field,
  Form,
  FormProblem,
  KnownValueField,
  NumberField,
  SubmitButton,
  VERBATIM,
  type Submitted
} from '@/components/form';
import { Footer, goBack, MissingScreen, Screen } from '@/components/navigation';
import { findUnit } from '@/components/scan';
import { useChoices } from '@/components/unit/useChoices';
import { useEngine, useOpenedUnit, useUnit } from '@/hooks/useRecords';
import { useSave } from '@/hooks/useSave';
import { useWords } from '@/hooks/useWords';
import { newId } from '@/platform/ids';
import { useRecipe } from './RecipeScreen';

function RecipeForm({ recipe, serial }: { recipe?: Recipe; serial: string }) {
  const { t, typedNumber } = useWords();
  const engine = useEngine();
  const save = useSave();
  const { models } = useChoices();
  const initial = {
    title: recipe?.title ?? '',
    model: recipe?.model ?? '',
    serial,
    tempC: typedNumber(recipe?.tempC ?? ''),
    minutes: typedNumber(recipe?.minutes ?? ''),
    steps: recipe?.steps.join('\n') ?? ''
  };
  type Values = typeof initial;

  const unitIdNamed = async (typed: string) => {
    const serial = typed.trim();
    if (!serial) return null;
    const unit = await findUnit(engine, serial);
    if (typeof unit === 'string') throw invalidField('serial', unit, { serial });
    // The recipe takes its oven's model, which the phone must have in order to show it.
    if (!engine.view.unit(unit.id)) await engine.fetchUnit(unit.id);
    return unit.id;
  };
  const edit = async (id: string, { changes, was, values, opened }: Submitted<Body<'createRecipe'>, Values>) => {
    const moved = !sameName(values.serial, opened.serial);
    if (!moved && !Object.keys(changes).length) return;
    const body = { ...changes, was };
    if (moved) {
      body.unitId = await unitIdNamed(values.serial);
      body.was = { ...was, unitId: opened.serial === serial ? recipe?.unitId : await unitIdNamed(opened.serial) };
    }
    await save({ type: 'editRecipe', id, unitId: null, body });
  };
  const create = async (clean: Body<'createRecipe'>, typedSerial: string) => {
    const body = { ...clean, unitId: await unitIdNamed(typedSerial) };
    await save({ type: 'createRecipe', id: newId(), unitId: null, body });
  };
  const submit = async (clean: Body<'createRecipe'>, form: Submitted<Body<'createRecipe'>, Values>) => {
    await (recipe ? edit(recipe.id, form) : create(clean, form.values.serial));
    goBack();
  };
  const remove = async (id: string) => {
    await save({ type: 'deleteRecipe', id, unitId: null, body: {} });
    router.dismissTo('/recipes');
  };
  const toInput = (values: Values) => ({ ...values, steps: values.steps.split('\n').filter((step) => step.trim()) });

  return (
    <Form
      schema={createRecipeSchema}
      initial={initial}
      toInput={toInput}
      draftKey={`recipe/${recipe?.id ?? 'new'}`}
      onSubmit={submit}
    >
      <Screen
        narrow
        title={t(recipe ? 'recipes.edit' : 'recipes.new')}
        footer={
          <Footer>
            <SubmitButton grow label={t('common.save')} />
          </Footer>
        }
      >
        <FormProblem />
        <Field name="title" />
        <KnownValueField name="model" known={models} />
        <Field name="serial" {...VERBATIM} hint={t('recipes.serialHint')} />
        <NumberField name="tempC" />
        <NumberField name="minutes" />
        <Field name="steps" multiline numberOfLines={7} hint={t('recipes.stepsHint')} />
        {recipe && (
          <DangerButton
            label={t('recipes.delete')}
            title={t('recipes.deleteTitle', { title: recipe.title })}
            body={t('common.cannotUndo')}
            onConfirm={() => remove(recipe.id)}
          />
        )}
      </Screen>
    </Form>
  );
}

export const NewRecipeScreen = () => <RecipeForm serial="" />;

export function EditRecipeScreen() {
  const { t } = useWords();
  const { id } = useLocalSearchParams<{ id: string }>();
  const recipe = useRecipe(id);
  const unitId = recipe?.unitId ?? '';
  const { searching } = useOpenedUnit(unitId, (view) => !unitId || view.unit(unitId) !== undefined);
  const serial = useUnit(unitId)?.serial ?? '';
  if (searching || !recipe) return <MissingScreen title={t('recipes.edit')} searching={searching} />;
  return <RecipeForm key={id} recipe={recipe} serial={serial} />;
}
