import type { AccessFailure } from '../drive/drive-server';
import { ApiError } from '../drive/http';

export function createDriveError(code: number, reason: string, message: string): ApiError {
  const errors = [{ domain: 'global', reason, message }];
  return new ApiError(code, { error: { code, message, errors } });
}

export function createAccessError(failure: AccessFailure): ApiError {
  switch (failure) {
    case 'expiredToken':
    case 'invalidToken':
      return createDriveError(401, 'authError', 'Invalid Credentials');
    case 'missingScope':
      return createDriveError(403, 'insufficientPermissions', 'Insufficient Permission');
    case 'throttled':
      return createDriveError(403, 'userRateLimitExceeded', 'User rate limit exceeded.');
    case 'unreachable':
      return createDriveError(503, 'backendError', 'Backend Error');
  }
}
