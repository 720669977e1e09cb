/** The package ships no types. These cover the parts in use; the server is a Koa application. */
declare module '@20minutes/s3rver' {
  import type { IncomingHttpHeaders, RequestListener } from 'node:http';
  import type { Readable } from 'node:stream';

  export interface Store {
    getResourcePath(bucket: string, key: string | undefined, resource: string): string;
    putContent(filePath: string, content: Readable): Promise<[size: number, md5: string]>;
    getBucketPath(bucket: string): string;
    listObjects(
      bucket: string,
      options: { prefix?: string; delimiter?: string; maxKeys: number },
    ): Promise<{ objects: unknown[]; commonPrefixes: string[] }>;
    existsObject(bucket: string, key: string): Promise<boolean>;
    deleteObject(bucket: string, key: string): Promise<void>;
    copyObject(
      sourceBucket: string,
      sourceKey: string,
      bucket: string,
      key: string,
      metadata: IncomingHttpHeaders,
    ): Promise<{ etag: string }>;
  }

  export interface Context {
    method: string;
    headers: IncomingHttpHeaders;
    query: Record<string, string | undefined>;
    params: { bucket: string; key: string };
    store: Store;
    status: number;
    type: string;
    body: unknown;
    response: { get(header: string): string };
    get(header: string): string;
    set(header: string, value: string): void;
  }

  export type Middleware = (context: Context, next: () => Promise<void>) => Promise<void>;

  export default class S3rver {
    constructor(options: { directory: string; silent: boolean; vhostBuckets: boolean });
    store: Store;
    middleware: Middleware[];
    getMiddleware(): RequestListener;
  }
}
