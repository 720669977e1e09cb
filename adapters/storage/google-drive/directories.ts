import type { drive_v3 } from '@googleapis/drive';
import { memoizeUntilFailure } from '../../../src/utils/maps';
import { toJsonContent } from '../common/json-api';
import { getBaseName, getParentPath, ROOT_DIRECTORY } from '../common/paths';
import { quoteLiteral, type GoogleDriveApi } from './api';
import { DIRECTORY_MIME_TYPE, FILE_FIELDS, fileSchema, readJson, type DriveFile } from './replies';

/**
 * Maps paths to directory ids. Drive allows duplicate names, so two devices can each create the
 * same directory: reads merge all such duplicates, and writes use the oldest.
 */
export class DriveDirectories {
  private readonly writableIdsByPath = new Map<string, Promise<string>>();

  constructor(private readonly api: GoogleDriveApi) {}

  /** Creates the directory if it is absent. Concurrent callers share one lookup and one creation. */
  ensureDirectory(path: string): Promise<string> {
    return memoizeUntilFailure(this.writableIdsByPath, path, () =>
      this.findOrCreateDirectory(path),
    );
  }

  /** Oldest first. Uses no cached id, so it sees directories that another device has created. */
  async listChildren(path: string, signal?: AbortSignal): Promise<DriveFile[]> {
    const condition = await this.buildParentCondition(path, signal);
    return condition ? this.api.searchFiles(condition, signal) : [];
  }

  async findFiles(path: string, signal?: AbortSignal): Promise<DriveFile[]> {
    const parentCondition = await this.buildParentCondition(getParentPath(path), signal);
    if (!parentCondition) return [];
    const name = quoteLiteral(getBaseName(path));
    return this.api.searchFiles(
      `(${parentCondition}) and name = ${name} and mimeType != '${DIRECTORY_MIME_TYPE}'`,
      signal,
    );
  }

  /** Returns the empty string if no directory has this path. */
  private async buildParentCondition(path: string, signal?: AbortSignal): Promise<string> {
    const ids = await this.findDirectoryIds(path, signal);
    return ids.map((id) => `${quoteLiteral(id)} in parents`).join(' or ');
  }

  /** Resolves every level with one search. The root may be anywhere, so the user can move it. */
  private async findDirectoryIds(path: string, signal?: AbortSignal): Promise<string[]> {
    const names = path === '' ? [] : path.split('/');
    const nameConditions = [ROOT_DIRECTORY, ...names].map((name) => `name = ${quoteLiteral(name)}`);
    const candidates = await this.api.searchFiles(
      `mimeType = '${DIRECTORY_MIME_TYPE}' and (${nameConditions.join(' or ')})`,
      signal,
    );
    let matches = candidates.filter((directory) => directory.name === ROOT_DIRECTORY);
    for (const name of names) {
      const parentIds = new Set(matches.map(({ id }) => id));
      matches = candidates.filter(
        (directory) =>
          directory.name === name && directory.parents?.some((id) => parentIds.has(id)),
      );
    }
    return matches.map(({ id }) => id);
  }

  private async findOrCreateDirectory(path: string): Promise<string> {
    const [oldestId] = await this.findDirectoryIds(path);
    if (oldestId) return oldestId;
    const isRoot = path === '';
    const metadata: drive_v3.Schema$File = {
      name: isRoot ? ROOT_DIRECTORY : getBaseName(path),
      mimeType: DIRECTORY_MIME_TYPE,
      parents: isRoot ? undefined : [await this.ensureDirectory(getParentPath(path))],
    };
    const request = { query: { fields: FILE_FIELDS }, ...toJsonContent(metadata) };
    return readJson(await this.api.sendRequest('POST', 'files', request), fileSchema).id;
  }
}
