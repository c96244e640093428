import type { Block, Fact, ImageLoader, Report, Styled, Table } from '../content';
import { COMMON } from '../words/common';
import { Flow } from './flow';
import { drawPhotos, drawSignature } from './pictures';
import { INK, MARGIN, PADDING, TINT } from './theme';

const LEFT = MARGIN.left + PADDING.x;
const FACTS_A_ROW = 3;

const roomIn = ({ width }: Flow) => width - 2 * PADDING.x;

type Placed = Styled & { size: number; baseline: number };

/** A bold line, made smaller where it would run into its badge or the margin. */
function drawTitled(flow: Flow, title: Placed, badge?: Placed): void {
  const { pdf, type } = flow;
  const set = (placed: Placed, room: number) => type.shrink({ ...placed, bold: true }, placed.size, room);
  const label = badge && set(badge, roomIn(flow) / 2);
  const width = label ? type.width(label) + 1.6 * badge.size : 0;
  type.draw(set(title, roomIn(flow) - width - PADDING.x), LEFT, title.baseline);
  if (!label) return;
  const { size, baseline } = badge;
  const left = LEFT + roomIn(flow) - width;
  pdf.roundedRect(left, baseline - 1.25 * size, width, 1.8 * size, 2).fill(TINT[label.tone]);
  type.draw(label, left + 0.8 * size, baseline);
}

function drawTitle(flow: Flow, { title, serial, badge }: Report): void {
  flow.y += 22;
  drawTitled(flow, { text: title, size: 22, baseline: flow.y }, badge && { ...badge, size: 11, baseline: flow.y - 4 });
  for (const line of flow.lines([{ text: serial, tone: 'muted' }], roomIn(flow), 15)) {
    flow.y += 22;
    flow.type.draw(line, LEFT, flow.y);
  }
  flow.y += 12;
}

function drawHeading(flow: Flow, text: string, badge?: Styled): void {
  flow.keepWithNext(44, () => {
    flow.gap(16);
    drawTitled(flow, { text, size: 13, baseline: flow.y + 15 }, badge && { ...badge, size: 9, baseline: flow.y + 13 });
    flow.rule(flow.y + 23, INK.plain, 0.9);
    flow.y += 28;
  });
}

function drawSubheading(flow: Flow, text: string): void {
  flow.keepWithNext(26, () => {
    flow.gap(10);
    drawTitled(flow, { text, size: 10.5, baseline: flow.y + 11 });
    flow.y += 16;
  });
}

/** Short facts go three abreast; a long one gets the whole width, after them. */
function drawFacts(flow: Flow, facts: Fact[]): void {
  const cells = facts
    .filter(({ value }) => value)
    .map(({ label, value }) => [{ text: label, tone: 'muted' as const }, value]);
  const shares = Array<number>(FACTS_A_ROW).fill(1 / FACTS_A_ROW);
  const short = cells.filter((cell) => flow.row([cell], shares).depth <= 4);
  for (let start = 0; start < short.length; start += FACTS_A_ROW) {
    flow.place(flow.row(short.slice(start, start + FACTS_A_ROW), shares));
  }
  for (const cell of cells) if (!short.includes(cell)) flow.place(flow.row([cell], [1]));
  flow.y += 4;
}

function drawTable(flow: Flow, { columns, sections }: Table): void {
  const shares = columns.map(({ share }) => share);
  const titles = columns.map(({ title }) => [{ text: title, bold: true, tone: 'muted' as const }]);
  const head = flow.row(titles, shares, { ruled: true });
  flow.placeWithNext(head);
  flow.keepWithNext(0, () => (flow.repeated = head));
  for (const { title, rows } of sections) {
    if (title) flow.placeWithNext(flow.row([[{ text: title, bold: true }]], [1], { tint: 'plain', ruled: true }));
    for (const { cells, tone } of rows) flow.place(flow.row(cells, shares, { tint: tone, ruled: true }));
  }
  flow.repeated = null;
  flow.y += 6;
}

async function drawBlock(flow: Flow, block: Block, load: ImageLoader): Promise<void> {
  switch (block.kind) {
    case 'heading':
      return drawHeading(flow, block.text, block.badge);
    case 'subheading':
      return drawSubheading(flow, block.text);
    case 'paragraph':
      return flow.place(flow.row([block.text], [1]));
    case 'newPage':
      return flow.reserve(Infinity);
    case 'facts':
      return drawFacts(flow, block.facts);
    case 'note': {
      const { title, body, tone } = block;
      flow.place(flow.row([[{ text: title, bold: true, tone }, ...body]], [1], { tint: tone, bar: true }));
      return flow.gap(5);
    }
    case 'table':
      return drawTable(flow, block);
    case 'photos':
      return drawPhotos(flow, block, load);
    case 'signature':
      return drawSignature(flow, block, load);
  }
}

/** Drawn last, when the number of pages is known. */
function drawMargins(flow: Flow, { company, title, serial, footer }: Report): void {
  const { pdf, type } = flow;
  const right = LEFT + roomIn(flow);
  const { count } = pdf.bufferedPageRange();
  const subject = type.clip({ text: `${title} · ${serial}`, tone: 'muted' }, 8, flow.width * 0.55);
  const maker = type.clip({ text: company, bold: true }, 9, flow.width * 0.4);
  const printed = type.shrink({ text: footer, tone: 'muted' }, 8, flow.width * 0.8);
  for (let page = 0; page < count; page++) {
    pdf.switchToPage(page);
    const number = type.shrink({ text: flow.words.page(page + 1, count), tone: 'muted' }, 8, flow.width * 0.16);
    type.draw(maker, LEFT, 42);
    type.draw(subject, right - type.width(subject), 42);
    flow.rule(50);
    flow.rule(flow.bottom + 12);
    type.draw(printed, LEFT, flow.bottom + 26);
    type.draw(number, right - type.width(number), flow.bottom + 26);
  }
}

export async function drawReport(pdf: PDFKit.PDFDocument, report: Report, load: ImageLoader): Promise<void> {
  const flow = new Flow(pdf, COMMON[report.language]);
  drawTitle(flow, report);
  for (const block of report.blocks) await drawBlock(flow, block, load);
  flow.reserve(0);
  drawMargins(flow, report);
}
