import { expect, test } from 'vitest';
import { KIB } from '../../../src/utils/bytes';
import { createBytes } from '../../support/bytes';
import { createTestPool } from '../../support/test-pool';

const PASSWORD = 'a long password';
const bytes = createBytes(KIB);

async function replaceCurrentVersion(device, { id, name, currentVersionId }) {
  await device.uploadFile(name, bytes, { fileId: id, replacesVersionId: currentVersionId });
  return device.engine.catalog.getVersions(id)[0];
}

test('an encrypted version that is stored again stays encrypted while encryption is off', async () => {
  const { device } = await createTestPool();
  await device.engine.keyring.setUp(PASSWORD);
  const file = await device.uploadFile('a.bin', bytes);
  await device.engine.keyring.setEnabled(false, PASSWORD);

  const version = await replaceCurrentVersion(device, file);

  expect(version.keyId).not.toBeNull();
});

test('a version that is stored again keeps its required copies', async () => {
  const { device } = await createTestPool([{}, {}], { copies: 1 });
  const file = await device.uploadFile('a.bin', bytes, { copies: 2 });

  const version = await replaceCurrentVersion(device, file);

  expect(version.requiredCopies).toBe(2);
});
