/** Whether one key stands before another in a list. */
function precedesIn(keys: readonly string[]) {
  const places = new Map(keys.map((key, place) => [key, place]));
  return (a: string, b: string) => (places.get(a) ?? 0) < (places.get(b) ?? 0);
}

/** Any two keys change places if either person swapped them. Null if no one order can do that for every pair. */
function withBothMoves(was: string[], mine: string[], theirs: string[]): string[] | null {
  const [before, inMine, inTheirs] = [precedesIn(was), precedesIn(mine), precedesIn(theirs)];
  const precedes = (a: string, b: string) => (inMine(a, b) === before(a, b) ? inTheirs(a, b) : inMine(a, b));
  const byPlace = new Map(was.map((key) => [was.filter((other) => precedes(other, key)).length, key]));
  return byPlace.size === was.length ? was.flatMap((_, place) => byPlace.get(place) ?? []) : null;
}

/** Puts each key that the order lacks after the one that it follows in `from`. */
function withAdded(order: string[], from: string[]): string[] {
  const result = [...order];
  from.forEach((key, place) => {
    if (!result.includes(key)) result.splice(result.indexOf(from[place - 1] ?? '') + 1, 0, key);
  });
  return result;
}

/**
 * Joins two people's reorderings of a list, and their additions to it.
 * @param keepsMine is asked when their moves contradict each other, with the keys that each has in another place.
 */
export function mergeOrder(
  was: string[],
  mine: string[],
  theirs: string[],
  keepsMine: (mine: string[], theirs: string[]) => boolean
): string[] {
  const shared = new Set(was.filter((key) => mine.includes(key) && theirs.includes(key)));
  const sharedOf = (keys: string[]) => keys.filter((key) => shared.has(key));
  const [myOrder, theirOrder] = [sharedOf(mine), sharedOf(theirs)];
  const differing = (keys: string[]) => keys.filter((_, place) => myOrder[place] !== theirOrder[place]);
  const order =
    withBothMoves(sharedOf(was), myOrder, theirOrder) ??
    (keepsMine(differing(myOrder), differing(theirOrder)) ? myOrder : theirOrder);
  return withAdded(withAdded(order, mine), theirs);
}
