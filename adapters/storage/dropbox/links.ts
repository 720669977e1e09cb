import type { LinkProvider } from '../../../src/ports/storage';
import { parseTimestamp } from '../common/replies';
import type { DropboxApi } from './api';
import { assertStatus, hasErrorTag, readJson } from './errors';
import { linkListSchema, linkSchema } from './replies';

/** Dropbox revokes by URL, which is a secret, so the revocation id is the file id. */
export function createDropboxLinks(api: DropboxApi): LinkProvider {
  async function listLinks(fileId: string) {
    const argument = { path: fileId, direct_only: true };
    const response = await api.callRpcRoute('sharing/list_shared_links', argument);
    return hasErrorTag(response, 'not_found') ? [] : readJson(response, linkListSchema).links;
  }

  return {
    async createLink(remoteId) {
      const route = 'sharing/create_shared_link_with_settings';
      const response = await api.callRpcRoute(route, { path: remoteId });
      const isShared = hasErrorTag(response, 'shared_link_already_exists');
      const [existingLink] = isShared ? await listLinks(remoteId) : [];
      const { url, expires } = existingLink ?? readJson(response, linkSchema);
      return { url, revocationId: remoteId, expiresAt: parseTimestamp(expires) };
    },

    async revokeLink(fileId) {
      for (const { url } of await listLinks(fileId)) {
        const response = await api.callRpcRoute('sharing/revoke_shared_link', { url });
        if (!hasErrorTag(response, 'shared_link_not_found')) assertStatus(response, 200);
      }
    },
  };
}
