import { memoizeUntilFailure } from '../../../src/utils/maps';
import { isSuccess } from '../common/http-errors';
import { getParentPath } from '../common/paths';
import type { WebDavClient } from './client';
import { createWebDavError } from './errors';

/** What servers answer to MKCOL on an existing collection. A real failure shows in the next PUT. */
const ALREADY_EXISTS_STATUSES = [403, 405, 406, 409, 423];

/** Sends one MKCOL for each directory, however many uploads need it concurrently. */
export class DirectoryCreator {
  private readonly creations = new Map<string, Promise<void>>();

  constructor(private readonly client: WebDavClient) {}

  ensureDirectory(path: string): Promise<void> {
    return memoizeUntilFailure(this.creations, path, () => this.createDirectory(path));
  }

  /** Saves the requests for a directory that was just listed, and for its ancestors. */
  markExisting(path: string): void {
    this.creations.set(path, Promise.resolve());
    if (path !== '') this.markExisting(getParentPath(path));
  }

  /** For when a directory turns out to have been removed on the server. */
  clearCache(): void {
    this.creations.clear();
  }

  private async createDirectory(path: string): Promise<void> {
    if (path !== '') await this.ensureDirectory(getParentPath(path));
    const response = await this.client.send({
      method: 'MKCOL',
      url: this.client.getDirectoryUrl(path),
    });
    if (!isSuccess(response) && !ALREADY_EXISTS_STATUSES.includes(response.status)) {
      throw createWebDavError(response);
    }
  }
}
