// The tests of one period, for the quality figures and the test log.
import {
  addDays,
  QUALITY_SUMMARY,
  startOf,
  type Attempt,
  type Period,
  type QualitySummary,
  type TestedUnit,
  type Unit,
  type Yield
} from '@ovens/domain';
import { sql } from 'kysely';
import { decode } from '../shared/database/docs';
import { TESTS_A_MILLISECOND, type Tally } from '../shared/database/quality-tables';
import type { Db } from '../shared/database/schema';
import { talliesOf } from './derived/tallies';
import { readSettings } from './settings.repository';
import { loadFile } from './units.repository';

/** The tests from the `seq` `first` up to, but without, `end`. */
export interface Span {
  first: number;
  end: number;
}

export async function spanOf(db: Db, { from, to }: Period): Promise<Span> {
  const { timeZone } = await readSettings(db);
  const seqAt = (day: string) =>
    Math.min(Date.parse(startOf(day, timeZone)) * TESTS_A_MILLISECOND, Number.MAX_SAFE_INTEGER);
  return {
    first: from ? Math.max(0, seqAt(from)) : 0,
    end: to ? Math.max(0, seqAt(addDays(to, 1))) : Number.MAX_SAFE_INTEGER
  };
}

const testsIn = (db: Db, { first, end }: Span) =>
  db.selectFrom('tests').where('seq', '>=', first).where('seq', '<', end);

export async function countTests(db: Db, span: Span): Promise<number> {
  const counted = testsIn(db, span).select(({ fn }) => fn.countAll().as('total'));
  return Number((await counted.executeTakeFirst())?.total ?? 0);
}

type Counted = Pick<Tally, 'key' | 'total' | 'hits'>;

async function firstTestsBy(db: Db, span: Span, column: 'firstWeek' | 'firstModelKey'): Promise<Counted[]> {
  const rows = await testsIn(db, span)
    .where(sql`${sql.ref(column)} is not null`.$castTo<boolean>())
    .select(({ fn }) => [
      `${column} as key`,
      fn.countAll().as('total'),
      sql`sum(doc ->> '$.result' = 'pass')`.as('hits')
    ])
    .groupBy(column)
    .execute();
  return rows.map(({ key, total, hits }) => ({ key: key ?? '', total: Number(total), hits: Number(hits) }));
}

async function failuresIn(db: Db, { first, end }: Span): Promise<Counted[]> {
  const rows = await db
    .selectFrom('testMarks')
    .select(({ fn }) => ['mark', fn.countAll().as('total')])
    .where('kind', '=', 'failed')
    .where('seq', '>=', first)
    .where('seq', '<', end)
    .groupBy('mark')
    .execute();
  return rows.map(({ mark, total }) => ({ key: mark, total: Number(total), hits: 0 }));
}

const yieldIn = ({ total, hits }: Tally): Yield => ({ tested: total, passedFirstTime: hits });
const byLabel = (a: Tally, b: Tally) => a.label.localeCompare(b.label, 'en', { numeric: true });

/** With no period, it reads the running counts alone, and gives only the latest weeks. */
export async function qualitySummary(db: Db, period: Period): Promise<QualitySummary> {
  const span = period.from || period.to ? await spanOf(db, period) : null;
  async function tallied(kind: Tally['kind'], count: (span: Span) => Promise<Counted[]>): Promise<Tally[]> {
    const overall = await talliesOf(db, kind).orderBy('key').execute();
    if (!span) return overall;
    const counted = new Map((await count(span)).map((row) => [row.key, row]));
    return overall.flatMap((tally) => (counted.has(tally.key) ? { ...tally, ...counted.get(tally.key) } : []));
  }
  const weeks = await tallied('week', (within) => firstTestsBy(db, within, 'firstWeek'));
  const models = await tallied('model', (within) => firstTestsBy(db, within, 'firstModelKey'));
  const failed = await tallied('failed', (within) => failuresIn(db, within));
  const readings = await talliesOf(db, 'reading').execute();
  return {
    byWeek: (span ? weeks : weeks.slice(-QUALITY_SUMMARY.weeks)).map((tally) => ({
      week: tally.key,
      ...yieldIn(tally)
    })),
    byModel: models.sort(byLabel).map((tally) => ({ model: tally.label, ...yieldIn(tally) })),
    mostFailed: failed
      .sort((a, b) => b.total - a.total)
      .slice(0, QUALITY_SUMMARY.mostFailed)
      .map(({ key, label, total }) => ({ key, label, failures: total })),
    readings: readings.sort(byLabel).map(({ key, label, unit }) => ({ key, label, unit }))
  };
}

export interface LoggedTest {
  unit: Unit;
  attempt: Attempt;
}

/** Small enough that other requests, which get their turn between pages, hardly notice a log. */
const TESTS_A_PAGE = 20;

/** Every verdict of the span with its frozen record, oldest first. */
export async function* loggedTests(db: Db, { first, end }: Span): AsyncGenerator<LoggedTest[]> {
  for (let next: number | undefined = first; next !== undefined; await new Promise(setImmediate)) {
    const rows: { seq: number; doc: string }[] = await testsIn(db, { first: next, end })
      .select(['seq', 'doc'])
      .orderBy('seq')
      .limit(TESTS_A_PAGE)
      .execute();
    const page: LoggedTest[] = [];
    for (const { doc } of rows) {
      const test = decode<TestedUnit>(doc);
      const file = await loadFile(db, test.unitId, 'production');
      const attempt = file?.tasks.production?.attempts.find(({ number, result }) => number === test.attempt && result);
      if (!file || !attempt) throw new Error(`Test ${test.attempt} of ${test.serial} is counted but has no record`);
      page.push({ unit: file.unit, attempt });
    }
    if (page.length) yield page;
    const last = rows.at(-1);
    next = last && last.seq + 1;
  }
}
