import type { auth } from 'dropbox';
import type { AccessFailure } from '../drive/drive-server';
import { ApiError } from '../drive/http';

function listTags(value: unknown): string[] {
  if (typeof value !== 'object' || value === null) return [];
  return Object.entries(value).flatMap(([key, child]) =>
    key === '.tag' ? child : listTags(child),
  );
}

/** Route-specific errors have status 409. `Union` names the route's error type. */
export function createTaggedError<Union extends object = never>(
  error: NoInfer<Union>,
  status = 409,
  headers?: Record<string, string>,
): ApiError {
  return new ApiError(status, { error_summary: `${listTags(error).join('/')}/..`, error }, headers);
}

/** Invalid input is reported in plain text. */
export function createInputError(message: string): ApiError {
  return new ApiError(400, `Error in call to API function: ${message}`);
}

export function createAccessError(failure: AccessFailure): ApiError {
  switch (failure) {
    case 'expiredToken':
      return createTaggedError<auth.AuthError>({ '.tag': 'expired_access_token' }, 401);
    case 'invalidToken':
      return createTaggedError<auth.AuthError>({ '.tag': 'invalid_access_token' }, 401);
    case 'missingScope':
      return createTaggedError<auth.AuthError>(
        { '.tag': 'missing_scope', required_scope: '' },
        401,
      );
    case 'throttled':
      return createTaggedError<auth.RateLimitError>(
        { reason: { '.tag': 'too_many_requests' }, retry_after: 1 },
        429,
        { 'Retry-After': '1' },
      );
    case 'unreachable':
      return new ApiError(500, 'Internal Server Error');
  }
}
