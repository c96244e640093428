import { conflict, lastEditorOf, type Refusal } from '../refusal';

/** A recipe or maintenance entry after a command, or null once deleted. It must be saved even with a refusal. */
export interface LibraryOutcome<T> {
  record: T | null;
  /** Why some fields were not written. The others were. */
  declined: Refusal | null;
}

export function outcomeOfEdit<T extends Parameters<typeof lastEditorOf>[0]>(
  before: T,
  after: T,
  { merged, clashed }: { merged: object; clashed: string[] }
): LibraryOutcome<T> {
  if (!clashed.length) return { record: after, declined: null };
  const record = Object.keys(merged).length ? after : before;
  return { record, declined: conflict(lastEditorOf(before), { fields: clashed, current: record }) };
}
