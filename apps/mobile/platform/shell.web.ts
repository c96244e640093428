import { GS1_SEPARATOR } from '@ovens/domain';
import NetInfo from '@react-native-community/netinfo';
import { prepareZXingModule, purgeZXingModule } from 'barcode-detector/ponyfill';
import type { Shell } from './types';

/** A scanner types far faster than this; a person does not. */
const SCAN_GAP_MS = 100;

/** The barcode reader would otherwise be fetched from a CDN. */
const OWN_READER = { locateFile: (file: string) => `/app/${file}` };

export const shell: Shell = {
  origin: location.origin,
  start() {
    prepareZXingModule({ overrides: OWN_READER });
    // In Chromium NetInfo listens only for a change in the kind of connection.
    for (const event of ['online', 'offline']) addEventListener(event, () => void NetInfo.refresh());
    // Browsers offer this only on HTTPS and localhost.
    void navigator.storage?.persist();
  },
  loadScanner: () =>
    prepareZXingModule({ overrides: OWN_READER, fireImmediately: true }).catch((error: unknown) => {
      // The library would keep the failure until the page is closed. Purging also forgets where the reader is.
      purgeZXingModule();
      prepareZXingModule({ overrides: OWN_READER });
      throw error;
    }),
  setLanguage: (language) => void (document.documentElement.lang = language),
  // In a browser each date field names its own scheme.
  setAppearance: () => undefined,
  onKeyboardScan(listener) {
    let typed = '';
    let lastAt = 0;
    const onKey = (event: KeyboardEvent) => {
      if (event.target instanceof HTMLInputElement || event.target instanceof HTMLTextAreaElement) return;
      if (event.timeStamp - lastAt > SCAN_GAP_MS) typed = '';
      lastAt = event.timeStamp;
      // Scanners send the separator between GS1 fields as Ctrl and ].
      if (event.ctrlKey && event.key === ']') typed += GS1_SEPARATOR;
      else if (event.key.length === 1) typed += event.key;
      if (event.key !== 'Enter' || !typed) return;
      event.preventDefault();
      event.stopPropagation();
      listener(typed);
    };
    addEventListener('keydown', onKey, true);
    return () => removeEventListener('keydown', onKey, true);
  },
  mapsUrl(address) {
    const query = encodeURIComponent(address);
    if (/Android/.test(navigator.userAgent)) return `geo:0,0?q=${query}`;
    return /iPhone|iPad|Mac/.test(navigator.userAgent)
      ? `maps:?q=${query}`
      : `https://www.openstreetmap.org/search?query=${query}`;
  }
};
