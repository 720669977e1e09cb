import { z } from 'zod';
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

/** The errors that only a new sign-in resolves. */
const REVOKED_GRANT_ERRORS = ['invalid_grant', 'interaction_required', 'consent_required'];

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
  const message = reply?.error_description ?? reply?.error;
  if (response.status === 429 || response.status >= 500) throw createHttpError(response, message);
  if (!reply) throw createMalformedReplyError(response);
  if (reply.error === 'temporarily_unavailable')
    throw createHttpError(response, message, 'unreachable');
  const isRevoked = REVOKED_GRANT_ERRORS.includes(reply.error);
  throw createHttpError(response, message, isRevoked ? 'auth' : 'refused');
}
