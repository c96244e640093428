// The imports that are under way, and the rows that they have yet to turn into units.
import { identityKey, type Actor, type Body, type Instant } from '@ovens/domain';
import { decode } from '../shared/database/docs';
import type { Db, Schema } from '../shared/database/schema';

export interface Import {
  id: string;
  actor: Actor;
  begunAt: Instant;
  count: number;
  dealerKeys: string[];
}

export interface ImportRow {
  position: number;
  body: Body<'createUnit'>;
}

type State = Schema['imports']['state'];

/** Units made at one instant are listed by id, so these sort in the file's order. */
export const importedId = (importId: string, position: number) => `${importId}-${String(position).padStart(5, '0')}`;

export async function saveDraft(db: Db, draft: Import): Promise<void> {
  const { id, begunAt } = draft;
  await db
    .insertInto('imports')
    .values({ id, state: 'draft', begunAt, doc: JSON.stringify(draft) })
    .execute();
}

/** Says whether it was still a draft. */
export async function decideDraft(db: Db, id: string, state: Exclude<State, 'draft'>): Promise<boolean> {
  const draft = db.updateTable('imports').where('id', '=', id).where('state', '=', 'draft');
  return (await draft.set({ state }).executeTakeFirst()).numUpdatedRows > 0;
}

export async function importsThatAre(db: Db, state: State): Promise<Import[]> {
  const rows = await db.selectFrom('imports').select('doc').where('state', '=', state).execute();
  return rows.map(({ doc }) => decode<Import>(doc));
}

export async function deleteImport(db: Db, id: string): Promise<void> {
  await db.deleteFrom('imports').where('id', '=', id).execute();
}

export async function saveRows(db: Db, importId: string, rows: ImportRow[]): Promise<void> {
  const values = rows.map(({ position, body }) => ({
    importId,
    position,
    serialKey: identityKey(body.serial),
    doc: JSON.stringify(body)
  }));
  await db.insertInto('importRows').values(values).execute();
}

/** The first rows that an import has left, or the first from a position on. */
export async function rowsLeft(db: Db, importId: string, limit: number, from = 0): Promise<ImportRow[]> {
  const rows = await db
    .selectFrom('importRows')
    .select(['position', 'doc'])
    .where('importId', '=', importId)
    .where('position', '>=', from)
    .orderBy('position')
    .limit(limit)
    .execute();
  return rows.map(({ position, doc }) => ({ position, body: decode<ImportRow['body']>(doc) }));
}

/** Takes an import's first rows out of the table, and the import itself with the last of them. */
export async function takeRows(db: Db, importId: string, count: number) {
  const rows = await rowsLeft(db, importId, count + 1);
  const [next] = rows.splice(count);
  const own = db.deleteFrom('importRows').where('importId', '=', importId);
  await (next ? own.where('position', '<', next.position) : own).execute();
  if (!next) await deleteImport(db, importId);
  return { rows, areLast: !next };
}

/** Whether an accepted import is about to make a unit with this serial. */
export async function isReserved(db: Db, serial: string): Promise<boolean> {
  const row = await db
    .selectFrom('importRows')
    .innerJoin('imports', 'imports.id', 'importId')
    .select('position')
    .where('serialKey', '=', identityKey(serial))
    .where('state', '=', 'accepted')
    .executeTakeFirst();
  return row !== undefined;
}

/** Whether this is one of the ids that an import under way gives its units. */
export async function isIdReserved(db: Db, unitId: string): Promise<boolean> {
  const importId = /^(.+)-\d{5}$/.exec(unitId)?.[1];
  if (!importId) return false;
  return (await db.selectFrom('imports').select('id').where('id', '=', importId).executeTakeFirst()) !== undefined;
}

/** The serial keys of the units that have been written since the counter stood at `seq`. */
export async function serialKeysSince(db: Db, seq: number): Promise<string[]> {
  const rows = await db.selectFrom('units').select('serialKey').where('seq', '>', seq).execute();
  return rows.map(({ serialKey }) => serialKey);
}
