import type { Page, Unit } from '@ovens/domain';
import { pageOf, readCursor, type PageQuery } from '../common/paging';
import type { Db } from '../shared/database/schema';
import { inSlices } from '../shared/limits/slices';

const KEYS_A_QUERY = 100;

/** The units that have these serial keys, by key. Other requests get their turn between queries. */
export async function unitsBySerialKey(db: Db, keys: string[]): Promise<Map<string, Unit>> {
  const found = new Map<string, Unit>();
  for await (const some of inSlices(keys, KEYS_A_QUERY)) {
    const rows = await db.selectFrom('units').select(['serialKey', 'doc']).where('serialKey', 'in', some).execute();
    for (const { serialKey, doc } of rows) found.set(serialKey, JSON.parse(doc) as Unit);
  }
  return found;
}

/** Oldest first. A unit keeps its place when it is edited, so an export under way gives none twice. */
export async function oldestUnits(db: Db, { cursor, limit }: PageQuery): Promise<Page<Unit>> {
  const [after] = readCursor(cursor, 'string') ?? [''];
  const rows = await db
    .selectFrom('units')
    .select(['place', 'doc'])
    .where('place', '>', after)
    .orderBy('place')
    .limit(limit + 1)
    .execute();
  const { items, nextCursor } = pageOf(rows, limit, ({ place }) => [place]);
  return { items: items.map(({ doc }) => JSON.parse(doc) as Unit), nextCursor };
}
