import { createHash } from 'node:crypto';
import { Router } from 'express';
import { GIB } from '../../../src/utils/bytes';
import { startDriveServer, type DriveDefinition, type DriveServer } from '../drive/drive-server';
import type { LocalServerOptions } from '../local-server';
import { createAccessError } from './errors';
import { createFileRouter } from './file-routes';
import { createUploadRouter } from './upload-routes';

const FILE_SCOPE = 'https://www.googleapis.com/auth/drive.file';

const GOOGLE_DRIVE: DriveDefinition = {
  type: 'googleDrive',
  profiles: [
    {
      id: 'google-1',
      label: 'Personal Drive',
      email: 'personal@example.com',
      identity: '01000000000000000001',
      quotaBytes: 15 * GIB,
    },
    {
      id: 'google-2',
      label: 'Work Drive',
      email: 'work@example.com',
      identity: '01000000000000000002',
      quotaBytes: 5 * GIB,
    },
  ],
  oauth: {
    providerName: 'Google Drive',
    knownScopes: [FILE_SCOPE, 'openid', 'email'],
    seededScopes: [FILE_SCOPE],
    rotatesRefreshTokens: false,
    // Installed apps always receive a refresh token.
    isOfflineRequest: () => true,
    getAcceptedScopes: () => [FILE_SCOPE],
  },
  appPathPrefix: 'Tarn/',
  async hashContent(buffers) {
    const hash = createHash('md5');
    for await (const buffer of buffers) hash.update(buffer);
    return hash.digest('hex');
  },
  createAccessError,
  createRouter: (context) => Router().use(createFileRouter(context), createUploadRouter(context)),
};

export function startGoogleDriveServer(options: LocalServerOptions): Promise<DriveServer> {
  return startDriveServer(GOOGLE_DRIVE, options);
}
