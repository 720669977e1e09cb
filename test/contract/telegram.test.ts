import { startTelegramServer } from '../../dev/servers/telegram/server';
import { createLocalTelegramDescriptor } from '../../dev/telegram/descriptor';
import { describeStorageContract } from './storage-contract';
import { nativeCrypto, startLocalFixture } from './storage-fixture';

async function startFixture() {
  const fixture = await startLocalFixture(startTelegramServer, ({ origin }) =>
    createLocalTelegramDescriptor({ origin, fetch, crypto: nativeCrypto }),
  );
  return { ...fixture, expireUploads: fixture.server.expireUploads };
}

describeStorageContract('Telegram', startFixture, { faults: ['unreachable', 'auth', 'throttled'] });
