import { Catalog } from '../../../src/services/catalog/catalog';
import { ROOT_FOLDER_ID } from '../../../src/services/catalog/model';
import { splitPageText } from '../../../src/services/catalog/record-entry';
import { listLiveFiles } from '../../../src/services/catalog/queries';
import { createId } from '../../../src/services/common/ids';
import { createFakePorts } from '../../fakes/fake-ports';
import { computeSha256 } from '../../support/bytes';
import { testCrypto } from '../../support/test-device';

export const NO_MEDIA = { capturedAt: null, captureOffsetMinutes: null, durationMs: null };

export const toFileRef = ({ id }) => ({ type: 'file' as const, id });
export const toFolderRef = ({ id }) => ({ type: 'folder' as const, id });
export const hashText = (text) => computeSha256(Buffer.from(text));

export async function openCatalog(ports = createFakePorts(testCrypto, [])) {
  const catalog = new Catalog(ports);
  await catalog.load();
  return catalog;
}

export function createReplica(accountId) {
  const id = createId(testCrypto);
  return {
    id,
    accountId,
    remoteId: `objects/data/${id}`,
    state: 'stored' as const,
    checkedAt: null,
    providerHash: null,
  };
}

export function createVersion(content = createId(testCrypto), accountIds = ['account1']) {
  const sha256 = hashText(content);
  const sizeBytes = content.length;
  const replicas = accountIds.map(createReplica).sort((a, b) => (a.id < b.id ? -1 : 1));
  return {
    id: createId(testCrypto),
    sizeBytes,
    sha256,
    createdAt: Date.now(),
    keyId: null,
    requiredCopies: accountIds.length,
    chunks: [
      {
        id: createId(testCrypto),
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
    fileId: createId(testCrypto),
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

export function getFilePath(catalog, file) {
  return [...catalog.tree.getPath(file.folderId).slice(1), file].map(({ name }) => name).join('/');
}

/** The sorted paths of the live files. */
export function listPaths(catalog) {
  return listLiveFiles(catalog)
    .map((file) => getFilePath(catalog, file))
    .sort();
}

export function listRecordLines(catalog) {
  return catalog.records.captureTexts().flatMap(splitPageText).sort();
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
