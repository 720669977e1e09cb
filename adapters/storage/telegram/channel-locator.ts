import type { tl } from '@mtcute/core';
import Long from 'long';
import { isStorageError } from '../../../src/ports/storage';
import type { TelegramApi } from './api';
import { formatSubdirectoryTag } from './captions';
import { Channel } from './channel';
import { DialogScan } from './dialogs';
import { createUnexpectedReplyError } from './errors';

const CREDENTIAL_KEY = 'channel';
const CHANNEL_TITLE = 'Tarn';
const CHANNEL_MARKER = '#tarnstorage';
const CHANNEL_DESCRIPTION = `Tarn keeps your files here. Deleting this channel or its messages deletes them. ${CHANNEL_MARKER}`;

/** Finds the account's storage channel, and remembers its address in the credentials. */
export class ChannelLocator {
  private search: Promise<Channel | null> | null = null;
  private creation: Promise<Channel> | null = null;
  /** A long chat list causes flood waits, so a search that restarted each time might never end. */
  private throttledScan: DialogScan | null = null;
  private readonly unrelatedChannelIds = new Set<number>();

  constructor(private readonly api: TelegramApi) {}

  /** Returns null only after a complete search. Concurrent calls share one search. */
  async findChannel(): Promise<Channel | null> {
    const savedChannel = this.getSavedChannel();
    if (savedChannel) return savedChannel;
    this.search ??= this.searchChannel().finally(() => (this.search = null));
    return this.search;
  }

  findOrCreateChannel(): Promise<Channel> {
    this.creation ??= this.findChannel()
      .then((channel) => channel ?? this.createChannel())
      .finally(() => (this.creation = null));
    return this.creation;
  }

  /** Makes the next call search again, after Telegram has rejected the address of `channel`. */
  async forgetChannel(channel: Channel): Promise<void> {
    if (this.getSavedChannel()?.id !== channel.id) return;
    await this.api.credentials.setValue(CREDENTIAL_KEY, null);
  }

  private getSavedChannel(): Channel | null {
    const [channelId, accessHash] = this.api.credentials.values[CREDENTIAL_KEY]?.split(':') ?? [];
    if (!accessHash) return null;
    const address = { channelId: Number(channelId), accessHash: Long.fromString(accessHash) };
    return new Channel(this.api, address);
  }

  private async saveChannel(channel: Channel): Promise<Channel> {
    const { channelId, accessHash } = channel.address;
    await this.api.credentials.setValue(CREDENTIAL_KEY, `${channelId}:${accessHash.toString()}`);
    return channel;
  }

  private async searchChannel(): Promise<Channel | null> {
    const scan = this.throttledScan ?? new DialogScan(this.api);
    this.throttledScan = null;
    try {
      for (const chat of await scan.listOwnChannels()) {
        if (this.unrelatedChannelIds.has(chat.id)) continue;
        const channel = this.toChannel(chat);
        if (await isStorageChannel(channel)) return await this.saveChannel(channel);
        this.unrelatedChannelIds.add(chat.id);
      }
      return null;
    } catch (error) {
      if (isStorageError(error, 'throttled')) this.throttledScan = scan;
      throw error;
    }
  }

  private async createChannel(): Promise<Channel> {
    const reply = await this.api.call({
      _: 'channels.createChannel',
      broadcast: true,
      title: CHANNEL_TITLE,
      about: CHANNEL_DESCRIPTION,
      // The account's default auto-delete timer must not apply.
      ttlPeriod: 0,
    });
    const chat = 'chats' in reply ? reply.chats[0] : undefined;
    if (chat?._ !== 'channel') throw createUnexpectedReplyError(reply);
    // If two devices each created a channel at once, both settle on the older one.
    return (await this.searchChannel()) ?? this.saveChannel(this.toChannel(chat));
  }

  private toChannel(chat: tl.RawChannel): Channel {
    if (!chat.accessHash) throw createUnexpectedReplyError(chat);
    return new Channel(this.api, { channelId: chat.id, accessHash: chat.accessHash });
  }
}

/** The user can edit the description, so the app's own messages identify the channel too. */
async function isStorageChannel(channel: Channel): Promise<boolean> {
  if ((await channel.fetchDescription()).includes(CHANNEL_MARKER)) return true;
  return (await channel.searchEntries(formatSubdirectoryTag(''))).length > 0;
}
