import { afterEach, describe, expect, it, vi } from 'vitest';
import { createTelegramDescriptor } from '../../../adapters/storage/telegram/descriptor';
import { TELEGRAM_TEST_REGISTRATION } from '../../../dev/telegram/test-logins';
import { sleep } from '../../../src/utils/async';
import { MIB } from '../../../src/utils/bytes';
import { nativeCrypto } from '../../contract/storage-fixture';
import { createResumableRequest } from '../../contract/resumable-request';
import { createFixture, createRpcError, openConnection } from './fixture';

const CREDENTIALS = { loginId: 'login', authKey: 'key' };

afterEach(() => vi.useRealTimers());

describe('Telegram errors', () => {
  it.each([
    [401, 'AUTH_KEY_UNREGISTERED', { kind: 'auth' }],
    [401, 'SESSION_REVOKED', { kind: 'auth' }],
    [401, 'USER_DEACTIVATED', { kind: 'auth' }],
    [406, 'AUTH_KEY_DUPLICATED', { kind: 'auth' }],
    [420, 'FLOOD_WAIT_300', { kind: 'throttled', retryAfterMs: 300_000 }],
    [420, 'FLOOD_PREMIUM_WAIT_15', { kind: 'throttled', retryAfterMs: 15_000 }],
    [420, 'FROZEN_METHOD_INVALID', { kind: 'refused' }],
    [400, 'CHANNELS_TOO_MUCH', { kind: 'refused' }],
    [400, 'FILE_PARTS_INVALID', { kind: 'tooLarge' }],
    [500, 'RPC_CALL_FAIL', { kind: 'unreachable' }],
    [-503, 'Timeout', { kind: 'unreachable' }],
  ])('reports %i %s as %o', async (code, text, expected) => {
    const fixture = createFixture();
    fixture.intercept('users.getUsers', () => createRpcError(code, text));
    await expect(fixture.openStorage().quota()).rejects.toMatchObject({
      ...expected,
      providerMessage: text,
    });
  });

  it('times out a request that gets no reply', async () => {
    vi.useFakeTimers();
    const fixture = createFixture();
    fixture.intercept('users.getUsers', () => new Promise(() => {}));
    const outcome = fixture
      .openStorage()
      .quota()
      .catch((error) => error);
    await vi.advanceTimersByTimeAsync(60_000);
    expect(await outcome).toMatchObject({ kind: 'unreachable' });
  });

  it('finishes an upload whose parts queue on a link of 8 KiB/s', async () => {
    vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
    const fixture = createFixture();
    const partsSent = new Promise((resolve) => {
      fixture.intercept('upload.saveFilePart', (forwardRequest, { filePart }) => {
        if (filePart === 31) resolve();
        return sleep((filePart + 1) * 16_000).then(forwardRequest);
      });
    });
    const upload = fixture.openStorage().putChunk(createResumableRequest('a.bin', 4 * MIB));
    await partsSent;
    await vi.advanceTimersByTimeAsync(32 * 16_000);
    expect(await upload).toMatchObject({ sizeBytes: 4 * MIB });
  });
});

describe('Telegram clients', () => {
  /** A descriptor whose clients log when they connect and when they have finished closing. */
  function createLoggingDescriptor() {
    const events = [];
    const descriptor = createTelegramDescriptor({
      registration: TELEGRAM_TEST_REGISTRATION,
      crypto: nativeCrypto,
      async connectClient() {
        events.push('connect');
        const close = () => new Promise(process.nextTick).then(() => events.push('close'));
        return { call: async () => [], close };
      },
    });
    return { events, connect: () => openConnection(descriptor, CREDENTIALS) };
  }

  it('shares one client between connections until the last one closes', async () => {
    const { events, connect } = createLoggingDescriptor();
    const [first, second] = [connect(), connect()];
    await first.storage.quota();
    await first.close();
    await second.storage.quota();
    await second.close();
    expect(events).toEqual(['connect', 'close']);
  });

  it('connects again only after the previous client has closed', async () => {
    const { events, connect } = createLoggingDescriptor();
    const first = connect();
    await first.storage.quota();
    await Promise.all([first.close(), connect().storage.quota()]);
    expect(events).toEqual(['connect', 'close', 'connect']);
  });

  it('disconnects an idle client until the next request', async () => {
    vi.useFakeTimers();
    const { events, connect } = createLoggingDescriptor();
    const { storage } = connect();
    await storage.quota();
    await vi.advanceTimersByTimeAsync(120_000);
    await storage.quota();
    expect(events).toEqual(['connect', 'close', 'connect']);
  });

  it('loses the login when two descriptors use it at once', async () => {
    const fixture = createFixture();
    fixture.telegram.state.commitChange({ type: 'authorizeKey', authKey: CREDENTIALS.authKey });
    const first = openConnection(fixture.createDescriptor(), CREDENTIALS).storage;
    const second = openConnection(fixture.createDescriptor(), CREDENTIALS).storage;
    await first.quota();
    await second.quota();
    await expect(first.quota()).rejects.toThrow('AUTH_KEY_DUPLICATED');
  });
});
