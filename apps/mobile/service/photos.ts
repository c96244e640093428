import { Refusal, refuse } from '@ovens/domain';
import type { KeptPhoto } from '@ovens/sync';
import { newId } from '@/platform/ids';
import { images } from '@/platform/images';
import { photoFiles } from '@/platform/photo-files';
import type { PickedImage } from '@/platform/types';

/** Tried in turn until the photo is about 300 KB. */
const SIZES = [
  { side: 1600, quality: 0.7 },
  { side: 1600, quality: 0.45 },
  { side: 1200, quality: 0.4 }
];
const ENOUGH_BYTES = 350_000;

export type { KeptPhoto };
export const pathOf = (folder: string, id: string) => `${folder}/${id}.jpg`;

export async function keepImage(folder: string, uri: string, name: string, id = newId()) {
  const path = pathOf(folder, id);
  const bytes = await photoFiles.keep(path, uri).catch((error: unknown) => {
    throw error instanceof Refusal ? error : refuse('storage_full', undefined, 507);
  });
  return { photo: { id, path, name } satisfies KeptPhoto, bytes };
}

/** Shrinks a picked image, whatever its format, and keeps it. What cannot be decoded is refused by name. */
export async function keepPhoto(folder: string, image: PickedImage): Promise<KeptPhoto> {
  const { name } = image;
  const id = newId();
  for (const { side, quality } of SIZES) {
    const shrunk = await images.shrink(image, side, quality).catch(() => {
      throw refuse('not_an_image', { name });
    });
    if ((await keepImage(folder, shrunk, name, id)).bytes <= ENOUGH_BYTES) break;
  }
  return { id, path: pathOf(folder, id), name };
}

/** A picture belongs to one oven's record, so one that is about several ovens is kept once for each. */
export async function copiesOf(folder: string, photo: KeptPhoto, count: number): Promise<KeptPhoto[]> {
  const uri = await photoFiles.uriOf(photo.path);
  if (!uri) throw refuse('file_missing', { name: photo.name });
  const copy = async () => ({ ...photo, ...(await keepImage(folder, uri, photo.name)).photo });
  return Promise.all(Array.from({ length: count }, copy));
}
