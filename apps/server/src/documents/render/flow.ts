import type { Cell, Tone } from '../content';
import type { COMMON } from '../words/common';
import { INK, LEADING, PADDING, MARGIN, RULE, TEXT_SIZE, TINT } from './theme';
import { Typesetter, type Line } from './typesetter';

/** Wrapped cells side by side. Every line of text on a page is part of a row. */
export interface Row {
  columns: { x: number; lines: Line[] }[];
  depth: number;
  tint?: Tone;
  /** A bar of the tint's colour down the left edge. */
  bar?: boolean;
  ruled?: boolean;
}

/** A row of more lines than this may be split between pages. */
const KEPT_LINES = 10;

const heightOf = (lines: number) => lines * LEADING + 2 * PADDING.y;

/** The room that a row needs before it can start. */
export const roomFor = (row: Row) => heightOf(row.depth > KEPT_LINES ? 3 : row.depth);

/**
 * Pages stay open until their number is known, and PDFKit keeps each drawing operator of an open page in a buffer of
 * its own. Unless they are joined, those of a long test log take hundreds of megabytes.
 */
function packPage({ page: { content } }: PDFKit.PDFDocument): void {
  if ('buffer' in content && Array.isArray(content.buffer)) content.buffer = [Buffer.concat(content.buffer)];
}

/** The place reached on the page. It turns pages, and never leaves a heading at the foot of one. */
export class Flow {
  readonly type: Typesetter;
  /** The room between the side margins, and how far down text may go. */
  readonly width: number;
  readonly bottom: number;
  y: number = MARGIN.top;
  /** Drawn again at the top of each new page: the head of the table in hand. */
  repeated: Row | null = null;
  private waiting: { height: number; draw(): void }[] = [];

  constructor(
    readonly pdf: PDFKit.PDFDocument,
    readonly words: typeof COMMON.en
  ) {
    this.type = new Typesetter(pdf);
    pdf.addPage();
    this.width = pdf.page.width - 2 * MARGIN.left;
    this.bottom = pdf.page.height - MARGIN.bottom;
  }

  lines(cell: Cell, room: number, size = TEXT_SIZE): Line[] {
    return cell.flatMap((part) =>
      part ? this.type.wrap(typeof part === 'string' ? { text: part } : part, size, room) : []
    );
  }

  row(cells: Cell[], shares: number[], look: Pick<Row, 'tint' | 'bar' | 'ruled'> = {}): Row {
    let left: number = MARGIN.left;
    const inset = PADDING.x * (look.bar ? 2 : 1);
    const columns = cells.map((cell, index) => {
      const width = this.width * (shares[index] ?? 0);
      const column = { x: left + inset, lines: this.lines(cell, width - inset - PADDING.x) };
      left += width;
      return column;
    });
    return { columns, depth: Math.max(1, ...columns.map(({ lines }) => lines.length)), ...look };
  }

  /** Holds something back until the next thing is placed, so that both land on one page. */
  keepWithNext(height: number, draw: () => void): void {
    this.waiting.push({ height, draw });
  }

  /** Makes sure of this much room, on a new page if need be. */
  reserve(height: number): void {
    const waiting = this.waiting.splice(0);
    const needed = waiting.reduce((sum, part) => sum + part.height, height);
    if (this.y + needed > this.bottom && this.y > MARGIN.top) this.turnPage();
    for (const part of waiting) part.draw();
  }

  place(row: Row): void {
    this.reserve(roomFor(row));
    for (let from = 0; from < row.depth;) {
      if (from > 0) this.turnPage();
      const room = Math.max(1, Math.floor((this.bottom - this.y - 2 * PADDING.y + 0.01) / LEADING));
      const to = Math.min(row.depth, from + room);
      this.paint(row, from, to);
      from = to;
    }
  }

  placeWithNext(row: Row): void {
    this.keepWithNext(roomFor(row), () => this.place(row));
  }

  /** Space between blocks, left out at the top of a page. */
  gap(height: number): void {
    if (this.y > MARGIN.top) this.y += height;
  }

  rule(y: number, colour = RULE, weight = 0.5): void {
    this.pdf.moveTo(MARGIN.left, y).lineTo(MARGIN.left + this.width, y);
    this.pdf.lineWidth(weight).stroke(colour);
  }

  private turnPage(): void {
    packPage(this.pdf);
    this.pdf.addPage();
    this.y = MARGIN.top;
    if (this.repeated) this.paint(this.repeated, 0, this.repeated.depth);
  }

  private paint({ columns, tint, bar, ruled }: Row, from: number, to: number): void {
    const height = heightOf(to - from);
    if (tint) this.pdf.rect(MARGIN.left, this.y, this.width, height).fill(TINT[tint]);
    if (tint && bar) this.pdf.rect(MARGIN.left, this.y, 2.5, height).fill(INK[tint]);
    const baseline = this.y + PADDING.y + LEADING * 0.76;
    for (const [position, { x, lines }] of columns.entries()) {
      // A row that runs over a page is named again, or its readings would seem to belong to no oven.
      const namedAgain = position === 0 && from >= lines.length;
      (namedAgain ? lines.slice(0, 1) : lines.slice(from, to)).forEach((line, index) =>
        this.type.draw(line, x, baseline + index * LEADING)
      );
    }
    this.y += height;
    if (ruled) this.rule(this.y);
  }
}
