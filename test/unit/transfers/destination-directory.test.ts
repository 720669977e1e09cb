import { describe, expect, test, vi } from 'vitest';
import { sleep } from '../../../src/utils/async';
import { KIB } from '../../../src/utils/bytes';
import { createBytes } from '../../support/bytes';
import { createTestPool } from '../../support/test-pool';

const DIRECTORY_URI = 'file:///saved';
const SAVED_URI = `${DIRECTORY_URI}/a.bin`;
const bytes = createBytes(2 * KIB);

async function enqueueDownload(device, fileId) {
  const destination = { kind: 'directory', directoryUri: DIRECTORY_URI };
  const [transferId] = await device.engine.transfers.enqueueDownloads([{ fileId, destination }]);
  return transferId;
}

/** Android copies into a granted directory piece by piece. */
async function killDuringExport() {
  const { device } = await createTestPool();
  const file = await device.uploadFile('a.bin', bytes);
  vi.spyOn(device.ports.files, 'exportFile').mockImplementationOnce(
    async (_sourceUri, directoryUri, _name, partialName) => {
      device.ports.files.setFile(`${directoryUri}/${partialName}`, bytes.subarray(0, KIB));
      device.process.kill();
    },
  );
  const transferId = await enqueueDownload(device, file.id);
  await device.process.killed;
  return { device, transferId };
}

describe('the partial file of a killed export', () => {
  test('is replaced by the whole file after a restart', async () => {
    const { device } = await killDuringExport();

    await device.restart();
    await device.engine.transfers.waitUntilIdle();

    expect(device.ports.files.listUris(DIRECTORY_URI)).toEqual([SAVED_URI]);
    expect(device.ports.files.getBytes(SAVED_URI)).toEqual(bytes);
  });

  test('is deleted when the download is cancelled', async () => {
    const { device, transferId } = await killDuringExport();
    device.ports.device.setState({ network: 'offline' });
    await device.restart();

    await device.engine.transfers.cancelTransfers([transferId]);

    expect(device.ports.files.listUris(DIRECTORY_URI)).toEqual([]);
  });

  test('is not confused with a file that the user has since saved under the final name', async () => {
    const { device } = await killDuringExport();
    const userBytes = createBytes(KIB, 'user');
    device.ports.files.setFile(SAVED_URI, userBytes);

    await device.restart();
    await device.engine.transfers.waitUntilIdle();

    expect(device.ports.files.getBytes(SAVED_URI)).toEqual(userBytes);
  });
});

test('a directory is listed again for a retry while an upload keeps the queue busy', async () => {
  const { device, providers } = await createTestPool([{ pieceBytes: KIB }]);
  const { transfers } = device.engine;
  const file = await device.uploadFile('a.bin', bytes);
  providers[0].latencyMs = 1000;
  await device.enqueueUpload('long.bin', createBytes(100 * KIB));
  device.ports.files.revokedUris.add(DIRECTORY_URI);
  const transferId = await enqueueDownload(device, file.id);
  await sleep(1000);

  device.ports.files.revokedUris.clear();
  await transfers.resumeTransfers([transferId]);

  await expect(transfers.waitForTransfer(transferId)).resolves.toMatchObject({ state: 'done' });
});
