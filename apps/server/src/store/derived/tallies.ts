import type { Db } from '../../shared/database/schema';
import type { Tally } from '../../shared/database/quality-tables';

/** Adds to a count. Writes take turns, so no other can start the same tally meanwhile. */
export async function addToTally(db: Db, change: Omit<Tally, 'hits' | 'unit'> & Partial<Tally>): Promise<void> {
  const tally = { hits: 0, unit: null, ...change };
  const { kind, key } = tally;
  const known = await db
    .selectFrom('tallies')
    .selectAll()
    .where('kind', '=', kind)
    .where('key', '=', key)
    .executeTakeFirst();
  if (known) {
    tally.total += known.total;
    tally.hits += known.hits;
    // A check takes its newest wording; a model or carrier keeps the spelling in which it was first typed.
    if (kind === 'model' || kind === 'carrier') tally.label = known.label;
  }
  await db.replaceInto('tallies').values(tally).execute();
}

export const talliesOf = (db: Db, kind: Tally['kind']) =>
  db.selectFrom('tallies').selectAll().where('kind', '=', kind).where('total', '>', 0);
