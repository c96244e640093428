import { createRecipeSchema, invalidField, type Body, type Recipe } from '@ovens/domain';
import { useLocalSearchParams } from 'expo-router';
import { DangerButton } from '@/components/common';
import { Field, Form, FormProblem, KnownValueField, SubmitButton, VERBATIM, type Submitted } from '@/components/form';
import { Footer, goBack, MissingScreen, Screen } from '@/components/navigation';
import { findUnit } from '@/components/scan';
import { useChoices } from '@/components/unit/useChoices';
import { useEngine, useOpenedUnit, useRecords, useUnit } from '@/hooks/useRecords';
import { useWords } from '@/hooks/useWords';
import { newId } from '@/platform/ids';

function RecipeForm({ recipe, serial }: { recipe?: Recipe; serial: string }) {
  const { t, decimal } = useWords();
  const engine = useEngine();
  const { models } = useChoices();
  const initial = {
    title: recipe?.title ?? '',
    model: recipe?.model ?? '',
    serial,
    tempC: decimal(recipe?.tempC ?? ''),
    minutes: decimal(recipe?.minutes ?? ''),
    steps: recipe?.steps.join('\n') ?? '',
    version: recipe?.version
  };
  type Values = typeof initial;

  const unitNamed = async (typed: string) => {
    const unit = typed.trim() ? await findUnit(engine, typed) : null;
    if (unit === undefined) throw invalidField('serial', 'not_found');
    return { unitId: unit?.id ?? null };
  };
  const submit = async (clean: Body<'createRecipe'>, form: Submitted<Body<'createRecipe'>, Values>) => {
    const unit = form.values.serial === form.opened.serial ? {} : await unitNamed(form.values.serial);
    await engine.submit(
      recipe
        ? {
            type: 'editRecipe',
            id: recipe.id,
            unitId: null,
            body: { ...form.changes, ...unit, was: form.was }
          }
        : { type: 'createRecipe', id: newId(), unitId: null, body: { ...clean, ...unit } }
    );
    goBack();
  };
  const remove = (id: string) => engine.submit({ type: 'deleteRecipe', id, unitId: null, body: {} }).then(goBack);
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
        <Field name="tempC" inputMode="decimal" />
        <Field name="minutes" inputMode="decimal" />
        <Field name="steps" multiline hint={t('recipes.stepsHint')} />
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

export function RecipeFormScreen() {
  const { t } = useWords();
  const { id } = useLocalSearchParams<{ id: string }>();
  const recipe = useRecords((view) => view.list('recipe').find((candidate) => candidate.id === id));
  const unitId = recipe?.unitId ?? '';
  const { searching } = useOpenedUnit(unitId, (view) => !unitId || view.unit(unitId) !== undefined);
  const serial = useUnit(unitId)?.serial ?? '';
  if (searching || (!recipe && id !== 'new')) return <MissingScreen title={t('recipes.edit')} searching={searching} />;
  return <RecipeForm key={id} recipe={recipe} serial={serial} />;
}
