import type { Stored } from './schema';

/** A `doc` column as the record that was saved in it. */
export const decode = <T extends object>(doc: string) => JSON.parse(doc) as T;

export const stored = <T extends object>({ seq, doc }: { seq: number; doc: string }): Stored<T> => ({
  seq,
  record: decode<T>(doc)
});
