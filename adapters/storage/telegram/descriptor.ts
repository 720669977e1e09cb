import { bytesToHex } from '@noble/hashes/utils.js';
import type { CryptoPrimitives } from '../../../src/ports/crypto';
import type { ProviderDescriptor } from '../../../src/ports/providers';
import { MIB } from '../../../src/utils/bytes';
import { createSegmentedStorage } from '../common/segmented-storage';
import { TelegramApi } from './api';
import { CredentialStore } from './credential-store';
import { SharedLogin } from './login';
import type { ApiRegistration, ConnectRpcClient } from './rpc-client';
import { TelegramSignIn } from './sign-in';

/** Below the 2,000 MiB file limit of an account without Premium. */
const DEFAULT_MAX_CHUNK_BYTES = 1920 * MIB;
/** Parts expire until their message is sent, so this is the most that a long pause can cost. */
const DEFAULT_SEGMENT_BYTES = 64 * MIB;
/** Telegram limits the rate of messages, so more would only cause flood waits. */
const MAX_CONCURRENT_REQUESTS = 3;

export interface TelegramOptions {
  registration: ApiRegistration;
  crypto: CryptoPrimitives;
  connectClient: ConnectRpcClient;
  maxChunkBytes?: number;
  segmentBytes?: number;
}

export function createTelegramDescriptor({
  registration,
  crypto,
  connectClient,
  maxChunkBytes = DEFAULT_MAX_CHUNK_BYTES,
  segmentBytes = DEFAULT_SEGMENT_BYTES,
}: TelegramOptions): ProviderDescriptor {
  const logins = new Map<string | undefined, SharedLogin>();

  return {
    type: 'telegram',
    signIn: {
      kind: 'code',
      startSession() {
        const credentials = new CredentialStore({ loginId: bytesToHex(crypto.getRandomBytes(8)) });
        return new TelegramSignIn(new TelegramApi(connectClient, credentials), registration);
      },
    },
    openConnection(credentials, saveCredentials) {
      const login =
        logins.get(credentials.loginId) ?? new SharedLogin(connectClient, crypto, credentials);
      logins.set(credentials.loginId, login);
      const { store, releaseStore } = login.acquireStore(saveCredentials);
      return {
        storage: createSegmentedStorage(store, { segmentBytes }),
        maxChunkBytes,
        maxConcurrentRequests: MAX_CONCURRENT_REQUESTS,
        close: releaseStore,
      };
    },
  };
}
