import { setImmediate } from 'node:timers/promises';
import type { Page } from '@ovens/domain';
import { stringify } from 'csv-stringify/sync';
import type { PageQuery } from './paging';

/**
 * Text that a spreadsheet would run as a formula. Leading apostrophes count too, so that text which really starts with
 * one survives the trip out and back.
 */
const FORMULA = /^'*[=+\-@\t\r＝＋－＠]/;

/** A cell that is known to be a number, and so keeps its minus sign. */
export interface Numeric {
  number: string | number | null;
}
export type CsvCell = string | null | Numeric;

const textCell = (text: string) => (FORMULA.test(text) ? `'${text}` : text);

/** The text that a cell of an export stood for. */
export const cellText = (cell: string) => (cell.startsWith("'") && FORMULA.test(cell) ? cell.slice(1) : cell);

const written = (cell: CsvCell) => (typeof cell === 'string' ? textCell(cell) : cell?.number);

// Excel splits on semicolons in some countries, so text that holds one is quoted as well.
const lines = (rows: CsvCell[][]) =>
  stringify(
    rows.map((row) => row.map(written)),
    { record_delimiter: 'windows', quoted_match: /[\r\n\t;]/ }
  );

/** Small enough that other requests, which get their turn between pages, hardly notice an export. */
const PAGE_ROWS = 20;

/** Every page of a list. */
export async function* pagesOf<T>(list: (query: PageQuery) => Promise<Page<T>>): AsyncGenerator<T[]> {
  let cursor: string | undefined;
  do {
    const page = await list({ cursor, limit: PAGE_ROWS });
    if (page.items.length) yield page.items;
    cursor = page.nextCursor ?? undefined;
    await setImmediate();
  } while (cursor);
}

/** A CSV file as Excel opens it properly: UTF-8 with a byte-order mark, and CRLF. */
export async function* csvFile(header: string[], pages: AsyncIterable<CsvCell[][]>): AsyncGenerator<string> {
  yield `\ufeff${lines([header])}`;
  for await (const rows of pages) yield lines(rows);
}
