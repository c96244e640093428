import type { KeyValueStore, Siblings } from '@ovens/sync';
import AsyncStorage from '@react-native-async-storage/async-storage';

export const storage: KeyValueStore = {
  keys: async (prefix) => (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix)),
  async entries(prefix) {
    const pairs = await AsyncStorage.multiGet(await storage.keys(prefix));
    return pairs.flatMap(([key, value]) => (value === null ? [] : [[key, value]]));
  },
  async getMany(keys) {
    const found = new Map(await AsyncStorage.multiGet(keys));
    return keys.map((key) => found.get(key) ?? null);
  },
  setMany: (entries) => AsyncStorage.multiSet(entries),
  removeMany: (keys) => AsyncStorage.multiRemove(keys)
};

export const siblingsOf = (_namespace: string): Siblings | undefined => undefined;
