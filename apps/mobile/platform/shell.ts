import { Appearance, Platform } from 'react-native';
import type { Shell } from './types';

export const shell: Shell = {
  origin: null,
  start: () => undefined,
  loadScanner: async () => undefined,
  setLanguage: () => undefined,
  setAppearance: (appearance) => Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),
  // A phone sends a keyboard's keys only to a field: the scanner types into the search field.
  onKeyboardScan: () => () => undefined,
  mapsUrl: (address) => `${Platform.OS === 'ios' ? 'maps:' : 'geo:0,0'}?q=${encodeURIComponent(address)}`
};
