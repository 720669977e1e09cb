import type { KeyValueStore, SecretStore } from '../../src/ports/key-value';

/** Android cannot read back a larger AsyncStorage value. */
const MAX_VALUE_LENGTH = 2_000_000;

export class MemoryKeyValueStore implements KeyValueStore {
  readonly values = new Map<string, string>();

  async getMany(keys: string[]) {
    return keys.map((key) => this.values.get(key) ?? null);
  }

  async setMany(entries: [string, string][]) {
    for (const [key, value] of entries) {
      if (value.length > MAX_VALUE_LENGTH) {
        throw new Error(`Value of key ${key} has ${value.length} characters`);
      }
      this.values.set(key, value);
    }
  }

  async removeMany(keys: string[]) {
    for (const key of keys) this.values.delete(key);
  }

  async listKeys() {
    return [...this.values.keys()];
  }
}

export class MemorySecretStore implements SecretStore {
  readonly values = new Map<string, string>();
  isAvailable = true;

  async getSecret(key: string) {
    if (!this.isAvailable) throw new Error('The secure store is unavailable');
    return this.values.get(key) ?? null;
  }

  async setSecret(key: string, value: string) {
    this.values.set(key, value);
  }

  async removeSecret(key: string) {
    this.values.delete(key);
  }
}
