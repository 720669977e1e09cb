import { expect, test, vi } from 'vitest';
import { exportIndex } from '../../../src/services/pool-index/export-index';
import { MemoryProvider } from '../../fakes/memory-provider';
import { createBytes } from '../../support/bytes';
import { startTestDevice } from '../../support/test-pool';

const PASSWORD = 'account-password';
const UPLOAD_URL = 'https://uploads.example/session-secret';

function decodeText(bytes) {
  return new TextDecoder().decode(bytes);
}

/** Uploads a file through an account whose checkpoints are upload URLs. */
async function createPoolWithSecrets() {
  const provider = new MemoryProvider();
  const putChunk = provider.putChunk.bind(provider);
  vi.spyOn(provider, 'putChunk').mockImplementation(async (request) => {
    await request.onCheckpoint?.(UPLOAD_URL, 0);
    return putChunk(request);
  });
  const device = await startTestDevice([provider]);
  await device.connectAccount(provider, {
    credentials: { providerIndex: '0', password: PASSWORD },
  });
  await device.uploadFile('ticket.txt', createBytes(100));
  await device.engine.poolIndex.sync();
  return { device, provider };
}

function expectIndexWithoutSecrets(text) {
  expect(text).toContain('ticket.txt');
  expect(text).not.toContain(PASSWORD);
  expect(text).not.toContain(UPLOAD_URL);
}

test('the published index holds no credential or upload URL', async () => {
  const { provider } = await createPoolWithSecrets();

  const objects = [...provider.objects.values()];

  expectIndexWithoutSecrets(objects.map(({ bytes }) => decodeText(bytes)).join());
});

test('an export holds no credential or upload URL', async () => {
  const { device } = await createPoolWithSecrets();

  const { uri } = await exportIndex(device.engine);

  expectIndexWithoutSecrets(decodeText(device.ports.files.getBytes(uri)));
});
