import type { drive_v3 } from '@googleapis/drive';
import { StorageError, type LinkProvider } from '../../../src/ports/storage';
import { toJsonContent } from '../common/json-api';
import { getFilePath, type GoogleDriveApi } from './api';
import { linkTargetSchema, permissionSchema, readJson } from './replies';

const LINK_PERMISSION: drive_v3.Schema$Permission = {
  type: 'anyone',
  role: 'reader',
  allowFileDiscovery: false,
};

export function createGoogleDriveLinks(api: GoogleDriveApi): LinkProvider {
  return {
    async createLink(remoteId) {
      // The URL is fetched first, so that no failure leaves a shared file without a recorded link.
      const path = getFilePath(remoteId);
      const query = { fields: 'webViewLink,trashed' };
      const file = readJson(await api.sendRequest('GET', path, { query }), linkTargetSchema);
      if (file.trashed) throw new StorageError('missing', "The file is in Google Drive's bin.");

      const content = toJsonContent(LINK_PERMISSION);
      const response = await api.sendRequest('POST', `${path}/permissions`, content);
      const revocationId = `${remoteId} ${readJson(response, permissionSchema).id}`;
      return { url: file.webViewLink, revocationId, expiresAt: null };
    },

    revokeLink(revocationId) {
      const [fileId = '', permissionId = ''] = revocationId.split(' ');
      return api.deleteResource(
        `${getFilePath(fileId)}/permissions/${encodeURIComponent(permissionId)}`,
      );
    },
  };
}
