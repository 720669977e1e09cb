import type { Ports } from '../../ports';
import { createId } from './ids';

type FilePorts = Pick<Ports, 'files' | 'crypto'>;

/** An unused URI in the directory that is swept at launch. */
export function createTemporaryUri({ files, crypto }: FilePorts): string {
  return files.getAppUri('cache', 'temporary', createId(crypto));
}

/** A crash leaves either the whole of `bytes` at `uri`, or what was there before. */
export async function writeFileAtomically(ports: FilePorts, uri: string, bytes: Uint8Array) {
  const temporaryUri = createTemporaryUri(ports);
  await ports.files.writeBytes(temporaryUri, 0, bytes);
  await ports.files.moveFile(temporaryUri, uri);
}
