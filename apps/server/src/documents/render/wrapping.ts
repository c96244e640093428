/** Where a line starts and ends in its paragraph. */
export type Span = [start: number, end: number];

/** No line holds more characters than this, so text of no width cannot make one that is slow to set. */
const LONGEST_LINE = 300;

/** A letter with its accents, and whatever is joined to it. Node's `Intl.Segmenter` would copy the whole word for each. */
const LETTER = /.(?:\u200d.|\p{M}|\p{Emoji_Modifier}){0,15}/gsu;

/** Breaks a paragraph between words, and within any that is too long for a line. The work grows only with its length. */
export function wrapWords(words: Iterable<string>, room: number, widthOf: (text: string) => number): Span[] {
  const lines: Span[] = [];
  let [start, end, used] = [0, 0, 0];
  const add = (piece: string) => {
    const isFull = used + widthOf(piece.trimEnd()) > room || end - start + piece.length > LONGEST_LINE;
    if (isFull && end > start) {
      lines.push([start, end]);
      [start, used] = [end, 0];
    }
    used += widthOf(piece);
    end += piece.length;
  };
  for (const word of words) {
    if (word.length <= LONGEST_LINE && widthOf(word.trimEnd()) <= room) add(word);
    else for (const [letter] of word.matchAll(LETTER)) add(letter);
  }
  return [...lines, [start, end]];
}
