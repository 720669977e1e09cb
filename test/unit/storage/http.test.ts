import { afterEach, describe, expect, it, vi } from 'vitest';
import { z } from 'zod';
import { sendRequest } from '../../../adapters/storage/common/http';
import { createHttpError } from '../../../adapters/storage/common/http-errors';
import { getRangeBytes, parseXml } from '../../../adapters/storage/common/replies';
import { sleep } from '../../../src/utils/async';
import { MIB } from '../../../src/utils/bytes';

const REQUEST = {
  method: 'GET',
  url: 'https://storage.example/file?token=secret',
  headers: { Authorization: 'Bearer secret' },
};

function createFetchMock(...responses) {
  return vi.fn(async () => responses.shift());
}

function receiveResponse(body, init = {}, request = {}) {
  return sendRequest(createFetchMock(new Response(body, init)), { ...REQUEST, ...request });
}

function createSlowFetch(delayMs) {
  return (_url, { signal }) => sleep(delayMs, signal).then(() => new Response());
}

afterEach(() => vi.useRealTimers());

describe('sendRequest', () => {
  it('turns off cookies, caching, compression and automatic redirects', async () => {
    const fetch = createFetchMock(new Response());
    await sendRequest(fetch, REQUEST);
    expect(fetch.mock.calls[0][1]).toMatchObject({
      credentials: 'omit',
      redirect: 'manual',
      headers: { 'cache-control': 'no-store', 'accept-encoding': 'identity' },
    });
  });

  it('reports a network error as unreachable, without the query string', async () => {
    const fetch = () => Promise.reject(new TypeError(`Cannot load ${REQUEST.url}`));
    await expect(sendRequest(fetch, REQUEST)).rejects.toMatchObject({
      kind: 'unreachable',
      message: expect.not.stringContaining('secret'),
    });
  });

  it('gives an untrusted certificate as the reason', async () => {
    const fetch = () => Promise.reject(new Error('Trust anchor for certification path not found.'));
    await expect(sendRequest(fetch, REQUEST)).rejects.toMatchObject({
      reason: 'certificateUntrusted',
    });
  });

  it('reports a body that ends before its Content-Length as unreachable', async () => {
    const response = receiveResponse(new Uint8Array(4), { headers: { 'content-length': '10' } });
    await expect(response).rejects.toMatchObject({ kind: 'unreachable' });
  });

  it('aborts the request once a server that ignores Range has sent the range', async () => {
    const init = { headers: { 'content-length': '1000' } };
    const fetch = createFetchMock(new Response(new Uint8Array(10), init));
    await sendRequest(fetch, { ...REQUEST, range: { offset: 0, length: 5 } });
    expect(fetch.mock.calls[0][1].signal.aborted).toBe(true);
  });

  it('refuses a reply above 32 MB', async () => {
    const endlessBody = new ReadableStream({
      pull: (controller) => controller.enqueue(new Uint8Array(MIB)),
    });
    await expect(receiveResponse(endlessBody)).rejects.toThrow('exceeds 32 MB');
  });

  it('rejects with AbortError when the caller aborts', async () => {
    const controller = new AbortController();
    const response = sendRequest(createSlowFetch(1000), { ...REQUEST, signal: controller.signal });
    controller.abort();
    await expect(response).rejects.toMatchObject({ name: 'AbortError' });
  });
});

describe('timeout', () => {
  async function settleRequest(fetch, request) {
    vi.useFakeTimers();
    const outcome = sendRequest(fetch, request).catch((error) => error);
    await vi.runAllTimersAsync();
    return outcome;
  }

  it('fails a small request after two minutes without a response', async () => {
    expect(await settleRequest(createSlowFetch(120_000), REQUEST)).toMatchObject({
      kind: 'unreachable',
    });
  });

  it('lets a 5 MiB upload take two minutes', async () => {
    const request = { ...REQUEST, method: 'PUT', body: new Uint8Array(5 * MIB) };
    expect(await settleRequest(createSlowFetch(120_000), request)).toMatchObject({ status: 200 });
  });

  function createStreamingFetch(blocks, intervalMs) {
    async function* streamBlocks(signal) {
      for (const block of blocks) {
        yield block;
        await sleep(intervalMs, signal);
      }
    }
    return async (_url, { signal }) => new Response(ReadableStream.from(streamBlocks(signal)));
  }

  it('fails a response whose body stalls for two minutes, however much has arrived', async () => {
    const fetch = createStreamingFetch([new Uint8Array(4 * MIB)], 120_000);
    expect(await settleRequest(fetch, REQUEST)).toMatchObject({ kind: 'unreachable' });
  });

  it('lets a slow body take five minutes while it keeps arriving', async () => {
    const fetch = createStreamingFetch(Array(15).fill(new Uint8Array(100)), 20_000);
    expect(await settleRequest(fetch, REQUEST)).toMatchObject({ receivedBytes: 1500 });
  });
});

