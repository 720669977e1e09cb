export interface AuthorizationRequest {
  authorizationEndpoint: string;
  clientId: string;
  redirectUri: string;
  scopes: string[];
  extraParams: Record<string, string>;
}

interface AuthorizationGrant {
  code: string;
  codeVerifier: string;
}

/** Runs the browser step of OAuth with PKCE. Resolves to null when the user closes the prompt. */
export type AuthPrompt = (request: AuthorizationRequest) => Promise<AuthorizationGrant | null>;
