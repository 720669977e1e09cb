import { afterEach, describe, expect, it, vi } from 'vitest';
import { ONEDRIVE } from '../../contract/drive-fixture';
import { createResumableRequest } from '../../contract/resumable-request';
import { FIRST_BYTES, isLastPiece, setUpDrive, TWO_PIECE_BYTES } from './drive-harness';

const isDownload = ({ url }) => url.includes('/download/');
const isSessionStart = ({ url }) => url.endsWith('createUploadSession');
const createErrorResponse = (status, code) => Response.json({ error: { code } }, { status });

afterEach(() => vi.useRealTimers());

describe('OneDrive', () => {
  const drive = setUpDrive(ONEDRIVE);

  it('reads the true content and hash of a photo whose listed size is wrong', async () => {
    const { remoteId, hash } = await drive.putObject('photo.jpg', 87_000);
    drive.intercept = async (request, forward) => {
      const response = await forward();
      return isDownload(request)
        ? response
        : Response.json({ ...(await response.json()), size: 105_000 });
    };
    expect(await drive.storage.stat(remoteId)).toMatchObject({ hash });
    expect((await drive.storage.getChunk(remoteId, { offset: 0, length: 105_000 })).length).toBe(
      87_000,
    );
  });

  it('returns the requested range when the download server ignores Range', async () => {
    const request = createResumableRequest('data.bin', 100);
    const { remoteId } = await drive.storage.putChunk(request);
    drive.interceptOnce(isDownload, (forward) => forward({ headers: {} }));
    const bytes = await drive.storage.getChunk(remoteId, { offset: 20, length: 5 });
    expect([...bytes]).toEqual([...request.source.bytes.subarray(20, 25)]);
  });

  it('reads a later range in one request, without the bearer token', async () => {
    const { remoteId } = await drive.putObject();
    await drive.storage.getChunk(remoteId, FIRST_BYTES);
    drive.requests.length = 0;
    await drive.storage.getChunk(remoteId, { offset: 10, length: 10 });
    expect(drive.requests.map(({ headers }) => headers.authorization)).toEqual([undefined]);
  });

  it('replaces an expired download URL', async () => {
    const { remoteId } = await drive.putObject();
    const expectedBytes = await drive.storage.getChunk(remoteId, FIRST_BYTES);
    vi.setSystemTime(Date.now() + 10 * 60_000);
    expect(await drive.storage.getChunk(remoteId, FIRST_BYTES)).toEqual(expectedBytes);
  });

  it.each([
    [401, 'unauthenticated'],
    [404, 'itemNotFound'],
  ])('reports status %i from a new download URL as unreachable', async (status, code) => {
    const { remoteId } = await drive.putObject();
    drive.interceptOnce(isDownload, () => createErrorResponse(status, code));
    await expect(drive.storage.getChunk(remoteId, FIRST_BYTES)).rejects.toMatchObject({
      kind: 'unreachable',
    });
  });

  it('keeps a session after a transient 404', async () => {
    const request = createResumableRequest('large.bin', TWO_PIECE_BYTES);
    drive.interceptOnce(isLastPiece, () => createErrorResponse(404, 'itemNotFound'));
    await expect(drive.storage.putChunk({ ...request })).rejects.toMatchObject({
      kind: 'unreachable',
    });
    await drive.storage.putChunk({ ...request });
    expect(drive.requests.filter(isSessionStart)).toHaveLength(1);
  });

  it('reports an item without a download URL as refused', async () => {
    drive.mockApi(() => Response.json({ id: 'id', name: 'app.apk', malware: {} }));
    await expect(drive.storage.getChunk('id', FIRST_BYTES)).rejects.toMatchObject({
      kind: 'refused',
    });
  });

  it.each([
    [403, 'accessDenied'],
    [404, 'itemNotFound'],
  ])('creates an absent app folder that an upload reports as %i', async (status, code) => {
    drive.intercept = (request, forward) => {
      const hasAppFolder = drive.requests.some(({ url }) => url.endsWith('/approot'));
      return request.method === 'PUT' && !hasAppFolder
        ? createErrorResponse(status, code)
        : forward();
    };
    expect(await drive.putObject('data.bin', 100)).toMatchObject({ sizeBytes: 100 });
  });

  it('deletes the empty file with which a lost session blocks the name', async () => {
    const { remoteId } = await drive.putObject('large.bin', 0);
    drive.intercept = async (request, forward) =>
      isSessionStart(request) && (await drive.storage.stat(remoteId))
        ? createErrorResponse(409, 'nameAlreadyExists')
        : forward();
    expect(await drive.putObject('large.bin', TWO_PIECE_BYTES)).toMatchObject({
      sizeBytes: TWO_PIECE_BYTES,
    });
  });

  it('keeps a stored file when a new session conflicts with it', async () => {
    const { remoteId } = await drive.putObject('large.bin', 100);
    drive.intercept = (request, forward) =>
      isSessionStart(request) ? createErrorResponse(409, 'nameAlreadyExists') : forward();
    await expect(drive.putObject('large.bin', TWO_PIECE_BYTES)).rejects.toMatchObject({
      kind: 'refused',
    });
    expect(await drive.storage.stat(remoteId)).toMatchObject({ sizeBytes: 100 });
  });

  it('cancels a session whose commit failed before it starts another', async () => {
    const checkpoint = `${drive.server.origin}/failed-session`;
    drive.intercept = ({ url }, forward) =>
      url === checkpoint ? Response.json({ nextExpectedRanges: [] }) : forward();
    await drive.storage.putChunk({
      ...createResumableRequest('large.bin', TWO_PIECE_BYTES),
      checkpoint,
    });
    expect(drive.requests).toContainEqual(
      expect.objectContaining({ method: 'DELETE', url: checkpoint }),
    );
  });

  it('deletes to the recycle bin where permanentDelete is unsupported', async () => {
    const { remoteId } = await drive.putObject();
    drive.interceptOnce(
      ({ url }) => url.endsWith('permanentDelete'),
      () => createErrorResponse(400, 'invalidRequest'),
    );
    await drive.storage.delete({ remoteId });
    expect(await drive.storage.stat(remoteId)).toBeNull();
  });
});
