import { hash, randomUUID } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';
import { Injectable, type StreamableFile } from '@nestjs/common';
import { UNIT_FIELDS, type Command, type ImportReport } from '@ovens/domain';
import { CommandsService } from '../commands/commands.service';
import { Receipts } from '../commands/receipts';
import type { Sender } from '../common/caller';
import { csvFile, pagesOf, type CsvCell } from '../common/csv';
import { download } from '../common/download';
import { Database } from '../shared/database/database';
import type { Db } from '../shared/database/schema';
import { readFuelledModels } from '../store/derived/fuels';
import { UNIT_COLUMNS } from './columns';
import { checkRow, keysToLookUp, planImport, type CheckedRow } from './import-plan';
import { readTable } from './read-table';
import { oldestUnits, unitsBySerialKey } from './spreadsheet.repository';

const ROWS_A_TURN = 50;

async function checkRows(file: Buffer): Promise<CheckedRow[]> {
  const checked: CheckedRow[] = [];
  for (const row of (await readTable(file, UNIT_COLUMNS)).rows) {
    if (checked.push(checkRow(row)) % ROWS_A_TURN === 0) await setImmediate();
  }
  return checked;
}

const planOn = async (db: Db, rows: CheckedRow[]) =>
  planImport(rows, await unitsBySerialKey(db, keysToLookUp(rows)), await readFuelledModels(db));

@Injectable()
export class SpreadsheetService {
  constructor(
    private readonly database: Database,
    private readonly commands: CommandsService,
    private readonly receipts: Receipts
  ) {}

  async preview(file: Buffer): Promise<ImportReport> {
    return (await planOn(this.database.reader, await checkRows(file))).report;
  }

  /** The plan is made inside the write, so that a rival import cannot slip in between. */
  async import(sender: Sender, file: Buffer): Promise<ImportReport> {
    const rows = await checkRows(file);
    return this.receipts.once(sender, ['import', hash('sha256', file)], async (write) => {
      const { report, additions } = await planOn(write.db, rows);
      if (report.errors.length) return report;
      // Units made at one instant are listed by id, so these sort in the file's order.
      const batch = randomUUID();
      const commands = additions.map((body, index): Command<'createUnit'> => {
        const id = `${batch}-${String(index).padStart(5, '0')}`;
        return { type: 'createUnit', id, unitId: id, body };
      });
      await this.commands.createUnits(write, sender.actor, commands);
      return { ...report, saved: true, unitIds: commands.map(({ id }) => id) };
    });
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
