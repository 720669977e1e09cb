import { strToU8 } from 'fflate';
import { describe, expect, test, vi } from 'vitest';
import { MAX_DOWNLOAD_BYTES } from '../../../src/services/search/recognition/content-source';
import { sleep } from '../../../src/utils/async';
import { BackupHarness } from '../../support/backup-harness';
import { countDataRequests } from '../../support/test-pool';
import { addFile, createVersion } from '../catalog/catalog-harness';
import { connectNewDevice, createSearchPool, waitForIdleWork } from './search-harness';

const UNASKED = { imageRecognitionConsent: 'unasked' };

function mockPdfWithScan({ ports }) {
  const imageUri = ports.files.getAppUri('cache', 'page.jpg');
  vi.spyOn(ports.pdfReader, 'readFirstPages').mockImplementation(async () => {
    ports.files.setFile(imageUri, strToU8('dishwasher'));
    return [{ text: 'marmot' }, { imageUri }];
  });
  return imageUri;
}

describe('formats', () => {
  test('finds a word inside a photo', async () => {
    const { uploadText, searchNames } = await createSearchPool();
    await uploadText('sign.jpg', 'Kingfisher Trail');
    await waitForIdleWork();
    expect(await searchNames('kingfisher')).toEqual(['sign.jpg']);
  });

  test.each([
    ['UTF-8 with a byte order mark', (text) => Buffer.from(`\ufeff${text}`)],
    ['UTF-16', (text) => Buffer.from(`\ufeff${text}`, 'utf16le')],
    ['Windows-1252', (text) => Buffer.from(text, 'latin1')],
  ])('reads a text file saved as %s', async (_, encodeText) => {
    const { device, searchNames } = await createSearchPool();
    await device.uploadFile('a.txt', encodeText('Grüße aus München, wir sind gut angekommen.'));
    await waitForIdleWork();
    expect(await searchNames('grusse munchen')).toEqual(['a.txt']);
  });

  test('deletes the image of a scanned page after reading it', async () => {
    const { device, uploadText, searchNames } = await createSearchPool();
    const imageUri = mockPdfWithScan(device);
    await uploadText('scan.pdf', 'pdf');
    await waitForIdleWork();
    expect(await searchNames('dishwasher')).toEqual(['scan.pdf']);
    expect(await device.ports.files.statFile(imageUri)).toBeNull();
  });
});

describe('consent', () => {
  test('never calls the recogniser on Android before consent', async () => {
    const { device, uploadText, recognizeImageText } = await createSearchPool(UNASKED);
    mockPdfWithScan(device);
    await uploadText('sign.jpg', 'Kingfisher');
    await uploadText('scan.pdf', 'pdf');
    await waitForIdleWork();
    expect(recognizeImageText).not.toHaveBeenCalled();
    expect(device.engine.textRecognition.store.getState().awaitingConsentCount).toBe(2);
  });

  test('reads the text layer of a PDF without consent', async () => {
    const { device, uploadText, searchNames } = await createSearchPool(UNASKED);
    mockPdfWithScan(device);
    await uploadText('scan.pdf', 'pdf');
    await waitForIdleWork();
    expect(await searchNames('marmot')).toEqual(['scan.pdf']);
  });

  test('adds the scanned pages of a PDF when consent comes after a restart', async () => {
    const { device, uploadText, searchNames } = await createSearchPool(UNASKED);
    mockPdfWithScan(device);
    await uploadText('scan.pdf', 'pdf');
    await waitForIdleWork();
    await device.restart();
    await device.engine.preferences.update({ imageRecognitionConsent: 'granted' });
    await waitForIdleWork();
    expect(await searchNames('marmot dishwasher')).toEqual(['scan.pdf']);
  });

  test('needs no consent on iOS', async () => {
    const { device, uploadText, searchNames } = await createSearchPool(UNASKED);
    device.ports.system.platform = 'ios';
    await uploadText('sign.jpg', 'Kingfisher');
    await waitForIdleWork();
    expect(await searchNames('kingfisher')).toEqual(['sign.jpg']);
  });
});

