import { AppRegistry } from 'react-native';
import { getAndroidModule } from '../../modules/tarn-files/android-module';
import {
  FILE_MANAGER_TASK,
  type FileManagerRequest,
} from '../../modules/tarn-files/file-manager-request';
import type { FileManagerBridge, FileManagerHandler } from '../../src/ports/file-manager';
import { waitForAbort } from '../../src/utils/async';

interface PendingRequest {
  controller: AbortController;
  response: Promise<string | null>;
}

/** Answers the DocumentsProvider, which sends each request as a headless task. */
export class AndroidFileManager implements FileManagerBridge {
  private handler: FileManagerHandler | null = null;
  private readonly pendingRequests = new Map<string, PendingRequest>();

  /**
   * Must be called while the entry point loads: a request may be what started the process.
   * `startEngine` resolves once the engine has called `setHandler`.
   */
  registerTask(startEngine: () => Promise<void>): void {
    AppRegistry.registerHeadlessTask(
      FILE_MANAGER_TASK,
      () => (request: FileManagerRequest) => this.handleRequest(request, startEngine),
    );
  }

  /** Resolves when no request is pending or `signal` aborts. */
  async waitForRequests(signal: AbortSignal): Promise<void> {
    const aborted = waitForAbort(signal);
    for (const { response } of this.pendingRequests.values())
      await Promise.race([response, aborted]);
  }

  setHandler(handler: FileManagerHandler): void {
    this.handler = handler;
  }

  setRootVisible(isVisible: boolean): Promise<void> {
    return getAndroidModule().setRootVisible(isVisible);
  }

  notifyChanged(): void {
    getAndroidModule().notifyDocumentsChanged();
  }

  private async handleRequest(
    { requestId, operation, documentId }: FileManagerRequest,
    startEngine: () => Promise<void>,
  ): Promise<void> {
    if (operation === 'cancel') return this.pendingRequests.get(requestId)?.controller.abort();

    const controller = new AbortController();
    const createResponse = async () => {
      await startEngine();
      if (!this.handler) return null;
      const result = await this.handler[operation](documentId, controller.signal);
      return JSON.stringify({ result });
    };
    const response = createResponse().catch(() => null);
    this.pendingRequests.set(requestId, { controller, response });
    getAndroidModule().completeRequest(requestId, await response);
    this.pendingRequests.delete(requestId);
  }
}
