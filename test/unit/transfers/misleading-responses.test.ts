import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { createS3Descriptor } from '../../../adapters/storage/s3/descriptor';
import { createWebDavDescriptor } from '../../../adapters/storage/webdav/descriptor';
import { startS3Server } from '../../../dev/servers/s3/server';
import { startWebDavServer } from '../../../dev/servers/webdav/server';
import { DRIVES, startDriveFixture } from '../../contract/drive-fixture';
import { startLocalFixture } from '../../contract/storage-fixture';
import { createBytes } from '../../support/bytes';
import { testCrypto, TestDevice } from '../../support/test-device';
import { listReplicaStates } from '../health/health-harness';

const LOGIN_PAGE = '<html><body>Sign in to use this network</body></html>';
/** As long as the login page, so that a size check cannot tell them apart. */
const CONTENT = createBytes(LOGIN_PAGE.length);

function defineFormProvider(name, startServer, createFormDescriptor) {
  async function startFixture(fetch) {
    const createDescriptor = () => createFormDescriptor({ fetch, crypto: testCrypto });
    return { ...(await startLocalFixture(startServer, createDescriptor)), createDescriptor };
  }
  return { name, startFixture };
}

const WEBDAV = defineFormProvider('WebDAV', startWebDavServer, createWebDavDescriptor);
const HTTP_PROVIDERS = [
  WEBDAV,
  defineFormProvider('S3', startS3Server, createS3Descriptor),
  ...DRIVES.map((drive) => ({
    name: drive.name,
    startFixture: (fetch) => startDriveFixture(drive, fetch),
  })),
];

/** Starts a device whose one account uses the provider's real adapter over `adapterFetch`. */
async function startDevice(provider, adapterFetch) {
  const fixture = await provider.startFixture(adapterFetch);
  const device = new TestDevice([]);
  device.ports.providers = [fixture.createDescriptor()];
  onTestFinished(async () => {
    device.process.kill();
    vi.useRealTimers();
    await fixture.close();
  });
  await device.restart();
  await device.engine.accounts.connectAccount(fixture.account);
  await device.engine.poolIndex.sync();
  return device;
}

describe.each(HTTP_PROVIDERS)('when every request to $name returns a login page', (provider) => {
  async function storeFileThenEnablePortal() {
    const adapterFetch = vi.fn(fetch);
    const device = await startDevice(provider, adapterFetch);
    const file = await device.uploadFile('a.bin', CONTENT);
    await device.engine.poolIndex.sync();
    await device.engine.accountMonitor.refreshAccounts();

    const headers = { 'Content-Type': 'text/html', 'Content-Length': `${LOGIN_PAGE.length}` };
    adapterFetch.mockImplementation(async () => new Response(LOGIN_PAGE, { headers }));
    // No request reaches a socket from here on, so backoff can run in virtual time.
    vi.useFakeTimers().setTimerTickMode('nextTimerAsync');
    return { device, file };
  }

  test('an upload does not replace the stored version', async () => {
    const { device, file } = await storeFileThenEnablePortal();

    await device.enqueueUpload('a.bin', createBytes(CONTENT.length, 'edit'), { fileId: file.id });
    await device.engine.transfers.waitUntilIdle();

    expect(device.engine.catalog.getVersions(file.id)).toMatchObject([{ sha256: file.sha256 }]);
  });

  test('a download fails and marks no replica', async () => {
    const { device, file } = await storeFileThenEnablePortal();

    await expect(device.downloadFile(file.id)).rejects.toMatchObject({
      code: 'providerUnreachable',
    });

    expect(listReplicaStates(device, file)).toEqual(['stored']);
  });

  test('a deep check marks no replica', async () => {
    const { device, file } = await storeFileThenEnablePortal();

    const report = await device.engine.healthCheck.runCheck({ depth: 'deep' });

    expect(report.uncheckedAccountIds).toHaveLength(1);
    expect(listReplicaStates(device, file)).toEqual(['stored']);
  });
});

describe('a WebDAV server', () => {
  /** Returns a `fetch` that passes the XML of each PROPFIND response through `rewriteXml`. */
  function createRewritingFetch(rewriteXml: (xml: string) => string) {
    return async (url, init) => {
      const response = await fetch(url, init);
      if (response.status !== 207) return response;
      const headers = { 'Content-Type': 'application/xml' };
      return new Response(rewriteXml(await response.text()), { status: 207, headers });
    };
  }

  test.each([-1, -2, -3])('that reports %i available bytes takes uploads', async (code) => {
    const adapterFetch = createRewritingFetch((xml) =>
      xml.replace(/(?<=quota-available-bytes[^>]*>)\d+/, `${code}`),
    );
    const device = await startDevice(WEBDAV, adapterFetch);

    const file = await device.uploadFile('a.bin', CONTENT);

    expect(device.engine.accounts.listAccounts()).toMatchObject([
      { status: 'ok', quotaBytes: null },
    ]);
    expect(listReplicaStates(device, file)).toEqual(['stored']);
  });

  test('that lists an accent in its other encoding causes no repair', async () => {
    const adapterFetch = createRewritingFetch((xml) =>
      xml.replaceAll(encodeURI('\u00e9'), encodeURI('e\u0301')),
    );
    const device = await startDevice(WEBDAV, adapterFetch);
    await device.uploadFile('caf\u00e9.txt', CONTENT);

    const report = await device.engine.healthCheck.runCheck({ depth: 'light' });

    expect(report).toMatchObject({ checkedCount: 1, missingCount: 0, repairedCount: 0 });
  });
});
