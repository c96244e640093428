import type { Db } from '../shared/database/schema';
import type { QualityTables } from '../shared/database/quality-tables';
import type { Span } from '../store/test-log.repository';

export type Mark = Omit<QualityTables['testMarks'], 'seq'>;

/** The newest `count` rows of a span. */
export interface Slice extends Span {
  count: number;
}

/** With marks, the list walks the first one's index, and so reads no test that lacks it. */
export function findTests(
  db: Db,
  { week, modelKey, marks }: { week?: string; modelKey?: string; marks: Mark[] },
  { first, end, count }: Slice
): Promise<{ seq: number; doc: string }[]> {
  const [lead, ...others] = marks;
  let tests = db.selectFrom('tests').select(['tests.seq', 'tests.doc']).limit(count);
  if (week) tests = tests.where('firstWeek', '=', week);
  if (modelKey) tests = tests.where('firstModelKey', '=', modelKey);
  for (const { kind, mark } of others) {
    tests = tests.where(({ exists, selectFrom }) =>
      exists(
        selectFrom('testMarks as other')
          .select('other.seq')
          .where('other.kind', '=', kind)
          .where('other.mark', '=', mark)
          .whereRef('other.seq', '=', 'tests.seq')
      )
    );
  }
  if (!lead)
    return tests.where('tests.seq', '>=', first).where('tests.seq', '<', end).orderBy('tests.seq', 'desc').execute();
  return tests
    .innerJoin('testMarks', 'testMarks.seq', 'tests.seq')
    .where('testMarks.kind', '=', lead.kind)
    .where('testMarks.mark', '=', lead.mark)
    .where('testMarks.seq', '>=', first)
    .where('testMarks.seq', '<', end)
    .orderBy('testMarks.seq', 'desc')
    .execute();
}

export function findReadings(db: Db, key: string, modelKey: string | undefined, { first, end, count }: Slice) {
  // The page is found first, from an index alone. Otherwise SQLite reads every model's readings to find a rare one's.
  let page = db
    .selectFrom('readings')
    .select(['checkKey', 'seq'])
    .where('checkKey', '=', key)
    .where('seq', '>=', first)
    .where('seq', '<', end)
    .orderBy('seq', 'desc')
    .limit(count);
  if (modelKey) page = page.where('modelKey', '=', modelKey);
  return db
    .selectFrom(page.as('page'))
    .innerJoin('readings', (join) =>
      join.onRef('readings.checkKey', '=', 'page.checkKey').onRef('readings.seq', '=', 'page.seq')
    )
    .innerJoin('tests', 'tests.seq', 'page.seq')
    .select(['page.seq', 'doc', 'value', 'min', 'max', 'unit', 'outOfRange'])
    .orderBy('page.seq', 'desc')
    .execute();
}

/** Every reading of one check in a span, oldest first. */
export const readingsIn = (db: Db, key: string, modelKey: string | undefined, { first, end }: Span) =>
  db
    .selectFrom('readings')
    .selectAll()
    .where('checkKey', '=', key)
    .$if(Boolean(modelKey), (query) => query.where('modelKey', '=', modelKey ?? ''))
    .where('seq', '>=', first)
    .where('seq', '<', end)
    .orderBy('seq')
    .execute();
