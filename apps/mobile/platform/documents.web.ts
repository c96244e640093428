import { getDocumentAsync } from 'expo-document-picker';
import type { Documents } from './types';

export const documents: Documents = {
  async share(name, type, bytes) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([bytes], { type }));
    link.download = name;
    link.click();
    setTimeout(() => URL.revokeObjectURL(link.href), 60_000);
  },
  forgetShared: () => undefined,
  async pickTable() {
    const [picked] = (await getDocumentAsync({ base64: false })).assets ?? [];
    return picked?.file ? { name: picked.name, part: picked.file } : null;
  }
};
