import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { create, type Font } from 'fontkit';

/** A family of fonts, and the characters for which it is opened. */
interface Family {
  /** Its files are named after this, and its package in `@expo-google-fonts` too. */
  name: string;
  serves: RegExp;
  /** Its letters join, stack or change places, so its glyphs do not answer to them one by one. */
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
  file: string;
  font: Font;
  shaped: boolean;
}

export const hasCharacter = ({ font }: Face, character: string) =>
  font.hasGlyphForCodePoint(character.codePointAt(0) ?? 0);

/** Finds the font for each character of one document, and opens only those that it needs. */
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
      face = { file, font: create(readFileSync(file)) as Font, shaped };
      this.opened.set(family, face);
    }
    return face;
  }
}
