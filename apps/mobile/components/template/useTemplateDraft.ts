import { digestOf, keyed, mergeTemplates, type Template, type TemplateContent } from '@ovens/domain';
import { useDraft } from '@/hooks/useDraft';
import type { EditedItem } from './ItemSheet';

export interface TemplateDraft {
  name: string;
  items: EditedItem[];
  /** Why the list is being changed. */
  reason?: string;
  /** What the changes were made to. A draft that 1.0.0 kept has only the `revision`. */
  was?: TemplateContent;
  /** The variant's revision at that time. A new variant has none. */
  revision?: number;
}

export type KnownDraft = TemplateDraft & { was: TemplateContent };

/** Against this, every difference between two versions is a clash, so nothing is overwritten unseen. */
const UNKNOWN: TemplateContent = { name: '', items: [] };

const contentOf = ({ name, items }: TemplateDraft): TemplateContent => ({ name: name.trim(), items: keyed(items) });

const differs = (a: TemplateDraft, b: TemplateDraft) => digestOf(contentOf(a)) !== digestOf(contentOf(b));

export const draftKeyOf = (templateId: string) => `template/${templateId}`;
export const hasTemplateDraft = (kept: TemplateDraft | undefined) =>
  kept !== undefined && differs(kept, kept.was ?? UNKNOWN);

export const mergedWith = (draft: KnownDraft, theirs: TemplateContent, keepMine?: string[]) =>
  mergeTemplates({ was: draft.was, mine: contentOf(draft), theirs }, keepMine);

/**
 * An admin's unsaved changes, laid over the revision in force, so that the editor shows a colleague's changes too.
 * Where the two clash, the draft stays as it was until Save asks which to keep.
 * @param start what an editor with no draft shows.
 */
export function useTemplateDraft(id: string, start: TemplateContent, saved: Template | undefined) {
  const fresh = (): KnownDraft => ({ ...start, was: start, revision: saved?.revision });
  const { value, update, discard, startOver } = useDraft<TemplateDraft>(draftKeyOf(id), fresh);

  const overtaken = saved !== undefined && saved.revision !== value.revision;
  const kept: KnownDraft = { ...value, was: value.was ?? (overtaken ? UNKNOWN : start) };
  const merge = overtaken ? mergedWith(kept, start) : undefined;
  const clashing = Boolean(merge?.clashes.length);
  const draft = merge && !clashing ? { ...fresh(), ...merge.content, reason: kept.reason } : kept;
  return {
    draft,
    clashing,
    unsaved: differs(draft, start),
    /** Someone has deleted the variant since the draft was begun. */
    orphaned: !saved && value.revision !== undefined,
    set: (next: KnownDraft) => update(() => next),
    discard,
    startOver
  };
}
