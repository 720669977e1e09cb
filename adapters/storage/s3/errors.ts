import { z } from 'zod';
import { isStorageError, StorageError, type StorageErrorKind } from '../../../src/ports/storage';
import type { HttpResponse } from '../common/http';
import { createHttpError } from '../common/http-errors';
import { createMalformedReplyError, tryParseXml } from '../common/replies';

const errorSchema = z.object({
  Error: z.object({ Code: z.string(), Message: z.string().optional() }),
});

const ERROR_KINDS: Record<string, StorageErrorKind> = {
  InvalidAccessKeyId: 'auth',
  SignatureDoesNotMatch: 'auth',
  ExpiredToken: 'auth',
  NoSuchKey: 'missing',
  SlowDown: 'throttled',
  SlowDownRead: 'throttled',
  SlowDownWrite: 'throttled',
  EntityTooLarge: 'tooLarge',
  QuotaExceeded: 'full',
  StorageQuotaExceeded: 'full',
  XMinioAdminBucketQuotaExceeded: 'full',
  PermanentRedirect: 'refused',
  NotImplemented: 'refused',
  // The request was damaged or delayed in transit, so another attempt can succeed.
  BadDigest: 'unreachable',
  XAmzContentSHA256Mismatch: 'unreachable',
  IncompleteBody: 'unreachable',
  RequestTimeout: 'unreachable',
  RequestTimeTooSkewed: 'unreachable',
};

/** Backblaze B2 reports its caps as `AccessDenied`. All but the storage cap reset daily. */
function getCapErrorKind(message: string): StorageErrorKind | undefined {
  if (/storage cap exceeded/i.test(message)) return 'full';
  return /cap exceeded/i.test(message) ? 'throttled' : undefined;
}

class S3Error extends StorageError {
  constructor(
    readonly code: string,
    error: StorageError,
  ) {
    super(error.kind, error.message, error);
  }
}

export function createS3Error(response: HttpResponse): StorageError {
  const reply = tryParseXml(response, errorSchema);
  if (!reply) {
    // S3 always explains these statuses in XML, so something else answered.
    const isForeign = [401, 403, 404].includes(response.status);
    return isForeign ? createMalformedReplyError(response) : createHttpError(response);
  }
  const { Code: code, Message: message = '' } = reply.Error;
  const kind = getCapErrorKind(message) ?? ERROR_KINDS[code];
  return new S3Error(code, createHttpError(response, { providerMessage: message || code, kind }));
}

export function hasErrorCode(error: unknown, ...codes: string[]): boolean {
  return error instanceof S3Error && codes.includes(error.code);
}

/** A rejection handler for cleanup that a restricted key, or a partial S3 implementation, refuses. */
export function ignoreRefusal(error: unknown): undefined {
  if (!isStorageError(error, 'refused') && !isStorageError(error, 'missing')) throw error;
}
