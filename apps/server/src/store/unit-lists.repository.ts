import { SEARCH_FIELDS, searchKey, soughtText, type Scope, type SearchField, type Unit } from '@ovens/domain';
import { LAST_CHARACTER } from '../common/paging';
import { decode } from '../shared/database/docs';
import { preparedByScope, type Given } from '../shared/database/prepared';
import type { Db } from '../shared/database/schema';

/** Whether the scope reaches any unit at all. If so, its `dealerKey` narrows every query. */
export const reachesUnits = ({ staff, dealerKey }: Scope) => staff || dealerKey !== null;

export const newestUnits = (db: Db, dealerKey: string | null, before: string, limit: number) =>
  db
    .selectFrom('units')
    .select(['place', 'doc'])
    .$if(dealerKey !== null, (query) => query.where('dealerKey', '=', dealerKey))
    .where('place', '<', before)
    .orderBy('place', 'desc')
    .limit(limit)
    .execute();

/** The last row of the page before. */
export type TailCursor = [tail: string, unitId: string];

/** Where a search starts and ends in `serialTails`. */
export function stretchFor(text: string, dealerKey: string | null, limit: number, after?: TailCursor) {
  const key = searchKey(text);
  const [tail, unitId] = after && after[0] >= key ? after : [key, ''];
  return { tail, unitId, end: key + LAST_CHARACTER, length: key.length, dealerKey, limit };
}

export type Stretch = ReturnType<typeof stretchFor>;

/**
 * Each unit whose serial has the text in it, once. They are in the order of what follows the match, so a serial that
 * ends with the text comes first.
 */
export const tailsMatching = (db: Db, given: Given<Stretch>, isDealers: boolean) =>
  db
    .selectFrom('serialTails')
    .$if(isDealers, (query) => query.where('serialTails.dealerKey', '=', given('dealerKey')))
    .where('tail', '>=', given('tail'))
    .where('tail', '<', given('end'))
    .where('shortest', '<=', given('length'))
    .where((eb) => eb('tail', '>', given('tail')).or('serialTails.unitId', '>', given('unitId')))
    .orderBy('tail')
    .orderBy('serialTails.unitId')
    .limit(given('limit'));

const unitsIn = preparedByScope((db, given: Given<Stretch>, isDealers) =>
  tailsMatching(db, given, isDealers)
    .innerJoin('units', 'units.id', 'serialTails.unitId')
    .select(['tail', 'serialTails.unitId', 'doc'])
);

const unitIdsIn = preparedByScope((db, given: Given<Stretch>, isDealers) =>
  tailsMatching(db, given, isDealers).select('unitId')
);

export const searchUnits = (db: Db, text: string, dealerKey: string | null, limit: number, after?: TailCursor) =>
  unitsIn(db, stretchFor(text, dealerKey, limit, after));

/** Room for a whole tracking number. Without a limit, a long address would take the square of its length to store. */
const TAIL_START = /^.{0,40}/su;
export const cutToTail = (text: string) => TAIL_START.exec(text)?.[0] ?? '';

/** As `searchUnits`, in any one field. Only the start of a long text is compared, so the caller checks the rest. */
export async function searchUnitsBy(
  db: Db,
  field: SearchField,
  text: string,
  dealerKey: string | null,
  limit: number,
  after?: TailCursor
) {
  if (field === 'serial') return searchUnits(db, text, dealerKey, limit, after);
  const key = cutToTail(soughtText(text, field));
  if (!key) return [];
  const [tail, unitId] = after && after[0] >= key ? after : [key, ''];
  return (
    db
      .selectFrom('detailTails')
      .innerJoin('units', 'units.id', 'detailTails.unitId')
      .select(['tail', 'unitId', 'doc'])
      .$if(dealerKey !== null, (query) => query.where('detailTails.dealerKey', '=', dealerKey))
      .where('field', '=', SEARCH_FIELDS.indexOf(field))
      // Comparing both columns at once lets a page start within the many units that share a model's tail.
      .where((eb) => eb(eb.refTuple('tail', 'unitId'), '>', eb.tuple(tail, unitId)))
      .where('tail', '<', key + LAST_CHARACTER)
      .where('shortest', '<=', key.length)
      .orderBy('tail')
      .orderBy('unitId')
      .limit(limit)
      .execute()
  );
}

export async function searchUnitIds(db: Db, text: string, dealerKey: string | null, limit: number): Promise<string[]> {
  const rows = await unitIdsIn(db, stretchFor(text, dealerKey, limit));
  return rows.map(({ unitId }) => unitId);
}

/** The oldest unit with each value of a column. It jumps from value to value, where grouping would read every unit. */
export async function firstUnitOfEach(db: Db, column: 'modelKey' | 'dealerKey'): Promise<Unit[]> {
  const firsts: Unit[] = [];
  const inOrder = db
    .selectFrom('units')
    .select([`${column} as value`, 'doc'])
    .orderBy(column)
    .orderBy('place')
    .limit(1);
  for (let after = ''; ;) {
    const row = await inOrder.where(column, '>', after).executeTakeFirst();
    if (!row?.value) return firsts;
    firsts.push(decode<Unit>(row.doc));
    after = row.value;
  }
}
