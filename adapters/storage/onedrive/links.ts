import type { SharingLink } from '@microsoft/microsoft-graph-types';
import type { LinkProvider } from '../../../src/ports/storage';
import { toJsonContent } from '../common/json-api';
import { parseTimestamp } from '../common/replies';
import { getItemAddress, type OneDriveApi } from './api';
import { permissionSchema, readJson } from './replies';

const LINK_SETTINGS: SharingLink = { type: 'view', scope: 'anonymous' };

export function createOneDriveLinks(api: OneDriveApi): LinkProvider {
  return {
    async createLink(remoteId) {
      const address = `${getItemAddress(remoteId)}/createLink`;
      const response = await api.sendRequest('POST', address, toJsonContent(LINK_SETTINGS));
      const { id, link, expirationDateTime } = readJson(response, permissionSchema);
      // Graph represents "never expires" as a date in the year 1.
      const expiresAt = parseTimestamp(expirationDateTime) ?? 0;
      return {
        url: link.webUrl,
        revocationId: `${remoteId} ${id}`,
        expiresAt: expiresAt > 0 ? expiresAt : null,
      };
    },

    revokeLink(revocationId) {
      const [itemId = '', permissionId = ''] = revocationId.split(' ');
      return api.deleteResource(
        `${getItemAddress(itemId)}/permissions/${encodeURIComponent(permissionId)}`,
      );
    },
  };
}
