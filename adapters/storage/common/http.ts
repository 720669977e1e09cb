import { StorageError, type ByteRange } from '../../../src/ports/storage';
import { onAbort, throwIfAborted } from '../../../src/utils/async';
import { KIB, MIB } from '../../../src/utils/bytes';
import { isHtmlPage, redactUrls } from './http-errors';
import { joinBytes } from './join-bytes';

export type Fetch = (url: string, init: RequestInit) => Promise<Response>;

export interface HttpRequest {
  method: string;
  url: string;
  headers?: Record<string, string>;
  /** `Content-Type` defaults to `application/octet-stream`. */
  body?: Uint8Array | string;
  /** Sends a `Range` header. Pass the response to `getRangeBytes`. */
  range?: ByteRange;
  /** Returns HTML pages to the caller, for a server whose own status pages are HTML. */
  acceptsHtml?: boolean;
  signal?: AbortSignal;
}

export interface HttpResponse {
  status: number;
  headers: Headers;
  body: Uint8Array;
  /** Exceeds the length of `body` when the server ignored `Range` and the body was sliced. */
  receivedBytes: number;
}

const MAX_REPLY_BYTES = 32 * MIB;
const MAX_REDIRECT_COUNT = 5;
const BASE_TIMEOUT_MS = 30_000;
/** The slowest transfer that still finishes. Concurrent requests share a link, so it is low. */
const MIN_BYTES_PER_SECOND = 8 * KIB;
const REDIRECT_STATUSES = [301, 302, 303, 307, 308];
/** A proxy reports these as HTML on the provider's behalf. */
const PROXY_STATUSES = [413, 429];
/** These would sign an account out or mark a replica missing, so only its own host may report them. */
const AUTHORITATIVE_STATUSES = [401, 403, 404, 410];
/** `fetch` reports a TLS failure only as the system's text. */
const CERTIFICATE_ERROR_PATTERN = /certifica|CertPath/i;

/**
 * Sends one request and reads its whole response. Rejects with `AbortError` when `signal` aborts,
 * and as `unreachable` on a network error, a timeout or a captive portal's page. Every other
 * status is returned, 5xx included: `createHttpError` maps those that the caller does not handle.
 */
export async function sendRequest(fetch: Fetch, request: HttpRequest): Promise<HttpResponse> {
  const headers = buildHeaders(request);
  let url = request.url;
  let hasLeftHost = false;

  for (let redirectCount = 0; redirectCount <= MAX_REDIRECT_COUNT; redirectCount++) {
    const response = await fetchWithTimeout(fetch, { ...request, url, headers: { ...headers } });
    const location = response.headers.get('location');
    if (location === null || !REDIRECT_STATUSES.includes(response.status)) {
      if (isIntercepted(request, response, hasLeftHost)) throw createInterceptionError(request);
      return response;
    }

    const source = new URL(url);
    const target = resolveRedirectTarget(location, source);
    if (!isSameHost(source, target)) {
      // Anyone on the network can forge a redirect over plain HTTP, to collect the request body.
      const isDelegation = source.protocol === 'https:' && response.status >= 307;
      if (!isDelegation && !['GET', 'HEAD'].includes(request.method)) {
        throw createInterceptionError(request);
      }
      delete headers.authorization;
      hasLeftHost = true;
    }
    url = target.href;
  }
  throw new StorageError('unreachable', 'The server redirected too many times.');
}

function buildHeaders({ headers = {}, body, range }: HttpRequest): Record<string, string> {
  return {
    'cache-control': 'no-store',
    'accept-encoding': 'identity',
    ...(body !== undefined && { 'content-type': 'application/octet-stream' }),
    ...(range && { range: `bytes=${range.offset}-${range.offset + range.length - 1}` }),
    ...Object.fromEntries(
      Object.entries(headers).map(([name, value]) => [name.toLowerCase(), value]),
    ),
  };
}

function resolveRedirectTarget(location: string, source: URL): URL {
  let target: URL;
  try {
    target = new URL(location, source);
  } catch {
    throw new StorageError('unreachable', 'The server redirected to an invalid address.');
  }
  if (target.protocol !== 'https:' && target.protocol !== source.protocol) {
    throw new StorageError('refused', 'The server redirected to an unencrypted address.', {
      reason: 'redirectUnencrypted',
    });
  }
  return target;
}

