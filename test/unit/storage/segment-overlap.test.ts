import { expect, onTestFinished, test, vi } from 'vitest';
import { createSegmentedStorage } from '../../../adapters/storage/common/segmented-storage';
import { StorageError } from '../../../src/ports/storage';
import { sleep } from '../../../src/utils/async';
import { createByteSource } from '../../../src/utils/bytes';

const SEGMENT_BYTES = 10;

/** Uploads four segments in virtual time. Each takes 800 ms, unless `putSegment` takes over. */
async function uploadSegments(putSegment = (_index) => sleep(800)) {
  vi.useFakeTimers({ now: 0 }).setTimerTickMode('nextTimerAsync');
  onTestFinished(() => void vi.useRealTimers());
  const startTimes = [];
  const confirmedSizes = [];
  const store = {
    addressing: 'path',
    async putObject({ path }) {
      await putSegment(startTimes.push(Date.now()) - 1);
      return path;
    },
    statObjects: async (paths) =>
      paths.map((path) => ({ remoteId: path, name: path, sizeBytes: SEGMENT_BYTES })),
  };
  const [{ status }] = await Promise.allSettled([
    createSegmentedStorage(store, { segmentBytes: SEGMENT_BYTES }).putChunk({
      path: 'chunk',
      source: createByteSource(new Uint8Array(4 * SEGMENT_BYTES)),
      onCheckpoint: async (_, confirmedBytes) => void confirmedSizes.push(confirmedBytes),
    }),
  ]);
  return { status, startTimes, confirmedSizes };
}

test('a segment starts 150 ms before the previous one is expected to end', async () => {
  expect((await uploadSegments()).startTimes).toEqual([0, 800, 1450, 2100]);
});

test('a segment that overtakes a failed one is not checkpointed', async () => {
  const result = await uploadSegments(async (index) => {
    await sleep(index === 1 ? 5000 : 800);
    if (index === 1) throw new StorageError('unreachable', 'Connection reset');
  });
  expect(result).toMatchObject({ status: 'rejected', confirmedSizes: [SEGMENT_BYTES] });
});
