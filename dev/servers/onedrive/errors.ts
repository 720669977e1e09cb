import type { AccessFailure } from '../drive/drive-server';
import { ApiError } from '../drive/http';

export function createGraphError(
  status: number,
  code: string,
  message: string,
  headers?: Record<string, string>,
): ApiError {
  return new ApiError(status, { error: { code, message } }, headers);
}

export function createAccessError(failure: AccessFailure): ApiError {
  switch (failure) {
    case 'expiredToken':
      return createGraphError(401, 'InvalidAuthenticationToken', 'The token is expired.');
    case 'invalidToken':
      return createGraphError(401, 'unauthenticated', 'The caller is not authenticated.');
    case 'missingScope':
      return createGraphError(403, 'accessDenied', 'Access denied');
    case 'throttled':
      return createGraphError(429, 'activityLimitReached', 'The request has been throttled', {
        'Retry-After': '1',
      });
    case 'unreachable':
      return createGraphError(500, 'generalException', 'An unspecified error has occurred.');
  }
}
