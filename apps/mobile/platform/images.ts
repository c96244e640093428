import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { AppState, Platform } from 'react-native';
import type { Images, PickedImage } from './types';

/** A file that was written later than this after the camera opened belongs to another photo. */
const LONGEST_AT_CAMERA_MS = 15 * 60_000;

const picked = ({ uri, fileName, mimeType }: ImagePicker.ImagePickerAsset): PickedImage => ({
  uri,
  name: fileName ?? 'photo.jpg',
  mayBeTransparent: /png|gif|webp/.test(mimeType ?? '')
});

/** The camera writes straight into this folder, so its photo is there even if the picker has forgotten it. */
function leftByCamera(since: number): PickedImage[] {
  const folder = new Directory(Paths.cache, 'ImagePicker');
  const delayOf = (file: File) => (file.lastModified ?? 0) - since;
  return (folder.exists ? folder.list() : [])
    .filter((entry) => entry instanceof File)
    .filter((file) => file.size > 0 && delayOf(file) >= 0 && delayOf(file) < LONGEST_AT_CAMERA_MS)
    .sort((a, b) => delayOf(a) - delayOf(b))
    .slice(0, 1)
    .map(({ uri }) => ({ uri, name: 'photo.jpg' }));
}

export const images: Images = {
  async pick(source, several) {
    // The system's library picker needs no permission.
    if (source === 'camera' && !(await ImagePicker.requestCameraPermissionsAsync()).granted) return 'denied';
    const launch = source === 'camera' ? ImagePicker.launchCameraAsync : ImagePicker.launchImageLibraryAsync;
    const allowsMultipleSelection = several && source === 'library';
    let leftApp = false;
    const watch = AppState.addEventListener('change', () => (leftApp = true));
    const { assets } = await launch({ mediaTypes: 'images', allowsMultipleSelection, selectionLimit: 20 }).finally(() =>
      watch.remove()
    );
    if (assets) return assets.map(picked);
    // Android's picker believes that it is still open if its screen was destroyed, and then cancels every call at once.
    return Platform.OS === 'android' && !leftApp ? 'stuck' : [];
  },

  async interrupted(source, since) {
    const result = await ImagePicker.getPendingResultAsync().catch(() => null);
    if (result && 'assets' in result && result.assets) return result.assets.map(picked);
    return source === 'camera' ? leftByCamera(since) : [];
  },

  async shrink({ uri, mayBeTransparent }, side, compress) {
    const context = ImageManipulator.manipulate(uri);
    const { width, height } = await context.renderAsync();
    if (Math.max(width, height) > side) context.resize(width > height ? { width: side } : { height: side });
    // Android's JPEG encoder turns transparency black, and the library cannot paint a ground. The server can.
    const format = mayBeTransparent ? SaveFormat.PNG : SaveFormat.JPEG;
    return (await (await context.renderAsync()).saveAsync({ format, compress })).uri;
  }
};
