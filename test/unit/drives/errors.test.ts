import { describe, expect, it } from 'vitest';
import { DRIVES, DROPBOX, GOOGLE_DRIVE, ONEDRIVE } from '../../contract/drive-fixture';
import { FIRST_BYTES, setUpDrive, TWO_PIECE_BYTES } from './drive-harness';

describe('Google Drive errors', () => {
  const drive = setUpDrive(GOOGLE_DRIVE);

  it.each([
    [401, 'authError', 'auth'],
    [403, 'insufficientPermissions', 'auth'],
    [403, 'storageQuotaExceeded', 'full'],
    [403, 'quotaExceeded', 'full'],
    [403, 'userRateLimitExceeded', 'throttled'],
    [403, 'rateLimitExceeded', 'throttled'],
    [429, 'rateLimitExceeded', 'throttled'],
    [403, 'dailyLimitExceeded', 'throttled'],
    [404, 'notFound', 'missing'],
    [403, 'cannotDownloadAbusiveFile', 'refused'],
    [503, 'backendError', 'unreachable'],
  ])('reports %i %s as %s', async (status, reason, kind) => {
    const message = 'Explanation from the provider.';
    drive.mockApi(() => Response.json({ error: { message, errors: [{ reason }] } }, { status }));
    await expect(drive.storage.getChunk('id', FIRST_BYTES)).rejects.toMatchObject({
      kind,
      providerMessage: message,
    });
  });
});

describe('OneDrive errors', () => {
  const drive = setUpDrive(ONEDRIVE);

  it.each([
    [507, 'quotaLimitReached', 'full'],
    [429, 'activityLimitReached', 'throttled'],
    [509, 'bandwidthLimitExceeded', 'throttled'],
    [404, 'itemNotFound', 'missing'],
    [404, 'ResourceNotFound', 'refused'],
    [403, 'malwareDetected', 'refused'],
    [403, 'accessDenied', 'refused'],
    [503, 'serviceNotAvailable', 'unreachable'],
  ])('reports %i %s as %s', async (status, code, kind) => {
    drive.mockApi(() => Response.json({ error: { code } }, { status }));
    await expect(drive.storage.getChunk('id', FIRST_BYTES)).rejects.toMatchObject({ kind });
  });

  it.each(['generalException', 'unauthenticated'])(
    'reports 401 %s as unreachable while the refresh token is valid',
    async (code) => {
      drive.mockApi(() => Response.json({ error: { code } }, { status: 401 }));
      await expect(drive.storage.quota()).rejects.toMatchObject({ kind: 'unreachable' });
    },
  );

  it.each([429, 503])('reports the Retry-After of status %i', async (status) => {
    const body = { error: { code: 'serviceNotAvailable' } };
    drive.mockApi(() => Response.json(body, { status, headers: { 'Retry-After': '15' } }));
    await expect(drive.storage.quota()).rejects.toMatchObject({
      kind: 'throttled',
      retryAfterMs: 15_000,
    });
  });
});

describe('Dropbox errors', () => {
  const drive = setUpDrive(DROPBOX);

  it.each([
    [401, { '.tag': 'invalid_access_token' }, 'auth'],
    [401, { '.tag': 'missing_scope', required_scope: 'sharing.write' }, 'auth'],
    [409, { '.tag': 'path', reason: { '.tag': 'insufficient_space' } }, 'full'],
    [409, { '.tag': 'path', path: { '.tag': 'insufficient_space' } }, 'full'],
    [429, { reason: { '.tag': 'too_many_requests' } }, 'throttled'],
    [429, { reason: { '.tag': 'too_many_write_operations' } }, 'throttled'],
    [409, { '.tag': 'too_many_write_operations' }, 'throttled'],
    [409, { '.tag': 'path', path: { '.tag': 'not_found' } }, 'missing'],
    [409, { '.tag': 'path', path: { '.tag': 'restricted_content' } }, 'refused'],
    [409, { '.tag': 'payload_too_large' }, 'tooLarge'],
    [409, { '.tag': 'reset' }, 'unreachable'],
  ])('reports %i %j as %s', async (status, error, kind) => {
    drive.mockApi(() => Response.json({ error, error_summary: 'summary/..' }, { status }));
    await expect(drive.storage.getChunk('id:1', FIRST_BYTES)).rejects.toMatchObject({ kind });
  });

  it('reports the delay that a rate limit requests', async () => {
    await drive.setFault('throttled');
    await expect(drive.storage.quota()).rejects.toMatchObject({ retryAfterMs: 1000 });
  });

  it('reports plain-text input errors as refused', async () => {
    await expect(drive.storage.stat('not-a-path')).rejects.toMatchObject({
      kind: 'refused',
      providerMessage: expect.stringContaining('did not match pattern'),
    });
  });
});

describe.each(DRIVES)('$name behind an intermediary', (definition) => {
  const drive = setUpDrive(definition);

  async function collectErrorKinds() {
    const outcomes = await Promise.allSettled([
      drive.putObject('small.bin'),
      drive.putObject('large.bin', TWO_PIECE_BYTES),
      drive.storage.getChunk('id', FIRST_BYTES),
      drive.storage.getChunk('id', { offset: 5000, length: 10 }),
      drive.storage.stat('id'),
      drive.storage.delete({ remoteId: 'id' }),
      drive.storage.list('a'),
      drive.storage.quota(),
      drive.links.createLink('id', 'name'),
      drive.links.revokeLink('id'),
    ]);
    return [...new Set(outcomes.map((outcome) => outcome.reason?.kind))];
  }

  it.each([
    [200, 'text/html'],
    [401, 'text/html'],
    [404, 'text/html'],
    [511, 'text/html'],
    [401, 'text/plain'],
    [404, 'text/plain'],
  ])('reports every operation as unreachable on a %i %s login page', async (status, type) => {
    drive.mockApi(
      () => new Response('<html>Log in</html>', { status, headers: { 'Content-Type': type } }),
    );
    expect(await collectErrorKinds()).toEqual(['unreachable']);
  });

  it('rejects a listing whose second page fails, instead of returning the first', async () => {
    await Promise.all(Array.from({ length: 11 }, (_, index) => drive.putObject(`${index}.bin`)));
    drive.loseResponse(({ url }) => /pageToken=|skiptoken|continue/.test(url));
    await expect(drive.storage.list('')).rejects.toMatchObject({ kind: 'unreachable' });
  });
});
