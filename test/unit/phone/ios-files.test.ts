import { expect, it } from 'vitest';
import { writeText } from './support/fake-expo-file-system';
import { IOS_CONTAINER_URI, mockPlatform, nativeModule } from './support/mock-platform';

mockPlatform('ios');
const { createBookmarkUri } = await import('../../../adapters/phone/files/bookmarks');
const { fileSystem: files } = await import('../../../adapters/phone/files/file-system');

it('keeps private data outside the directory that the Files app shows', () => {
  expect(files.getAppUri('shared')).toBe(`${IOS_CONTAINER_URI}/Documents`);
  expect(files.getAppUri('data')).toBe(`${IOS_CONTAINER_URI}/Library/Application%20Support/Tarn`);
});

it.each(['data', 'cache', 'shared'])(
  'finds a %s file after an update moved the container',
  async (directory) => {
    const uri = files.getAppUri(directory, 'a.jpg');
    writeText(uri, 'abc');
    expect(await files.statFile(uri.replaceAll('1', 'A'))).toMatchObject({ sizeBytes: 3 });
  },
);

it('reads the children of a bookmarked directory that has moved', async () => {
  const directoryUri = await createBookmarkUri('file:///drive/Scans/');
  nativeModule.openBookmark.mockResolvedValue('file:///drive/Moved/');
  writeText('file:///drive/Moved/tax%20form.pdf', 'abc');
  const [entry] = await files.listDirectory(directoryUri);
  expect(entry.uri).toBe(`${directoryUri}/tax%20form.pdf`);
  expect(await files.statFile(entry.uri)).toMatchObject({ sizeBytes: 3 });
});

it('does not report a file as absent when its bookmark fails to open', async () => {
  nativeModule.openBookmark.mockRejectedValue(new Error('The volume is not mounted'));
  await expect(files.statFile('bookmark://unknown/a.pdf')).rejects.toThrow('not mounted');
});
