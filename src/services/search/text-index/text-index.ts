import PQueue from 'p-queue';
import { createStore } from 'zustand/vanilla';
import type { Ports } from '../../../ports';
import { splitArray } from '../../../utils/arrays';
import { throwIfAborted } from '../../../utils/async';
import { MIB } from '../../../utils/bytes';
import { forEachConcurrently } from '../../../utils/concurrency';
import { yieldIfDue } from '../../../utils/time-slicer';
import { ignoreExpectedError } from '../../common/errors';
import type { PackStore } from '../../packs/pack-store';
import { SegmentBuilder } from './segment-builder';
import { SegmentStore } from './segment-store';
import { listStaleSegments, listUnindexedIds, planUpdate } from './update-plan';

const MAX_MEMORY_BYTES = 32 * MIB;
const DOWNLOAD_CONCURRENCY = 3;
/** The number of packs that are downloaded before their texts become searchable. */
const DOWNLOAD_BATCH_SIZE = 64;

/** `incomplete` means that some text could not be downloaded, read or indexed. */
export type TextIndexStatus = 'loading' | 'ready' | 'incomplete';

/** Keeps `segments` up to date with the recognised texts in `packs`. */
export class TextIndex {
  readonly store = createStore<{ status: TextIndexStatus }>(() => ({ status: 'loading' }));
  readonly segments: SegmentStore;

  /** Serialises the changes to `segments`. */
  private readonly queue = new PQueue({ concurrency: 1 });

  constructor(
    private readonly ports: Ports,
    private readonly packs: PackStore,
    maxMemoryBytes = MAX_MEMORY_BYTES,
  ) {
    this.segments = new SegmentStore(ports, maxMemoryBytes);
  }

  updateSegments(signal?: AbortSignal): Promise<void> {
    return this.queue.add(async () => {
      let isComplete = false;
      try {
        isComplete = await this.indexSources(signal);
      } finally {
        if (!signal?.aborted) this.store.setState({ status: isComplete ? 'ready' : 'incomplete' });
      }
    });
  }

  /** Reads only the segments' headers, and opens none. */
  deleteStaleSegments(): Promise<void> {
    return this.queue.add(async () => {
      await this.segments.loadHeaders();
      const sourceIds = this.listLocalSourceIds();
      for (const segment of listStaleSegments(this.segments.listSegments(), sourceIds))
        await this.segments.deleteSegment(segment);
    });
  }

  /** Local sources come first, since a download can take long. Returns false if any is left out. */
  private async indexSources(signal?: AbortSignal): Promise<boolean> {
    await this.segments.loadHeaders();
    await this.segments.openSegments(signal);
    const filterUnindexed = (ids: string[]) => listUnindexedIds(this.segments.listSegments(), ids);
    const packIds = this.packs.listPackIds();
    const sourceIds = packIds.concat(this.listLocalSourceIds());
    if (filterUnindexed(packIds).length > 0) this.store.setState({ status: 'loading' });
    await this.indexLocalSources(signal);
    await this.indexRemotePacks(filterUnindexed(packIds), signal);
    return filterUnindexed(sourceIds).length === 0;
  }

  private listLocalSourceIds(): string[] {
    return this.packs.listLocalSources().map(({ id }) => id);
  }

  private async indexLocalSources(signal?: AbortSignal): Promise<void> {
    const sources = this.packs.listLocalSources();
    const { sourceIdsToIndex, replacedSegments } = planUpdate(
      this.segments.listSegments(),
      sources.map(({ id }) => id),
    );
    const sourcesToIndex = sources.filter(({ id }) => sourceIdsToIndex.has(id));
    let builder = new SegmentBuilder(this.ports.clock);
    for (const source of sourcesToIndex) {
      await yieldIfDue(this.ports.clock);
      throwIfAborted(signal);
      const values = await source.readValues().catch(ignoreExpectedError(this.ports));
      if (values) await builder.addSource(source.id, values);
      const isLastSource = source === sourcesToIndex.at(-1);
      if (builder.isFull() || (isLastSource && !builder.isEmpty())) {
        await this.segments.addSegment(await builder.buildSegment());
        builder = new SegmentBuilder(this.ports.clock);
      }
    }
    for (const segment of replacedSegments) await this.segments.deleteSegment(segment);
  }

  private async indexRemotePacks(packIds: string[], signal?: AbortSignal): Promise<void> {
    const downloadPack = async (packId: string) => {
      throwIfAborted(signal);
      if (this.ports.device.getState().network === 'offline') return;
      await this.packs.downloadPack(packId, { signal }).catch(ignoreExpectedError(this.ports));
    };
    for (const batchIds of splitArray(packIds, DOWNLOAD_BATCH_SIZE)) {
      await forEachConcurrently(batchIds, DOWNLOAD_CONCURRENCY, downloadPack);
      await this.indexLocalSources(signal);
    }
  }
}
