import { Injectable } from '@nestjs/common';
import {
  identityKey,
  Plot,
  tagKey,
  weekOf,
  type CarrierDamage,
  type Day,
  type Page,
  type Period,
  type QualitySummary,
  type Reading,
  type ReadingSeries,
  type TestedUnit
} from '@ovens/domain';
import { pageOf, readCursor, type PageQuery } from '../common/paging';
import { Database } from '../shared/database/database';
import { TESTS_A_MILLISECOND } from '../shared/database/quality-tables';
import { findReadings, findTests, readingsIn, type Mark, type Slice } from './quality.repository';
import { claimTotals } from '../store/derived/claims';
import { talliesOf } from '../store/derived/tallies';
import { qualitySummary, slicesOf, spanOf } from '../store/test-log.repository';

export interface AttemptsQuery extends PageQuery, Period {
  week?: Day;
  model?: string;
  failedKey?: string;
  instrument?: string;
}

export interface ChartQuery extends Period {
  key: string;
  model?: string;
}

export type ReadingsQuery = ChartQuery & PageQuery;

function paged<Row extends { seq: number }, T>(rows: Row[], limit: number, read: (row: Row) => T): Page<T> {
  const { items, nextCursor } = pageOf(rows, limit, ({ seq }) => [seq]);
  return { items: items.map(read), nextCursor };
}

@Injectable()
export class QualityService {
  constructor(private readonly database: Database) {}

  /** It takes no snapshot, which on SQLite would keep every other read waiting while a long period is counted. */
  summary(period: Period = {}): Promise<QualitySummary> {
    return qualitySummary(this.database.reader, period);
  }

  async attempts({ week, model, failedKey, instrument, ...page }: AttemptsQuery): Promise<Page<TestedUnit>> {
    const marks: Mark[] = instrument ? [{ kind: 'instrument', mark: tagKey(instrument) }] : [];
    if (failedKey) marks.push({ kind: 'failed', mark: failedKey });
    const filter = { week: week && weekOf(week), modelKey: model && identityKey(model), marks };
    const rows = await findTests(this.database.reader, filter, await this.sliceFor(page));
    return paged(rows, page.limit, ({ doc }) => JSON.parse(doc) as TestedUnit);
  }

  async readings({ key, model, ...page }: ReadingsQuery): Promise<Page<Reading>> {
    const rows = await findReadings(this.database.reader, key, model && identityKey(model), await this.sliceFor(page));
    return paged(rows, page.limit, ({ doc, value, min, max, unit, outOfRange }) => ({
      ...(JSON.parse(doc) as TestedUnit),
      value,
      min,
      max,
      unit,
      outOfRange: outOfRange === 1
    }));
  }

  async chart({ key, model, ...period }: ChartQuery): Promise<{ series: ReadingSeries[] }> {
    const { reader } = this.database;
    const models = new Map((await talliesOf(reader, 'model').execute()).map((tally) => [tally.key, tally.label]));
    const plot = new Plot();
    for await (const slice of slicesOf(reader, await spanOf(reader, period))) {
      const rows = await readingsIn(reader, key, model && identityKey(model), slice);
      for (const { seq, modelKey, value, min, max, unit, outOfRange } of rows) {
        plot.add({
          at: new Date(Math.floor(seq / TESTS_A_MILLISECOND)).toISOString(),
          model: models.get(modelKey) ?? modelKey,
          value: Number(value),
          min,
          max,
          unit,
          outOfRange: outOfRange === 1
        });
      }
    }
    return { series: plot.series() };
  }

  async carriers(): Promise<CarrierDamage> {
    const tallies = await talliesOf(this.database.reader, 'carrier').orderBy('hits', 'desc').orderBy('key').execute();
    const totals = await claimTotals(this.database.reader);
    return {
      items: tallies.map(({ key, label, total, hits }) => ({
        carrier: label,
        inspected: total,
        damaged: hits,
        claims: totals.get(key) ?? []
      }))
    };
  }

  private async sliceFor({ cursor, limit, ...period }: PageQuery & Period): Promise<Slice> {
    const { first, end } = await spanOf(this.database.reader, period);
    const [before] = readCursor(cursor, 'number') ?? [end];
    return { first, end: Math.min(before, end), count: limit + 1 };
  }
}
