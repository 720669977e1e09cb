import { utf8ToBytes } from '@noble/hashes/utils.js';
import { MIB } from '../../../utils/bytes';
import type { Replica } from '../../catalog/model';
import { EngineError } from '../../common/errors';
import { createId } from '../../common/ids';
import type { TransferContext } from '../transfer-context';

const OBJECTS_PER_SHARD = 4000;
/** WebDAV keeps a large chunk as one object for each this many bytes. */
const BYTES_PER_OBJECT = 4 * MIB;
const MAX_STEM_BYTES = 120;
/** A web server may execute or rewrite a file with one of these extensions when it is read. */
const SERVER_SIDE_EXTENSION =
  /^(ph(p\d?|ps|tml|ar|t)|f?cgi|pl|py|shtml?|var|asis|aspx?|jsp|(file)?part)$/i;

/** A replica's durable identity and progress, from before its first byte until it is recorded. */
export interface PendingReplica {
  id: string;
  accountId: string;
  path: string;
  checkpoint: string | null;
  confirmedBytes: number;
  /** Set once the provider has confirmed the whole object. */
  stored: Replica | null;
}

/** A unique name that every provider accepts and that still opens in the provider's own view. */
export function createReadableName(fileName: string, replicaId: string): string {
  const [, baseName = fileName, extension = 'bin'] =
    /^(.+)\.([a-z0-9]{1,8})$/i.exec(fileName) ?? [];
  const safeName = baseName
    .replace(/[^\p{L}\p{M}\p{N}()-]+/gu, '_')
    // OneDrive reserves `_vti_` anywhere in a name.
    .replace(/_(vti)_/gi, '_$1-');
  let stem = '';
  for (const character of safeName) {
    if (utf8ToBytes(stem + character).length > MAX_STEM_BYTES) break;
    stem += character;
  }
  return `${stem}-${replicaId}.${SERVER_SIDE_EXTENSION.test(extension) ? 'bin' : extension}`;
}

export function getWritablePoolId({ poolIndex }: TransferContext): string {
  const poolId = poolIndex.getWritablePoolId();
  if (poolId === null) throw new EngineError('accountUnavailable');
  return poolId;
}

export interface ReplicaNaming {
  /** Null for an encrypted or split file, whose objects have random names. */
  readableName: string | null;
  /**
   * Set after a failed verification, to end the name in `.bin`. OneDrive for work or school rewrites
   * the content of files with some extensions.
   */
  usesNeutralExtension: boolean;
  chunkOffset: number;
}

export function createPendingReplica(
  context: TransferContext,
  accountId: string,
  { readableName, usesNeutralExtension, chunkOffset }: ReplicaNaming,
): PendingReplica {
  const { catalog, ports } = context;
  const id = createId(ports.crypto);
  // Shards fill one after another, which keeps each listing small and the listings few.
  const objectCount =
    catalog.getTotals().recordCount +
    (catalog.getStoredBytes(accountId) + chunkOffset) / BYTES_PER_OBJECT;
  const shard = Math.floor(objectCount / OBJECTS_PER_SHARD);
  const suffix = usesNeutralExtension ? '.bin' : '';
  const name = readableName === null ? id : createReadableName(readableName + suffix, id);
  const path = `${getWritablePoolId(context)}/data/${shard}/${name}`;
  return { id, accountId, path, checkpoint: null, confirmedBytes: 0, stored: null };
}
