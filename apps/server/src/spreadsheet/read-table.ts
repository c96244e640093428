import { Refusal, refuse, visible, type Reason, type SheetNotes, type SheetOptions, type Term } from '@ovens/domain';
import { cellText } from '../common/csv';
import { mapInSlices } from '../shared/limits/slices';
import { Turns } from '../shared/limits/turns';
import { faultOfHeader, findHeader, questionsAbout, type Columns, type Header } from './header';
import type { Cell, Line } from './sheet';
import { textSheets } from './text-sheets';
import { isWorkbook, workbookSheets } from './workbook-sheets';

export interface Table<Field extends string> {
  rows: TableRow<Field>[];
  notes: SheetNotes;
}

export interface TableRow<Field extends string> {
  /** The number that a spreadsheet shows beside it. */
  row: number;
  /** One value for each column that the file has. */
  values: Partial<Record<Field, string>>;
  /** The cells that a workbook holds as numbers. */
  numbers: Partial<Record<Field, number>>;
  /** Why the row cannot be trusted to say what its author meant. */
  problems: Reason[];
}

const ROWS_A_TURN = 50;
const SAMPLE_LENGTH = 60;
const sampleOf = (text: string) => text.slice(0, SAMPLE_LENGTH);

/** What a formula that failed leaves in its cell, in the languages of spreadsheets: #N/A, #¡REF!, #WERT!, Err:502, ####. */
const FORMULA_ERROR = /^(#(N\/[ABD]|NV|[¡¿]?[\p{Lu}/0]{3,}[!?]|#{2,})|Err:\d{3})$/u;

/** What stands in for bytes that are no letter in the file's encoding. */
const UNDECODED = '\ufffd';

function damageTo({ text, damage }: Cell, field: string): Reason[] {
  if (FORMULA_ERROR.test(text)) return [{ code: 'csv_formula_error', params: { field, value: text } }];
  if (text.includes(UNDECODED)) return [{ code: 'csv_lost_letter', params: { field, value: sampleOf(text) } }];
  if (damage === 'date') return [{ code: 'csv_date', params: { field, value: text } }];
  return text === '"' ? [{ code: 'csv_lone_quote' }] : [];
}

function rowOf<Field extends string>({ row, cells }: Line, { columns }: Header<Field>): TableRow<Field> {
  const read: TableRow<Field> = { row, values: {}, numbers: {}, problems: [] };
  for (const [index, { field }] of columns.entries()) {
    if (!field) continue;
    const cell = cells[index] ?? { text: '' };
    read.values[field] = visible(cell.text) && cellText(cell.text);
    if (cell.number !== undefined) read.numbers[field] = cell.number;
    read.problems.push(...damageTo(cell, field));
  }
  if (cells.some(({ damage }) => damage === 'quote')) return { ...read, problems: [{ code: 'csv_lone_quote' }] };
  const stray = cells.slice(columns.length).find(({ text }) => text);
  if (stray) read.problems.push({ code: 'csv_extra_cells', params: { value: sampleOf(stray.text) } });
  return read;
}

async function linesUnder<Field>({ sheet, row, columns }: Header<Field>, kind: Columns<Field>): Promise<Line[]> {
  const isHeaderAgain = ({ cells }: Line) =>
    columns.every(({ heading, field }, index) => {
      const text = cells[index]?.text ?? '';
      return !field || text === heading || kind.fieldHeaded(text) === field;
    });
  const hasFields = columns.some(({ field }) => field);
  const lines: Line[] = [];
  for await (const line of sheet.lines()) {
    if (line.row <= row || (hasFields && isHeaderAgain(line))) continue;
    if (lines.push(line) > kind.mostRows) throw refuse('csv_too_many_rows', { max: kind.mostRows });
  }
  return lines;
}

async function tableOf<Field extends Term<'field'>>(file: Buffer, kind: Columns<Field>, options: SheetOptions) {
  const { sheets, encoding } = isWorkbook(file)
    ? { sheets: await workbookSheets(file), encoding: null }
    : await textSheets(file, options.encoding);
  const header = await findHeader(sheets, kind, options.columns ?? {});
  const fault = faultOfHeader(header ?? { columns: [], missing: [...kind.required] });
  if (!header) throw new Refusal(422, fault ?? { code: 'csv_no_rows' });

  const lines = await linesUnder(header, kind);
  const samples = header.columns.map((_column, index) => {
    const text = lines.find(({ cells }) => cells[index]?.text)?.cells[index]?.text;
    return text && sampleOf(text);
  });
  const ignoredColumns = header.columns.flatMap(({ heading, field }, index) =>
    !field && samples[index] ? heading : []
  );
  const notes: SheetNotes = { ignoredColumns, encoding, ...questionsAbout(header, kind, samples) };
  if (fault) throw new Refusal(422, fault, { sheet: notes });
  if (!lines.length) throw refuse('csv_no_rows');
  return { rows: await mapInSlices(lines, ROWS_A_TURN, (line) => rowOf(line, header)), notes };
}

/** One file is read at a time, which bounds the memory that imports take. */
const reading = new Turns({ atOnce: 1, eachWaiting: 8, patienceMs: 60_000 });

/** Reads a sheet as spreadsheets save it, or refuses it with the cause. */
export const readTable = <Field extends Term<'field'>>(
  file: Buffer,
  kind: Columns<Field>,
  options: SheetOptions = {}
): Promise<Table<Field>> => reading.take('admins', () => tableOf(file, kind, options));
