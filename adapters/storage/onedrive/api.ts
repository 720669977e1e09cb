import type { RemoteObject } from '../../../src/ports/storage';
import type { HttpRequest, HttpResponse } from '../common/http';
import { catchMissing } from '../common/json-api';
import type { OAuthSession } from '../common/oauth-session';
import type { OAuthEndpoints } from '../common/oauth-tokens';
import { encodePath } from '../common/paths';
import { assertStatus, driveSchema, itemSchema, readJson, toRemoteObject } from './replies';

export interface OneDriveEndpoints extends OAuthEndpoints {
  api: string;
}

export function getItemAddress(itemId: string): string {
  return `/items/${encodeURIComponent(itemId)}`;
}

/** The app folder, `Apps/Tarn`, is the root of every path. */
export function getPathAddress(path: string): string {
  return path === '' ? '/special/approot' : `/special/approot:/${encodePath(path)}:`;
}

/** An address is a URL path relative to the user's drive. */
export class OneDriveApi {
  constructor(
    readonly session: OAuthSession,
    private readonly endpoints: OneDriveEndpoints,
  ) {}

  sendRequest(
    method: string,
    address: string,
    request: Omit<HttpRequest, 'method' | 'url'>,
  ): Promise<HttpResponse> {
    const url = `${this.endpoints.api}/me/drive${address}`;
    return this.session.sendAuthorized({ ...request, method, url });
  }

  async fetchDrive(signal?: AbortSignal) {
    return readJson(await this.sendRequest('GET', '', { signal }), driveSchema);
  }

  /** Returns null for a directory, and for a file in the recycle bin. */
  async findObject(address: string, signal?: AbortSignal): Promise<RemoteObject | null> {
    const request = this.sendRequest('GET', address, { signal });
    const item = await catchMissing(request.then((response) => readJson(response, itemSchema)));
    return item && !item.folder && !item.deleted ? toRemoteObject(item) : null;
  }

  /** Ignores the status, since a session that is not cancelled expires by itself. */
  async cancelUploadSession(url: string, signal?: AbortSignal): Promise<void> {
    await this.session.sendPreauthorized({ method: 'DELETE', url, signal });
  }

  /** Succeeds if the item or permission at `address` is already absent. */
  async deleteResource(address: string, signal?: AbortSignal): Promise<void> {
    const request = this.sendRequest('DELETE', address, { signal });
    await catchMissing(request.then((response) => assertStatus(response, 204)));
  }
}
