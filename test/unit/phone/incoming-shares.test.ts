import {
  clearSharedPayloads,
  getResolvedSharedPayloadsAsync,
  getSharedPayloads,
} from 'expo-sharing';
import { expect, it, vi } from 'vitest';
import { readText, writeText } from './support/fake-expo-file-system';
import { mockPlatform } from './support/mock-platform';

vi.mock('expo-sharing', () => ({
  getSharedPayloads: vi.fn(),
  getResolvedSharedPayloadsAsync: vi.fn(),
  clearSharedPayloads: vi.fn(),
}));
mockPlatform('android');
const { incomingShares } = await import('../../../adapters/phone/incoming-shares');

const PAYLOAD = {
  value: 'content://sender/1',
  contentUri: 'file:/app/cache/expo-sharing/1/notes.txt',
  originalName: 'notes.txt',
  contentSize: 5,
};

function receiveShare(payload) {
  getSharedPayloads.mockReturnValue([{ value: payload.value }]);
  getResolvedSharedPayloadsAsync.mockResolvedValue([payload]);
}

it('moves a shared file to durable storage and clears the share', async () => {
  receiveShare(PAYLOAD);
  writeText(PAYLOAD.contentUri, 'hello');
  const { files } = await incomingShares.takeSharedFiles();
  expect(files).toMatchObject([
    { uri: expect.stringContaining('/app/files/data/'), name: 'notes.txt' },
  ]);
  expect(readText(files[0].uri)).toBe('hello');
  expect(clearSharedPayloads).toHaveBeenCalledOnce();
});

it('names a file whose copy is truncated', async () => {
  receiveShare(PAYLOAD);
  writeText(PAYLOAD.contentUri, 'hel');
  expect(await incomingShares.takeSharedFiles()).toEqual({ files: [], failedNames: ['notes.txt'] });
});

it('names a file whose copy is missing', async () => {
  receiveShare(PAYLOAD);
  expect(await incomingShares.takeSharedFiles()).toEqual({ files: [], failedNames: ['notes.txt'] });
});

it.each([
  ['a web link', 'https://example.com/page'],
  ['a private file of the app', 'file:///app/files/data/offline/a.jpg'],
])('never resolves %s', async (_description, value) => {
  receiveShare({ value });
  expect((await incomingShares.takeSharedFiles()).files).toEqual([]);
  expect(getResolvedSharedPayloadsAsync).not.toHaveBeenCalled();
});

it('keeps a share that arrives while the previous one is copied', async () => {
  receiveShare(PAYLOAD);
  getResolvedSharedPayloadsAsync.mockImplementation(async () => {
    getSharedPayloads.mockReturnValue([{ value: 'content://sender/2' }]);
    return [PAYLOAD];
  });
  await incomingShares.takeSharedFiles();
  expect(clearSharedPayloads).not.toHaveBeenCalled();
});
