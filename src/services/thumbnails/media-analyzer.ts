import PQueue from 'p-queue';
import type { Thumbnail } from '../../ports/media-analysis';
import { setMediaMetadata } from '../catalog/edits';
import type { FileItem, MediaMetadata } from '../catalog/model';
import type { Core } from '../core';
import type { PackStore } from '../packs/pack-store';
import { readCaptureTime } from '../photos/capture-time';
import { getMediaKind } from '../photos/media-kind';

/** The longer side. A JPEG of this size is about 20 KB and fills a third of a phone's width. */
const THUMBNAIL_PIXELS = 384;
const DECODE_CONCURRENCY = 2;
const DECODE_TIMEOUT_MS = 20_000;
const MAX_DECODE_ATTEMPTS = 2;

/** Derives the thumbnail, the capture time and the duration of a photo or a video. */
export class MediaAnalyzer {
  private readonly decodeQueue = new PQueue({
    concurrency: DECODE_CONCURRENCY,
    timeout: DECODE_TIMEOUT_MS,
  });

  constructor(
    private readonly core: Core,
    private readonly packs: PackStore,
  ) {}

  /** Records whatever the pool lacks. `uri` holds the content of `file`. */
  async analyzeFile(file: FileItem, uri: string): Promise<void> {
    const kind = getMediaKind(file);
    if (!kind) return;
    if (kind === 'image') {
      const captureTime = await readCaptureTime(this.core.ports.files, uri, file.capturedAt);
      if (captureTime) this.updateMetadata(file, captureTime);
    }

    const needsDuration = kind === 'video' && file.durationMs === null;
    await this.packs.prepareLookups();
    if (this.packs.hasValue(file.sha256) && !needsDuration) return;
    const thumbnail = await this.decodeQueue.add(() => this.decodeFile(file.sha256, uri, kind));
    if (!thumbnail) return;
    const { bytes, durationMs } = thumbnail;
    if (Number.isFinite(durationMs)) this.updateMetadata(file, { durationMs });
    if (!this.packs.hasValue(file.sha256)) await this.packs.putValue(file.sha256, bytes);
  }

  /** Skips a write that changes nothing, since each one is published to every account. */
  private updateMetadata(file: FileItem, patch: Partial<MediaMetadata>): void {
    const fields = Object.keys(patch) as (keyof MediaMetadata)[];
    if (fields.some((field) => patch[field] !== file[field]))
      setMediaMetadata(this.core.catalog, file.id, patch);
  }

  /**
   * Each attempt first appends a byte to a marker file, so that content which crashes the native
   * decoder cannot crash the app at every launch.
   */
  private async decodeFile(
    sha256: string,
    uri: string,
    kind: 'image' | 'video',
  ): Promise<Thumbnail | null> {
    const { files, thumbnailer } = this.core.ports;
    const markerUri = files.getAppUri('cache', 'decode-attempts', sha256);
    const attemptCount = (await files.statFile(markerUri))?.sizeBytes ?? 0;
    if (attemptCount >= MAX_DECODE_ATTEMPTS) return null;
    await files.writeBytes(markerUri, attemptCount, new Uint8Array(1));

    const thumbnail = await thumbnailer
      .createThumbnail(uri, kind, THUMBNAIL_PIXELS)
      .catch(() => null);
    if (thumbnail) await files.deleteEntry(markerUri);
    return thumbnail;
  }
}
