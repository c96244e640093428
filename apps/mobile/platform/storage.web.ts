import type { KeyValueStore, Siblings } from '@ovens/sync';
import { database, under, write } from './database';

export const storage: KeyValueStore = {
  keys: async (prefix) => (await database()).getAllKeys('records', under(prefix)) as Promise<string[]>,
  async entries(prefix) {
    const { store } = (await database()).transaction('records');
    const [keys, values] = await Promise.all([store.getAllKeys(under(prefix)), store.getAll(under(prefix))]);
    return keys.map((key, index) => [key as string, values[index] as string]);
  },
  async getMany(keys) {
    const { store } = (await database()).transaction('records');
    return Promise.all(keys.map(async (key) => ((await store.get(key)) as string | undefined) ?? null));
  },
  setMany: (entries) => write('records', (store) => entries.map(([key, value]) => store.put(value, key))),
  removeMany: (keys) => write('records', (store) => keys.map((key) => store.delete(key)))
};

const channel = new BroadcastChannel('oven-production');

/** Each person's queue has a lock of its own, so that one person's slow upload does not hold up the next person. */
export const siblingsOf = (namespace: string): Siblings | undefined => ({
  // Browsers offer locks only on HTTPS and localhost.
  exclusive: async (work) => (navigator.locks ? navigator.locks.request(namespace, work) : work()),
  announce: (keys) => channel.postMessage(keys),
  listen(onAnnounce) {
    const listener = ({ data }: MessageEvent<string[]>) => onAnnounce(data);
    channel.addEventListener('message', listener);
    return () => channel.removeEventListener('message', listener);
  }
});
