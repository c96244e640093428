import * as SecureStore from 'expo-secure-store';
import type { Secrets } from './types';

/** Android's keystore fails now and then, and on some phones for good. That must not keep anyone from their queue. */
const TRIES = 3;

/** What this run has read or set. Without it, a sign-out could miss a session that is unreadable only for a moment. */
const known = new Map<string, string | null>();

async function persistently<T>(work: () => Promise<T>, tries = TRIES): Promise<T> {
  return work().catch((error: unknown) => (tries > 1 ? persistently(work, tries - 1) : Promise.reject(error)));
}

export const secrets: Secrets = {
  /** What cannot be read counts as absent, so the person signs in again. It is left there, for the next start. */
  async get(key) {
    if (known.has(key)) return known.get(key) ?? null;
    const value = await persistently(() => SecureStore.getItemAsync(key)).catch(() => null);
    if (value !== null && !known.has(key)) known.set(key, value);
    return known.get(key) ?? null;
  },

  /** What cannot be encrypted lasts until the app closes. The earlier value must go, or it would come back then. */
  async set(key, value) {
    const remove = () => SecureStore.deleteItemAsync(key);
    await (value === null ? remove() : persistently(() => SecureStore.setItemAsync(key, value)).catch(remove));
    known.set(key, value);
  }
};
