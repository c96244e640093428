import { sql } from 'kysely';
import { prepared } from '../shared/database/prepared';
import type { Db } from '../shared/database/schema';
import type { Tally } from './quality.tables';

const find = prepared((db, { kind, key }: Pick<Tally, 'kind' | 'key'>) =>
  db.selectFrom('tallies').select('label').where('kind', '=', kind).where('key', '=', key)
);

const raise = prepared((db, { kind, key, total, hits, label, unit }: Tally) =>
  db
    .updateTable('tallies')
    .set({ total: sql`total + ${total}`, hits: sql`hits + ${hits}`, label, unit })
    .where('kind', '=', kind)
    .where('key', '=', key)
);

/** Adds to a count. Writes take turns, so no other can start the same tally meanwhile. */
export async function addToTally(db: Db, change: Omit<Tally, 'hits' | 'unit'> & Partial<Tally>): Promise<void> {
  const tally = { hits: 0, unit: null, ...change };
  const [known] = await find(db, { kind: tally.kind, key: tally.key });
  // A check takes its newest wording; a model or carrier keeps the spelling in which it was first typed.
  const keepsLabel = tally.kind === 'model' || tally.kind === 'carrier';
  if (known) await raise(db, keepsLabel ? { ...tally, label: known.label } : tally);
  else await db.insertInto('tallies').values(tally).execute();
}

export const talliesOf = (db: Db, kind: Tally['kind']) =>
  db.selectFrom('tallies').selectAll().where('kind', '=', kind).where('total', '>', 0);
