import { expect, test, vi } from 'vitest';
import { purgeItems } from '../../../src/services/catalog/trash-bin';
import { parseTerms } from '../../../src/services/search/search-terms';
import { TermMatcher } from '../../../src/services/search/text-index/term-matcher';
import { TextIndex } from '../../../src/services/search/text-index/text-index';
import { encodeTextValue, MAX_TEXT_LENGTH } from '../../../src/services/search/text-value';
import { AbortError, sleep } from '../../../src/utils/async';
import { sumSizes } from '../../../src/utils/bytes';
import { createTestPool } from '../../support/test-pool';
import { addFile, toFileRef } from '../catalog/catalog-harness';
import { waitForIdleWork } from './search-harness';

async function createHarness() {
  const { device } = await createTestPool();
  const { catalog, ports, textPacks } = device.engine;
  const { files } = device.ports;
  const textFiles = [];
  return {
    device,
    files,
    textPacks,
    listSegmentUris: () => files.listUris(files.getAppUri('data', 'text-index')),
    async addTextFile(name, text) {
      const file = addFile(catalog, name);
      textFiles.push(file);
      await textPacks.putValue(file.sha256, encodeTextValue(text));
      return file;
    },
    /** A new index over the same storage, as after a launch. */
    async openIndex(maxMemoryBytes?: number) {
      const index = new TextIndex(ports, textPacks, maxMemoryBytes);
      await index.updateSegments();
      return index;
    },
    async findNames({ segments }: TextIndex, word) {
      const termMasks = await new TermMatcher(ports.clock, segments).matchTerms(parseTerms(word));
      return textFiles
        .filter(({ sha256 }) => termMasks[segments.getTextId(sha256)])
        .map(({ name }) => name);
    },
  };
}

/** 6,000 words that no other `textNumber` has. */
function createNoise(textNumber: number) {
  return Array.from({ length: 6000 }, (_, index) => `<${textNumber}:${index.toString(36)}`).join(
    ' ',
  );
}

test('a later launch reads no pack', async () => {
  const { files, textPacks, addTextFile, openIndex, findNames } = await createHarness();
  await addTextFile('a.txt', 'telescope');
  await textPacks.flush();
  await openIndex();
  const readBytes = vi.spyOn(files, 'readBytes');
  expect(await findNames(await openIndex(), 'scope')).toEqual(['a.txt']);
  const directoryNames = readBytes.mock.calls.map(([uri]) => uri.split('/').at(-2));
  expect(new Set(directoryNames)).toEqual(new Set(['text-index']));
});

test('keeps no more than maxMemoryBytes in memory', async () => {
  const { addTextFile, openIndex } = await createHarness();
  const maxMemoryBytes = 150_000;
  const index = await openIndex(maxMemoryBytes);
  for (let textNumber = 0; textNumber < 7; textNumber++) {
    await addTextFile(`${textNumber}.txt`, createNoise(textNumber));
    await index.updateSegments();
  }
  const segments = index.segments.listSegments();
  expect(sumSizes(segments)).toBeGreaterThan(maxMemoryBytes);
  expect(sumSizes(segments.filter(({ blocks }) => blocks))).toBeLessThanOrEqual(maxMemoryBytes);
});

test('an ASCII character takes one byte, also in a text with other scripts', async () => {
  const { addTextFile, openIndex } = await createHarness();
  const text = `京都 ${createNoise(0)} 東京`;
  await addTextFile('a.txt', text);
  expect(sumSizes((await openIndex()).segments.listSegments())).toBeLessThan(1.1 * text.length);
});

test('finds a text whose segment does not fit in memory', async () => {
  const { addTextFile, openIndex, findNames } = await createHarness();
  await addTextFile('a.txt', 'telescope');
  await addTextFile('b.txt', 'the marmot');
  expect(await findNames(await openIndex(0), 'marmot')).toEqual(['b.txt']);
});

test('a segment takes over the memory of the one that it replaces', async () => {
  const { files, textPacks, addTextFile, openIndex, findNames } = await createHarness();
  await addTextFile('a.txt', createNoise(0));
  const segmentBytes = sumSizes((await openIndex()).segments.listSegments());
  const index = await openIndex(1.5 * segmentBytes);
  await textPacks.flush();
  await index.updateSegments();
  await findNames(index, ':3zz');
  files.bytesRead = 0;
  expect(await findNames(index, ':2zz')).toEqual(['a.txt']);
  expect(files.bytesRead).toBe(0);
});

test('a repeated query reads no segment', async () => {
  const { device, files, addTextFile, openIndex } = await createHarness();
  await addTextFile('a.txt', 'the marmot');
  const matcher = new TermMatcher(device.ports.clock, (await openIndex(0)).segments);
  await matcher.matchTerms(['marmot', 'fox']);
  files.bytesRead = 0;
  expect(await matcher.matchTerms(['fox', 'marmot'])).toEqual(Uint8Array.of(0b10));
  expect(files.bytesRead).toBe(0);
});

test('does not cache the partial result of an aborted query', async () => {
  const { device, addTextFile, openIndex } = await createHarness();
  await addTextFile('a.txt', 'the marmot');
  const matcher = new TermMatcher(device.ports.clock, (await openIndex()).segments);
  await expect(matcher.matchTerms(['marmot'], AbortSignal.abort())).rejects.toThrow(AbortError);
  expect(await matcher.matchTerms(['marmot'])).toEqual(Uint8Array.of(1));
});

