import { Injectable, type StreamableFile } from '@nestjs/common';
import { currentStageOf, sayHold, stateOf, term, type RecallSearch, type Unit } from '@ovens/domain';
import { csvFile, pagesOf, type CsvCell } from '../common/csv';
import { download } from '../common/download';
import { Database } from '../shared/database/database';
import { decode } from '../shared/database/docs';
import { recalledUnits } from '../store/recall.repository';

const COLUMNS: Record<string, (unit: Unit) => CsvCell> = {
  'Serial number': ({ serial }) => serial,
  Model: ({ model }) => model,
  Fuel: ({ fuel }) => fuel && term('fuel', fuel),
  Stage: (unit) => term('stage', currentStageOf(unit) ?? 'production'),
  Status: (unit) => term('state', stateOf(unit, currentStageOf(unit) ?? 'production')),
  'Dealer ID': ({ dealerId }) => dealerId,
  Customer: ({ customer }) => customer,
  Site: ({ site }) => site,
  'Site contact': ({ contactName }) => contactName,
  'Contact phone': ({ contactPhone }) => contactPhone,
  'On hold': ({ holds }) => holds.map((hold) => sayHold(hold)).join('\n')
};

@Injectable()
export class RecallExport {
  constructor(private readonly database: Database) {}

  file(search: RecallSearch): StreamableFile {
    return download(
      `recall ${search.part || search.instrument}`,
      'csv',
      csvFile(Object.keys(COLUMNS), this.rows(search))
    );
  }

  private async *rows(search: RecallSearch): AsyncGenerator<CsvCell[][]> {
    for await (const rows of pagesOf((page) => recalledUnits(this.database.reader, null, { ...search, ...page }))) {
      const units = rows.map(({ doc }) => decode<Unit>(doc));
      yield units.map((unit) => Object.values(COLUMNS).map((cellOf) => cellOf(unit)));
    }
  }
}
