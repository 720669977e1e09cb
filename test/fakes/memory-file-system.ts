import type { AppDirectory, DirectoryEntry, FileSystem } from '../../src/ports/file-system';
import type { ByteRange } from '../../src/ports/storage';
import { GIB } from '../../src/utils/bytes';

const APP_ROOT_URI = 'file:///app';

export function joinUri(directoryUri: string, ...segments: string[]): string {
  return [directoryUri, ...segments.map(encodeURIComponent)].join('/');
}

export class MemoryFileSystem implements FileSystem {
  readonly files = new Map<string, { bytes: Uint8Array; modifiedAt: number }>();
  readonly directoryUris = new Set<string>();
  /** Granted directories whose access was withdrawn. */
  readonly revokedUris = new Set<string>();
  capacityBytes = 64 * GIB;
  bytesRead = 0;

  setFile(uri: string, bytes: Uint8Array, modifiedAt = Date.now()) {
    this.files.set(uri, { bytes, modifiedAt });
  }

  getBytes(uri: string) {
    const file = this.files.get(uri);
    if (!file) throw new Error(`No file at ${uri}`);
    return file.bytes;
  }

  /** Every file under `directoryUri`, recursively. */
  listUris(directoryUri: string) {
    return [...this.files.keys()].filter((uri) => uri.startsWith(`${directoryUri}/`));
  }

  getAppUri(directory: AppDirectory, ...segments: string[]) {
    return joinUri(APP_ROOT_URI, directory, ...segments);
  }

  async statFile(uri: string) {
    const file = this.files.get(uri);
    return file ? { sizeBytes: file.bytes.length, modifiedAt: file.modifiedAt } : null;
  }

  async readBytes(uri: string, { offset, length }: ByteRange) {
    const bytes = new Uint8Array(this.getBytes(uri).subarray(offset, offset + length));
    this.bytesRead += bytes.length;
    return bytes;
  }

  async writeBytes(uri: string, offset: number, bytes: Uint8Array) {
    const previous = this.files.get(uri)?.bytes ?? new Uint8Array();
    const next = new Uint8Array(Math.max(previous.length, offset + bytes.length));
    next.set(previous);
    next.set(bytes, offset);
    this.setFile(uri, next);
  }

  async copyFile(sourceUri: string, targetUri: string) {
    this.setFile(targetUri, this.getBytes(sourceUri));
  }

  async moveFile(sourceUri: string, targetUri: string) {
    this.setFile(targetUri, this.getBytes(sourceUri));
    this.files.delete(sourceUri);
  }

  async exportFile(sourceUri: string, directoryUri: string, name: string) {
    const targetUri = joinUri(directoryUri, name);
    if (this.files.has(targetUri)) throw new Error(`File ${targetUri} already exists`);
    await this.moveFile(sourceUri, targetUri);
    return targetUri;
  }

  async deleteEntry(uri: string) {
    if (this.files.delete(uri)) return;
    for (const childUri of this.listUris(uri)) this.files.delete(childUri);
    this.directoryUris.delete(uri);
  }

  async listDirectory(directoryUri: string) {
    if (this.revokedUris.has(directoryUri)) throw new Error(`No access to ${directoryUri}`);
    const prefix = `${directoryUri}/`;
    const entries = new Map<string, DirectoryEntry>();
    for (const descendantUri of [...this.files.keys(), ...this.directoryUris]) {
      if (!descendantUri.startsWith(prefix)) continue;
      const [segment = ''] = descendantUri.slice(prefix.length).split('/');
      const file = this.files.get(prefix + segment);
      entries.set(segment, {
        uri: prefix + segment,
        name: decodeURIComponent(segment),
        isDirectory: !file,
        sizeBytes: file?.bytes.length ?? 0,
        modifiedAt: file?.modifiedAt ?? 0,
      });
    }
    return [...entries.values()];
  }

  async ensureDirectory(parentUri: string, name: string) {
    const uri = joinUri(parentUri, name);
    this.directoryUris.add(uri);
    return uri;
  }

  async getFreeBytes() {
    let freeBytes = this.capacityBytes;
    for (const file of this.files.values()) freeBytes -= file.bytes.length;
    return freeBytes;
  }
}
