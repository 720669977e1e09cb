import { bytesToHex } from '@noble/hashes/utils.js';
import type { Ports } from '../../ports';
import type { Hasher } from '../../ports/crypto';
import type { ByteRange } from '../../ports/storage';
import { throwIfAborted } from '../../utils/async';
import { MIB, splitRange } from '../../utils/bytes';
import { yieldIfDue } from '../../utils/time-slicer';

type HashPorts = Pick<Ports, 'files' | 'crypto' | 'clock'>;

/** Returns a SHA-256 hasher that has consumed `range` of a local file. */
export async function hashFileRange(
  ports: HashPorts,
  uri: string,
  range: ByteRange,
  signal?: AbortSignal,
): Promise<Hasher> {
  const hasher = ports.crypto.createHasher('sha256');
  for (const block of splitRange(range.offset, range.offset + range.length, MIB)) {
    await yieldIfDue(ports.clock);
    throwIfAborted(signal);
    hasher.update(await ports.files.readBytes(uri, block));
  }
  return hasher;
}

/** The hex SHA-256 of a local file's first `sizeBytes`. */
export async function hashFile(
  ports: HashPorts,
  file: { uri: string; sizeBytes: number },
  signal?: AbortSignal,
): Promise<string> {
  const hasher = await hashFileRange(
    ports,
    file.uri,
    { offset: 0, length: file.sizeBytes },
    signal,
  );
  return bytesToHex(hasher.digest());
}
