import { bytesToHex, hexToBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import Long from 'long';
import { z } from 'zod';
import type { CryptoPrimitives } from '../../../src/ports/crypto';
import { isStorageError, StorageError, type PutRequest } from '../../../src/ports/storage';
import { runTaskGroup } from '../../../src/utils/async';
import { KIB, MIB, splitRange } from '../../../src/utils/bytes';
import { parseCheckpoint } from '../common/checkpoint';
import { getBaseName } from '../common/paths';
import type { TelegramApi } from './api';
import type { UploadedFile } from './channel';

/** Must divide 512 KiB. It is small because React Native's WebSocket encodes it in JavaScript. */
const PART_BYTES = 128 * KIB;
const MAX_PARTS_IN_FLIGHT = 32;
const PARTS_PER_CHECKPOINT = 40;
const MAX_SMALL_FILE_BYTES = 10 * MIB;
const ID_BYTES = 8;

const idSchema = z.hex().length(2 * ID_BYTES);
const progressSchema = z.object({
  fileId: idSchema,
  /**
   * A running digest of the path and the confirmed parts. As the message's `random_id`, it lets
   * Telegram recognise a resend even when the checkpoint was lost.
   */
  randomId: idSchema,
  confirmedPartCount: z.int().nonnegative(),
});

type Progress = z.infer<typeof progressSchema>;

interface PendingPart {
  bytes: Uint8Array;
  confirmation: Promise<void>;
}

/** Sends one object's parts to Telegram's temporary storage, and checkpoints the progress. */
export class PartUpload {
  private readonly partCount: number;
  private readonly isBigFile: boolean;
  private progress: Progress;

  constructor(
    private readonly api: TelegramApi,
    private readonly crypto: CryptoPrimitives,
    private readonly request: PutRequest,
  ) {
    this.partCount = Math.ceil(request.source.sizeBytes / PART_BYTES);
    this.isBigFile = request.source.sizeBytes > MAX_SMALL_FILE_BYTES;
    this.progress = parseCheckpoint(request.checkpoint, progressSchema) ?? this.createProgress();
  }

  getFile(): UploadedFile {
    const id = toLong(this.progress.fileId);
    const file = { id, parts: this.partCount, name: getBaseName(this.request.path) };
    // The checksum is optional: MTProto already authenticates every part.
    return this.isBigFile
      ? { _: 'inputFileBig', ...file }
      : { _: 'inputFile', ...file, md5Checksum: '' };
  }

  getRandomId(): Long {
    return toLong(this.progress.randomId);
  }

  async replaceRandomId(): Promise<void> {
    this.progress.randomId = this.createId();
    await this.saveProgress();
  }

  async sendRemainingParts(): Promise<void> {
    const initialPartCount = this.progress.confirmedPartCount;
    if (initialPartCount === this.partCount) return;
    try {
      await runTaskGroup(this.request.signal, [
        (signal) => this.sendPartsFrom(initialPartCount, signal),
      ]);
    } catch (error) {
      // Flood waits can come more often than checkpoints, and each attempt must still advance.
      const hasAdvanced = this.progress.confirmedPartCount > initialPartCount;
      if (isStorageError(error, 'throttled') && hasAdvanced) await this.saveProgress();
      throw error;
    }
  }

  async resendPart(index: number): Promise<void> {
    const { source, signal } = this.request;
    const offset = index * PART_BYTES;
    const length = Math.min(PART_BYTES, source.sizeBytes - offset);
    await this.sendPart(index, await source.read({ offset, length }), signal);
  }

  async resendAllParts(): Promise<void> {
    this.progress = this.createProgress();
    await this.sendRemainingParts();
  }

  private async sendPartsFrom(firstIndex: number, signal: AbortSignal): Promise<void> {
    const { source } = this.request;
    const pendingParts: PendingPart[] = [];
    const start = Math.floor((firstIndex * PART_BYTES) / MIB) * MIB;
    for (const range of splitRange(start, source.sizeBytes, MIB)) {
      const block = await source.read(range);
      for (const { offset, length } of splitRange(0, range.length, PART_BYTES)) {
        const index = (range.offset + offset) / PART_BYTES;
        if (index < firstIndex) continue;
        if (pendingParts.length === MAX_PARTS_IN_FLIGHT) {
          await this.confirmParts(pendingParts.splice(0, 1));
        }
        const bytes = block.subarray(offset, offset + length);
        const confirmation = this.sendPart(index, bytes, signal);
        // `confirmParts` reports a failure once it reaches this part.
        confirmation.catch(() => undefined);
        pendingParts.push({ bytes, confirmation });
      }
    }
    await this.confirmParts(pendingParts);
  }

  private async confirmParts(parts: PendingPart[]): Promise<void> {
    for (const { bytes, confirmation } of parts) {
      await confirmation;
      this.progress.randomId = this.deriveId(hexToBytes(this.progress.randomId), bytes);
      const count = ++this.progress.confirmedPartCount;
      if (count % PARTS_PER_CHECKPOINT === 0 || count === this.partCount) await this.saveProgress();
    }
  }

  private async sendPart(index: number, bytes: Uint8Array, abortSignal?: AbortSignal) {
    const part = { fileId: toLong(this.progress.fileId), filePart: index, bytes };
    const isSaved = await this.api.call(
      this.isBigFile
        ? { _: 'upload.saveBigFilePart', ...part, fileTotalParts: this.partCount }
        : { _: 'upload.saveFilePart', ...part },
      { kind: 'upload', abortSignal },
    );
    if (!isSaved)
      throw new StorageError('unreachable', 'Telegram did not save a part of the file.');
  }

  private async saveProgress(): Promise<void> {
    const { source, onCheckpoint } = this.request;
    const confirmedBytes = this.progress.confirmedPartCount * PART_BYTES;
    await onCheckpoint?.(JSON.stringify(this.progress), Math.min(confirmedBytes, source.sizeBytes));
  }

  private createProgress(): Progress {
    const randomId = this.deriveId(utf8ToBytes(this.request.path));
    return { fileId: this.createId(), randomId, confirmedPartCount: 0 };
  }

  private createId(): string {
    return bytesToHex(this.crypto.getRandomBytes(ID_BYTES));
  }

  private deriveId(...inputs: Uint8Array[]): string {
    const hasher = this.crypto.createHasher('sha256');
    for (const input of inputs) hasher.update(input);
    return bytesToHex(hasher.digest().subarray(0, ID_BYTES));
  }
}

function toLong(hexId: string): Long {
  return Long.fromBytes([...hexToBytes(hexId)]);
}
