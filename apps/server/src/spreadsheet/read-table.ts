import { Readable } from 'node:stream';
import { setImmediate } from 'node:timers/promises';
import { LIMITS, refuse, term, type Term } from '@ovens/domain';
import { CsvError, parse, type Info } from 'csv-parse';
import { cellText } from '../common/csv';

const DELIMITERS = [',', ';', '\t', '|'];
/** How many rows of titles may stand above the header. */
const TITLE_ROWS = 30;
const SLICE_BYTES = 8 * 1024;

/** What one kind of sheet holds. */
export interface Columns<Field> {
  required: readonly Field[];
  fieldHeaded(heading: string): Field | undefined;
  mostRows: number;
}

export interface Table<Field extends string> {
  rows: TableRow<Field>[];
  delimiter: string;
  /** The headings that name no field. */
  ignoredColumns: string[];
}

export interface TableRow<Field extends string> {
  /** The number that a spreadsheet shows beside it. */
  row: number;
  /** One value for each column that the file has. */
  values: Partial<Record<Field, string>>;
  /** Text beyond the last column, which means that the row has slipped. */
  stray: string | undefined;
}

type Line = { row: number; cells: string[] };

function decode(file: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(file);
  } catch {
    throw refuse('csv_encoding');
  }
}

/** Other requests get their turn between slices. */
async function* slicesOf(bytes: Buffer): AsyncGenerator<Buffer> {
  for (let start = 0; start < bytes.length; start += SLICE_BYTES) {
    yield bytes.subarray(start, start + SLICE_BYTES);
    await setImmediate();
  }
}

/** The rows that hold anything. A cell of several lines is still one row, and an empty row keeps its number. */
async function* linesOf(bytes: Buffer, delimiter: string): AsyncGenerator<Line> {
  const parser = parse({
    delimiter,
    info: true,
    trim: delimiter !== '\t',
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    relax_quotes: true,
    skip_empty_lines: true
  });
  const records = Readable.from(slicesOf(bytes)).pipe(parser) as AsyncIterable<{ record: string[]; info: Info }>;
  for await (const { record, info } of records) {
    const cells = record.map((cell) => cell.trim());
    if (cells.some(Boolean)) yield { row: info.records + info.empty_lines, cells };
  }
}

/** The header is the first row that names every required column, and it tells which separator the file uses. */
async function findHeader<Field extends Term<'field'>>(bytes: Buffer, { required, fieldHeaded }: Columns<Field>) {
  let missing = required;
  let broken: CsvError | undefined;
  for (const delimiter of DELIMITERS) {
    try {
      for await (const { row, cells } of linesOf(bytes, delimiter)) {
        const fields = cells.map(fieldHeaded);
        const absent = required.filter((field) => !fields.includes(field));
        if (!absent.length) return { delimiter, row, fields, headings: cells };
        if (absent.length < missing.length) missing = absent;
        if (row > TITLE_ROWS) break;
      }
    } catch (error) {
      if (!(error instanceof CsvError)) throw error;
      broken ??= error;
    }
  }
  if (broken && missing === required) throw broken;
  throw refuse('csv_header', { columns: missing.map((field) => term('field', field)).join(', ') });
}

async function tableOf<Field extends Term<'field'>>(bytes: Buffer, columns: Columns<Field>): Promise<Table<Field>> {
  const { fieldHeaded, mostRows } = columns;
  const { delimiter, row: headerRow, fields, headings } = await findHeader(bytes, columns);
  const twice = fields.find((field, index) => field && fields.indexOf(field) < index);
  if (twice) throw refuse('csv_column_twice', { field: twice });

  const rows: TableRow<Field>[] = [];
  for await (const { row, cells } of linesOf(bytes, delimiter)) {
    const headerAgain = fields.every((field, index) => !field || fieldHeaded(cells[index] ?? '') === field);
    if (row <= headerRow || headerAgain) continue;
    if (rows.length === mostRows) throw refuse('csv_too_many_rows', { max: mostRows });
    const values: TableRow<Field>['values'] = {};
    for (const [index, field] of fields.entries()) if (field) values[field] = cellText(cells[index] ?? '');
    rows.push({ row, values, stray: cells.slice(fields.length).find(Boolean) });
  }
  if (!rows.length) throw refuse('csv_no_rows');
  return { rows, delimiter, ignoredColumns: headings.filter((heading, index) => heading && !fields[index]) };
}

/** Reads a sheet as spreadsheets save it, or refuses it with the cause. */
export async function readTable<Field extends Term<'field'>>(
  file: Uint8Array,
  columns: Columns<Field>
): Promise<Table<Field>> {
  // Excel neither shows nor numbers a first line that names the separator.
  const text = decode(file).replace(/^sep=.\r?\n/i, '');
  try {
    return await tableOf(Buffer.from(text), columns);
  } catch (error) {
    throw error instanceof CsvError ? refuse('csv_unreadable', { detail: error.message.slice(0, LIMITS.line) }) : error;
  }
}
