import type { tl } from '@mtcute/core';
import Long from 'long';
import { CREATION_MESSAGE_ID, type AccountState, type StoredChannel } from './account-state';
import { describeChannel } from './channel-handlers';
import { getUnixTime, PAGE_SIZE, RpcError, type Handlers } from './rpc';

const DAY_SECONDS = 86_400;

interface Dialog {
  entity: tl.RawUser | tl.RawChannel;
  topMessage: { id: number; date: number };
  isArchived: boolean;
  isPinned: boolean;
}

/** Private chats that fill the first page of both folders, so that a channel is never on it. */
function createUserDialogs(): Dialog[] {
  const date = getUnixTime() + DAY_SECONDS;
  return Array.from({ length: 2 * PAGE_SIZE }, (_, index) => ({
    entity: { _: 'user', id: 100 + index, accessHash: Long.fromNumber(9000 + index) },
    topMessage: { id: 1 + index, date: date - index },
    isArchived: index % 2 === 1,
    isPinned: false,
  }));
}

function toChannelDialog(channel: StoredChannel): Dialog {
  const { isArchived, isPinned, date, messages } = channel;
  const topMessage = [...messages.values()].at(-1) ?? { id: CREATION_MESSAGE_ID, date };
  return { entity: describeChannel(channel), topMessage, isArchived, isPinned };
}

function toPeer({ _, id }: Dialog['entity']): tl.TypePeer {
  return _ === 'user' ? { _: 'peerUser', userId: id } : { _: 'peerChannel', channelId: id };
}

function describeDialogs(dialogs: Dialog[]): Omit<tl.messages.RawDialogs, '_'> {
  const entities = dialogs.map(({ entity }) => entity);
  return {
    dialogs: dialogs.map(({ entity, topMessage, isPinned }) => ({
      _: 'dialog',
      peer: toPeer(entity),
      topMessage: topMessage.id,
      pinned: isPinned,
      readInboxMaxId: 0,
      readOutboxMaxId: 0,
      unreadCount: 0,
      unreadMentionsCount: 0,
      unreadReactionsCount: 0,
      unreadPollVotesCount: 0,
      notifySettings: { _: 'peerNotifySettings' },
    })),
    messages: dialogs.map(({ entity, topMessage: { id, date } }) => ({
      _: 'message',
      id,
      date,
      peerId: toPeer(entity),
      message: '',
    })),
    users: entities.filter((entity) => entity._ === 'user'),
    chats: entities.filter((entity) => entity._ === 'channel'),
  };
}

export function createDialogHandlers(state: AccountState): Handlers {
  const userDialogs = createUserDialogs();

  /** Newest first. */
  function listDialogs(folderId: number): Dialog[] {
    if (folderId !== 0 && folderId !== 1) throw new RpcError(400, 'FOLDER_ID_INVALID');
    return [...userDialogs, ...[...state.channels.values()].map(toChannelDialog)]
      .filter(({ isArchived }) => isArchived === (folderId === 1))
      .sort((left, right) => right.topMessage.date - left.topMessage.date);
  }

  return {
    'messages.getPinnedDialogs': ({ folderId }) => ({
      _: 'messages.peerDialogs',
      ...describeDialogs(listDialogs(folderId).filter(({ isPinned }) => isPinned)),
      state: { _: 'updates.state', pts: 1, qts: 0, date: getUnixTime(), seq: 0, unreadCount: 0 },
    }),

    'messages.getDialogs'({ folderId = 0, excludePinned, offsetDate, offsetPeer, limit }) {
      const dialogs = listDialogs(folderId).filter(({ isPinned }) => !(excludePinned && isPinned));
      const offsetIndex = dialogs.findIndex(
        ({ entity }) =>
          'accessHash' in offsetPeer && entity.accessHash?.equals(offsetPeer.accessHash),
      );
      if (offsetIndex === -1 && offsetPeer._ !== 'inputPeerEmpty') {
        throw new RpcError(400, 'OFFSET_PEER_ID_INVALID');
      }
      const isAfterOffset = ({ topMessage: { date } }: Dialog, index: number) =>
        offsetDate === 0 || date < offsetDate || (date === offsetDate && index > offsetIndex);
      const page = dialogs.filter(isAfterOffset).slice(0, Math.min(limit, PAGE_SIZE));
      return page.length === dialogs.length
        ? { _: 'messages.dialogs', ...describeDialogs(page) }
        : { _: 'messages.dialogsSlice', count: dialogs.length, ...describeDialogs(page) };
    },
  };
}
