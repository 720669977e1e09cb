import { join } from 'node:path';
import S3rver, { type Store } from '@20minutes/s3rver';
import express, { type Request, type RequestHandler, type Response } from 'express';
import { allowLoopbackOrigins } from '../common/cors';
import { createDiskControls, DiskAccount } from '../common/disk-account';
import { listenOnLoopback } from '../common/listen';
import type { LocalServer, LocalServerOptions } from '../local-server';
import { applyS3rverFixes, hasUpload } from './s3rver-fixes';

/** s3rver's only access key id, and also its secret. */
const ACCESS_KEY = 'S3RVER';
const PROFILES = [
  { id: 's3-1', label: 'Archive bucket', bucket: 'archive' },
  { id: 's3-2', label: 'Spare bucket', bucket: 'spare' },
];

const ERRORS = {
  unreachable: [500, 'InternalError', 'We encountered an internal error. Please try again.'],
  auth: [403, 'InvalidAccessKeyId', 'The access key that you provided does not exist.'],
  full: [507, 'XMinioStorageFull', 'The storage backend is full.'],
  throttled: [503, 'SlowDown', 'Please reduce your request rate.'],
  unsigned: [403, 'AccessDenied', 'Access Denied'],
  noSuchBucket: [404, 'NoSuchBucket', 'The specified bucket does not exist.'],
  noSuchUpload: [404, 'NoSuchUpload', 'The specified multipart upload does not exist.'],
} as const;

function createBucketGuard(
  store: Store,
  accountsByBucket: Map<string, DiskAccount>,
): RequestHandler {
  function findError(request: Request, response: Response): keyof typeof ERRORS | null {
    const [, bucket = '', ...keySegments] = decodeURIComponent(request.path).split('/');
    const account = accountsByBucket.get(bucket);
    const { uploadId } = request.query;
    if (!request.get('authorization') && !request.query['X-Amz-Algorithm']) return 'unsigned';
    if (!account) return 'noSuchBucket';
    if (typeof uploadId === 'string' && !hasUpload(store, bucket, uploadId)) return 'noSuchUpload';
    return account.admitRequest(keySegments.join('/'), request, response);
  }

  return (request, response, next) => {
    const error = findError(request, response);
    if (error === null) return next();
    const [status, code, message] = ERRORS[error];
    response
      .status(status)
      .type('xml')
      .send(`<Error><Code>${code}</Code><Message>${message}</Message></Error>`);
  };
}

export async function startS3Server(options: LocalServerOptions): Promise<LocalServer> {
  const accountsByBucket = new Map(
    PROFILES.map(({ id, bucket }) => {
      const account = new DiskAccount(id, null, {
        directory: join(options.dataDirectory, bucket),
        contentSuffix: '._S3rver_object',
        hashSuffix: '._S3rver_object.md5',
      });
      return [bucket, account];
    }),
  );
  const s3rver = new S3rver({
    directory: options.dataDirectory,
    silent: true,
    vhostBuckets: false,
  });
  applyS3rverFixes(s3rver);

  const guard = createBucketGuard(s3rver.store, accountsByBucket);
  const listener = await listenOnLoopback(
    express().use(allowLoopbackOrigins, guard, s3rver.getMiddleware()),
  );
  const endpoint = options.publicOrigin ?? listener.origin;
  return {
    ...listener,
    ...createDiskControls([...accountsByBucket.values()]),
    // S3 reports no usage.
    setExternalUsage: undefined,
    accounts: PROFILES.map(({ bucket, ...profile }) => ({
      ...profile,
      type: 's3',
      quotaBytes: null,
      credentials: {
        endpoint,
        region: 'us-east-1',
        bucket,
        accessKeyId: ACCESS_KEY,
        secretAccessKey: ACCESS_KEY,
      },
      identity: `${endpoint}/${bucket}`,
      displayName: bucket,
    })),
  };
}
