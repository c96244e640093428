import { LIMITS } from '../limits';
import type { Issue } from '../refusal';

const isContainer = (value: unknown): value is Record<string, unknown> => typeof value === 'object' && value !== null;

const issueFor = (field: string, code: 'too_many_values' | 'too_deep', max: number): Issue => ({
  field,
  code,
  params: { field, max }
});

/**
 * Why this is too much to be checked, if it is. A megabyte has room for 340,000 empty objects, and checking each would
 * keep everyone waiting for seconds. Counting stops at the limit, and the issue names the field that went over it.
 */
export function excessIn(input: unknown, mostValues: number = LIMITS.jsonValues): Issue | undefined {
  let values = 0;

  function visit(value: unknown, depth: number, field: string): Issue | undefined {
    if (!isContainer(value)) return undefined;
    if (depth > LIMITS.jsonDepth) return issueFor(field, 'too_deep', LIMITS.jsonDepth);
    const names = Array.isArray(value) ? undefined : Object.keys(value);
    values += names?.length ?? Number(value.length);
    if (values > mostValues) return issueFor(field, 'too_many_values', mostValues);
    for (const name of names ?? Object.keys(value)) {
      const excess = visit(value[name], depth + 1, depth === 1 && names ? name.slice(0, LIMITS.code) : field);
      if (excess) return excess;
    }
    return undefined;
  }

  return visit(input, 1, 'body');
}
