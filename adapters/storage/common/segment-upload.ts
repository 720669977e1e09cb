import { z } from 'zod';
import type { PutRequest, RemoteObject } from '../../../src/ports/storage';
import { throwIfAborted } from '../../../src/utils/async';
import { parseCheckpoint } from './checkpoint';
import { createNotStoredError } from './http-errors';
import type { ObjectStore } from './object-store';
import {
  formatSetId,
  getSegmentLength,
  isStoredWhole,
  listSegmentPaths,
  mergeSegments,
  type SegmentLayout,
} from './segment-set';

const checkpointSchema = z.object({
  segmentBytes: z.int().positive(),
  storedCount: z.int().nonnegative(),
  /** The stored segments' ids, where they cannot be derived from the path. */
  opaqueIds: z.array(z.string()).optional(),
  /** The store's own checkpoint within the next segment. */
  objectCheckpoint: z.string().nullable(),
});

/**
 * One attempt to store a chunk: its segments, then one confirmation of their sizes. A segment starts
 * only after the previous one is checkpointed, so a kill loses at most one.
 */
export class SegmentUpload {
  readonly layout: SegmentLayout;
  private readonly checkpoint: z.infer<typeof checkpointSchema> | null;
  private readonly isWhole: boolean;
  private readonly objectPaths: string[];
  private objectIds: string[] = [];

  constructor(
    private readonly store: ObjectStore,
    private readonly request: PutRequest,
    segmentBytes: number,
  ) {
    this.checkpoint = parseCheckpoint(request.checkpoint, checkpointSchema);
    this.layout = {
      totalBytes: request.source.sizeBytes,
      segmentBytes: this.checkpoint?.segmentBytes ?? segmentBytes,
    };
    this.isWhole = isStoredWhole(request.path, this.layout);
    this.objectPaths = this.isWhole ? [request.path] : listSegmentPaths(request.path, this.layout);
  }

  async run(): Promise<RemoteObject> {
    let objectCheckpoint = await this.restoreProgress();
    while (this.objectIds.length < this.objectPaths.length) {
      throwIfAborted(this.request.signal);
      await this.storeNextSegment(objectCheckpoint);
      objectCheckpoint = null;
    }
    return this.confirmSegments();
  }

  /** Keeps the checkpoint's segments up to the first lost one. Returns the store's checkpoint. */
  private async restoreProgress(): Promise<string | null> {
    if (!this.checkpoint) return null;
    const { storedCount, opaqueIds, objectCheckpoint } = this.checkpoint;
    if (storedCount === 0) return objectCheckpoint;

    this.objectIds = opaqueIds ?? this.objectPaths.slice(0, storedCount);
    const segments = await this.store.statObjects(this.objectIds, this.request.signal);
    const lostIndex = segments.findIndex(
      (segment, index) => segment?.sizeBytes !== getSegmentLength(this.layout, index),
    );
    if (lostIndex === -1) return objectCheckpoint;
    await this.store.deleteObjects(this.objectIds.splice(lostIndex), this.request.signal);
    return null;
  }

  private async storeNextSegment(checkpoint: string | null): Promise<void> {
    const index = this.objectIds.length;
    const { source, signal } = this.request;
    const path = this.objectPaths[index];
    if (path === undefined) throw new RangeError(`Segment index ${index} is out of range`);
    const start = index * this.layout.segmentBytes;
    const sizeBytes = getSegmentLength(this.layout, index);
    const objectId = await this.store.putObject({
      path,
      source: {
        sizeBytes,
        read: ({ offset, length }) => source.read({ offset: start + offset, length }),
      },
      checkpoint,
      onCheckpoint: (objectCheckpoint, confirmedBytes) =>
        this.reportCheckpoint(objectCheckpoint, start + confirmedBytes),
      signal,
    });
    this.objectIds.push(objectId);
    if (!this.isWhole) await this.reportCheckpoint(null, start + sizeBytes);
  }

  private async reportCheckpoint(objectCheckpoint: string | null, confirmedBytes: number) {
    const checkpoint: z.infer<typeof checkpointSchema> = {
      segmentBytes: this.layout.segmentBytes,
      storedCount: this.objectIds.length,
      opaqueIds: this.store.addressing === 'opaque' ? this.objectIds : undefined,
      objectCheckpoint,
    };
    await this.request.onCheckpoint?.(JSON.stringify(checkpoint), confirmedBytes);
  }

  private async confirmSegments(): Promise<RemoteObject> {
    const { store, request, layout, objectIds } = this;
    const [firstId = ''] = objectIds;
    const confirmed =
      this.isWhole && (await store.confirmSize?.(firstId, layout.totalBytes, request.signal));
    if (confirmed) return confirmed;

    const segments = await store.statObjects(objectIds, request.signal);
    const setId = formatSetId(store.addressing, request.path, { ...layout, objectIds });
    const object = this.isWhole ? segments[0] : mergeSegments(setId, layout, segments);
    if (!object) throw createNotStoredError();
    return object;
  }
}
