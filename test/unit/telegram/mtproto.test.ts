import * as nodeCrypto from 'node:crypto';
import schema from '@mtcute/core/tl/api-schema.json';
import { serializeObject } from '@mtcute/core/utils.js';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { CredentialStore } from '../../../adapters/storage/telegram/credential-store';
import { connectMtprotoClient } from '../../../adapters/storage/telegram/mtproto/client';
import { createMtprotoDescriptor } from '../../../adapters/storage/telegram/mtproto/descriptor';
import { TELEGRAM_TEST_REGISTRATION } from '../../../dev/telegram/test-logins';
import { yieldToEventLoop } from '../../../src/utils/async';
import { KIB } from '../../../src/utils/bytes';
import { nativeCrypto } from '../../contract/storage-fixture';
import { createRpcError, openConnection } from './fixture';
import { createInMemorySocketClass } from './in-memory-socket';

const REQ_PQ_MULTI_ID = 0xbe7e8ef1;
const DC_2_URL = 'wss://venus.web.telegram.org/apiws';
const DC_4_URL = 'wss://vesta.web.telegram.org/apiws';

const AUTH_KEY = nodeCrypto.randomBytes(256);
const ENCODED_KEY = AUTH_KEY.toString('base64');
const CREDENTIALS = {
  loginId: 'login',
  homeDcId: '4',
  authKey2: ENCODED_KEY,
  authKey4: ENCODED_KEY,
};
const CLIENT_OPTIONS = {
  registration: TELEGRAM_TEST_REGISTRATION,
  nativeCrypto: nodeCrypto,
  device: { deviceModel: 'Test', systemVersion: '1', appVersion: '1' },
};

const GET_SELF = serializeObject({ _: 'users.getUsers', id: [{ _: 'inputUserSelf' }] });
const GET_CONFIG = serializeObject({ _: 'help.getConfig' });
const USER = { _: 'user', id: 1 };

/** A `config` that lists data centre 2, with every other required field empty. */
function createConfig() {
  const fields = schema.e.find(({ name }) => name === 'config').arguments;
  const emptyValues = fields
    .filter(({ typeModifiers }) => !typeModifiers)
    .map(({ name, type }) => [
      name.replace(/_(.)/g, (_match, letter) => letter.toUpperCase()),
      type === 'string' ? '' : 0,
    ]);
  const dcOptions = [{ _: 'dcOption', id: 2, ipAddress: '127.0.0.1', port: 443 }];
  const expires = Math.floor(Date.now() / 1000) + 3600;
  return { ...Object.fromEntries(emptyValues), _: 'config', dcOptions, expires };
}

function createDescriptor(getSelfReply = () => USER) {
  const WebSocket = createInMemorySocketClass(AUTH_KEY, (url, body) => {
    if (body.includes(GET_SELF)) return getSelfReply(url);
    return body.includes(GET_CONFIG) ? createConfig() : null;
  });
  const descriptor = createMtprotoDescriptor({
    ...CLIENT_OPTIONS,
    WebSocket,
    crypto: nativeCrypto,
  });
  return { descriptor, sockets: WebSocket.instances };
}

