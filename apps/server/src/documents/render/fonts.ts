// Fonts as PDFKit takes them. fontkit embeds each one, and its own slower layout is replaced.
import type { Font } from 'fontkit';
import type { Face } from './faces';
import { shape } from './harfbuzz';

interface Placed {
  id: number;
  /** What the glyph is copied as. */
  characters: string;
  /** Its own width, and how far the next glyph is from it. */
  width: number;
  advance: number;
}

const codePointsOf = (text: string) => Array.from(text, (character) => character.codePointAt(0) ?? 0);

function register(pdf: PDFKit.PDFDocument, name: string, font: Font, place: (text: string) => Placed[]): void {
  const layout = (text: string) => {
    const placed = place(text);
    return {
      glyphs: placed.map(({ id, characters, width }) => ({
        id,
        codePoints: codePointsOf(characters),
        advanceWidth: width
      })),
      positions: placed.map(({ advance }) => ({ xAdvance: advance, yAdvance: 0, xOffset: 0, yOffset: 0 })),
      // PDFKit scales the positions to thousandths of an em, and takes this as scaled already.
      advanceWidth: (placed.reduce((sum, { advance }) => sum + advance, 0) * 1000) / font.unitsPerEm
    };
  };
  // PDFKit takes two fonts of one PostScript name for the same font. Its published types leave out opened fonts.
  pdf.registerFont(name, Object.create(font, { layout: { value: layout }, postscriptName: { value: name } }));
}

/** These features split a letter such as ị into two glyphs, or give two letters one, which spoils copied text. */
const SUBSTITUTIONS = ['ccmp', 'liga', 'locl'];

/** For text that runs from left to right with a glyph for each letter. */
export function registerPlain(pdf: PDFKit.PDFDocument, name: string, { file, font }: Face): void {
  register(pdf, name, font, (text) =>
    shape(file, text, false, SUBSTITUTIONS).map(({ id, cluster, advance }, index, glyphs) => ({
      id,
      characters: text.slice(cluster, glyphs[index + 1]?.cluster),
      width: font.getGlyph(id).advanceWidth,
      advance
    }))
  );
}

/** Every character of hidden text is this many ems wide. */
export const HIDDEN_WIDTH = 0.5;

/** For text that is only there to be searched and copied: one glyph for each character, with no shaping. */
export function registerHidden(pdf: PDFKit.PDFDocument, name: string, { font }: Face): void {
  const width = font.unitsPerEm * HIDDEN_WIDTH;
  register(pdf, name, font, (text) =>
    codePointsOf(text).map((code) => ({
      id: font.glyphForCodePoint(code).id,
      characters: String.fromCodePoint(code),
      width,
      advance: width
    }))
  );
}
