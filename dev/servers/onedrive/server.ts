import { Router } from 'express';
import { GIB } from '../../../src/utils/bytes';
import { startDriveServer, type DriveDefinition, type DriveServer } from '../drive/drive-server';
import type { LocalServerOptions } from '../local-server';
import { createAccessError } from './errors';
import { createItemRouter } from './item-routes';
import { computeQuickXorHash } from './quick-xor-hash';
import { createUploadRouter } from './upload-routes';

const FILE_SCOPES = ['Files.ReadWrite.AppFolder', 'Files.ReadWrite'];

const ONEDRIVE: DriveDefinition = {
  type: 'oneDrive',
  profiles: [
    {
      id: 'onedrive-1',
      label: 'OneDrive',
      email: 'home@example.com',
      identity: 'a1b2c3d4e5f60001',
      quotaBytes: 5 * GIB,
    },
  ],
  oauth: {
    providerName: 'OneDrive',
    knownScopes: [...FILE_SCOPES, 'offline_access', 'openid'],
    seededScopes: ['Files.ReadWrite.AppFolder', 'offline_access'],
    rotatesRefreshTokens: true,
    isOfflineRequest: ({ scope }) => scope.includes('offline_access'),
    getAcceptedScopes: () => FILE_SCOPES,
  },
  appPathPrefix: '',
  hashContent: computeQuickXorHash,
  createAccessError,
  createRouter: (context) => Router().use(createItemRouter(context), createUploadRouter(context)),
};

export function startOneDriveServer(options: LocalServerOptions): Promise<DriveServer> {
  return startDriveServer(ONEDRIVE, options);
}
