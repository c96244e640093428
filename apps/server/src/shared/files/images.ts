import { invalidField } from '@ovens/domain';
import { HEAVY_WORK } from '../limits/heavy-work';
import { busy } from '../limits/turns';
import { Darkroom } from './darkroom';
import type { Outcome, Picture } from './decoding';

export type { Picture };

/** A phone camera's 12 megapixels fit. A picture that needs more takes turns with large PDFs. */
const MOST_ORDINARY_BYTES = 64 * 2 ** 20;
/** Beyond this, a picture leaves no memory for a second picture process. */
const MOST_LARGE_BYTES = 256 * 2 ** 20;
/** Refusing a PDF that has begun wastes its pages, so its pictures wait longer than an upload does. */
const PRINT_PATIENCE_MS = 120_000;

export const DARKROOMS = { ordinary: new Darkroom(5, 60_000), large: new Darkroom(10, 5_000) };

/** A file that has arrived, and is not in memory yet. */
export interface ReceivedFile {
  name: string;
  read(): Promise<Buffer>;
}

const needsMoreRoom = (outcome: Outcome<'remake'>) => 'fault' in outcome && outcome.fault === 'no_room';

/** A picture is offered more memory at each try. One that does not fit costs only the reading of its header. */
async function remakeInTurn(userId: string, read: ReceivedFile['read']): Promise<Outcome<'remake'>> {
  const { ordinary, large } = DARKROOMS;
  const remake = async (darkroom: Darkroom, mostBytes: number) => darkroom.run('remake', await read(), mostBytes);
  async function remakeAlone() {
    await ordinary.stop();
    return remake(large, Infinity).finally(() => large.stop());
  }

  const asOrdinary = await HEAVY_WORK.pictures.take(userId, () => remake(ordinary, MOST_ORDINARY_BYTES));
  if (!needsMoreRoom(asOrdinary)) return asOrdinary;
  return HEAVY_WORK.largest.occupy(userId, large, async () => {
    const asLarge = await remake(large, MOST_LARGE_BYTES);
    return needsMoreRoom(asLarge) ? HEAVY_WORK.pictures.take(userId, remakeAlone) : asLarge;
  });
}

/** Decodes an upload and makes it anew: upright, and without the metadata that says where it was taken. */
export async function preparePicture(userId: string, { name, read }: ReceivedFile): Promise<Picture> {
  const outcome = await remakeInTurn(userId, read);
  if (!('fault' in outcome)) return outcome;
  if (outcome.fault === 'too_many_pixels') {
    throw invalidField('file', outcome.fault, { name, max: outcome.mostPixels / 1e6 });
  }
  throw outcome.fault === 'no_room' ? busy() : invalidField('file', outcome.fault, { name });
}

/** A stored image as a JPEG small enough for a document, or null if the file is no longer an image. */
export async function forPrint(stored: Buffer, side: number): Promise<Buffer | null> {
  const shrink = () => DARKROOMS.ordinary.run('shrink', stored, side);
  const outcome = await HEAVY_WORK.pictures.take('documents', shrink, PRINT_PATIENCE_MS);
  if (!('fault' in outcome)) return outcome;
  if (outcome.fault === 'no_room') throw busy();
  return null;
}
