/**
 * The keychain may refuse a value above 2 KB, so a secret is stored as numbered parts plus a header.
 * A write fills the unused one of two slots and then switches the header, which makes it atomic.
 */
import * as SecureStore from 'expo-secure-store';
import type { SecretStore } from '../../src/ports/key-value';
import { splitRange } from '../../src/utils/bytes';
import { decryptWithInstallKey, encryptWithInstallKey } from './install-key';
import { createMutex } from './mutex';

const MAX_PART_LENGTH = 2000;

/** The default, `WHEN_UNLOCKED`, would stop background backup on a locked device. */
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

type Slot = 'a' | 'b';

interface Header {
  slot: Slot;
  partCount: number;
}

const runExclusive = createMutex();

function getPartKey(key: string, slot: Slot, index: number): string {
  return `${key}.part-${slot}${index}`;
}

async function readHeader(key: string): Promise<Header | null> {
  const json = await SecureStore.getItemAsync(key, OPTIONS);
  return json === null ? null : JSON.parse(json);
}

/** Deletes from the last part to the first, so an interrupted call leaves no gap before a part. */
async function clearSlot(key: string, slot: Slot): Promise<void> {
  let partCount = 0;
  while (await SecureStore.getItemAsync(getPartKey(key, slot, partCount), OPTIONS)) partCount++;
  for (let index = partCount - 1; index >= 0; index--) {
    await SecureStore.deleteItemAsync(getPartKey(key, slot, index), OPTIONS);
  }
}

async function readSecret(key: string): Promise<string | null> {
  const header = await readHeader(key);
  if (!header) return null;
  let ciphertext = '';
  for (let index = 0; index < header.partCount; index++) {
    const part = await SecureStore.getItemAsync(getPartKey(key, header.slot, index), OPTIONS);
    // Android deletes an entry that it can no longer decrypt.
    if (part === null) return null;
    ciphertext += part;
  }
  return decryptWithInstallKey(ciphertext);
}

async function writeSecret(key: string, value: string): Promise<void> {
  const previousSlot = (await readHeader(key))?.slot;
  const slot = previousSlot === 'a' ? 'b' : 'a';
  const ciphertext = encryptWithInstallKey(value);
  let partCount = 0;
  for (const { offset, length } of splitRange(0, ciphertext.length, MAX_PART_LENGTH)) {
    const part = ciphertext.slice(offset, offset + length);
    await SecureStore.setItemAsync(getPartKey(key, slot, partCount++), part, OPTIONS);
  }
  await SecureStore.setItemAsync(key, JSON.stringify({ slot, partCount }), OPTIONS);
  if (previousSlot) await clearSlot(key, previousSlot);
}

async function deleteSecret(key: string): Promise<void> {
  await SecureStore.deleteItemAsync(key, OPTIONS);
  await clearSlot(key, 'a');
  await clearSlot(key, 'b');
}

export const secretStore: SecretStore = {
  getSecret: (key) => runExclusive(() => readSecret(key)),
  setSecret: (key, value) => runExclusive(() => writeSecret(key, value)),
  removeSecret: (key) => runExclusive(() => deleteSecret(key)),
};
