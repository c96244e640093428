import { imageHasInk, invalidField, LIMITS } from '@ovens/domain';
import sharp, { type Sharp } from 'sharp';

// Each image is read once, so keeping it would only cost memory.
sharp.cache(false);

const FORMATS = ['jpeg', 'png', 'webp'];
/** The longer side, in pixels, of what is kept. */
const [FULL, THUMBNAIL, INK] = [4096, 320, 400];

export interface Picture {
  /** PNG stays PNG, to keep a signature sharp. The others become JPEG. */
  extension: 'png' | 'jpg';
  full: Buffer;
  /** Always JPEG. */
  thumbnail: Buffer;
  inked: boolean;
}

const within = (image: Sharp, side: number) => image.resize(side, side, { fit: 'inside', withoutEnlargement: true });
const onWhite = (image: Sharp) => image.flatten({ background: '#ffffff' });

/** Decodes an upload and makes it anew: upright, and without the metadata that says where it was taken. */
export async function preparePicture(bytes: Buffer, name: string): Promise<Picture> {
  const notAnImage = () => invalidField('file', 'not_an_image', { name });
  const refuse = () => Promise.reject(notAnImage());
  if (!bytes.length) throw notAnImage();

  const { format, width, height } = await sharp(bytes, { limitInputPixels: false }).metadata().catch(refuse);
  if (!FORMATS.includes(format)) throw notAnImage();
  if (width * height > LIMITS.filePixels) {
    throw invalidField('file', 'too_many_pixels', { name, max: LIMITS.filePixels / 1e6 });
  }

  const upright = within(sharp(bytes, { autoOrient: true, failOn: 'error' }), FULL);
  const full = await (format === 'png' ? upright.png() : onWhite(upright).jpeg({ quality: 85 }))
    .toBuffer()
    .catch(refuse);
  const [thumbnail, grey] = await Promise.all([
    onWhite(within(sharp(full), THUMBNAIL))
      .jpeg({ quality: 75 })
      .toBuffer(),
    onWhite(within(sharp(full), INK))
      .greyscale()
      .raw({ depth: 'uchar' })
      .toBuffer({ resolveWithObject: true })
  ]);
  return {
    extension: format === 'png' ? 'png' : 'jpg',
    full,
    thumbnail,
    inked: imageHasInk(grey.data, grey.info.width)
  };
}

/** A stored image as a JPEG small enough for a document. */
export function forPrint(stored: Buffer, side: number): Promise<Buffer> {
  return onWhite(within(sharp(stored), side))
    .jpeg({ quality: 80 })
    .toBuffer();
}
