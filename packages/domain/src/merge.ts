import { parseDecimal } from './input/decimal';
import { Refusal } from './refusal';
import { digestOf, visible } from './text';

/** What a person can read on a record, as text, by field name or item id. Blank is null. */
export type Values = Record<string, string | null>;

export const asText = (value: unknown): string | null =>
  (Array.isArray(value) ? value.join('\n') : String(value ?? '')).trim() || null;

export const valuesOf = <T>(record: T, fields: readonly (keyof T & string)[]): Values =>
  Object.fromEntries(fields.map((field) => [field, asText(record[field])]));

/** A form may have shown a number with a decimal comma, and it drops a code's invisible characters. */
export function isSameValue(a: unknown, b: unknown): boolean {
  const [first, second] = [asText(a), asText(b)];
  if (first === null || second === null || first === second) return first === second;
  if (visible(first) === visible(second)) return true;
  return parseDecimal(first, '').value === second || parseDecimal(second, '').value === first;
}

/** What a verdict or a deletion sends as `seen`. A blank counts as absent, so an unanswered new check changes nothing. */
export const digestOfValues = (values: Values) =>
  digestOf(Object.fromEntries(Object.entries(values).filter(([, value]) => value !== null))).slice(0, 32);

/**
 * Sorts an edit's fields into those that can be written and those that someone else has changed meanwhile.
 * @param was the values that its author saw. Without them, every field is written.
 */
export function mergeFields<Changes extends object>(
  current: { [Field in keyof Changes]?: unknown },
  changes: Changes,
  was?: Record<string, unknown>
): { merged: Partial<Changes>; clashed: string[] } {
  const merged: Partial<Changes> = {};
  const clashed: string[] = [];
  for (const field in changes) {
    const value = changes[field];
    if (value === undefined) continue;
    const stands = current[field];
    if (was && !isSameValue(stands, was[field]) && !isSameValue(stands, value)) clashed.push(field);
    else merged[field] = value;
  }
  return { merged, clashed };
}

/**
 * The changes to write, for an edit that stands or falls whole. If any field clashes, nothing is written, and the 409
 * names the fields and carries the record as it stands.
 */
export function withoutClash<Changes extends object>(
  current: { [Field in keyof Changes]?: unknown },
  changes: Changes,
  was?: Record<string, unknown>
): Partial<Changes> {
  const { merged, clashed } = mergeFields(current, changes, was);
  if (clashed.length) throw new Refusal(409, { code: 'changed_meanwhile' }, { fields: clashed, current });
  return merged;
}
