import { expect, test } from 'vitest';
import { sleep } from '../../../src/utils/async';
import { KIB } from '../../../src/utils/bytes';
import { createBytes } from '../../support/bytes';
import { beforeDataPiece, countDataRequests, createTestPool } from '../../support/test-pool';

const PAGE_KEY = 'transfer-page/0';

/** Queues the picked copies a.bin, b.bin and c.bin, and restarts after `editPage` has changed their page. */
async function restartWithEditedPage(editPage: (text: string) => string) {
  const { device } = await createTestPool();
  const { files, keyValue } = device.ports;
  await device.engine.transfers.setPausedAll(true);
  for (const name of ['a.bin', 'b.bin', 'c.bin']) {
    const sourceUri = files.getAppUri('data', 'imports', name);
    files.setFile(sourceUri, createBytes(KIB));
    await device.enqueueUpload(name, createBytes(KIB), { sourceUri, ownsSource: true });
  }
  device.process.kill();
  keyValue.values.set(PAGE_KEY, editPage(keyValue.values.get(PAGE_KEY)));
  await device.restart();
  return device;
}

const listQueuedNames = (device) =>
  device.engine.transfers.list.listTransfers().map(({ name }) => name);
const listReportedAreas = (device) => device.engine.corruptState.store.getState().areaNames;
const truncateText = (text) => text.slice(0, -5);

const CORRUPTIONS = [
  ['truncated inside a line', truncateText, ['a.bin', 'b.bin']],
  ['truncated between lines', (text) => text.slice(0, text.lastIndexOf('\n')), ['a.bin', 'b.bin']],
  ['invalid in the middle', (text) => text.replace('"b.bin"', '\0'), ['a.bin', 'c.bin']],
  [
    'without a required field',
    (text) => text.replace('sourceUri', 'sourceUrh'),
    ['b.bin', 'c.bin'],
  ],
  ['emptied', () => '', []],
];

test.each(CORRUPTIONS)(
  'a page %s keeps its readable transfers',
  async (_, editPage, expectedNames) => {
    expect(listQueuedNames(await restartWithEditedPage(editPage))).toEqual(expectedNames);
  },
);

test.each(CORRUPTIONS)('a page %s is reported', async (_, editPage) => {
  expect(listReportedAreas(await restartWithEditedPage(editPage))).toEqual(['transfers']);
});

test('a dismissed report does not return at the next launch', async () => {
  const device = await restartWithEditedPage(truncateText);
  await device.engine.corruptState.dismissReport();
  await device.restart();
  expect(listReportedAreas(device)).toEqual([]);
});

test('the picked copy of an unreadable transfer is deleted', async () => {
  const { files } = (await restartWithEditedPage(truncateText)).ports;
  expect(files.listUris(files.getAppUri('data', 'imports'))).toEqual(
    ['a.bin', 'b.bin'].map((name) => files.getAppUri('data', 'imports', name)),
  );
});

test('an unreadable upload that had started resumes from its checkpoint', async () => {
  const { device, providers } = await createTestPool([{ pieceBytes: KIB }]);
  beforeDataPiece(providers[0], 3, () => device.process.kill());
  const { id } = await device.enqueueUpload('a.bin', createBytes(4 * KIB));
  await device.process.killed;

  await device.restartWithCorruptValues(/^transfer-page\//);
  await device.engine.transfers.waitForTransfer(id);

  expect(countDataRequests(providers[0], 'putChunk')).toBe(4 + 1);
});

test('the partial file of an unreadable download is deleted', async () => {
  const { device, providers } = await createTestPool([{}], { chunkMB: 1 / KIB, parallelParts: 1 });
  const { files } = device.ports;
  const file = await device.uploadFile('a.bin', createBytes(2 * KIB));
  const [, lastChunkPath] = providers[0].listDataPaths();
  providers[0].beforeRequest = ({ path }) => path === lastChunkPath && new Promise(() => {});
  void device.downloadFile(file.id);
  await sleep(1000);
  expect(files.listUris(files.getAppUri('data', 'downloads'))).toHaveLength(1);

  await device.restartWithCorruptValues(/^transfer-page\//);

  expect(files.listUris(files.getAppUri('data', 'downloads'))).toEqual([]);
});