test('finds each text of a pack that has more distinct words than the builder buffers', async () => {
  const { textPacks, addTextFile, openIndex, findNames } = await createHarness();
  const names = Array.from({ length: 15 }, (_, textNumber) => `${textNumber}.txt`);
  for (const [textNumber, name] of names.entries())
    await addTextFile(name, createNoise(textNumber));
  await textPacks.flush();
  const index = await openIndex();
  for (const [textNumber, name] of names.entries())
    expect(await findNames(index, `<${textNumber}:3zz`)).toEqual([name]);
});

test('starts a new segment when one is full', async () => {
  const { addTextFile, openIndex, findNames, listSegmentUris } = await createHarness();
  for (let textNumber = 0; textNumber < 15; textNumber++)
    await addTextFile(`${textNumber}.txt`, createNoise(textNumber));
  expect(await findNames(await openIndex(), ':3zz')).toHaveLength(15);
  expect(listSegmentUris()).toHaveLength(2);
});

test('finds the end of a word that folds to more than 2^16 characters', async () => {
  const { addTextFile, openIndex, findNames } = await createHarness();
  await addTextFile('a.txt', '한'.repeat(MAX_TEXT_LENGTH - 2) + '京都');
  await addTextFile('b.txt', '東京');
  expect(await findNames(await openIndex(), '한京都')).toEqual(['a.txt']);
});

test('a line break in a stored value does not shift the words after it', async () => {
  const { textPacks, addTextFile, openIndex, findNames } = await createHarness();
  await addTextFile('a.txt', 'marmot');
  const { sha256 } = await addTextFile('b.txt', '');
  await textPacks.putValue(sha256, new TextEncoder().encode('first\nsecond'));
  expect(await findNames(await openIndex(), 'second')).toEqual(['b.txt']);
});

test('finds the words of a longer value that replaces an indexed one', async () => {
  const { textPacks, addTextFile, openIndex, findNames } = await createHarness();
  const { sha256 } = await addTextFile('a.pdf', 'cover');
  await openIndex();
  await textPacks.putValue(sha256, encodeTextValue('cover and scanned page'));
  expect(await findNames(await openIndex(), 'scanned')).toEqual(['a.pdf']);
});

test('merges the segments of texts that arrive one at a time', async () => {
  const { addTextFile, openIndex, listSegmentUris } = await createHarness();
  const index = await openIndex();
  for (let textNumber = 0; textNumber < 31; textNumber++) {
    await addTextFile(`${textNumber}.txt`, 'telescope');
    await index.updateSegments();
  }
  expect(listSegmentUris()).toHaveLength(5);
});

test.each([
  ['empty', () => new Uint8Array()],
  ['truncated', (bytes) => bytes.subarray(0, -3)],
  ['corrupt in its header', (bytes) => bytes.fill(0xff, 0, 8)],
  ['corrupt in a word', (bytes) => bytes.with(Buffer.from(bytes).indexOf('scope'), 0x78)],
])('rebuilds a segment whose file is %s', async (_, corruptBytes) => {
  const { files, addTextFile, openIndex, findNames, listSegmentUris } = await createHarness();
  await addTextFile('a.txt', 'telescope');
  await openIndex();
  const [uri] = listSegmentUris();
  files.setFile(uri, corruptBytes(files.getBytes(uri)));
  expect(await findNames(await openIndex(), 'telescope')).toEqual(['a.txt']);
  expect(listSegmentUris()).not.toContain(uri);
});

test('finds text on a full disk', async () => {
  const { files, addTextFile, openIndex, findNames } = await createHarness();
  await addTextFile('a.txt', 'telescope');
  vi.spyOn(files, 'writeBytes').mockRejectedValue(new Error('ENOSPC'));
  expect(await findNames(await openIndex(), 'telescope')).toEqual(['a.txt']);
});

test('is incomplete if a segment fits neither in memory nor on the disk', async () => {
  const { files, addTextFile, openIndex } = await createHarness();
  const index = await openIndex(0);
  await addTextFile('a.txt', 'telescope');
  vi.spyOn(files, 'writeBytes').mockRejectedValue(new Error('ENOSPC'));
  await expect(index.updateSegments()).rejects.toThrow('ENOSPC');
  expect(index.store.getState().status).toBe('incomplete');
});

test("deletes a purged file's words without another search", async () => {
  const { device, textPacks, addTextFile, openIndex, listSegmentUris } = await createHarness();
  const file = await addTextFile('a.txt', 'telescope');
  await textPacks.flush();
  await openIndex();
  await device.restart();
  await waitForIdleWork();
  expect(listSegmentUris()).toHaveLength(1);
  await purgeItems(device.engine.catalog, [toFileRef(file)]);
  await waitForIdleWork();
  expect(listSegmentUris()).toEqual([]);
});

test('indexes a pack that is added while Search is open', async () => {
  const { device, textPacks, addTextFile, findNames } = await createHarness();
  const { search } = device.engine;
  search.startUpdates();
  await sleep(1000);
  await addTextFile('a.txt', 'telescope');
  await textPacks.flush();
  await sleep(1000);
  expect(await findNames(search.textIndex, 'telescope')).toEqual(['a.txt']);
});