function isSameHost(source: URL, target: URL): boolean {
  const isUpgradeToHttps =
    source.hostname === target.hostname && source.protocol !== target.protocol;
  return isUpgradeToHttps || source.origin === target.origin;
}

function isIntercepted(
  request: HttpRequest,
  response: HttpResponse,
  hasLeftHost: boolean,
): boolean {
  if (hasLeftHost && AUTHORITATIVE_STATUSES.includes(response.status)) return true;
  if (!hasLeftHost && request.acceptsHtml) return false;
  return isHtmlPage(response) && !PROXY_STATUSES.includes(response.status);
}

function createInterceptionError({ url }: HttpRequest): StorageError {
  return new StorageError('unreachable', `A web page answered in place of ${new URL(url).host}.`, {
    reason: 'webPageAnswered',
  });
}

async function fetchWithTimeout(fetch: Fetch, request: HttpRequest): Promise<HttpResponse> {
  const { method, url, headers, body, range, signal } = request;
  throwIfAborted(signal);
  const controller = new AbortController();
  const unsubscribe = onAbort(signal, () => controller.abort());
  const timeout = startTimeout(() => controller.abort());
  timeout.extend(body?.length ?? 0);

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
    // A server that ignores `Range` sends the whole object with status 200.
    const slice = response.status === 200 ? range : undefined;
    const maxBytes = Math.max(MAX_REPLY_BYTES, range?.length ?? 0);
    const content = await readBody(response, { slice, maxBytes, onBytes: timeout.extend });
    return { status: response.status, headers: response.headers, ...content };
  } catch (error) {
    throwIfAborted(signal);
    if (error instanceof StorageError) throw error;
    const cause = controller.signal.aborted ? 'timed out' : redactUrls(getMessage(error));
    throw new StorageError('unreachable', `No response from ${new URL(url).host} (${cause}).`, {
      reason: CERTIFICATE_ERROR_PATTERN.test(cause) ? 'certificateUntrusted' : undefined,
    });
  } finally {
    timeout.cancel();
    unsubscribe();
  }
}

function getMessage(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}

/** Expires after `BASE_TIMEOUT_MS`, plus the transfer time of every byte passed to `extend`. */
function startTimeout(onExpire: () => void) {
  let extensionMs = 0;
  let timer = setTimeout(checkExpiry, BASE_TIMEOUT_MS);
  function checkExpiry() {
    if (extensionMs === 0) return onExpire();
    timer = setTimeout(checkExpiry, extensionMs);
    extensionMs = 0;
  }
  return {
    extend(byteCount: number) {
      extensionMs += (byteCount / MIN_BYTES_PER_SECOND) * 1000;
    },
    cancel: () => clearTimeout(timer),
  };
}

interface BodyOptions {
  /** Keeps only this range of the body, and stops reading at its end. */
  slice: ByteRange | undefined;
  maxBytes: number;
  onBytes: (byteCount: number) => void;
}

async function readBody(response: Response, options: BodyOptions) {
  const { slice = { offset: 0, length: Infinity }, maxBytes, onBytes } = options;
  const sliceEnd = slice.offset + slice.length;
  const reader = response.body?.getReader();
  const blocks: Uint8Array[] = [];
  let receivedBytes = 0;

  while (reader) {
    const { done, value } = await reader.read();
    if (done) break;
    const block = value.subarray(
      Math.max(0, slice.offset - receivedBytes),
      sliceEnd - receivedBytes,
    );
    if (block.length > 0) blocks.push(block);
    receivedBytes += value.length;
    onBytes(value.length);
    if (receivedBytes > sliceEnd) {
      await reader.cancel();
      break;
    }
    if (receivedBytes - slice.offset > maxBytes) {
      await reader.cancel();
      throw new StorageError('refused', `The server's reply exceeds ${maxBytes / MIB} MB.`);
    }
  }
  return { body: joinBytes(blocks), receivedBytes };
}
