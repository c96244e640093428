import { argbFromHex, Hct, hexFromArgb, TonalPalette } from '@material/material-color-utilities';
import { useTheme, type MD3Theme } from 'react-native-paper';
import { MD3DarkTheme, MD3LightTheme } from 'react-native-paper/lib/module/styles/themes';

/** None is red or green: those two mean fail and pass. */
export const ACCENTS = { flame: '#1f5fbf', steel: '#00677d', copper: '#a85a00', violet: '#6b4fbb' } as const;
export type Accent = keyof typeof ACCENTS;

export type Tone = 'neutral' | 'info' | 'good' | 'warn' | 'bad';

/** `strong` stands on the page and carries `onStrong`; `soft` is a ground for `onSoft`. */
export type ToneColors = Record<'strong' | 'onStrong' | 'soft' | 'onSoft', string>;
export type AppTheme = MD3Theme & { tones: Record<Tone, ToneColors>; card: string };

export const SPACE = { xs: 4, s: 8, m: 12, l: 16, xl: 24 } as const;
export const RADIUS = 12;
/** For a gloved thumb. */
export const TARGET = { least: 48, main: 56 } as const;
/** In dp. Those that end in `From` are the least widths at which a layout applies. */
export const WIDTH = {
  form: 720,
  buttons: 520,
  page: 1400,
  rail: 88,
  aside: 176,
  listPane: 352,
  railFrom: 600,
  twoPanesFrom: 800,
  columnsFrom: 660,
  denseHalvesFrom: 1080
} as const;
/** Text scaled beyond this counts as large. Bars that hold one line, such as the app bar, scale theirs no further. */
export const BAR_FONT_SCALE = 1.3;
/** Serials and readings are set in this, so that 0 and O, 1 and l cannot be confused. */
export const MONO = 'AtkinsonMono';
/** A signature is dark ink on white in either theme. */
export const SIGNATURE = { paper: '#ffffff', ink: '#101828', rule: '#667085' } as const;

type Palette = (tone: number) => string;

function palette(hex: string, chroma?: number): Palette {
  const colour = Hct.fromInt(argbFromHex(hex));
  const tones = TonalPalette.fromHueAndChroma(colour.hue, chroma ?? colour.chroma);
  return (tone: number) => hexFromArgb(tones.tone(tone));
}

export function buildTheme(accent: Accent, dark: boolean): AppTheme {
  const base = dark ? MD3DarkTheme : MD3LightTheme;
  const pick = (light: number, night: number) => (dark ? night : light);
  const toneOf = (tone: Palette, ground = tone): ToneColors => ({
    strong: tone(pick(38, 80)),
    onStrong: tone(pick(100, 15)),
    soft: ground(pick(92, 24)),
    onSoft: tone(pick(12, 92))
  });
  // At full strength, a callout's ground on a dark page is louder than the words on it.
  const quietInDark = (hex: string) => toneOf(palette(hex), palette(hex, dark ? 26 : undefined));
  const grey = palette(ACCENTS[accent], 5);
  const main = palette(ACCENTS[accent]);
  const [primary, secondary] = [quietInDark(ACCENTS[accent]), toneOf(palette(ACCENTS[accent], 20))];
  const tones = {
    neutral: toneOf(grey),
    info: primary,
    good: toneOf(palette('#1b7a3d'), palette('#1b7a3d', 22)),
    warn: quietInDark('#b07800'),
    bad: quietInDark('#c4281c')
  };
  const [page, card, ink] = [grey(pick(96, 6)), grey(pick(100, 13)), grey(pick(8, 94))];
  return {
    ...base,
    roundness: 3,
    tones,
    card,
    colors: {
      ...base.colors,
      primary: primary.strong,
      onPrimary: primary.onStrong,
      primaryContainer: primary.soft,
      onPrimaryContainer: primary.onSoft,
      secondary: secondary.strong,
      onSecondary: secondary.onStrong,
      secondaryContainer: palette(ACCENTS[accent], 24)(pick(88, 30)),
      onSecondaryContainer: secondary.onSoft,
      error: tones.bad.strong,
      onError: tones.bad.onStrong,
      errorContainer: tones.bad.soft,
      onErrorContainer: tones.bad.onSoft,
      background: page,
      onBackground: ink,
      surface: card,
      onSurface: ink,
      surfaceVariant: grey(pick(90, 24)),
      onSurfaceVariant: grey(pick(30, 80)),
      outline: grey(pick(48, 60)),
      outlineVariant: grey(pick(85, 28)),
      inverseSurface: grey(pick(18, 90)),
      inverseOnSurface: grey(pick(96, 15)),
      inversePrimary: main(pick(80, 40)),
      elevation: { level0: 'transparent', level1: card, level2: card, level3: card, level4: card, level5: card }
    }
  };
}

export const useAppTheme = () => useTheme<AppTheme>();