describe('redirects', () => {
  it('keeps the method, body and Authorization on the same host', async () => {
    const fetch = createFetchMock(
      Response.redirect('https://storage.example/moved', 301),
      new Response(),
    );
    await sendRequest(fetch, { ...REQUEST, method: 'PROPFIND', body: '<propfind/>' });
    expect(fetch.mock.calls[1]).toMatchObject([
      'https://storage.example/moved',
      { method: 'PROPFIND', body: '<propfind/>', headers: { authorization: 'Bearer secret' } },
    ]);
  });

  it('drops Authorization on another host', async () => {
    const fetch = createFetchMock(Response.redirect('https://cdn.example/file'), new Response());
    await sendRequest(fetch, REQUEST);
    expect(fetch.mock.calls[1][1].headers).not.toHaveProperty('authorization');
  });

  it('refuses a downgrade to http', async () => {
    const fetch = createFetchMock(Response.redirect('http://storage.example/file'));
    await expect(sendRequest(fetch, REQUEST)).rejects.toMatchObject({ kind: 'refused' });
  });

  it('sends no upload to the host that a plain-http redirect names', async () => {
    const fetch = createFetchMock(Response.redirect('http://portal.example/', 307));
    const request = { method: 'PUT', url: 'http://nas.example/file', body: 'photo' };
    await expect(sendRequest(fetch, request)).rejects.toMatchObject({ kind: 'unreachable' });
    expect(fetch).toHaveBeenCalledOnce();
  });

  it.each([401, 404])('reports a %i from another host as unreachable', async (status) => {
    const fetch = createFetchMock(
      Response.redirect('https://portal.example/'),
      new Response(null, { status }),
    );
    await expect(sendRequest(fetch, REQUEST)).rejects.toMatchObject({ kind: 'unreachable' });
  });

  it('stops a redirect loop', async () => {
    const fetch = async () => Response.redirect(REQUEST.url);
    await expect(sendRequest(fetch, REQUEST)).rejects.toThrow('too many times');
  });
});

describe('replies', () => {
  const range = { offset: 2, length: 3 };

  it('slices the body of a server that ignores Range', async () => {
    const body = ReadableStream.from([
      Uint8Array.of(0),
      Uint8Array.of(1, 2, 3),
      Uint8Array.of(4, 5),
    ]);
    expect([...getRangeBytes(await receiveResponse(body, {}, { range }), range)]).toEqual([
      2, 3, 4,
    ]);
  });

  it.each([
    ['another offset', 'bytes 0-2/10', 3],
    ['too few bytes', 'bytes 2-3/10', 2],
  ])('rejects a partial response with %s', async (_description, contentRange, length) => {
    const init = { status: 206, headers: { 'content-range': contentRange } };
    const response = await receiveResponse(new Uint8Array(length), init, { range });
    expect(() => getRangeBytes(response, range)).toThrow('unexpected reply');
  });

  it('rejects truncated XML', async () => {
    const response = await receiveResponse('<list><key>a</key>');
    expect(() => parseXml(response, z.object({}))).toThrow('unexpected reply');
  });

  it.each([
    { 'retry-after': '90' },
    { 'retry-after': 'Fri, 01 Jan 2021 00:01:30 GMT', date: 'Fri, 01 Jan 2021 00:00:00 GMT' },
  ])('reads the delay from the headers %j', async (headers) => {
    const response = await receiveResponse(null, { status: 429, headers });
    expect(createHttpError(response)).toMatchObject({ kind: 'throttled', retryAfterMs: 90_000 });
  });
});
