import { Injectable } from '@nestjs/common';
import { notFound, recipeFits, recipeMatches, sortKey, type Page, type Recipe } from '@ovens/domain';
import { byPlace, pageOf, readCursor, type PageQuery } from '../common/paging';
import { Database } from '../shared/database/database';
import { findUnit } from '../store/units.repository';
import { allRecipes, unitsStandingFor } from '../store/recipes.repository';

export type RecipesQuery = PageQuery & { q?: string; unitId?: string };

@Injectable()
export class RecipesService {
  constructor(private readonly database: Database) {}

  /** By title. A factory's recipes are few enough for every phone to carry, so the domain's own rules sift them. */
  async list({ q = '', unitId, cursor, limit }: RecipesQuery): Promise<Page<Recipe>> {
    const { reader } = this.database;
    const [after] = readCursor(cursor, 'string') ?? [''];
    const unit = unitId ? await findUnit(reader, unitId) : undefined;
    if (unit === null) throw notFound();
    const named = q ? await unitsStandingFor(reader, q) : [];
    const rows = (await allRecipes(reader))
      .filter((recipe) => (!unit || recipeFits(recipe, unit)) && recipeMatches(recipe, q, named))
      .map((recipe) => ({ recipe, place: `${sortKey(recipe.title).slice(0, 100)} ${recipe.id}` }))
      .filter(({ place }) => place > after);
    const page = pageOf(rows.sort(byPlace), limit, ({ place }) => [place]);
    return { ...page, items: page.items.map(({ recipe }) => recipe) };
  }
}
