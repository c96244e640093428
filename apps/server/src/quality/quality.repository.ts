import type { Db } from '../shared/database/schema';
import type { QualityTables } from '../shared/database/quality-tables';

export type Mark = Omit<QualityTables['testMarks'], 'seq'>;

/** The newest `count` rows before a `seq`. */
interface Slice {
  before: number | undefined;
  count: number;
}

/** With marks, the list walks the first one's index, and so reads no test that lacks it. */
export function findTests(
  db: Db,
  { week, modelKey, marks }: { week?: string; modelKey?: string; marks: Mark[] },
  { before = Number.MAX_SAFE_INTEGER, count }: Slice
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
  if (!lead) return tests.where('tests.seq', '<', before).orderBy('tests.seq', 'desc').execute();
  return tests
    .innerJoin('testMarks', 'testMarks.seq', 'tests.seq')
    .where('testMarks.kind', '=', lead.kind)
    .where('testMarks.mark', '=', lead.mark)
    .where('testMarks.seq', '<', before)
    .orderBy('testMarks.seq', 'desc')
    .execute();
}

export function findReadings(
  db: Db,
  key: string,
  modelKey: string | undefined,
  { before = Number.MAX_SAFE_INTEGER, count }: Slice
) {
  // The page is found first, from an index alone. Otherwise SQLite reads every model's readings to find a rare one's.
  let page = db
    .selectFrom('readings')
    .select(['checkKey', 'seq'])
    .where('checkKey', '=', key)
    .where('seq', '<', before)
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
