import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { describe, expect, it, vi } from 'vitest';
import { StorageError } from '../../../src/ports/storage';
import { createFolder } from '../../../src/services/catalog/folders';
import { ROOT_FOLDER_ID } from '../../../src/services/catalog/model';
import { moveItems } from '../../../src/services/catalog/move';
import { purgeItems, restoreItems, trashItems } from '../../../src/services/catalog/trash-bin';
import { sleep } from '../../../src/utils/async';
import { MIB } from '../../../src/utils/bytes';
import { startTestDevice } from '../../support/test-pool';
import {
  CONTENT,
  createPoolWithFile,
  createPoolWithLink,
  getPlan,
  listLinks,
} from './link-harness';

async function startSecondDevice({ device, providers }) {
  await device.engine.poolIndex.sync();
  const secondDevice = await startTestDevice(providers);
  await secondDevice.connectAccount(providers[0]);
  return secondDevice;
}

describe('planning', () => {
  it.each([
    ['encrypted', { password: 'correct horse' }],
    ['split', { settings: { chunkMB: 1 }, content: new Uint8Array(MIB + 1) }],
    ['providerWithoutLinks', { accounts: [{}] }],
    ['empty', { content: new Uint8Array() }],
  ])('reports the obstacle %s', async (obstacle, options) => {
    expect(getPlan(await createPoolWithFile(options))).toMatchObject({ kind: 'blocked', obstacle });
  });

  it('refuses a direct link to an encrypted file', async () => {
    const { device, file } = await createPoolWithFile({ password: 'correct horse' });
    await expect(device.engine.links.createLink(file.id)).rejects.toThrow('linkUnavailable');
  });
});

describe('creation', () => {
  it('keeps the URL across a restart', async () => {
    const { device, provider, link } = await createPoolWithLink();
    await device.restart();
    expect([await device.engine.links.getUrl(link.id)]).toEqual([...provider.links.keys()]);
  });

  it('reuses the link that a file already has', async () => {
    const { device, file, link } = await createPoolWithLink();
    expect(await device.engine.links.createLink(file.id)).toEqual(link);
  });

  it('writes the URL to no store but the secure one', async () => {
    const { device, link } = await createPoolWithLink();
    const url = await device.engine.links.getUrl(link.id);
    expect([...device.ports.keyValue.values.values()].join()).not.toContain(url);
  });

  it('does not retry a link that the provider refuses', async () => {
    const { device, provider, file } = await createPoolWithFile();
    const createLink = vi.spyOn(provider, 'createLink');
    createLink.mockRejectedValue(new StorageError('refused', 'Sharing is disabled'));
    await expect(device.engine.links.createLink(file.id)).rejects.toThrow('Sharing is disabled');
    await sleep(millisecondsInMinute);
    createLink.mockClear();
    await sleep(millisecondsInHour);
    expect(createLink).not.toHaveBeenCalled();
  });

  it('does not let a pending revocation end a newer link', async () => {
    const { device, provider, file, link } = await createPoolWithLink();
    device.ports.device.setState({ network: 'offline' });
    await device.engine.links.revokeLink(link.id);
    device.ports.device.setState({ network: 'wifi' });
    const newLink = await device.engine.links.createLink(file.id);
    await sleep(10 * millisecondsInMinute);
    expect([...provider.links.keys()]).toEqual([await device.engine.links.getUrl(newLink.id)]);
  });
});

