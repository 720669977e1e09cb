import { beforeEach, describe, expect, test, vi } from 'vitest';
import { keyFileSchema } from '../../../src/services/encryption/keyring-file';
import { decodeIndexFile } from '../../../src/services/pool-index/index-file';
import { sleep } from '../../../src/utils/async';
import { testCrypto } from '../../support/test-device';
import { listPaths } from '../catalog/catalog-harness';
import {
  createDevice,
  createProviders,
  getAccountId,
  getStatus,
  listIndexPaths,
  publishFile,
  readStoredText,
  recoverProvider,
  restartDevice,
  setUpPoolTests,
} from './pool-harness';

setUpPoolTests();

const PASSWORD = 'caf\u00e9 password';
let first, second, device, file, plainObjects;

const copyIndexObjects = (provider) =>
  listIndexPaths(provider).map((path) => [path, provider.objects.get(path)]);
const putObjects = (provider, objects) =>
  objects.forEach(([path, object]) => provider.objects.set(path, object));

async function unlockDevice(lockedDevice, password = PASSWORD) {
  await lockedDevice.keyring.unlock(password);
  await lockedDevice.poolIndex.runMaintenance();
  return lockedDevice;
}

beforeEach(async () => {
  [first, second] = createProviders(2);
  device = await createDevice(first, second);
  file = await publishFile(device, 'diary.txt');
  plainObjects = copyIndexObjects(first);
  await device.keyring.setUp(PASSWORD);
});

describe('setting a password', () => {
  test('leaves no name, hash or key readable on any account', async () => {
    await device.poolIndex.runMaintenance();
    const keyHex = Buffer.from(device.keyring.getWriteKey().key).toString('hex');
    const storedText = readStoredText(first) + readStoredText(second);
    for (const secret of ['diary', file.sha256, 'Account ', keyHex])
      expect(storedText).not.toContain(secret);
    expect([...device.ports.keyValue.values.values()].join()).not.toContain(keyHex);
  });

  test('keeps the plain index until the encrypted one reads back', async () => {
    first.hasHash = false;
    first.afterWrite = ({ operation, path }) =>
      operation === 'putChunk' && path.includes('/page-') && first.flipBit(path, 300);
    await device.poolIndex.runMaintenance();
    expect(readStoredText(first)).toContain('diary');
  });

  test('encrypts an account that was away once it returns', async () => {
    first.fault = 'unreachable';
    await device.poolIndex.runMaintenance();
    device = await restartDevice(device);
    recoverProvider(device, first);
    await device.poolIndex.runMaintenance();
    expect(readStoredText(first)).not.toContain('diary');
  });

  test('a device that it locks during a write deletes the plain index once unlocked', async () => {
    const otherDevice = await createDevice(first, second);
    second.fault = 'unreachable';
    await device.poolIndex.runMaintenance();
    second.fault = null;
    // The key file is read from the first account while the write to the second is in flight.
    first.beforeRequest = () => sleep(100);
    second.afterWrite = () => sleep(5000);
    await publishFile(otherDevice, 'late.txt');

    await unlockDevice(otherDevice);

    expect(readStoredText(second)).not.toContain('late.txt');
  });

  test('stops another device from writing, also after its restart', async () => {
    let other = await createDevice(first);
    await device.poolIndex.runMaintenance();
    await publishFile(other, 'leak.txt');
    expect(readStoredText(first)).not.toContain('leak');
    expect(other.emittedAlerts).toEqual([{ kind: 'passwordNeeded' }]);
    other = await restartDevice(other);
    expect(() => other.keyring.getWriteKey()).toThrow('passwordNeeded');
  });
});

