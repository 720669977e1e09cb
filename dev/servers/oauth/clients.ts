// The dev entry bundles this module, so it imports nothing from Node.
import type { DropboxEndpoints } from '../../../adapters/storage/dropbox/api';
import type { GoogleDriveEndpoints } from '../../../adapters/storage/google-drive/api';
import type { OneDriveEndpoints } from '../../../adapters/storage/onedrive/api';

export const CLIENT_ID = 'tarn-local-client';

/** The descriptor options that point an adapter at a local server. */
interface LocalClient<Endpoints> {
  clientId: string;
  endpoints: Endpoints;
}

function createClient<ApiEndpoints>(origin: string, apiEndpoints: ApiEndpoints) {
  const oauth = { authorization: `${origin}/oauth/authorize`, token: `${origin}/oauth/token` };
  return { clientId: CLIENT_ID, endpoints: { ...oauth, ...apiEndpoints } };
}

export function getGoogleDriveClient(origin: string): LocalClient<GoogleDriveEndpoints> {
  return createClient(origin, { api: `${origin}/drive/v3`, upload: `${origin}/upload/drive/v3` });
}

export function getOneDriveClient(origin: string): LocalClient<OneDriveEndpoints> {
  return createClient(origin, { api: `${origin}/v1.0` });
}

export function getDropboxClient(origin: string): LocalClient<DropboxEndpoints> {
  return createClient(origin, { api: `${origin}/api/2`, content: `${origin}/content/2` });
}
