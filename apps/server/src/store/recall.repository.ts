import { traceFilterOf, type Page, type RecallSearch } from '@ovens/domain';
import { pageOf, readCursor, type PageQuery } from '../common/paging';
import type { Db } from '../shared/database/schema';
import { allInstruments } from './instruments.repository';

/** The units that `isFoundBy` would find, in the order of their ids. */
export async function recalledUnits(
  db: Db,
  dealerKey: string | null,
  { cursor, limit, ...search }: RecallSearch & PageQuery
): Promise<Page<{ doc: string }>> {
  const { kind, keys, otherTags, from, to } = traceFilterOf(search, search.part ? [] : await allInstruments(db));
  const [after] = readCursor(cursor, 'string') ?? [''];
  let found = db
    .selectFrom('traces')
    .select('unitId')
    .distinct()
    .where('kind', '=', kind)
    .where('key', 'in', keys)
    .where('unitId', '>', after)
    .orderBy('unitId')
    .limit(limit + 1);
  if (otherTags.length) found = found.where('entry', 'not in', otherTags);
  if (from) found = found.where((eb) => eb('lastDay', 'is', null).or('lastDay', '>=', from));
  if (to) found = found.where('firstDay', '<=', to);
  if (dealerKey !== null) {
    found = found.where('unitId', 'in', db.selectFrom('units').select('id').where('dealerKey', '=', dealerKey));
  }
  const rows = await db
    .selectFrom(found.as('found'))
    .innerJoin('units', 'units.id', 'found.unitId')
    .select(['unitId', 'doc'])
    .orderBy('unitId')
    .execute();
  return pageOf(rows, limit, ({ unitId }) => [unitId]);
}
