import type { tl } from '@mtcute/core';
import Long from 'long';
import type { TelegramApi } from './api';
import { createUnexpectedReplyError } from './errors';

type DialogPage = tl.messages.RawDialogs | tl.messages.RawDialogsSlice;
type PageOffset = Pick<tl.messages.RawGetDialogsRequest, 'offsetDate' | 'offsetId' | 'offsetPeer'>;

const MAIN_FOLDER_ID = 0;
const ARCHIVE_FOLDER_ID = 1;
const PAGE_SIZE = 100;
const FIRST_PAGE: PageOffset = { offsetDate: 0, offsetId: 0, offsetPeer: { _: 'inputPeerEmpty' } };

/** Every channel that the user created, oldest first. Rejects unless all dialogs were read. */
export async function listOwnChannels(api: TelegramApi): Promise<tl.RawChannel[]> {
  const channels = new Map<number, tl.RawChannel>();
  for (const folderId of [MAIN_FOLDER_ID, ARCHIVE_FOLDER_ID]) {
    for (const chat of await listChats(api, folderId)) {
      if (chat._ === 'channel' && chat.creator && chat.broadcast && !chat.min) {
        channels.set(chat.id, chat);
      }
    }
  }
  return [...channels.values()].sort((left, right) => left.date - right.date || left.id - right.id);
}

async function listChats(api: TelegramApi, folderId: number): Promise<tl.TypeChat[]> {
  // Pinned dialogs are out of date order, so they would corrupt the page offsets.
  const { chats } = await api.call({ _: 'messages.getPinnedDialogs', folderId });
  let offset: PageOffset | null = FIRST_PAGE;
  let pageCount = 0;
  while (offset) {
    const page = await fetchPage(api, folderId, offset);
    chats.push(...page.chats);
    const nextOffset = getNextOffset(page);
    if (JSON.stringify(nextOffset) === JSON.stringify(offset))
      throw createUnexpectedReplyError(page);
    offset = nextOffset;
    pageCount++;
  }
  // A dialog that received a message during the scan has moved to the first page.
  if (pageCount > 1) chats.push(...(await fetchPage(api, folderId, FIRST_PAGE)).chats);
  return chats;
}

async function fetchPage(
  api: TelegramApi,
  folderId: number,
  offset: PageOffset,
): Promise<DialogPage> {
  const page = await api.call({
    _: 'messages.getDialogs',
    ...offset,
    folderId,
    excludePinned: true,
    limit: PAGE_SIZE,
    hash: Long.ZERO,
  });
  if (page._ === 'messages.dialogsNotModified') throw createUnexpectedReplyError(page);
  return page;
}

/** Dialogs are ordered by their latest message, so the offset is the last dialog that has one. */
function getNextOffset(page: DialogPage): PageOffset | null {
  if (page._ === 'messages.dialogs') return null;
  for (const dialog of [...page.dialogs].reverse()) {
    if (dialog._ !== 'dialog') continue;
    const { peer, topMessage } = dialog;
    const message = page.messages.find(
      ({ id, peerId }) => id === topMessage && JSON.stringify(peerId) === JSON.stringify(peer),
    );
    if (message && message._ !== 'messageEmpty') {
      return {
        offsetDate: message.date,
        offsetId: message.id,
        offsetPeer: toInputPeer(peer, page),
      };
    }
  }
  return null;
}

function toInputPeer(peer: tl.TypePeer, { users, chats }: DialogPage): tl.TypeInputPeer {
  switch (peer._) {
    case 'peerChat':
      return { ...peer, _: 'inputPeerChat' };
    case 'peerUser':
      return { ...peer, _: 'inputPeerUser', accessHash: findAccessHash(users, peer.userId) };
    case 'peerChannel':
      return { ...peer, _: 'inputPeerChannel', accessHash: findAccessHash(chats, peer.channelId) };
  }
}

function findAccessHash(peers: { id: number; accessHash?: Long }[], peerId: number): Long {
  return peers.find(({ id }) => id === peerId)?.accessHash ?? Long.ZERO;
}