describe('an encrypted pool', () => {
  beforeEach(() => device.poolIndex.runMaintenance());

  test('opens on a new device with the password in any Unicode form, and asks only once', async () => {
    let other = await createDevice(second);
    expect(getStatus(other)).toBe('passwordNeeded');
    other = await restartDevice(await unlockDevice(other, PASSWORD.normalize('NFD')));
    expect(listPaths(other.catalog)).toEqual(['diary.txt']);
    expect(other.keyring.getWriteKey()).toEqual(device.keyring.getWriteKey());
  });

  test('opens with a password that was pasted with white space around it', async () => {
    const other = await unlockDevice(await createDevice(second), ` ${PASSWORD}\n`);
    expect(listPaths(other.catalog)).toEqual(['diary.txt']);
  });

  test('a wrong password changes nothing', async () => {
    const other = await createDevice(first);
    const paths = listIndexPaths(first);
    await expect(other.keyring.unlock('wrong')).rejects.toThrow('passwordWrong');
    await other.poolIndex.runMaintenance();
    expect([getStatus(other), other.ports.secrets.values.size]).toEqual(['passwordNeeded', 1]);
    expect(listIndexPaths(first)).toEqual(paths);
  });

  test('one damaged key file does not lock the user out', async () => {
    first.flipBit(listIndexPaths(first, 'keys-')[0], 300);
    expect(listPaths((await unlockDevice(await createDevice(first))).catalog)).toEqual([
      'diary.txt',
    ]);
  });

  test('without its key files it is not mistaken for a plain pool', async () => {
    for (const path of listIndexPaths(first, 'keys-')) first.objects.delete(path);
    expect(getStatus(await createDevice(first))).toBe('keysMissing');
  });

  test('deleted key files are published again', async () => {
    for (const path of listIndexPaths(first, 'keys-')) first.objects.delete(path);
    await device.poolIndex.sync();
    expect(listIndexPaths(first, 'keys-')).toHaveLength(2);
  });

  test('a failing secure store is retried without asking for the password', async () => {
    const { secrets } = device.ports;
    device = await restartDevice(device, () => (secrets.isAvailable = false));
    expect(getStatus(device)).toBe('keysUnavailable');
    secrets.isAvailable = true;
    await device.poolIndex.sync();
    expect([getStatus(device), device.emittedAlerts]).toEqual(['ready', []]);
  });

  test('turning encryption off keeps the keys and the encrypted index', async () => {
    const { id, key } = device.keyring.getWriteKey();
    await device.keyring.setEnabled(false, PASSWORD);
    await publishFile(device, 'later.txt');
    const other = await unlockDevice(await createDevice(first));
    expect([other.keyring.getWriteKey(), other.keyring.getKey(id)]).toEqual([null, key]);
    expect(readStoredText(first)).not.toContain('later');
  });

  test('turning it on again needs the password', async () => {
    await device.keyring.setEnabled(false, PASSWORD);
    await expect(device.keyring.setEnabled(true, 'wrong')).rejects.toThrow('passwordWrong');
    await device.keyring.setEnabled(true, PASSWORD);
    expect(device.keyring.getWriteKey()).not.toBeNull();
  });

  test('a plain index met later is neither merged nor removed until the user agrees', async () => {
    const [stale] = createProviders(1);
    putObjects(stale, plainObjects);
    await publishFile(await createDevice(stale), 'plain.txt');
    putObjects(first, copyIndexObjects(stale));

    await device.poolIndex.runMaintenance();
    expect(device.poolIndex.store.getState().plainIndexAccountIds).toEqual([getAccountId(first)]);
    expect(listPaths(device.catalog)).toEqual(['diary.txt']);
    expect(readStoredText(first)).toContain('plain.txt');

    await device.poolIndex.mergePlainIndexes();
    await device.poolIndex.runMaintenance();
    expect(listPaths(device.catalog)).toEqual(['diary.txt', 'plain.txt']);
    expect(readStoredText(first)).not.toContain('plain.txt');
  });
});

