import type { RpcEnvelope } from '../../telegram/wire-format';
import type { AccountState } from './account-state';
import { RpcError } from './rpc';

/** Signed in from the start. Test devices share it, so it may have several clients. */
export const PRESET_AUTH_KEY = 'preset-auth-key';

/** Decides which auth keys may make requests. */
export class Sessions {
  private readonly revokedKeys = new Set<string>();
  private readonly duplicatedKeys = new Set<string>();
  private readonly clientIdsByKey = new Map<string, string[]>();

  constructor(private readonly state: AccountState) {
    state.authorizedKeys.add(PRESET_AUTH_KEY);
  }

  assertAuthorized({ authKey, clientId, kind }: RpcEnvelope): void {
    if (!this.state.authorizedKeys.has(authKey)) throw new RpcError(401, 'AUTH_KEY_UNREGISTERED');
    if (this.revokedKeys.has(authKey)) throw new RpcError(401, 'SESSION_REVOKED');
    // File transfers may use any number of connections.
    if (kind === 'main' && authKey !== PRESET_AUTH_KEY) this.trackClient(authKey, clientId);
    if (this.duplicatedKeys.has(authKey)) throw new RpcError(406, 'AUTH_KEY_DUPLICATED');
  }

  /** Ends the current sessions. A later sign-in still succeeds. */
  revokeSessions(): void {
    for (const authKey of this.state.authorizedKeys) this.revokedKeys.add(authKey);
  }

  restoreSessions(): void {
    this.revokedKeys.clear();
  }

  /** A request from a client that a newer one has replaced shows that both are connected. */
  private trackClient(authKey: string, clientId: string): void {
    const clientIds = this.clientIdsByKey.get(authKey) ?? [];
    if (!clientIds.includes(clientId)) this.clientIdsByKey.set(authKey, [...clientIds, clientId]);
    else if (clientIds.at(-1) !== clientId) this.duplicatedKeys.add(authKey);
  }
}
