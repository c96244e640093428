import { isOpenOrRecent, recentSince } from '@ovens/domain';
import { readState } from '../shared/database/database';
import { decode } from '../shared/database/docs';
import type { Db } from '../shared/database/schema';
import { findUnit } from '../store/units.repository';

type DocTable = 'units' | 'tasks' | 'maintenance' | 'recipes' | 'templates' | 'settings';

/** For the tables whose records travel with their unit, the field that names it. */
const UNIT_FIELD: Partial<Record<DocTable, 'id' | 'unitId'>> = { units: 'id', tasks: 'unitId', maintenance: 'unitId' };
const ROWS_A_STEP = 200;

/** On SQLite a whole migration is one transaction already. On MySQL it is none. */
export const allOrNothing = <T>(db: Db, work: (db: Db) => Promise<T>) =>
  db.isTransaction ? work(db) : db.transaction().execute(work);

/** A new `seq` on an oven finished long ago would send it to every phone, although none of them carries it. */
async function isOnPhones(db: Db, table: DocTable, doc: string): Promise<boolean> {
  const field = UNIT_FIELD[table];
  if (!field) return true;
  const unit = await findUnit(db, decode<Record<typeof field, string>>(doc)[field]);
  return unit !== null && isOpenOrRecent(unit, recentSince(new Date().toISOString()));
}

/**
 * Rewrites the documents of one table, and raises their `seq` so that phones receive them at their next pull.
 * @param rewrite gives the new document, or null to leave one alone. A migration that was cut short is run again, so it
 * must give null for a document that it has already rewritten. Any query of its own goes through the handle given.
 */
export async function rewriteDocs<Old extends object>(
  outer: Db,
  table: DocTable,
  rewrite: (record: Old, db: Db) => Promise<object | null> | object | null
): Promise<void> {
  const { seq: last } = await readState(outer);
  const rewriteAfter = async (db: Db, after: number) => {
    const rows = await db
      .selectFrom(table)
      .select(['seq', 'doc'])
      .where('seq', '>', after)
      .where('seq', '<=', last)
      .orderBy('seq')
      .limit(ROWS_A_STEP)
      .execute();
    let { seq: counter } = await readState(db);
    for (const row of rows) {
      const record = await rewrite(decode<Old>(row.doc), db);
      if (!record) continue;
      const seq = (await isOnPhones(db, table, row.doc)) ? ++counter : row.seq;
      await db
        .updateTable(table)
        .set({ seq, doc: JSON.stringify(record) })
        .where('seq', '=', row.seq)
        .execute();
    }
    await db.updateTable('state').set({ seq: counter }).execute();
    return rows.at(-1)?.seq;
  };

  let reached: number | undefined = 0;
  while (reached !== undefined) {
    const after: number = reached;
    reached = await allOrNothing(outer, (db) => rewriteAfter(db, after));
  }
}
