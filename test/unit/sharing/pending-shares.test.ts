import { expect, it, vi } from 'vitest';
import { ROOT_FOLDER_ID } from '../../../src/services/catalog/model';
import { enqueueSources } from '../../../src/services/uploads/upload-batch';
import { sleep } from '../../../src/utils/async';
import { startTestDevice } from '../../support/test-pool';

async function launchWithShare(device, name) {
  const uri = device.ports.files.getAppUri('data', 'imports', name);
  const file = { uri, name, sizeBytes: 3, isCopy: true };
  const takeSharedFiles = vi.spyOn(device.ports.incomingShares, 'takeSharedFiles');
  takeSharedFiles.mockImplementationOnce(async () => {
    device.ports.files.setFile(uri, new Uint8Array(3));
    return { files: [file], failedNames: [] };
  });
  await device.restart();
  await sleep(0);
  return file;
}

const listPendingFiles = (device) => device.engine.pendingShares.store.getState().files;

it('keeps a shared file and its bytes after a kill', async () => {
  const device = await startTestDevice([]);
  const file = await launchWithShare(device, 'ticket.pdf');
  await device.restart();
  expect(listPendingFiles(device)).toEqual([file]);
  expect(await device.ports.files.statFile(file.uri)).not.toBeNull();
});

it('adds a second share to a pending one', async () => {
  const device = await startTestDevice([]);
  const files = [await launchWithShare(device, 'a.pdf'), await launchWithShare(device, 'b.pdf')];
  expect(listPendingFiles(device)).toEqual(files);
});

it('does not offer a file again that was queued just before a kill', async () => {
  const device = await startTestDevice([]);
  const file = await launchWithShare(device, 'ticket.pdf');
  await enqueueSources(device.engine, [{ ...file, folderId: ROOT_FOLDER_ID }], vi.fn());
  await device.restart();
  expect(listPendingFiles(device)).toEqual([]);
});

it('deletes the copy of a discarded file', async () => {
  const device = await startTestDevice([]);
  const file = await launchWithShare(device, 'ticket.pdf');
  await device.engine.pendingShares.discardFiles([file]);
  expect(await device.ports.files.statFile(file.uri)).toBeNull();
});
