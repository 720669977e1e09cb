import type { VersionAttributes } from './file-fields';
import {
  ROOT_FOLDER_ID,
  type Chunk,
  type FileItem,
  type Replica,
  type ReplicaState,
  type Version,
} from './model';
import { FieldReader, type Field } from './record';
import type { MediaValue, ReplicaValue, VersionValue } from './record-schema';

interface VersionEntry extends VersionAttributes {
  version: Version;
}

/** A replica that has left the catalog and whose remote object is still to be deleted. */
export interface GarbageReplica {
  /** See `getReplicaPath`. */
  path: string;
  versionId: string;
  replica: Replica;
  /** Undefined once the version has been replaced by its tombstone. */
  chunk: Chunk | undefined;
}

/** What a file's merged fields mean. */
export interface FileView {
  reader: FieldReader;
  /** Null when no version is left. `folderId` may name a folder that does not exist. */
  file: FileItem | null;
  /** The current version first. */
  versions: VersionEntry[];
  /** Dropped versions whose deletion has not begun. */
  droppedVersions: VersionEntry[];
  garbage: GarbageReplica[];
  purgedHashes: string[];
  /** For each version that was moved into or out of this file, the id of the file that has it. */
  ownerIds: Map<string, string>;
}

function decodeVersion(id: string, [, stamp, value]: Field, reader: FieldReader): VersionEntry {
  const [sizeBytes, sha256, mime, createdAt, modifiedAt, keyId, copies, chunkValues, fallbackName] =
    value as VersionValue;
  const chunks = chunkValues.map(([chunkId, chunkBytes, storedBytes, chunkHash, nonce], index) => ({
    id: chunkId,
    index,
    sizeBytes: chunkBytes,
    storedBytes,
    sha256: chunkHash ?? sha256,
    nonce,
    replicas: [],
  }));
  const requiredCopies = reader.getValue(`copies/${id}`, copies);
  const version = { id, sizeBytes, sha256, createdAt, keyId, requiredCopies, chunks };
  return { version, stamp, mime, modifiedAt, fallbackName };
}

function createFileItem(id: string, reader: FieldReader, current: VersionEntry): FileItem {
  const media = reader.getValue<MediaValue>('media', [null, null, null]);
  return {
    id,
    folderId: reader.getValue('parent', ROOT_FOLDER_ID),
    name: reader.getValue('name', current.fallbackName ?? id),
    mime: current.mime,
    sizeBytes: current.version.sizeBytes,
    sha256: current.version.sha256,
    encrypted: current.version.keyId !== null,
    starred: reader.getValue('starred', false),
    createdAt: reader.getValue('created', current.version.createdAt),
    modifiedAt: current.modifiedAt,
    trashedAt: reader.getValue<number | null>('trashed', null),
    currentVersionId: current.version.id,
    capturedAt: media[0],
    captureOffsetMinutes: media[1],
    durationMs: media[2],
  };
}

function compareNewestFirst(left: VersionEntry, right: VersionEntry): number {
  return right.stamp - left.stamp || (left.version.id < right.version.id ? 1 : -1);
}

export function isStored(replica: Replica): boolean {
  return replica.state === 'stored';
}

/** Adds each replica to its chunk, and returns those that belong to none of `versions`. */
function attachReplicas(
  candidates: GarbageReplica[],
  versions: VersionEntry[],
  reader: FieldReader,
): GarbageReplica[] {
  const listed = candidates.filter(({ versionId }) =>
    versions.some(({ version }) => version.id === versionId),
  );
  const kept = listed.filter(({ path }) => !reader.hasField(`removed/${path}`));
  for (const { chunk, replica } of kept) chunk?.replicas.push(replica);

  // Removals that would leave a chunk with no stored replica are void.
  const revived = listed.filter(
    ({ chunk, replica }) => isStored(replica) && !chunk?.replicas.some(isStored),
  );
  for (const { chunk, replica } of revived) chunk?.replicas.push(replica);

  const attached = new Set(kept.concat(revived));
  return candidates.filter((candidate) => !attached.has(candidate));
}

export function decodeFile(fileId: string, fields: Field[]): FileView {
  const reader = new FieldReader(fields);
  const entriesById = new Map<string, VersionEntry>();
  const replicaFields: Field[] = [];
  const purgedHashes: string[] = [];
  const ownerIds = new Map<string, string>();

  for (const field of fields) {
    const [key, , value] = field;
    if (value === null || !key.includes('/')) continue;
    const [prefix, versionId = ''] = key.split('/', 2);
    if (prefix === 'purged') purgedHashes.push(value as string);
    if (prefix === 'owner') ownerIds.set(versionId, value as string);
    if (reader.getValue(`owner/${versionId}`, fileId) !== fileId) continue;
    if (prefix === 'version') entriesById.set(versionId, decodeVersion(versionId, field, reader));
    if (prefix === 'replica') replicaFields.push(field);
  }

  const entries = Array.from(entriesById.values()).sort(compareNewestFirst);
  const keptEntries = entries.filter(({ version }) => !reader.hasField(`dropped/${version.id}`));
  // Drops that would leave the file with no version are void: only a purge ends a file.
  const versions = keptEntries.length > 0 ? keptEntries : entries;

  const candidates = replicaFields.map(([key, , value]): GarbageReplica => {
    const path = key.slice('replica/'.length);
    const [versionId = '', chunkIndex, id = ''] = path.split('/');
    const [accountId, remoteId, providerHash, checkedAt] = value as ReplicaValue;
    const state = reader.getValue<ReplicaState>(`state/${path}`, 'stored');
    const replica = { id, accountId, remoteId, state, checkedAt, providerHash };
    const chunk = entriesById.get(versionId)?.version.chunks[Number(chunkIndex)];
    return { path, versionId, replica, chunk };
  });

  return {
    reader,
    file: versions[0] ? createFileItem(fileId, reader, versions[0]) : null,
    versions,
    droppedVersions: entries.filter((entry) => !versions.includes(entry)),
    garbage: attachReplicas(candidates, versions, reader),
    purgedHashes,
    ownerIds,
  };
}
