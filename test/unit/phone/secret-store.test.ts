import { setItemAsync } from 'expo-secure-store';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { entries } from './support/fake-expo-file-system';
import { mockPlatform } from './support/mock-platform';

const keychain = vi.hoisted(() => ({ items: new Map(), remainingWrites: Infinity }));

vi.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlock',
  getItemAsync: async (key) => keychain.items.get(key)?.toString() ?? null,
  deleteItemAsync: async (key) => keychain.items.delete(key),
  setItemAsync: vi.fn(async (key, value) => {
    if (keychain.remainingWrites-- <= 0) throw new Error('The keychain is unavailable');
    if (!/^[\w.-]+$/.test(key) || Buffer.byteLength(value) > 2048) throw new Error('Invalid item');
    keychain.items.set(key, Buffer.from(value));
  }),
}));

mockPlatform('ios');
const { File, Paths } = await import('expo-file-system');
const { secretStore } = await import('../../../adapters/phone/secret-store');

const LONG_VALUE = `a${'🏔'.repeat(1200)}`;

beforeEach(() => {
  keychain.items.clear();
  keychain.remainingWrites = Infinity;
});

it.each([
  ['an empty value', ''],
  ['a short value', 'token'],
  ['a long value of surrogate pairs', LONG_VALUE],
])('round-trips %s', async (_description, value) => {
  await secretStore.setSecret('account', value);
  expect(await secretStore.getSecret('account')).toBe(value);
});

it.each([0, 1, 2, 3, 4])(
  'keeps the previous value when a write fails after %i items',
  async (writeCount) => {
    await secretStore.setSecret('account', 'previous');
    keychain.remainingWrites = writeCount;
    await expect(secretStore.setSecret('account', LONG_VALUE)).rejects.toThrow('unavailable');
    expect(await secretStore.getSecret('account')).toBe('previous');
  },
);

it('applies concurrent writes in order', async () => {
  await Promise.all([LONG_VALUE, 'last'].map((value) => secretStore.setSecret('account', value)));
  expect(await secretStore.getSecret('account')).toBe('last');
});

it('removes every part, those of an interrupted write included', async () => {
  await secretStore.setSecret('account', LONG_VALUE);
  keychain.remainingWrites = 2;
  await expect(secretStore.setSecret('account', LONG_VALUE)).rejects.toThrow();
  await secretStore.removeSecret('account');
  expect(keychain.items.size).toBe(0);
});

it('writes items that stay readable while the device is locked', async () => {
  await secretStore.setSecret('account', LONG_VALUE);
  const accessLevels = setItemAsync.mock.calls.map(([, , options]) => options.keychainAccessible);
  expect(new Set(accessLevels)).toEqual(new Set(['afterFirstUnlock']));
});

describe('after a reinstall, which deletes the files and keeps the keychain', () => {
  beforeEach(async () => {
    await secretStore.setSecret('account', 'stale');
    entries.clear();
  });

  it('has none of the earlier secrets', async () => {
    expect(await secretStore.getSecret('account')).toBeNull();
  });

  it('stores a new secret under an earlier key', async () => {
    await secretStore.setSecret('account', 'token');
    expect(await secretStore.getSecret('account')).toBe('token');
  });
});

it('keeps its secrets when the system clears the cache', async () => {
  await secretStore.setSecret('account', 'token');
  Paths.cache.delete();
  expect(await secretStore.getSecret('account')).toBe('token');
});

it('rejects while the install key is unreadable, and loses nothing', async () => {
  await secretStore.setSecret('account', 'token');
  vi.spyOn(File.prototype, 'bytesSync').mockImplementationOnce(() => {
    throw new Error('The device is locked');
  });
  await expect(secretStore.getSecret('account')).rejects.toThrow('locked');
  expect(await secretStore.getSecret('account')).toBe('token');
});
