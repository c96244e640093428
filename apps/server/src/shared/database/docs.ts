import type { Stored } from './schema';

/** Records are never changed in place, so one that has been read or written once need not be stringified again. */
const texts = new WeakMap<object, string>();

export function decode<T extends object>(doc: string): T {
  const record = JSON.parse(doc) as T;
  texts.set(record, doc);
  return record;
}

export function encode(record: object): string {
  let doc = texts.get(record);
  if (doc === undefined) texts.set(record, (doc = JSON.stringify(record)));
  return doc;
}

export const stored = <T extends object>({ seq, doc }: { seq: number; doc: string }): Stored<T> => ({
  seq,
  record: decode<T>(doc)
});
