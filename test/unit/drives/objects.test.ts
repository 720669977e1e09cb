import { describe, expect, it } from 'vitest';
import { DRIVES } from '../../contract/drive-fixture';
import { createResumableRequest } from '../../contract/resumable-request';
import { summarizeBytes } from '../../contract/storage-fixture';
import { isLastPiece, setUpDrive, TWO_PIECE_BYTES } from './drive-harness';

describe.each(DRIVES)('$name objects', (definition) => {
  const drive = setUpDrive(definition);

  async function expectStoredWithoutRestart({ path, source }) {
    const storedBytes = await drive.server.readObject(drive.account.id, path);
    expect(summarizeBytes(storedBytes)).toEqual(summarizeBytes(source.bytes));
    expect(await drive.listStoredObjects()).toHaveLength(1);
    expect(source.readRanges.filter(({ offset }) => offset === 0)).toHaveLength(1);
  }

  it('uploads a small object to a known directory in one request', async () => {
    await drive.putObject('a/first.bin');
    drive.requests.length = 0;
    await drive.storage.putChunk(createResumableRequest('a/second.bin', 100));
    expect(drive.requests).toHaveLength(1);
  });

  it("does not upload again after the last piece's response is lost", async () => {
    const request = createResumableRequest('large.bin', TWO_PIECE_BYTES);
    drive.loseResponse(isLastPiece);
    await expect(drive.storage.putChunk({ ...request })).rejects.toMatchObject({
      kind: 'unreachable',
    });
    await drive.storage.putChunk({ ...request });
    await expectStoredWithoutRestart(request);
  });

  it.each(['full', 'throttled'])('resumes a session that was interrupted as %s', async (kind) => {
    const request = createResumableRequest('large.bin', TWO_PIECE_BYTES);
    drive.interceptOnce(isLastPiece, (forward) => drive.setFault(kind).then(forward));
    await expect(drive.storage.putChunk({ ...request })).rejects.toMatchObject({ kind });
    await drive.setFault(null);
    await drive.storage.putChunk({ ...request });
    await expectStoredWithoutRestart(request);
  });

  it('continues an upload whose access token expires between pieces', async () => {
    const request = createResumableRequest('large.bin', TWO_PIECE_BYTES);
    drive.interceptOnce(isLastPiece, (forward) =>
      drive.server.expireAccessTokens(drive.account.id).then(forward),
    );
    await drive.storage.putChunk({ ...request });
    await expectStoredWithoutRestart(request);
  });

  it.each(['a/data.bin', 'a'])('reports an object as absent once %s is trashed', async (path) => {
    const { remoteId } = await drive.putObject('a/data.bin');
    await drive.server.trashObject(drive.account.id, path);
    expect(await drive.storage.stat(remoteId)).toBeNull();
    expect((await drive.storage.list('a')).objects).toEqual([]);
  });

  it.each(['trashObject', 'deleteObject'])('recreates a directory after %s', async (control) => {
    await drive.putObject('a/old.bin');
    await drive.server[control](drive.account.id, 'a');
    await drive.putObject('a/new.bin', 100);
    expect(await drive.listStoredObjects()).toEqual([{ path: 'a/new.bin', sizeBytes: 100 }]);
  });

  it('reports another hash for a corrupted object', async () => {
    const { remoteId, hash } = await drive.putObject('data.bin');
    await drive.server.corruptObject(drive.account.id, 'data.bin');
    expect((await drive.storage.stat(remoteId)).hash).not.toBe(hash);
  });

  it('returns the existing link of an object that is already shared', async () => {
    const { remoteId } = await drive.putObject();
    const link = await drive.links.createLink(remoteId, 'data.bin');
    expect(await drive.links.createLink(remoteId, 'data.bin')).toEqual(link);
  });

  it('rejects a link to a trashed object as missing', async () => {
    const { remoteId } = await drive.putObject('data.bin');
    await drive.server.trashObject(drive.account.id, 'data.bin');
    await expect(drive.links.createLink(remoteId, 'data.bin')).rejects.toMatchObject({
      kind: 'missing',
    });
  });
});
