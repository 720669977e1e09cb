import { getDocumentAsync } from 'expo-document-picker';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import {
  legacyFileSystemModule,
  listFileKeys,
  pipeUris,
  readText,
  writeText,
} from './support/fake-expo-file-system';
import { createCodedError, mockPlatform, nativeModule } from './support/mock-platform';

vi.mock('expo-document-picker', () => ({ getDocumentAsync: vi.fn() }));
mockPlatform('android');
const { Directory, File, Paths } = await import('expo-file-system');
const { fileSystem: files } = await import('../../../adapters/phone/files/file-system');
const { pickers } = await import('../../../adapters/phone/pickers');

const CONTENT_URI = 'content://provider/document/7';
const TREE_URI = 'content://provider/tree/1';

async function readRangeText(uri, offset, length) {
  return Buffer.from(await files.readBytes(uri, { offset, length })).toString();
}

describe('app files', () => {
  it.each(['photo [1]|^.jpg', '100% #1?.txt', "it's 🏔 שלום~.png"])(
    'round-trips the name %s',
    async (name) => {
      const sourceUri = files.getAppUri('cache', 'source');
      await files.writeBytes(sourceUri, 0, Buffer.from('abc'));
      await files.moveFile(sourceUri, files.getAppUri('data', name, name));
      expect(await files.listDirectory(files.getAppUri('data', name))).toMatchObject([
        { name, uri: files.getAppUri('data', name, name), sizeBytes: 3 },
      ]);
    },
  );

  it.each(['', '.', '..', '../secrets'])('refuses the path segment "%s"', (segment) => {
    expect(() => files.getAppUri('data', segment)).toThrow('path segment');
  });

  it('keeps the target when the source of a move is missing', async () => {
    const targetUri = files.getAppUri('data', 'target');
    writeText(targetUri, 'kept');
    await expect(files.moveFile(files.getAppUri('cache', 'absent'), targetUri)).rejects.toThrow();
    expect(readText(targetUri)).toBe('kept');
  });

  it('lists an absent app directory as empty', async () => {
    expect(await files.listDirectory(files.getAppUri('shared'))).toEqual([]);
  });

  it('lets a timer run during a long loop of reads', async () => {
    const uri = files.getAppUri('data', 'video');
    writeText(uri, 'abc');
    let monotonicTime = performance.now();
    vi.spyOn(performance, 'now').mockImplementation(() => (monotonicTime += 20));
    const onTimer = vi.fn();
    setTimeout(onTimer);
    for (let readCount = 0; readCount < 10; readCount++) await readRangeText(uri, 0, 1);
    expect(onTimer).toHaveBeenCalled();
  });
});

describe('content URIs', () => {
  function createPipe(text) {
    writeText(CONTENT_URI, text);
    pipeUris.add(CONTENT_URI);
  }

  it('reads a seekable document without copying it', async () => {
    writeText(CONTENT_URI, 'abcdef');
    expect(await readRangeText(CONTENT_URI, 2, 3)).toBe('cde');
    expect(listFileKeys('/app/cache')).toEqual([]);
  });

  it('copies an unseekable document once for concurrent reads', async () => {
    createPipe('abcdef');
    const texts = await Promise.all(
      [0, 2, 4].map((offset) => readRangeText(CONTENT_URI, offset, 2)),
    );
    expect(texts).toEqual(['ab', 'cd', 'ef']);
    expect(legacyFileSystemModule.copyAsync).toHaveBeenCalledOnce();
  });

  it('copies a changed document again', async () => {
    createPipe('old');
    await readRangeText(CONTENT_URI, 0, 9);
    createPipe('edited');
    expect(await readRangeText(CONTENT_URI, 0, 9)).toBe('edited');
  });

  it('refuses a truncated copy', async () => {
    createPipe('abcdef');
    legacyFileSystemModule.copyAsync.mockImplementation(({ to }) => writeText(to, 'abc'));
    await expect(readRangeText(CONTENT_URI, 0, 6)).rejects.toThrow('3 of 6 bytes');
    expect(listFileKeys('/app/cache')).toEqual([]);
  });

  it('deletes an idle copy', async () => {
    vi.useFakeTimers({ shouldAdvanceTime: true });
    createPipe('abcdef');
    await readRangeText(CONTENT_URI, 0, 6);
    await vi.runAllTimersAsync();
    expect(listFileKeys('/app/cache')).toEqual([]);
  });
});

