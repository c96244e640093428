import { LineBreaker } from 'linebreak';
import type { Styled, Tone } from '../content';
import { Faces } from './faces';
import { directionsBetween, directionsIn, runsOf, type Run } from './runs';
import { RunPainter } from './run-painter';
import { INK } from './theme';
import { wrapWords } from './wrapping';

/** Text that is ready to draw. */
export interface Line {
  /** From left to right. */
  runs: Run[];
  size: number;
  tone: Tone;
  /** How far right of its place the line starts. */
  indent: number;
}

/** Of the characters that cannot be seen, joiners, direction marks and isolates stay. Overrides could disguise a name. */
const printable = (text: string) =>
  text
    .normalize('NFC')
    .replace(/\r\n?|[\u2028\u2029]/g, '\n')
    .replace(/(?![\u200c-\u200f\u2066-\u2069])\p{Default_Ignorable_Code_Point}/gu, '')
    .replace(/(?!\n)\p{Cc}/gu, ' ');

function* wordsOf(paragraph: string): Generator<string> {
  const breaker = new LineBreaker(paragraph);
  let start = 0;
  for (let next = breaker.nextBreak(); next; next = breaker.nextBreak()) {
    yield paragraph.slice(start, next.position);
    start = next.position;
  }
}

/** Measures, wraps and draws text in any script and either direction. */
export class Typesetter {
  private readonly regular = new Faces(false);
  private readonly bold = new Faces(true);
  private readonly painter: RunPainter;

  constructor(private readonly pdf: PDFKit.PDFDocument) {
    this.painter = new RunPainter(pdf);
  }

  width({ runs, size }: Pick<Line, 'runs' | 'size'>): number {
    return runs.reduce((sum, run) => sum + this.painter.width(run, size), 0);
  }

  wrap({ text, bold, tone = 'plain' }: Styled, size: number, room: number): Line[] {
    const faces = bold ? this.bold : this.regular;
    return printable(text)
      .split('\n')
      .flatMap((paragraph) => {
        const spans = wrapWords(wordsOf(paragraph), room, this.ruler(faces, size));
        const directions = directionsIn(paragraph);
        const isFlushRight = spans.length > 1 && directions?.paragraphs[0]?.level === 1;
        return spans.map(([start, end]) => {
          const words = paragraph.slice(start, end).trimEnd();
          const runs = runsOf(words, faces, directionsBetween(directions, start, start + words.length));
          return { runs, size, tone, indent: isFlushRight ? room - this.width({ runs, size }) : 0 };
        });
      });
  }

  /** As much of the text as one line holds. */
  clip(styled: Styled, size: number, room: number): Line {
    const faces = styled.bold ? this.bold : this.regular;
    const text = printable(styled.text).replaceAll('\n', ' ');
    const [first, second] = wrapWords(wordsOf(text), room - size, this.ruler(faces, size));
    const shown = second ? `${text.slice(0, first?.[1]).trimEnd()}…` : text;
    return { runs: runsOf(shown, faces, directionsIn(shown)), size, tone: styled.tone ?? 'plain', indent: 0 };
  }

  /** The text whole on one line, smaller than `largest` if it has to be. */
  shrink(styled: Styled, largest: number, room: number): Line {
    const line = this.clip(styled, largest, Infinity);
    return { ...line, size: Math.min(largest, (largest * room) / this.width(line)) };
  }

  draw({ runs, size, tone, indent }: Line, left: number, baseline: number): void {
    let x = left + indent;
    this.pdf.fillColor(INK[tone]);
    for (const run of runs) x += this.painter.draw(run, size, x, baseline);
  }

  /** Measures a paragraph's words and letters, each only once. */
  private ruler(faces: Faces, size: number): (text: string) => number {
    const widths = new Map<string, number>();
    return (text) => {
      const width = widths.get(text) ?? this.width({ runs: runsOf(text, faces, directionsIn(text)), size });
      widths.set(text, width);
      return width;
    };
  }
}
