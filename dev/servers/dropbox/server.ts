import { Router } from 'express';
import { GIB } from '../../../src/utils/bytes';
import { startDriveServer, type DriveDefinition, type DriveServer } from '../drive/drive-server';
import type { LocalServerOptions } from '../local-server';
import { createContentRouter } from './content-routes';
import { createAccessError } from './errors';
import { computeContentHash } from './resources';
import { createRpcRouter } from './rpc-routes';

const ROUTES_BY_SCOPE = {
  'account_info.read': /users\//,
  'files.metadata.read': /files\/(get_metadata|list_folder)/,
  'files.content.read': /files\/download/,
  'files.content.write': /files\/(upload|delete_v2)/,
  'sharing.read': /sharing\/list/,
  'sharing.write': /sharing\/(create|revoke)/,
};

const DROPBOX: DriveDefinition = {
  type: 'dropbox',
  profiles: [
    {
      id: 'dropbox-1',
      label: 'Dropbox',
      email: 'studio@example.com',
      identity: 'dbid:AAD00000000000000000000000000000001',
      quotaBytes: 2 * GIB,
    },
  ],
  oauth: {
    providerName: 'Dropbox',
    knownScopes: Object.keys(ROUTES_BY_SCOPE),
    seededScopes: Object.keys(ROUTES_BY_SCOPE),
    rotatesRefreshTokens: false,
    isOfflineRequest: (params) => params.token_access_type === 'offline',
    getAcceptedScopes: (apiPath) =>
      Object.entries(ROUTES_BY_SCOPE)
        .filter(([, pattern]) => pattern.test(apiPath))
        .map(([scope]) => scope),
  },
  appPathPrefix: '',
  hashContent: computeContentHash,
  createAccessError,
  createRouter: (context) => Router().use(createRpcRouter(context), createContentRouter(context)),
};

export function startDropboxServer(options: LocalServerOptions): Promise<DriveServer> {
  return startDriveServer(DROPBOX, options);
}
