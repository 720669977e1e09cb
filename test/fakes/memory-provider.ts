import { md5 } from '@noble/hashes/legacy.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import type { Connection, ProviderType } from '../../src/ports/providers';
import {
  StorageError,
  type ByteRange,
  type DeleteTarget,
  type LinkProvider,
  type PutRequest,
  type RemoteObject,
  type StorageErrorKind,
  type StorageProvider,
} from '../../src/ports/storage';
import { sleep, throwIfAborted } from '../../src/utils/async';
import { MIB, splitRange } from '../../src/utils/bytes';

export interface MemoryRequest {
  operation: keyof StorageProvider;
  path: string;
}

export type MemoryProviderOptions = Partial<
  Pick<
    MemoryProvider,
    'type' | 'quotaBytes' | 'latencyMs' | 'pieceBytes' | 'hasHash' | 'hasLinks' | 'maxChunkBytes'
  >
>;

const TIMEOUT_MS = 30_000;

function createMd5Hasher() {
  const hash = md5.create();
  return {
    update: (bytes: Uint8Array) => void hash.update(bytes),
    digest: () => `md5:${bytesToHex(hash.digest())}`,
  };
}

/** An account that stores its bytes in a map. An object's path is also its `remoteId`. */
export class MemoryProvider implements StorageProvider, LinkProvider {
  type: ProviderType = 'webdav';
  quotaBytes: number | null = null;
  /** A latency above 30 s makes every request time out. */
  latencyMs = 0;
  pieceBytes = MIB;
  hasHash = true;
  hasLinks = false;
  linkLifetimeMs: number | null = null;
  maxChunkBytes: number | undefined;
  fault: StorageErrorKind | null = null;
  /** Runs before each request takes effect, and may throw. Each upload piece is one request. */
  beforeRequest: ((request: MemoryRequest) => void | Promise<void>) | undefined;
  /** Runs after a write took effect. Throwing simulates a lost response. */
  afterWrite: ((request: MemoryRequest) => void | Promise<void>) | undefined;

  readonly objects = new Map<string, { bytes: Uint8Array; modifiedAt: number }>();
  readonly uploadSessions = new Map<string, Uint8Array>();
  /** Link URL to path. */
  readonly links = new Map<string, string>();
  readonly requests: MemoryRequest[] = [];
  receivedBytes = 0;
  sentBytes = 0;

  constructor(options: MemoryProviderOptions = {}) {
    Object.assign(this, options);
  }

  openConnection(): Connection {
    return {
      storage: this,
      links: this.hasLinks ? this : undefined,
      createHasher: this.hasHash ? createMd5Hasher : undefined,
      maxChunkBytes: this.maxChunkBytes,
      maxConcurrentRequests: 8,
    };
  }

  async putChunk({ path, source, checkpoint, onCheckpoint, signal }: PutRequest) {
    const session = checkpoint ? this.uploadSessions.get(path) : undefined;
    const bytes = session ?? new Uint8Array(source.sizeBytes);
    const startOffset = session ? Number(checkpoint) : 0;
    for (const range of splitRange(startOffset, source.sizeBytes, this.pieceBytes)) {
      const piece = await source.read(range);
      await this.receiveRequest('putChunk', path, signal);
      this.checkQuota(path, source.sizeBytes);
      this.receivedBytes += piece.length;
      bytes.set(piece, range.offset);
      this.uploadSessions.set(path, bytes);
      const endOffset = range.offset + range.length;
      if (endOffset < source.sizeBytes) await onCheckpoint?.(String(endOffset), endOffset);
    }
    const object = { bytes, modifiedAt: Date.now() };
    this.uploadSessions.delete(path);
    this.objects.set(path, object);
    await this.afterWrite?.({ operation: 'putChunk', path });
    return this.describeObject(path, this.objects.get(path) ?? object);
  }

  async getChunk(remoteId: string, range: ByteRange, signal?: AbortSignal) {
    await this.receiveRequest('getChunk', remoteId, signal);
    const object = this.objects.get(remoteId);
    if (!object) throw new StorageError('missing', 'No such object');
    const bytes = object.bytes.slice(range.offset, range.offset + range.length);
    this.sentBytes += bytes.length;
    return bytes;
  }

