import { hash, randomBytes } from 'node:crypto';
import { createDropboxDescriptor } from '../../adapters/storage/dropbox/descriptor';
import { createGoogleDriveDescriptor } from '../../adapters/storage/google-drive/descriptor';
import { createOneDriveDescriptor } from '../../adapters/storage/onedrive/descriptor';
import { startDropboxServer } from '../../dev/servers/dropbox/server';
import { startGoogleDriveServer } from '../../dev/servers/google-drive/server';
import {
  getDropboxClient,
  getGoogleDriveClient,
  getOneDriveClient,
} from '../../dev/servers/oauth/clients';
import { startOneDriveServer } from '../../dev/servers/onedrive/server';
import type { AuthorizationRequest } from '../../src/ports/auth-prompt';
import { nativeCrypto, startLocalFixture } from './storage-fixture';

/** Never requested: the tests read the code from the redirect. */
const REDIRECT_URI = 'http://localhost/oauth-callback';

export const GOOGLE_DRIVE = {
  name: 'Google Drive',
  startServer: startGoogleDriveServer,
  createDescriptor: createGoogleDriveDescriptor,
  getClient: getGoogleDriveClient,
};

export const ONEDRIVE = {
  name: 'OneDrive',
  startServer: startOneDriveServer,
  createDescriptor: createOneDriveDescriptor,
  getClient: getOneDriveClient,
};

export const DROPBOX = {
  name: 'Dropbox',
  startServer: startDropboxServer,
  createDescriptor: createDropboxDescriptor,
  getClient: getDropboxClient,
};

export const DRIVES = [GOOGLE_DRIVE, ONEDRIVE, DROPBOX];

/** An `AuthPrompt` that submits the sign-in page's form for `accountId`, or cancels without one. */
export function createFormPrompt(accountId?: string) {
  return async (request: AuthorizationRequest) => {
    const codeVerifier = randomBytes(32).toString('base64url');
    const query = new URLSearchParams({
      ...request.extraParams,
      response_type: 'code',
      client_id: request.clientId,
      redirect_uri: request.redirectUri,
      scope: request.scopes.join(' '),
      code_challenge: hash('sha256', codeVerifier, 'base64url'),
      code_challenge_method: 'S256',
    });
    const response = await fetch(`${request.authorizationEndpoint}?${query}`, {
      method: 'POST',
      body: new URLSearchParams(accountId ? { accountId } : {}),
      redirect: 'manual',
    });
    const code = new URL(response.headers.get('location')).searchParams.get('code');
    return code ? { code, codeVerifier } : null;
  };
}

/** Starts the local server of one of `DRIVES`. The adapter sends through `adapterFetch`. */
export async function startDriveFixture(drive, adapterFetch = fetch) {
  const createDescriptor = (server, authPrompt = createFormPrompt(server.accounts[0].id)) =>
    drive.createDescriptor({
      ...drive.getClient(server.origin),
      fetch: adapterFetch,
      crypto: nativeCrypto,
      redirectUri: REDIRECT_URI,
      authPrompt,
    });
  const fixture = await startLocalFixture(drive.startServer, createDescriptor);
  return {
    ...fixture,
    createDescriptor: (authPrompt?) => createDescriptor(fixture.server, authPrompt),
    expireUploads: () => fixture.server.expireUploadSessions(fixture.account.id),
  };
}
