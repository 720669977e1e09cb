import type { ProviderDescriptor } from '../../../src/ports/providers';
import { createOAuthDescriptor, type OAuthDescriptorOptions } from '../common/oauth-descriptor';
import { OneDriveApi, type OneDriveEndpoints } from './api';
import { createOneDriveLinks } from './links';
import { createQuickXorHasher } from './quick-xor-hasher';
import { createOneDriveStorage } from './storage';

export function createOneDriveDescriptor(
  options: OAuthDescriptorOptions<OneDriveEndpoints>,
): ProviderDescriptor {
  return createOAuthDescriptor(options, {
    type: 'oneDrive',
    defaultEndpoints: {
      authorization: 'https://login.microsoftonline.com/common/oauth2/v2.0/authorize',
      token: 'https://login.microsoftonline.com/common/oauth2/v2.0/token',
      api: 'https://graph.microsoft.com/v1.0',
    },
    scopes: ['Files.ReadWrite.AppFolder', 'offline_access', 'openid'],
    // Some personal accounts deny every request under the app-folder scope.
    widerScopes: ['Files.ReadWrite', 'offline_access', 'openid'],
    authorizationParams: { prompt: 'select_account' },
    createApi: (session, endpoints) => new OneDriveApi(session, endpoints),
    async fetchUser(api) {
      const { id, owner } = await api.fetchDrive();
      // The case of a drive id varies between responses.
      const identity = id.toLowerCase();
      return { identity, displayName: owner?.user?.email || owner?.user?.displayName || identity };
    },
    createConnection: (api) => ({
      storage: createOneDriveStorage(api),
      links: createOneDriveLinks(api),
      createHasher: createQuickXorHasher,
      maxConcurrentRequests: 6,
    }),
  });
}
