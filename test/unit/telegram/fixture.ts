import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished } from 'vitest';
import { FakeTelegram } from '../../../dev/servers/telegram/fake-telegram';
import { TELEGRAM_TEST_ACCOUNT } from '../../../dev/servers/telegram/server';
import { createLocalTelegramDescriptor } from '../../../dev/telegram/descriptor';
import { decodeMessage, encodeMessage } from '../../../dev/telegram/wire-format';
import { nativeCrypto, summarizeBytes } from '../../contract/storage-fixture';

/** The real adapter on an in-process fake Telegram, whose requests a test can observe or replace. */
export function createFixture() {
  const dataDirectory = mkdtempSync(join(tmpdir(), 'tarn-telegram-'));
  onTestFinished(() => rmSync(dataDirectory, { recursive: true, force: true }));
  const interceptors = new Map();

  async function fetch(_url, { body }) {
    const envelope = decodeMessage(body);
    fixture.requests.push(envelope.request);
    const forwardRequest = () => fixture.telegram.handleRequest(envelope);
    const interceptor = interceptors.get(envelope.request._) ?? forwardRequest;
    return new Response(encodeMessage(await interceptor(forwardRequest, envelope.request)));
  }

  const fixture = {
    telegram: new FakeTelegram(dataDirectory),
    requests: [],
    restartServer() {
      fixture.telegram = new FakeTelegram(dataDirectory);
    },
    createDescriptor: (options = {}) =>
      createLocalTelegramDescriptor({ origin: '', fetch, crypto: nativeCrypto, ...options }),
    /** Connects as a new device would, with no saved channel. */
    openStorage(options = {}) {
      const descriptor = fixture.createDescriptor(options);
      return openConnection(descriptor, TELEGRAM_TEST_ACCOUNT.credentials).storage;
    },
    intercept: (method, interceptor) => interceptors.set(method, interceptor),
    interceptOnce: (method, interceptor) =>
      interceptors.set(method, (...args) => {
        interceptors.delete(method);
        return interceptor(...args);
      }),
    /** The server executes the next call of `method`, but the client never learns of it. */
    dropNextReply: (method) =>
      fixture.interceptOnce(method, (forwardRequest) => {
        forwardRequest();
        throw new Error('The connection was reset.');
      }),
    listRequests: (method) => fixture.requests.filter((request) => request._ === method),
    listChannels: () => [...fixture.telegram.state.channels.values()],

    /** Retries `operation` while only `allowedCount` calls of `method` pass between flood waits. */
    async runThroughFloodWaits(method, allowedCount, operation) {
      for (let waitCount = 0; waitCount < 20; waitCount++) {
        let remainingCount = allowedCount;
        fixture.intercept(method, (forwardRequest) =>
          remainingCount-- > 0 ? forwardRequest() : createRpcError(420, 'FLOOD_PREMIUM_WAIT_15'),
        );
        try {
          return { result: await operation(), waitCount };
        } catch (error) {
          expect(error).toMatchObject({ kind: 'throttled', retryAfterMs: 15_000 });
        }
      }
      throw new Error(`The operation made no progress with allowedCount=${allowedCount}.`);
    },
  };
  return fixture;
}

export function openConnection(descriptor, credentials, saveCredentials = async () => {}) {
  const connection = descriptor.openConnection(credentials, saveCredentials);
  onTestFinished(() => connection.close());
  return connection;
}

export function createRpcError(errorCode, errorMessage) {
  return { _: 'mt_rpc_error', errorCode, errorMessage };
}

export async function listNames(storage, directoryPath) {
  return (await storage.list(directoryPath)).objects.map(({ name }) => name);
}

export async function expectStoredBytes(storage, { remoteId }, { bytes }) {
  const storedBytes = await storage.getChunk(remoteId, { offset: 0, length: bytes.length + 1 });
  expect(summarizeBytes(storedBytes)).toEqual(summarizeBytes(bytes));
}
