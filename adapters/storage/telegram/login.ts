import type { CryptoPrimitives } from '../../../src/ports/crypto';
import type { Credentials } from '../../../src/ports/providers';
import { TelegramApi } from './api';
import { ChannelStore } from './channel-store';
import { CredentialStore, type SaveCredentials } from './credential-store';
import type { ConnectRpcClient } from './rpc-client';

/** What all open connections with one session key share, so that they use a single client. */
export class SharedLogin {
  private readonly api: TelegramApi;
  private readonly subscribers = new Set<{ saveCredentials: SaveCredentials }>();
  private store: ChannelStore | null = null;

  constructor(
    connectClient: ConnectRpcClient,
    private readonly crypto: CryptoPrimitives,
    credentials: Credentials,
  ) {
    const credentialStore = new CredentialStore(credentials, async (values) => {
      await Promise.all(
        [...this.subscribers].map(({ saveCredentials }) => saveCredentials(values)),
      );
    });
    this.api = new TelegramApi(connectClient, credentialStore);
  }

  /** The client disconnects when the last caller has called `releaseStore`. */
  acquireStore(saveCredentials: SaveCredentials) {
    const subscriber = { saveCredentials };
    this.subscribers.add(subscriber);
    this.store ??= new ChannelStore(this.api, this.crypto);

    const releaseStore = async () => {
      this.subscribers.delete(subscriber);
      if (this.subscribers.size > 0) return;
      this.store = null;
      await this.api.disconnect();
    };
    return { store: this.store, releaseStore };
  }
}
