import { readFileSync } from 'node:fs';
import * as harfbuzz from 'harfbuzzjs';
import { openFont, registerFont } from './faces';
import type { Run } from './runs';

/** A run's glyphs from left to right, with their places and its width in the font's units. */
interface Shape {
  font: harfbuzz.Font;
  glyphs: { id: number; x: number; y: number }[];
  width: number;
  unitsPerEm: number;
}

/** HarfBuzz's memory is freed late, so its fonts and its buffer are made once and kept for every document. */
const fonts = new Map<string, { font: harfbuzz.Font; unitsPerEm: number }>();
const buffer = new harfbuzz.Buffer();

function fontIn(file: string) {
  let known = fonts.get(file);
  if (!known) {
    const face = new harfbuzz.Face(new harfbuzz.Blob(readFileSync(file)));
    known = { font: new harfbuzz.Font(face), unitsPerEm: face.upem };
    fonts.set(file, known);
  }
  return known;
}

function shape({ face, text, rightToLeft }: Run): Shape {
  const { font, unitsPerEm } = fontIn(face.file);
  buffer.reset();
  buffer.addText(text);
  buffer.setDirection(rightToLeft ? harfbuzz.Direction.RTL : harfbuzz.Direction.LTR);
  buffer.guessSegmentProperties();
  harfbuzz.shape(font, buffer);
  const infos = buffer.getGlyphInfos();
  let width = 0;
  const glyphs = buffer.getGlyphPositions().map(({ xAdvance, xOffset, yOffset }, index) => {
    const glyph = { id: infos[index]?.codepoint ?? 0, x: width + xOffset, y: yOffset };
    width += xAdvance;
    return glyph;
  });
  return { font, glyphs, width, unitsPerEm };
}

/** A glyph's outline as PDF's path operators, which have cubic curves only. */
function pathOf(font: harfbuzz.Font, glyph: number): string {
  let from = [0, 0];
  const operators = font.glyphToJson(glyph).map(({ type, values }) => {
    const to = values.slice(-2);
    const control = (end: number[]) => end.map((value, axis) => (value + 2 * (values[axis] ?? 0)) / 3);
    const points = type === 'Q' ? [...control(from), ...control(to), ...to] : values;
    from = to;
    return [...points.map(Math.round), { M: 'm', L: 'l', Z: 'h' }[type] ?? 'c'].join(' ');
  });
  return operators.length ? `${operators.join(' ')} f` : '';
}

/** Every character of the hidden text is this many ems wide, before the run is stretched over its glyphs. */
const HIDDEN_WIDTH = 0.5;

/**
 * Draws text whose glyphs do not answer to its characters one by one. A PDF maps each glyph back to fixed characters,
 * so such text would be searched and copied as nonsense. The glyphs are therefore drawn as outlines, and the
 * characters are laid over them unseen.
 */
export class Shaper {
  private readonly outlines = new Map<string, { name: string; form: PDFKit.PDFKitReference }>();
  private readonly hiddenFonts = new Set<string>();

  constructor(private readonly pdf: PDFKit.PDFDocument) {}

  width(run: Run, size: number): number {
    const { width, unitsPerEm } = shape(run);
    return (width * size) / unitsPerEm;
  }

  /** Says how wide the run was. */
  draw(run: Run, size: number, x: number, baseline: number): number {
    const { pdf } = this;
    const { font, glyphs, width, unitsPerEm } = shape(run);
    const scale = size / unitsPerEm;
    const placed = glyphs.map((glyph) => {
      const { name, form } = this.outline(run.face.file, font, glyph.id);
      pdf.page.xobjects[name] = form;
      return `q 1 0 0 1 ${glyph.x} ${glyph.y} cm /${name} Do Q`;
    });
    pdf.save().transform(scale, 0, 0, -scale, x, baseline).addContent(placed.join('\n')).restore();

    // Readers expect a page's characters from left to right, and turn right-to-left words round themselves.
    const characters = run.rightToLeft ? [...run.text].reverse() : [...run.text];
    const stretch = Math.max(0.01, (width * scale) / (characters.length * HIDDEN_WIDTH * size));
    pdf.save().transform(stretch, 0, 0, 1, x, baseline).addContent('3 Tr');
    pdf.font(this.hiddenFont(run.face.file), size);
    // Naming features, even none, makes PDFKit take the text whole rather than word by word.
    pdf.text(characters.join(''), 0, 0, { lineBreak: false, baseline: 'alphabetic', features: [] }).restore();
    return width * scale;
  }

  /** Each glyph is written into the file once. */
  private outline(file: string, font: harfbuzz.Font, glyph: number) {
    const key = `${file} ${glyph}`;
    let outline = this.outlines.get(key);
    if (!outline) {
      const form = this.pdf.ref({ Type: 'XObject', Subtype: 'Form', BBox: [-8000, -8000, 16000, 8000] });
      form.end(Buffer.from(pathOf(font, glyph) || ' '));
      outline = { name: `G${this.outlines.size}`, form };
      this.outlines.set(key, outline);
    }
    return outline;
  }

  /** The font with its shaping taken out: one glyph for each character, all of one width. */
  private hiddenFont(file: string): string {
    const id = `hidden ${file}`;
    if (this.hiddenFonts.has(id)) return id;
    const font = openFont(file);
    const advanceWidth = font.unitsPerEm * HIDDEN_WIDTH;
    const layout = (text: string) => {
      const codePoints = Array.from(text, (character) => character.codePointAt(0) ?? 0);
      return {
        glyphs: codePoints.map((code) => ({ id: font.glyphForCodePoint(code).id, codePoints: [code], advanceWidth })),
        positions: codePoints.map(() => ({ xAdvance: advanceWidth, yAdvance: 0, xOffset: 0, yOffset: 0 })),
        advanceWidth: codePoints.length * HIDDEN_WIDTH * 1000
      };
    };
    // PDFKit takes two fonts of one name for the same font.
    Object.defineProperties(font, {
      layout: { value: layout },
      postscriptName: { value: `${font.postscriptName}-Hidden` }
    });
    registerFont(this.pdf, id, font);
    this.hiddenFonts.add(id);
    return id;
  }
}
