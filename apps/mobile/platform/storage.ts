import { isUnsentWork, type KeyValueStore, type Siblings } from '@ovens/sync';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { SecondHome } from './second-home';

const asyncStorage: KeyValueStore = {
  keys: async (prefix) => (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix)),
  async entries(prefix) {
    const pairs = await AsyncStorage.multiGet(await asyncStorage.keys(prefix));
    return pairs.flatMap(([key, value]) => (value === null ? [] : [[key, value]]));
  },
  async getMany(keys) {
    const found = new Map(await AsyncStorage.multiGet(keys));
    return keys.map((key) => found.get(key) ?? null);
  },
  setMany: (entries) => AsyncStorage.multiSet(entries),
  removeMany: (keys) => AsyncStorage.multiRemove(keys)
};

/** Beside unsent work: who left it, whose PINs lead back to it, and the address of the server that it is for. */
const livesTwice = (key: string) => isUnsentWork(key) || /^(left\/|pin\/|preferences$)/.test(key);
const livesOnce = (key: string) => !livesTwice(key);

let opened: Promise<SecondHome> | undefined;

/** Android deletes AsyncStorage's database after any error in opening it, and iOS can lose a value that shrinks. */
const secondHome = () =>
  (opened ??= SecondHome.open(asyncStorage, livesTwice).catch((error: unknown) => {
    opened = undefined;
    throw error;
  }));

const heldUnder = async (prefix: string) => [...(await secondHome()).values].filter(([key]) => key.startsWith(prefix));

export const storage: KeyValueStore = {
  async keys(prefix) {
    const once = (await asyncStorage.keys(prefix)).filter(livesOnce);
    return [...once, ...(await heldUnder(prefix)).map(([key]) => key)];
  },
  async entries(prefix) {
    const once = (await asyncStorage.entries(prefix)).filter(([key]) => livesOnce(key));
    return [...once, ...(await heldUnder(prefix))];
  },
  async getMany(keys) {
    const [stored, { values }] = await Promise.all([asyncStorage.getMany(keys), secondHome()]);
    return keys.map((key, index) => (livesTwice(key) ? values.get(key) : stored[index]) ?? null);
  },
  async setMany(entries) {
    const once = entries.filter(([key]) => livesOnce(key));
    await (await secondHome()).setMany(entries.filter(([key]) => livesTwice(key)));
    if (once.length) await asyncStorage.setMany(once);
  },
  async removeMany(keys) {
    const once = keys.filter(livesOnce);
    await (await secondHome()).removeMany(keys.filter(livesTwice));
    if (once.length) await asyncStorage.removeMany(once);
  }
};

export const siblingsOf = (_namespace: string): Siblings | undefined => undefined;
