import { bytesToHex } from '@noble/hashes/utils.js';
import type { CryptoPrimitives } from '../../../src/ports/crypto';
import type { ProviderDescriptor, ProviderHasher } from '../../../src/ports/providers';
import { createOAuthDescriptor, type OAuthDescriptorOptions } from '../common/oauth-descriptor';
import { GoogleDriveApi, type GoogleDriveEndpoints } from './api';
import { createGoogleDriveLinks } from './links';
import { createGoogleDriveStorage } from './storage';

function createMd5Hasher(crypto: CryptoPrimitives): ProviderHasher {
  const hasher = crypto.createHasher('md5');
  return {
    update: (bytes) => hasher.update(bytes),
    digest: () => `md5:${bytesToHex(hasher.digest())}`,
  };
}

export function createGoogleDriveDescriptor(
  options: OAuthDescriptorOptions<GoogleDriveEndpoints>,
): ProviderDescriptor {
  return createOAuthDescriptor(options, {
    type: 'googleDrive',
    defaultEndpoints: {
      authorization: 'https://accounts.google.com/o/oauth2/v2/auth',
      token: 'https://oauth2.googleapis.com/token',
      api: 'https://www.googleapis.com/drive/v3',
      upload: 'https://www.googleapis.com/upload/drive/v3',
    },
    scopes: ['https://www.googleapis.com/auth/drive.file'],
    authorizationParams: { prompt: 'select_account' },
    createApi: (session, endpoints) => new GoogleDriveApi(session, endpoints),
    async fetchUser(api) {
      const { user } = await api.fetchAbout();
      return { identity: user.permissionId, displayName: user.emailAddress };
    },
    createConnection: (api) => ({
      storage: createGoogleDriveStorage(api, options.crypto),
      links: createGoogleDriveLinks(api),
      createHasher: () => createMd5Hasher(options.crypto),
      maxConcurrentRequests: 6,
    }),
  });
}
