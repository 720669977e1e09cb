import type { Ports } from '../../ports';
import type { Credentials, ProviderType, SignInResult } from '../../ports/providers';
import { isStorageError } from '../../ports/storage';
import { EngineError } from '../common/errors';
import { createId } from '../common/ids';
import type { Account, AccountSession } from './account';
import { getDescriptor } from './connection-cache';
import { listMarkerIds, runTestWrite, writeMarker } from './probe';
import { withThrottleRetry } from './throttle-retry';

export interface ConnectRequest extends SignInResult {
  type: ProviderType;
  /** Defaults to `displayName`. */
  label?: string;
  manualQuotaBytes?: number | null;
  /** Set when the user reconnects this account: signing in to any other is rejected. */
  reconnectAccountId?: string;
}

interface VerifiedSignIn extends Pick<
  AccountSession,
  'status' | 'quota' | 'maxChunkBytes' | 'maxConcurrentRequests'
> {
  accountId: string;
  credentials: Credentials;
}

function findKnownAccount(
  request: ConnectRequest,
  markerIds: string[],
  knownAccounts: Account[],
): Account | undefined {
  // The identity still matches after the user deleted the Tarn directory, marker included.
  const match =
    knownAccounts.find((account) => markerIds.includes(account.id)) ??
    knownAccounts.find(
      (account) => account.type === request.type && account.identity === request.identity,
    );
  const expected = knownAccounts.find((account) => account.id === request.reconnectAccountId);
  if (expected && match !== expected) {
    throw new EngineError('accountMismatch', { name: expected.displayName });
  }
  if (!expected && match?.isSignedIn && match.status !== 'needsReauth') {
    throw new EngineError('accountAlreadyConnected', { name: match.label });
  }
  return match;
}

/** Tests new credentials and determines which account they open. Changes no local state. */
export async function verifySignIn(
  ports: Ports,
  request: ConnectRequest,
  knownAccounts: Account[],
): Promise<VerifiedSignIn> {
  let { credentials } = request;
  const connection = getDescriptor(ports, request.type).openConnection(
    credentials,
    async (rotatedCredentials) => {
      credentials = rotatedCredentials;
    },
  );
  try {
    const storage = withThrottleRetry(connection.storage);
    const markerIds = await listMarkerIds(storage);
    const knownAccount = findKnownAccount(request, markerIds, knownAccounts);
    const accountId = knownAccount?.id ?? markerIds[0] ?? createId(ports.crypto);
    let status: AccountSession['status'] = 'ok';
    try {
      await runTestWrite(storage, ports.crypto);
      if (!markerIds.includes(accountId)) await writeMarker(storage, accountId);
    } catch (error) {
      // A full account that was used before must still connect, so that its files can be restored.
      if (!isStorageError(error, 'full') || markerIds.length === 0) throw error;
      status = 'full';
    }
    const quota = await storage.quota();
    const { maxChunkBytes = null, maxConcurrentRequests } = connection;
    return { accountId, credentials, status, quota, maxChunkBytes, maxConcurrentRequests };
  } finally {
    await connection.close?.();
  }
}
