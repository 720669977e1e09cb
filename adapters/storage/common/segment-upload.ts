import { z } from 'zod';
import type { PutRequest, RemoteObject } from '../../../src/ports/storage';
import { throwIfAborted } from '../../../src/utils/async';
import { runPipeline } from '../../../src/utils/pipeline';
import { StartPacer } from '../../../src/utils/start-pacer';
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

export interface SegmentSizes {
  /** The largest object. It also bounds the bytes sent past the checkpoint, which a kill loses. */
  segmentBytes: number;
  /**
   * Cuts a chunk above `segmentBytes` this much smaller, so that one segment keeps the link busy
   * while another waits for its response. Only for a store that reports no checkpoints of its own.
   */
  pipelinedSegmentBytes?: number;
}

/** One attempt to store a chunk: its segments in order, then one confirmation of their sizes. */
export class SegmentUpload {
  readonly layout: SegmentLayout;
  private readonly checkpoint: z.infer<typeof checkpointSchema> | null;
  private readonly isWhole: boolean;
  private readonly objectPaths: string[];
  private readonly concurrency: number;
  private readonly pacer = new StartPacer();
  private objectIds: string[] = [];

  constructor(
    private readonly store: ObjectStore,
    private readonly request: PutRequest,
    { segmentBytes, pipelinedSegmentBytes = segmentBytes }: SegmentSizes,
  ) {
    this.checkpoint = parseCheckpoint(request.checkpoint, checkpointSchema);
    const totalBytes = request.source.sizeBytes;
    const newSegmentBytes =
      totalBytes > segmentBytes ? Math.min(segmentBytes, pipelinedSegmentBytes) : segmentBytes;
    this.layout = { totalBytes, segmentBytes: this.checkpoint?.segmentBytes ?? newSegmentBytes };
    this.concurrency = Math.max(1, Math.floor(segmentBytes / this.layout.segmentBytes));
    this.isWhole = isStoredWhole(request.path, this.layout);
    this.objectPaths = this.isWhole ? [request.path] : listSegmentPaths(request.path, this.layout);
  }

  async run(): Promise<RemoteObject> {
    throwIfAborted(this.request.signal);
    const objectCheckpoint = await this.restoreProgress();
    if (this.isWhole)
      this.objectIds = [await this.putSegment(0, objectCheckpoint, this.request.signal)];
    else await this.storeRemainingSegments(objectCheckpoint);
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

  /** `objectCheckpoint` is the store's checkpoint within the first remaining segment. */
  private storeRemainingSegments(objectCheckpoint: string | null): Promise<void> {
    const firstIndex = this.objectIds.length;
    return runPipeline([...this.objectPaths.keys()].slice(firstIndex), {
      windowSize: this.concurrency,
      signal: this.request.signal,
      processItem: (index, signal) =>
        this.pacer.runTask(this.concurrency, signal, () =>
          this.putSegment(index, index === firstIndex ? objectCheckpoint : null, signal),
        ),
      onResult: (objectId) => this.recordSegment(objectId),
    });
  }

  private async recordSegment(objectId: string): Promise<void> {
    this.objectIds.push(objectId);
    const { segmentBytes, totalBytes } = this.layout;
    await this.reportCheckpoint(null, Math.min(this.objectIds.length * segmentBytes, totalBytes));
  }

  private putSegment(index: number, checkpoint: string | null, signal: AbortSignal | undefined) {
    const { source } = this.request;
    const path = this.objectPaths[index];
    if (path === undefined) throw new RangeError(`Segment index ${index} is out of range`);
    const start = index * this.layout.segmentBytes;
    const sizeBytes = getSegmentLength(this.layout, index);
    return this.store.putObject({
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
