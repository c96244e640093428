import { replaceEqualDeep } from '@tanstack/react-query';

export type Values = Record<string, unknown>;

/** Typing in a form. `opened` has what each field showed before its person changed it. */
export interface FormState<V> {
  values: V;
  opened: V;
}

export const isSame = (a: unknown, b: unknown) => Object.is(replaceEqualDeep(a, b), a);

export const changedFields = ({ values, opened }: FormState<Values>) =>
  Object.keys(values).filter((field) => !isSame(values[field], opened[field]));

export const pick = <T extends object>(from: T, fields: readonly string[]) =>
  Object.fromEntries(Object.entries(from).filter(([field]) => fields.includes(field))) as Partial<T>;

/** What is kept as a draft: the changed fields alone. With no change there is no draft. */
export function draftOf<V extends Values>(state: FormState<V>): FormState<Partial<V>> | undefined {
  const fields = changedFields(state);
  return fields.length ? { values: pick(state.values, fields), opened: pick(state.opened, fields) } : undefined;
}

/** Lays a person's changes over the values as they are now, so that every other field is up to date. */
export function withChanges<V extends Values>(current: V, typed: FormState<Partial<V>>): FormState<V> {
  const fields = changedFields(typed);
  return {
    values: { ...current, ...pick(typed.values, fields) },
    opened: { ...current, ...pick(typed.opened, fields) }
  };
}

/** Opens a form on its draft. A change that has since been saved, or whose field has gone, is no longer a draft. */
export function resume<V extends Values>(current: V, draft: FormState<Partial<V>> | undefined): FormState<V> {
  if (!draft) return { values: current, opened: current };
  const unsaved = Object.keys(current).filter((field) => !isSame(draft.values[field], current[field]));
  return withChanges<V>(current, { values: pick(draft.values, unsaved), opened: draft.opened });
}
