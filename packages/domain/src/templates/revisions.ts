import type { Person, Template, TemplateItem } from '../model';
import { changedItemFields, type ItemField, type TemplateContent } from './merge';

export type TemplateChange =
  | { is: 'renamed'; from: string; to: string }
  | { is: 'added' | 'removed' | 'moved'; item: TemplateItem }
  | { is: 'changed'; item: TemplateItem; before: TemplateItem; fields: ItemField[] };

/** A revision as it is kept. Nobody is the author of a starter list. */
export interface SavedRevision {
  template: Template;
  by: Person | null;
  reason: string | null;
}

/** `GET /templates/:stage/revisions/:revision`. A first revision has no changes. */
export interface Revision extends SavedRevision {
  changes: TemplateChange[];
}

/** A row of `GET /templates/:stage/revisions`. */
export interface RevisionRow
  extends Omit<SavedRevision, 'template'>, Pick<Template, 'revision' | 'name' | 'updatedAt'> {
  itemCount: number;
}

export const revisionRowOf = ({ template, by, reason }: SavedRevision): RevisionRow => ({
  revision: template.revision,
  name: template.name,
  updatedAt: template.updatedAt,
  itemCount: template.items.length,
  by,
  reason
});

/** The most keys that are in the same order in both lists. Moving one item far then counts as one move. */
function keysInPlace(before: string[], after: string[]): Set<string> {
  const runs: string[][] = [];
  const places = new Map(before.map((key, place) => [key, place]));
  const longest = (candidates: string[][]) => candidates.reduce((a, b) => (b.length > a.length ? b : a), []);
  for (const key of after.filter((one) => places.has(one))) {
    const leading = runs.filter((run) => (places.get(run.at(-1) ?? '') ?? 0) < (places.get(key) ?? 0));
    runs.push([...longest(leading), key]);
  }
  return new Set(longest(runs));
}

export function changesBetween(earlier: TemplateContent, later: TemplateContent): TemplateChange[] {
  const keysOf = ({ items }: TemplateContent) => items.map(({ key }) => key);
  const inPlace = keysInPlace(keysOf(earlier), keysOf(later));
  const changes: TemplateChange[] = [];
  if (earlier.name !== later.name) changes.push({ is: 'renamed', from: earlier.name, to: later.name });
  for (const item of later.items) {
    const before = earlier.items.find(({ key }) => key === item.key);
    const fields = before ? changedItemFields(before, item) : [];
    if (!before) changes.push({ is: 'added', item });
    else if (fields.length) changes.push({ is: 'changed', item, before, fields });
    if (before && !inPlace.has(item.key)) changes.push({ is: 'moved', item });
  }
  const kept = new Set(keysOf(later));
  for (const item of earlier.items) if (!kept.has(item.key)) changes.push({ is: 'removed', item });
  return changes;
}

export const revisionAfter = (previous: SavedRevision | undefined, saved: SavedRevision): Revision => ({
  ...saved,
  changes: previous ? changesBetween(previous.template, saved.template) : []
});
