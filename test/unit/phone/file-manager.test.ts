import { expect, it, vi } from 'vitest';
import { sleep } from '../../../src/utils/async';
import { mockPlatform, nativeModule, reactNative } from './support/mock-platform';

mockPlatform('android');
const { AndroidFileManager } = await import('../../../adapters/phone/file-manager');

const SLOW_HANDLER = { fetchFile: (_fileId, signal) => sleep(60_000, signal) };

/** The handler is set only when the engine starts, as in a cold start. */
function createFileManager(handler) {
  const fileManager = new AndroidFileManager();
  fileManager.registerTask(async () => fileManager.setHandler(handler));
  const runTask = reactNative.AppRegistry.registerHeadlessTask.mock.lastCall[1]();
  return {
    fileManager,
    sendRequest: (operation) => runTask({ requestId: 'request', operation, documentId: 'root' }),
  };
}

it('starts the engine before it answers', async () => {
  const { sendRequest } = createFileManager({ getEntry: async (id) => ({ id }) });
  await sendRequest('getEntry');
  expect(nativeModule.completeRequest).toHaveBeenCalledWith('request', '{"result":{"id":"root"}}');
});

it('answers a rejected request with "not found"', async () => {
  const { sendRequest } = createFileManager({ listChildren: () => Promise.reject(new Error()) });
  await sendRequest('listChildren');
  expect(nativeModule.completeRequest).toHaveBeenCalledWith('request', null);
});

it('aborts a download that the system cancels', async () => {
  const { sendRequest } = createFileManager(SLOW_HANDLER);
  await Promise.all([sendRequest('fetchFile'), sendRequest('cancel')]);
  expect(nativeModule.completeRequest).toHaveBeenCalledExactlyOnceWith('request', null);
});

it('keeps a background run open until a pending download ends', async () => {
  const { fileManager, sendRequest } = createFileManager(SLOW_HANDLER);
  const onIdle = vi.fn();
  void sendRequest('fetchFile');
  const waiting = fileManager.waitForRequests(new AbortController().signal).then(onIdle);
  await sleep(0);
  expect(onIdle).not.toHaveBeenCalled();
  await Promise.all([sendRequest('cancel'), waiting]);
});
