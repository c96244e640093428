import { imageHasInk, INK_SIDE } from '@ovens/domain';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { decode } from 'jpeg-js';
import { photoFiles } from '@/platform/photo-files';
import type { KeptPhoto } from './photos';

/** The server's test of a signed paper, made on the phone so that it is heard while the customer is still there. */
export async function photoHasInk({ path }: KeptPhoto): Promise<boolean> {
  const uri = await photoFiles.uriOf(path);
  if (!uri) return false;
  const whole = await ImageManipulator.manipulate(uri).renderAsync();
  const side = Math.min(INK_SIDE, Math.max(whole.width, whole.height));
  const small = await ImageManipulator.manipulate(uri)
    .resize(whole.width > whole.height ? { width: side } : { height: side })
    .renderAsync();
  const { base64 = '' } = await small.saveAsync({ format: SaveFormat.JPEG, compress: 0.9, base64: true });
  const bytes = Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
  const { data, width, height } = decode(bytes, { useTArray: true, formatAsRGBA: false });
  const grey = Uint8Array.from({ length: width * height }, (_, pixel) => {
    const [red = 0, green = 0, blue = 0] = data.subarray(3 * pixel, 3 * pixel + 3);
    return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
  });
  return imageHasInk(grey, width);
}
