import { hash } from 'node:crypto';
import { Injectable, type StreamableFile } from '@nestjs/common';
import { Refusal, UNIT_FIELDS, type ImportReport, type SheetNotes, type SheetOptions } from '@ovens/domain';
import { Imports } from '../commands/imports';
import { Receipts } from '../commands/receipts';
import type { Sender } from '../common/caller';
import { csvFile, pagesOf, type CsvCell } from '../common/csv';
import { download } from '../common/download';
import { Database, readState } from '../shared/database/database';
import type { Db } from '../shared/database/schema';
import { mapInSlices } from '../shared/limits/slices';
import { Turns } from '../shared/limits/turns';
import { readFuelledModels } from '../store/derived/fuels';
import { UNIT_COLUMNS } from './columns';
import { checkRow, keysToLookUp, planImport, type CheckedRow } from './import-plan';
import { readTable } from './read-table';
import { oldestUnits, unitsBySerialKey } from './spreadsheet.repository';

const ROWS_A_TURN = 10;
/** How often an import is planned, if rivals keep taking its serials. */
const ATTEMPTS = 3;

interface CheckedFile {
  rows: CheckedRow[];
  notes: SheetNotes;
}

async function checkFile(file: Buffer, options: SheetOptions): Promise<CheckedFile> {
  const { rows, notes } = await readTable(file, UNIT_COLUMNS, options);
  return { rows: await mapInSlices(rows, ROWS_A_TURN, checkRow), notes };
}

const planOn = async (db: Db, rows: CheckedRow[]) =>
  planImport(rows, await unitsBySerialKey(db, await keysToLookUp(rows)), await readFuelledModels(db));

const isOvertaken = (error: unknown) => error instanceof Refusal && error.body.code === 'csv_overtaken';

@Injectable()
export class SpreadsheetService {
  /** Two imports at once would only overtake each other. */
  private readonly importing = new Turns({ atOnce: 1, eachWaiting: 8, patienceMs: 60_000 });

  constructor(
    private readonly database: Database,
    private readonly receipts: Receipts,
    private readonly imports: Imports
  ) {}

  async preview(file: Buffer, options: SheetOptions): Promise<ImportReport> {
    const { rows, notes } = await checkFile(file, options);
    return { ...(await planOn(this.database.reader, rows)).report, ...notes };
  }

  async import(sender: Sender, file: Buffer, options: SheetOptions): Promise<ImportReport> {
    const checked = await checkFile(file, options);
    const request = ['import', hash('sha256', file), options];
    return this.importing.take('admins', async () => {
      for (let attempt = 1; ; attempt++) {
        try {
          return await this.tryImport(sender, request, checked);
        } catch (error) {
          if (!isOvertaken(error) || attempt === ATTEMPTS) throw error;
        }
      }
    });
  }

  private async tryImport(sender: Sender, request: unknown, { rows, notes }: CheckedFile): Promise<ImportReport> {
    const { reader } = this.database;
    await this.imports.finishAll();
    const { seq: checkedAt } = await readState(reader);
    const { report, additions } = await planOn(reader, rows);
    if (report.errorCount || !additions.length) {
      const reply = await this.receipts.once(sender, request, async () => ({
        ...report,
        ...notes,
        saved: !report.errorCount
      }));
      // That may be the receipt of a copy of this request, which another server has accepted meanwhile.
      await this.imports.finishAll();
      return reply;
    }
    return this.imports.run({ actor: sender.actor, additions, checkedAt }, (accept) =>
      this.receipts.once(sender, request, async (write) => ({
        ...report,
        ...notes,
        saved: true,
        unitIds: await accept(write)
      }))
    );
  }

  export(): StreamableFile {
    return download('units', 'csv', csvFile([...UNIT_FIELDS], this.rows()));
  }

  private async *rows(): AsyncGenerator<CsvCell[][]> {
    for await (const units of pagesOf((page) => oldestUnits(this.database.reader, page))) {
      yield units.map((unit) => UNIT_FIELDS.map((field) => unit[field]));
    }
  }
}
