import type { Paper } from '@ovens/domain';
import type { Tone } from '../content';

/** In points. */
export const SHEETS: Record<Paper, { width: number; height: number }> = {
  a4: { width: 595.28, height: 841.89 },
  letter: { width: 612, height: 792 }
};

export const MARGIN = { left: 46, top: 66, bottom: 60 } as const;

export const TEXT_SIZE = 9;
export const LEADING = 12.5;
export const PADDING = { x: 6, y: 3.5 } as const;

export const RULE = '#d3d7dc';

export const INK: Record<Tone, string> = {
  plain: '#1b1f24',
  muted: '#59616b',
  good: '#17663a',
  warn: '#855100',
  bad: '#b3261e'
};

export const TINT: Record<Tone, string> = {
  plain: '#f2f4f6',
  muted: '#f2f4f6',
  good: '#e6f3ea',
  warn: '#fdf3dd',
  bad: '#fcebe9'
};
