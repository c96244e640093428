import { LANGUAGES, searchKey, term, type Term } from '@ovens/domain';

/** Without case, accents, spaces or punctuation. */
const bare = (text: string) => searchKey(text).replace(/[^\p{L}\p{N}]/gu, '');

/** Finds a value by itself, or by any of the names that people have for it. */
export function byName<T extends string>(values: readonly T[], namesOf: (value: T) => string[]) {
  const known = new Map(
    values.flatMap((value) => [value, ...namesOf(value)].map((name) => [bare(name), value] as const))
  );
  return (name: string): T | undefined => known.get(bare(name));
}

/** Finds a field by its name, its label in each language, or one of the other headings that people use. */
export const byHeading = <F extends Term<'field'>>(fields: readonly F[], also: Partial<Record<F, string[]>>) =>
  byName(fields, (field) => [...LANGUAGES.map((language) => term('field', field, language)), ...(also[field] ?? [])]);
