import type { Face } from './faces';
import { HIDDEN_WIDTH, registerHidden, registerPlain } from './fonts';
import { pathOf, shape, type Glyph } from './harfbuzz';
import type { Run } from './runs';

const ON_BASELINE = { lineBreak: false, baseline: 'alphabetic' } as const;

/** Text that changes script at every letter has the same few runs again and again. Longer runs seldom repeat. */
const LONGEST_REMEMBERED = 3;

const isShaped = ({ face, text, rightToLeft }: Run) => face.shaped || rightToLeft || /\p{M}/u.test(text);

/**
 * Measures and draws runs. A PDF maps each glyph back to fixed characters, so text whose letters join, stack or change
 * places would be searched and copied as nonsense. Its glyphs are drawn as outlines, with the characters unseen over them.
 */
export class RunPainter {
  private readonly outlines = new Map<string, { name: string; form: PDFKit.PDFKitReference }>();
  private readonly registered = new Set<string>();

  private readonly shapes = new Map<string, Glyph[]>();

  constructor(private readonly pdf: PDFKit.PDFDocument) {}

  width(run: Run, size: number): number {
    const { face, text } = run;
    if (!isShaped(run)) return this.use(face, size, 'plain').widthOfString(text);
    return (this.glyphsOf(run).reduce((sum, { advance }) => sum + advance, 0) * size) / face.font.unitsPerEm;
  }

  /** Says how wide the run was. */
  draw(run: Run, size: number, x: number, baseline: number): number {
    const width = this.width(run, size);
    if (isShaped(run)) {
      this.drawOutlines(run, size, x, baseline);
      this.drawHidden(run, size, x, baseline, width);
    } else this.use(run.face, size, 'plain').text(run.text, x, baseline, ON_BASELINE);
    return width;
  }

  private glyphsOf({ face, text, rightToLeft }: Run): Glyph[] {
    const key = `${face.font.postscriptName} ${rightToLeft} ${text}`;
    const glyphs = this.shapes.get(key) ?? shape(face.file, text, rightToLeft);
    if (text.length <= LONGEST_REMEMBERED) this.shapes.set(key, glyphs);
    return glyphs;
  }

  private drawOutlines(run: Run, size: number, x: number, baseline: number): void {
    const { face } = run;
    const placed = this.glyphsOf(run).map((glyph) => {
      const { name, form } = this.outline(face.file, glyph.id);
      this.pdf.page.xobjects[name] = form;
      return `q 1 0 0 1 ${glyph.x} ${glyph.y} cm /${name} Do Q`;
    });
    const scale = size / face.font.unitsPerEm;
    this.pdf.save().transform(scale, 0, 0, -scale, x, baseline).addContent(placed.join('\n')).restore();
  }

  private drawHidden({ face, text, rightToLeft }: Run, size: number, x: number, baseline: number, width: number): void {
    // Readers expect a page's characters from left to right, and turn right-to-left words round themselves.
    const characters = rightToLeft ? [...text].reverse() : [...text];
    const stretch = Math.max(0.01, width / (characters.length * HIDDEN_WIDTH * size));
    // Rendering mode 3 is text that is neither filled nor stroked.
    this.pdf.save().transform(stretch, 0, 0, 1, x, baseline).addContent('3 Tr');
    this.use(face, size, 'hidden').text(characters.join(''), 0, 0, ON_BASELINE).restore();
  }

  /** Each glyph is written into the file once. */
  private outline(file: string, glyph: number) {
    const key = `${file} ${glyph}`;
    let outline = this.outlines.get(key);
    if (!outline) {
      const form = this.pdf.ref({ Type: 'XObject', Subtype: 'Form', BBox: [-8000, -8000, 16000, 8000] });
      form.end(Buffer.from(pathOf(file, glyph) || ' '));
      outline = { name: `G${this.outlines.size}`, form };
      this.outlines.set(key, outline);
    }
    return outline;
  }

  private use(face: Face, size: number, kind: 'plain' | 'hidden'): PDFKit.PDFDocument {
    const name = `${face.font.postscriptName}-${kind}`;
    if (!this.registered.has(name)) (kind === 'plain' ? registerPlain : registerHidden)(this.pdf, name, face);
    this.registered.add(name);
    return this.pdf.font(name, size);
  }
}
