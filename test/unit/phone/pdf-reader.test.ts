import { afterEach, expect, it, vi } from 'vitest';
import { PagePdfReader } from '../../../adapters/documents/pdf-reader';
import { MemoryFileSystem } from '../../fakes/memory-file-system';

/** Starts a read and returns a function that sends a message as the document page would. */
async function startRead() {
  const files = new MemoryFileSystem();
  const uri = files.getAppUri('cache', 'a.pdf');
  await files.writeBytes(uri, 0, Buffer.from('%PDF-1.7'));
  const reader = new PagePdfReader(files);
  reader.status.setState({ isReady: true });
  const result = reader.readFirstPages(uri, 3);
  const { frameProps } = await vi.waitUntil(() => reader.status.getState().job);
  const sendMessage = (message) =>
    new Promise((resolve) =>
      frameProps.onMessage(JSON.stringify(message), (reply) => resolve(JSON.parse(reply))),
    );
  return { files, reader, result, sendMessage };
}

afterEach(() => vi.useRealTimers());

it('gives the page the size of the file and not its URI', async () => {
  const { sendMessage } = await startRead();
  expect(await sendMessage({ type: 'ready' })).toEqual({
    type: 'readPdf',
    sizeBytes: 8,
    maxPageCount: 3,
  });
});

it('serves a byte range', async () => {
  const { sendMessage } = await startRead();
  const reply = await sendMessage({ type: 'readRange', requestId: 4, offset: 1, length: 3 });
  expect(reply).toEqual({ type: 'range', requestId: 4, base64: btoa('PDF') });
});

it('saves a scanned page as an image file', async () => {
  const { files, result, sendMessage } = await startRead();
  const image = Buffer.alloc(150_001, 'scanned');
  void sendMessage({ type: 'pagesExtracted', pages: [{ jpegBase64: image.toString('base64') }] });
  const [{ imageUri }] = await result;
  expect(image.equals(await files.readBytes(imageUri, { offset: 0, length: 200_000 }))).toBe(true);
});

it('aborts when the host is no longer ready', async () => {
  const { reader, result } = await startRead();
  reader.status.setState({ isReady: false });
  await expect(result).rejects.toMatchObject({ name: 'AbortError' });
});

it('unmounts a page that never responds', async () => {
  vi.useFakeTimers();
  const { reader, result } = await startRead();
  vi.runAllTimers();
  await expect(result).rejects.toThrow('could not read');
  expect(reader.status.getState().job).toBeNull();
});
