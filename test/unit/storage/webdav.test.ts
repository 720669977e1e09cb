import { describe, expect, it } from 'vitest';
import { createWebDavDescriptor } from '../../../adapters/storage/webdav/descriptor';
import { startWebDavServer } from '../../../dev/servers/webdav/server';
import { GIB } from '../../../src/utils/bytes';
import { setUpInterceptedServer } from './intercepted-server';

const openConnection = setUpInterceptedServer(startWebDavServer, createWebDavDescriptor);

const COLLECTION = '<x:resourcetype><x:collection/></x:resourcetype>';
const FILE = '<x:resourcetype/><x:getcontentlength>5</x:getcontentlength>';

function formatResource(href, properties, status = '200 OK') {
  return `<x:response><x:href>${href}</x:href><x:propstat><x:prop>${properties}</x:prop>
    <x:status>HTTP/1.1 ${status}</x:status></x:propstat></x:response>`;
}

function formatMultistatus(resources) {
  return `<?xml version="1.0"?>\n<x:multistatus xmlns:x="DAV:">${resources.join('\n')}</x:multistatus>`;
}

function openWithReply(xml) {
  return openConnection(() => new Response(xml, { status: 207 })).storage;
}

describe('quota', () => {
  it('adds used and available bytes', async () => {
    const { storage, putObject } = openConnection();
    await putObject('a.jpg', 100);
    expect(await storage.quota()).toEqual({ totalBytes: 3 * GIB, usedBytes: 100 });
  });

  it.each([-1, -2, -3])('has no total when the server reports %i available bytes', async (code) => {
    const properties = `<x:quota-used-bytes>70</x:quota-used-bytes><x:quota-available-bytes>${code}</x:quota-available-bytes>`;
    const storage = openWithReply(formatMultistatus([formatResource('/', properties)]));
    expect(await storage.quota()).toEqual({ totalBytes: null, usedBytes: 70 });
  });

  it('fails an upload that exceeds it as full', async () => {
    const { server, accountId, putObject } = openConnection();
    await server.setQuota(accountId, 99);
    await expect(putObject('a.jpg', 100)).rejects.toMatchObject({ kind: 'full' });
  });
});

describe('uploads', () => {
  it('reports 0 bytes when the server answers OK but stores none', async () => {
    const { putObject } = openConnection((request) => {
      if (request.method === 'PUT') return fetch(request.url, { ...request, body: '' });
    });
    expect(await putObject('a.jpg')).toMatchObject({ sizeBytes: 0 });
  });

  it('fails when the server answers OK but creates no object', async () => {
    const { putObject } = openConnection(({ method }) =>
      method === 'PUT' ? new Response() : undefined,
    );
    await expect(putObject('a.jpg')).rejects.toThrow('did not store it');
  });

  it('creates each directory once for concurrent uploads', async () => {
    const { putObject, requests } = openConnection();
    await Promise.all(['a', 'b', 'c'].map((name) => putObject(`data/${name}`)));
    const createdPaths = requests
      .filter(({ method }) => method === 'MKCOL')
      .map(({ url }) => new URL(url).pathname);
    expect(createdPaths).toEqual(['/webdav-1/Tarn/', '/webdav-1/Tarn/data/']);
  });

  it('takes two requests for a small object in a known directory', async () => {
    const { putObject, requests } = openConnection();
    await putObject('data/a.jpg');
    requests.length = 0;
    await putObject('data/b.jpg');
    expect(requests.map(({ method }) => method)).toEqual(['PUT', 'PROPFIND']);
  });

  it('confirms a small object by HEAD where that reports its size', async () => {
    const { putObject, requests } = openConnection(({ method }) =>
      method === 'HEAD' ? new Response(null, { headers: { 'content-length': '100' } }) : undefined,
    );
    await putObject('a.jpg', 100);
    expect(requests.slice(-2).map(({ method }) => method)).toEqual(['PUT', 'HEAD']);
  });

  it('sends no more HEAD requests to a server that refuses them', async () => {
    const refusal = { status: 405, headers: { 'content-length': '0' } };
    const { putObject, requests } = openConnection(({ method }) =>
      method === 'HEAD' ? new Response(null, refusal) : undefined,
    );
    await putObject('a.jpg');
    await putObject('b.jpg');
    expect(requests.filter(({ method }) => method === 'HEAD')).toHaveLength(1);
  });

  it('confirms by PROPFIND when the server closes the connection on HEAD', async () => {
    const { putObject } = openConnection(({ method }) => {
      if (method === 'HEAD') throw new TypeError('fetch failed');
    });
    expect(await putObject('a.jpg', 100)).toMatchObject({ sizeBytes: 100 });
  });

  it('recreates a directory that was removed on the server', async () => {
    const { server, putObject, listStoredPaths } = openConnection();
    await putObject('data/a.jpg');
    await server.reset();
    await putObject('data/b.jpg');
    expect(await listStoredPaths()).toEqual(['data/b.jpg']);
  });

  it('recreates a removed directory on a server that reports it with status 500', async () => {
    const { server, putObject, listStoredPaths } = openConnection(async (request) => {
      if (request.method !== 'PUT') return;
      const response = await fetch(request.url, request);
      return response.ok ? response : new Response(null, { status: 500 });
    });
    await putObject('data/a.jpg');
    await server.reset();
    await putObject('data/b.jpg');
    expect(await listStoredPaths()).toEqual(['data/b.jpg']);
  });

  it('reports a locked resource as throttled', async () => {
    const { putObject } = openConnection(() => new Response(null, { status: 423 }));
    await expect(putObject('a.jpg')).rejects.toMatchObject({ kind: 'throttled' });
  });
});

