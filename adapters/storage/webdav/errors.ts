import { z } from 'zod';
import type { StorageError } from '../../../src/ports/storage';
import type { HttpResponse } from '../common/http';
import { createHttpError, isHtmlPage } from '../common/http-errors';
import { tryParseXml } from '../common/replies';

/** The error body of sabre/dav, on which Nextcloud and ownCloud are built. */
const errorSchema = z.object({ error: z.object({ message: z.string() }) });

/** 423 Locked and 425 Too Early clear by themselves. */
const TRANSIENT_STATUSES = [423, 425];

export function createWebDavError(response: HttpResponse): StorageError {
  const { status, headers } = response;
  const isLoginPage = status === 401 && isHtmlPage(response) && !headers.has('www-authenticate');
  if (isLoginPage) return createNotWebDavError(response);
  return createHttpError(response, {
    kind: TRANSIENT_STATUSES.includes(status) ? 'throttled' : undefined,
    reason: status === 401 ? 'loginRejected' : undefined,
    providerMessage: tryParseXml(response, errorSchema)?.error.message,
  });
}

/** The error for a failed PROPFIND of the account's own URL, which every WebDAV server answers. */
export function createBaseUrlError(response: HttpResponse): StorageError {
  const error = createWebDavError(response);
  const isDeniedByServer = response.status === 403 && !isHtmlPage(response);
  return error.kind === 'refused' && !isDeniedByServer ? createNotWebDavError(response) : error;
}

export function createNotWebDavError(response: HttpResponse): StorageError {
  return createHttpError(response, { kind: 'unreachable', reason: 'notWebDav' });
}
