import { z } from 'zod';
import type { StorageError } from '../../../src/ports/storage';
import type { HttpResponse } from '../common/http';
import { createHttpError, isHtmlPage } from '../common/http-errors';
import { tryParseXml } from '../common/replies';

/** The error body of sabre/dav, on which Nextcloud and ownCloud are built. */
const errorSchema = z.object({ error: z.object({ message: z.string() }) });

/** 423 Locked and 425 Too Early clear by themselves. */
const TRANSIENT_STATUSES = [423, 425];

const DEFAULT_MESSAGES: Record<number, string> = {
  401: 'The server rejected the user name or password (HTTP 401).',
  403: 'The server denied access (HTTP 403).',
  413: 'The server refuses uploads of this size (HTTP 413).',
  507: 'The server has no space left (HTTP 507).',
};

export function createWebDavError(response: HttpResponse): StorageError {
  const { status, headers } = response;
  const isLoginPage = status === 401 && isHtmlPage(response) && !headers.has('www-authenticate');
  if (isLoginPage) return createNotWebDavError(response);
  const message = tryParseXml(response, errorSchema)?.error.message || DEFAULT_MESSAGES[status];
  return createHttpError(
    response,
    message,
    TRANSIENT_STATUSES.includes(status) ? 'throttled' : undefined,
  );
}

/** The error for a failed PROPFIND of the account's own URL, which every WebDAV server answers. */
export function createBaseUrlError(response: HttpResponse): StorageError {
  const error = createWebDavError(response);
  const isDeniedByServer = response.status === 403 && !isHtmlPage(response);
  return error.kind === 'refused' && !isDeniedByServer ? createNotWebDavError(response) : error;
}

export function createNotWebDavError(response: HttpResponse): StorageError {
  return createHttpError(
    response,
    `No WebDAV folder answered at this address (HTTP ${response.status}). ` +
      'On Nextcloud the address ends in /remote.php/dav/files/ and your user name.',
    'unreachable',
  );
}
