import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { create, type Font } from 'fontkit';

/** A family of fonts, and the characters for which it is opened. */
interface Family {
  /** Its files are named after this, and its package in `@expo-google-fonts` too. */
  name: string;
  serves: RegExp;
  /** Its letters join, stack or change places, so HarfBuzz has to set them. */
  shaped: boolean;
  bold?: string;
}

const SHAPED_SCRIPTS = [
  'Arabic',
  'Hebrew',
  'Bengali',
  'Gujarati',
  'Gurmukhi',
  'Kannada',
  'Malayalam',
  'Oriya',
  'Sinhala',
  'Tamil',
  'Telugu',
  'Thai',
  'Lao',
  'Khmer',
  'Myanmar'
];

const ofScript = (script: string, shaped: boolean): Family => ({
  name: `Noto Sans ${script}`,
  serves: new RegExp(`\\p{Script_Extensions=${script}}`, 'u'),
  shaped
});

const LATIN: Family = { name: 'Noto Sans', serves: /./su, shaped: false };

/** In order of preference. Noto Sans has Latin, Greek, Cyrillic and Devanagari; Noto Sans SC has Chinese, Japanese, ≥ and ≤. */
const FAMILIES: Family[] = [
  { name: 'Noto Sans', serves: /[\p{Script=Devanagari}।॥]/u, shaped: true },
  LATIN,
  ...SHAPED_SCRIPTS.map((script) => ofScript(script, true)),
  ofScript('Armenian', false),
  ofScript('Georgian', false),
  { name: 'Nanum Gothic', serves: /\p{Script=Hangul}/u, shaped: false, bold: '700Bold' },
  { name: 'Noto Emoji', serves: /\p{Emoji}/u, shaped: true },
  { name: 'Noto Sans SC', serves: /./su, shaped: false }
];

const { resolve } = createRequire(import.meta.url);

/** One font file, opened. */
export interface Face {
  /** The name under which the document knows it. */
  id: string;
  file: string;
  font: Font;
  shaped: boolean;
}

export const hasCharacter = ({ font }: Face, character: string) =>
  font.hasGlyphForCodePoint(character.codePointAt(0) ?? 0);

/**
 * Finds the font for each character, and opens only those that it needs. Each document has its own, since fontkit's
 * glyph cache, once a subset has been through it, gives wrong text to copy.
 */
export class Faces {
  private readonly opened = new Map<Family, Face>();
  private readonly found = new Map<string, Face | undefined>();

  constructor(private readonly bold: boolean) {}

  get latin(): Face {
    return this.open(LATIN);
  }

  find(character: string): Face | undefined {
    if (!this.found.has(character)) {
      const family = FAMILIES.find((each) => each.serves.test(character) && hasCharacter(this.open(each), character));
      this.found.set(character, family && this.open(family));
    }
    return this.found.get(character);
  }

  private open(family: Family): Face {
    let face = this.opened.get(family);
    if (!face) {
      const { name, shaped, bold = '600SemiBold' } = family;
      const weight = this.bold ? bold : '400Regular';
      const folder = name.toLowerCase().replaceAll(' ', '-');
      const file = resolve(`@expo-google-fonts/${folder}/${weight}/${name.replaceAll(' ', '')}_${weight}.ttf`);
      face = { id: `${name} ${weight} ${shaped}`, file, font: openFont(file), shaped };
      this.opened.set(family, face);
    }
    return face;
  }
}

export function openFont(file: string): Font {
  const font = create(readFileSync(file)) as Font;
  const layout = font.layout.bind(font);
  // The `ccmp` feature draws a letter such as ị in two parts, and its dot would be missing from copied text.
  font.layout = (text) => layout(text, { ccmp: false });
  return font;
}

export function registerFont(pdf: PDFKit.PDFDocument, id: string, font: Font): void {
  // @ts-expect-error PDFKit takes a font that fontkit has opened, which its published types leave out.
  pdf.registerFont(id, font);
}
