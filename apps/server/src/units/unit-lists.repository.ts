import { searchKey, type Scope, type Unit } from '@ovens/domain';
import { LAST_CHARACTER } from '../common/paging';
import { decode } from '../shared/database/docs';
import { prepared } from '../shared/database/prepared';
import type { Db } from '../shared/database/schema';

/** Whether the scope reaches any unit at all. If so, its `dealerKey` narrows every query. */
export const reachesUnits = ({ staff, dealerKey }: Scope) => staff || dealerKey !== null;

/** A query in two forms: for staff, and narrowed to one dealer. */
function scoped<Values extends object, Row>(make: (narrow: boolean) => (db: Db, values: Values) => Promise<Row[]>) {
  const [all, narrowed] = [make(false), make(true)];
  return (db: Db, values: Values & { dealerKey: string | null }) =>
    (values.dealerKey === null ? all : narrowed)(db, values);
}

export const newestUnits = scoped((narrow) =>
  prepared((db, { dealerKey, before, limit }: { dealerKey: string | null; before: string; limit: number }) =>
    db
      .selectFrom('units')
      .select(['place', 'doc'])
      .$if(narrow, (query) => query.where('dealerKey', '=', dealerKey))
      .where('place', '<', before)
      .orderBy('place', 'desc')
      .limit(limit)
  )
);

interface TailRange {
  dealerKey: string | null;
  from: string;
  afterId: string;
  to: string;
  length: number;
  limit: number;
}

/** The stretch of `serialTails` that holds each unit whose serial has this text in it, once. */
export function tailRange(text: string, dealerKey: string | null, limit: number, after?: [string, string]): TailRange {
  const key = searchKey(text);
  const [from, afterId] = after && after[0] >= key ? after : [key, ''];
  return { dealerKey, from, afterId, to: key + LAST_CHARACTER, length: key.length, limit };
}

export const tailsIn = (db: Db, { dealerKey, from, afterId, to, length }: Omit<TailRange, 'limit'>, narrow: boolean) =>
  db
    .selectFrom('serialTails')
    .$if(narrow, (query) => query.where('serialTails.dealerKey', '=', dealerKey))
    .where('tail', '>=', from)
    .where('tail', '<', to)
    .where((eb) => eb.or([eb('tail', '>', from), eb('serialTails.unitId', '>', afterId)]))
    .where('shortest', '<=', length);

/** In the order of what follows the match, so a serial that ends with the text comes first. */
export const searchUnits = scoped((narrow) =>
  prepared((db, range: TailRange) =>
    tailsIn(db, range, narrow)
      .innerJoin('units', 'units.id', 'serialTails.unitId')
      .select(['tail', 'serialTails.unitId', 'doc'])
      .orderBy('tail')
      .orderBy('serialTails.unitId')
      .limit(range.limit)
  )
);

export const searchUnitIds = scoped((narrow) =>
  prepared((db, range: TailRange) => tailsIn(db, range, narrow).select('unitId').limit(range.limit))
);

/** The oldest unit with each value of a column. */
export async function firstUnitOfEach(db: Db, column: 'modelKey' | 'dealerKey'): Promise<Unit[]> {
  const firsts = db
    .selectFrom('units')
    .select((eb) => eb.fn.min('place').as('first'))
    .groupBy(column)
    .as('firsts');
  const rows = await db.selectFrom(firsts).innerJoin('units', 'place', 'first').select('doc').execute();
  return rows.map(({ doc }) => decode<Unit>(doc));
}
