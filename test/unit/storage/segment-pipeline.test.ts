import { expect, onTestFinished, test, vi } from 'vitest';
import { createSegmentedStorage } from '../../../adapters/storage/common/segmented-storage';
import { StorageError } from '../../../src/ports/storage';
import { sleep } from '../../../src/utils/async';
import { createByteSource } from '../../../src/utils/bytes';

const OBJECT_BYTES = 20;
const SEGMENT_BYTES = 10;

/** Uploads six segments in virtual time. Each takes 800 ms, unless `putSegment` takes over. */
async function uploadSegments(putSegment = (_index, _signal) => sleep(800)) {
  vi.useFakeTimers({ now: 0 }).setTimerTickMode('nextTimerAsync');
  onTestFinished(() => void vi.useRealTimers());
  const result = { startTimes: [], confirmedBytes: 0, peakUnconfirmedBytes: 0 };
  const store = {
    addressing: 'path',
    async putObject({ path, signal }) {
      const startedCount = result.startTimes.push(Date.now());
      const unconfirmedBytes = startedCount * SEGMENT_BYTES - result.confirmedBytes;
      result.peakUnconfirmedBytes = Math.max(result.peakUnconfirmedBytes, unconfirmedBytes);
      await putSegment(startedCount - 1, signal);
      return path;
    },
    statObjects: async (paths) =>
      paths.map((path) => ({ remoteId: path, name: path, sizeBytes: SEGMENT_BYTES })),
  };
  const options = { segmentBytes: OBJECT_BYTES, pipelinedSegmentBytes: SEGMENT_BYTES };
  const [{ status }] = await Promise.allSettled([
    createSegmentedStorage(store, options).putChunk({
      path: 'chunk',
      source: createByteSource(new Uint8Array(6 * SEGMENT_BYTES)),
      async onCheckpoint(_, confirmedBytes) {
        await sleep(10);
        result.confirmedBytes = confirmedBytes;
      },
    }),
  ]);
  return { ...result, status, endTime: Date.now() };
}

test('the second segment starts midway through the first', async () => {
  expect((await uploadSegments()).startTimes.slice(0, 2)).toEqual([0, 375]);
});

test('the bytes past the checkpoint never exceed one object, even when a segment stalls', async () => {
  const result = await uploadSegments((index) => sleep(index === 2 ? 60_000 : 800));
  expect(result).toMatchObject({ status: 'fulfilled', peakUnconfirmedBytes: OBJECT_BYTES });
});

test('a segment that overtakes a failed one is not checkpointed', async () => {
  const result = await uploadSegments(async (index) => {
    await sleep(index === 1 ? 5000 : 800);
    if (index === 1) throw new StorageError('unreachable', 'Connection reset');
  });
  expect(result).toMatchObject({ status: 'rejected', confirmedBytes: SEGMENT_BYTES });
});

test('a failed segment aborts the one after it', async () => {
  const result = await uploadSegments(async (index, signal) => {
    await sleep(index === 0 ? 800 : 60_000, signal);
    throw new StorageError('unreachable', 'Connection reset');
  });
  expect(result).toMatchObject({ status: 'rejected', endTime: 800 });
});
