import AsyncStorage from '@react-native-async-storage/async-storage';
import type { KeyValueStore } from '../../src/ports/key-value';

// AsyncStorage rejects an empty batch.
export const keyValueStore: KeyValueStore = {
  async getMany(keys) {
    if (keys.length === 0) return [];
    const values = new Map(await AsyncStorage.multiGet(keys));
    return keys.map((key) => values.get(key) ?? null);
  },
  async setMany(entries) {
    if (entries.length > 0) await AsyncStorage.multiSet(entries);
  },
  async removeMany(keys) {
    if (keys.length > 0) await AsyncStorage.multiRemove(keys);
  },
  listKeys: () => AsyncStorage.getAllKeys(),
};
