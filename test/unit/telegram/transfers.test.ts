import { describe, expect, it } from 'vitest';
import { yieldToEventLoop } from '../../../src/utils/async';
import { KIB, MIB } from '../../../src/utils/bytes';
import { summarizeBytes } from '../../contract/storage-fixture';
import { createResumableRequest } from '../../contract/resumable-request';
import { createFixture, expectStoredBytes, listNames } from './fixture';

function prepareUpload(sizeBytes, options = {}) {
  const fixture = createFixture();
  const storage = fixture.openStorage(options);
  return { fixture, storage, request: createResumableRequest('data/a.bin', sizeBytes) };
}

async function prepareDownload(sizeBytes) {
  const { fixture, storage, request } = prepareUpload(sizeBytes);
  return { fixture, storage, source: request.source, object: await storage.putChunk(request) };
}

async function prepareUploadWithLostReply() {
  const { fixture, storage, request } = prepareUpload(100);
  fixture.dropNextReply('messages.sendMedia');
  await expect(storage.putChunk(request)).rejects.toMatchObject({ kind: 'unreachable' });
  return { fixture, storage, request };
}

describe('Telegram uploads', () => {
  it('stores a file above 10 MiB as a big file', async () => {
    const { fixture, storage, source, object } = await prepareDownload(10 * MIB + 1);
    expect(fixture.listRequests('upload.saveBigFilePart')).toHaveLength(81);
    await expectStoredBytes(storage, object, source);
  });

  it('keeps 4 MiB in flight and reads 1 MiB ahead', async () => {
    const { fixture, storage, request } = prepareUpload(9 * MIB);
    const controller = new AbortController();
    fixture.intercept('upload.saveFilePart', () => new Promise(() => {}));
    const upload = storage.putChunk({ ...request, signal: controller.signal });
    await expect.poll(() => fixture.listRequests('upload.saveFilePart').length).toBe(32);
    await yieldToEventLoop();
    expect(request.source.readRanges.at(-1)).toEqual({ offset: 4 * MIB, length: MIB });
    controller.abort();
    await expect(upload).rejects.toMatchObject({ name: 'AbortError' });
  });

  it('stores a chunk above the segment size as several messages', async () => {
    const { fixture, storage, request } = prepareUpload(2 * MIB + 5, { segmentBytes: MIB });
    const object = await storage.putChunk(request);
    expect(fixture.listRequests('messages.sendMedia')).toHaveLength(3);
    expect((await storage.list('data')).objects).toEqual([object]);
    await expectStoredBytes(storage, object, request.source);
  });

  it('uses smaller segments when Telegram lowers its file limit', async () => {
    const { fixture, storage, request } = prepareUpload(MIB + 5);
    fixture.telegram.files.fileLimitBytes = MIB;
    await expectStoredBytes(storage, await storage.putChunk(request), request.source);
  });

  it('advances between flood waits that come more often than checkpoints', async () => {
    const { fixture, storage, request } = prepareUpload(512 * KIB + 5);
    const { result, waitCount } = await fixture.runThroughFloodWaits('upload.saveFilePart', 1, () =>
      storage.putChunk(request),
    );
    expect(waitCount).toBe(4);
    await expectStoredBytes(storage, result, request.source);
  });

  it('resends only the part that Telegram lost', async () => {
    const { fixture, storage, request } = prepareUpload(512 * KIB);
    fixture.interceptOnce('messages.sendMedia', (forwardRequest) => {
      fixture.telegram.files.expireUploads(2);
      return forwardRequest();
    });
    await expectStoredBytes(storage, await storage.putChunk(request), request.source);
    const partIndexes = fixture.listRequests('upload.saveFilePart').map(({ filePart }) => filePart);
    expect(partIndexes).toEqual([0, 1, 2, 3, 2]);
  });

  it('stores one message when the reply is lost', async () => {
    const { storage, request } = await prepareUploadWithLostReply();
    await storage.putChunk(request);
    expect(await listNames(storage, 'data')).toEqual(['a.bin']);
  });

  it('stores one message when both the reply and the checkpoint are lost', async () => {
    const { fixture, storage, request } = await prepareUploadWithLostReply();
    await fixture.openStorage().putChunk({ ...request, checkpoint: null });
    expect(await listNames(storage, 'data')).toEqual(['a.bin']);
  });

  it('stores one message when Telegram has forgotten the random_id', async () => {
    const { fixture, storage, request } = await prepareUploadWithLostReply();
    fixture.listChannels()[0].usedRandomIds.clear();
    await storage.putChunk(request);
    expect(await listNames(storage, 'data')).toEqual(['a.bin']);
  });

  it('stores the same bytes again after they were deleted', async () => {
    const { storage, request } = prepareUpload(100);
    await storage.delete(await storage.putChunk(request));
    await expectStoredBytes(storage, await storage.putChunk(request), request.source);
  });

  it('does not trust a replayed reply that names a deleted message', async () => {
    const { fixture, storage, request } = prepareUpload(100);
    let firstReply;
    fixture.interceptOnce(
      'messages.sendMedia',
      (forwardRequest) => (firstReply = forwardRequest()),
    );
    await storage.delete(await storage.putChunk(request));
    fixture.interceptOnce('messages.sendMedia', () => firstReply);
    await expectStoredBytes(storage, await storage.putChunk(request), request.source);
  });
});

describe('Telegram downloads', () => {
  it.each([
    { offset: 1023, length: 2 },
    { offset: 128 * KIB, length: 128 * KIB },
    { offset: MIB - 1, length: 2 },
    { offset: 77, length: 2 * MIB },
  ])('aligns a read of $length bytes at offset $offset', async (range) => {
    const { storage, source, object } = await prepareDownload(MIB + 5000);
    const bytes = await storage.getChunk(object.remoteId, range);
    expect(summarizeBytes(bytes)).toEqual(summarizeBytes(await source.read(range)));
  });

  it('renews an expired file reference', async () => {
    const { fixture, storage, source, object } = await prepareDownload(100);
    await expectStoredBytes(storage, object, source);
    fixture.telegram.fileAccess.expireReferences();
    await expectStoredBytes(storage, object, source);
  });

  it('follows a file to another data centre', async () => {
    const { fixture, storage, source, object } = await prepareDownload(100);
    fixture.telegram.fileAccess.fileDcId = 4;
    await expectStoredBytes(storage, object, source);
  });

  it('reports a file that another device deleted between two reads as missing', async () => {
    const { fixture, storage, source, object } = await prepareDownload(100);
    await expectStoredBytes(storage, object, source);
    await fixture.openStorage().delete(object);
    const download = storage.getChunk(object.remoteId, { offset: 0, length: 1 });
    await expect(download).rejects.toMatchObject({ kind: 'missing' });
  });

  it('advances between flood waits within one read', async () => {
    const { fixture, storage, source, object } = await prepareDownload(512 * KIB);
    const { waitCount } = await fixture.runThroughFloodWaits('upload.getFile', 2, () =>
      expectStoredBytes(storage, object, source),
    );
    expect(waitCount).toBe(3);
  });

  it('rejects a block that is shorter than requested', async () => {
    const { fixture, storage, object } = await prepareDownload(100);
    const bytes = new Uint8Array(99);
    fixture.intercept('upload.getFile', (forwardRequest) => ({ ...forwardRequest(), bytes }));
    const download = storage.getChunk(object.remoteId, { offset: 0, length: 100 });
    await expect(download).rejects.toMatchObject({ kind: 'unreachable' });
  });
});
