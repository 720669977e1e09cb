import type { CryptoPrimitives } from '../../src/ports/crypto';
import type { Engine } from '../../src/services/engine';
import type { UploadRequest } from '../../src/services/transfers/transfer';
import { createFakePorts, type FakePorts } from '../../test/fakes/fake-ports';
import { joinUri } from '../../test/fakes/memory-file-system';
import type { MemoryProvider } from '../../test/fakes/memory-provider';

/** A device on which `connectAccounts` can sign in to `providers`. */
export function createDevicePorts(
  crypto: CryptoPrimitives,
  providers: MemoryProvider[],
): FakePorts {
  return createFakePorts(crypto, [
    {
      type: 'webdav',
      signIn: { kind: 'form' },
      openConnection({ providerIndex }) {
        const provider = providers[Number(providerIndex)];
        if (!provider) throw new Error(`No provider has providerIndex ${providerIndex}`);
        return provider.openConnection();
      },
    },
  ]);
}

export async function connectAccount(engine: Engine, providerIndex: number): Promise<void> {
  await engine.accounts.connectAccount({
    type: 'webdav',
    credentials: { providerIndex: String(providerIndex) },
    identity: `user-${providerIndex}`,
    displayName: `Account ${providerIndex}`,
  });
}

export async function connectAccounts(engine: Engine, providers: MemoryProvider[]): Promise<void> {
  for (const providerIndex of providers.keys()) await connectAccount(engine, providerIndex);
  await engine.poolIndex.sync();
}

/** Writes `bytes` to the device, and returns the request that uploads them. */
export function createUploadRequest(
  ports: FakePorts,
  folderId: string,
  name: string,
  bytes: Uint8Array,
): UploadRequest {
  const sourceUri = joinUri('file:///device', name);
  ports.files.setFile(sourceUri, bytes);
  return { sourceUri, name, folderId, sizeBytes: bytes.length };
}

export async function uploadFiles({ transfers }: Engine, requests: UploadRequest[]): Promise<void> {
  const ids = await transfers.enqueueUploads(requests);
  await Promise.all(ids.map((id) => transfers.waitForTransfer(id)));
}

export function assertNoReportedErrors({ reportedErrors }: FakePorts): void {
  if (reportedErrors.length > 0) throw reportedErrors[0];
}
