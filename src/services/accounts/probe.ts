import { equalBytes } from '@noble/ciphers/utils.js';
import { utf8ToBytes } from '@noble/hashes/utils.js';
import type { CryptoPrimitives } from '../../ports/crypto';
import type { RemoteObject, StorageProvider } from '../../ports/storage';
import { createByteSource } from '../../utils/bytes';
import { EngineError } from '../common/errors';
import { createId } from '../common/ids';

const MARKER_DIRECTORY = 'accounts';
const MARKER_NAME_PATTERN = /^[a-z2-7]{16}$/;

/** Writes, reads back and deletes a small object. Returns its metadata as the provider gave it. */
export async function runTestWrite(
  storage: StorageProvider,
  crypto: CryptoPrimitives,
): Promise<RemoteObject> {
  const bytes = crypto.getRandomBytes(32);
  const path = `probe-${createId(crypto)}`;
  const { remoteId } = await storage.putChunk({ path, source: createByteSource(bytes) });
  try {
    const [object, storedBytes] = await Promise.all([
      storage.stat(remoteId),
      storage.getChunk(remoteId, { offset: 0, length: bytes.length }),
    ]);
    if (!object || !equalBytes(bytes, storedBytes)) throw new EngineError('verificationFailed');
    return object;
  } finally {
    await storage.delete({ remoteId });
  }
}

/** A marker's name is the account's id, so one server under two addresses is still one account. */
export async function listMarkerIds(storage: StorageProvider): Promise<string[]> {
  const { objects } = await storage.list(MARKER_DIRECTORY);
  return objects
    .map((object) => object.name)
    .filter((name) => MARKER_NAME_PATTERN.test(name))
    .sort();
}

export async function writeMarker(storage: StorageProvider, accountId: string): Promise<void> {
  const source = createByteSource(utf8ToBytes(accountId));
  await storage.putChunk({ path: `${MARKER_DIRECTORY}/${accountId}`, source });
}
