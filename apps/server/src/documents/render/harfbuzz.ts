import { readFileSync } from 'node:fs';
import * as harfbuzz from 'harfbuzzjs';

/** One glyph of a run, in its font's units. */
export interface Glyph {
  id: number;
  /** Where the characters that it stands for start in the text. */
  cluster: number;
  advance: number;
  x: number;
  y: number;
}

/** HarfBuzz's memory is freed late, so its fonts and its buffer are made once and kept for every document. */
const fonts = new Map<string, harfbuzz.Font>();
const buffer = new harfbuzz.Buffer();

function fontIn(file: string): harfbuzz.Font {
  const font = fonts.get(file) ?? new harfbuzz.Font(new harfbuzz.Face(new harfbuzz.Blob(readFileSync(file))));
  fonts.set(file, font);
  return font;
}

/** A text's glyphs from left to right. `without` names OpenType features to turn off. */
export function shape(file: string, text: string, rightToLeft: boolean, without: string[] = []): Glyph[] {
  buffer.reset();
  buffer.addText(text);
  buffer.setDirection(rightToLeft ? harfbuzz.Direction.RTL : harfbuzz.Direction.LTR);
  buffer.guessSegmentProperties();
  harfbuzz.shape(
    fontIn(file),
    buffer,
    without.map((tag) => new harfbuzz.Feature(tag, 0))
  );
  const infos = buffer.getGlyphInfos();
  let pen = 0;
  return buffer.getGlyphPositions().map(({ xAdvance, xOffset, yOffset }, index) => {
    const { codepoint = 0, cluster = 0 } = infos[index] ?? {};
    const glyph = { id: codepoint, cluster, advance: xAdvance, x: pen + xOffset, y: yOffset };
    pen += xAdvance;
    return glyph;
  });
}

/** A glyph's outline as PDF's path operators, which have cubic curves only. */
export function pathOf(file: string, glyph: number): string {
  let from = [0, 0];
  const operators = fontIn(file)
    .glyphToJson(glyph)
    .map(({ type, values }) => {
      const to = values.slice(-2);
      const control = (end: number[]) => end.map((value, axis) => (value + 2 * (values[axis] ?? 0)) / 3);
      const points = type === 'Q' ? [...control(from), ...control(to), ...to] : values;
      from = to;
      return [...points.map(Math.round), { M: 'm', L: 'l', Z: 'h' }[type] ?? 'c'].join(' ');
    });
  return operators.length ? `${operators.join(' ')} f` : '';
}
