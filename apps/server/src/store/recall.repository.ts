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
    .where('unitId', '>', after)
    .orderBy('unitId')
    .limit(limit + 1);
  if (otherTags.length) found = found.where('entry', 'not in', otherTags);
  if (from) found = found.where((eb) => eb('lastDay', 'is', null).or('lastDay', '>=', from));
  if (to) found = found.where('firstDay', '<=', to);
  if (dealerKey !== null) {
    found = found.where(({ exists, selectFrom }) =>
      exists(selectFrom('units').select('id').whereRef('id', '=', 'unitId').where('dealerKey', '=', dealerKey))
    );
  }
  // Asked for several tags at once, the database would sort all their traces for each page.
  const ids: string[] = [];
  for (const key of keys) ids.push(...(await found.where('key', '=', key).execute()).map(({ unitId }) => unitId));
  const units = db.selectFrom('units').select(['id', 'doc']).where('id', 'in', ids).orderBy('id');
  return pageOf(ids.length ? await units.limit(limit + 1).execute() : [], limit, ({ id }) => [id]);
}
