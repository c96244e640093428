import { Injectable } from '@nestjs/common';
import { fitsAnyOf, notFound, recipeSearch, sortKey, type Page, type Recipe } from '@ovens/domain';
import { byPlace, pageOf, readCursor, type PageQuery } from '../common/paging';
import { Database } from '../shared/database/database';
import { findUnit } from '../store/units.repository';
import { allRecipes, recipesStamp, unitsWithSerial } from '../store/recipes.repository';

export type RecipesQuery = PageQuery & { q?: string; unitId?: string };

interface Listed {
  recipe: Recipe;
  place: string;
}

const listed = (recipe: Recipe): Listed => ({ recipe, place: `${sortKey(recipe.title).slice(0, 100)} ${recipe.id}` });

@Injectable()
export class RecipesService {
  private kept?: { stamp: string; byTitle: Listed[] };

  constructor(private readonly database: Database) {}

  /** By title. A factory's recipes are few enough for every phone to carry, so the domain's own rules sift them. */
  async list({ q = '', unitId, cursor, limit }: RecipesQuery): Promise<Page<Recipe>> {
    const { reader } = this.database;
    const [after] = readCursor(cursor, 'string') ?? [''];
    const unit = unitId ? await findUnit(reader, unitId) : undefined;
    if (unit === null) throw notFound();
    const fits = unit ? fitsAnyOf([unit]) : () => true;
    const isFound = recipeSearch(q, q ? await unitsWithSerial(reader, q) : []);

    const rows: Listed[] = [];
    for (const row of await this.byTitle()) {
      if (row.place > after && fits(row.recipe) && isFound(row.recipe)) rows.push(row);
      if (rows.length > limit) break;
    }
    const page = pageOf(rows, limit, ({ place }) => [place]);
    return { ...page, items: page.items.map(({ recipe }) => recipe) };
  }

  /** The stamp is read first, so a change that comes between the two reads only has the recipes read again. */
  private async byTitle(): Promise<Listed[]> {
    const { reader } = this.database;
    const stamp = await recipesStamp(reader);
    if (this.kept?.stamp !== stamp)
      this.kept = { stamp, byTitle: (await allRecipes(reader)).map(listed).sort(byPlace) };
    return this.kept.byTitle;
  }
}
