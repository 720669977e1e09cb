import Long from 'long';
import type { CryptoPrimitives } from '../../../src/ports/crypto';
import { memoizeUntilFailure } from '../../../src/utils/maps';
import { getParentPath } from '../common/paths';
import { formatChildTag, formatSubdirectoryTag } from './captions';
import type { Channel, ChannelEntry } from './channel';

/** The directory tree of one channel. It remembers which directories exist. */
export class Directories {
  private readonly subdirectoryPaths = new Map<string, Promise<string[]>>();
  private readonly creations = new Map<string, Promise<void>>();

  constructor(
    readonly channel: Channel,
    private readonly crypto: CryptoPrimitives,
  ) {}

  /** Creates `path` and its ancestors unless they exist. Concurrent calls share the requests. */
  async createDirectory(path: string): Promise<void> {
    if (path === '') return;
    await memoizeUntilFailure(this.creations, path, async () => {
      const parentPath = getParentPath(path);
      await this.createDirectory(parentPath);
      if ((await this.listSubdirectoryPaths(parentPath)).includes(path)) return;
      await this.channel.sendDirectory(path, Long.fromBytes([...this.crypto.getRandomBytes(8)]));
    });
  }

  async listEntries(directoryPath: string, signal?: AbortSignal): Promise<ChannelEntry[]> {
    const expectedPaths = [...this.creations.keys()].filter(
      (path) => getParentPath(path) === directoryPath,
    );
    await Promise.allSettled(expectedPaths.map((path) => this.creations.get(path)));
    const entries = await this.channel.searchEntries(formatChildTag(directoryPath), signal);
    const listedPaths = new Set(entries.map(({ path }) => path));
    if (expectedPaths.some((path) => !listedPaths.has(path))) {
      // The user deleted a directory's message. The next upload into it sends another.
      this.creations.clear();
      this.subdirectoryPaths.clear();
    }
    return entries;
  }

  private listSubdirectoryPaths(parentPath: string): Promise<string[]> {
    return memoizeUntilFailure(this.subdirectoryPaths, parentPath, async () => {
      const entries = await this.channel.searchEntries(formatSubdirectoryTag(parentPath));
      return entries.map(({ path }) => path);
    });
  }
}
