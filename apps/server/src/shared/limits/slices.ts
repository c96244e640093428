import { setImmediate } from 'node:timers/promises';

/** A long list, a few entries at a time. Other requests get their turn after each slice. */
export async function* inSlices<T>(all: readonly T[], size: number): AsyncGenerator<T[]> {
  for (let start = 0; start < all.length; start += size) {
    yield all.slice(start, start + size);
    await setImmediate();
  }
}

/** Each entry of a long list. Other requests get their turn after every `size` of them. */
export async function* oneByOne<T>(all: readonly T[], size: number): AsyncGenerator<T> {
  for await (const some of inSlices(all, size)) yield* some;
}

export async function mapInSlices<T, Mapped>(all: readonly T[], size: number, map: (entry: T) => Mapped) {
  const mapped: Mapped[] = [];
  for await (const some of inSlices(all, size)) mapped.push(...some.map(map));
  return mapped;
}