describe('revocation', () => {
  it('removes the URL from the secure store', async () => {
    const { device, link } = await createPoolWithLink();
    const url = await device.engine.links.getUrl(link.id);
    await device.engine.links.revokeLink(link.id);
    await sleep(millisecondsInMinute);
    expect([...device.ports.secrets.values.values()]).not.toContain(url);
  });

  it('works on a device that never had the URL', async () => {
    const pool = await createPoolWithLink();
    const { links } = (await startSecondDevice(pool)).engine;
    expect(links.hasUrl(pool.link.id)).toBe(false);
    await links.revokeLink(pool.link.id);
    expect(pool.provider.links.size).toBe(0);
  });

  it('is retried after the provider refuses it', async () => {
    const { device, provider, link } = await createPoolWithLink();
    vi.spyOn(provider, 'revokeLink').mockRejectedValueOnce(new StorageError('refused', 'Locked'));
    await expect(device.engine.links.revokeLink(link.id)).rejects.toThrow('Locked');
    await sleep(10 * millisecondsInMinute);
    expect(provider.links.size).toBe(0);
  });

  it('follows an offline trashing, despite an undo and a restart', async () => {
    const { device, provider, file } = await createPoolWithLink();
    const { catalog } = device.engine;
    device.ports.device.setState({ network: 'offline' });
    await trashItems(catalog, [{ type: 'file', id: file.id }]);
    await restoreItems(catalog, [{ type: 'file', id: file.id }]);
    await catalog.flush();
    await device.restart();
    expect(listLinks(device)).toMatchObject([{ isRevoking: true }]);
    device.ports.device.setState({ network: 'wifi' });
    await sleep(millisecondsInMinute);
    expect(provider.links.size).toBe(0);
  });

  it('follows the trashing of a parent folder by a device that did not know the link', async () => {
    const pool = await createPoolWithFile();
    const { catalog, links } = pool.device.engine;
    const folder = createFolder(catalog, ROOT_FOLDER_ID, 'Notes');
    await moveItems(catalog, [{ type: 'file', id: pool.file.id }], folder.id, 'keepBoth');
    const secondDevice = await startSecondDevice(pool);
    await trashItems(secondDevice.engine.catalog, [{ type: 'folder', id: folder.id }]);
    await links.createLink(pool.file.id);
    await sleep(10 * millisecondsInMinute);
    expect(pool.provider.links.size).toBe(0);
  });

  it('follows a purge', async () => {
    const { device, provider, file } = await createPoolWithLink();
    await purgeItems(device.engine.catalog, [{ type: 'file', id: file.id }]);
    await sleep(millisecondsInMinute);
    expect(provider.links.size).toBe(0);
  });

  it('follows the encryption of the file', async () => {
    const { device, provider, file } = await createPoolWithLink();
    await device.engine.keyring.setUp('correct horse');
    await device.uploadFile(file.name, CONTENT, {
      fileId: file.id,
      replacesVersionId: file.currentVersionId,
    });
    await sleep(millisecondsInMinute);
    expect(provider.links.size).toBe(0);
  });

  it('follows expiry', async () => {
    const { device, provider, file } = await createPoolWithFile();
    provider.linkLifetimeMs = millisecondsInHour;
    await device.engine.links.createLink(file.id);
    await sleep(millisecondsInHour - millisecondsInMinute);
    expect(provider.links.size).toBe(1);
    await sleep(2 * millisecondsInMinute);
    expect(provider.links.size).toBe(0);
  });

  it('leaves the link to a file that gains a version', async () => {
    const pool = await createPoolWithLink();
    await pool.device.uploadFile('note.txt', CONTENT.slice(1), { fileId: pool.file.id });
    const secondDevice = await startSecondDevice(pool);
    secondDevice.ports.clockSkew.offsetMs = 2 * millisecondsInDay;
    await sleep(10 * millisecondsInMinute);
    expect(pool.provider.links.size).toBe(1);
  });

  it('precedes the disconnection of the account by a device that did not know the link', async () => {
    const pool = await createPoolWithFile();
    const secondDevice = await startSecondDevice(pool);
    await pool.device.engine.links.createLink(pool.file.id);
    await pool.device.engine.poolIndex.sync();
    await secondDevice.engine.migration.disconnectAccount(pool.accountId);
    expect(pool.provider.links.size).toBe(0);
  });

  it("ends all of an account's links on request", async () => {
    const { device, provider, accountId } = await createPoolWithLink();
    expect(await device.engine.links.revokeAccountLinks(accountId)).toBe(0);
    expect(provider.links.size).toBe(0);
  });
});
