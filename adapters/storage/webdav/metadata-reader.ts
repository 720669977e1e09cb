import PQueue from 'p-queue';
import { StorageError, type RemoteListing, type RemoteObject } from '../../../src/ports/storage';
import { raceWithAbort, sleep } from '../../../src/utils/async';
import { getBaseName, getParentPath, joinPath, ROOT_DIRECTORY } from '../common/paths';
import type { WebDavClient } from './client';
import type { DavResource } from './multistatus';

/** One request costs about as much traffic and processing as this many entries of a listing. */
const ENTRIES_PER_REQUEST = 8;
/** The size assumed for a directory that has not been listed yet. */
const DEFAULT_ENTRY_COUNT = 256;
const BATCH_WINDOW_MS = 5;
const MAX_CONCURRENT_STATS = 32;

interface StatBatch {
  paths: Set<string>;
  result: Promise<Map<string, RemoteObject>>;
}

/** Reads object metadata. Concurrent lookups in a directory share one listing when that is cheaper. */
export class MetadataReader {
  private readonly entryCounts = new Map<string, number>();
  private readonly openBatches = new Map<string, StatBatch>();

  constructor(private readonly client: WebDavClient) {}

  async listDirectory(directoryPath: string, signal?: AbortSignal): Promise<RemoteListing> {
    const url = this.client.getDirectoryUrl(directoryPath);
    const resources = await this.client.fetchResources(url, 1, signal);
    this.entryCounts.set(directoryPath, resources.length);
    // Only the end of an href is reliable: a reverse proxy may serve the account under any prefix.
    const ownSuffix = `/${joinPath(ROOT_DIRECTORY, directoryPath)}`.toLowerCase();
    const children = resources.filter(
      ({ href, isCollection }) => !isCollection || !href.toLowerCase().endsWith(ownSuffix),
    );
    return {
      objects: children
        .filter((child) => !child.isCollection)
        .map((child) => buildRemoteObject(joinPath(directoryPath, getBaseName(child.href)), child)),
      directoryNames: children
        .filter((child) => child.isCollection)
        .map(({ href }) => getBaseName(href)),
    };
  }

  /** All `paths` are in one directory. */
  async statObjects(paths: string[], signal?: AbortSignal): Promise<(RemoteObject | null)[]> {
    const directoryPath = getParentPath(paths[0] ?? '');
    const batch = this.openBatches.get(directoryPath) ?? this.openBatch(directoryPath);
    for (const path of paths) batch.paths.add(path);
    const objectsByPath = await raceWithAbort(batch.result, signal);
    return paths.map((path) => objectsByPath.get(path) ?? null);
  }

  /** A batch closes before its request is sent, so no result predates a caller's write. */
  private openBatch(directoryPath: string): StatBatch {
    const paths = new Set<string>();
    const result = sleep(BATCH_WINDOW_MS).then(async () => {
      this.openBatches.delete(directoryPath);
      const objects = await this.fetchObjects(directoryPath, [...paths]);
      return new Map(objects.map((object) => [object.remoteId, object]));
    });
    const batch = { paths, result };
    this.openBatches.set(directoryPath, batch);
    return batch;
  }

  private async fetchObjects(directoryPath: string, paths: string[]): Promise<RemoteObject[]> {
    const entryCount = this.entryCounts.get(directoryPath) ?? DEFAULT_ENTRY_COUNT;
    if ((paths.length - 1) * ENTRIES_PER_REQUEST > entryCount) {
      return (await this.listDirectory(directoryPath)).objects;
    }
    const queue = new PQueue({ concurrency: MAX_CONCURRENT_STATS });
    try {
      const objects = await queue.addAll(paths.map((path) => () => this.fetchObject(path)));
      return objects.flatMap((object) => object ?? []);
    } finally {
      queue.clear();
    }
  }

  private async fetchObject(path: string): Promise<RemoteObject | null> {
    const [resource] = await this.client.fetchResources(this.client.getObjectUrl(path), 0);
    return resource && !resource.isCollection ? buildRemoteObject(path, resource) : null;
  }
}

function buildRemoteObject(path: string, { sizeBytes, modifiedAt }: DavResource): RemoteObject {
  if (sizeBytes === null) {
    throw new StorageError('unreachable', 'The server did not report the size of a file.');
  }
  return { remoteId: path, name: getBaseName(path), sizeBytes, hash: null, modifiedAt };
}
