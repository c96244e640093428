import type { Labels, Styled } from '../content';
import { RULE, SHEETS } from './theme';
import { Typesetter } from './typesetter';

/** Eight to a sheet, 105 × 74 mm each on A4 and 4¼ × 2¾ in on Letter. */
const ACROSS = 2;
const DOWN = 4;
const LABEL = { margin: 22, code: 104 };

interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** Draws text whole, as large as its box allows, and says how deep it went. */
function drawFitted(type: Typesetter, text: Styled, largest: number, { x, y, width, height }: Box): number {
  for (let size = largest; ; size--) {
    const lines = type.wrap(text, size, width);
    const depth = lines.length * size * 1.25;
    if (depth > height && size > 5) continue;
    lines.forEach((line, index) => type.draw(line, x, y + size * (0.9 + index * 1.25)));
    return depth;
  }
}

export async function drawLabels(pdf: PDFKit.PDFDocument, { company, labels, paper }: Labels): Promise<void> {
  // Loaded here so that reports do not wait for it.
  const { default: bwip } = await import('bwip-js/node');
  const type = new Typesetter(pdf);
  const { margin, code } = LABEL;
  const [width, height] = [SHEETS[paper].width / ACROSS, SHEETS[paper].height / DOWN];

  labels.forEach(({ serial, model, fuel }, index) => {
    const place = index % (ACROSS * DOWN);
    if (place === 0) pdf.addPage();
    const [left, top] = [(place % ACROSS) * width, Math.floor(place / ACROSS) * height];
    const [x, y] = [left + margin, top + margin];
    pdf.rect(left, top, width, height).lineWidth(0.25).stroke(RULE);

    const [symbol] = bwip.raw({ bcid: 'qrcode', text: Buffer.from(serial).toString('latin1'), binarytext: true });
    if (!symbol || !('pixs' in symbol)) throw new Error('bwip-js gave no QR matrix');
    const cell = code / symbol.pixx;
    symbol.pixs.forEach((dark, at) => {
      if (dark) pdf.rect(x + (at % symbol.pixx) * cell, y + Math.floor(at / symbol.pixx) * cell, cell, cell);
    });
    pdf.fill('#000000');

    // A scanner needs four clear cells around the code.
    const clear = code + 20;
    const side = { x: x + clear, width: width - 2 * margin - clear };
    const depth = drawFitted(type, { text: model, bold: true }, 20, { ...side, y, height: 56 });
    if (fuel) drawFitted(type, { text: fuel }, 13, { ...side, y: y + depth + 2, height: 18 });
    type.draw(type.clip({ text: company, tone: 'muted' }, 9, side.width), side.x, y + code);
    const below = { x, y: y + clear - 4, width: width - 2 * margin, height: height - 2 * margin - clear + 8 };
    drawFitted(type, { text: serial, bold: true }, 36, below);
  });
}