describe('conditions', () => {
  test('reads nothing while the switch is off', async () => {
    const { uploadText, searchNames } = await createSearchPool({ textRecognitionEnabled: false });
    await uploadText('a.txt', 'telescope');
    await waitForIdleWork();
    expect(await searchNames('telescope')).toEqual([]);
  });

  test('waits while a transfer is running', async () => {
    const { device, uploadText, searchNames } = await createSearchPool();
    device.engine.transfers.addUploadHook(async ({ file }) => {
      if (file.name === 'slow.bin') await sleep(60_000);
    });
    await device.enqueueUpload('slow.bin', strToU8('slow'));
    await uploadText('a.txt', 'telescope');
    await sleep(30_000);
    expect(await searchNames('telescope')).toEqual([]);
    await waitForIdleWork();
    expect(await searchNames('telescope')).toEqual(['a.txt']);
  });

  test('downloads a file only on Wi-Fi', async () => {
    const { device, provider, uploadText, searchNames } = await createSearchPool();
    device.ports.device.setState({ network: 'cellular' });
    await uploadText('a.txt', 'telescope');
    await waitForIdleWork();
    expect(countDataRequests(provider, 'getChunk')).toBe(0);
    device.ports.device.setState({ network: 'wifi' });
    await waitForIdleWork();
    expect(await searchNames('telescope')).toEqual(['a.txt']);
  });

  test('does not download a file above the size limit', async () => {
    const { device } = await createSearchPool();
    const enqueueDownloads = vi.spyOn(device.engine.transfers, 'enqueueDownloads');
    const version = { ...createVersion(), sizeBytes: MAX_DOWNLOAD_BYTES + 1, chunks: [] };
    addFile(device.engine.catalog, 'huge.txt', { version });
    await waitForIdleWork();
    expect(enqueueDownloads).not.toHaveBeenCalled();
  });

  test.each(['android', 'ios'])(
    'reads a backed-up photo from the library on %s',
    async (platform) => {
      const { device, provider, searchNames } = await createSearchPool();
      device.ports.system.platform = platform;
      const backup = new BackupHarness(device);
      backup.takePhoto('sign.jpg', {}, strToU8('Kingfisher'));
      await backup.runNewRule();
      await waitForIdleWork();
      expect(await searchNames('kingfisher')).toEqual(['sign.jpg']);
      expect(countDataRequests(provider, 'getChunk')).toBe(0);
    },
  );

  test('reads a PDF once the reader is ready', async () => {
    const { device, uploadText, searchNames } = await createSearchPool();
    mockPdfWithScan(device);
    device.ports.pdfReader.status.setState({ isReady: false });
    await uploadText('a.pdf', 'pdf');
    await waitForIdleWork();
    expect(await searchNames('marmot')).toEqual([]);
    device.ports.pdfReader.status.setState({ isReady: true });
    await waitForIdleWork();
    expect(await searchNames('marmot')).toEqual(['a.pdf']);
  });

  test('continues in a scheduled run on the charger', async () => {
    const { device, uploadText, searchNames } = await createSearchPool();
    await uploadText('a.txt', 'telescope');
    device.ports.device.setState({ isForeground: false });
    await device.engine.runBackgroundTask(new AbortController().signal);
    expect(await searchNames('telescope')).toEqual(['a.txt']);
  });
});

