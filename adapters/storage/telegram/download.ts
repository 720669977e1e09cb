import { LruMap } from '@fuman/utils';
import type { tl } from '@mtcute/core';
import PQueue from 'p-queue';
import { isStorageError, StorageError, type ByteRange } from '../../../src/ports/storage';
import { runTaskGroup, throwIfAborted } from '../../../src/utils/async';
import { KIB, splitRange } from '../../../src/utils/bytes';
import { joinBytes } from '../common/join-bytes';
import type { TelegramApi } from './api';
import type { Channel } from './channel';
import { createUnexpectedReplyError, isTelegramError } from './errors';

/** Must divide 1 MiB. It is small because decrypting a reply occupies the JavaScript thread. */
const BLOCK_BYTES = 64 * KIB;
const MAX_BLOCKS_IN_FLIGHT = 32;
const MAX_CACHED_DOCUMENT_COUNT = 100;
const MAX_THROTTLED_READ_COUNT = 6;

/** The blocks received so far for one read, by offset. */
type Blocks = Map<number, Uint8Array>;

/** Reads byte ranges of the documents in one channel. */
export class Downloader {
  private readonly documents = new LruMap<number, tl.RawDocument>(MAX_CACHED_DOCUMENT_COUNT);
  /** Lets a read that meets repeated flood waits continue where it stopped. */
  private readonly throttledReads = new LruMap<string, Blocks>(MAX_THROTTLED_READ_COUNT);

  constructor(
    private readonly api: TelegramApi,
    private readonly channel: Channel,
  ) {}

  async readRange(messageId: number, range: ByteRange, signal?: AbortSignal): Promise<Uint8Array> {
    throwIfAborted(signal);
    const readKey = `${messageId}:${range.offset}:${range.length}`;
    const blocks: Blocks = this.throttledReads.get(readKey) ?? new Map();
    this.throttledReads.delete(readKey);
    try {
      return await this.withDocument(messageId, signal, (document) =>
        this.readDocument(document, range, blocks, signal),
      );
    } catch (error) {
      if (isStorageError(error, 'throttled')) this.throttledReads.set(readKey, blocks);
      throw error;
    }
  }

  /** Fetches the message again if its file reference has expired, which deletion also causes. */
  private async withDocument<T>(
    messageId: number,
    signal: AbortSignal | undefined,
    operation: (document: tl.RawDocument) => Promise<T>,
  ): Promise<T> {
    const document = this.documents.get(messageId) ?? (await this.fetchDocument(messageId, signal));
    try {
      return await operation(document);
    } catch (error) {
      const staleTypes = ['FILE_REFERENCE_EXPIRED', 'FILE_REFERENCE_INVALID', 'FILE_ID_INVALID'];
      if (!isTelegramError(error, ...staleTypes)) throw error;
      return operation(await this.fetchDocument(messageId, signal));
    }
  }

  private async fetchDocument(messageId: number, signal?: AbortSignal): Promise<tl.RawDocument> {
    const [entry] = await this.channel.fetchEntries([messageId], signal);
    if (!entry?.document) throw createMissingError();
    this.documents.set(messageId, entry.document);
    return entry.document;
  }

  private async readDocument(
    document: tl.RawDocument,
    range: ByteRange,
    blocks: Blocks,
    signal?: AbortSignal,
  ): Promise<Uint8Array> {
    const end = Math.min(range.offset + range.length, document.size);
    if (range.offset >= end) return new Uint8Array(0);

    const queue = new PQueue({ concurrency: MAX_BLOCKS_IN_FLIGHT });
    const readBlock = ({ offset, length }: ByteRange, taskSignal: AbortSignal) =>
      queue.add(async () => {
        const start = Math.max(offset, range.offset);
        blocks.set(offset, await this.fetchBytes(document, start, offset + length, taskSignal));
      });
    const blockRanges = [...splitRange(alignDown(range.offset, BLOCK_BYTES), end, BLOCK_BYTES)];
    const missingRanges = blockRanges.filter(({ offset }) => !blocks.has(offset));
    await runTaskGroup(
      signal,
      missingRanges.map((blockRange) => (taskSignal) => readBlock(blockRange, taskSignal)),
    );
    return joinBytes(blockRanges.flatMap(({ offset }) => blocks.get(offset) ?? []));
  }

  /** Fetches `[start, end)`, which lies within one block. */
  private async fetchBytes(
    { id, accessHash, fileReference, dcId }: tl.RawDocument,
    start: number,
    end: number,
    abortSignal: AbortSignal,
  ): Promise<Uint8Array> {
    // With `precise`, the offset and the limit are multiples of 1 KiB.
    const offset = alignDown(start, KIB);
    const reply = await this.api.call(
      {
        _: 'upload.getFile',
        precise: true,
        location: { _: 'inputDocumentFileLocation', id, accessHash, fileReference, thumbSize: '' },
        offset,
        limit: Math.ceil((end - offset) / KIB) * KIB,
      },
      { kind: 'download', dcId, abortSignal },
    );
    if (reply._ !== 'upload.file' || reply.bytes.length < end - offset) {
      throw createUnexpectedReplyError(reply);
    }
    return reply.bytes.subarray(start - offset, end - offset);
  }
}

function alignDown(offset: number, alignment: number): number {
  return offset - (offset % alignment);
}

export function createMissingError(): StorageError {
  return new StorageError('missing', 'The file is no longer in the Telegram channel.');
}
