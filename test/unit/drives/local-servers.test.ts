import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { describe, expect, it, onTestFinished } from 'vitest';
import { MIB } from '../../../src/utils/bytes';
import { createFormPrompt, DROPBOX, GOOGLE_DRIVE, ONEDRIVE } from '../../contract/drive-fixture';
import { createRandomSource, nativeCrypto } from '../../contract/storage-fixture';
import { setUpDrive, TWO_PIECE_BYTES } from './drive-harness';

describe('the local OAuth server', () => {
  const drive = setUpDrive(DROPBOX);
  const submitForm = createFormPrompt('dropbox-1');
  const signInWith = (authPrompt) => drive.createDescriptor(authPrompt).signIn.authorize();

  it('rejects a wrong code verifier', async () => {
    const signIn = signInWith(async (request) => ({
      ...(await submitForm(request)),
      codeVerifier: 'x'.repeat(43),
    }));
    await expect(signIn).rejects.toThrow('code_verifier does not match');
  });

  it('rejects a code that was already redeemed', async () => {
    let grant;
    await signInWith(async (request) => (grant = await submitForm(request)));
    await expect(signInWith(async () => grant)).rejects.toThrow('code is unknown, used or expired');
  });

  it('issues no refresh token without a request for offline access', async () => {
    const signIn = signInWith((request) => submitForm({ ...request, extraParams: {} }));
    await expect(signIn).rejects.toThrow('stay signed in');
  });

  it('denies a route whose scope was not granted', async () => {
    const signIn = signInWith((request) => submitForm({ ...request, scopes: ['sharing.read'] }));
    await expect(signIn).rejects.toThrow('missing_scope');
  });
});

describe.each([GOOGLE_DRIVE, ONEDRIVE])('the local $name server', (definition) => {
  const drive = setUpDrive(definition);

  it('rejects an unaligned piece', async () => {
    let response;
    const unalignedPiece = {
      body: new Uint8Array(1000),
      headers: { 'Content-Range': `bytes 0-999/${TWO_PIECE_BYTES}` },
    };
    drive.interceptOnce(
      ({ body }) => body?.length === 5 * MIB,
      async (forward) => (response = await forward(unalignedPiece)),
    );
    await expect(drive.putObject('large.bin', TWO_PIECE_BYTES)).rejects.toThrow();
    expect(response.status).toBe(400);
  });
});

describe('a restarted local server', () => {
  it('keeps files and rotated refresh tokens', async () => {
    const dataDirectory = await mkdtemp(join(tmpdir(), 'tarn-drive-'));
    onTestFinished(() => rm(dataDirectory, { recursive: true }));
    let credentials;
    const openStorage = (server) =>
      ONEDRIVE.createDescriptor({
        ...ONEDRIVE.getClient(server.origin),
        fetch,
        crypto: nativeCrypto,
      }).openConnection(credentials ?? server.accounts[0].credentials, async (saved) => {
        credentials = saved;
      }).storage;
    const source = createRandomSource(10);
    const firstServer = await ONEDRIVE.startServer({ dataDirectory });
    const { remoteId } = await openStorage(firstServer).putChunk({ path: 'a/data.bin', source });
    await firstServer.close();

    const secondServer = await ONEDRIVE.startServer({ dataDirectory });
    onTestFinished(() => secondServer.close());
    const bytes = await openStorage(secondServer).getChunk(remoteId, { offset: 0, length: 10 });
    expect([...bytes]).toEqual([...source.bytes]);
  });
});
