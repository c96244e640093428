import type { KeyValueStore, Siblings } from '@ovens/sync';
import { read, under, write } from './database';

export const storage: KeyValueStore = {
  keys: (prefix) => read('records', (store) => store.getAllKeys(under(prefix)) as Promise<string[]>),
  entries: (prefix) =>
    read('records', async (store) => {
      const [keys, values] = await Promise.all([store.getAllKeys(under(prefix)), store.getAll(under(prefix))]);
      return keys.map((key, index): [string, string] => [key as string, values[index] as string]);
    }),
  getMany: (keys) =>
    read('records', (store) =>
      Promise.all(keys.map(async (key) => ((await store.get(key)) as string | undefined) ?? null))
    ),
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
