import type { ICryptoProvider } from '@mtcute/core/utils.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, randomBytes } from '@noble/hashes/utils.js';
import { pbkdf2, sha512 } from '@noble/hashes/webcrypto.js';
import type { Fetch } from '../../adapters/storage/common/http';
import type { CredentialStore } from '../../adapters/storage/telegram/credential-store';
import type { RpcClient } from '../../adapters/storage/telegram/rpc-client';
import { decodeMessage, encodeMessage, type RpcEnvelope } from './wire-format';

/** The primitives that mtcute's SRP code calls. */
const srpCrypto: Pick<ICryptoProvider, 'sha256' | 'pbkdf2' | 'randomBytes'> = {
  sha256,
  randomBytes,
  pbkdf2: (password, salt, iterations) =>
    pbkdf2(sha512, password, salt, { c: iterations, dkLen: 64 }),
};

/** Sends Telegram requests to the local server over HTTP, in place of MTProto. */
export async function connectLocalClient(
  { origin, fetch }: { origin: string; fetch: Fetch },
  credentials: CredentialStore,
): Promise<RpcClient> {
  const clientId = bytesToHex(randomBytes(8));
  const authKey = credentials.values.authKey ?? bytesToHex(randomBytes(16));
  if (!credentials.values.authKey) await credentials.setValue('authKey', authKey);

  return {
    async call(request, { kind = 'main', dcId, abortSignal }) {
      const envelope: RpcEnvelope = { authKey, clientId, kind, dcId, request };
      const response = await fetch(`${origin}/rpc/${request._}`, {
        method: 'POST',
        body: encodeMessage(envelope),
        signal: abortSignal,
      });
      if (!response.ok) throw new Error(`${request._} failed with HTTP ${response.status}.`);
      return decodeMessage(new Uint8Array(await response.arrayBuffer()));
    },
    async computePasswordProof(challenge, password) {
      const { computeSrpParams } = await import('@mtcute/core/utils.js');
      return computeSrpParams(srpCrypto as ICryptoProvider, challenge, password);
    },
    // HTTP leaves no socket of the client's own to close.
    close: async () => undefined,
  };
}
