import type { ProviderDescriptor } from '../../../src/ports/providers';
import { createOAuthDescriptor, type OAuthDescriptorOptions } from '../common/oauth-descriptor';
import { DropboxApi, type DropboxEndpoints } from './api';
import { createContentHasher } from './content-hasher';
import { readJson } from './errors';
import { createDropboxLinks } from './links';
import { accountSchema } from './replies';
import { createDropboxStorage } from './storage';

export function createDropboxDescriptor(
  options: OAuthDescriptorOptions<DropboxEndpoints>,
): ProviderDescriptor {
  return createOAuthDescriptor(options, {
    type: 'dropbox',
    defaultEndpoints: {
      authorization: 'https://www.dropbox.com/oauth2/authorize',
      token: 'https://api.dropboxapi.com/oauth2/token',
      api: 'https://api.dropboxapi.com/2',
      content: 'https://content.dropboxapi.com/2',
    },
    scopes: [
      'account_info.read',
      'files.metadata.read',
      'files.content.read',
      'files.content.write',
      'sharing.read',
      'sharing.write',
    ],
    authorizationParams: { token_access_type: 'offline', force_reauthentication: 'true' },
    createApi: (session, endpoints) => new DropboxApi(session, endpoints),
    async fetchUser(api) {
      const response = await api.callRpcRoute('users/get_current_account', null);
      const account = readJson(response, accountSchema);
      return { identity: account.account_id, displayName: account.email };
    },
    createConnection: (api) => ({
      storage: createDropboxStorage(api),
      links: createDropboxLinks(api),
      createHasher: () => createContentHasher(options.crypto),
      // Commits to one account contend for a lock, so more would only be throttled.
      maxConcurrentRequests: 4,
    }),
  });
}
