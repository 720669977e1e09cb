import { strToU8, zipSync } from 'fflate';
import { expect, test, vi } from 'vitest';
import { readOfficeText } from '../../../src/services/search/recognition/office-text';
import { MAX_TEXT_LENGTH } from '../../../src/services/search/text-value';
import { createByteSource, KIB, MIB } from '../../../src/utils/bytes';

const clock = { getTime: Date.now, getMonotonicTime: Date.now };

function createArchive(parts, level = 1) {
  const entries = Object.entries(parts).map(([path, xml]) => [path, strToU8(xml)]);
  return zipSync(Object.fromEntries(entries), { level });
}

async function readArchiveText(parts) {
  return (await readOfficeText(createByteSource(createArchive(parts)), clock)).trim();
}

test('joins the runs of a word and separates paragraphs', async () => {
  const xml =
    '<w:p><w:r><w:t>carda</w:t></w:r><w:r><w:t>mom</w:t></w:r></w:p><w:p><w:r><w:t>buns</w:t></w:r></w:p>';
  expect(await readArchiveText({ 'word/document.xml': xml })).toBe('cardamom buns');
});

test('decodes character references', async () => {
  const xml = '<w:t xml:space="preserve">R&amp;D caf&#233;</w:t>';
  expect(await readArchiveText({ 'word/document.xml': xml })).toBe('R&D café');
});

test('keeps characters that span two pieces of a part', async () => {
  const text = '桜'.repeat(10_000);
  expect(await readArchiveText({ 'word/document.xml': `<w:t>${text}</w:t>` })).toBe(text);
});

test('reads the strings and numbers of a workbook, but not string indexes', async () => {
  const text = await readArchiveText({
    'xl/sharedStrings.xml': '<sst><si><t>Rent</t></si></sst>',
    'xl/worksheets/sheet1.xml':
      '<row><c t="s"><v>0</v></c><c><v>940</v></c><c t="inlineStr"><is><t>paid</t></is></c></row>',
  });
  expect(text).toBe('Rent 940 paid');
});

test('reads slides in numeric order', async () => {
  const text = await readArchiveText({
    'ppt/slides/slide10.xml': '<a:t>ten</a:t>',
    'ppt/slides/slide2.xml': '<a:t>two</a:t>',
  });
  expect(text).toBe('two ten');
});

test('does not read the media of a presentation', async () => {
  const parts = { 'ppt/media/a.png': 'x'.repeat(2 * MIB), 'ppt/slides/slide1.xml': '<a:t>a</a:t>' };
  const source = createByteSource(createArchive(parts, 0));
  const read = vi.spyOn(source, 'read');
  await readOfficeText(source, clock);
  const readBytes = read.mock.calls.reduce((sum, [range]) => sum + range.length, 0);
  expect(readBytes).toBeLessThan(100 * KIB);
});

test('stops at the text limit', async () => {
  const text = await readArchiveText({ 'word/document.xml': `<w:t>${'a'.repeat(MIB)}</w:t>` });
  expect(text.length).toBeLessThan(2 * MAX_TEXT_LENGTH);
});

test('stops in a part that expands to many megabytes of markup', async () => {
  const xml = `<w:t>first</w:t>${' '.repeat(5 * MIB)}<w:t>last</w:t>`;
  expect(await readArchiveText({ 'word/document.xml': xml })).toBe('first');
});

test('rejects a truncated archive', async () => {
  const bytes = createArchive({ 'word/document.xml': '<w:t>text</w:t>' }).subarray(0, 60);
  await expect(readOfficeText(createByteSource(bytes), clock)).rejects.toThrow('no ZIP end record');
});
