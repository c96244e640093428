// The tests of one period, for the quality figures and the test log.
import { setImmediate } from 'node:timers/promises';
import {
  addDays,
  inNumberOrder,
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

/** Few enough that other requests, which get their turn between slices, hardly notice a report over years. */
const TESTS_A_SLICE = 1_000;

/** A span in parts, oldest first. */
export async function* slicesOf(db: Db, { first, end }: Span): AsyncGenerator<Span> {
  for (let next = first; next < end; await setImmediate()) {
    const beyond = testsIn(db, { first: next, end }).select('seq').orderBy('seq').limit(1).offset(TESTS_A_SLICE);
    const slice = { first: next, end: (await beyond.executeTakeFirst())?.seq ?? end };
    yield slice;
    next = slice.end;
  }
}

/** By a tally's key. */
type Counts = Map<string, Pick<Tally, 'total' | 'hits'>>;

function addTo(counts: Counts, key: string | null, total: unknown, hits: unknown): void {
  if (key === null) return;
  const known = counts.get(key) ?? { total: 0, hits: 0 };
  counts.set(key, { total: known.total + Number(total), hits: known.hits + Number(hits) });
}

const firstTestsIn = (db: Db, span: Span) =>
  testsIn(db, span)
    .select(({ fn }) => [
      'firstWeek',
      'firstModelKey',
      fn.countAll().as('total'),
      sql`sum(doc ->> '$.result' = 'pass')`.as('hits')
    ])
    .groupBy(['firstModelKey', 'firstWeek'])
    .execute();

/** Naming the checks lets the database go straight to each one's failures in the span. */
const failuresIn = (db: Db, { first, end }: Span) =>
  db
    .selectFrom('testMarks')
    .select(({ fn }) => ['mark', fn.countAll().as('total')])
    .where('kind', '=', 'failed')
    .where('mark', 'in', db.selectFrom('tallies').select('key').where('tallies.kind', '=', 'failed'))
    .where('seq', '>=', first)
    .where('seq', '<', end)
    .groupBy('mark')
    .execute();

async function countsIn(db: Db, span: Span): Promise<Record<'week' | 'model' | 'failed', Counts>> {
  const counts = { week: new Map(), model: new Map(), failed: new Map() };
  for await (const slice of slicesOf(db, span)) {
    for (const { firstWeek, firstModelKey, total, hits } of await firstTestsIn(db, slice)) {
      addTo(counts.week, firstWeek, total, hits);
      addTo(counts.model, firstModelKey, total, hits);
    }
    for (const { mark, total } of await failuresIn(db, slice)) addTo(counts.failed, mark, total, 0);
  }
  return counts;
}

const yieldIn = ({ total, hits }: Tally): Yield => ({ tested: total, passedFirstTime: hits });
const byLabel = (a: Tally, b: Tally) => inNumberOrder(a.label, b.label);

/** With no period, it reads the running counts alone, and gives only the latest weeks. */
export async function qualitySummary(db: Db, period: Period): Promise<QualitySummary> {
  const counts = period.from || period.to ? await countsIn(db, await spanOf(db, period)) : null;
  async function tallied(kind: 'week' | 'model' | 'failed'): Promise<Tally[]> {
    const overall = await talliesOf(db, kind).orderBy('key').execute();
    if (!counts) return overall;
    const counted = counts[kind];
    return overall.flatMap((tally) => (counted.has(tally.key) ? { ...tally, ...counted.get(tally.key) } : []));
  }
  const [weeks, models, failed] = [await tallied('week'), await tallied('model'), await tallied('failed')];
  const readings = await talliesOf(db, 'reading').execute();
  return {
    byWeek: (counts ? weeks : weeks.slice(-QUALITY_SUMMARY.weeks)).map((tally) => ({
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
  for (let next: number | undefined = first; next !== undefined; await setImmediate()) {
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
