import bidiFactory, { type EmbeddingLevels } from 'bidi-js';
import { hasCharacter, type Face, type Faces } from './faces';

/** Text in one font and one direction, in the order in which it is read. */
export interface Run {
  face: Face;
  text: string;
  rightToLeft: boolean;
}

const bidi = bidiFactory();

const REPLACEMENT = '\ufffd';
/** Accents and joiners belong with the letter before them, whatever font that is in. */
const ATTACHED = /[\p{M}\p{Join_Control}]/u;
const UNSEEN = /\p{Default_Ignorable_Code_Point}/u;

function faceFor(character: string, before: Face | undefined, faces: Faces): Face | undefined {
  // A name that was cut into runs at its spaces would be copied with its words in the wrong order.
  if (character === ' ' && before?.shaped) return before;
  const isAttached = before && ATTACHED.test(character);
  if (UNSEEN.test(character)) return isAttached && before.shaped ? before : undefined;
  return isAttached && hasCharacter(before, character) ? before : faces.find(character);
}

/** The directions in a paragraph, by the Unicode Bidirectional Algorithm. Null for ASCII, which has only one. */
export const directionsIn = (paragraph: string): EmbeddingLevels | null =>
  /^\p{ASCII}*$/u.test(paragraph) ? null : bidi.getEmbeddingLevels(paragraph);

/** The directions of one line of that paragraph. */
export function directionsBetween(whole: EmbeddingLevels | null, start: number, end: number): EmbeddingLevels | null {
  const levels = whole?.levels.subarray(start, end);
  const level = whole?.paragraphs[0]?.level ?? 0;
  return levels?.some(Boolean) ? { levels, paragraphs: [{ start: 0, end: end - start - 1, level }] } : null;
}

/** A line's runs from left to right. What no font has becomes a replacement mark. */
export function runsOf(line: string, faces: Faces, directions: EmbeddingLevels | null): Run[] {
  const runs: (Run & { start: number; level: number })[] = [];
  let next = 0;
  for (const character of line) {
    const start = next;
    next += character.length;
    const last = runs.at(-1);
    const found = faceFor(character, last?.face, faces);
    if (!found && UNSEEN.test(character)) continue;
    const face = found ?? faces.latin;
    const text = found ? character : REPLACEMENT;
    const level = directions?.levels[start] ?? 0;
    if (last?.face === face && last.level === level) last.text += text;
    else runs.push({ face, text, rightToLeft: level % 2 === 1, start, level });
  }
  if (!directions) return runs;
  const byStart = new Map(runs.map((run) => [run.start, run]));
  return bidi.getReorderedIndices(line, directions).flatMap((index) => byStart.get(index) ?? []);
}
