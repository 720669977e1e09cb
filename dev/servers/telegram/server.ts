import express from 'express';
import { parseCaption } from '../../../adapters/storage/telegram/captions';
import { decodeMessage, encodeMessage, type RpcEnvelope } from '../../telegram/wire-format';
import { allowLoopbackOrigins } from '../common/cors';
import { listenOnLoopback } from '../common/listen';
import type { LocalServer, LocalServerOptions, TestAccount } from '../local-server';
import { TEST_USER } from './auth-handlers';
import { FakeTelegram } from './fake-telegram';
import { DEFAULT_FILE_LIMIT_BYTES } from './file-store';
import { deleteMessages } from './message-handlers';
import { PRESET_AUTH_KEY } from './sessions';

export const TELEGRAM_TEST_ACCOUNT: TestAccount = {
  id: 'telegram-1',
  type: 'telegram',
  label: 'Telegram',
  quotaBytes: null,
  credentials: { loginId: 'preset', authKey: PRESET_AUTH_KEY },
  identity: String(TEST_USER.id),
  displayName: `+${TEST_USER.phone}`,
};

interface TelegramServer extends LocalServer {
  /** Larger files are rejected with FILE_PARTS_INVALID. `reset` restores Telegram's 2,000 MiB. */
  setFileLimit(sizeBytes: number): Promise<void>;
  expireUploads(): Promise<void>;
}

export async function startTelegramServer(options: LocalServerOptions): Promise<TelegramServer> {
  const telegram = new FakeTelegram(options.dataDirectory);
  const { state, files } = telegram;

  const app = express().disable('etag').use(allowLoopbackOrigins);
  // The limit is MTProto's own for one message.
  app.post('/rpc/:method', express.raw({ type: () => true, limit: '1mb' }), (request, response) => {
    const reply = telegram.handleRequest(decodeMessage<RpcEnvelope>(request.body));
    response.send(encodeMessage(reply));
  });

  function listDocuments() {
    return [...state.channels.values()].flatMap((channel) =>
      [...channel.messages.values()].flatMap(({ id, text, document }) => {
        const path = parseCaption(text);
        return document && path !== null ? { channel, messageId: id, document, path } : [];
      }),
    );
  }

  function getDocument(path: string) {
    const match = listDocuments().find((candidate) => candidate.path === path);
    if (!match) throw new Error(`No Telegram document has the path ${path}.`);
    return match;
  }

  return {
    ...(await listenOnLoopback(app)),
    accounts: [TELEGRAM_TEST_ACCOUNT],
    getFault: () => telegram.getFault(),
    setFault: async (_accountId, fault) => telegram.setFault(fault),
    async setQuota(_accountId, quotaBytes) {
      if (quotaBytes !== null)
        throw new Error('Telegram has no quota, so quotaBytes must be null.');
    },
    async setFileLimit(sizeBytes) {
      files.fileLimitBytes = sizeBytes;
    },
    expireUploads: async () => files.expireUploads(),
    listObjects: async () =>
      listDocuments().map(({ path, document }) => ({ path, sizeBytes: document.sizeBytes })),
    readObject: async (_accountId, path) => files.readDocument(getDocument(path).document),
    corruptObject: async (_accountId, path) => files.corruptDocument(getDocument(path).document),
    async deleteObject(_accountId, path) {
      const { channel, messageId } = getDocument(path);
      deleteMessages(state, files, channel, [messageId]);
    },
    async reset() {
      for (const channel of state.channels.values()) {
        deleteMessages(state, files, channel, [...channel.messages.keys()]);
      }
      files.expireUploads();
      files.fileLimitBytes = DEFAULT_FILE_LIMIT_BYTES;
      telegram.setFault(null);
    },
  };
}
