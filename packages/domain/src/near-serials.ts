// Which oven may have been meant by a scan that names none.
import { distance } from 'fastest-levenshtein';
import { codeOn, labelNames } from './scans';
import { identityKey } from './text';

/** A keyboard-style scanner presses the keys of a US keyboard. Each pair is what a device shows for them, and what was meant. */
const LAYOUTS: [shown: string, meant: string][] = [
  // German
  ['ß-?_Öö+zyZY', '-/_?:;]yzYZ'],
  // Spanish and Italian
  ["'-?Ññç+", '-/_:;:]'],
  // French
  [`&é"'(-è_çà)!:°qQaAzZwW,?M$`, '1234567890-/._aAqQwWzZmM:]'],
  // Russian
  ['ФИСВУАПРШОЛДЬТЩЗЙКЫЕГМЦЧНЯ.', 'ABCDEFGHIJKLMNOPQRSTUVWXYZ/']
];

const retyped = (scanned: string) =>
  LAYOUTS.map(([shown, meant]) => [...scanned].map((key) => meant[shown.indexOf(key)] ?? key).join(''));

/** Whether this is what a scanner types for the serial on a device with another keyboard layout. */
export const isMistyped = (scanned: string, serial: string) =>
  retyped(scanned).some((text) => labelNames(text, serial));

const MOST_OFFERED = 5;
const MOST_EDITS = 2;
/** A shorter serial is part of too many other labels, and is near to too many other serials. */
const SHORTEST_COMPARED = 4;

/** The likeliest few. They are only ever offered: serials that differ by one digit are different ovens. */
export function unitsNear<T extends { serial: string }>(scanned: string, units: readonly T[]): T[] {
  const meant = new Set(retyped(scanned).map((text) => identityKey(codeOn(text))));
  const sought = identityKey(codeOn(scanned));
  const editsTo = (key: string) => {
    if (meant.has(key)) return 0;
    if (key.length < SHORTEST_COMPARED) return Infinity;
    return sought.includes(key) ? 1 : distance(sought, key);
  };
  const near = units
    .map((unit) => ({ unit, edits: editsTo(identityKey(unit.serial)) }))
    .filter(({ edits }) => edits <= MOST_EDITS);
  const fewest = Math.min(...near.map(({ edits }) => edits));
  return near.flatMap(({ unit, edits }) => (edits === fewest ? [unit] : [])).slice(0, MOST_OFFERED);
}
