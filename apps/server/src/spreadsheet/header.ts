// Finding the row that says what each column holds.
import {
  invalidField,
  Refusal,
  term,
  type ColumnChoices,
  type ColumnQuestions,
  type Reason,
  type Term
} from '@ovens/domain';
import type { Line, Sheet } from './sheet';

/** How many rows of titles may stand above the header. */
const TITLE_ROWS = 30;

/** What one kind of sheet holds. */
export interface Columns<Field> {
  fields: readonly Field[];
  required: readonly Field[];
  fieldHeaded(heading: string): Field | undefined;
  mostRows: number;
}

export interface Header<Field> {
  sheet: Sheet;
  row: number;
  columns: {
    heading: string;
    /** What its heading says that it is. */
    named: Field | undefined;
    /** What it is read as, once the person has had their say. */
    field: Field | undefined;
  }[];
  missing: Field[];
}

const letterOf = (index: number): string =>
  (index < 26 ? '' : letterOf(Math.floor(index / 26) - 1)) + String.fromCharCode(65 + (index % 26));

/** A column with no heading goes by its letter, so that the person can still say what it is. */
export const headingAt = (index: number, text = '') => text || `(${letterOf(index)})`;

function asHeader<Field>(sheet: Sheet, { row, cells }: Line, kind: Columns<Field>, choices: ColumnChoices) {
  const columns = cells.map(({ text }, index) => {
    const heading = headingAt(index, text);
    const named = kind.fieldHeaded(text);
    const field = Object.hasOwn(choices, heading) ? kind.fields.find((known) => known === choices[heading]) : named;
    return { heading, named, field };
  });
  const missing = kind.required.filter((required) => !columns.some(({ field }) => field === required));
  return { sheet, row, columns, missing };
}

const knownIn = ({ columns }: Header<unknown>) =>
  new Set(columns.flatMap(({ named, field }) => field ?? named ?? [])).size;
const headingsIn = ({ columns }: Header<unknown>) =>
  new Set(columns.filter(({ heading }, index) => heading !== headingAt(index)).map(({ heading }) => heading)).size;

/** Between two rows that are as likely, the earlier one stays. */
const isLikelier = (header: Header<unknown>, than: Header<unknown> | undefined) =>
  !than || (knownIn(header) - knownIn(than) || headingsIn(header) - headingsIn(than)) > 0;

/** The first row that names every required column. Failing that, the row that looks most like a header. */
export async function findHeader<Field>(sheets: Sheet[], kind: Columns<Field>, choices: ColumnChoices) {
  const isField = (choice: string) => kind.fields.some((field) => field === choice);
  if (Object.values(choices).some((choice) => choice !== null && !isField(choice))) {
    throw invalidField('columns', 'not_one_of', { field: 'columns', values: kind.fields.join(', ') });
  }
  const whole: Header<Field>[] = [];
  let likeliest: Header<Field> | undefined;
  let unreadable: Refusal | undefined;
  for (const sheet of sheets) {
    try {
      for await (const line of sheet.lines()) {
        const header = asHeader(sheet, line, kind, choices);
        if (!header.missing.length) whole.push(header);
        if (isLikelier(header, likeliest)) likeliest = header;
        if (!header.missing.length || line.row > TITLE_ROWS) break;
      }
    } catch (error) {
      // With the wrong separator, a sound file has quotes out of place.
      if (!(error instanceof Refusal)) throw error;
      unreadable ??= error;
    }
    if (whole.length && sheet.name === undefined) break;
  }
  if (whole.length > 1) {
    const names = whole.map(({ sheet }) => sheet.name).join(', ');
    throw new Refusal(422, { code: 'workbook_several_lists', params: { names } });
  }
  if (whole[0]) return whole[0];
  if (unreadable && (!likeliest || likeliest.columns.length < 2)) throw unreadable;
  return likeliest;
}

const isTwice = <Field>(field: Field | undefined, all: (Field | undefined)[]) =>
  field !== undefined && all.indexOf(field) !== all.lastIndexOf(field);

/**
 * The columns that hold something and whose headings do not settle what it is.
 * @param samples the first value in each column.
 */
export function questionsAbout<Field extends Term<'field'>>(
  { columns }: Header<Field>,
  kind: Columns<Field>,
  samples: (string | undefined)[]
): ColumnQuestions {
  const allNamed = columns.map(({ named }) => named);
  const settled = allNamed.filter((named) => !isTwice(named, allNamed));
  const unclear = columns.flatMap(({ heading, named }, index) => {
    const sample = samples[index];
    return isTwice(named, allNamed) || (!named && sample) ? [{ heading, sample: sample ?? '' }] : [];
  });
  return { unclear, freeFields: kind.fields.filter((field) => !settled.includes(field)) };
}

/** Why a table cannot be read under this header, if it cannot. */
export function faultOfHeader<Field extends Term<'field'>>({
  columns,
  missing
}: Omit<Header<Field>, 'sheet' | 'row'>): Reason | undefined {
  const fields = columns.map(({ field }) => field);
  const twice = fields.find((field) => isTwice(field, fields));
  if (twice) return { code: 'csv_column_twice', params: { field: twice } };
  const names = missing.map((field) => term('field', field)).join(', ');
  return missing.length ? { code: 'csv_header', params: { columns: names } } : undefined;
}
