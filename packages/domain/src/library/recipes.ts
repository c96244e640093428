import { mergeFields, valuesOf } from '../merge';
import type { RecipeCommand } from '../api';
import type { Recipe, Unit } from '../model';
import { assertVersion, lastEditorOf, notFound, refuse } from '../refusal';
import { matches, sameName } from '../text';
import { revisedBy, type Context } from '../workflow/context';
import { authorize } from '../workflow/execute';
import { assertSeen } from '../workflow/seen';
import { outcomeOfEdit, type LibraryOutcome } from './outcome';

export const RECIPE_FIELDS = ['title', 'tempC', 'minutes', 'steps', 'model', 'unitId'] as const;

/** The caller has checked that any unit named exists. */
export function executeRecipe(recipe: Recipe | null, command: RecipeCommand, context: Context): LibraryOutcome<Recipe> {
  authorize(context.actor, null, command);
  if (command.type === 'createRecipe') {
    if (recipe) throw refuse('id_taken');
    const { title, tempC, minutes, unitId = null, model = null, steps = [] } = command.body;
    const made = { createdBy: context.actor.id, ...revisedBy(context, 1) };
    return { record: { id: command.id, unitId, model, title, tempC, minutes, steps, ...made }, declined: null };
  }
  if (!recipe) throw notFound();
  assertVersion(recipe, command.body.version);
  if (command.type === 'deleteRecipe') {
    assertSeen(valuesOf(recipe, RECIPE_FIELDS), command.body.seen, lastEditorOf(recipe));
    return { record: null, declined: null };
  }
  const { doneAt, version, was, ...changes } = command.body;
  const merge = mergeFields(recipe, changes, was);
  return outcomeOfEdit(recipe, { ...recipe, ...merge.merged, ...revisedBy(context, recipe.version + 1) }, merge);
}

/** A unit's own recipes, its model's, and those for every oven. */
export function recipeFits(recipe: Recipe, unit: Pick<Unit, 'id' | 'model'>): boolean {
  if (recipe.unitId) return recipe.unitId === unit.id;
  return recipe.model === null || sameName(recipe.model, unit.model);
}

/** @param units those whose serial matches the query. */
export const recipeMatches = (recipe: Recipe, query: string, units: readonly Pick<Unit, 'id' | 'model'>[]) =>
  matches(recipe.title, query) || matches(recipe.model, query) || units.some((unit) => recipeFits(recipe, unit));
