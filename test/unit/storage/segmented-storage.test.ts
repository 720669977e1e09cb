import { describe, expect, it } from 'vitest';
import { createWebDavDescriptor } from '../../../adapters/storage/webdav/descriptor';
import { startWebDavServer } from '../../../dev/servers/webdav/server';
import { MIB } from '../../../src/utils/bytes';
import { createRandomSource, summarizeBytes } from '../../contract/storage-fixture';
import { setUpInterceptedServer } from './intercepted-server';

const openConnection = setUpInterceptedServer(startWebDavServer, createWebDavDescriptor);
const SMALL_SEGMENTS = { segmentBytes: '100' };

describe('segment layout', () => {
  it('keeps the plain name for a chunk that fits one segment', async () => {
    const { putObject, listStoredPaths } = openConnection(undefined, SMALL_SEGMENTS);
    await putObject('data/a.jpg', 100);
    expect(await listStoredPaths()).toEqual(['data/a.jpg']);
  });

  it('stores a larger chunk as numbered objects in the same directory', async () => {
    const { putObject, listStoredPaths } = openConnection(undefined, SMALL_SEGMENTS);
    await putObject('data/a.mp4', 150);
    expect(await listStoredPaths()).toEqual([
      'data/a.mp4.0001-100-150.tarnpart',
      'data/a.mp4.0002-100-150.tarnpart',
    ]);
  });

  it('reports a short size when the server stored a segment empty', async () => {
    const { putObject } = openConnection((request) => {
      if (request.method === 'PUT' && request.url.includes('.0002-'))
        return fetch(request.url, { ...request, body: '' });
    }, SMALL_SEGMENTS);
    expect(await putObject('a.mp4', 250)).toMatchObject({ sizeBytes: 150 });
  });
});

describe('a chunk with a lost segment', () => {
  async function createIncompleteChunk() {
    const connection = openConnection(undefined, SMALL_SEGMENTS);
    const { remoteId } = await connection.putObject('a.mp4', 250);
    await connection.server.deleteObject(connection.accountId, 'a.mp4.0001-100-250.tarnpart');
    return { ...connection, remoteId };
  }

  it('has a short size in stat', async () => {
    const { storage, remoteId } = await createIncompleteChunk();
    expect(await storage.stat(remoteId)).toMatchObject({ sizeBytes: 150 });
  });

  it('is listed under its remoteId', async () => {
    const { storage, remoteId } = await createIncompleteChunk();
    expect((await storage.list('')).objects).toMatchObject([{ remoteId, sizeBytes: 150 }]);
  });

  it('is missing when read', async () => {
    const { storage, remoteId } = await createIncompleteChunk();
    await expect(storage.getChunk(remoteId, { offset: 0, length: 250 })).rejects.toMatchObject({
      kind: 'missing',
    });
  });

  it('leaves nothing when deleted', async () => {
    const { storage, remoteId, listStoredPaths } = await createIncompleteChunk();
    await storage.delete({ remoteId });
    expect(await listStoredPaths()).toEqual([]);
  });
});

describe('a proxy that limits request bodies', () => {
  const createBodyLimit = (maxBytes) => (request) => {
    if (request.body?.length > maxBytes) {
      return new Response('<html>Too large</html>', {
        status: 413,
        headers: { 'content-type': 'text/html' },
      });
    }
  };

  it('gets smaller segments until the upload fits', async () => {
    const { storage } = openConnection(createBodyLimit(1_000_000));
    const source = createRandomSource(3 * MIB);
    const { remoteId } = await storage.putChunk({ path: 'a.mp4', source });
    const bytes = await storage.getChunk(remoteId, { offset: 0, length: source.sizeBytes });
    expect(summarizeBytes(bytes)).toEqual(summarizeBytes(source.bytes));
  });

  it('gets no oversized body after a restart', async () => {
    const first = openConnection(createBodyLimit(MIB));
    await first.putObject('a.mp4', 2 * MIB);
    const second = openConnection(createBodyLimit(MIB), first.savedCredentials);
    await second.putObject('b.mp4', 2 * MIB);
    const uploads = second.requests.filter(({ method }) => method === 'PUT');
    expect(uploads.map(({ body }) => body.length)).toEqual([MIB, MIB]);
  });

  it('fails the upload as tooLarge when the smallest segment does not fit', async () => {
    const { putObject } = openConnection(createBodyLimit(1000));
    await expect(putObject('a.mp4', MIB)).rejects.toMatchObject({ kind: 'tooLarge' });
  });
});
