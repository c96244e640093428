import { hash } from 'node:crypto';
import { imageHasInk, INK_SIDE, invalidField, LIMITS } from '@ovens/domain';
import sharp, { type Metadata, type Sharp } from 'sharp';
import { HEAVY_WORK } from '../limits/heavy-work';
import { busy } from '../limits/turns';

// Each image is read once, so keeping it would only cost memory.
sharp.cache(false);
// Each further thread would take a core from other people's requests, and keep memory of its own.
sharp.concurrency(1);

const FORMATS = ['jpeg', 'png', 'webp'];
/** The longer side, in pixels, of what is kept. */
const [FULL, THUMBNAIL] = [4096, 320];

/** Optimising a JPEG holds all of it in memory, and each thread then keeps that memory: 90 MB for a full-size one. */
const MOST_OPTIMISED_PIXELS = 4_000_000;
const DECODING_SECONDS = 60;
/** Refusing a PDF that has begun wastes its pages, so its pictures wait longer than an upload does. */
const PRINT_PATIENCE_MS = 120_000;
/** These are the server's trouble and not the file's, so the phone must keep the photo and send it again. */
const OUR_FAULT = /insufficient memory|out of memory|timeout/i;

/** A file that has arrived, and is not in memory yet. */
export interface ReceivedFile {
  name: string;
  read(): Promise<Buffer>;
}

export interface Picture {
  /** PNG stays PNG, to keep a signature sharp. The others become JPEG. */
  extension: 'png' | 'jpg';
  full: Buffer;
  /** Always JPEG. */
  thumbnail: Buffer;
  inked: boolean;
  /** Of the bytes as they were sent. */
  digest: string;
}

const within = (image: Sharp, side: number) => image.resize(side, side, { fit: 'inside', withoutEnlargement: true });
const onWhite = (image: Sharp) => image.flatten({ background: '#ffffff' });

/** A progressive picture is decoded whole. With four channels of two bytes, the usual limit would take 700 MB. */
function mostPixelsFor({ isProgressive, channels, format, depth }: Metadata): number {
  const isHeavy = isProgressive && channels > 3 && (format === 'jpeg' || depth === 'ushort');
  return isHeavy ? LIMITS.heavyFilePixels : LIMITS.filePixels;
}

/** Decodes an upload and makes it anew: upright, and without the metadata that says where it was taken. */
export const preparePicture = (userId: string, file: ReceivedFile): Promise<Picture> =>
  HEAVY_WORK.pictures.take(userId, async () => remake(await file.read(), file.name));

async function remake(bytes: Buffer, name: string): Promise<Picture> {
  const notAnImage = () => invalidField('file', 'not_an_image', { name });
  const refuse = ({ message }: Error) => Promise.reject(OUR_FAULT.test(message) ? busy() : notAnImage());
  if (!bytes.length) throw notAnImage();

  const metadata = await sharp(bytes, { limitInputPixels: false }).metadata().catch(refuse);
  const { format, width, height } = metadata;
  if (!FORMATS.includes(format)) throw notAnImage();
  const mostPixels = mostPixelsFor(metadata);
  if (width * height > mostPixels) throw invalidField('file', 'too_many_pixels', { name, max: mostPixels / 1e6 });

  const optimiseCoding = width * height <= MOST_OPTIMISED_PIXELS;
  const upright = within(sharp(bytes, { autoOrient: true, failOn: 'error' }), FULL).timeout({
    seconds: DECODING_SECONDS
  });
  const full = await (
    format === 'png' ? onWhite(upright).png() : onWhite(upright).jpeg({ quality: 85, optimiseCoding })
  )
    .toBuffer()
    .catch(refuse);
  const thumbnail = await onWhite(within(sharp(full), THUMBNAIL))
    .jpeg({ quality: 75 })
    .toBuffer();
  const grey = await onWhite(within(sharp(full), INK_SIDE))
    .greyscale()
    .raw({ depth: 'uchar' })
    .toBuffer({ resolveWithObject: true });
  return {
    extension: format === 'png' ? 'png' : 'jpg',
    full,
    thumbnail,
    inked: imageHasInk(grey.data, grey.info.width),
    digest: hash('sha256', bytes)
  };
}

/** A stored image as a JPEG small enough for a document. */
export function forPrint(stored: Buffer, side: number): Promise<Buffer> {
  const shrink = () =>
    onWhite(within(sharp(stored), side))
      .jpeg({ quality: 80 })
      .toBuffer();
  return HEAVY_WORK.pictures.take('documents', shrink, PRINT_PATIENCE_MS);
}
