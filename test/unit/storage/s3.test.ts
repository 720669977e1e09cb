import { afterEach, describe, expect, it, vi } from 'vitest';
import { getBucketUrl } from '../../../adapters/storage/s3/bucket-url';
import { createS3Descriptor } from '../../../adapters/storage/s3/descriptor';
import { startS3Server } from '../../../dev/servers/s3/server';
import { MIB } from '../../../src/utils/bytes';
import { createRandomSource } from '../../contract/storage-fixture';
import { setUpInterceptedServer } from './intercepted-server';

const DAY_MS = 24 * 60 * 60 * 1000;
const MULTIPART_BYTES = 5 * MIB + 1;

const openConnection = setUpInterceptedServer(startS3Server, createS3Descriptor);

function createErrorResponse(status, code, message = code, headers = {}) {
  return new Response(`<Error><Code>${code}</Code><Message>${message}</Message></Error>`, {
    status,
    headers,
  });
}

function advanceClock(dayCount) {
  vi.useFakeTimers({ toFake: ['Date'], now: Date.now() + dayCount * DAY_MS });
}

afterEach(() => vi.useRealTimers());

describe('getBucketUrl', () => {
  it.each([
    ['https://s3.eu-west-1.amazonaws.com', 'photos', 'https://photos.s3.eu-west-1.amazonaws.com'],
    ['https://s3.amazonaws.com', 'my.photos', 'https://s3.amazonaws.com/my.photos'],
    ['https://photos.s3.amazonaws.com', 'photos', 'https://photos.s3.amazonaws.com'],
    ['http://nas.example:9000', 'nas', 'http://nas.example:9000/nas'],
    ['https://r2.example/photos', 'photos', 'https://r2.example/photos'],
  ])('combines %s and %s into %s', (endpoint, bucket, expectedUrl) => {
    expect(getBucketUrl({ endpoint, bucket })).toBe(expectedUrl);
  });
});

describe('errors', () => {
  it('reports a wrong secret as auth', async () => {
    const { storage } = openConnection(undefined, { secretAccessKey: 'wrong' });
    await expect(storage.quota()).rejects.toMatchObject({ kind: 'auth' });
  });

  it('does not take a missing bucket for a missing object', async () => {
    const { storage } = openConnection(undefined, { bucket: 'typo' });
    await expect(storage.stat('a.jpg')).rejects.toMatchObject({
      kind: 'refused',
      providerMessage: 'The specified bucket does not exist.',
    });
  });

  it("reports Backblaze's storage cap as full", async () => {
    const { putObject } = openConnection(() =>
      createErrorResponse(403, 'AccessDenied', 'Cannot upload files, storage cap exceeded.'),
    );
    await expect(putObject('a.jpg')).rejects.toMatchObject({ kind: 'full' });
  });

  it.each([
    'Cannot download file, download bandwidth or transaction (Class B) cap exceeded.',
    'Transaction cap exceeded.',
  ])("reports Backblaze's daily cap as throttled: %s", async (message) => {
    const { storage } = openConnection(() => createErrorResponse(403, 'AccessDenied', message));
    await expect(storage.stat('a.jpg')).rejects.toMatchObject({ kind: 'throttled' });
  });

  it("reports Wasabi's storage quota as full", async () => {
    const { putObject } = openConnection(() => createErrorResponse(400, 'StorageQuotaExceeded'));
    await expect(putObject('a.jpg')).rejects.toMatchObject({ kind: 'full' });
  });

  it("signs with the server's time after a clock skew error", async () => {
    const headers = { date: 'Fri, 01 Jan 2021 12:00:00 GMT' };
    const { storage, requests } = openConnection(() =>
      createErrorResponse(403, 'RequestTimeTooSkewed', 'Skewed', headers),
    );
    await expect(storage.quota()).rejects.toMatchObject({ kind: 'unreachable' });
    expect(requests[1].headers['x-amz-date']).toMatch(/^20210101T12/);
  });

  it('fails an upload whose completion answers 200 with an error', async () => {
    const { putObject } = openConnection(({ method, url }) => {
      if (method === 'POST' && url.includes('uploadId='))
        return createErrorResponse(200, 'InternalError');
    });
    await expect(putObject('a.mp4', MULTIPART_BYTES)).rejects.toMatchObject({
      kind: 'unreachable',
      providerMessage: 'InternalError',
    });
  });
});

describe('upload confirmation', () => {
  it('reports 0 bytes and no hash when the server answers OK but stores none', async () => {
    const { putObject } = openConnection((request) => {
      if (request.method === 'PUT') return fetch(request.url, { ...request, body: '' });
    });
    expect(await putObject('a.jpg')).toMatchObject({ sizeBytes: 0, hash: null });
  });

  it("gives no hash when a part's ETag is not its MD5", async () => {
    const { putObject } = openConnection(async (request) => {
      if (!request.url.includes('partNumber=2')) return;
      await fetch(request.url, request);
      return new Response(null, { headers: { etag: '"encrypted"' } });
    });
    expect(await putObject('a.mp4', MULTIPART_BYTES)).toMatchObject({
      sizeBytes: MULTIPART_BYTES,
      hash: null,
    });
  });

  it('reports another hash once the object is damaged', async () => {
    const { storage, server, accountId, putObject } = openConnection();
    const { hash } = await putObject('a.jpg');
    await server.corruptObject(accountId, 'a.jpg');
    expect((await storage.stat('a.jpg')).hash).not.toBe(hash);
  });
});

describe('unfinished multipart uploads', () => {
  it.each([
    { ageDays: 2, expectedAbortCount: 0 },
    { ageDays: 31, expectedAbortCount: 1 },
  ])(
    'aborts $expectedAbortCount at the age of $ageDays days',
    async ({ ageDays, expectedAbortCount }) => {
      const upload = openConnection().storage.putChunk({
        path: 'old.mp4',
        source: createRandomSource(MULTIPART_BYTES),
        onCheckpoint: () => Promise.reject(new Error('Killed')),
      });
      await expect(upload).rejects.toThrow('Killed');
      advanceClock(ageDays);

      const { putObject, requests } = openConnection();
      await putObject('new.mp4', MULTIPART_BYTES);

      expect(requests.filter(({ method }) => method === 'DELETE')).toHaveLength(expectedAbortCount);
    },
  );
});

describe('links', () => {
  async function createLink() {
    const connection = openConnection();
    const { remoteId } = await connection.putObject('Q&A + notes.txt');
    return { ...connection, ...(await connection.links.createLink(remoteId, 'Zoë "1".txt')) };
  }

  it("downloads under the file's own name", async () => {
    const response = await fetch((await createLink()).url);
    expect(response.headers.get('content-disposition')).toBe(
      "attachment; filename*=UTF-8''Zo%C3%AB%20%221%22.txt",
    );
  });

  it('is refused without its signature', async () => {
    const { url } = await createLink();
    expect((await fetch(url.split('?')[0])).status).toBe(403);
  });

  it('is refused after seven days', async () => {
    const { url } = await createLink();
    advanceClock(8);
    expect((await fetch(url)).status).toBe(403);
  });

  it("deletes an expired link's object when the next link is created", async () => {
    const { listStoredPaths } = await createLink();
    const linkPath = (await listStoredPaths()).find((path) => path.startsWith('links/'));
    expect(linkPath).toBeDefined();
    advanceClock(8);
    await createLink();
    expect(await listStoredPaths()).not.toContain(linkPath);
  });
});
