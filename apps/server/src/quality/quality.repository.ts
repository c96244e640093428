import type { Db } from '../shared/database/schema';
import type { QualityTables } from './quality.tables';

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
  const readings = db
    .selectFrom('readings')
    .innerJoin('tests', 'tests.seq', 'readings.seq')
    .select(['readings.seq', 'doc', 'value', 'min', 'max', 'unit', 'outOfRange'])
    .where('checkKey', '=', key)
    .where('readings.seq', '<', before)
    .orderBy('readings.seq', 'desc')
    .limit(count);
  return (modelKey ? readings.where('modelKey', '=', modelKey) : readings).execute();
}
