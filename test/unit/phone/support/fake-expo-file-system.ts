/** An in-memory expo-file-system with the restrictions that its Kotlin source imposes. */
import path from 'node:path';
import { vi } from 'vitest';

/** File contents by decoded path or content URI. A directory's value is null. */
export const entries = new Map();
/** Content URIs whose provider serves a pipe, which has no size and cannot seek. */
export const pipeUris = new Set();

function toKey(uri) {
  if (/[ [\]|^]/.test(uri)) throw new Error(`Illegal character in ${uri}`);
  const key = uri.startsWith('file:') ? decodeURIComponent(new URL(uri).pathname) : uri;
  return key.replace(/\/$/, '');
}

function toUri(key) {
  return `file://${key.split('/').map(encodeURIComponent).join('/')}`;
}

function createDirectories(key) {
  for (let directory = key; /^\/./.test(directory); directory = path.dirname(directory)) {
    entries.set(directory, null);
  }
}

export function writeText(uri, text) {
  createDirectories(path.dirname(toKey(uri)));
  entries.set(toKey(uri), Buffer.from(text));
}

export function readText(uri) {
  return entries.get(toKey(uri))?.toString();
}

export function listFileKeys(prefix) {
  return [...entries.keys()].filter((key) => key.startsWith(prefix) && entries.get(key));
}

class Entry {
  constructor(uri) {
    this.uri = uri;
    this.key = toKey(uri);
    this.name = path.basename(this.key);
  }

  delete() {
    for (const key of entries.keys()) {
      if (`${key}/`.startsWith(`${this.key}/`)) entries.delete(key);
    }
  }
}

class FileHandle {
  offset = 0;
  close = vi.fn();

  constructor(key) {
    this.key = key;
  }

  readBytes(length) {
    return new Uint8Array(entries.get(this.key).subarray(this.offset, this.offset + length));
  }

  writeBytes(bytes) {
    const previous = entries.get(this.key);
    const content = Buffer.concat(
      [previous],
      Math.max(previous.length, this.offset + bytes.length),
    );
    content.set(bytes, this.offset);
    entries.set(this.key, content);
  }
}

class File extends Entry {
  lastModified = 1000;

  get exists() {
    return Boolean(entries.get(this.key));
  }

  get size() {
    return entries.get(this.key)?.length ?? null;
  }

  create() {
    writeText(this.uri, '');
  }

  open() {
    if (!this.exists || pipeUris.has(this.uri)) throw new Error('Cannot open a handle');
    return new FileHandle(this.key);
  }

  write(bytes) {
    entries.set(this.key, Buffer.concat([entries.get(this.key), bytes]));
  }

  bytesSync() {
    return new Uint8Array(entries.get(this.key));
  }

  rename(name) {
    const targetKey = path.join(path.dirname(this.key), name);
    if (entries.has(targetKey)) throw new Error('The destination already exists');
    entries.set(targetKey, entries.get(this.key));
    this.delete();
  }

  async copy(target) {
    if (!entries.has(path.dirname(target.key))) throw new Error('The destination does not exist');
    target.delete();
    if (!this.exists) throw new Error('The source does not exist');
    entries.set(target.key, pipeUris.has(this.uri) ? Buffer.alloc(0) : entries.get(this.key));
  }

  async move(target) {
    await this.copy(target);
    this.delete();
  }
}

class Directory extends Entry {
  static pickDirectoryAsync = vi.fn();

  get exists() {
    return entries.get(this.key) === null;
  }

  get parentDirectory() {
    return new Directory(toUri(path.dirname(this.key)));
  }

  create() {
    createDirectories(this.key);
  }

  createDirectory(name) {
    const directory = new Directory(`${this.uri}/${encodeURIComponent(name)}`);
    entries.set(directory.key, null);
    return directory;
  }

  createFile(name) {
    const file = new File(`${this.uri}/${encodeURIComponent(name)}`);
    file.create();
    return file;
  }

  list() {
    return [...entries]
      .filter(([key]) => path.dirname(key) === this.key)
      .map(([key, content]) => (content ? new File(toUri(key)) : new Directory(toUri(key))));
  }
}

export const legacyFileSystemModule = {
  copyAsync: vi.fn(async ({ from, to }) => writeText(to, readText(from))),
};

export function createFileSystemModule({ cacheUri, documentUri }) {
  const Paths = {
    cache: new Directory(cacheUri),
    document: new Directory(documentUri),
    availableDiskSpace: Infinity,
    basename: (uri) => path.basename(toKey(uri)),
    extname: (uri) => path.extname(toKey(uri)),
  };
  return { File, Directory, Paths, FileMode: { ReadOnly: 'r', ReadWrite: 'rw' } };
}
