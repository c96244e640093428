import { read, under, write } from './database';
import type { PhotoFiles } from './types';

const bytesAt = (path: string) => read('photos', (store) => store.get(path) as Promise<ArrayBuffer | undefined>);

/** The picker's `blob:` addresses die with the page, so the bytes are stored. */
export const photoFiles: PhotoFiles = {
  exists: async (path) => (await read('photos', (store) => store.count(path))) > 0,
  remove: (path) => write('photos', (store) => [store.delete(path)]),
  async keep(path, uri) {
    const bytes = await (await fetch(uri)).arrayBuffer();
    await write('photos', (store) => [store.put(bytes, path)]);
    return bytes.byteLength;
  },
  write: (path, bytes) => write('photos', (store) => [store.put(bytes, path)]),
  list: async (folder) => (await read('photos', (store) => store.getAllKeys(under(`${folder}/`)))).map(String),
  async uriOf(path) {
    const bytes = await bytesAt(path);
    return bytes ? URL.createObjectURL(new Blob([bytes])) : null;
  },
  part: async (path, name) => new File([(await bytesAt(path)) ?? ''], name),
  async remote(url, headers) {
    const reply = await fetch(url, { headers });
    if (!reply.ok) throw new Error(`Photo refused: ${reply.status}`);
    return { uri: URL.createObjectURL(await reply.blob()) };
  }
};
