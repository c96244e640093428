import { Directory, File, Paths } from 'expo-file-system';
import type { PhotoFiles } from './types';
import { writeWhole } from './write-whole';

/** iOS moves the documents folder at each update, so only the relative path is ever stored. */
const fileAt = (path: string) => new File(Paths.document, 'photos', path);

export const photoFiles: PhotoFiles = {
  exists: async (path) => fileAt(path).exists,
  async remove(path) {
    if (fileAt(path).exists) fileAt(path).delete();
  },
  async keep(path, uri) {
    const bytes = await new File(uri).bytes();
    writeWhole(fileAt(path), bytes);
    return bytes.length;
  },
  write: async (path, bytes) => writeWhole(fileAt(path), new Uint8Array(bytes)),
  async list(folder) {
    const directory = new Directory(Paths.document, 'photos', folder);
    return directory.exists ? directory.list().map(({ name }) => `${folder}/${name}`) : [];
  },
  uriOf: async (path) => (fileAt(path).exists ? fileAt(path).uri : null),
  // React Native's XMLHttpRequest streams a part of this shape from the file.
  part: async (path, name) => ({ uri: fileAt(path).uri, name, type: 'image/jpeg' }) as unknown as Blob,
  // Android's `Image` sends headers only for a source that is a list.
  remote: async (uri, headers) => [{ uri, headers }]
};
