import type { AuthPrompt } from '../../../src/ports/auth-prompt';
import type { CryptoPrimitives } from '../../../src/ports/crypto';
import type {
  Connection,
  Credentials,
  ProviderDescriptor,
  ProviderType,
  SignInResult,
} from '../../../src/ports/providers';
import { StorageError } from '../../../src/ports/storage';
import type { Fetch } from './http';
import { OAuthSession } from './oauth-session';
import { requestTokens, type OAuthEndpoints } from './oauth-tokens';

export interface OAuthDescriptorOptions<Endpoints> {
  fetch: Fetch;
  crypto: CryptoPrimitives;
  authPrompt: AuthPrompt;
  clientId: string;
  redirectUri: string;
  /** Defaults to the provider's own. */
  endpoints?: Endpoints;
}

interface OAuthProvider<Endpoints, Api> {
  type: ProviderType;
  defaultEndpoints: Endpoints;
  scopes: string[];
  /** Replaces `scopes` when the user opts in. */
  widerScopes?: string[];
  authorizationParams: Record<string, string>;
  createApi(session: OAuthSession, endpoints: Endpoints): Api;
  fetchUser(api: Api): Promise<Omit<SignInResult, 'credentials'>>;
  createConnection(api: Api): Connection;
}

export function createOAuthDescriptor<Endpoints extends OAuthEndpoints, Api>(
  options: OAuthDescriptorOptions<Endpoints>,
  provider: OAuthProvider<Endpoints, Api>,
): ProviderDescriptor {
  const {
    fetch,
    authPrompt,
    clientId,
    redirectUri,
    endpoints = provider.defaultEndpoints,
  } = options;
  const client = { fetch, clientId, endpoints };

  async function authorize({ useWiderScope } = { useWiderScope: false }) {
    const grant = await authPrompt({
      authorizationEndpoint: endpoints.authorization,
      clientId,
      redirectUri,
      scopes: useWiderScope && provider.widerScopes ? provider.widerScopes : provider.scopes,
      extraParams: provider.authorizationParams,
    });
    if (!grant) return null;

    const tokens = await requestTokens(client, {
      grant_type: 'authorization_code',
      code: grant.code,
      code_verifier: grant.codeVerifier,
      redirect_uri: redirectUri,
    });
    if (!tokens.refresh_token) {
      throw new StorageError('refused', 'The provider did not allow Tarn to stay signed in.');
    }
    let credentials: Credentials = { refreshToken: tokens.refresh_token };
    const session = new OAuthSession(client, credentials, async (rotatedCredentials) => {
      credentials = rotatedCredentials;
    });
    session.setAccessToken(tokens);
    const user = await provider.fetchUser(provider.createApi(session, endpoints));
    return { ...user, credentials };
  }

  return {
    type: provider.type,
    signIn: { kind: 'oauth', hasWiderScope: provider.widerScopes !== undefined, authorize },
    openConnection(credentials, saveCredentials) {
      const session = new OAuthSession(client, credentials, saveCredentials);
      return provider.createConnection(provider.createApi(session, endpoints));
    },
  };
}
