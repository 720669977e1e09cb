import type { GoogleDriveApi } from './api';
import { generatedIdsSchema, readJson } from './replies';

const BATCH_SIZE = 100;

/** Ids for files not yet created. They are fetched in batches, so an upload costs no extra request. */
export class FileIdPool {
  private ids: string[] = [];
  private pendingBatch: Promise<void> | null = null;

  constructor(private readonly api: GoogleDriveApi) {}

  async takeId(): Promise<string> {
    const id = this.ids.pop();
    if (id) return id;
    this.pendingBatch ??= this.fetchBatch().finally(() => {
      this.pendingBatch = null;
    });
    await this.pendingBatch;
    return this.takeId();
  }

  private async fetchBatch(): Promise<void> {
    const query = { count: String(BATCH_SIZE) };
    const response = await this.api.sendRequest('GET', 'files/generateIds', { query });
    this.ids = readJson(response, generatedIdsSchema).ids;
  }
}
