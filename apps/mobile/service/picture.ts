import type { RefObject } from 'react';
import type { View } from 'react-native';
import { documents } from '@/platform/documents';

/** Shares a view as a PNG. The device's own fonts draw it, so it holds any script, and any phone can open it. */
export async function sharePicture(view: RefObject<View | null>, title: string): Promise<void> {
  // In a browser this library is large, so it is no part of the first load. The service worker keeps it for offline.
  const { captureRef } = await import('react-native-view-shot');
  const encoded = await captureRef(view, { format: 'png', result: 'base64' });
  const bytes = Uint8Array.from(atob(encoded), (character) => character.charCodeAt(0));
  await documents.share(`${title.replace(/[^\w.-]+/g, '_')}.png`, 'image/png', bytes.buffer);
}