describe('changing the password', () => {
  let other, oldKey;
  beforeEach(async () => {
    await device.poolIndex.runMaintenance();
    other = await unlockDevice(await createDevice(first));
    oldKey = device.keyring.getWriteKey();
  });

  test('the new password opens every key, and the old one none', async () => {
    await device.keyring.changePassword(PASSWORD, 'new');
    await device.poolIndex.sync();
    const fresh = await createDevice(second);
    await expect(fresh.keyring.unlock(PASSWORD)).rejects.toThrow('passwordWrong');
    expect((await unlockDevice(fresh, 'new')).keyring.getKey(oldKey.id)).toEqual(oldKey.key);
  });

  test('replaces the key files and writes nothing else', async () => {
    const { wrappedKey } = device.keyring.store.getState().keyFile;
    first.requests.length = 0;
    await device.keyring.changePassword(PASSWORD, 'new');
    await device.poolIndex.runMaintenance();
    expect(readStoredText(first)).not.toContain(wrappedKey);
    expect(
      first.requests.filter(
        ({ operation, path }) => operation === 'putChunk' && !path.includes('/keys-'),
      ),
    ).toEqual([]);
  });

  test('later changes use a key that the other device must ask for', async () => {
    await device.keyring.changePassword(PASSWORD, 'new');
    await publishFile(device, 'later.txt');
    await other.poolIndex.sync();
    const path = listIndexPaths(first).at(-1);
    const { keyId } = decodeIndexFile(
      testCrypto,
      path.split('/').at(-1),
      first.objects.get(path).bytes,
    ).header;
    expect([getStatus(other), other.keyring.findKey(keyId)]).toEqual(['passwordNeeded', undefined]);
    expect(listPaths((await unlockDevice(other, 'new')).catalog)).toContain('later.txt');
  });

  test('an old key file that reappears is removed, not adopted', async () => {
    const oldObjects = copyIndexObjects(first);
    await device.keyring.changePassword(PASSWORD, 'new');
    await device.poolIndex.sync();
    putObjects(first, oldObjects);
    await device.poolIndex.sync();
    expect(device.keyring.getWriteKey().id).not.toBe(oldKey.id);
    expect(listIndexPaths(first, 'keys-')).toHaveLength(2);
  });

  test('concurrent changes lose no key', async () => {
    await device.keyring.changePassword(PASSWORD, 'one');
    await other.keyring.changePassword(PASSWORD, 'two');
    const keys = [oldKey, device.keyring.getWriteKey(), other.keyring.getWriteKey()];
    first.latencyMs = 10;
    await Promise.all([publishFile(device, 'one.txt'), publishFile(other, 'two.txt')]);
    await device.poolIndex.sync();
    await unlockDevice(device, 'two');
    await other.poolIndex.sync();
    for (const member of [other, await unlockDevice(await createDevice(second), 'two')]) {
      expect(listPaths(member.catalog)).toEqual(['diary.txt', 'one.txt', 'two.txt']);
      for (const { id, key } of keys) expect(member.keyring.getKey(id)).toEqual(key);
    }
  });

  test('fails without locking the pool if the key file cannot be saved', async () => {
    using setMany = vi.spyOn(device.ports.keyValue, 'setMany');
    setMany.mockRejectedValue(new Error('Disk full'));
    await expect(device.keyring.changePassword(PASSWORD, 'new')).rejects.toThrow('Disk full');
    await device.keyring.observeKeyFiles(getAccountId(first), []);
    expect(device.keyring.getWriteKey()).toEqual(oldKey);
  });

  test('fails without effect if the secure store cannot save the new key', async () => {
    vi.spyOn(device.ports.secrets, 'setSecret').mockRejectedValue(new Error('Locked'));
    await expect(device.keyring.changePassword(PASSWORD, 'new')).rejects.toThrow('keysUnavailable');
    expect((await restartDevice(device)).keyring.getWriteKey()).toEqual(oldKey);
  });
});

test.each([{ N: 2 ** 24 }, { N: 2 }, { N: 100_000 }, { r: 1024 }, { p: 1000 }])(
  'a key file with scrypt %o is refused',
  (params) => {
    const { keyFile } = device.keyring.store.getState();
    expect(keyFile.scrypt).toEqual({ N: 2 ** 17, r: 8, p: 1 });
    expect(
      keyFileSchema.safeParse({ ...keyFile, scrypt: { ...keyFile.scrypt, ...params } }).success,
    ).toBe(false);
  },
);
