import type { tl } from '@mtcute/core';
import Long from 'long';
import type { TelegramApi } from './api';
import { createUnexpectedReplyError } from './errors';

type DialogPage = tl.messages.RawDialogs | tl.messages.RawDialogsSlice;
type PageOffset = Pick<tl.messages.RawGetDialogsRequest, 'offsetDate' | 'offsetId' | 'offsetPeer'>;

/** The main chat list and the archive. */
const FOLDER_IDS = [0, 1];
const PAGE_SIZE = 100;
const FIRST_PAGE: PageOffset = { offsetDate: 0, offsetId: 0, offsetPeer: { _: 'inputPeerEmpty' } };

/** One pass over the user's dialogs. After a failure, the next call resumes at the same page. */
export class DialogScan {
  private readonly channels = new Map<number, tl.RawChannel>();
  /** By folder id. Null once a folder's last page has been read. */
  private readonly nextOffsets = new Map<number, PageOffset | null>(
    FOLDER_IDS.map((folderId) => [folderId, FIRST_PAGE]),
  );

  constructor(private readonly api: TelegramApi) {}

  /** Every channel that the user created, oldest first. Rejects unless all dialogs were read. */
  async listOwnChannels(): Promise<tl.RawChannel[]> {
    for (const folderId of FOLDER_IDS) await this.readRemainingPages(folderId);
    for (const folderId of FOLDER_IDS) {
      // Pinned dialogs are out of date order, so the pages exclude them.
      this.collectChannels(await this.api.call({ _: 'messages.getPinnedDialogs', folderId }));
      // A dialog that received a message during the scan has moved to the first page.
      this.collectChannels(await fetchPage(this.api, folderId, FIRST_PAGE));
    }
    return [...this.channels.values()].sort(
      (left, right) => left.date - right.date || left.id - right.id,
    );
  }

  private async readRemainingPages(folderId: number): Promise<void> {
    let offset = this.nextOffsets.get(folderId);
    while (offset) {
      const page = await fetchPage(this.api, folderId, offset);
      this.collectChannels(page);
      const nextOffset = getNextOffset(page);
      if (isEqual(nextOffset, offset)) throw createUnexpectedReplyError(page);
      offset = nextOffset;
      this.nextOffsets.set(folderId, offset);
    }
  }

  private collectChannels({ chats }: { chats: tl.TypeChat[] }): void {
    for (const chat of chats) {
      if (chat._ === 'channel' && chat.creator && chat.broadcast && !chat.min) {
        this.channels.set(chat.id, chat);
      }
    }
  }
}

function isEqual(left: unknown, right: unknown): boolean {
  return JSON.stringify(left) === JSON.stringify(right);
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
      ({ id, peerId }) => id === topMessage && isEqual(peerId, peer),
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
