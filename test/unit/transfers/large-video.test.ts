import { setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';
import { expect, test } from 'vitest';
import { ROOT_FOLDER_ID } from '../../../src/services/catalog/model';
import { sleep } from '../../../src/utils/async';
import { GIB, MIB, splitRange } from '../../../src/utils/bytes';
import { createTestPool } from '../../support/test-pool';

const VIDEO = { sourceUri: 'file:///device/video.mp4', name: 'video.mp4', sizeBytes: 5 * GIB };
const PIECE_BYTES = 5 * MIB;
const READ_DURATION_MS = 1;
const PIECE_DURATION_MS = 10;
const MAX_LIVE_BYTES = 64 * MIB;

setFlagsFromString('--expose-gc');
const collectGarbage = runInNewContext('gc');

function measureLiveBufferBytes() {
  // The second collection waits for the first one's background sweep of buffers.
  collectGarbage();
  collectGarbage();
  return process.memoryUsage().arrayBuffers;
}

/** The video's bytes are generated on each read, so the test itself holds none of them. */
function addGeneratedVideo(files) {
  const statFile = files.statFile.bind(files);
  const readBytes = files.readBytes.bind(files);
  files.statFile = async (uri) =>
    uri === VIDEO.sourceUri ? { sizeBytes: VIDEO.sizeBytes, modifiedAt: 0 } : statFile(uri);
  files.readBytes = async (uri, range) => {
    if (uri !== VIDEO.sourceUri) return readBytes(uri, range);
    await sleep(READ_DURATION_MS);
    return new Uint8Array(range.length);
  };
}

/** Makes the provider count replica data without storing it. */
function discardReplicaData(provider) {
  const putChunk = provider.putChunk.bind(provider);
  provider.putChunk = async (request) => {
    if (!request.path.includes('/data/')) return putChunk(request);
    for (const range of splitRange(0, request.source.sizeBytes, PIECE_BYTES)) {
      const piece = await request.source.read(range);
      await sleep(PIECE_DURATION_MS, request.signal);
      provider.receivedBytes += piece.length;
    }
  };
}

test('an encrypted 5 GB video with boost holds under 64 MB after sending 128 MB', async () => {
  const { device, providers } = await createTestPool([{ hasHash: false }], { boost: true });
  await device.engine.keyring.setUp('a long password');
  addGeneratedVideo(device.ports.files);
  discardReplicaData(providers[0]);
  const baselineBytes = measureLiveBufferBytes();

  await device.engine.transfers.enqueueUploads([{ ...VIDEO, folderId: ROOT_FOLDER_ID }]);
  while (providers[0].receivedBytes < 2 * MAX_LIVE_BYTES) await sleep(PIECE_DURATION_MS);

  expect(measureLiveBufferBytes() - baselineBytes).toBeLessThan(MAX_LIVE_BYTES);
});
