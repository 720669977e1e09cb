import { millisecondsInMinute } from 'date-fns/constants';
import { expect, it } from 'vitest';
import { StorageError } from '../../../src/ports/storage';
import { trashItems } from '../../../src/services/catalog/trash-bin';
import { AbortError, sleep } from '../../../src/utils/async';
import { CONTENT, createPoolWithFile, listLinks, listPlainCopyPaths } from './link-harness';

async function createEncryptedPool() {
  const pool = await createPoolWithFile({ password: 'correct horse' });
  const { device, file, accountId } = pool;
  const createLink = (signal?) =>
    device.engine.links.createPlainCopyLink(file.id, { accountId, signal });
  return { ...pool, createLink };
}

function afterPlainCopyUpload(provider, action) {
  provider.afterWrite = ({ operation, path }) =>
    operation === 'putChunk' && path.includes('/shared/') ? action() : undefined;
}

it('serves the plaintext of an encrypted file', async () => {
  const { provider, createLink } = await createEncryptedPool();
  await createLink();
  await sleep(millisecondsInMinute);
  const [path] = provider.links.values();
  expect(provider.objects.get(path).bytes).toEqual(CONTENT);
});

it('is deleted when its link is revoked', async () => {
  const { device, provider, createLink } = await createEncryptedPool();
  await device.engine.links.revokeLink((await createLink()).id);
  expect(listPlainCopyPaths(provider)).toEqual([]);
});

it('is deleted when its creation is cancelled', async () => {
  const { provider, createLink } = await createEncryptedPool();
  const controller = new AbortController();
  afterPlainCopyUpload(provider, () => controller.abort());
  await expect(createLink(controller.signal)).rejects.toThrow(AbortError);
  await sleep(millisecondsInMinute);
  expect(listPlainCopyPaths(provider)).toEqual([]);
});

it('is deleted when the file is trashed during the upload', async () => {
  const { device, provider, file, createLink } = await createEncryptedPool();
  afterPlainCopyUpload(provider, () =>
    trashItems(device.engine.catalog, [{ type: 'file', id: file.id }]),
  );
  await expect(createLink()).rejects.toThrow('linkUnavailable');
  await sleep(millisecondsInMinute);
  expect(listPlainCopyPaths(provider)).toEqual([]);
});

it('is deleted before a migration disconnects its account, also after a refusal', async () => {
  const { device, provider, file, accountId } = await createPoolWithFile({
    accounts: [{ type: 'dropbox', hasLinks: true }, {}],
    password: 'correct horse',
  });
  await device.engine.links.createPlainCopyLink(file.id, { accountId });
  provider.beforeRequest = ({ path }) => {
    if (path.includes('/shared/')) throw new StorageError('refused', 'Access denied');
  };
  await device.engine.migration.startMigration(accountId);
  await sleep(millisecondsInMinute);

  provider.beforeRequest = undefined;
  await sleep(10 * millisecondsInMinute);

  expect(device.engine.accounts.getAccount(accountId).status).toBe('removed');
  expect(listPlainCopyPaths(provider)).toEqual([]);
});

it('leaves no unlisted link or copy after a kill at any step', async () => {
  const { device, provider, createLink } = await createEncryptedPool();
  let killCount = 0;
  for (let wasKilled = true; wasKilled; killCount++) {
    device.process.killAtStep = device.process.stepCount + killCount + 1;
    const lifecycle = createLink().then(({ id }) => device.engine.links.revokeLink(id));
    await Promise.race([lifecycle, device.process.killed]);
    wasKilled = device.process.isKilled;
    await device.restart();
    await sleep(2000);

    const links = listLinks(device);
    expect(provider.links.size).toBe(links.length);
    expect(listPlainCopyPaths(provider)).toHaveLength(links.length);
    for (const { id } of links) await device.engine.links.revokeLink(id);
    await device.engine.localCopies.clearCache();
  }
  expect(killCount).toBeGreaterThan(20);
});
