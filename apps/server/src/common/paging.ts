import { invalidField } from '@ovens/domain';

export interface PageQuery {
  cursor?: string;
  limit: number;
}

type Shape = readonly ('string' | 'number')[];
type Key<S extends Shape> = { -readonly [I in keyof S]: S[I] extends 'string' ? string : number };

export const cursorOf = (...key: (string | number)[]) => Buffer.from(JSON.stringify(key)).toString('base64url');

/** The key that `cursorOf` was given, or undefined for the first page. */
export function readCursor<const S extends Shape>(cursor: string | undefined, ...shape: S): Key<S> | undefined {
  if (!cursor) return undefined;
  const fits = (part: unknown, index: number) =>
    shape[index] === 'string' ? typeof part === 'string' : Number.isSafeInteger(part);
  try {
    const key: unknown = JSON.parse(Buffer.from(cursor, 'base64url').toString());
    if (Array.isArray(key) && key.length === shape.length && key.every(fits)) return key as Key<S>;
  } catch {
    // Refused below, as is a key of another shape.
  }
  throw invalidField('cursor', 'bad_cursor');
}

/** Cuts a page from rows fetched with `limit + 1`. */
export function pageOf<Row>(rows: Row[], limit: number, keyOf: (row: Row) => (string | number)[]) {
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return { items: rows.slice(0, limit), nextCursor: last === undefined ? null : cursorOf(...keyOf(last)) };
}

/** Sorts after any text that starts with what comes before it. */
export const LAST_CHARACTER = '\u{10FFFF}';

export const byPlace = (a: { place: string }, b: { place: string }) => (a.place < b.place ? -1 : 1);
