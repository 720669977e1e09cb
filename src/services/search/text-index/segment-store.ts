import type { Ports } from '../../../ports';
import type { ByteRange } from '../../../ports/storage';
import { throwIfAborted } from '../../../utils/async';
import { sumSizes } from '../../../utils/bytes';
import { Emitter } from '../../../utils/emitter';
import { ShardedMap } from '../../../utils/sharded-map';
import { mapInSlices, yieldIfDue } from '../../../utils/time-slicer';
import { hashBytes } from '../../common/hash-bytes';
import { createId } from '../../common/ids';
import { writeFileAtomically } from '../../common/write-file';
import { getValueKey } from '../../packs/pack-index';
import {
  decodeSegment,
  encodeSegment,
  readSegmentHeader,
  type Segment,
  type SegmentHeader,
} from './segment-format';
import type { WordBlock } from './word-block';

export interface StoredSegment {
  /** A random id, and then the SHA-256 of the file. */
  fileName: string;
  /** Of the file. `blocks` takes about as much memory. */
  sizeBytes: number;
  header: SegmentHeader;
  /** The text id for each of `textKeys`. Undefined until the segment is opened. */
  textIds?: number[];
  /** Undefined if the segment is not kept in memory. */
  blocks?: WordBlock[];
}

/**
 * Keeps each segment in a file, so that a text is indexed once and not at every launch. Segments
 * stay in memory up to `maxMemoryBytes`, and each query reads the others again.
 */
export class SegmentStore {
  /** Emits when a segment is opened or deleted. */
  readonly changes = new Emitter();
  /** Emits when a segment's file proves to be missing or corrupt. */
  readonly losses = new Emitter();

  private readonly segments = new Set<StoredSegment>();
  /** Two texts of one content, such as a PDF's with and without its scanned pages, share an id. */
  private readonly textIdsByKey = new ShardedMap<number>();
  private textCount = 0;
  private areHeadersLoaded = false;

  constructor(
    private readonly ports: Ports,
    private readonly maxMemoryBytes: number,
  ) {}

  listSegments(): StoredSegment[] {
    return [...this.segments];
  }

  /** Text ids are the integers below this. */
  getTextCount(): number {
    return this.textCount;
  }

  /** Undefined if no segment that was opened has a text for this content. */
  getTextId(sha256: string): number | undefined {
    return this.textCount === 0 ? undefined : this.textIdsByKey.get(getValueKey(sha256));
  }

  /** Lists the segments of earlier runs, without opening them. Idempotent. */
  async loadHeaders(): Promise<void> {
    if (this.areHeadersLoaded) return;
    const { files } = this.ports;
    const entries = await files.listDirectory(this.getUri());
    this.areHeadersLoaded = true;
    for (const { uri, name, sizeBytes } of entries) {
      const read = (range: ByteRange) => files.readBytes(uri, range);
      const header = await readSegmentHeader({ sizeBytes, read }).catch(() => null);
      if (header) this.segments.add({ fileName: name, sizeBytes, header });
      else await files.deleteEntry(uri);
      await yieldIfDue(this.ports.clock);
    }
  }

  /** Makes the listed segments searchable, and deletes the corrupt ones. */
  async openSegments(signal?: AbortSignal): Promise<void> {
    for (const stored of this.listSegments().filter(({ textIds }) => !textIds)) {
      throwIfAborted(signal);
      const segment = await this.readSegment(stored);
      if (segment) await this.openSegment(stored, segment);
    }
  }

  async addSegment(segment: Segment): Promise<void> {
    const bytes = await encodeSegment(segment, this.ports.clock);
    const fileName = `${createId(this.ports.crypto)}-${hashBytes(this.ports.crypto, bytes)}`;
    try {
      await writeFileAtomically(this.ports, this.getUri(fileName), bytes);
    } catch (error) {
      // A segment in memory needs no file, so search also works on a full disk.
      if (!this.hasMemoryFor(bytes.length)) throw error;
    }
    await this.openSegment({ fileName, sizeBytes: bytes.length, header: segment.header }, segment);
  }

  async deleteSegment(stored: StoredSegment): Promise<void> {
    this.segments.delete(stored);
    this.changes.emit();
    await this.ports.files.deleteEntry(this.getUri(stored.fileName));
  }

  /** Empty if the segment is not in memory and its file is lost. */
  async readBlocks(stored: StoredSegment): Promise<WordBlock[]> {
    if (stored.blocks) return stored.blocks;
    const blocks = (await this.readSegment(stored))?.blocks ?? [];
    // The segments that this one replaced may have freed memory since it was opened.
    if (this.hasMemoryFor(stored.sizeBytes)) stored.blocks = blocks;
    return blocks;
  }

  private async openSegment(stored: StoredSegment, { textKeys, blocks }: Segment): Promise<void> {
    stored.textIds = await mapInSlices(this.ports.clock, textKeys, (key) => this.assignTextId(key));
    if (this.hasMemoryFor(stored.sizeBytes)) stored.blocks = blocks;
    this.segments.add(stored);
    this.changes.emit();
  }

  /** Deletes the segment and returns null if its file is missing or corrupt. */
  private async readSegment(stored: StoredSegment): Promise<Segment | null> {
    const { fileName, sizeBytes } = stored;
    const bytes = await this.ports.files
      .readBytes(this.getUri(fileName), { offset: 0, length: sizeBytes })
      .catch(() => null);
    if (bytes && fileName.endsWith(hashBytes(this.ports.crypto, bytes)))
      return decodeSegment(bytes, this.ports.clock);
    await this.deleteSegment(stored);
    this.losses.emit();
    return null;
  }

  private assignTextId(textKey: string): number {
    const textId = this.textIdsByKey.get(textKey) ?? this.textCount++;
    this.textIdsByKey.set(textKey, textId);
    return textId;
  }

  private hasMemoryFor(sizeBytes: number): boolean {
    const usedBytes = sumSizes(this.listSegments().filter(({ blocks }) => blocks));
    return usedBytes + sizeBytes <= this.maxMemoryBytes;
  }

  private getUri(...pathSegments: string[]): string {
    return this.ports.files.getAppUri('data', 'text-index', ...pathSegments);
  }
}
