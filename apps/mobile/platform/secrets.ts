import * as SecureStore from 'expo-secure-store';
import type { Secrets } from './types';

export const secrets: Secrets = {
  get: (key) => SecureStore.getItemAsync(key),
  set: (key, value) => (value === null ? SecureStore.deleteItemAsync(key) : SecureStore.setItemAsync(key, value))
};
