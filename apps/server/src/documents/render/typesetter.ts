import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { create, type Font } from 'fontkit';
import { LineBreaker } from 'linebreak';
import type { Styled } from '../content';
import { INK } from './theme';

/** In order of preference. Noto Sans has Latin, Greek and Cyrillic; Noto Sans SC adds Chinese, kana, ≥ and ≤. */
const FACES = {
  regular: ['noto-sans/400Regular/NotoSans_400Regular.ttf', 'noto-sans-sc/400Regular/NotoSansSC_400Regular.ttf'],
  bold: ['noto-sans/600SemiBold/NotoSans_600SemiBold.ttf', 'noto-sans-sc/600SemiBold/NotoSansSC_600SemiBold.ttf']
} as const;

const { resolve } = createRequire(import.meta.url);

const REPLACEMENT = '\ufffd';
const graphemes = new Intl.Segmenter();

export interface Line extends Styled {
  size: number;
}

const printable = (text: string) =>
  text
    .normalize('NFC')
    .replace(/\r\n?|[\u2028\u2029]/g, '\n')
    .replace(/\p{Default_Ignorable_Code_Point}/gu, '')
    .replace(/(?!\n)\p{Cc}/gu, ' ');

/** Measures, wraps and draws text, changing font wherever the first one lacks a character. */
export class Typesetter {
  // Opened for each document: fontkit's glyph cache, once a subset has been through it, gives wrong text to copy.
  private readonly fonts = new Map<string, Font>();

  constructor(private readonly pdf: PDFKit.PDFDocument) {}

  width(line: Line): number {
    return this.runs(line).reduce((sum, run) => sum + this.pdf.font(run.face, line.size).widthOfString(run.text), 0);
  }

  wrap(styled: Styled, size: number, room: number): Line[] {
    const line = (text: string): Line => ({ ...styled, size, text: text.trimEnd() });
    const fits = (text: string) => this.width(line(text)) <= room;
    return printable(styled.text)
      .split('\n')
      .flatMap((paragraph) => {
        const lines: Line[] = [];
        let text = '';
        for (const word of wordsOf(paragraph)) {
          const pieces = fits(word) ? [word] : Array.from(graphemes.segment(word), ({ segment }) => segment);
          for (const piece of pieces) {
            if (text && !fits(text + piece)) {
              lines.push(line(text));
              text = '';
            }
            text += piece;
          }
        }
        return [...lines, line(text)];
      });
  }

  /** As much of the text as one line holds. */
  clip(styled: Styled, size: number, room: number): Line {
    const [first, ...rest] = this.wrap(styled, size, room - size);
    return { ...styled, size, text: `${first?.text ?? ''}${rest.length ? '…' : ''}` };
  }

  draw(line: Line, x: number, baseline: number): void {
    this.pdf.fillColor(INK[line.tone ?? 'plain']);
    for (const { face, text } of this.runs(line)) {
      this.pdf.font(face, line.size).text(text, x, baseline, { lineBreak: false, baseline: 'alphabetic' });
      x += this.pdf.widthOfString(text);
    }
  }

  private runs({ text, bold }: Styled): { face: string; text: string }[] {
    const faces = FACES[bold ? 'bold' : 'regular'];
    const runs: { face: string; text: string }[] = [];
    for (const character of text) {
      const found = faces.find((face) => this.font(face).hasGlyphForCodePoint(character.codePointAt(0) ?? 0));
      const run = found ? { face: found, text: character } : { face: faces[0], text: REPLACEMENT };
      const last = runs.at(-1);
      if (last?.face === run.face) last.text += run.text;
      else runs.push(run);
    }
    return runs;
  }

  private font(face: string): Font {
    let font = this.fonts.get(face);
    if (!font) {
      font = create(readFileSync(resolve(`@expo-google-fonts/${face}`))) as Font;
      this.fonts.set(face, font);
      // pdfkit takes a font that fontkit has opened, although its types do not say so.
      // @ts-expect-error PDFKit takes a font that fontkit has opened, which its published types leave out.
      this.pdf.registerFont(face, font);
    }
    return font;
  }
}

function* wordsOf(paragraph: string): Generator<string> {
  const breaker = new LineBreaker(paragraph);
  let start = 0;
  for (let next = breaker.nextBreak(); next; next = breaker.nextBreak()) {
    yield paragraph.slice(start, next.position);
    start = next.position;
  }
}
