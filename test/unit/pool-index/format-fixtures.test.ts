/** The fixtures stand for the pools that users already have: never regenerate or edit them. */
import { readdirSync, readFileSync, statSync } from 'node:fs';
import * as nodeCrypto from 'node:crypto';
import { basename, join, sep } from 'node:path';
import { describe, expect, onTestFinished, test } from 'vitest';
import { createNativeCrypto } from '../../../adapters/crypto/native-crypto';
import { importIndex } from '../../../src/services/pool-index/import-index';
import { MemoryProvider } from '../../fakes/memory-provider';
import { computeSha256, createBytes } from '../../support/bytes';
import { TestDevice } from '../../support/test-device';
import { getFilePath, hashText, listPaths } from '../catalog/catalog-harness';
import { recoverFileHashes } from './manual-recovery';

const FIXTURE_DIRECTORY = join(import.meta.dirname, '../../fixtures/format-1');

const PLAIN_HASHES = {
  'Documents/notes.txt': hashText('Second version\n'),
  'Photos/Été/写真.bin': computeSha256(createBytes(3000)),
  'empty.txt': hashText(''),
  'renamed.txt': hashText('A renamed file\n'),
  'trashed.txt': hashText('In the trash\n'),
};
const ENCRYPTED_HASHES = {
  ...PLAIN_HASHES,
  'two-frames.bin': computeSha256(createBytes(1_048_600)),
};

function loadProviders(fixtureName) {
  return ['account-1', 'account-2'].map((accountName) => {
    const directory = join(FIXTURE_DIRECTORY, fixtureName, accountName);
    const provider = new MemoryProvider();
    for (const path of readdirSync(directory, { recursive: true })) {
      if (statSync(join(directory, path)).isDirectory()) continue;
      const bytes = new Uint8Array(readFileSync(join(directory, path)));
      provider.objects.set(path.replaceAll(sep, '/'), { bytes, modifiedAt: 0 });
    }
    return provider;
  });
}

/** Uses real scrypt, and lets nothing in the fixture's trash expire. */
async function startDevice(providers) {
  const device = new TestDevice(providers, createNativeCrypto(nodeCrypto));
  await device.restart();
  device.engine.trash.stop();
  onTestFinished(() => device.engine.stop());
  return device;
}

describe.each([
  ['plain', undefined, PLAIN_HASHES],
  ['encrypted', 'fixture pässword', ENCRYPTED_HASHES],
])('the %s pool in format 1', (fixtureName, password, expectedHashes) => {
  test('opens in the app, and every file downloads intact', async () => {
    const device = await startDevice(loadProviders(fixtureName));
    const { catalog, keyring, poolIndex } = device.engine;
    for (const provider of device.providers) await device.connectAccount(provider);
    if (password) await keyring.unlock(password);
    await poolIndex.sync();

    const hashes = {};
    for (const file of catalog.listAllFiles()) {
      hashes[getFilePath(catalog, file)] = computeSha256(await device.downloadFile(file.id));
    }
    expect(hashes).toEqual(expectedHashes);
  });

  test('imports from its export', async () => {
    const { engine, ports } = await startDevice([]);
    ports.files.setFile(
      'file:///export.txt',
      readFileSync(join(FIXTURE_DIRECTORY, fixtureName, 'export.txt')),
    );
    await importIndex(engine, 'file:///export.txt', password);
    expect(listPaths(engine.catalog)).toEqual(
      Object.keys(expectedHashes).filter((path) => path !== 'trashed.txt'),
    );
  });

  test('is recovered by the documented steps alone', () => {
    const objects = loadProviders(fixtureName).flatMap((provider) =>
      Array.from(provider.objects, ([path, { bytes }]) => ({
        name: basename(path),
        bytes: Buffer.from(bytes),
      })),
    );
    expect(recoverFileHashes(objects, password)).toEqual(expectedHashes);
  });
});
