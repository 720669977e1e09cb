import { StorageError, type ByteRange } from '../../../src/ports/storage';
import { throwIfAborted, withChildController } from '../../../src/utils/async';
import { KIB, MIB } from '../../../src/utils/bytes';
import type { Fetch, HttpRequest, HttpResponse } from './http';
import { redactUrls } from './http-errors';
import { joinBytes } from './join-bytes';

const MAX_REPLY_BYTES = 32 * MIB;
const BASE_TIMEOUT_MS = 30_000;
/** The slowest upload that still finishes. Concurrent requests share a link, so it is low. */
const MIN_BYTES_PER_SECOND = 8 * KIB;
/** `fetch` reports a TLS failure only as the system's text. */
const CERTIFICATE_ERROR_PATTERN = /certifica|CertPath/i;

/** Sends one request, follows no redirect, and reads the whole response. */
export function fetchWithTimeout(fetch: Fetch, request: HttpRequest): Promise<HttpResponse> {
  return withChildController(request.signal, (controller) =>
    fetchResponse(fetch, request, controller),
  );
}

async function fetchResponse(
  fetch: Fetch,
  { method, url, headers, body, range, signal }: HttpRequest,
  controller: AbortController,
): Promise<HttpResponse> {
  throwIfAborted(signal);
  const abortRequest = () => controller.abort();
  // `fetch` reports no upload progress, so the wait for the headers scales with the body.
  const uploadMs = ((body?.length ?? 0) / MIN_BYTES_PER_SECOND) * 1000;
  const headersTimer = setTimeout(abortRequest, BASE_TIMEOUT_MS + uploadMs);

  try {
    const response = await fetch(url, {
      method,
      headers,
      body: body as BodyInit | undefined,
      signal: controller.signal,
      // The device's cookie jar is shared, so a session cookie could override another account's login.
      credentials: 'omit',
      cache: 'no-store',
      redirect: 'manual',
    });
    clearTimeout(headersTimer);
    const content = await readBody(response, range, abortRequest);
    const result = { status: response.status, headers: response.headers, ...content };
    if (method !== 'HEAD' && !controller.signal.aborted) assertBodyComplete(result);
    return result;
  } catch (error) {
    throwIfAborted(signal);
    if (error instanceof StorageError) throw error;
    const cause = controller.signal.aborted ? 'timed out' : redactUrls(String(error));
    throw new StorageError('unreachable', `No response from ${new URL(url).host} (${cause}).`, {
      reason: CERTIFICATE_ERROR_PATTERN.test(cause) ? 'certificateUntrusted' : undefined,
    });
  } finally {
    clearTimeout(headersTimer);
  }
}

/** Stops early through `abortRequest`: on iOS, cancelling the stream leaves the download running. */
async function readBody(
  response: Response,
  range: ByteRange | undefined,
  abortRequest: () => void,
) {
  // A server that ignores `Range` sends the whole object with status 200.
  const slice = response.status === 200 && range ? range : { offset: 0, length: Infinity };
  const sliceEnd = slice.offset + slice.length;
  const maxBytes = Math.max(MAX_REPLY_BYTES, range?.length ?? 0);
  const reader = response.body?.getReader();
  const blocks: Uint8Array[] = [];
  let receivedBytes = 0;
  let receivedBytesAtLastCheck = 0;
  const stallTimer = setInterval(() => {
    if (receivedBytes === receivedBytesAtLastCheck) abortRequest();
    receivedBytesAtLastCheck = receivedBytes;
  }, BASE_TIMEOUT_MS);

  try {
    while (reader && receivedBytes <= sliceEnd) {
      const { done, value } = await reader.read();
      if (done) break;
      const block = value.subarray(
        Math.max(0, slice.offset - receivedBytes),
        sliceEnd - receivedBytes,
      );
      if (block.length > 0) blocks.push(block);
      receivedBytes += value.length;
      if (Math.min(receivedBytes, sliceEnd) - slice.offset > maxBytes) {
        abortRequest();
        throw new StorageError('refused', `The server's reply exceeds ${maxBytes / MIB} MB.`);
      }
    }
  } finally {
    clearInterval(stallTimer);
  }
  if (receivedBytes > sliceEnd) abortRequest();
  return { body: joinBytes(blocks), receivedBytes };
}

/** On Android, a connection that drops before the first read ends the body without an error. */
function assertBodyComplete({ headers, receivedBytes }: HttpResponse): void {
  const expectedBytes = Number(headers.get('content-length'));
  if (receivedBytes < expectedBytes && !headers.has('content-encoding')) {
    throw new StorageError(
      'unreachable',
      `The body ended after ${receivedBytes} of ${expectedBytes} bytes.`,
    );
  }
}
