// All that is done to a picture's pixels. It runs in `picture.worker.ts`, and never in the server itself.
import { hash } from 'node:crypto';
import { imageHasInk, INK_SIDE, LIMITS } from '@ovens/domain';
import sharp, { type Metadata, type Sharp } from 'sharp';

// Each image is read once, so keeping it would only cost memory.
sharp.cache(false);
// Each further thread would take a core from other people's requests, and keep memory of its own.
sharp.concurrency(1);

const FORMATS = ['jpeg', 'png', 'webp'];
/** The longer side, in pixels, of what is kept. */
const [FULL, THUMBNAIL] = [4096, 320];

/** Optimising a JPEG holds all of it in memory: 90 MB for a full-size one. */
const MOST_OPTIMISED_PIXELS = 4_000_000;
/** These are the server's trouble and not the file's, so the phone must keep the photo and send it again. */
const OUR_FAULT = /insufficient memory|out of memory/i;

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

export type Failure = { fault: 'not_an_image' | 'no_room' } | { fault: 'too_many_pixels'; mostPixels: number };

const within = (image: Sharp, side: number) => image.resize(side, side, { fit: 'inside', withoutEnlargement: true });
const onWhite = (image: Sharp) => image.flatten({ background: '#ffffff' });

/** A progressive picture is decoded whole. With four channels of two bytes, the usual limit would take 700 MB. */
function mostPixelsFor({ isProgressive, channels, format, depth }: Metadata): number {
  const isHeavy = isProgressive && channels > 3 && (format === 'jpeg' || depth === 'ushort');
  return isHeavy ? LIMITS.heavyFilePixels : LIMITS.filePixels;
}

/** What it takes to hold all of its pixels. */
const decodedBytesOf = ({ width, height, channels, isProgressive, depth }: Metadata) =>
  width * height * channels * (isProgressive || depth === 'ushort' ? 2 : 1);

const failureOf = ({ message }: Error): Failure => ({ fault: OUR_FAULT.test(message) ? 'no_room' : 'not_an_image' });

async function decodeAnew(bytes: Buffer, mostBytes: number): Promise<Picture | Failure> {
  const metadata = await sharp(bytes, { limitInputPixels: false }).metadata();
  const { format, width, height } = metadata;
  if (!FORMATS.includes(format)) return { fault: 'not_an_image' };
  const mostPixels = mostPixelsFor(metadata);
  if (width * height > mostPixels) return { fault: 'too_many_pixels', mostPixels };
  if (decodedBytesOf(metadata) > mostBytes) return { fault: 'no_room' };

  const optimiseCoding = width * height <= MOST_OPTIMISED_PIXELS;
  const upright = onWhite(within(sharp(bytes, { autoOrient: true, failOn: 'error' }), FULL));
  const full = await (format === 'png' ? upright.png() : upright.jpeg({ quality: 85, optimiseCoding })).toBuffer();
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

/** Each takes an image's bytes and one number. */
export const JOBS = {
  /** Makes an upload anew, unless its pixels need more memory than this: upright, and without its metadata. */
  remake: (bytes: Buffer, mostBytes: number) => decodeAnew(bytes, mostBytes).catch(failureOf),
  /** A stored image as a JPEG with no side longer than this. */
  shrink: async (bytes: Buffer, side: number): Promise<Buffer | Failure> =>
    onWhite(within(sharp(bytes), side))
      .jpeg({ quality: 80 })
      .toBuffer()
      .catch(failureOf)
};

export type JobName = keyof typeof JOBS;
export type Outcome<Name extends JobName> = Awaited<ReturnType<(typeof JOBS)[Name]>>;
