import {
  isStorageError,
  StorageError,
  type ByteRange,
  type DeleteTarget,
  type PutRequest,
  type RemoteObject,
  type StorageProvider,
} from '../../../src/ports/storage';
import { KIB } from '../../../src/utils/bytes';
import { joinBytes } from './join-bytes';
import type { ObjectStore } from './object-store';
import { getBaseName, getParentPath } from './paths';
import {
  foldSegments,
  getChunkName,
  getSegmentLength,
  mergeSegments,
  parseSetId,
  type SegmentSet,
} from './segment-set';
import { SegmentUpload, type SegmentSizes } from './segment-upload';

const MIN_SEGMENT_BYTES = 256 * KIB;

interface SegmentOptions extends SegmentSizes {
  /** Persists the reduced `segmentBytes` after the store rejects a segment as `tooLarge`. */
  saveSegmentBytes?: (segmentBytes: number) => Promise<void>;
}

/**
 * Makes uploads resumable on a store that only takes whole objects: a chunk above `segmentBytes`
 * is kept as numbered objects in its directory, and presented as one. Paths are stored in NFC.
 */
export function createSegmentedStorage(
  store: ObjectStore,
  options: SegmentOptions,
): StorageProvider {
  let segmentBytes = options.segmentBytes;

  async function putChunk(request: PutRequest): Promise<RemoteObject> {
    const path = request.path.normalize('NFC');
    const upload = new SegmentUpload(store, { ...request, path }, { ...options, segmentBytes });
    try {
      return await upload.run();
    } catch (error) {
      const reducedBytes = getPreviousPowerOfTwo(getSegmentLength(upload.layout, 0));
      if (!isStorageError(error, 'tooLarge') || reducedBytes < MIN_SEGMENT_BYTES) throw error;
      if (reducedBytes < segmentBytes) {
        segmentBytes = reducedBytes;
        await options.saveSegmentBytes?.(segmentBytes);
      }
      await deleteChunk({ path, checkpoint: null }, request.signal);
      return putChunk({ ...request, checkpoint: null });
    }
  }

  async function findObjectIds(target: DeleteTarget, signal?: AbortSignal): Promise<string[]> {
    if ('remoteId' in target) {
      const set = parseSetId(store.addressing, target.remoteId);
      return set ? listKnownIds(set) : [target.remoteId];
    }
    const path = target.path.normalize('NFC');
    const { objects } = await store.list(getParentPath(path), signal);
    return objects
      .filter((object) => getChunkName(object.name) === getBaseName(path))
      .map((object) => object.remoteId);
  }

  async function deleteChunk(target: DeleteTarget, signal?: AbortSignal): Promise<void> {
    const objectIds = await findObjectIds(target, signal);
    if (objectIds.length > 0) await store.deleteObjects(objectIds, signal);
  }

  return {
    putChunk,
    delete: deleteChunk,
    quota: (signal) => store.quota(signal),

    getChunk(remoteId, range, signal) {
      const set = parseSetId(store.addressing, remoteId);
      return set ? readSet(store, set, range, signal) : store.getObject(remoteId, range, signal);
    },

    async stat(remoteId, signal) {
      const set = parseSetId(store.addressing, remoteId);
      const objects = await store.statObjects(set ? listKnownIds(set) : [remoteId], signal);
      if (!set) return objects[0] ?? null;
      const objectsById = new Map(objects.map((object) => [object?.remoteId, object]));
      const segments = set.objectIds.map((objectId) => objectsById.get(objectId) ?? null);
      return mergeSegments(remoteId, set, segments);
    },

    async list(directoryPath, signal) {
      const path = directoryPath.normalize('NFC');
      const { objects, directoryNames } = await store.list(path, signal);
      return { objects: foldSegments(store.addressing, path, objects), directoryNames };
    },
  };
}

function getPreviousPowerOfTwo(value: number): number {
  return 2 ** (Math.ceil(Math.log2(value)) - 1);
}

function listKnownIds(set: SegmentSet): string[] {
  return set.objectIds.filter((objectId) => objectId !== '');
}

async function readSet(
  store: ObjectStore,
  set: SegmentSet,
  range: ByteRange,
  signal?: AbortSignal,
) {
  const end = Math.min(range.offset + range.length, set.totalBytes);
  const blocks: Uint8Array[] = [];
  let position = range.offset;
  while (position < end) {
    const objectId = set.objectIds[Math.floor(position / set.segmentBytes)];
    if (!objectId) throw new StorageError('missing', 'A part of the file is missing.');
    const offset = position % set.segmentBytes;
    const length = Math.min(set.segmentBytes - offset, end - position);
    const block = await store.getObject(objectId, { offset, length }, signal);
    blocks.push(block);
    // After a truncated segment, later bytes would be returned at the wrong offset.
    if (block.length < length) break;
    position += length;
  }
  return joinBytes(blocks);
}