describe('granted directories', () => {
  const sourceUri = files.getAppUri('cache', 'download');

  beforeEach(() => {
    nativeModule.renameDocument.mockImplementation(async (uri, name) => {
      writeText(`${TREE_URI}/${name}`, readText(uri));
      new File(uri).delete();
      return `${TREE_URI}/${name}`;
    });
  });

  it('rejects the listing of an inaccessible directory', async () => {
    await expect(files.listDirectory('file:///sdcard/Download')).rejects.toThrow('accessible');
  });

  it('reuses a child directory whose name differs only in case', async () => {
    nativeModule.listDocuments.mockResolvedValue([
      { uri: CONTENT_URI, name: 'Trips', isDirectory: true },
    ]);
    expect(await files.ensureDirectory(TREE_URI, 'trips')).toBe(CONTENT_URI);
  });

  it('moves a file of several pieces into a document tree', async () => {
    const text = '0123456'.repeat(400_000);
    writeText(sourceUri, text);
    const exportedUri = await files.exportFile(sourceUri, TREE_URI, 'a.txt', '.partial');
    expect(readText(exportedUri)).toBe(text);
    expect(await files.statFile(sourceUri)).toBeNull();
  });

  it('accepts a rename that throws after it has succeeded, as on Android 9', async () => {
    writeText(sourceUri, 'abc');
    const renameDocument = nativeModule.renameDocument.getMockImplementation();
    nativeModule.renameDocument.mockImplementation(async (partialUri, name) => {
      const uri = await renameDocument(partialUri, name);
      nativeModule.listDocuments.mockResolvedValue([{ uri, name }]);
      throw new Error('Missing file');
    });
    const exportedUri = await files.exportFile(sourceUri, TREE_URI, 'a.txt', '.partial');
    expect(readText(exportedUri)).toBe('abc');
  });

  it('writes a document under its partial name only', async () => {
    writeText(sourceUri, 'abc');
    const write = vi.spyOn(File.prototype, 'write');
    await files.exportFile(sourceUri, TREE_URI, 'a.txt', '.partial');
    expect(write.mock.contexts.map(({ name }) => name)).toEqual(['.partial']);
  });

  it('has no file under the final name while it moves one to another volume', async () => {
    writeText(sourceUri, 'abc');
    const move = vi.spyOn(File.prototype, 'move').mockReturnValueOnce(new Promise(() => {}));
    void files.exportFile(sourceUri, 'file:///sdcard/Download', 'a.txt', '.partial');
    await expect.poll(() => move).toHaveBeenCalled();
    expect(listFileKeys('/sdcard')).toEqual(['/sdcard/Download/.partial']);
  });

  it('gives a moved file its final name', async () => {
    writeText(sourceUri, 'abc');
    await files.exportFile(sourceUri, 'file:///sdcard/Download', 'a.txt', '.partial');
    expect(listFileKeys('')).toEqual(['/sdcard/Download/a.txt']);
  });

  it('keeps the source and no partial document when an export fails', async () => {
    writeText(sourceUri, 'abc');
    vi.spyOn(File.prototype, 'write').mockReturnValue(undefined);
    await expect(files.exportFile(sourceUri, TREE_URI, 'a.txt', '.partial')).rejects.toThrow(
      '0 of 3',
    );
    expect(listFileKeys('')).toEqual(['/app/cache/Tarn/download']);
  });

  it('never exports over an existing file', async () => {
    writeText(sourceUri, 'new');
    writeText('file:///sdcard/Download/a.txt', 'existing');
    await expect(
      files.exportFile(sourceUri, 'file:///sdcard/Download', 'a.txt', '.partial'),
    ).rejects.toThrow();
    expect(readText('file:///sdcard/Download/a.txt')).toBe('existing');
  });
});

describe('pickers', () => {
  const asset = { uri: CONTENT_URI, name: 'Résumé.pdf', size: 3 };

  it('returns a durable copy of a picked file', async () => {
    writeText(CONTENT_URI, 'abc');
    getDocumentAsync.mockResolvedValue({ assets: [asset] });
    const [file] = await pickers.pickFiles({ multiple: false });
    expect(file).toEqual({
      uri: expect.stringContaining(files.getAppUri('data')),
      name: 'Résumé.pdf',
      sizeBytes: 3,
      isCopy: true,
    });
  });

  it('returns the original when the device has no space for a copy', async () => {
    vi.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValueOnce(2);
    getDocumentAsync.mockResolvedValue({ assets: [asset] });
    expect(await pickers.pickFiles({ multiple: false })).toMatchObject([
      { uri: CONTENT_URI, isCopy: false },
    ]);
  });

  it('deletes the earlier copies when one file cannot be copied', async () => {
    writeText(CONTENT_URI, 'abc');
    getDocumentAsync.mockResolvedValue({
      assets: [asset, { ...asset, uri: 'content://provider/absent' }],
    });
    await expect(pickers.pickFiles({ multiple: true })).rejects.toThrow('source does not exist');
    expect(listFileKeys('/app')).toEqual([]);
  });

  it('returns null when the directory picker is cancelled', async () => {
    Directory.pickDirectoryAsync.mockRejectedValue(createCodedError('ERR_PICKER_CANCELLED'));
    expect(await pickers.pickDirectory()).toBeNull();
  });
});
