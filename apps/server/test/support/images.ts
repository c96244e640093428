import sharp from 'sharp';

export const canvas = (width, height, background = '#ffffff') =>
  sharp({ create: { width, height, channels: 4, background } });

export const photo = (background = '#8899aa', width = 64, height = 48) =>
  canvas(width, height, background).jpeg().toBuffer();

/** A pad with a dark mark of this width on it: by default a line, with 4 a single tap, with 0 nothing. */
export function signature(inkWidth = 300) {
  const ink = { create: { width: inkWidth, height: 4, channels: 3, background: '#101010' } } as const;
  return canvas(600, 200)
    .composite(inkWidth ? [{ input: ink, left: 100, top: 100 }] : [])
    .png()
    .toBuffer();
}
