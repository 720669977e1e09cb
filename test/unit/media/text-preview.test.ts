import { expect, test } from 'vitest';
import { fetchPreviewContent, MAX_TEXT_BYTES } from '../../../src/services/preview/preview-content';
import { MIB } from '../../../src/utils/bytes';
import { decodeText } from '../../../src/utils/decode-text';
import { countDataRequests, createTestPool } from '../../support/test-pool';

const encodeText = (text: string) => new TextEncoder().encode(text);
const SAMPLE = 'Café in Zürich, 東京 🥐';

test.each([
  ['UTF-8', Buffer.from(SAMPLE), SAMPLE],
  ['UTF-8 with a byte order mark', Buffer.from(`\ufeff${SAMPLE}`), SAMPLE],
  ['UTF-16LE', Buffer.from(`\ufeff${SAMPLE}`, 'utf16le'), SAMPLE],
  ['UTF-16BE', Buffer.from(`\ufeff${SAMPLE}`, 'utf16le').swap16(), SAMPLE],
  [
    'Windows-1252',
    Buffer.from('TmFtZTtQcmVpcw0KS+RzZSBm/HIgendlaTsxMiCADQo=', 'base64'),
    'Name;Preis\r\nKäse für zwei;12 €\r\n',
  ],
  [
    'Windows-1251',
    Buffer.from('0e/o8e7qIO/u6vPv7uog7eAg7eXk5ev+OiD16+XhLCDs7uvu6u4g6CDx+/A=', 'base64'),
    'Список покупок на неделю: хлеб, молоко и сыр',
  ],
  [
    'Shift JIS',
    Buffer.from('jaGT+oLNk1aLQ4KqgqKCooLMgsWBQYz2iYCC8I5VleCCtYLcgrWCvYFC', 'base64'),
    '今日は天気がいいので、公園を散歩しました。',
  ],
  [
    'GBK',
    Buffer.from('vfHM7LXEzOzG+LrcusOjrM7Sw8fSu8bwyKW5q9SwwO/JorK9oaM=', 'base64'),
    '今天的天气很好，我们一起去公园里散步。',
  ],
])('text in %s is decoded', (_, bytes, expectedText) => {
  expect(decodeText(bytes)).toBe(expectedText);
});

test('a UTF-8 character that is cut short is left out', () => {
  expect(decodeText(encodeText('Zürich 東京').subarray(0, -1))).toBe('Zürich 東');
});

test.each(['plain', 'encrypted'])('a long %s text opens from its head alone', async (mode) => {
  const { device, providers } = await createTestPool([{}], { chunkMB: 1 });
  await device.engine.preferences.update({ textRecognitionEnabled: false });
  if (mode === 'encrypted') await device.engine.keyring.setUp('correct horse');
  const text = 'line of the log\n'.repeat((3 * MIB) / 16);
  const file = await device.uploadFile('server.log', encodeText(text));

  const content = await fetchPreviewContent(device.engine, file);
  expect(content).toEqual({ kind: 'text', text: text.slice(0, MAX_TEXT_BYTES), isPartial: true });
  expect(countDataRequests(providers[0], 'getChunk')).toBe(1);
});

test('a file that was opened before opens offline', async () => {
  const { device } = await createTestPool();
  const file = await device.uploadFile('note.txt', encodeText(SAMPLE));
  await fetchPreviewContent(device.engine, file);
  device.ports.device.setState({ network: 'offline' });
  expect(await fetchPreviewContent(device.engine, file)).toMatchObject({ text: SAMPLE });
});

test('binary content under the name of a text file is unreadable', async () => {
  const { device } = await createTestPool();
  const file = await device.uploadFile('note.txt', Uint8Array.of(0x50, 0x4b, 3, 4, 0, 0));
  expect(await fetchPreviewContent(device.engine, file)).toEqual({ kind: 'unreadable' });
});
