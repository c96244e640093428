import { Injectable } from '@nestjs/common';
import {
  identityKey,
  QUALITY_SUMMARY,
  splitInstruments,
  weekOf,
  type CarrierDamage,
  type Day,
  type Page,
  type QualitySummary,
  type Reading,
  type TestedUnit,
  type Yield
} from '@ovens/domain';
import { pageOf, readCursor, type PageQuery } from '../common/paging';
import { Database } from '../shared/database/database';
import type { Tally } from '../shared/database/quality-tables';
import { findReadings, findTests, type Mark } from './quality.repository';
import { talliesOf } from '../store/derived/tallies';

export interface AttemptsQuery extends PageQuery {
  week?: Day;
  model?: string;
  failedKey?: string;
  instrument?: string;
}

export interface ReadingsQuery extends PageQuery {
  key: string;
  model?: string;
}

const yieldIn = ({ total, hits }: Tally): Yield => ({ tested: total, passedFirstTime: hits });
const byLabel = (a: Tally, b: Tally) => a.label.localeCompare(b.label, 'en', { numeric: true });
const sliceFor = ({ cursor, limit }: PageQuery) => ({ before: readCursor(cursor, 'number')?.[0], count: limit + 1 });

function paged<Row extends { seq: number }, T>(rows: Row[], limit: number, read: (row: Row) => T): Page<T> {
  const { items, nextCursor } = pageOf(rows, limit, ({ seq }) => [seq]);
  return { items: items.map(read), nextCursor };
}

@Injectable()
export class QualityService {
  constructor(private readonly database: Database) {}

  summary(): Promise<QualitySummary> {
    return this.database.snapshot(async (db) => {
      const weeks = await talliesOf(db, 'week').orderBy('key', 'desc').limit(QUALITY_SUMMARY.weeks).execute();
      const models = await talliesOf(db, 'model').execute();
      const failed = await talliesOf(db, 'failed')
        .orderBy('total', 'desc')
        .orderBy('key')
        .limit(QUALITY_SUMMARY.mostFailed)
        .execute();
      const readings = await talliesOf(db, 'reading').execute();
      return {
        byWeek: weeks.reverse().map((tally) => ({ week: tally.key, ...yieldIn(tally) })),
        byModel: models.sort(byLabel).map((tally) => ({ model: tally.label, ...yieldIn(tally) })),
        mostFailed: failed.map(({ key, label, total }) => ({ key, label, failures: total })),
        readings: readings.sort(byLabel).map(({ key, label, unit }) => ({ key, label, unit }))
      };
    });
  }

  async attempts({ week, model, failedKey, instrument, ...page }: AttemptsQuery): Promise<Page<TestedUnit>> {
    // An ID typed with a space was stored as two, so it is found by both.
    const marks: Mark[] = splitInstruments(instrument ?? '').map((mark) => ({ kind: 'instrument', mark }));
    if (instrument && !marks.length) return { items: [], nextCursor: null };
    if (failedKey) marks.push({ kind: 'failed', mark: failedKey });
    const filter = { week: week && weekOf(week), modelKey: model && identityKey(model), marks };
    const rows = await findTests(this.database.reader, filter, sliceFor(page));
    return paged(rows, page.limit, ({ doc }) => JSON.parse(doc) as TestedUnit);
  }

  async readings({ key, model, ...page }: ReadingsQuery): Promise<Page<Reading>> {
    const rows = await findReadings(this.database.reader, key, model && identityKey(model), sliceFor(page));
    return paged(rows, page.limit, ({ doc, value, min, max, unit, outOfRange }) => ({
      ...(JSON.parse(doc) as TestedUnit),
      value,
      min,
      max,
      unit,
      outOfRange: outOfRange === 1
    }));
  }

  async carriers(): Promise<CarrierDamage> {
    const tallies = await talliesOf(this.database.reader, 'carrier').orderBy('hits', 'desc').orderBy('key').execute();
    return { items: tallies.map(({ label, total, hits }) => ({ carrier: label, inspected: total, damaged: hits })) };
  }
}
