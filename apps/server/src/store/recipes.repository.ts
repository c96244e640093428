import { setImmediate } from 'node:timers/promises';
import type { Recipe, Unit } from '@ovens/domain';
import type { Write } from '../shared/database/database';
import { decode, stored } from '../shared/database/docs';
import { prepared, type Given } from '../shared/database/prepared';
import type { Db, Stored } from '../shared/database/schema';
import { topic } from '../shared/events/topics';
import { recordRemoval } from './removals.repository';
import { stretchFor, tailsMatching, type Stretch, type TailCursor } from './unit-lists.repository';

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

/** Any change to the recipes changes this: a save takes a higher `seq`, and a deletion lowers the count. */
export async function recipesStamp(db: Db): Promise<string> {
  const recipes = db.selectFrom('recipes');
  const { newest, count } = await db
    .selectNoFrom([
      recipes.select(({ fn }) => fn.max('seq').as('seq')).as('newest'),
      recipes.select(({ fn }) => fn.countAll().as('rows')).as('count')
    ])
    .executeTakeFirstOrThrow();
  return `${newest} ${count}`;
}

const UNITS_A_TURN = 500;

const modelsIn = prepared((db, given: Given<Stretch>) =>
  tailsMatching(db, given, false)
    .innerJoin('units', 'units.id', 'serialTails.unitId')
    .select(['tail', 'units.id', 'modelKey as model'])
);

/** The units whose serial has this text. That can be every unit, so other requests get their turn between pages. */
export async function unitsWithSerial(db: Db, text: string): Promise<Pick<Unit, 'id' | 'model'>[]> {
  const found: Pick<Unit, 'id' | 'model'>[] = [];
  for (let after: TailCursor | undefined; ; await setImmediate()) {
    const page = await modelsIn(db, stretchFor(text, null, UNITS_A_TURN, after));
    found.push(...page);
    const last = page[UNITS_A_TURN - 1];
    if (!last) return found;
    after = [last.tail, last.id];
  }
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
