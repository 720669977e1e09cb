import type { ChunkRef, MediaMetadata, Replica, Version } from './model';
import { FINAL_STAMP, INITIAL_STAMP, type Field } from './record';
import type { ChunkValue, MediaValue, ReplicaValue, VersionValue } from './record-schema';

/** The suffix shared by a replica's `replica/`, `state/` and `removed/` keys. */
export function getReplicaPath(ref: Omit<ChunkRef, 'fileId'>, replicaId: string): string {
  return `${ref.versionId}/${ref.chunkIndex}/${replicaId}`;
}

export function createTombstone(key: string): Field {
  return [key, FINAL_STAMP, null];
}

/** A flag is only ever set, so its stamp does not matter. */
export function createFlag(key: string): Field {
  return [key, INITIAL_STAMP, true];
}

export function encodeMedia(media: MediaMetadata): MediaValue {
  return [media.capturedAt, media.captureOffsetMinutes, media.durationMs];
}

export function encodeReplica(replica: Replica): ReplicaValue {
  return [replica.accountId, replica.remoteId, replica.providerHash, replica.checkedAt];
}

export function createReplicaFields(ref: Omit<ChunkRef, 'fileId'>, replica: Replica): Field[] {
  const path = getReplicaPath(ref, replica.id);
  const fields: Field[] = [[`replica/${path}`, INITIAL_STAMP, encodeReplica(replica)]];
  if (replica.state !== 'stored') fields.push([`state/${path}`, INITIAL_STAMP, replica.state]);
  return fields;
}

export interface VersionAttributes {
  /** Orders a file's versions: the highest is current. */
  stamp: number;
  mime: string;
  modifiedAt: number;
  fallbackName: string | null;
}

export function createVersionFields(version: Version, attributes: VersionAttributes): Field[] {
  const chunks = version.chunks.map((chunk): ChunkValue => {
    const sha256 = chunk.sha256 === version.sha256 ? null : chunk.sha256;
    return [chunk.id, chunk.sizeBytes, chunk.storedBytes, sha256, chunk.nonce];
  });
  const value: VersionValue = [
    version.sizeBytes,
    version.sha256,
    attributes.mime,
    version.createdAt,
    attributes.modifiedAt,
    version.keyId,
    version.requiredCopies,
    chunks,
    attributes.fallbackName,
  ];
  const replicaFields = version.chunks.flatMap((chunk, chunkIndex) =>
    chunk.replicas.flatMap((replica) =>
      createReplicaFields({ versionId: version.id, chunkIndex }, replica),
    ),
  );
  return [[`version/${version.id}`, attributes.stamp, value], ...replicaFields];
}
