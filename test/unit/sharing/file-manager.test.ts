import { expect, it, vi } from 'vitest';
import { createFolder } from '../../../src/services/catalog/folders';
import { ROOT_FOLDER_ID, SYSTEM_FOLDER_ID } from '../../../src/services/catalog/model';
import { trashItems } from '../../../src/services/catalog/trash-bin';
import { AbortError, sleep } from '../../../src/utils/async';
import { CONTENT, createPoolWithFile } from './link-harness';

const { signal } = new AbortController();

async function createExposedPool(options = {}) {
  const { device, file } = await createPoolWithFile(options);
  const bridge = {
    setHandler: vi.fn(),
    setRootVisible: vi.fn(async () => {}),
    notifyChanged: vi.fn(),
  };
  device.ports.fileManager = bridge;
  device.ports.device.setState({ isForeground: false });
  await device.engine.preferences.update({ fileManagerEnabled: true });
  await device.restart();
  return { device, ...device.engine, file, bridge, handler: bridge.setHandler.mock.lastCall[0] };
}

it('lists the folders and files of a folder', async () => {
  const { catalog, handler } = await createExposedPool();
  createFolder(catalog, ROOT_FOLDER_ID, 'Trips');
  expect(await handler.listChildren(ROOT_FOLDER_ID)).toMatchObject([
    { name: 'Trips', mime: null },
    { name: 'note.txt', mime: 'text/plain', sizeBytes: CONTENT.length },
  ]);
});

it('describes the root', async () => {
  const { handler } = await createExposedPool();
  expect(await handler.getEntry(ROOT_FOLDER_ID)).toMatchObject({ id: ROOT_FOLDER_ID, mime: null });
});

it('fetches and decrypts a file with no screen', async () => {
  const { device, handler, file } = await createExposedPool({ password: 'correct horse' });
  expect(device.ports.files.getBytes(await handler.fetchFile(file.id, signal))).toEqual(CONTENT);
});

it('fetches a file after a background run has expired', async () => {
  const { device, handler, file } = await createExposedPool();
  await device.engine.runBackgroundTask(AbortSignal.abort());
  expect(device.ports.files.getBytes(await handler.fetchFile(file.id, signal))).toEqual(CONTENT);
});

it('fails a fetch instead of waiting for a network', async () => {
  const { device, handler, file } = await createExposedPool();
  device.ports.device.setState({ network: 'offline' });
  await expect(handler.fetchFile(file.id, signal)).rejects.toThrow(AbortError);
});

it('hides a trashed folder and its files', async () => {
  const { device, catalog, handler } = await createExposedPool();
  const folder = createFolder(catalog, ROOT_FOLDER_ID, 'Trips');
  const file = await device.uploadFile('plan.txt', CONTENT, { folderId: folder.id });
  await trashItems(catalog, [{ type: 'folder', id: folder.id }]);
  await expect(handler.listChildren(folder.id)).rejects.toThrow('fileRemoved');
  await expect(handler.fetchFile(file.id, signal)).rejects.toThrow('fileRemoved');
});

it('hides the system folder', async () => {
  const { handler } = await createExposedPool();
  await expect(handler.listChildren(SYSTEM_FOLDER_ID)).rejects.toThrow('fileRemoved');
});

it('hides the root and known ids when the lock is turned on', async () => {
  const { preferences, bridge, handler, file } = await createExposedPool();
  await preferences.update({ lockEnabled: true });
  expect(bridge.setRootVisible).toHaveBeenLastCalledWith(false);
  await expect(handler.fetchFile(file.id, signal)).rejects.toThrow('fileRemoved');
});

it('stays enabled across a restart if it was enabled with the lock on', async () => {
  const { device, preferences, bridge } = await createExposedPool();
  await preferences.update({ lockEnabled: true });
  await preferences.update({ fileManagerEnabled: true });
  await device.restart();
  expect(bridge.setRootVisible).toHaveBeenLastCalledWith(true);
});

it('notifies the system once for a burst of changes', async () => {
  const { catalog, bridge } = await createExposedPool();
  ['A', 'B', 'C'].forEach((name) => createFolder(catalog, ROOT_FOLDER_ID, name));
  await sleep(5000);
  expect(bridge.notifyChanged).toHaveBeenCalledOnce();
});
