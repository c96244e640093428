// Reads one .xlsx. It runs in a thread, because a small workbook can ask for any amount of memory and time.
import { parentPort, workerData } from 'node:worker_threads';
import ExcelJS, { type CellValue, type Worksheet } from 'exceljs';
import { unzipSync, zipSync } from 'fflate';
import { format } from 'numfmt';
import type { Cell, Line } from './sheet';

export interface WorkbookJob {
  file: Uint8Array;
  mostBytes: number;
  mostColumns: number;
  /** Rows after these are left out, since a sheet that has so many is refused. */
  mostLines: number;
}

export type WorkbookReply = { name: string; lines: Line[] }[] | 'too_large' | 'too_wide' | 'unreadable';

/** A spreadsheet keeps 15 digits of a number, and fills the rest with zeros. */
const LOSES_DIGITS = 1e15;

/** A drop-down list on a whole column would otherwise be copied to each of its million cells. */
const UNREAD_PARTS = ['dataValidations', 'conditionalFormatting', 'drawing', 'picture', 'extLst'];

/** The format is what keeps the zeros of a serial such as 000418. */
function numberCell(value: number, numberFormat = 'General'): Cell {
  if (Math.abs(value) >= LOSES_DIGITS) return { text: value.toExponential().toUpperCase(), number: value };
  const number = Number(value.toPrecision(15));
  const text = numberFormat === 'General' ? String(number) : format(numberFormat, number, { throws: false }).trim();
  // Whoever typed 5% as a limit means 5, and the cell holds 0.05.
  return numberFormat.endsWith('%') && text.endsWith('%') ? { text } : { text, number };
}

function cellOf(value: CellValue, numberFormat?: string): Cell {
  if (value === null || value === undefined) return { text: '' };
  if (typeof value === 'number') return numberCell(value, numberFormat);
  if (typeof value !== 'object') return { text: String(value).trim() };
  if (value instanceof Date) return { text: value.toJSON()?.slice(0, 10) ?? '#', damage: 'date' };
  if ('error' in value) return { text: value.error };
  if ('richText' in value) return cellOf(value.richText.map(({ text }) => text).join(''));
  return 'hyperlink' in value ? cellOf(value.text) : cellOf(value.result, numberFormat);
}

function linesOf(sheet: Worksheet, { mostColumns, mostLines }: WorkbookJob): Line[] | 'too_wide' {
  const lines: Line[] = [];
  let isTooWide = false;
  sheet.eachRow((cellsOfRow, row) => {
    if (lines.length === mostLines) return;
    const cells: Cell[] = [];
    cellsOfRow.eachCell((source, column) => {
      // The `value` of a formula leaves out a result of 0 or FALSE.
      const cell = cellOf(source.type === ExcelJS.ValueType.Formula ? source.result : source.value, source.numFmt);
      if (!cell.text) return;
      if (column > mostColumns) isTooWide = true;
      else cells[column - 1] = cell;
    });
    if (cells.length) lines.push({ row, cells: Array.from(cells, (cell) => cell ?? { text: '' }) });
  });
  return isTooWide ? 'too_wide' : lines;
}

async function read(job: WorkbookJob): Promise<WorkbookReply> {
  // No part is unpacked beyond the size that it declares. ExcelJS has no such limit, so it gets the unpacked parts.
  let bytes = 0;
  const parts = unzipSync(job.file, { filter: ({ originalSize }) => (bytes += originalSize) <= job.mostBytes });
  if (bytes > job.mostBytes) return 'too_large';
  const workbook = new ExcelJS.Workbook();
  await workbook.xlsx.load(zipSync(parts, { level: 0 }).buffer, { ignoreNodes: UNREAD_PARTS });

  const sheets = [];
  for (const sheet of workbook.worksheets.filter(({ state }) => state !== 'hidden' && state !== 'veryHidden')) {
    const lines = linesOf(sheet, job);
    if (lines === 'too_wide') return lines;
    sheets.push({ name: sheet.name, lines });
  }
  return sheets.length ? sheets : 'unreadable';
}

void read(workerData as WorkbookJob)
  .catch((): WorkbookReply => 'unreadable')
  .then((reply) => parentPort?.postMessage(reply));
