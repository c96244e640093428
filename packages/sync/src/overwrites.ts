// A person's last word on a field or an item is what counts.
import { attemptOf, type Edit } from './edit';
import { valuesWritten } from './edit-rules';

/** Names each field or item that an edit writes. */
const placesOf = ({ subject, command }: Edit) =>
  Object.keys(valuesWritten(command)).map((key) => `${subject} ${attemptOf(command) ?? ''} ${key}`);

/** Those of these edits, given oldest first, whose every value a later one writes again. */
export function supersededAmong(edits: readonly Edit[]): Set<Edit> {
  const writtenLater = new Set<string>();
  const superseded = new Set<Edit>();
  for (const edit of [...edits].reverse()) {
    const places = placesOf(edit);
    if (places.length && places.every((place) => writtenLater.has(place))) superseded.add(edit);
    if (!edit.unreadable) for (const place of places) writtenLater.add(place);
  }
  return superseded;
}

/** The edits in a lane that were made before this one, and that it leaves nothing of. */
export function supersededBy(edit: Edit, lane: readonly Edit[]): Edit[] {
  const places = placesOf(edit);
  if (!places.length || edit.unreadable) return [];
  return lane.filter((earlier) => {
    const its = earlier.id < edit.id ? placesOf(earlier) : [];
    return its.length > 0 && its.every((place) => places.includes(place));
  });
}
