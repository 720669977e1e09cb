import type { CryptoPrimitives } from '../../../src/ports/crypto';
import type {
  ByteRange,
  PutRequest,
  Quota,
  RemoteListing,
  RemoteObject,
} from '../../../src/ports/storage';
import { raceWithAbort, throwIfAborted } from '../../../src/utils/async';
import type { ObjectStore } from '../common/object-store';
import { getBaseName } from '../common/paths';
import type { TelegramApi } from './api';
import type { Channel, ChannelEntry } from './channel';
import { ChannelLocator } from './channel-locator';
import { Directories } from './directories';
import { createMissingError, Downloader } from './download';
import { isTelegramError } from './errors';
import { PartUpload } from './part-upload';
import { uploadDocument } from './upload';

const ID_RADIX = 36;

interface ChannelContext {
  channel: Channel;
  directories: Directories;
  downloader: Downloader;
}

/** Keeps each object as a document in the account's private channel. Only a write creates it. */
export class ChannelStore implements ObjectStore {
  readonly addressing = 'opaque';
  private readonly locator: ChannelLocator;
  private context: ChannelContext | null = null;

  constructor(
    private readonly api: TelegramApi,
    private readonly crypto: CryptoPrimitives,
  ) {
    this.locator = new ChannelLocator(api);
  }

  async putObject(request: PutRequest): Promise<string> {
    throwIfAborted(request.signal);
    const channel = await raceWithAbort(this.locator.findOrCreateChannel(), request.signal);
    const parts = new PartUpload(this.api, this.crypto, request);
    const messageId = await this.withContext(channel, ({ directories }) =>
      uploadDocument(directories, parts, request),
    );
    return formatObjectId(channel, messageId);
  }

  async getObject(objectId: string, range: ByteRange, signal?: AbortSignal): Promise<Uint8Array> {
    const channel = await this.findChannel(signal);
    if (!channel) throw createMissingError();
    const [messageId] = parseMessageIds(channel, [objectId]);
    if (messageId === undefined) throw createMissingError();
    return this.withContext(channel, ({ downloader }) =>
      downloader.readRange(messageId, range, signal),
    );
  }

  async statObjects(objectIds: string[], signal?: AbortSignal): Promise<(RemoteObject | null)[]> {
    const channel = await this.findChannel(signal);
    if (!channel) return objectIds.map(() => null);
    const entries = await this.withContext(channel, () =>
      channel.fetchEntries(parseMessageIds(channel, objectIds), signal),
    );
    const objects = new Map(toObjects(channel, entries).map((object) => [object.remoteId, object]));
    return objectIds.map((objectId) => objects.get(objectId) ?? null);
  }

  async deleteObjects(objectIds: string[], signal?: AbortSignal): Promise<void> {
    const channel = await this.findChannel(signal);
    if (!channel) return;
    await this.withContext(channel, () =>
      channel.deleteMessages(parseMessageIds(channel, objectIds), signal),
    );
  }

  async list(directoryPath: string, signal?: AbortSignal): Promise<RemoteListing> {
    const channel = await this.findChannel(signal);
    if (!channel) return { objects: [], directoryNames: [] };
    const entries = await this.withContext(channel, ({ directories }) =>
      directories.listEntries(directoryPath, signal),
    );
    const names = entries.filter((entry) => !entry.document).map(({ path }) => getBaseName(path));
    // Two devices may each have sent a message for the same directory.
    return { objects: toObjects(channel, entries), directoryNames: [...new Set(names)] };
  }

  async quota(abortSignal?: AbortSignal): Promise<Quota> {
    await this.api.call({ _: 'users.getUsers', id: [{ _: 'inputUserSelf' }] }, { abortSignal });
    return { totalBytes: null, usedBytes: null };
  }

  private findChannel(signal: AbortSignal | undefined): Promise<Channel | null> {
    throwIfAborted(signal);
    return raceWithAbort(this.locator.findChannel(), signal);
  }

  private async withContext<T>(
    channel: Channel,
    operation: (context: ChannelContext) => Promise<T>,
  ): Promise<T> {
    if (this.context?.channel.id !== channel.id) {
      const directories = new Directories(channel, this.crypto);
      this.context = { channel, directories, downloader: new Downloader(this.api, channel) };
    }
    try {
      return await operation(this.context);
    } catch (error) {
      if (isTelegramError(error, 'CHANNEL_INVALID', 'CHANNEL_PRIVATE')) {
        await this.locator.forgetChannel(channel);
      }
      throw error;
    }
  }
}

/** Message ids start again in a new channel, so an object's id names the channel too. */
function formatObjectId(channel: Channel, messageId: number): string {
  return `${channel.id.toString(ID_RADIX)}-${messageId.toString(ID_RADIX)}`;
}

/** Omits the ids of any other channel, such as one that the user has since deleted. */
function parseMessageIds(channel: Channel, objectIds: string[]): number[] {
  return objectIds.flatMap((objectId) => {
    const [channelId, messageId] = objectId.split('-').map((part) => parseInt(part, ID_RADIX));
    return channelId === channel.id && messageId ? [messageId] : [];
  });
}

function toObjects(channel: Channel, entries: ChannelEntry[]): RemoteObject[] {
  return entries.flatMap(({ messageId, path, sentAt, document }) => {
    if (!document) return [];
    const remoteId = formatObjectId(channel, messageId);
    const name = getBaseName(path);
    return [{ remoteId, name, sizeBytes: document.size, hash: null, modifiedAt: sentAt }];
  });
}
