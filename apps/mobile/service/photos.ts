import { refuse } from '@ovens/domain';
import type { KeptPhoto } from '@ovens/sync';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { newId } from '@/platform/ids';
import { photoFiles } from '@/platform/photo-files';

/** Tried in turn until the photo is about 300 KB. */
const SIZES = [
  { side: 1600, compress: 0.7 },
  { side: 1600, compress: 0.45 },
  { side: 1200, compress: 0.4 }
];
const ENOUGH_BYTES = 350_000;

export type { KeptPhoto };
export type PhotoSource = 'camera' | 'library';
export const pathOf = (folder: string, id: string) => `${folder}/${id}.jpg`;

/** Null if permission is denied. The system's library picker needs none. */
export async function pickImages(
  source: PhotoSource,
  several: boolean
): Promise<ImagePicker.ImagePickerAsset[] | null> {
  if (source === 'camera' && !(await ImagePicker.requestCameraPermissionsAsync()).granted) return null;
  const launch = source === 'camera' ? ImagePicker.launchCameraAsync : ImagePicker.launchImageLibraryAsync;
  const allowsMultipleSelection = several && source === 'library';
  return (await launch({ mediaTypes: 'images', allowsMultipleSelection, selectionLimit: 20 })).assets ?? [];
}

/** Android may kill the app while the camera is open. This is what the camera then gave, once. */
export async function interruptedImages(): Promise<ImagePicker.ImagePickerAsset[]> {
  const result = await ImagePicker.getPendingResultAsync();
  return result && 'assets' in result ? (result.assets ?? []) : [];
}

export async function keepImage(folder: string, uri: string, name: string, id = newId()) {
  const path = pathOf(folder, id);
  const bytes = await photoFiles.keep(path, uri).catch(() => {
    throw refuse('storage_full', undefined, 507);
  });
  return { photo: { id, path, name } satisfies KeptPhoto, bytes };
}

/** Shrinks a picked image to a JPEG, whatever it was, and keeps it. What cannot be decoded is refused by name. */
export async function keepPhoto(
  folder: string,
  { uri, fileName, width, height }: ImagePicker.ImagePickerAsset
): Promise<KeptPhoto> {
  const name = fileName ?? 'photo.jpg';
  const id = newId();
  for (const { side, compress } of SIZES) {
    const context = ImageManipulator.manipulate(uri);
    if (Math.max(width, height) > side) context.resize(width > height ? { width: side } : { height: side });
    const shrunk = await context
      .renderAsync()
      .then((image) => image.saveAsync({ format: SaveFormat.JPEG, compress }))
      .catch(() => {
        throw refuse('not_an_image', { name });
      });
    if ((await keepImage(folder, shrunk.uri, name, id)).bytes <= ENOUGH_BYTES) break;
  }
  return { id, path: pathOf(folder, id), name };
}
