import { clear, createStore, del, delMany, get, getMany, keys, set, setMany } from 'idb-keyval';
import type { KeyValueStore, SecretStore } from '../../src/ports/key-value';
import { deviceStore } from './device-store';

const valueStore = createStore('tarn-key-value', 'values');
const secretStore = createStore('tarn-secrets', 'secrets');

export const keyValue: KeyValueStore = {
  async getMany(requestedKeys) {
    if (!deviceStore.getState().isStorageReadable) throw new Error('isStorageReadable is false');
    const values = await getMany<string | undefined>(requestedKeys, valueStore);
    return values.map((value) => value ?? null);
  },
  setMany: (entries) => setMany(entries, valueStore),
  removeMany: (removedKeys) => delMany(removedKeys, valueStore),
  listKeys: () => keys<string>(valueStore),
};

export const secrets: SecretStore = {
  getSecret: async (key) => (await get<string>(key, secretStore)) ?? null,
  setSecret: (key, value) => set(key, value, secretStore),
  removeSecret: (key) => del(key, secretStore),
};

export async function clearKeyValueStores(): Promise<void> {
  await Promise.all([clear(valueStore), clear(secretStore)]);
}
