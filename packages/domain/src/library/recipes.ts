import { mergeFields, valuesOf } from '../merge';
import type { RecipeCommand } from '../api';
import type { Recipe, Unit } from '../model';
import { assertVersion, invalidField, lastEditorOf, notFound, refuse } from '../refusal';
import { identityKey, sameName, searchKey } from '../text';
import { revisedBy, type Context } from '../workflow/context';
import { authorize } from '../workflow/execute';
import { assertSeen } from '../workflow/seen';
import { outcomeOfEdit, type LibraryOutcome } from './outcome';

export const RECIPE_FIELDS = ['title', 'tempC', 'minutes', 'steps', 'model', 'unitId'] as const;

/** The oven that a recipe is for, once this command is applied. */
export function unitIdOfRecipe(recipe: Recipe | null, command: RecipeCommand): string | null {
  if (command.type === 'deleteRecipe') return null;
  return command.body.unitId === undefined ? (recipe?.unitId ?? null) : command.body.unitId;
}

/**
 * A recipe for one oven has that oven's model.
 * @param named the model that the author gave, if they gave one.
 */
function withOvenModel(recipe: Recipe, named: string | null | undefined, context: Context): Recipe {
  const unit = recipe.unitId ? context.unit?.(recipe.unitId) : null;
  if (!unit) return recipe;
  const { serial, model } = unit;
  if (named && !sameName(named, model)) throw invalidField('model', 'other_model', { serial, model });
  return { ...recipe, model };
}

/** An oven's own recipe once that oven's model has been corrected. Otherwise a search would find it by the old one. */
export const recipeWithModel = (recipe: Recipe, model: string, context: Context): Recipe => ({
  ...recipe,
  model,
  ...revisedBy(context, recipe.version + 1)
});

/** The caller has checked that any unit named exists. */
export function executeRecipe(recipe: Recipe | null, command: RecipeCommand, context: Context): LibraryOutcome<Recipe> {
  authorize(context.actor, null, command);
  if (command.type === 'createRecipe') {
    if (recipe) throw refuse('id_taken');
    const { title, tempC, minutes, unitId = null, model = null, steps = [] } = command.body;
    const made = { createdBy: context.actor.id, ...revisedBy(context, 1) };
    const created = { id: command.id, unitId, model, title, tempC, minutes, steps, ...made };
    return { record: withOvenModel(created, model, context), declined: null };
  }
  if (!recipe) throw notFound();
  assertVersion(recipe, command.body.version);
  if (command.type === 'deleteRecipe') {
    assertSeen(valuesOf(recipe, RECIPE_FIELDS), command.body.seen, lastEditorOf(recipe));
    return { record: null, declined: null };
  }
  const { doneAt, version, was, ...changes } = command.body;
  const merge = mergeFields(recipe, changes, was);
  const edited = { ...recipe, ...merge.merged, ...revisedBy(context, recipe.version + 1) };
  const newModel = sameName(edited.model, recipe.model) ? null : edited.model;
  return outcomeOfEdit(recipe, withOvenModel(edited, newModel, context), merge);
}

type Oven = Pick<Unit, 'id' | 'model'>;

/** Gives a test for the recipes of these ovens: their own, their models', and those for every oven. */
export function fitsAnyOf(units: readonly Oven[]): (recipe: Recipe) => boolean {
  const ids = new Set(units.map(({ id }) => id));
  const models = new Set([...new Set(units.map(({ model }) => model))].map(identityKey));
  return ({ unitId, model }) => {
    if (unitId) return ids.has(unitId);
    return model === null ? units.length > 0 : models.has(identityKey(model));
  };
}

/** Gives a test for the recipes that a search finds. `units` are those whose serial matches the query. */
export function recipeSearch(query: string, units: readonly Oven[]): (recipe: Recipe) => boolean {
  const [sought, fits] = [searchKey(query), fitsAnyOf(units)];
  const hasText = (text: string | null) => searchKey(text ?? '').includes(sought);
  return (recipe) => hasText(recipe.title) || hasText(recipe.model) || fits(recipe);
}
