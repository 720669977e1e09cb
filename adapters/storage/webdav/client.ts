import type { CryptoPrimitives } from '../../../src/ports/crypto';
import type { WebDavCredentials } from '../../../src/ports/providers';
import { sendRequest, type Fetch, type HttpRequest, type HttpResponse } from '../common/http';
import { getErrorKind, isHtmlPage } from '../common/http-errors';
import { encodePath, joinPath, ROOT_DIRECTORY } from '../common/paths';
import {
  createBasicAuthorizer,
  createDigestAuthorizer,
  parseDigestChallenge,
  type Authorizer,
} from './authentication';
import { createBaseUrlError, createNotWebDavError, createWebDavError } from './errors';
import { parseMultistatus, type DavResource } from './multistatus';

const OBJECT_PROPERTIES = '<d:resourcetype/><d:getcontentlength/><d:getlastmodified/>';
const QUOTA_PROPERTIES = '<d:resourcetype/><d:quota-used-bytes/><d:quota-available-bytes/>';

/** Authenticated requests to one WebDAV account. Paths are relative to its `Tarn` directory. */
export class WebDavClient {
  private authorize: Authorizer;

  constructor(
    private readonly fetch: Fetch,
    private readonly crypto: CryptoPrimitives,
    private readonly credentials: WebDavCredentials,
  ) {
    this.authorize = createBasicAuthorizer(credentials);
  }

  getObjectUrl(path: string): string {
    return new URL(`${this.credentials.url}/${encodePath(joinPath(ROOT_DIRECTORY, path))}`).href;
  }

  /** The trailing slash saves a redirect on Apache and nginx. */
  getDirectoryUrl(path: string): string {
    return `${this.getObjectUrl(path)}/`;
  }

  /**
   * Returns a 404, or a refusal page, only once the account's own URL has answered as WebDAV. A
   * captive portal, or a reverse proxy whose backend is down, gives the same statuses for every path.
   */
  async send(request: HttpRequest): Promise<HttpResponse> {
    const response = await this.sendAuthenticated(request);
    // Apache refuses MKCOL with a page whenever the directory already exists.
    const isRefusalPage =
      request.method !== 'MKCOL' && isHtmlPage(response) && getErrorKind(response) === 'refused';
    if (response.status === 404 || isRefusalPage) {
      await this.fetchBaseResource(request.signal);
    }
    return response;
  }

  /** The resource at `url` and, at depth 1, its children. Empty if it does not exist. */
  async fetchResources(url: string, depth: 0 | 1, signal?: AbortSignal): Promise<DavResource[]> {
    const response = await this.send({ ...buildPropfind(url, depth, OBJECT_PROPERTIES), signal });
    if (response.status === 404) return [];
    if (response.status !== 207) throw createWebDavError(response);
    return parseMultistatus(response);
  }

  /** The collection at the account's own URL, with its quota. */
  async fetchBaseResource(signal?: AbortSignal): Promise<DavResource> {
    const request = buildPropfind(new URL(`${this.credentials.url}/`).href, 0, QUOTA_PROPERTIES);
    const response = await this.sendAuthenticated({ ...request, signal });
    if (response.status !== 207) throw createBaseUrlError(response);
    const [resource] = await parseMultistatus(response);
    if (!resource) throw createNotWebDavError(response);
    return resource;
  }

  /** Resends only to answer a Digest challenge: Nextcloud locks out repeated failed logins. */
  private async sendAuthenticated(request: HttpRequest): Promise<HttpResponse> {
    const response = await this.sendOnce(request);
    if (response.status !== 401) return response;
    const challenge = parseDigestChallenge(response.headers.get('www-authenticate') ?? '');
    if (!challenge) return response;
    this.authorize = createDigestAuthorizer(this.crypto, this.credentials, challenge);
    return this.sendOnce(request);
  }

  private sendOnce(request: HttpRequest): Promise<HttpResponse> {
    const headers = {
      ...request.headers,
      authorization: this.authorize(request.method, request.url),
    };
    return sendRequest(this.fetch, { ...request, headers, acceptsHtml: true });
  }
}

function buildPropfind(url: string, depth: 0 | 1, properties: string): HttpRequest {
  return {
    method: 'PROPFIND',
    url,
    headers: {
      depth: String(depth),
      'content-type': 'application/xml; charset=utf-8',
      // Without a value that never matches, iOS adds a cached ETag and the server answers 412.
      'if-none-match': '"tarn"',
    },
    body: `<?xml version="1.0" encoding="utf-8"?><d:propfind xmlns:d="DAV:"><d:prop>${properties}</d:prop></d:propfind>`,
  };
}
