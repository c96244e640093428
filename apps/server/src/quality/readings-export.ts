import { Injectable, type StreamableFile } from '@nestjs/common';
import { term, type Period } from '@ovens/domain';
import { csvFile, pagesOf, type CsvCell } from '../common/csv';
import { download } from '../common/download';
import { localTimeIn } from '../common/local-time';
import { readSettings } from '../store/settings.repository';
import { Database } from '../shared/database/database';
import { QualityService } from './quality.service';

export interface ExportQuery extends Period {
  key?: string;
  model?: string;
}

@Injectable()
export class ReadingsExport {
  constructor(
    private readonly database: Database,
    private readonly quality: QualityService
  ) {}

  async file(query: ExportQuery): Promise<StreamableFile> {
    const { timeZone } = await readSettings(this.database.reader);
    const header = ['Check', 'Serial number', 'Model', 'Attempt', 'Verdict', 'Tester', `Time (${timeZone})`];
    const reading = ['Value', 'Unit', 'Minimum', 'Maximum', 'Out of range'];
    return download('readings', 'csv', csvFile([...header, ...reading], this.rows(query, timeZone)));
  }

  /** Check by check, newest first. */
  private async *rows({ key: only, ...filter }: ExportQuery, timeZone: string): AsyncGenerator<CsvCell[][]> {
    const time = localTimeIn(timeZone);
    const { readings: checks } = await this.quality.summary();
    for (const { key, label } of checks.filter((check) => !only || check.key === only)) {
      for await (const readings of pagesOf((page) => this.quality.readings({ key, ...filter, ...page }))) {
        yield readings.map(({ serial, model, attempt, result, by, at, value, unit, min, max, outOfRange }) => [
          label,
          serial,
          model,
          { number: attempt },
          term('outcome', result),
          by.name,
          time(at),
          { number: value },
          unit,
          { number: min },
          { number: max },
          term('answer', `${outOfRange}`)
        ]);
      }
    }
  }
}
