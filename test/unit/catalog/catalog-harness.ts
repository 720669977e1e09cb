import * as nodeCrypto from 'node:crypto';
import { createNativeCrypto } from '../../../adapters/crypto/native-crypto';
import { Catalog } from '../../../src/services/catalog/catalog';
import { ROOT_FOLDER_ID } from '../../../src/services/catalog/model';
import { listLiveFiles } from '../../../src/services/catalog/queries';
import { createId } from '../../../src/services/common/ids';
import { createFakePorts } from '../../fakes/fake-ports';

const nativeCrypto = createNativeCrypto(nodeCrypto);

/** Real cryptography, except that scrypt is cheap. */
export const crypto = {
  ...nativeCrypto,
  deriveKey: async (password, salt) => nodeCrypto.scryptSync(password, salt, 32, { N: 16 }),
};

export const NO_MEDIA = { capturedAt: null, captureOffsetMinutes: null, durationMs: null };

export const toFileRef = ({ id }) => ({ type: 'file' as const, id });
export const toFolderRef = ({ id }) => ({ type: 'folder' as const, id });
export const hashText = (text) => nodeCrypto.createHash('sha256').update(text).digest('hex');

export async function openCatalog(ports = createFakePorts(crypto, [])) {
  const catalog = new Catalog(ports);
  await catalog.load();
  return catalog;
}

export function createReplica(accountId) {
  const id = createId(crypto);
  return {
    id,
    accountId,
    remoteId: `objects/data/${id}`,
    state: 'stored' as const,
    checkedAt: null,
    providerHash: null,
  };
}

export function createVersion(content = createId(crypto), accountIds = ['account1']) {
  const sha256 = hashText(content);
  const sizeBytes = content.length;
  const replicas = accountIds.map(createReplica).sort((a, b) => (a.id < b.id ? -1 : 1));
  return {
    id: createId(crypto),
    sizeBytes,
    sha256,
    createdAt: Date.now(),
    keyId: null,
    requiredCopies: accountIds.length,
    chunks: [
      {
        id: createId(crypto),
        index: 0,
        sizeBytes,
        storedBytes: sizeBytes,
        sha256,
        nonce: null,
        replicas,
      },
    ],
  };
}

export function addFile(catalog, name, overrides = {}) {
  return catalog.addVersion({
    fileId: createId(crypto),
    folderId: ROOT_FOLDER_ID,
    name,
    mime: 'text/plain',
    modifiedAt: 0,
    media: NO_MEDIA,
    version: createVersion(),
    ...overrides,
  });
}

export function addVersion(catalog, file, version = createVersion()) {
  addFile(catalog, file.name, { fileId: file.id, version });
  return version;
}

export function getChunkRef(file) {
  return { fileId: file.id, versionId: file.currentVersionId, chunkIndex: 0 };
}

/** The sorted paths of the live files. */
export function listPaths(catalog) {
  const getNames = (file) =>
    [...catalog.tree.getPath(file.folderId).slice(1), file].map(({ name }) => name);
  return listLiveFiles(catalog)
    .map((file) => getNames(file).join('/'))
    .sort();
}

export function listRecordLines(catalog) {
  return catalog.records
    .listEntries()
    .map((entry) => entry.json)
    .sort();
}

export function mergeRecordLines(catalog, lines) {
  catalog.batchChanges(() =>
    lines.forEach((line) => catalog.records.mergeRecord(JSON.parse(line))),
  );
}

export function syncCatalogs(left, right) {
  mergeRecordLines(left, listRecordLines(right));
  mergeRecordLines(right, listRecordLines(left));
}

/** A second device that has merged everything in `catalog`. */
export async function forkCatalog(catalog) {
  const fork = await openCatalog();
  mergeRecordLines(fork, listRecordLines(catalog));
  return fork;
}

export function listGarbageIds(catalog, file) {
  return catalog.records.readFile(file.id).garbage.map(({ replica }) => replica.remoteId);
}
