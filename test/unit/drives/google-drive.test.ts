import { describe, expect, it } from 'vitest';
import { MIB } from '../../../src/utils/bytes';
import { createFormPrompt, GOOGLE_DRIVE } from '../../contract/drive-fixture';
import { createResumableRequest } from '../../contract/resumable-request';
import { FIRST_BYTES, setUpDrive, TWO_PIECE_BYTES } from './drive-harness';

const isMultipartUpload = ({ url }) => url.includes('uploadType=multipart');
const isSearch = ({ url }) => url.includes('files?q=');

describe('Google Drive', () => {
  const drive = setUpDrive(GOOGLE_DRIVE);

  /** Each device searches before the other's directories are listed, so each creates its own. */
  async function writeFromTwoDevices() {
    drive.intercept = (request, forward) =>
      isSearch(request) ? Response.json({ files: [] }) : forward();
    await drive.putObject('pool/index/first.bin');
    await drive
      .openConnection()
      .storage.putChunk(createResumableRequest('pool/index/second.bin', 100));
    drive.intercept = null;
  }

  it('downloads a file that Drive has flagged as malware', async () => {
    const { remoteId } = await drive.putObject('app.apk');
    const error = { message: 'Malware', errors: [{ reason: 'cannotDownloadAbusiveFile' }] };
    drive.intercept = ({ url }, forward) =>
      url.includes('acknowledgeAbuse=true') ? forward() : Response.json({ error }, { status: 403 });
    expect(await drive.storage.getChunk(remoteId, FIRST_BYTES)).toHaveLength(FIRST_BYTES.length);
  });

  it('keeps two accounts apart', async () => {
    const descriptor = drive.createDescriptor(createFormPrompt('google-2'));
    const { credentials } = await descriptor.signIn.authorize();
    const { remoteId } = await drive.putObject();
    expect(
      await descriptor.openConnection(credentials, async () => {}).storage.stat(remoteId),
    ).toBeNull();
  });

  it('stores one file when an upload is repeated after a lost response', async () => {
    const request = createResumableRequest('data.bin', 100);
    drive.loseResponse(isMultipartUpload);
    await expect(drive.storage.putChunk({ ...request })).rejects.toThrow();
    await drive.openConnection().storage.putChunk({ ...request });
    expect(await drive.listStoredObjects()).toHaveLength(1);
  });

  it('replaces the file when a caller without checkpoints writes its path again', async () => {
    await drive.putObject('data.bin', 100);
    await drive.putObject('data.bin', 200);
    expect(await drive.listStoredObjects()).toEqual([{ path: 'data.bin', sizeBytes: 200 }]);
  });

  it('deletes by checkpoint a file whose upload response was lost', async () => {
    const request = createResumableRequest('data.bin', 100);
    drive.loseResponse(isMultipartUpload);
    await expect(drive.storage.putChunk({ ...request })).rejects.toThrow();
    await drive.storage.delete({ path: request.path, checkpoint: request.checkpoint });
    expect(await drive.listStoredObjects()).toEqual([]);
  });

  it.each([100, TWO_PIECE_BYTES])(
    "uploads %i bytes again if the checkpoint's file is trashed",
    async (sizeBytes) => {
      const request = createResumableRequest('data.bin', sizeBytes);
      await drive.storage.putChunk({ ...request });
      await drive.server.trashObject(drive.account.id, 'data.bin');
      await drive.storage.putChunk({ ...request });
      expect(await drive.listStoredObjects()).toEqual([{ path: 'data.bin', sizeBytes }]);
    },
  );

  it('continues from the confirmed offset when only part of a piece is stored', async () => {
    const request = createResumableRequest('large.bin', TWO_PIECE_BYTES);
    drive.interceptOnce(
      ({ body }) => body?.length === 5 * MIB,
      (forward, { body }) =>
        forward({
          body: body.subarray(0, MIB),
          headers: { 'Content-Range': `bytes 0-${MIB - 1}/${TWO_PIECE_BYTES}` },
        }),
    );
    await drive.storage.putChunk(request);
    expect(request.source.readRanges.map(({ offset }) => offset)).toEqual([0, MIB]);
  });

  it('creates each directory once for concurrent uploads', async () => {
    await Promise.all(['a/b/1', 'a/b/2', 'a/c/3', 'a/c/4'].map((path) => drive.putObject(path)));
    const createdNames = drive.requests
      .filter(({ method, url }) => method === 'POST' && new URL(url).pathname === '/drive/v3/files')
      .map(({ body }) => JSON.parse(body).name);
    expect(createdNames.sort()).toEqual(['Tarn', 'a', 'b', 'c']);
  });

  it('lists the files of duplicate directories together', async () => {
    await writeFromTwoDevices();
    const { objects } = await drive.storage.list('pool/index');
    expect(objects.map(({ name }) => name)).toEqual(['first.bin', 'second.bin']);
  });

  it('lists duplicate directories under one name', async () => {
    await writeFromTwoDevices();
    expect((await drive.storage.list('')).directoryNames).toEqual(['pool']);
  });

  it("deletes by path in another device's duplicate directory", async () => {
    await writeFromTwoDevices();
    await drive.storage.delete({ path: 'pool/index/second.bin', checkpoint: null });
    expect(await drive.listStoredObjects()).toMatchObject([{ path: 'pool/index/first.bin' }]);
  });
});
