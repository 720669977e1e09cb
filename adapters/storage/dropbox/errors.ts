import type { auth, files, sharing } from 'dropbox';
import { z } from 'zod';
import type { StorageErrorKind } from '../../../src/ports/storage';
import type { HttpResponse } from '../common/http';
import { isSuccess, type HttpFailure } from '../common/http-errors';
import { createResponseReaders } from '../common/json-api';
import { decodeText, tryParseJson } from '../common/replies';

type ErrorTag = (
  | auth.RateLimitReason
  | files.ListFolderContinueError
  | files.LookupError
  | files.UploadError
  | files.UploadSessionLookupError
  | files.WriteError
  | sharing.CreateSharedLinkWithSettingsError
  | sharing.RevokeSharedLinkError
)['.tag'];

/** These all have status 409. Statuses 401 and 429 need no tag. */
const ERROR_KINDS: [ErrorTag, StorageErrorKind][] = [
  ['insufficient_space', 'full'],
  ['too_many_write_operations', 'throttled'],
  ['not_found', 'missing'],
  ['too_large', 'tooLarge'],
  ['payload_too_large', 'tooLarge'],
  // The cursor of a listing is no longer valid. The engine's retry starts a new listing.
  ['reset', 'unreachable'],
];

const errorSchema = z.object({
  error: z.looseObject({}),
  error_summary: z.string(),
  user_message: z.object({ text: z.string() }).optional(),
});

function containsTag(value: unknown, tag: ErrorTag): boolean {
  if (typeof value !== 'object' || value === null) return false;
  return Object.entries(value).some(([key, child]) =>
    key === '.tag' ? child === tag : containsTag(child, tag),
  );
}

/** Each route nests the same causes differently, so `tag` may be at any depth. */
export function hasErrorTag(response: HttpResponse, tag: ErrorTag): boolean {
  return !isSuccess(response) && containsTag(tryParseJson(response, errorSchema)?.error, tag);
}

function parseFailure(response: HttpResponse): HttpFailure | null {
  const reply = tryParseJson(response, errorSchema);
  if (reply) {
    const kind = ERROR_KINDS.find(([tag]) => containsTag(reply.error, tag))?.[1];
    return { providerMessage: reply.user_message?.text ?? reply.error_summary, kind };
  }
  // Dropbox reports invalid input, and a scope that the app lacks, in plain text.
  const text = decodeText(response);
  return text.startsWith('Error in call to API')
    ? { providerMessage: text, kind: 'refused' }
    : null;
}

export const { readJson, readRange, assertStatus } = createResponseReaders(parseFailure);
