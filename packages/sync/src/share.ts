type Tree = Record<string, unknown>;
const isTree = (value: unknown): value is Tree => typeof value === 'object' && value !== null;
const sizeOf = (tree: Tree) => Object.values(tree).filter((value) => value !== undefined).length;

/** `next`, made of the old objects wherever they are equal, so that a screen redraws only what changed. */
export function share<T>(old: unknown, next: T): T {
  if (old === next || !isTree(old) || !isTree(next) || Array.isArray(old) !== Array.isArray(next)) return next;
  const merged = (Array.isArray(next) ? [] : {}) as Tree;
  let same = sizeOf(old) === sizeOf(next);
  for (const [key, value] of Object.entries(next)) {
    merged[key] = share(old[key], value);
    same &&= merged[key] === old[key];
  }
  return (same ? old : merged) as T;
}
