import type { Recipe, Unit } from '@ovens/domain';
import type { Write } from '../shared/database/database';
import { decode, stored } from '../shared/database/docs';
import type { Db, Stored } from '../shared/database/schema';
import { topic } from '../shared/events/topics';
import { recordRemoval } from './removals.repository';
import { tailsMatching } from './unit-lists.repository';

export async function findRecipe(db: Db, id: string): Promise<Stored<Recipe> | null> {
  const row = await db.selectFrom('recipes').select(['seq', 'doc']).where('id', '=', id).executeTakeFirst();
  return row ? stored(row) : null;
}

export const allRecipes = async (db: Db) =>
  (await db.selectFrom('recipes').select('doc').execute()).map(({ doc }) => decode<Recipe>(doc));

export async function recipesOf(db: Db, unitId: string): Promise<Recipe[]> {
  const rows = await db.selectFrom('recipes').select('doc').where('unitId', '=', unitId).execute();
  return rows.map(({ doc }) => decode<Recipe>(doc));
}

/** Enough of the units whose serial has this text to find their recipes: one of each model, and any with its own. */
export async function unitsStandingFor(db: Db, text: string): Promise<Pick<Unit, 'id' | 'model'>[]> {
  const matching = tailsMatching(db, text, null).innerJoin('units', 'units.id', 'serialTails.unitId');
  const perModel = matching.select((eb) => [eb.fn.min('units.id').as('id'), 'modelKey as model']).groupBy('modelKey');
  const withOwn = matching
    .select(['units.id', 'modelKey as model'])
    .where('units.id', 'in', db.selectFrom('recipes').select('recipes.unitId').$castTo<{ unitId: string }>());
  return [...(await perModel.execute()), ...(await withOwn.execute())];
}

export async function saveRecipe(write: Write, id: string, recipe: Recipe | null): Promise<void> {
  if (!recipe) {
    await write.db.deleteFrom('recipes').where('id', '=', id).execute();
    return recordRemoval(write, topic.staff, 'recipe', id);
  }
  const row = { id, unitId: recipe.unitId, seq: write.nextSeq(), doc: JSON.stringify(recipe) };
  await write.db.replaceInto('recipes').values(row).execute();
  write.poke(topic.staff);
}

export async function deleteRecipesOf(write: Write, unitId: string): Promise<void> {
  const rows = await write.db.selectFrom('recipes').select('id').where('unitId', '=', unitId).execute();
  for (const { id } of rows) await saveRecipe(write, id, null);
}
