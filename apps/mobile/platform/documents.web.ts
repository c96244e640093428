import { getDocumentAsync } from 'expo-document-picker';
import { useReadyDocument } from '@/store/ready-document';
import type { Documents } from './types';

/** Only iOS has this flag. In an app on its home screen, a download does nothing, or opens with no way back. */
const isInstalledOnIos = () => 'standalone' in navigator && navigator.standalone === true;
const isNamed = (error: unknown, name: string) => error instanceof DOMException && error.name === name;

function download(file: File): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(file);
  link.download = file.name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), 60_000);
}

/** Closing the sheet without choosing is no failure. */
const openShareSheet = (file: File) =>
  navigator.share({ files: [file] }).catch((error: unknown) => {
    if (!isNamed(error, 'AbortError')) throw error;
  });

export const documents: Documents = {
  async share(name, type, bytes) {
    const file = new File([bytes], name, { type });
    // On plain HTTP there is no share sheet.
    if (!isInstalledOnIos() || !navigator.canShare?.({ files: [file] })) return download(file);
    await openShareSheet(file).catch((error: unknown) => {
      // Safari opens the sheet only within seconds of a tap, and the server may have taken longer.
      if (!isNamed(error, 'NotAllowedError')) throw error;
      useReadyDocument.setState({ ready: { name, share: () => openShareSheet(file) } });
    });
  },
  forgetShared: () => useReadyDocument.setState({ ready: null }),
  async pickTable() {
    const [picked] = (await getDocumentAsync({ base64: false })).assets ?? [];
    return picked?.file ? { name: picked.name, part: picked.file } : null;
  }
};
