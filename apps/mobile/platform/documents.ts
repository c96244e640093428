import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { Documents } from './types';
import { writeWhole } from './write-whole';

export const documents: Documents = {
  async share(name, mimeType, bytes) {
    const file = new File(Paths.cache, name);
    writeWhole(file, new Uint8Array(bytes));
    await shareAsync(file.uri, { mimeType });
  },
  forgetShared() {
    for (const file of Paths.cache.list()) if (/\.(pdf|csv|png)$/.test(file.name)) file.delete();
  },
  async pickTable() {
    const [picked] = (await getDocumentAsync()).assets ?? [];
    if (!picked) return null;
    return { name: picked.name, part: { uri: picked.uri, name: picked.name, type: 'text/csv' } as unknown as Blob };
  }
};
