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

/** A typical round trip, plus the delay of a timer on a busy thread. */
const OVERLAP_MS = 150;
/** A faster link has a short round trip, and on a slower one it is a negligible share. */
const OVERLAP_DURATION_MS = { min: 400, max: 2000 };

interface SegmentPut {
  objectId: Promise<string>;
  startTime: number;
}

/** One attempt to store a chunk: its segments in order, then one confirmation of their sizes. */
export class SegmentUpload {
  readonly layout: SegmentLayout;
  private readonly checkpoint: z.infer<typeof checkpointSchema> | null;
  private readonly isWhole: boolean;
  private readonly objectPaths: string[];
  private objectIds: string[] = [];
  private earlyPut: SegmentPut | null = null;
  private lastPutDurationMs = 0;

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
    try {
      while (this.objectIds.length < this.objectPaths.length) {
        throwIfAborted(this.request.signal);
        await this.storeNextSegment(objectCheckpoint);
        objectCheckpoint = null;
      }
    } finally {
      await Promise.allSettled([this.earlyPut?.objectId]);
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
    const put = this.earlyPut ?? this.startPut(index, checkpoint);
    this.earlyPut = null;
    const timer = this.scheduleEarlyPut(index + 1, put.startTime);
    this.objectIds.push(await put.objectId.finally(() => clearTimeout(timer)));
    this.lastPutDurationMs = performance.now() - put.startTime;

    const endOffset = Math.min((index + 1) * this.layout.segmentBytes, this.layout.totalBytes);
    if (!this.isWhole) await this.reportCheckpoint(null, endOffset);
  }

  /**
   * Starts a segment just before the previous one is expected to end, so that the link is not idle
   * for a round trip. A store with opaque ids checkpoints inside a segment, which rules that out.
   */
  private scheduleEarlyPut(index: number, previousStartTime: number) {
    const durationMs = this.lastPutDurationMs;
    const canOverlap = this.store.addressing === 'path' && index < this.objectPaths.length;
    if (!canOverlap || durationMs < OVERLAP_DURATION_MS.min || durationMs > OVERLAP_DURATION_MS.max)
      return undefined;
    return setTimeout(
      () => {
        this.earlyPut = this.startPut(index, null);
        // The rejection is rethrown when the segment's turn comes.
        this.earlyPut.objectId.catch(() => {});
      },
      previousStartTime + durationMs - OVERLAP_MS - performance.now(),
    );
  }

  private startPut(index: number, checkpoint: string | null): SegmentPut {
    const { source, signal } = this.request;
    const path = this.objectPaths[index];
    if (path === undefined) throw new RangeError(`Segment index ${index} is out of range`);
    const start = index * this.layout.segmentBytes;
    const sizeBytes = getSegmentLength(this.layout, index);
    const objectId = this.store.putObject({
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
    return { objectId, startTime: performance.now() };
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
