import { afterAll, beforeAll, describe, expect, it, onTestFinished, vi } from 'vitest';
import { decodeText } from '../../adapters/storage/common/replies';
import { S3Client } from '../../adapters/storage/s3/client';
import { createS3Descriptor } from '../../adapters/storage/s3/descriptor';
import { S3_PAGE_SIZE } from '../../adapters/storage/s3/objects';
import { MIB } from '../../src/utils/bytes';
import { describeStorageContract } from '../contract/storage-contract';
import { createRandomSource, nativeCrypto } from '../contract/storage-fixture';
import { startServerProcess } from './server-process';

const ACCESS_KEY = { accessKeyId: 'tarn-test', secretAccessKey: 'tarn-test-secret' };

let server;

beforeAll(async () => {
  server = await startServerProcess({
    command: 'minio',
    packageName: "conda-forge's minio-server",
    readinessPath: '/minio/health/cluster',
    configure: async ({ directory, address }) => ({
      args: [
        'server',
        `${directory}/data`,
        '--address',
        address,
        '--certs-dir',
        `${directory}/certs`,
      ],
      env: {
        MINIO_ROOT_USER: ACCESS_KEY.accessKeyId,
        MINIO_ROOT_PASSWORD: ACCESS_KEY.secretAccessKey,
        MINIO_UPDATE: 'off',
        MINIO_BROWSER: 'off',
      },
    }),
  });
});
afterAll(() => server?.close());

async function createBucket(bucket: string) {
  const credentials = { ...ACCESS_KEY, endpoint: server.origin, region: 'us-east-1', bucket };
  const client = new S3Client(fetch, nativeCrypto, credentials);
  await client.send({ method: 'PUT' });
  const descriptor = createS3Descriptor({ fetch, crypto: nativeCrypto });
  return {
    client,
    openConnection: (overrides = {}) =>
      descriptor.openConnection({ ...credentials, ...overrides }, async () => {}),
  };
}

describeStorageContract('MinIO', () => createBucket('contract'), {
  pageSize: S3_PAGE_SIZE,
  hasLinks: true,
  faults: [],
});

describe('S3 adapter on MinIO', () => {
  it('leaves no version of a deleted object in a versioned bucket', async () => {
    const { client, openConnection } = await createBucket('versioned');
    const body = Buffer.from(
      '<VersioningConfiguration><Status>Enabled</Status></VersioningConfiguration>',
    );
    await client.send({ method: 'PUT', query: { versioning: '' }, body });
    const listVersions = async () =>
      decodeText(await client.send({ method: 'GET', query: { versions: '' } })).match(
        /<VersionId>/g,
      ) ?? [];
    const { storage } = openConnection();
    await storage.putChunk({ path: 'a.bin', source: createRandomSource(10) });
    await storage.putChunk({ path: 'a.bin', source: createRandomSource(10) });
    expect(await listVersions()).toHaveLength(2);

    await storage.delete({ remoteId: 'a.bin' });

    expect(await listVersions()).toHaveLength(0);
  });

  it('aborts an unfinished upload whose checkpoint was never saved', async () => {
    const { client, openConnection } = await createBucket('unfinished');
    const query = { uploads: '', prefix: 'Tarn/a.bin' };
    const listUploads = async () =>
      decodeText(await client.send({ method: 'GET', query })).match(/<UploadId>/g) ?? [];
    const { storage } = openConnection();
    const onCheckpoint = () => Promise.reject(new Error('Killed'));
    const upload = storage.putChunk({
      path: 'a.bin',
      source: createRandomSource(6 * MIB),
      onCheckpoint,
    });
    await expect(upload).rejects.toThrow('Killed');
    expect(await listUploads()).toHaveLength(1);

    await storage.delete({ path: 'a.bin', checkpoint: null });

    expect(await listUploads()).toHaveLength(0);
  });

  it('uploads while the device clock is a day fast', async () => {
    const { storage } = (await createBucket('skewed')).openConnection();
    vi.useFakeTimers({ toFake: ['Date'], now: Date.now() + 24 * 60 * 60 * 1000 });
    onTestFinished(() => void vi.useRealTimers());
    const object = await storage.putChunk({ path: 'a.bin', source: createRandomSource(10) });
    expect(object.sizeBytes).toBe(10);
  });

  it("reports a wrong secret as auth, with the server's message", async () => {
    const { storage } = (await createBucket('private')).openConnection({
      secretAccessKey: 'wrong',
    });
    await expect(storage.quota()).rejects.toMatchObject({
      kind: 'auth',
      message: expect.stringContaining('signature'),
    });
  });
});
