import {
  StorageError,
  type StorageErrorKind,
  type StorageErrorReason,
} from '../../../src/ports/storage';
import type { HttpResponse } from './http';

const MAX_MESSAGE_LENGTH = 300;

/** 404 is absent on purpose: only an adapter can tell a missing object from a wrong address. */
const ERROR_KINDS: Record<number, StorageErrorKind> = {
  401: 'auth',
  407: 'unreachable',
  408: 'unreachable',
  413: 'tooLarge',
  429: 'throttled',
  507: 'full',
  509: 'throttled',
};

export function isSuccess({ status }: HttpResponse): boolean {
  return status >= 200 && status < 300;
}

/** True for a web page, and false for a stored HTML file that is served as a download. */
export function isHtmlPage({ status, headers, receivedBytes }: HttpResponse): boolean {
  const isHtml = /^(text\/html|application\/xhtml)/i.test(headers.get('content-type') ?? '');
  const isDownload = status === 206 || headers.has('content-disposition');
  return isHtml && !isDownload && receivedBytes > 0;
}

/** Reduces each URL to its host and removes query strings, which can hold a signature or token. */
export function redactUrls(text: string): string {
  return text.replace(/https?:\/\/(?:[^\s/@]*@)?([^\s/?#]*)\S*/gi, '$1').replace(/\?\S+=\S*/g, '');
}

export interface HttpFailure {
  /** Defaults to the kind that the status implies. */
  kind?: StorageErrorKind;
  reason?: StorageErrorReason;
  /** The text in the response's body. */
  providerMessage?: string;
}

export function createHttpError(response: HttpResponse, failure: HttpFailure = {}): StorageError {
  const { kind = getErrorKind(response), reason } = failure;
  const text = redactUrls(failure.providerMessage?.trim().slice(0, MAX_MESSAGE_LENGTH) ?? '');
  const message = text || `HTTP ${response.status}`;
  return new StorageError(kind, message, {
    reason,
    // A bare status adds nothing to a reason.
    providerMessage: reason && !text ? undefined : message,
    retryAfterMs: kind === 'throttled' ? parseRetryAfterMs(response.headers) : undefined,
  });
}

export function createNotStoredError(): StorageError {
  return new StorageError('unreachable', 'The server accepted the upload but did not store it.');
}

export function getErrorKind({ status, headers }: HttpResponse): StorageErrorKind {
  if (status === 503 && headers.has('retry-after')) return 'throttled';
  return ERROR_KINDS[status] ?? (status >= 400 && status < 500 ? 'refused' : 'unreachable');
}

/** `Retry-After` holds either seconds or a date. */
function parseRetryAfterMs(headers: Headers): number | undefined {
  const value = headers.get('retry-after') ?? '';
  if (/^\d+$/.test(value)) return Number(value) * 1000;
  const delayMs = Date.parse(value) - (Date.parse(headers.get('date') ?? '') || Date.now());
  return delayMs >= 0 ? delayMs : undefined;
}