describe('the mtcute client on an in-memory socket', () => {
  it('exchanges an encrypted request with the saved home data centre', async () => {
    const { descriptor, sockets } = createDescriptor();
    const quota = await openConnection(descriptor, CREDENTIALS).storage.quota();
    expect(quota).toEqual({ totalBytes: null, usedBytes: null });
    expect(sockets.map(({ url }) => url)).toEqual([DC_4_URL]);
  });

  it('reports a short flood wait without sleeping through it', async () => {
    const { descriptor } = createDescriptor(() => createRpcError(420, 'FLOOD_WAIT_3'));
    const quota = openConnection(descriptor, CREDENTIALS).storage.quota();
    await expect(quota).rejects.toMatchObject({ kind: 'throttled', retryAfterMs: 3000 });
  });

  it('saves the new home data centre after USER_MIGRATE', async () => {
    const { descriptor } = createDescriptor((url) =>
      url === DC_2_URL ? USER : createRpcError(303, 'USER_MIGRATE_2'),
    );
    const saveCredentials = vi.fn();
    await openConnection(descriptor, CREDENTIALS, saveCredentials).storage.quota();
    expect(saveCredentials).toHaveBeenLastCalledWith({ ...CREDENTIALS, homeDcId: '2' });
  });

  it('closes its socket with the connection', async () => {
    const { descriptor, sockets } = createDescriptor();
    const connection = openConnection(descriptor, CREDENTIALS);
    await connection.storage.quota();
    await connection.close();
    expect(sockets.map(({ isClosed }) => isClosed)).toEqual([true]);
  });

  it('starts a key exchange for a new sign-in', async () => {
    const { descriptor, sockets } = createDescriptor();
    const session = descriptor.signIn.startSession();
    const step = session.submitPhoneNumber('+1 202 555 0142');
    onTestFinished(() => Promise.allSettled([session.close(), step]));
    const getFirstConstructorId = () => sockets[0]?.unencryptedBodies[0]?.readUInt32LE();
    await expect.poll(getFirstConstructorId, { timeout: 30_000 }).toBe(REQ_PQ_MULTI_ID);
  });
});

describe('concurrent file parts', () => {
  const PART_COUNT = 8;
  const REQUEST = { _: 'users.getUsers', id: [{ _: 'inputUserSelf' }] };

  async function connectClient(WebSocket) {
    const credentials = new CredentialStore(CREDENTIALS);
    const client = await connectMtprotoClient({ ...CLIENT_OPTIONS, WebSocket }, credentials);
    onTestFinished(() => client.close());
    return client;
  }

  function startTicker() {
    const ticker = { tickCount: 0 };
    const timer = setInterval(() => ticker.tickCount++);
    onTestFinished(() => clearInterval(timer));
    return ticker;
  }

  const transferParts = (transferPart) =>
    Promise.all(Array.from({ length: PART_COUNT }, transferPart));

  it('are decrypted in separate turns of the event loop', async () => {
    const bytes = new Uint8Array(64 * KIB);
    const reply = { _: 'upload.file', type: { _: 'storage.filePartial' }, mtime: 0, bytes };
    const client = await connectClient(
      createInMemorySocketClass(AUTH_KEY, (_url, body) => (body.includes(GET_SELF) ? reply : null)),
    );
    const ticker = startTicker();

    const replyTicks = await transferParts(() =>
      client.call(REQUEST, { kind: 'download' }).then(() => ticker.tickCount),
    );

    expect(new Set(replyTicks).size).toBe(PART_COUNT);
  });

  it('are sent in separate turns of the event loop', async () => {
    const ticker = startTicker();
    const sendTicks = new Set();
    const client = await connectClient(
      createInMemorySocketClass(AUTH_KEY, (_url, body) => {
        if (!body.includes(GET_SELF)) return null;
        sendTicks.add(ticker.tickCount);
        return USER;
      }),
    );
    const uploadPart = () => client.call(REQUEST, { kind: 'upload' });
    // The first part opens the socket.
    await uploadPart();
    sendTicks.clear();

    await transferParts(uploadPart);

    expect(sendTicks.size).toBe(PART_COUNT);
  });

  it('share a slow link between two upload sockets', async () => {
    let socketCount = 0;
    class PendingSocket extends EventTarget {
      id = socketCount++;
      close() {}
    }
    const client = await connectClient(PendingSocket);

    for (let partIndex = 0; partIndex < PART_COUNT; partIndex++) {
      client.call(REQUEST, { kind: 'upload' }).catch(() => {});
      await yieldToEventLoop();
    }

    const mainSocketCount = 1;
    await expect.poll(() => socketCount - mainSocketCount, { timeout: 30_000 }).toBe(2);
  });
});
