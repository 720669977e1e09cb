import type { Ports } from '../../ports';
import type { DirectoryEntry } from '../../ports/file-system';
import type { MediaCollection } from '../../ports/media-library';
import { throwIfAborted } from '../../utils/async';
import { yieldIfDue } from '../../utils/time-slicer';
import { EngineError } from '../common/errors';
import { MAX_FOLDER_DEPTH } from '../common/limits';
import { getKeyPrefix, type DeviceFile, type DeviceSource } from './device-file';

const ASSET_PAGE_SIZE = 1000;
const FILES_PER_YIELD_CHECK = 100;
const NON_ASCII = /[^ -~]/;

interface ScanOptions {
  signal?: AbortSignal;
  onFile(file: DeviceFile): void;
  /** `path` is relative to the source. */
  onUnreadableDirectory?(path: string): void;
}

type PageHandler = (files: Iterable<DeviceFile>) => Promise<void>;

async function scanCollection(
  { mediaLibrary, permissions }: Ports,
  collection: MediaCollection,
  handlePage: PageHandler,
): Promise<void> {
  const status = await permissions.getStatus('media');
  if (status !== 'granted' && status !== 'limited') throw new EngineError('sourceNotPermitted');

  const keyPrefix = getKeyPrefix({ type: 'media', collection });
  for (let offset: number | null = 0; offset !== null;) {
    const page = await mediaLibrary.listAssets(collection, { offset, limit: ASSET_PAGE_SIZE });
    await handlePage(
      page.assets.map((asset) => {
        const { id, name, modifiedAt } = asset;
        return { type: 'asset', key: keyPrefix + id, name, modifiedAt, asset };
      }),
    );
    offset = page.nextOffset;
  }
}

/** Lazy, so that a very large directory is converted in time slices. */
function* toDeviceFiles(
  keyPrefix: string,
  directoryNames: string[],
  entries: DirectoryEntry[],
): Generator<DeviceFile> {
  const accentedNames = new Set(
    entries.map(({ name }) => name).filter((name) => NON_ASCII.test(name)),
  );
  const directoryKey = keyPrefix + directoryNames.map((name) => `${name}/`).join('');
  for (const { uri, name, sizeBytes, modifiedAt, isDirectory } of entries) {
    if (isDirectory) continue;
    // Both encodings of an accent name one file, unless the directory really has both.
    const composedName = NON_ASCII.test(name) ? name.normalize('NFC') : name;
    const key = directoryKey + (accentedNames.has(composedName) ? name : composedName);
    yield { type: 'file', key, uri, name, sizeBytes, modifiedAt, directoryNames };
  }
}

async function scanDirectory(
  { files }: Ports,
  rootUri: string,
  handlePage: PageHandler,
  { onUnreadableDirectory }: ScanOptions,
): Promise<void> {
  const keyPrefix = getKeyPrefix({ type: 'directory', uri: rootUri });
  const directories = [{ uri: rootUri, names: [] as string[] }];
  for (const { uri, names } of directories) {
    // The depth limit also ends a cycle of symbolic links.
    const entries =
      names.length > MAX_FOLDER_DEPTH ? null : await files.listDirectory(uri).catch(() => null);
    if (!entries) {
      if (names.length === 0) throw new EngineError('sourceNotPermitted');
      onUnreadableDirectory?.(names.join('/'));
      continue;
    }
    for (const entry of entries) {
      if (entry.isDirectory) directories.push({ uri: entry.uri, names: [...names, entry.name] });
    }
    await handlePage(toDeviceFiles(keyPrefix, names, entries));
  }
}

/**
 * Reports each file of `source` once, reading only metadata, and resolves to their keys. Rejects
 * with `sourceNotPermitted` if the source itself cannot be listed.
 */
export async function scanSource(
  ports: Ports,
  source: DeviceSource,
  options: ScanOptions,
): Promise<Set<string>> {
  const keys = new Set<string>();
  const handlePage: PageHandler = async (files) => {
    throwIfAborted(options.signal);
    for (const file of files) {
      // A photo taken during the scan shifts the pages, which repeats an asset.
      if (keys.has(file.key)) continue;
      keys.add(file.key);
      options.onFile(file);
      if (keys.size % FILES_PER_YIELD_CHECK === 0) await yieldIfDue(ports.clock);
    }
  };
  if (source.type === 'media') await scanCollection(ports, source.collection, handlePage);
  else await scanDirectory(ports, source.uri, handlePage, options);
  return keys;
}
