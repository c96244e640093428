import { Injectable, type StreamableFile } from '@nestjs/common';
import { isFailing, term, type Instant, type Period } from '@ovens/domain';
import { csvFile, type CsvCell } from '../common/csv';
import { download } from '../common/download';
import { localTimeIn } from '../common/local-time';
import { partsAmong, readingsAmong, testLinesFor, untimedAmong } from '../common/test-lines';
import { Database } from '../shared/database/database';
import { readSettings } from '../store/settings.repository';
import { loggedTests, spanOf, type LoggedTest, type Span } from '../store/test-log.repository';

type Columns = Record<string, (test: LoggedTest) => CsvCell>;

const { answerLine, readingLine, instrumentLines } = testLinesFor({ language: 'en', decimal: String, date: String });

const columnsIn = (timeZone: string, time: (instant: Instant) => string): Columns => ({
  [`Verdict at (${timeZone})`]: ({ attempt }) => time(attempt.doneAt),
  [`Received at (${timeZone})`]: ({ attempt }) => time(attempt.at),
  'Serial number': ({ unit }) => unit.serial,
  Model: ({ unit }) => unit.model,
  Fuel: ({ unit }) => unit.fuel && term('fuel', unit.fuel),
  Attempt: ({ attempt }) => ({ number: attempt.number }),
  Verdict: ({ attempt }) => term('outcome', attempt.outcome),
  Tester: ({ attempt }) => attempt.by.name,
  Checklist: ({ attempt }) => attempt.template?.name ?? null,
  Revision: ({ attempt }) => ({ number: attempt.template?.revision ?? null }),
  'Starter limits': ({ attempt }) => term('answer', attempt.template?.starter ? 'true' : 'false'),
  'Failing checks': ({ attempt }) => attempt.items.filter(isFailing).map(answerLine).join('\n'),
  Reason: ({ attempt }) => attempt.reason,
  'Defect category': ({ attempt }) => attempt.category && term('category', attempt.category),
  Rework: ({ attempt }) => attempt.rework,
  Instruments: ({ attempt }) => instrumentLines(attempt).join('\n'),
  Parts: ({ attempt }) => partsAmong(attempt.items).map(answerLine).join('\n'),
  Readings: ({ attempt }) => readingsAmong(attempt.items).map(readingLine).join('\n'),
  'Not timed': ({ attempt }) => untimedAmong(attempt.items).join('\n')
});

@Injectable()
export class LogExport {
  constructor(private readonly database: Database) {}

  /** One row for each verdict, oldest first. */
  async file(period: Period): Promise<StreamableFile> {
    const { reader } = this.database;
    const { timeZone } = await readSettings(reader);
    const columns = columnsIn(timeZone, localTimeIn(timeZone));
    const rows = this.rows(await spanOf(reader, period), columns);
    return download(['test log', period.from, period.to].join(' '), 'csv', csvFile(Object.keys(columns), rows));
  }

  private async *rows(span: Span, columns: Columns): AsyncGenerator<CsvCell[][]> {
    for await (const tests of loggedTests(this.database.reader, span)) {
      yield tests.map((test) => Object.values(columns).map((cellOf) => cellOf(test)));
    }
  }
}
