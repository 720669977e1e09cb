import type { Unsubscribe } from '../../ports/device';
import type { FileManagerBridge } from '../../ports/file-manager';
import { createThrottle } from '../../utils/throttle';
import type { Core, Service } from '../core';
import type { LocalCopies } from '../local-copies/local-copies';
import { createFileManagerHandler } from './file-manager-handler';

/** Each notification makes an open file manager list its folder again. */
const NOTIFY_INTERVAL_MS = 2000;

/** Connects the pool to the system's file manager while `fileManagerEnabled` is set. */
export class FileManager implements Service {
  private readonly subscriptions: Unsubscribe[] = [];

  constructor(
    private readonly core: Core,
    private readonly localCopies: LocalCopies,
  ) {}

  start(): void {
    const { preferences, ports } = this.core;
    this.subscriptions.push(
      preferences.subscribe(({ lockEnabled, fileManagerEnabled }, previous) => {
        // The file manager bypasses the lock, so it needs the user's consent again.
        if (lockEnabled && !previous.lockEnabled && fileManagerEnabled)
          preferences.update({ fileManagerEnabled: false }).catch(ports.reportCrash);
      }),
    );
    if (ports.fileManager) this.connectBridge(ports.fileManager);
  }

  stop(): void {
    this.subscriptions.splice(0).forEach((unsubscribe) => unsubscribe());
  }

  private connectBridge(bridge: FileManagerBridge): void {
    const { catalog, preferences, ports } = this.core;
    const isEnabled = () => preferences.getState().fileManagerEnabled;
    const updateRoot = () => bridge.setRootVisible(isEnabled()).catch(ports.reportCrash);
    const notification = createThrottle(() => bridge.notifyChanged(), NOTIFY_INTERVAL_MS);
    bridge.setHandler(createFileManagerHandler(this.core, this.localCopies));
    void updateRoot();
    this.subscriptions.push(
      notification.cancel,
      catalog.changes.subscribe(() => isEnabled() && notification.schedule()),
      preferences.subscribe((state, previous) => {
        if (state.fileManagerEnabled !== previous.fileManagerEnabled) void updateRoot();
      }),
    );
  }
}