describe('listings', () => {
  const manyResources = Array.from({ length: 200 }, (_, index) =>
    formatResource(`/Tarn/${index}`, FILE),
  );

  it.each(['NFC', 'NFD'])(
    'gives the same remoteId as putChunk when the server lists names in %s',
    async (form) => {
      const { remoteId } = await openConnection().putObject('cafe\u0301.jpg');
      const href = encodeURI('/Tarn/café.jpg'.normalize(form));
      const storage = openWithReply(formatMultistatus([formatResource(href, FILE)]));
      expect((await storage.list('')).objects).toMatchObject([{ remoteId }]);
    },
  );

  it("reads full URLs under a reverse proxy's own prefix", async () => {
    const base = 'http://backend.example/internal/Tarn';
    const storage = openWithReply(
      formatMultistatus([
        formatResource(`${base}/a%20b.jpg`, FILE),
        formatResource(`${base}/`, COLLECTION),
        formatResource(`${base}/data/`, COLLECTION),
      ]),
    );
    expect(await storage.list('')).toMatchObject({
      objects: [{ name: 'a b.jpg' }],
      directoryNames: ['data'],
    });
  });

  it('reads every entry of a long reply', async () => {
    const { objects } = await openWithReply(formatMultistatus(manyResources)).list('');
    expect(objects).toHaveLength(200);
  });

  it('rejects a reply that is cut off between two entries', async () => {
    const storage = openWithReply(formatMultistatus(manyResources).replace('</x:multistatus>', ''));
    await expect(storage.list('')).rejects.toMatchObject({ kind: 'unreachable' });
  });

  it('takes a 404 inside the reply as absence', async () => {
    const storage = openWithReply(
      formatMultistatus([formatResource('/Tarn/a.jpg', '', '404 Not Found')]),
    );
    expect(await storage.stat('a.jpg')).toBeNull();
  });

  it('reads the size of an object that the server is still processing', async () => {
    const storage = openWithReply(
      formatMultistatus([formatResource('/Tarn/a.jpg', FILE, '425 TOO EARLY')]),
    );
    expect(await storage.stat('a.jpg')).toMatchObject({ sizeBytes: 5 });
  });

  it('does not take a 500 inside the reply as absence', async () => {
    const storage = openWithReply(
      formatMultistatus([formatResource('/Tarn/a.jpg', '', '500 Error')]),
    );
    await expect(storage.stat('a.jpg')).rejects.toMatchObject({ kind: 'unreachable' });
  });

  it('answers concurrent stats in a small directory from one request', async () => {
    const { storage, putObject, requests } = openConnection();
    const objects = await Promise.all(['a', 'b', 'c'].map((name) => putObject(name)));
    await storage.list('');
    requests.length = 0;
    expect(await Promise.all(objects.map(({ remoteId }) => storage.stat(remoteId)))).toEqual(
      objects,
    );
    expect(requests).toHaveLength(1);
  });
});

describe('connection errors', () => {
  it("reports a wrong password in the server's words, after one attempt", async () => {
    const { storage, requests } = openConnection(undefined, { password: 'wrong' });
    await expect(storage.quota()).rejects.toMatchObject({
      kind: 'auth',
      providerMessage: 'The user name or password is incorrect.',
    });
    expect(requests).toHaveLength(1);
  });

  it('says that a wrong URL has no WebDAV server', async () => {
    const { putObject } = openConnection(undefined, {
      url: `${openConnection().server.origin}/typo`,
    });
    await expect(putObject('a.jpg')).rejects.toMatchObject({ reason: 'notWebDav' });
  });

  it('names an unsupported Digest variant', async () => {
    const headers = { 'www-authenticate': 'Digest realm="dav", nonce="1", qop="auth-int"' };
    const { storage } = openConnection(() => new Response(null, { status: 401, headers }));
    await expect(storage.quota()).rejects.toThrow('Digest');
  });
});
