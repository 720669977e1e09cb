import { afterEach, describe, expect, it, vi } from 'vitest';
import { createFormPrompt, DRIVES, GOOGLE_DRIVE, ONEDRIVE } from '../../contract/drive-fixture';
import { isTokenRequest, setUpDrive } from './drive-harness';

afterEach(() => vi.useRealTimers());

describe.each(DRIVES)('$name sign-in', (definition) => {
  const drive = setUpDrive(definition);

  it('identifies the account and keeps only its refresh token', async () => {
    expect(await drive.createDescriptor().signIn.authorize()).toEqual({
      identity: drive.account.identity,
      displayName: drive.account.displayName,
      credentials: { refreshToken: expect.any(String) },
    });
  });

  it('requests every scope that the adapter uses', async () => {
    const descriptor = drive.createDescriptor();
    const { credentials } = await descriptor.signIn.authorize();
    const { storage, links } = descriptor.openConnection(credentials, async () => {});
    const { remoteId } = await drive.putObject('data.bin');
    await storage.getChunk(remoteId, { offset: 0, length: 1 });
    await links.revokeLink((await links.createLink(remoteId, 'data.bin')).revocationId);
    await storage.delete({ remoteId });
    expect((await storage.list('')).objects).toEqual([]);
  });

  it('resolves to null when the user cancels', async () => {
    expect(await drive.createDescriptor(createFormPrompt()).signIn.authorize()).toBeNull();
  });

  it('shares one refresh between parallel requests whose token has expired', async () => {
    await drive.storage.quota();
    await drive.server.expireAccessTokens(drive.account.id);
    drive.requests.length = 0;
    await Promise.all(Array.from({ length: 8 }, () => drive.storage.quota()));
    expect(drive.requests.filter(isTokenRequest)).toHaveLength(1);
  });

  it('reports a revoked grant as auth', async () => {
    await drive.storage.quota();
    await drive.server.revokeGrant(drive.account.id);
    await expect(drive.storage.quota()).rejects.toMatchObject({ kind: 'auth' });
  });
});

describe('token refresh', () => {
  const drive = setUpDrive(GOOGLE_DRIVE);
  const html = { 'Content-Type': 'text/html' };

  it.each([
    ['a login page', 'unreachable', new Response('<html>', { headers: html })],
    [
      'a login page with status 401',
      'unreachable',
      new Response('<html>', { status: 401, headers: html }),
    ],
    ["a proxy's plain 401", 'unreachable', new Response('Unauthorized', { status: 401 })],
    ['a server error', 'unreachable', Response.json({ error: 'invalid_grant' }, { status: 500 })],
    [
      'temporarily_unavailable',
      'unreachable',
      Response.json({ error: 'temporarily_unavailable' }, { status: 400 }),
    ],
    ['a rate limit', 'throttled', new Response('', { status: 429 })],
    ['invalid_client', 'refused', Response.json({ error: 'invalid_client' }, { status: 401 })],
    [
      'interaction_required',
      'auth',
      Response.json({ error: 'interaction_required' }, { status: 400 }),
    ],
  ])('reports %s as %s', async (_, kind, response) => {
    drive.interceptOnce(isTokenRequest, () => response);
    await expect(drive.storage.quota()).rejects.toMatchObject({ kind });
  });

  it('reports a timeout as unreachable', async () => {
    vi.useFakeTimers();
    drive.intercept = ({ signal }) =>
      new Promise((_, reject) => signal.addEventListener('abort', reject));
    const outcome = drive.storage.quota().catch((error) => error);
    await vi.advanceTimersByTimeAsync(60_000);
    expect(await outcome).toMatchObject({ kind: 'unreachable' });
  });

  it('tries again after a failed refresh', async () => {
    drive.loseResponse(isTokenRequest);
    await expect(drive.storage.quota()).rejects.toMatchObject({ kind: 'unreachable' });
    expect(await drive.storage.quota()).toMatchObject({ usedBytes: 0 });
  });

  it('refreshes before the token expires', async () => {
    await drive.storage.quota();
    vi.setSystemTime(Date.now() + 58 * 60_000);
    drive.requests.length = 0;
    await drive.storage.quota();
    expect(drive.requests.map(isTokenRequest)).toEqual([true, false]);
  });

  it('completes for other requests when the one that started it is aborted', async () => {
    const controller = new AbortController();
    const abortedRequest = drive.storage.quota(controller.signal);
    const otherRequest = drive.storage.quota();
    controller.abort();
    await expect(abortedRequest).rejects.toMatchObject({ name: 'AbortError' });
    expect(await otherRequest).toMatchObject({ usedBytes: 0 });
  });

  it('saves nothing when the refresh token is unchanged', async () => {
    await drive.storage.quota();
    expect(drive.savedCredentials).toEqual([]);
  });
});

describe('OneDrive grants', () => {
  const drive = setUpDrive(ONEDRIVE);

  it('saves the rotated refresh token and uses it next', async () => {
    await drive.storage.quota();
    await drive.server.expireAccessTokens(drive.account.id);
    await drive.storage.quota();
    const sentTokens = drive.requests
      .filter(isTokenRequest)
      .map(({ body }) => new URLSearchParams(body).get('refresh_token'));
    expect(sentTokens).toEqual([
      drive.account.credentials.refreshToken,
      drive.savedCredentials[0].refreshToken,
    ]);
  });

  it('reports a denied app-folder scope as refused, without widening it', async () => {
    await drive.server.requireScope(drive.account.id, 'Files.ReadWrite');
    await expect(drive.createDescriptor().signIn.authorize()).rejects.toMatchObject({
      kind: 'refused',
    });
  });

  it('signs in with the wider scope when the user opts in', async () => {
    await drive.server.requireScope(drive.account.id, 'Files.ReadWrite');
    const result = await drive.createDescriptor().signIn.authorize({ useWiderScope: true });
    expect(result.identity).toBe(drive.account.identity);
  });
});
