import { randomInt } from 'node:crypto';
import type { tl } from '@mtcute/core';
import Long from 'long';
import type { AccountState, ChannelProfile, StoredChannel } from './account-state';
import { createRandomLong, getUnixTime, RpcError, type Handlers } from './rpc';

const MAX_ABOUT_LENGTH = 255;

export function addChannel(state: AccountState, fields: Partial<ChannelProfile>): ChannelProfile {
  const profile = {
    id: Math.max(1e9, ...state.channels.keys()) + randomInt(1, 1e8),
    accessHash: createRandomLong().toString(),
    date: getUnixTime(),
    title: 'Channel',
    about: '',
    isCreator: true,
    isArchived: false,
    isPinned: false,
    ...fields,
  };
  state.commitChange({ type: 'saveChannel', profile });
  return profile;
}

export function resolveChannel(
  state: AccountState,
  input: tl.TypeInputChannel | tl.TypeInputPeer,
): StoredChannel {
  if (input._ !== 'inputChannel' && input._ !== 'inputPeerChannel') {
    throw new RpcError(400, 'PEER_ID_INVALID');
  }
  const channel = state.channels.get(input.channelId);
  if (!channel) throw new RpcError(406, 'CHANNEL_PRIVATE');
  if (!input.accessHash.equals(channel.accessHash)) throw new RpcError(400, 'CHANNEL_INVALID');
  return channel;
}

export function describeChannel(channel: ChannelProfile): tl.RawChannel {
  return {
    _: 'channel',
    id: channel.id,
    accessHash: Long.fromString(channel.accessHash),
    title: channel.title,
    date: channel.date,
    creator: channel.isCreator,
    broadcast: true,
    photo: { _: 'chatPhotoEmpty' },
  };
}

export function createUpdates(channel: ChannelProfile, updates: tl.TypeUpdate[]): tl.RawUpdates {
  const chats = [describeChannel(channel)];
  return { _: 'updates', updates, chats, users: [], date: getUnixTime(), seq: 0 };
}

export function createChannelHandlers(state: AccountState): Handlers {
  return {
    'channels.createChannel'({ title, about }) {
      if (title.trim() === '') throw new RpcError(400, 'CHAT_TITLE_EMPTY');
      if (about.length > MAX_ABOUT_LENGTH) throw new RpcError(400, 'CHAT_ABOUT_TOO_LONG');
      const channel = addChannel(state, { title, about });
      return createUpdates(channel, [{ _: 'updateChannel', channelId: channel.id }]);
    },

    'channels.getFullChannel'(request) {
      const channel = resolveChannel(state, request.channel);
      const fullChat: tl.RawChannelFull = {
        _: 'channelFull',
        id: channel.id,
        about: channel.about,
        readInboxMaxId: 0,
        readOutboxMaxId: 0,
        unreadCount: 0,
        chatPhoto: { _: 'photoEmpty', id: Long.ZERO },
        notifySettings: { _: 'peerNotifySettings' },
        botInfo: [],
        pts: channel.lastMessageId,
      };
      return { _: 'messages.chatFull', fullChat, chats: [describeChannel(channel)], users: [] };
    },
  };
}
