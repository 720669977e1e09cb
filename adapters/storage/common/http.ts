import { StorageError, type ByteRange } from '../../../src/ports/storage';
import { fetchWithTimeout } from './fetch-with-timeout';
import { isHtmlPage } from './http-errors';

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

const MAX_REDIRECT_COUNT = 5;
const REDIRECT_STATUSES = [301, 302, 303, 307, 308];
/** A proxy reports these as HTML on the provider's behalf. */
const PROXY_STATUSES = [413, 429];
/** These would sign an account out or mark a replica missing, so only its own host may report them. */
const AUTHORITATIVE_STATUSES = [401, 403, 404, 410];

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
