import { millisecondsInMinute } from 'date-fns/constants';
import { expect, it } from 'vitest';
import { listLiveFiles } from '../../../src/services/catalog/queries';
import { sleep } from '../../../src/utils/async';
import { countDataRequests, createTestPool } from '../../support/test-pool';
import { CONTENT } from './link-harness';

const INBOX_NAME = 'Subidas';

async function createInbox(accounts = [{}], settings = {}) {
  const { device, providers } = await createTestPool(accounts, settings);
  const { files, system } = device.ports;
  system.platform = 'ios';
  await device.engine.preferences.update({
    fileManagerEnabled: true,
    sharedDirectoryNames: { inbox: INBOX_NAME, offline: 'Sin conexión' },
  });
  const returnToApp = async () => {
    device.ports.device.setState({ isForeground: false });
    device.ports.device.setState({ isForeground: true });
    await sleep(millisecondsInMinute);
  };
  return {
    device,
    providers,
    returnToApp,
    async saveFile(...path) {
      files.setFile(files.getAppUri('shared', INBOX_NAME, ...path), CONTENT);
      await returnToApp();
    },
    countInboxFiles: () => files.listUris(files.getAppUri('shared', INBOX_NAME)).length,
    listPoolPaths() {
      const { catalog } = device.engine;
      return listLiveFiles(catalog).map((file) =>
        [...catalog.tree.getPath(file.folderId), file].map(({ name }) => name).join('/'),
      );
    },
  };
}

it('moves a saved file into the same path in the pool', async () => {
  const inbox = await createInbox();
  await inbox.saveFile('Scans', 'lease.txt');
  expect(inbox.listPoolPaths()).toEqual(['/Subidas/Scans/lease.txt']);
  expect(inbox.countInboxFiles()).toBe(0);
});

it('keeps the same inbox and pool folder after the language changes', async () => {
  const inbox = await createInbox();
  await inbox.device.engine.preferences.update({ language: 'fr' });
  await inbox.device.restart();
  await inbox.saveFile('lease.txt');
  expect(inbox.listPoolPaths()).toEqual(['/Subidas/lease.txt']);
});

it.each([
  ['lacks a required replica', [{}], { copies: 2 }],
  ['only Telegram holds', [{ type: 'telegram' }], {}],
])('keeps, and uploads once, a file that %s', async (_, accounts, settings) => {
  const inbox = await createInbox(accounts, settings);
  await inbox.saveFile('lease.txt');
  await inbox.device.restart();
  await inbox.returnToApp();
  expect(inbox.listPoolPaths()).toEqual(['/Subidas/lease.txt']);
  expect(inbox.countInboxFiles()).toBe(1);
});

it('keeps a file whose replica was lost after the upload', async () => {
  const inbox = await createInbox();
  const [provider] = inbox.providers;
  inbox.device.engine.transfers.addUploadHook(async () => {
    provider.listDataPaths().forEach((path) => provider.objects.delete(path));
  });
  await inbox.saveFile('lease.txt');
  expect(inbox.countInboxFiles()).toBe(1);
});

it('waits for Wi-Fi to read a replica back', async () => {
  const inbox = await createInbox([{ hasHash: false }]);
  inbox.device.ports.device.setState({ network: 'cellular' });
  await inbox.saveFile('lease.txt');
  expect(countDataRequests(inbox.providers[0], 'getChunk')).toBe(0);

  inbox.device.ports.device.setState({ network: 'wifi' });
  await sleep(millisecondsInMinute);
  expect(inbox.countInboxFiles()).toBe(0);
});

it('neither deletes nor queues again a file whose upload was cancelled', async () => {
  const inbox = await createInbox();
  const { transfers } = inbox.device.engine;
  await transfers.setPausedAll(true);
  await inbox.saveFile('lease.txt');
  await transfers.cancelTransfers(transfers.list.listTransfers().map(({ id }) => id));
  await transfers.setPausedAll(false);
  await inbox.returnToApp();
  expect(inbox.listPoolPaths()).toEqual([]);
  expect(inbox.countInboxFiles()).toBe(1);
});

it('queues a waiting file once across a restart', async () => {
  const inbox = await createInbox();
  await inbox.device.engine.transfers.setPausedAll(true);
  await inbox.saveFile('lease.txt');
  await inbox.device.restart();
  await inbox.returnToApp();
  expect(inbox.device.engine.transfers.list.listTransfers()).toHaveLength(1);
});

it("ignores the Files app's trash", async () => {
  const inbox = await createInbox();
  await inbox.saveFile('.Trash', 'old.txt');
  expect(inbox.listPoolPaths()).toEqual([]);
});

it('uploads nothing while the setting is off', async () => {
  const inbox = await createInbox();
  await inbox.device.engine.preferences.update({ fileManagerEnabled: false });
  await inbox.saveFile('lease.txt');
  expect(inbox.listPoolPaths()).toEqual([]);
});
