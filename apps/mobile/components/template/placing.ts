// Where an item goes in a list whose headings come from its items' sections.
import { sameName } from '@ovens/domain';
import type { EditedItem } from './itemValues';

export interface Placed {
  items: EditedItem[];
  index: number;
}

export const insertedAt = (others: EditedItem[], index: number, item: EditedItem): Placed => ({
  items: [...others.slice(0, index), item, ...others.slice(index)],
  index
});

/** After the last item of its section, spelled as that one has it. A new section goes at the end. */
export function underItsHeading(others: EditedItem[], item: EditedItem): Placed {
  const last = others.findLastIndex(({ section }) => sameName(section, item.section));
  const neighbour = others[last];
  return neighbour
    ? insertedAt(others, last + 1, { ...item, section: neighbour.section })
    : insertedAt(others, others.length, item);
}

/** An edited item keeps its place unless its section has changed. An index past the end is a new item. */
export function withEdited(items: EditedItem[], index: number, edited: EditedItem): Placed {
  const before = items[index];
  const others = items.filter((_, place) => place !== index);
  if (before && sameName(before.section, edited.section))
    return insertedAt(others, index, { ...edited, section: before.section });
  // A section of one item that is renamed stays where it is.
  const isAlone = (section: EditedItem['section']) => !others.some((other) => sameName(other.section, section));
  return before && isAlone(before.section) && isAlone(edited.section)
    ? insertedAt(others, index, edited)
    : underItsHeading(others, edited);
}

/** Moving an item past the edge of its section puts it in the next section. Only a further move reorders it. */
export function stepped(items: EditedItem[], index: number, by: 1 | -1): EditedItem[] {
  const [item, neighbour] = [items[index], items[index + by]];
  if (!item || !neighbour) return items;
  const crossing = (item.section ?? null) !== (neighbour.section ?? null);
  const changes = crossing
    ? { [index]: { ...item, section: neighbour.section } }
    : { [index]: neighbour, [index + by]: item };
  return Object.assign([...items], changes);
}
