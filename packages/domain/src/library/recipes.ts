import type { RecipeCommand } from '../api';
import type { Recipe, Unit } from '../model';
import { assertVersion, notFound, refuse } from '../refusal';
import { matches, sameName } from '../text';
import { revisedBy, type Context } from '../workflow/context';
import { authorize } from '../workflow/execute';

/** The recipe after a command, or null once deleted. The caller has checked that any unit named exists. */
export function executeRecipe(recipe: Recipe | null, command: RecipeCommand, context: Context): Recipe | null {
  authorize(context.actor, null, command);
  if (command.type === 'createRecipe') {
    if (recipe) throw refuse('id_taken');
    const { title, tempC, minutes, unitId = null, model = null, steps = [] } = command.body;
    const made = { createdBy: context.actor.id, ...revisedBy(context, 1) };
    return { id: command.id, unitId, model, title, tempC, minutes, steps, ...made };
  }
  if (!recipe) throw notFound();
  assertVersion(recipe, command.body.version);
  if (command.type === 'deleteRecipe') return null;
  const { doneAt, version, ...changes } = command.body;
  return { ...recipe, ...changes, ...revisedBy(context, recipe.version + 1) };
}

/** A unit's own recipes, its model's, and those for every oven. */
export function recipeFits(recipe: Recipe, unit: Pick<Unit, 'id' | 'model'>): boolean {
  if (recipe.unitId) return recipe.unitId === unit.id;
  return recipe.model === null || sameName(recipe.model, unit.model);
}

/** @param units those whose serial matches the query. */
export const recipeMatches = (recipe: Recipe, query: string, units: readonly Pick<Unit, 'id' | 'model'>[]) =>
  matches(recipe.title, query) || matches(recipe.model, query) || units.some((unit) => recipeFits(recipe, unit));
