import { ValidationError, type InferType, type AnySchema } from 'yup';
import { isRefusalCode, type Reason } from '../messages';
import { invalid, type Issue } from '../refusal';
import { excessIn } from './size';

const MOST_ISSUES = 20;

function issueOf(error: ValidationError): Issue {
  const field = error.path || 'body';
  const given = error.errors[0] as unknown as Partial<Reason> | undefined;
  const fallback = error.type === 'nullable' ? 'required' : 'invalid';
  const name = field.replace(/\[\d+\]$/, '').replace(/^.*\./, '');
  return { field, code: isRefusalCode(given?.code) ? given.code : fallback, params: { ...given?.params, field: name } };
}

/**
 * The clean value, without unknown keys, or one issue for each field that is wrong.
 * @param abortEarly gives only the first issue, which costs far less where there may be thousands.
 */
export function check<S extends AnySchema>(
  schema: S,
  input: unknown,
  { abortEarly = false } = {}
): { value?: InferType<S>; issues: Issue[] } {
  const excess = excessIn(input);
  if (excess) return { issues: [excess] };
  try {
    const value = schema.validateSync(input, { abortEarly, stripUnknown: true, disableStackTrace: true });
    return { value, issues: [] };
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    const issues = new Map<string, Issue>();
    for (const issue of (error.inner.length ? error.inner : [error]).map(issueOf)) {
      if (issues.size < MOST_ISSUES && !issues.has(issue.field)) issues.set(issue.field, issue);
    }
    return { issues: [...issues.values()] };
  }
}

/** The clean value, or a 422 that names each field. */
export function parse<S extends AnySchema>(schema: S, input: unknown): InferType<S> {
  const { value, issues } = check(schema, input);
  const [first, ...rest] = issues;
  if (first) throw invalid(first, ...rest);
  return value;
}
