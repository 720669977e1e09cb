import { expect, test, vi } from 'vitest';
import { NO_UPLOADS, watchFolderUploads } from '../../../src/screens/files/folder-uploads';
import { ROOT_FOLDER_ID } from '../../../src/services/catalog/model';
import { sleep } from '../../../src/utils/async';
import { createTestPool } from '../../support/test-pool';

/** Eight uploads to the root folder, none of which starts. */
async function createPausedQueue() {
  const { transfers } = (await createTestPool()).device.engine;
  await transfers.setPausedAll(true);
  const ids = await transfers.enqueueUploads(
    Array.from({ length: 8 }, (_, index) => ({
      sourceUri: `file:///device/${index}`,
      name: `${index}.txt`,
      folderId: ROOT_FOLDER_ID,
      sizeBytes: 1,
    })),
  );
  return { transfers, ids, onChange: vi.fn() };
}

test('a folder lists its first five uploads and counts the rest', async () => {
  const { transfers, ids, onChange } = await createPausedQueue();

  watchFolderUploads(transfers.list, ROOT_FOLDER_ID, onChange);

  expect(onChange).toHaveBeenLastCalledWith({ transferIds: ids.slice(0, 5), remainingCount: 3 });
});

test('the next upload takes the row of one that has ended', async () => {
  const { transfers, ids, onChange } = await createPausedQueue();
  watchFolderUploads(transfers.list, ROOT_FOLDER_ID, onChange);

  await transfers.cancelTransfers([ids[0]]);
  await sleep(1000);

  expect(onChange).toHaveBeenLastCalledWith({ transferIds: ids.slice(1, 6), remainingCount: 2 });
});

test('uploads to another folder are not listed', async () => {
  const { transfers, onChange } = await createPausedQueue();

  watchFolderUploads(transfers.list, 'other-folder', onChange);

  expect(onChange).toHaveBeenLastCalledWith(NO_UPLOADS);
});
