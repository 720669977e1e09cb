import { createHash } from 'node:crypto';
import express, { Router, type Request } from 'express';
import { z } from 'zod';
import type { AccountProfile, DriveAccount } from '../drive/drive-account';
import { ApiError } from '../drive/http';
import { CLIENT_ID } from './clients';
import { renderSignInPage } from './sign-in-page';
import {
  ACCESS_TOKEN_LIFETIME_SECONDS,
  createToken,
  type Grant,
  type TokenStore,
} from './token-store';

export interface OAuthPolicy {
  providerName: string;
  knownScopes: string[];
  seededScopes: string[];
  rotatesRefreshTokens: boolean;
  /** Whether an authorization request earns a refresh token. */
  isOfflineRequest(params: AuthorizationParams): boolean;
  /** A request to `apiPath` needs any one of the returned scopes. */
  getAcceptedScopes(apiPath: string): string[];
}

interface OAuthRouterOptions {
  policy: OAuthPolicy;
  profiles: AccountProfile[];
  tokens: TokenStore;
  getAccount(accountId: string): DriveAccount;
}

const CODE_LIFETIME_MS = 5 * 60 * 1000;

const authorizationSchema = z.looseObject({
  response_type: z.literal('code'),
  client_id: z.literal(CLIENT_ID),
  redirect_uri: z.url({ protocol: /^http$/, hostname: /^(localhost|127\.0\.0\.1|\[::1\])$/ }),
  scope: z.string().transform((scope) => scope.split(' ')),
  state: z.string().optional(),
  code_challenge: z.base64url().length(43),
  code_challenge_method: z.literal('S256'),
});

type AuthorizationParams = z.infer<typeof authorizationSchema>;

const codeRequestSchema = z.object({
  grant_type: z.literal('authorization_code'),
  code: z.string(),
  code_verifier: z.string().regex(/^[\w.~-]{43,128}$/),
  redirect_uri: z.string(),
});

const tokenRequestSchema = z.discriminatedUnion('grant_type', [
  codeRequestSchema,
  z.object({ grant_type: z.literal('refresh_token'), refresh_token: z.string() }),
]);

function createOAuthError(error: string, description: string, status = 400): ApiError {
  return new ApiError(status, { error, error_description: description });
}

function parseParams<Params>(schema: z.ZodType<Params>, input: unknown): Params {
  const result = schema.safeParse(input);
  if (!result.success) throw createOAuthError('invalid_request', z.prettifyError(result.error));
  return result.data;
}

/** The authorization code flow of RFC 6749 for a public client, with mandatory PKCE (RFC 7636). */
export function createOAuthRouter({ policy, profiles, tokens, getAccount }: OAuthRouterOptions) {
  const codes = new Map<string, { grant: Grant; params: AuthorizationParams; expiresAt: number }>();

  function parseAuthorization(request: Request): AuthorizationParams {
    const params = parseParams(authorizationSchema, request.query);
    const unknownScope = params.scope.find((scope) => !policy.knownScopes.includes(scope));
    if (unknownScope === undefined) return params;
    throw createOAuthError('invalid_scope', `Unknown scope "${unknownScope}".`);
  }

  function issueCode(account: DriveAccount, params: AuthorizationParams): string {
    // The `auth` fault simulates a revoked grant, which a new consent replaces.
    if (account.fault === 'auth') account.fault = null;
    const code = createToken();
    const grant = { accountId: account.profile.id, scopes: params.scope };
    codes.set(code, { grant, params, expiresAt: Date.now() + CODE_LIFETIME_MS });
    return code;
  }

  function issueTokens(grant: Grant, { withRefreshToken }: { withRefreshToken: boolean }) {
    return {
      token_type: 'Bearer',
      access_token: tokens.issueAccessToken(grant),
      expires_in: ACCESS_TOKEN_LIFETIME_SECONDS,
      scope: grant.scopes.join(' '),
      refresh_token: withRefreshToken ? tokens.issueRefreshToken(grant) : undefined,
    };
  }

  function redeemCode(body: z.infer<typeof codeRequestSchema>) {
    const issued = codes.get(body.code);
    codes.delete(body.code);
    if (!issued || issued.expiresAt < Date.now()) {
      throw createOAuthError('invalid_grant', 'code is unknown, used or expired.');
    }
    const { grant, params } = issued;
    if (params.redirect_uri !== body.redirect_uri) {
      throw createOAuthError('invalid_grant', 'redirect_uri differs from the authorized one.');
    }
    const challenge = createHash('sha256').update(body.code_verifier).digest('base64url');
    if (challenge !== params.code_challenge) {
      throw createOAuthError('invalid_grant', 'code_verifier does not match code_challenge.');
    }
    return issueTokens(grant, { withRefreshToken: policy.isOfflineRequest(params) });
  }

  function redeemRefreshToken(refreshToken: string) {
    const grant = tokens.findGrant(refreshToken);
    if (!grant || getAccount(grant.accountId).fault === 'auth') {
      throw createOAuthError('invalid_grant', 'Token has been expired or revoked.');
    }
    return issueTokens(grant, { withRefreshToken: policy.rotatesRefreshTokens });
  }

  const router = Router().use(express.urlencoded());

  router.get('/authorize', (request, response) => {
    const { scope } = parseAuthorization(request);
    response.send(renderSignInPage(policy.providerName, profiles, scope));
  });

  router.post('/authorize', (request, response) => {
    const params = parseAuthorization(request);
    const accountId: string | undefined = request.body?.accountId;
    const target = new URL(params.redirect_uri);
    if (accountId) target.searchParams.set('code', issueCode(getAccount(accountId), params));
    else target.searchParams.set('error', 'access_denied');
    if (params.state) target.searchParams.set('state', params.state);
    response.redirect(303, target.href);
  });

  router.post('/token', (request, response) => {
    const body = parseParams(tokenRequestSchema, request.body);
    if (request.body.client_id !== CLIENT_ID) {
      throw createOAuthError('invalid_client', 'The OAuth client was not found.', 401);
    }
    response.set('Cache-Control', 'no-store');
    response.json('code' in body ? redeemCode(body) : redeemRefreshToken(body.refresh_token));
  });

  return router;
}
