import type { FileManagerBridge, FileManagerHandler } from '../../src/ports/file-manager';
import { deviceStore } from './device-store';
import { downloadFile } from './sharing';

let registeredHandler: FileManagerHandler | null = null;

function getHandler(): FileManagerHandler {
  if (!registeredHandler || !deviceStore.getState().isFileManagerRootVisible) {
    throw new Error('The app exposes no root to the file manager');
  }
  return registeredHandler;
}

/** The app's side of the bridge. */
export const fileManagerBridge: FileManagerBridge = {
  async setRootVisible(isFileManagerRootVisible) {
    deviceStore.setState({ isFileManagerRootVisible });
  },
  setHandler(handler) {
    registeredHandler = handler;
  },
  // The panel polls instead.
  notifyChanged: () => undefined,
};

/** The system file manager's side of the bridge. */
export const fileManagerClient = {
  listChildren: async (folderId: string) => getHandler().listChildren(folderId),

  async openFile(fileId: string): Promise<void> {
    const { name } = await getHandler().getEntry(fileId);
    await downloadFile(await getHandler().fetchFile(fileId, new AbortController().signal), name);
  },
};
