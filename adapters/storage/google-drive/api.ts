import type { drive_v3 } from '@googleapis/drive';
import type { ByteRange } from '../../../src/ports/storage';
import type { HttpRequest, HttpResponse } from '../common/http';
import { catchMissing } from '../common/json-api';
import type { OAuthSession } from '../common/oauth-session';
import type { OAuthEndpoints } from '../common/oauth-tokens';
import {
  aboutSchema,
  assertStatus,
  FILE_FIELDS,
  fileListSchema,
  fileSchema,
  isFlaggedAsAbusive,
  readJson,
  readRange,
  type DriveFile,
} from './replies';

export interface GoogleDriveEndpoints extends OAuthEndpoints {
  api: string;
  upload: string;
}

type QueryParamName = keyof (drive_v3.Params$Resource$Files$List &
  drive_v3.Params$Resource$Files$Get &
  drive_v3.Params$Resource$Files$Generateids);
type QueryParams = { [Name in QueryParamName]?: string };

interface DriveRequest extends Omit<HttpRequest, 'method' | 'url'> {
  query?: QueryParams;
  endpoint?: 'api' | 'upload';
}

/** Quotes `text` as a string literal of the search query language. */
export function quoteLiteral(text: string): string {
  return `'${text.replace(/['\\]/g, '\\$&')}'`;
}

export function getFilePath(fileId: string): string {
  return `files/${encodeURIComponent(fileId)}`;
}

export class GoogleDriveApi {
  constructor(
    readonly session: OAuthSession,
    private readonly endpoints: GoogleDriveEndpoints,
  ) {}

  sendRequest(method: string, path: string, request: DriveRequest): Promise<HttpResponse> {
    const { query, endpoint = 'api', ...httpRequest } = request;
    const queryString = query ? `?${new URLSearchParams(query)}` : '';
    const url = `${this.endpoints[endpoint]}/${path}${queryString}`;
    return this.session.sendAuthorized({ ...httpRequest, method, url });
  }

  async fetchAbout(signal?: AbortSignal) {
    const query = { fields: 'user,storageQuota' };
    return readJson(await this.sendRequest('GET', 'about', { query, signal }), aboutSchema);
  }

  /** Returns null for a trashed file too, which Drive itself still reports. */
  async findFile(fileId: string, signal?: AbortSignal): Promise<DriveFile | null> {
    const query = { fields: FILE_FIELDS };
    const request = this.sendRequest('GET', getFilePath(fileId), { query, signal });
    const file = await catchMissing(request.then((response) => readJson(response, fileSchema)));
    return file?.trashed ? null : file;
  }

  /** A flagged file may be the user's only replica. Drive rejects the acknowledgement for any other. */
  async downloadRange(fileId: string, range: ByteRange, signal?: AbortSignal): Promise<Uint8Array> {
    const requestRange = (query: QueryParams) =>
      this.sendRequest('GET', getFilePath(fileId), { query, range, signal });
    const response = await requestRange({ alt: 'media' });
    if (!isFlaggedAsAbusive(response)) return readRange(response, range);
    return readRange(await requestRange({ alt: 'media', acknowledgeAbuse: 'true' }), range);
  }

  /** Returns every untrashed file that matches `condition`, oldest first. */
  async searchFiles(condition: string, signal?: AbortSignal): Promise<DriveFile[]> {
    const files: DriveFile[] = [];
    const query: QueryParams = {
      q: `(${condition}) and trashed = false`,
      fields: `nextPageToken,files(${FILE_FIELDS})`,
      orderBy: 'createdTime',
      pageSize: '1000',
    };
    do {
      const response = await this.sendRequest('GET', 'files', { query, signal });
      const page = readJson(response, fileListSchema);
      files.push(...page.files);
      query.pageToken = page.nextPageToken;
    } while (query.pageToken);
    return files;
  }

  /** Permanent. Succeeds if the file or permission at `path` is already absent. */
  async deleteResource(path: string, signal?: AbortSignal): Promise<void> {
    const request = this.sendRequest('DELETE', path, { signal });
    await catchMissing(request.then((response) => assertStatus(response, 204)));
  }
}