describe('failures', () => {
  test('gives up on a damaged file and reads the rest', async () => {
    const { device, uploadText, searchNames } = await createSearchPool();
    await uploadText('a.txt', 'telescope');
    await uploadText('damaged.docx', 'not an archive');
    await waitForIdleWork();
    expect(await searchNames('telescope')).toEqual(['a.txt']);
    expect(device.engine.textRecognition.store.getState().remainingCount).toBe(0);
  });

  test('moves past a photo on which the recogniser hangs', async () => {
    const { uploadText, searchNames, recognizeImageText, readImage } = await createSearchPool();
    recognizeImageText.mockImplementation(async (uri) =>
      readImage(uri) === 'hang' ? new Promise(() => {}) : readImage(uri),
    );
    await uploadText('sign.jpg', 'Kingfisher');
    await uploadText('bad.jpg', 'hang');
    await waitForIdleWork();
    expect(await searchNames('kingfisher')).toEqual(['sign.jpg']);
  });

  test('skips a photo that has killed the app three times', async () => {
    const { device, uploadText, searchNames, recognizeImageText, readImage } =
      await createSearchPool();
    let crashCount = 0;
    recognizeImageText.mockImplementation(async (uri) => {
      if (readImage(uri) !== 'crash') return readImage(uri);
      crashCount++;
      device.process.kill();
      return '';
    });
    await uploadText('sign.jpg', 'Kingfisher');
    await uploadText('bad.jpg', 'crash');
    for (let launch = 0; launch < 5; launch++) {
      await waitForIdleWork();
      await device.restart();
    }
    expect(crashCount).toBe(3);
    expect(await searchNames('kingfisher')).toEqual(['sign.jpg']);
  });

  test('keeps photos queued until the recogniser has its model', async () => {
    const { uploadText, searchNames, recognizeImageText, readImage } = await createSearchPool();
    recognizeImageText.mockRejectedValue(new Error('The model is not downloaded yet'));
    await uploadText('sign.jpg', 'Kingfisher');
    await waitForIdleWork();
    recognizeImageText.mockImplementation(async (uri) => readImage(uri));
    await waitForIdleWork();
    expect(await searchNames('kingfisher')).toEqual(['sign.jpg']);
  });
});

describe('text packs', () => {
  test('a new device searches without recognising again', async () => {
    const { provider, uploadText } = await createSearchPool();
    await uploadText('sign.jpg', 'Kingfisher');
    await waitForIdleWork();
    const { searchNames, recognizeImageText } = await connectNewDevice(provider);
    expect(await searchNames('kingfisher')).toEqual(['sign.jpg']);
    await waitForIdleWork();
    expect(recognizeImageText).not.toHaveBeenCalled();
  });

  test('a new device prefetches the text, so that its first search works offline', async () => {
    const { provider, uploadText } = await createSearchPool();
    await uploadText('a.txt', 'telescope');
    await waitForIdleWork();
    const { device, searchNames } = await connectNewDevice(provider);
    await waitForIdleWork();
    device.ports.device.setState({ network: 'offline' });
    expect(await searchNames('telescope')).toEqual(['a.txt']);
  });

  test('an offline search reports the text that is not downloaded', async () => {
    const { provider, uploadText } = await createSearchPool();
    await uploadText('a.txt', 'telescope');
    await waitForIdleWork();
    const { device } = await connectNewDevice(provider);
    device.ports.device.setState({ network: 'offline' });
    await device.engine.search.updateIndex();
    expect(device.engine.search.textIndex.store.getState().status).toBe('incomplete');
  });

  test('the packs of an encrypted pool are encrypted', async () => {
    const { device, uploadText } = await createSearchPool();
    const { keyring, catalog, textPacks } = device.engine;
    await keyring.setUp('correct horse');
    await uploadText('a.txt', 'telescope');
    await waitForIdleWork();
    expect(textPacks.listPackIds().map((id) => catalog.getFile(id).encrypted)).toEqual([true]);
  });

  test('a new version replaces the text of the old one', async () => {
    const { device, uploadText, searchNames } = await createSearchPool();
    const { id } = await uploadText('a.txt', 'telescope');
    await waitForIdleWork();
    await searchNames('telescope');
    await device.uploadFile('a.txt', strToU8('binoculars'), { fileId: id });
    await waitForIdleWork();
    expect(await searchNames('telescope')).toEqual([]);
    expect(await searchNames('binoculars')).toEqual(['a.txt']);
  });
});
