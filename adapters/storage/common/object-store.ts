import type { PutRequest, RemoteObject, StorageProvider } from '../../../src/ports/storage';
import type { Addressing } from './segment-set';

/**
 * A store of whole objects, which `createSegmentedStorage` turns into a `StorageProvider`.
 * An object id is a `RemoteObject.remoteId`. An opaque one contains no comma or slash.
 */
export interface ObjectStore {
  addressing: Addressing;
  /**
   * Stores `source` as one object and returns its id. The store may report checkpoints of its own,
   * and gets the latest back on resume. Repeating a call with it must not create a second object.
   */
  putObject(request: PutRequest): Promise<string>;
  getObject: StorageProvider['getChunk'];
  /** One result for each id, in order: null where the provider confirms that it is absent. */
  statObjects(objectIds: string[], signal?: AbortSignal): Promise<(RemoteObject | null)[]>;
  /** A cheaper check of a new object. Null proves nothing, and `statObjects` then decides. */
  confirmSize?(
    objectId: string,
    expectedBytes: number,
    signal?: AbortSignal,
  ): Promise<RemoteObject | null>;
  /** Ignores ids that are already absent. */
  deleteObjects(objectIds: string[], signal?: AbortSignal): Promise<void>;
  /** Where two objects can share a name, the newer must come later. */
  list: StorageProvider['list'];
  quota: StorageProvider['quota'];
}
