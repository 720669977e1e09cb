import { expect, test } from 'vitest';
import { StorageError } from '../../../src/ports/storage';
import { GIB, KIB, MIB } from '../../../src/utils/bytes';
import { computeSha256, createBytes } from '../../support/bytes';
import { beforeDataPiece, createTestPool } from '../../support/test-pool';

test.each([0, 1, MIB - 1, MIB, MIB + 1, 9 * MIB + 7])(
  'a file of %i bytes round-trips',
  async (sizeBytes) => {
    const { device } = await createTestPool([{}, { hasHash: false }], { copies: 2, chunkMB: 1 });
    const bytes = createBytes(sizeBytes);
    const file = await device.uploadFile('a.bin', bytes);
    expect(computeSha256(await device.downloadFile(file.id))).toBe(computeSha256(bytes));
  },
);

test.each(['🏔️ trip.jpg', 'صورة العائلة.png', 'a&b=c?#%20;"x".txt'])(
  'the name %s is kept',
  async (name) => {
    const { device } = await createTestPool();
    expect((await device.uploadFile(name, createBytes(10))).name).toBe(name);
  },
);

test('a plain file kept as one object has a readable remote name', async () => {
  const { device, providers } = await createTestPool();
  await device.uploadFile('Lake: day 1.jpg', createBytes(10));
  expect(providers[0].listDataPaths()).toEqual([
    expect.stringMatching(/\/Lake_day_1-\w{16}\.jpg$/),
  ]);
});

test('a script is stored under a name that a web server will not execute', async () => {
  const { device, providers } = await createTestPool();
  await device.uploadFile('a.php.php', createBytes(10));
  expect(providers[0].listDataPaths()[0]).not.toContain('.php');
});

test('an upload with fewer accounts than copies is flagged under-replicated', async () => {
  const { device } = await createTestPool([{}, {}], { copies: 3 });
  const { id } = await device.enqueueUpload('a.bin', createBytes(10));
  expect((await device.engine.transfers.waitForTransfer(id)).isUnderReplicated).toBe(true);
});

test('round robin continues with the next account after a restart', async () => {
  const { device, accountIds } = await createTestPool([{}, {}, {}], { uploadRule: 'roundRobin' });
  await device.uploadFile('a.bin', createBytes(10));
  await device.restart();
  const file = await device.uploadFile('b.bin', createBytes(10));
  expect(device.getReplicaAccountIds(file.id)).toEqual([[accountIds[1]]]);
});

test('parallel uploads reserve space, so the overflow goes to the next account', async () => {
  const quotas = [{ quotaBytes: 4 * MIB }, { quotaBytes: 40 * MIB }];
  const { device, providers } = await createTestPool(quotas, { uploadRule: 'customOrder' });
  await Promise.all([1, 2, 3, 4].map((n) => device.uploadFile(`${n}.bin`, createBytes(2 * MIB))));
  expect(providers.map((provider) => provider.listDataPaths().length)).toEqual([1, 3]);
});

test('a file that fits the pool but no single account is cut smaller', async () => {
  const { device } = await createTestPool([{ quotaBytes: 8 * MIB }, { quotaBytes: 8 * MIB }]);
  const file = await device.uploadFile('a.bin', createBytes(12 * MIB));
  expect(new Set(device.getReplicaAccountIds(file.id).flat()).size).toBe(2);
});

test('a full pool reports the missing bytes', async () => {
  const { device } = await createTestPool([{ quotaBytes: MIB }]);
  const error = await device.uploadFile('a.bin', createBytes(3 * MIB)).catch((reason) => reason);
  expect(error.code).toBe('poolFull');
  expect(error.params.missingBytes / MIB).toBeCloseTo(3 * 1.05 - 1, 1);
});

test('a file above the size limit is refused before it is read', async () => {
  const { device } = await createTestPool();
  device.ports.files.statFile = async () => ({ sizeBytes: 1024 * GIB + 1, modifiedAt: 0 });
  await expect(device.uploadFile('a.bin', createBytes(1))).rejects.toMatchObject({
    code: 'fileTooLarge',
  });
  expect(device.ports.files.bytesRead).toBe(0);
});

test.each(['full', 'unreachable', 'auth', 'refused', 'throttled'])(
  'an account that turns %s mid-upload hands its chunk to the next',
  async (fault) => {
    const { device, providers, accountIds } = await createTestPool([{}, {}]);
    beforeDataPiece(providers[0], 2, () => (providers[0].fault = fault));
    const file = await device.uploadFile('a.bin', createBytes(3 * MIB));
    expect(device.getReplicaAccountIds(file.id)).toEqual([[accountIds[1]]]);
  },
);

test('a provider that stores fewer bytes than it was sent gets no replica recorded', async () => {
  const { device, providers } = await createTestPool([{ hasHash: false }]);
  providers[0].afterWrite = ({ operation, path }) => {
    if (operation === 'putChunk' && path.includes('/data/'))
      providers[0].objects.get(path).bytes = new Uint8Array();
  };
  await expect(device.uploadFile('a.bin', createBytes(KIB))).rejects.toMatchObject({
    code: 'verificationFailed',
  });
  expect(device.engine.catalog.listAllFiles()).toEqual([]);
});

test('a replica whose provider hash differs is sent again', async () => {
  const { device, providers } = await createTestPool();
  providers[0].afterWrite = ({ path }) => {
    if (!path.includes('/data/')) return;
    providers[0].flipBit(path);
    providers[0].afterWrite = undefined;
  };
  const bytes = createBytes(KIB);
  const file = await device.uploadFile('a.bin', bytes);
  expect(await device.downloadFile(file.id)).toEqual(bytes);
});

test('a lost response leaves one object', async () => {
  const { device, providers } = await createTestPool();
  providers[0].afterWrite = ({ path }) => {
    if (!path.includes('/data/')) return;
    providers[0].afterWrite = undefined;
    throw new StorageError('unreachable', 'Connection reset');
  };
  await device.uploadFile('a.bin', createBytes(KIB));
  expect(providers[0].listDataPaths()).toHaveLength(1);
});

test('reserved space is released after a failure', async () => {
  const { device, providers, accountIds } = await createTestPool();
  providers[0].fault = 'refused';
  await device.uploadFile('a.bin', createBytes(KIB)).catch(() => {});
  expect(device.engine.accounts.getAccount(accountIds[0]).inFlightBytes).toBe(0);
});

test("the app's copy of a picked file is deleted when the upload is done", async () => {
  const { device } = await createTestPool();
  await device.uploadFile('a.bin', createBytes(KIB), { ownsSource: true });
  expect(device.ports.files.listUris('file:///device')).toEqual([]);
});

test('a remote name never contains the sequence that OneDrive reserves', async () => {
  const { device, providers } = await createTestPool();
  await device.uploadFile('my vti file.pdf', createBytes(1));
  expect(providers[0].listDataPaths()).toEqual([expect.stringContaining('/my_vti-file-')]);
});
