import { randomBytes } from 'node:crypto';
import fs from 'node:fs';

export const ACCESS_TOKEN_LIFETIME_SECONDS = 3600;

export interface Grant {
  accountId: string;
  scopes: string[];
}

export type TokenRejection = 'expiredToken' | 'invalidToken';

export function createToken(): string {
  return randomBytes(24).toString('base64url');
}

/** The refresh token that lets tests and the sample skip the sign-in page. */
export function getSeededRefreshToken(accountId: string): string {
  return `${accountId}-refresh-token`;
}

/** Refresh tokens persist in `filePath`. Access tokens end with the process. */
export class TokenStore {
  private refreshTokens = new Map<string, Grant>();
  private readonly accessTokens = new Map<string, Grant & { expiresAt: number }>();

  constructor(
    private readonly filePath: string,
    private readonly seededGrants: Grant[],
  ) {
    if (fs.existsSync(filePath)) {
      this.refreshTokens = new Map(JSON.parse(fs.readFileSync(filePath, 'utf8')));
    } else {
      this.seedGrants();
    }
  }

  seedGrants(): void {
    for (const grant of this.seededGrants) {
      this.refreshTokens.set(getSeededRefreshToken(grant.accountId), grant);
    }
    this.saveRefreshTokens();
  }

  issueAccessToken(grant: Grant): string {
    const token = createToken();
    const expiresAt = Date.now() + ACCESS_TOKEN_LIFETIME_SECONDS * 1000;
    this.accessTokens.set(token, { ...grant, expiresAt });
    return token;
  }

  issueRefreshToken(grant: Grant): string {
    const token = createToken();
    this.refreshTokens.set(token, grant);
    this.saveRefreshTokens();
    return token;
  }

  findGrant(refreshToken: string): Grant | undefined {
    return this.refreshTokens.get(refreshToken);
  }

  verifyAuthorization(header: string | undefined): Grant | TokenRejection {
    const grant = this.accessTokens.get(/^Bearer (.+)$/.exec(header ?? '')?.[1] ?? '');
    if (!grant) return 'invalidToken';
    return grant.expiresAt > Date.now() ? grant : 'expiredToken';
  }

  expireAccessTokens(accountId: string): void {
    for (const grant of this.accessTokens.values()) {
      if (grant.accountId === accountId) grant.expiresAt = 0;
    }
  }

  revokeGrants(accountId: string): void {
    for (const grants of [this.refreshTokens, this.accessTokens]) {
      for (const [token, grant] of grants) if (grant.accountId === accountId) grants.delete(token);
    }
    this.saveRefreshTokens();
  }

  private saveRefreshTokens(): void {
    fs.writeFileSync(this.filePath, JSON.stringify([...this.refreshTokens]));
  }
}
