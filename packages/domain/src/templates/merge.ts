import type { TemplateItem } from '../model';
import { mergeOrder } from './order';

/** What an admin edits in a template. */
export interface TemplateContent {
  name: string;
  items: TemplateItem[];
}

export type ItemField = Exclude<keyof TemplateItem, 'key'>;

/** Something that two admins both changed, each in their own way. */
export type TemplateClash = { id: string } & (
  | { about: 'name'; mine: string; theirs: string }
  | { about: 'field'; field: ItemField; mine: TemplateItem; theirs: TemplateItem }
  // One of them removed an item, which is null on their side, and the other changed it.
  | { about: 'removal'; label: string; mine: TemplateItem | null; theirs: TemplateItem | null }
  // The labels of the items whose order is in question.
  | { about: 'order'; mine: string[]; theirs: string[] }
);

export interface TemplateVersions {
  /** What the editor showed when its admin began. */
  was: TemplateContent;
  mine: TemplateContent;
  /** What is in force now. */
  theirs: TemplateContent;
}

/** An absent field and a null one are the same. Fields that hold lists are compared by what is in them. */
const isSame = (a: unknown, b: unknown) => JSON.stringify(a ?? null) === JSON.stringify(b ?? null);

/** The fields in which two versions of an item differ. They are read from the items, so a new field is merged too. */
export function changedItemFields(a: Partial<TemplateItem>, b: Partial<TemplateItem>): ItemField[] {
  const fields = Object.keys({ ...a, ...b }) as (keyof TemplateItem)[];
  return fields.filter((field): field is ItemField => field !== 'key' && !isSame(a[field], b[field]));
}

/** Records a clash, and says whether my side is the one to keep. */
type Settle = (clash: TemplateClash) => boolean;

/** An item that both added has no earlier value, so every difference between them is a clash. */
function mergeItem(was: TemplateItem | undefined, mine: TemplateItem, theirs: TemplateItem, settle: Settle) {
  const keptMine = changedItemFields(mine, theirs).filter((field) => {
    if (was && isSame(was[field], mine[field])) return false;
    if (was && isSame(was[field], theirs[field])) return true;
    return settle({ id: `${mine.key}/${field}`, about: 'field', field, mine, theirs });
  });
  return { ...theirs, ...Object.fromEntries(keptMine.map((field) => [field, mine[field]])) };
}

function mergeItems({ was, mine, theirs }: TemplateVersions, settle: Settle): Map<string, TemplateItem> {
  const byKey = ({ items }: TemplateContent) => new Map(items.map((item) => [item.key, item]));
  const [before, myItems, theirItems] = [byKey(was), byKey(mine), byKey(theirs)];
  const merged = new Map<string, TemplateItem>();
  for (const [key, item] of new Map([...myItems, ...theirItems])) {
    const [old, my = null, their = null] = [before.get(key), myItems.get(key), theirItems.get(key)];
    if (my && their) merged.set(key, mergeItem(old, my, their, settle));
    else if (!old) merged.set(key, item);
    else if (changedItemFields(old, item).length) {
      const kept = settle({ id: `${key}/`, about: 'removal', label: item.label, mine: my, theirs: their }) ? my : their;
      if (kept) merged.set(key, kept);
    }
  }
  return merged;
}

function mergeName({ was, mine, theirs }: TemplateVersions, settle: Settle): string {
  if (mine.name === was.name || mine.name === theirs.name) return theirs.name;
  const keepsMine =
    theirs.name === was.name || settle({ id: 'name', about: 'name', mine: mine.name, theirs: theirs.name });
  return keepsMine ? mine.name : theirs.name;
}

/**
 * Joins two admins' changes to one template, by item key and field.
 * @param keepMine the ids of the clashes in which my side is kept. In the others, theirs is.
 */
export function mergeTemplates(
  versions: TemplateVersions,
  keepMine: readonly string[] = []
): { content: TemplateContent; clashes: TemplateClash[] } {
  const clashes: TemplateClash[] = [];
  const settle: Settle = (clash) => {
    clashes.push(clash);
    return keepMine.includes(clash.id);
  };
  const name = mergeName(versions, settle);
  const items = mergeItems(versions, settle);

  const keysOf = (content: TemplateContent) => content.items.map(({ key }) => key).filter((key) => items.has(key));
  const itemsOf = (keys: string[]) => keys.flatMap((key) => items.get(key) ?? []);
  const labelsOf = (keys: string[]) => itemsOf(keys).map(({ label }) => label);
  const order = mergeOrder(keysOf(versions.was), keysOf(versions.mine), keysOf(versions.theirs), (mine, theirs) =>
    settle({ id: 'order', about: 'order', mine: labelsOf(mine), theirs: labelsOf(theirs) })
  );
  return { content: { name, items: itemsOf(order) }, clashes };
}
