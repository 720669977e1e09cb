import { z } from 'zod';
import type { StorageErrorKind } from '../../../src/ports/storage';
import { sendRequest, type Fetch } from './http';
import { createHttpError, isSuccess } from './http-errors';
import { createMalformedReplyError, parseJson, tryParseJson } from './replies';

export interface OAuthEndpoints {
  authorization: string;
  token: string;
}

export interface OAuthClient {
  fetch: Fetch;
  clientId: string;
  endpoints: OAuthEndpoints;
}

const tokenReplySchema = z.object({
  access_token: z.string().min(1),
  expires_in: z.number(),
  refresh_token: z.string().optional(),
});

const tokenErrorSchema = z.object({ error: z.string(), error_description: z.string().optional() });

const ERROR_KINDS: Record<string, StorageErrorKind> = {
  invalid_grant: 'auth',
  interaction_required: 'auth',
  consent_required: 'auth',
  temporarily_unavailable: 'unreachable',
};

export type TokenReply = z.infer<typeof tokenReplySchema>;

/** Calls the token endpoint. Rejects as `auth` only if the provider says that the grant is invalid. */
export async function requestTokens(
  { fetch, clientId, endpoints }: OAuthClient,
  grantParams: Record<string, string>,
): Promise<TokenReply> {
  const response = await sendRequest(fetch, {
    method: 'POST',
    url: endpoints.token,
    headers: { 'Content-Type': 'application/x-www-form-urlencoded' },
    body: new URLSearchParams({ client_id: clientId, ...grantParams }).toString(),
  });
  if (isSuccess(response)) return parseJson(response, tokenReplySchema);

  const reply = tryParseJson(response, tokenErrorSchema);
  const providerMessage = reply?.error_description ?? reply?.error;
  if (response.status === 429 || response.status >= 500) {
    throw createHttpError(response, { providerMessage });
  }
  if (!reply) throw createMalformedReplyError(response);
  throw createHttpError(response, { providerMessage, kind: ERROR_KINDS[reply.error] ?? 'refused' });
}
