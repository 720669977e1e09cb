import type { RemoteObject } from '../../ports/storage';
import { forEachConcurrently } from '../../utils/concurrency';
import { collectFolderFields } from '../catalog/folder-collisions';
import type { Field } from '../catalog/record';
import { isEngineError } from '../common/errors';
import type { KeyFile } from '../encryption/keyring-file';
import type { IndexDependencies } from './index-dependencies';
import { INDEX_REQUEST_CONCURRENCY, IndexDirectory } from './index-directory';
import { decryptBody, getFileType, isPlaintextName } from './index-file';
import { parseKeyFile } from './merge-index';
import { parseLines } from './record-pages';

export const POOL_ID_PATTERN = /^pool-[a-z2-7]{16}$/;

/** One pool's index on one account. */
export interface DiscoveredPool {
  poolId: string;
  accountId: string;
  hasFiles: boolean;
  isEncrypted: boolean;
  needsUpdate: boolean;
  /** When the index was last written, by the provider's clock. */
  modifiedAt: number;
  files: RemoteObject[];
}

/** A file that cannot be read counts as holding files. */
async function inspectHeaders(directory: IndexDirectory, files: RemoteObject[]) {
  try {
    for (const object of files) {
      const file = await directory.readFile(object);
      if (!file || file.header.hasFiles) return { hasFiles: true, needsUpdate: false };
    }
    return { hasFiles: false, needsUpdate: false };
  } catch (error) {
    if (!isEngineError(error, 'updateNeeded')) throw error;
    return { hasFiles: true, needsUpdate: true };
  }
}

/** Describes every pool on the account except `skippedPoolId`. Rejects if any request fails. */
export async function discoverPools(
  deps: IndexDependencies,
  accountId: string,
  skippedPoolId: string | null,
  signal: AbortSignal,
): Promise<DiscoveredPool[]> {
  const { directoryNames } = await deps.accounts.withConnection(
    accountId,
    ({ storage }) => storage.list('', signal),
    { signal },
  );
  const pools: DiscoveredPool[] = [];
  for (const poolId of directoryNames) {
    if (!POOL_ID_PATTERN.test(poolId) || poolId === skippedPoolId) continue;
    const directory = new IndexDirectory(deps, accountId, poolId, signal);
    const { files } = await directory.listObjects();
    const [newest] = files.sort((left, right) => (right.modifiedAt ?? 0) - (left.modifiedAt ?? 0));
    if (!newest) continue;
    pools.push({
      poolId,
      accountId,
      ...(await inspectHeaders(directory, files)),
      isEncrypted: files.some(({ name }) => !isPlaintextName(name)),
      modifiedAt: newest.modifiedAt ?? 0,
      files,
    });
  }
  return pools;
}

export async function readKeyFiles(
  deps: IndexDependencies,
  pool: DiscoveredPool,
  signal: AbortSignal,
): Promise<KeyFile[]> {
  const directory = new IndexDirectory(deps, pool.accountId, pool.poolId, signal);
  const objects = pool.files.filter(({ name }) => getFileType(name) === 'keys');
  const bodies = await Promise.all(objects.map((object) => directory.readBody(object)));
  return bodies.flatMap((body) => (body && parseKeyFile(body)) ?? []);
}

/** The merged fields of each of the pool's folders, by id. Skips damaged files. */
export async function readFolderFields(
  deps: IndexDependencies,
  pool: DiscoveredPool,
  keysById: Map<string, Uint8Array> | undefined,
  signal: AbortSignal,
): Promise<Map<string, Field[]>> {
  const { clock, crypto } = deps.ports;
  const directory = new IndexDirectory(deps, pool.accountId, pool.poolId, signal);
  const objects = pool.files.filter(
    ({ name }) => getFileType(name) === 'page' || getFileType(name) === 'changes',
  );
  const fieldsById = new Map<string, Field[]>();
  await forEachConcurrently(objects, INDEX_REQUEST_CONCURRENCY, async (object) => {
    const file = await directory.readFile(object);
    const body = file && decryptBody(crypto, { findKey: (id) => keysById?.get(id) }, file);
    const lines = body && (await parseLines(clock, body));
    for (const { record } of lines ?? []) collectFolderFields(fieldsById, record);
  });
  return fieldsById;
}
