import type { tl } from '@mtcute/core';
import type { AccountState, StoredChannel, StoredDocument, StoredMessage } from './account-state';
import { createUpdates, describeChannel, resolveChannel } from './channel-handlers';
import type { FileAccess } from './file-access';
import type { FileStore } from './file-store';
import { getUnixTime, PAGE_SIZE, RpcError, type Handlers } from './rpc';

const MAX_TEXT_LENGTH = 4096;
const MAX_CAPTION_LENGTH = 1024;
const MAX_IDS_PER_REQUEST = 100;
/** Search is eventually consistent: it omits this many of a channel's latest messages. */
const UNINDEXED_MESSAGE_COUNT = 3;

type SendRequest = tl.messages.RawSendMessageRequest | tl.messages.RawSendMediaRequest;

export function deleteMessages(
  state: AccountState,
  files: FileStore,
  channel: StoredChannel,
  messageIds: number[],
): void {
  const documents = messageIds.flatMap((id) => channel.messages.get(id)?.document ?? []);
  state.commitChange({ type: 'deleteMessages', channelId: channel.id, messageIds });
  for (const document of documents) files.deleteDocument(document);
}

export function createMessageHandlers(
  state: AccountState,
  files: FileStore,
  access: FileAccess,
): Handlers {
  function describeMessage(channel: StoredChannel, id: number): tl.TypeMessage {
    const message = channel.messages.get(id);
    if (!message) return { _: 'messageEmpty', id };
    return {
      _: 'message',
      id,
      date: message.date,
      post: true,
      peerId: { _: 'peerChannel', channelId: channel.id },
      message: message.text,
      media: message.document && {
        _: 'messageMediaDocument',
        document: access.describeDocument(channel.id, message, message.document),
      },
    };
  }

  function describeMessages(
    channel: StoredChannel,
    messageIds: number[],
    count = messageIds.length,
  ): tl.messages.RawChannelMessages {
    return {
      _: 'messages.channelMessages',
      pts: channel.lastMessageId,
      count,
      messages: messageIds.map((id) => describeMessage(channel, id)),
      topics: [],
      chats: [describeChannel(channel)],
      users: [],
    };
  }

  /** The newest messages before `offsetId`, newest first. */
  function describePage(
    channel: StoredChannel,
    messages: StoredMessage[],
    { offsetId, limit }: { offsetId: number; limit: number },
  ) {
    const olderIds = messages.map(({ id }) => id).filter((id) => offsetId === 0 || id < offsetId);
    const pageIds = olderIds.reverse().slice(0, Math.min(limit, PAGE_SIZE));
    return describeMessages(channel, pageIds, messages.length);
  }

  function postMessage(request: SendRequest, createDocument?: () => StoredDocument): tl.RawUpdates {
    const channel = resolveChannel(state, request.peer);
    const randomId = request.randomId.toString();
    if (request.randomId.isZero()) throw new RpcError(400, 'RANDOM_ID_EMPTY');
    if (channel.usedRandomIds.has(randomId)) throw new RpcError(500, 'RANDOM_ID_DUPLICATE');

    const id = channel.lastMessageId + 1;
    const text = request.message.trim();
    const message = { id, date: getUnixTime(), text, randomId, document: createDocument?.() };
    state.commitChange({ type: 'addMessage', channelId: channel.id, message });
    return createUpdates(channel, [
      { _: 'updateMessageID', id, randomId: request.randomId },
      { _: 'updateNewChannelMessage', message: describeMessage(channel, id), pts: id, ptsCount: 1 },
    ]);
  }

  return {
    'messages.sendMessage'(request) {
      if (request.message.trim() === '') throw new RpcError(400, 'MESSAGE_EMPTY');
      if (request.message.length > MAX_TEXT_LENGTH) throw new RpcError(400, 'MESSAGE_TOO_LONG');
      return postMessage(request);
    },

    'messages.sendMedia'(request, { authKey }) {
      const { media, message } = request;
      const file = media._ === 'inputMediaUploadedDocument' ? media.file : undefined;
      if (!file || file._ === 'inputFileStoryDocument') throw new RpcError(400, 'MEDIA_INVALID');
      if (message.length > MAX_CAPTION_LENGTH) throw new RpcError(400, 'MEDIA_CAPTION_TOO_LONG');
      return postMessage(request, () => files.createDocument(authKey, file));
    },

    'messages.getHistory'(request) {
      const channel = resolveChannel(state, request.peer);
      return describePage(channel, [...channel.messages.values()], request);
    },

    'messages.search'(request) {
      const channel = resolveChannel(state, request.peer);
      if (request.q === '') throw new RpcError(400, 'SEARCH_QUERY_EMPTY');
      const matches = [...channel.messages.values()]
        .filter(({ id }) => id <= channel.lastMessageId - UNINDEXED_MESSAGE_COUNT)
        .filter(({ text }) => text.split(/\s+/).includes(request.q));
      return describePage(channel, matches, request);
    },

    'channels.getMessages'(request) {
      const channel = resolveChannel(state, request.channel);
      if (request.id.length === 0) throw new RpcError(400, 'MESSAGE_IDS_EMPTY');
      const ids = request.id.flatMap((input) => (input._ === 'inputMessageID' ? input.id : []));
      return describeMessages(channel, ids.slice(0, MAX_IDS_PER_REQUEST));
    },

    'channels.deleteMessages'(request) {
      const channel = resolveChannel(state, request.channel);
      const ids = request.id.slice(0, MAX_IDS_PER_REQUEST).filter((id) => channel.messages.has(id));
      deleteMessages(state, files, channel, ids);
      return { _: 'messages.affectedMessages', pts: channel.lastMessageId, ptsCount: ids.length };
    },
  };
}
