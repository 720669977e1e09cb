import { appendFileSync, existsSync, readFileSync } from 'node:fs';

export interface StoredDocument {
  id: string;
  accessHash: string;
  fileName: string;
  sizeBytes: number;
  partBytes: number;
}

export interface StoredMessage {
  id: number;
  date: number;
  text: string;
  randomId: string;
  document?: StoredDocument;
}

export interface ChannelProfile {
  id: number;
  accessHash: string;
  date: number;
  title: string;
  about: string;
  isCreator: boolean;
  isArchived: boolean;
  isPinned: boolean;
}

export interface StoredChannel extends ChannelProfile {
  messages: Map<number, StoredMessage>;
  usedRandomIds: Set<string>;
  lastMessageId: number;
}

type Change =
  | { type: 'authorizeKey'; authKey: string }
  | { type: 'saveChannel'; profile: ChannelProfile }
  | { type: 'updateChannel'; channelId: number; fields: Partial<ChannelProfile> }
  | { type: 'deleteChannel'; channelId: number }
  | { type: 'addMessage'; channelId: number; message: StoredMessage }
  | { type: 'deleteMessages'; channelId: number; messageIds: number[] };

/** The id of the service message that announces a channel's creation. */
export const CREATION_MESSAGE_ID = 1;

/** The user's sessions, channels and messages, persisted as a journal of changes. */
export class AccountState {
  readonly authorizedKeys = new Set<string>();
  readonly channels = new Map<number, StoredChannel>();

  constructor(private readonly journalPath: string) {
    const journal = existsSync(journalPath) ? readFileSync(journalPath, 'utf8') : '';
    for (const line of journal.split('\n').filter(Boolean)) this.applyChange(JSON.parse(line));
  }

  commitChange(change: Change): void {
    appendFileSync(this.journalPath, `${JSON.stringify(change)}\n`);
    this.applyChange(change);
  }

  private applyChange(change: Change): void {
    if (change.type === 'authorizeKey') {
      this.authorizedKeys.add(change.authKey);
      return;
    }
    if (change.type === 'saveChannel') {
      this.channels.set(change.profile.id, {
        ...change.profile,
        messages: new Map(),
        usedRandomIds: new Set(),
        lastMessageId: CREATION_MESSAGE_ID,
      });
      return;
    }
    const channel = this.channels.get(change.channelId);
    if (!channel) return;
    switch (change.type) {
      case 'updateChannel':
        Object.assign(channel, change.fields);
        break;
      case 'deleteChannel':
        this.channels.delete(channel.id);
        break;
      case 'addMessage':
        channel.messages.set(change.message.id, change.message);
        channel.usedRandomIds.add(change.message.randomId);
        channel.lastMessageId = change.message.id;
        break;
      case 'deleteMessages':
        for (const messageId of change.messageIds) channel.messages.delete(messageId);
    }
  }
}
