import type { Secrets } from './types';

/** A browser has no keychain. */
export const secrets: Secrets = {
  get: async (key) => localStorage.getItem(key),
  set: async (key, value) => (value === null ? localStorage.removeItem(key) : localStorage.setItem(key, value))
};
