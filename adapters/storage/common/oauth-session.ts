import type { Credentials } from '../../../src/ports/providers';
import { StorageError } from '../../../src/ports/storage';
import { raceWithAbort } from '../../../src/utils/async';
import { sendRequest, type HttpRequest, type HttpResponse } from './http';
import { requestTokens, type OAuthClient, type TokenReply } from './oauth-tokens';

/** A token is replaced this long before it expires, so that it outlives a slow upload. */
const EXPIRY_MARGIN_MS = 5 * 60 * 1000;

/** Authorises one account's requests. Only the refresh token is persisted. */
export class OAuthSession {
  private refreshToken: string | undefined;
  private accessToken: { value: string; refreshAt: number } | null = null;
  private pendingRefresh: Promise<string> | null = null;

  constructor(
    private readonly client: OAuthClient,
    credentials: Credentials,
    private readonly saveCredentials: (credentials: Credentials) => Promise<void>,
  ) {
    this.refreshToken = credentials.refreshToken;
  }

  /** Adds the bearer token. On status 401, refreshes it and repeats the request once. */
  async sendAuthorized(request: HttpRequest): Promise<HttpResponse> {
    const response = await this.sendWithCurrentToken(request);
    return response.status === 401 ? this.sendWithCurrentToken(request) : response;
  }

  /** For a URL that carries its own authorisation, and may reject a bearer token. */
  sendPreauthorized(request: HttpRequest): Promise<HttpResponse> {
    return sendRequest(this.client.fetch, request);
  }

  setAccessToken({ access_token, expires_in }: TokenReply): void {
    const refreshAt = Date.now() + expires_in * 1000 - EXPIRY_MARGIN_MS;
    this.accessToken = { value: access_token, refreshAt };
  }

  private async sendWithCurrentToken(request: HttpRequest): Promise<HttpResponse> {
    const token = await raceWithAbort(this.getAccessToken(), request.signal);
    const headers = { ...request.headers, Authorization: `Bearer ${token}` };
    const response = await sendRequest(this.client.fetch, { ...request, headers });
    // A late 401 must not discard a token that another request has already refreshed.
    if (response.status === 401 && this.accessToken?.value === token) this.accessToken = null;
    return response;
  }

  private async getAccessToken(): Promise<string> {
    if (this.accessToken && Date.now() < this.accessToken.refreshAt) return this.accessToken.value;
    this.pendingRefresh ??= this.refreshAccessToken().finally(() => {
      this.pendingRefresh = null;
    });
    return this.pendingRefresh;
  }

  private async refreshAccessToken(): Promise<string> {
    if (!this.refreshToken) throw new StorageError('auth', 'The account is not signed in.');
    const reply = await requestTokens(this.client, {
      grant_type: 'refresh_token',
      refresh_token: this.refreshToken,
    });
    if (reply.refresh_token && reply.refresh_token !== this.refreshToken) {
      this.refreshToken = reply.refresh_token;
      await this.saveCredentials({ refreshToken: reply.refresh_token });
    }
    this.setAccessToken(reply);
    return reply.access_token;
  }
}
