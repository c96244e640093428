import { hash, randomUUID } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';
import { Injectable, type StreamableFile } from '@nestjs/common';
import {
  refuse,
  UNIT_FIELDS,
  type Body,
  type Command,
  type ImportReport,
  type SheetOptions,
  type Template
} from '@ovens/domain';
import { fullContext } from '../commands/context';
import { Receipts } from '../commands/receipts';
import { createUnits } from '../commands/unit-batch';
import type { Sender } from '../common/caller';
import { csvFile, pagesOf, type CsvCell } from '../common/csv';
import { download } from '../common/download';
import { Clock } from '../shared/clock';
import { Database } from '../shared/database/database';
import type { Db } from '../shared/database/schema';
import { readFuelledModels } from '../store/derived/fuels';
import { liveTemplates } from '../store/templates.repository';
import { UNIT_COLUMNS } from './columns';
import { checkRow, keysToLookUp, planImport, type CheckedRow } from './import-plan';
import { readTable } from './read-table';
import { oldestUnits, unitsBySerialKey } from './spreadsheet.repository';

const ROWS_A_TURN = 50;

async function checkRows(file: Buffer, options: SheetOptions) {
  const { rows, notes } = await readTable(file, UNIT_COLUMNS, options);
  const checked: CheckedRow[] = [];
  for (const row of rows) {
    if (checked.push(checkRow(row)) % ROWS_A_TURN === 0) await setImmediate();
  }
  return { rows: checked, notes };
}

/** Units made at one instant are listed by id, so these sort in the file's order. */
function commandsFor(additions: Body<'createUnit'>[]): Command<'createUnit'>[] {
  const batch = randomUUID();
  return additions.map((body, index) => {
    const id = `${batch}-${String(index).padStart(5, '0')}`;
    return { type: 'createUnit', id, unitId: id, body };
  });
}

/** Sorted, because MySQL gives the templates in no fixed order. */
const revisionsIn = (templates: readonly Template[]) =>
  templates
    .map(({ id, revision }) => `${id} ${revision}`)
    .sort()
    .join();

const planOn = async (db: Db, rows: CheckedRow[]) =>
  planImport(rows, await unitsBySerialKey(db, keysToLookUp(rows)), await readFuelledModels(db));

@Injectable()
export class SpreadsheetService {
  constructor(
    private readonly database: Database,
    private readonly receipts: Receipts,
    private readonly clock: Clock
  ) {}

  async preview(file: Buffer, options: SheetOptions): Promise<ImportReport> {
    const { rows, notes } = await checkRows(file, options);
    return { ...(await planOn(this.database.reader, rows)).report, ...notes };
  }

  /** The plan is made again inside the write, so that a rival import or a new checklist cannot slip in between. */
  async import(sender: Sender, file: Buffer, options: SheetOptions): Promise<ImportReport> {
    const { rows, notes } = await checkRows(file, options);
    const { reader } = this.database;
    const planned = await planOn(reader, rows);
    const commands = commandsFor(planned.report.errorCount ? [] : planned.additions);
    const context = await fullContext(reader, sender.actor, this.clock.now());
    const request = ['import', hash('sha256', file), options];

    return createUnits(this.database, context, commands, (saveAll) =>
      this.receipts.once(sender, request, async (write) => {
        const { report, additions } = await planOn(write.db, rows);
        if (report.errorCount) return { ...report, ...notes };
        if (!additions.length) return { ...report, ...notes, saved: true };
        const isAsPlanned =
          additions.length === commands.length &&
          additions.every((body, index) => body === commands[index]?.body) &&
          revisionsIn(await liveTemplates(write.db)) === revisionsIn(context.templates);
        if (!isAsPlanned) throw refuse('csv_overtaken', undefined, 409);
        await saveAll(write);
        return { ...report, ...notes, saved: true, unitIds: commands.map(({ id }) => id) };
      })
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
