import PQueue from 'p-queue';
import { MIB } from '../../utils/bytes';
import { Emitter } from '../../utils/emitter';
import { getOrCreate } from '../../utils/maps';
import { createThrottle } from '../../utils/throttle';
import type { FileItem } from '../catalog/model';
import { FileCache } from '../common/file-cache';
import type { Core, Service } from '../core';
import type { LocalCopies } from '../local-copies/local-copies';
import { PackStore } from '../packs/pack-store';
import { getMediaKind } from '../photos/media-kind';
import { MediaAnalyzer } from './media-analyzer';

/** About 10,000 thumbnails. */
const MAX_PACK_CACHE_BYTES = 200 * MIB;
/** About 800 thumbnails, many screens' worth. */
const MAX_IMAGE_CACHE_BYTES = 16 * MIB;
const CHANGE_INTERVAL_MS = 100;

export function createThumbnailPacks(core: Core): PackStore {
  return new PackStore(core, {
    kind: 'thumbnails',
    directory: 'cache',
    maxCacheBytes: MAX_PACK_CACHE_BYTES,
  });
}

/** Makes a thumbnail at each upload and provides it to views. Never downloads an original. */
export class Thumbnails implements Service {
  /** Emits when `hasThumbnail` may have changed for some file. */
  readonly changes = new Emitter();

  private readonly analyzer: MediaAnalyzer;
  /** An image view needs a file, so each thumbnail that is shown is copied out of its pack. */
  private readonly imageCache: FileCache;
  private readonly writesByHash = new Map<string, Promise<void>>();
  /** Locating an original can make the photo library export a copy of it. */
  private readonly backfillQueue = new PQueue({ concurrency: 1 });
  private readonly changeTimer = createThrottle(() => this.changes.emit(), CHANGE_INTERVAL_MS);

  constructor(
    private readonly core: Core,
    private readonly packs: PackStore,
    private readonly localCopies: LocalCopies,
  ) {
    this.analyzer = new MediaAnalyzer(core, packs);
    this.imageCache = new FileCache(
      core.ports.files,
      ['cache', 'thumbnails'],
      MAX_IMAGE_CACHE_BYTES,
    );
    packs.changes.subscribe(this.changeTimer.schedule);
    core.transfers.addUploadHook(async ({ upload, file, version }) => {
      // Encrypting an old version uploads content that is not the file's current one.
      if (version.sha256 === file.sha256) await this.analyzeFile(file, upload.sourceUri);
    });
  }

  load(): Promise<void> {
    return this.imageCache.clear().catch(this.core.ports.reportCrash);
  }

  stop(): void {
    this.changeTimer.cancel();
  }

  /** Leaves no thumbnail from an encrypted pack on the device. */
  async clearCache(): Promise<void> {
    await this.imageCache.clear();
    await this.packs.deleteDecryptedPacks();
  }

  hasThumbnail({ sha256 }: FileItem): boolean {
    return this.packs.hasValue(sha256);
  }

  /** Lets a recycled list cell show its image in its first frame. */
  getCachedUri({ sha256 }: FileItem): string | null {
    return this.imageCache.touchFile(sha256) ? this.imageCache.getUri(sha256) : null;
  }

  /** Downloads the thumbnail's pack if necessary. Null if the pool has no thumbnail of `sha256`. */
  async fetchUri(sha256: string, signal?: AbortSignal): Promise<string | null> {
    if (!(this.imageCache.touchFile(sha256) && (await this.imageCache.findUri(sha256)))) {
      const bytes = await this.packs.readValue(sha256, { signal });
      if (!bytes) return null;
      await getOrCreate(this.writesByHash, sha256, () =>
        this.writeImage(sha256, bytes).finally(() => this.writesByHash.delete(sha256)),
      );
    }
    return this.imageCache.getUri(sha256);
  }

  /** Makes a missing thumbnail from the copy of the file on this device, if there is one. */
  async backfillThumbnail(fileId: string, signal?: AbortSignal): Promise<void> {
    await this.backfillQueue.add(async () => {
      const file = this.core.catalog.getFile(fileId);
      if (signal?.aborted || !file || !getMediaKind(file) || this.hasThumbnail(file)) return;
      const uri = await this.localCopies.findLocalUri(fileId, file.currentVersionId);
      if (uri) await this.analyzeFile(file, uri);
    });
  }

  private async analyzeFile(file: FileItem, uri: string): Promise<void> {
    await this.analyzer.analyzeFile(file, uri);
    if (this.hasThumbnail(file)) this.changeTimer.schedule();
  }

  private async writeImage(sha256: string, bytes: Uint8Array): Promise<void> {
    await this.core.ports.files.writeBytes(this.imageCache.getUri(sha256), 0, bytes);
    await this.imageCache.registerFile(sha256, bytes.length);
  }
}
