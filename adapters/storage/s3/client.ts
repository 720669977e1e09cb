import { bytesToHex } from '@noble/hashes/utils.js';
import { base64 } from '@scure/base';
import type { SignatureV4 } from '@smithy/signature-v4';
import type { z } from 'zod';
import type { CryptoPrimitives } from '../../../src/ports/crypto';
import type { S3Credentials } from '../../../src/ports/providers';
import { sendRequest, type Fetch, type HttpRequest, type HttpResponse } from '../common/http';
import { isSuccess } from '../common/http-errors';
import { encodeComponent, encodePath, joinPath, ROOT_DIRECTORY } from '../common/paths';
import { createMalformedReplyError, parseTimestamp, tryParseXml } from '../common/replies';
import { getBucketUrl } from './bucket-url';
import { createS3Error, hasErrorCode } from './errors';
import { createSigner } from './signer';

interface S3Request extends Pick<HttpRequest, 'method' | 'headers' | 'range' | 'signal'> {
  /** Omitted for a request to the bucket. */
  key?: string;
  query?: Record<string, string>;
  body?: Uint8Array;
}

export interface UploadReceipt {
  etag: string;
  /** True if each ETag was the MD5 of the bytes sent. It is not with SSE-KMS or SSE-C. */
  isVerified: boolean;
}

export function getObjectKey(path: string): string {
  return joinPath(ROOT_DIRECTORY, path);
}

export function unquoteEtag(etag: string): string {
  return etag.replace(/^W\/|"/g, '');
}

/** Signed requests to one bucket. */
export class S3Client {
  readonly bucket: string;
  private readonly bucketUrl: URL;
  private readonly signer: SignatureV4;
  private clockOffsetMs = 0;

  constructor(
    private readonly fetch: Fetch,
    private readonly crypto: CryptoPrimitives,
    credentials: S3Credentials,
  ) {
    this.bucket = credentials.bucket;
    this.bucketUrl = new URL(getBucketUrl(credentials));
    this.signer = createSigner(credentials);
  }

  /** The device's time, corrected once the server has reported skew. */
  getServerTime(): number {
    return Date.now() + this.clockOffsetMs;
  }

  /** Rejects unless the status is 2xx or 416. Resends once after correcting clock skew. */
  async send(request: S3Request): Promise<HttpResponse> {
    let response = await this.sendSigned(request);
    if (response.status === 403 && hasErrorCode(createS3Error(response), 'RequestTimeTooSkewed')) {
      const serverTime = parseTimestamp(response.headers.get('date'));
      this.clockOffsetMs = serverTime === null ? 0 : serverTime - Date.now();
      response = await this.sendSigned(request);
    }
    if (!isSuccess(response) && response.status !== 416) throw createS3Error(response);
    return response;
  }

  /** Completing or copying an object can fail with status 200, so the body decides. */
  async fetchXml<T>(request: S3Request, schema: z.ZodType<T>): Promise<T> {
    const response = await this.send(request);
    const reply = tryParseXml(response, schema);
    if (reply === null) throw createS3Error(response);
    return reply;
  }

  /** Uploads an object or a part. `Content-MD5` makes the server reject a damaged body. */
  async putBytes(
    request: Omit<S3Request, 'method'> & { body: Uint8Array },
  ): Promise<UploadReceipt> {
    const md5 = this.crypto.createHasher('md5').update(request.body).digest();
    const headers = {
      'content-md5': base64.encode(md5),
      'content-type': 'application/octet-stream',
    };
    const response = await this.send({ ...request, method: 'PUT', headers });
    const etag = unquoteEtag(response.headers.get('etag') ?? '');
    if (!etag) throw createMalformedReplyError(response);
    return { etag, isVerified: etag.toLowerCase() === bytesToHex(md5) };
  }

  async presignDownload(key: string, lifetimeSeconds: number): Promise<string> {
    const unsigned = this.buildUnsignedRequest({ method: 'GET', key }, 'UNSIGNED-PAYLOAD');
    const { path, query = {} } = await this.signer.presign(unsigned, {
      signingDate: new Date(this.getServerTime()),
      expiresIn: lifetimeSeconds,
    });
    return this.formatUrl(path, query);
  }

  private async sendSigned(request: S3Request): Promise<HttpResponse> {
    const { method, body, range, signal } = request;
    const payloadHash = this.crypto
      .createHasher('sha256')
      .update(body ?? new Uint8Array())
      .digest();
    const unsigned = this.buildUnsignedRequest(request, bytesToHex(payloadHash));
    const signed = await this.signer.sign(unsigned, {
      signingDate: new Date(this.getServerTime()),
    });
    // `fetch` sets the Host header itself.
    const { host, ...headers } = signed.headers;
    const url = this.formatUrl(unsigned.path, unsigned.query);
    return sendRequest(this.fetch, { method, url, headers, body, range, signal });
  }

  private buildUnsignedRequest(
    { method, key, query = {}, headers }: S3Request,
    payloadHash: string,
  ) {
    const { protocol, host, hostname, pathname } = this.bucketUrl;
    return {
      method,
      protocol,
      hostname,
      path: key === undefined ? pathname : `${pathname.replace(/\/$/, '')}/${encodePath(key)}`,
      query,
      headers: { ...headers, host, 'X-Amz-Content-Sha256': payloadHash },
    };
  }

  private formatUrl(path: string, query: Record<string, unknown>): string {
    const queryString = Object.entries(query)
      .map(([name, value]) => `${name}=${encodeComponent(String(value))}`)
      .join('&');
    return this.bucketUrl.origin + path + (queryString && `?${queryString}`);
  }
}
