import { startTelegramServer } from '../../dev/servers/telegram/server';
import { createLocalTelegramDescriptor } from '../../dev/telegram/descriptor';
import { KIB } from '../../src/utils/bytes';
import { describeStorageContract } from './storage-contract';
import { nativeCrypto, startLocalFixture } from './storage-fixture';

const FAULTS = ['unreachable', 'auth', 'throttled'];
const SMALL_SEGMENT_BYTES = 64 * KIB;

async function startFixture(segmentBytes) {
  let expireUploads;
  const fixture = await startLocalFixture(startTelegramServer, (server) => {
    expireUploads = server.expireUploads;
    const { origin } = server;
    return createLocalTelegramDescriptor({ origin, fetch, crypto: nativeCrypto, segmentBytes });
  });
  return { ...fixture, expireUploads };
}

describeStorageContract('Telegram', () => startFixture(), { faults: FAULTS });

describeStorageContract('Telegram, several segments', () => startFixture(SMALL_SEGMENT_BYTES), {
  faults: FAULTS,
  pieceBytes: SMALL_SEGMENT_BYTES,
});