  async stat(remoteId: string, signal?: AbortSignal) {
    await this.receiveRequest('stat', remoteId, signal);
    const object = this.objects.get(remoteId);
    return object ? this.describeObject(remoteId, object) : null;
  }

  async delete(target: DeleteTarget, signal?: AbortSignal) {
    const path = 'remoteId' in target ? target.remoteId : target.path;
    await this.receiveRequest('delete', path, signal);
    this.objects.delete(path);
    this.uploadSessions.delete(path);
    await this.afterWrite?.({ operation: 'delete', path });
  }

  async quota(signal?: AbortSignal) {
    await this.receiveRequest('quota', '', signal);
    const usedBytes = this.quotaBytes === null ? null : this.getUsedBytes();
    return { totalBytes: this.quotaBytes, usedBytes };
  }

  async list(directoryPath: string, signal?: AbortSignal) {
    await this.receiveRequest('list', directoryPath, signal);
    const prefix = directoryPath === '' ? '' : `${directoryPath}/`;
    const objects: RemoteObject[] = [];
    const directoryNames = new Set<string>();
    for (const [path, object] of this.objects) {
      if (!path.startsWith(prefix)) continue;
      const slashIndex = path.indexOf('/', prefix.length);
      if (slashIndex === -1) objects.push(this.describeObject(path, object));
      else directoryNames.add(path.slice(prefix.length, slashIndex));
    }
    return { objects, directoryNames: [...directoryNames] };
  }

  async createLink(remoteId: string) {
    if (!(await this.stat(remoteId))) throw new StorageError('missing', 'No such object');
    const url = `https://links.example/${this.requests.length}`;
    this.links.set(url, remoteId);
    return {
      url,
      revocationId: remoteId,
      expiresAt: this.linkLifetimeMs && Date.now() + this.linkLifetimeMs,
    };
  }

  async revokeLink(revocationId: string) {
    await this.receiveRequest('delete', revocationId);
    for (const [url, path] of this.links) if (path === revocationId) this.links.delete(url);
  }

  /** The paths of the stored replicas, without markers and index files. */
  listDataPaths() {
    return [...this.objects.keys()].filter((path) => path.includes('/data/'));
  }

  flipBit(path: string, byteOffset = 0) {
    const object = this.objects.get(path);
    if (!object) throw new Error(`No object at path ${path}`);
    object.bytes = object.bytes.slice();
    object.bytes[byteOffset] = (object.bytes[byteOffset] ?? 0) ^ 1;
  }

  getUsedBytes() {
    let usedBytes = 0;
    for (const object of this.objects.values()) usedBytes += object.bytes.length;
    return usedBytes;
  }

  private checkQuota(path: string, sizeBytes: number) {
    if (this.quotaBytes === null || this.objects.has(path)) return;
    if (this.getUsedBytes() + sizeBytes > this.quotaBytes) {
      throw new StorageError('full', 'Quota exceeded');
    }
  }

  private async receiveRequest(
    operation: MemoryRequest['operation'],
    path: string,
    signal?: AbortSignal,
  ) {
    throwIfAborted(signal);
    this.requests.push({ operation, path });
    if (this.latencyMs > 0) await sleep(Math.min(this.latencyMs, TIMEOUT_MS), signal);
    if (this.latencyMs > TIMEOUT_MS) throw new StorageError('unreachable', 'Request timed out');
    await this.beforeRequest?.({ operation, path });
    throwIfAborted(signal);
    if (this.fault && (this.fault !== 'full' || operation === 'putChunk')) {
      throw new StorageError(this.fault, `Simulated ${this.fault} error`);
    }
  }

  private describeObject(
    path: string,
    { bytes, modifiedAt }: { bytes: Uint8Array; modifiedAt: number },
  ): RemoteObject {
    const hasher = this.hasHash ? createMd5Hasher() : null;
    hasher?.update(bytes);
    const name = path.slice(path.lastIndexOf('/') + 1);
    const hash = hasher?.digest() ?? null;
    return { remoteId: path, name, sizeBytes: bytes.length, hash, modifiedAt };
  }
}
