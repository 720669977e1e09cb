import type { z } from 'zod';
import { isStorageError, type ByteRange, type StorageError } from '../../../src/ports/storage';
import type { HttpRequest, HttpResponse } from './http';
import { createHttpError, isSuccess, type HttpFailure } from './http-errors';
import { createMalformedReplyError, getRangeBytes, isRangeResponse, parseJson } from './replies';

export function toJsonContent(value: unknown): Pick<HttpRequest, 'headers' | 'body'> {
  return { headers: { 'Content-Type': 'application/json' }, body: JSON.stringify(value) };
}

/** Resolves to null if the provider confirms that the target of `operation` is absent. */
export async function catchMissing<T>(operation: Promise<T>): Promise<T | null> {
  try {
    return await operation;
  } catch (error) {
    if (isStorageError(error, 'missing')) return null;
    throw error;
  }
}

/**
 * Builds the functions that turn one provider's responses into values or a `StorageError`.
 * `parseFailure` returns null if the body is not in that provider's error format.
 */
export function createResponseReaders(
  parseFailure: (response: HttpResponse) => HttpFailure | null,
) {
  function createError(response: HttpResponse): StorageError {
    const failure = parseFailure(response);
    if (failure) return createHttpError(response, failure);
    // The response may be a proxy's, so it must not sign the account out or mark it full.
    const error = createHttpError(response);
    const isProxyLimit = error.kind === 'throttled' || error.kind === 'tooLarge';
    return isProxyLimit ? error : createMalformedReplyError(response);
  }

  return {
    createError,
    readJson<T>(response: HttpResponse, schema: z.ZodType<T>): T {
      if (!isSuccess(response)) throw createError(response);
      return parseJson(response, schema);
    },
    readRange(response: HttpResponse, range: ByteRange): Uint8Array {
      if (!isRangeResponse(response)) throw createError(response);
      return getRangeBytes(response, range);
    },
    assertStatus(response: HttpResponse, expectedStatus: number): void {
      if (response.status !== expectedStatus) throw createError(response);
    },
  };
}
