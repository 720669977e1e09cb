import type { files, sharing } from 'dropbox';
import type { RemoteObject } from '../../../src/ports/storage';
import type { HttpRequest, HttpResponse } from '../common/http';
import { toJsonContent } from '../common/json-api';
import type { OAuthSession } from '../common/oauth-session';
import type { OAuthEndpoints } from '../common/oauth-tokens';
import { hasErrorTag, readJson } from './errors';
import { entrySchema, toRemoteObject } from './replies';

export interface DropboxEndpoints extends OAuthEndpoints {
  api: string;
  content: string;
}

interface RpcArguments {
  'files/delete_v2': files.DeleteArg;
  'files/get_metadata': files.GetMetadataArg;
  'files/list_folder': files.ListFolderArg;
  'files/list_folder/continue': files.ListFolderContinueArg;
  'sharing/create_shared_link_with_settings': sharing.CreateSharedLinkWithSettingsArg;
  'sharing/list_shared_links': sharing.ListSharedLinksArg;
  'sharing/revoke_shared_link': sharing.RevokeSharedLinkArg;
  'users/get_current_account': null;
  'users/get_space_usage': null;
}

interface ContentArguments {
  'files/download': files.DownloadArg;
  'files/upload': files.UploadArg;
  'files/upload_session/start': files.UploadSessionStartArg;
  'files/upload_session/append_v2': files.UploadSessionAppendArg;
  'files/upload_session/finish': files.UploadSessionFinishArg;
}

/** A header value must be printable ASCII. */
function toHeaderJson(value: unknown): string {
  return JSON.stringify(value).replace(
    /[\u007f-\uffff]/g,
    (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

/** The app folder, `Apps/Tarn`, is the API's root, which it spells as the empty string. */
export function toDropboxPath(path: string): string {
  return path === '' ? '' : `/${path}`;
}

export class DropboxApi {
  constructor(
    private readonly session: OAuthSession,
    private readonly endpoints: DropboxEndpoints,
  ) {}

  callRpcRoute<Route extends keyof RpcArguments>(
    route: Route,
    argument: RpcArguments[Route],
    signal?: AbortSignal,
  ): Promise<HttpResponse> {
    const url = `${this.endpoints.api}/${route}`;
    return this.session.sendAuthorized({ method: 'POST', url, ...toJsonContent(argument), signal });
  }

  callContentRoute<Route extends keyof ContentArguments>(
    route: Route,
    argument: ContentArguments[Route],
    request: Pick<HttpRequest, 'body' | 'range' | 'signal'>,
  ): Promise<HttpResponse> {
    return this.session.sendAuthorized({
      ...request,
      // Some HTTP stacks give a bodiless POST a form Content-Type, which Dropbox rejects.
      method: request.body ? 'POST' : 'GET',
      url: `${this.endpoints.content}/${route}`,
      headers: { 'Dropbox-API-Arg': toHeaderJson(argument) },
    });
  }

  /** Returns null for a directory, and for a deleted file. */
  async findObject(pathOrId: string, signal?: AbortSignal): Promise<RemoteObject | null> {
    const response = await this.callRpcRoute('files/get_metadata', { path: pathOrId }, signal);
    if (hasErrorTag(response, 'not_found')) return null;
    const entry = readJson(response, entrySchema);
    return entry['.tag'] === 'file' ? toRemoteObject(entry) : null;
  }
}
