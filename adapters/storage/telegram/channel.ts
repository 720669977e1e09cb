import type { tl } from '@mtcute/core';
import Long from 'long';
import { splitRange } from '../../../src/utils/bytes';
import type { TelegramApi } from './api';
import { formatCaption, parseCaption } from './captions';
import { createUnexpectedReplyError, isTelegramError } from './errors';

export type ChannelAddress = Omit<tl.RawInputChannel, '_'>;

/** A message that the app wrote. */
export interface ChannelEntry {
  messageId: number;
  path: string;
  sentAt: number;
  /** Null for a directory. */
  document: tl.RawDocument | null;
}

const MAX_MESSAGES_PER_REQUEST = 100;
const PAGE_PARAMS = {
  limit: MAX_MESSAGES_PER_REQUEST,
  addOffset: 0,
  maxId: 0,
  minId: 0,
  hash: Long.ZERO,
};

/** Reads and writes the messages of one channel. */
export class Channel {
  readonly id: number;
  private readonly peer: tl.RawInputPeerChannel;
  private readonly inputChannel: tl.RawInputChannel;

  constructor(
    private readonly api: TelegramApi,
    readonly address: ChannelAddress,
  ) {
    this.id = address.channelId;
    this.peer = { _: 'inputPeerChannel', ...address };
    this.inputChannel = { _: 'inputChannel', ...address };
  }

  async fetchDescription(): Promise<string> {
    const reply = await this.api.call({ _: 'channels.getFullChannel', channel: this.inputChannel });
    return reply.fullChat.about;
  }

  /** Omits the messages that Telegram reports as deleted. */
  async fetchEntries(messageIds: number[], abortSignal?: AbortSignal): Promise<ChannelEntry[]> {
    const entries: ChannelEntry[] = [];
    for (const batch of splitIntoBatches(messageIds)) {
      const reply = await this.api.call(
        {
          _: 'channels.getMessages',
          channel: this.inputChannel,
          id: batch.map((id) => ({ _: 'inputMessageID', id })),
        },
        { abortSignal },
      );
      entries.push(...getMessages(reply).flatMap(toEntries));
    }
    return entries;
  }

  /** Every entry whose caption holds `tag`, oldest first. */
  async searchEntries(tag: string, abortSignal?: AbortSignal): Promise<ChannelEntry[]> {
    // The search index can lag behind the channel, so the latest messages are read directly.
    const results = await Promise.all([
      this.fetchLatestMessages(abortSignal),
      this.searchMessages(tag, abortSignal),
    ]);
    const messagesById = new Map(results.flat().map((message) => [message.id, message]));
    return [...messagesById.values()]
      .filter((message) => message._ === 'message' && message.message.includes(tag))
      .sort((left, right) => left.id - right.id)
      .flatMap(toEntries);
  }

  async sendDirectory(path: string, randomId: Long): Promise<void> {
    await this.api.call({
      _: 'messages.sendMessage',
      peer: this.peer,
      message: formatCaption(path, 'directory'),
      randomId,
      silent: true,
    });
  }

  /** Returns the message's id, or null if `randomId` was used before and yields no message. */
  async sendDocument(
    { path, file, randomId }: { path: string; file: UploadedFile; randomId: Long },
    abortSignal?: AbortSignal,
  ): Promise<number | null> {
    const media: tl.RawInputMediaUploadedDocument = {
      _: 'inputMediaUploadedDocument',
      file,
      // Without these two, Telegram may convert a picture or a video.
      forceFile: true,
      mimeType: 'application/octet-stream',
      attributes: [{ _: 'documentAttributeFilename', fileName: file.name }],
    };
    const message = formatCaption(path, 'object');
    try {
      const reply = await this.api.call(
        { _: 'messages.sendMedia', peer: this.peer, media, message, randomId, silent: true },
        { abortSignal },
      );
      const updates = 'updates' in reply ? reply.updates : [];
      const messageId = updates.find((update) => update._ === 'updateMessageID')?.id;
      if (messageId === undefined) return null;
      // The reply to a repeated `randomId` names the earlier message, which may have been deleted.
      const [entry] = await this.fetchEntries([messageId], abortSignal);
      return entry?.messageId ?? null;
    } catch (error) {
      if (isTelegramError(error, 'RANDOM_ID_DUPLICATE')) return null;
      throw error;
    }
  }

  async deleteMessages(messageIds: number[], abortSignal?: AbortSignal): Promise<void> {
    for (const id of splitIntoBatches(messageIds)) {
      await this.api.call(
        { _: 'channels.deleteMessages', channel: this.inputChannel, id },
        { abortSignal },
      );
    }
  }

  private async fetchLatestMessages(abortSignal?: AbortSignal): Promise<tl.TypeMessage[]> {
    const reply = await this.api.call(
      { _: 'messages.getHistory', ...PAGE_PARAMS, peer: this.peer, offsetId: 0, offsetDate: 0 },
      { abortSignal },
    );
    return getMessages(reply);
  }

  private async searchMessages(tag: string, abortSignal?: AbortSignal): Promise<tl.TypeMessage[]> {
    const messages: tl.TypeMessage[] = [];
    for (;;) {
      const reply = await this.api.call(
        {
          _: 'messages.search',
          ...PAGE_PARAMS,
          peer: this.peer,
          q: tag,
          filter: { _: 'inputMessagesFilterEmpty' },
          offsetId: messages.at(-1)?.id ?? 0,
          minDate: 0,
          maxDate: 0,
        },
        { abortSignal },
      );
      const page = getMessages(reply);
      // A page may be short and `count` may be inexact, so only an empty page ends the results.
      if (page.length === 0) return messages;
      messages.push(...page);
    }
  }
}

export type UploadedFile = tl.RawInputFile | tl.RawInputFileBig;

function splitIntoBatches(messageIds: number[]): number[][] {
  return [...splitRange(0, messageIds.length, MAX_MESSAGES_PER_REQUEST)].map(({ offset, length }) =>
    messageIds.slice(offset, offset + length),
  );
}

function getMessages(reply: tl.messages.TypeMessages): tl.TypeMessage[] {
  if (reply._ === 'messages.messagesNotModified') throw createUnexpectedReplyError(reply);
  return reply.messages;
}

/** Returns no entry for a deleted or forwarded message, or for the user's own text. */
function toEntries(message: tl.TypeMessage): ChannelEntry[] {
  if (message._ !== 'message' || message.fwdFrom) return [];
  const { id, date, media } = message;
  const attachment = media?._ === 'messageMediaDocument' ? media.document : undefined;
  const document = attachment?._ === 'document' ? attachment : null;
  if (media && !document) return [];
  // A document stays readable by its id after the user has edited its caption.
  const fileName = document?.attributes.find(
    (item) => item._ === 'documentAttributeFilename',
  )?.fileName;
  const path = parseCaption(message.message) ?? fileName;
  return path === undefined ? [] : [{ messageId: id, path, sentAt: date * 1000, document }];
}
