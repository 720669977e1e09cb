import type { Ports } from '../ports';
import { AppLock } from './app-lock/app-lock';
import { Backup } from './backup/backup';
import { Cleanup } from './cleanup/cleanup';
import { createCore } from './core';
import { CorruptState } from './corrupt-state';
import { Ledger } from './device-files/ledger';
import { EncryptionMigration } from './encryption-migration/encryption-migration';
import { FileManager } from './file-manager/file-manager';
import { UploadInbox } from './file-manager/upload-inbox';
import { createHealthServices } from './health/create-health-services';
import { Lifecycle } from './lifecycle';
import { LocalCopies } from './local-copies/local-copies';
import { PhotoTimeline } from './photos/photo-timeline';
import { Purchase } from './purchase/purchase';
import { Restore } from './restore/restore';
import { createSearchServices } from './search/search-services';
import { PendingShares } from './sharing/pending-shares';
import { ShareLinks } from './sharing/share-links';
import { createThumbnailPacks, Thumbnails } from './thumbnails/thumbnails';
import { createKeepAwake } from './transfers/keep-awake';
import { createQuotaRefresh } from './transfers/quota-refresh';
import { createSourceCopySweep } from './transfers/source-copy-sweep';
import { TransferRates } from './transfers/transfer-rates';
import { Trash } from './trash/trash';

export type Engine = ReturnType<typeof createEngine>;

/** Builds the whole app without its screens. Does no I/O until `start`. */
export function createEngine(ports: Ports) {
  const core = createCore(ports);
  const ledger = new Ledger(ports);
  const localCopies = new LocalCopies(core, ledger);
  const backup = new Backup({ ...core, ledger });
  const thumbnailPacks = createThumbnailPacks(core);
  const thumbnails = new Thumbnails(core, thumbnailPacks, localCopies);
  const pendingShares = new PendingShares(core);
  const links = new ShareLinks(core, localCopies);
  const features = {
    pendingShares,
    sourceCopySweep: createSourceCopySweep(core, pendingShares),
    transferRates: new TransferRates(core),
    keepAwake: createKeepAwake(core),
    quotaRefresh: createQuotaRefresh(core),
    trash: new Trash(core),
    restore: new Restore(core),
    localCopies,
    ledger,
    backup,
    cleanup: new Cleanup({ ...core, ledger }, backup),
    photoTimeline: new PhotoTimeline(core),
    thumbnailPacks,
    thumbnails,
    links,
    ...createHealthServices(core, links),
    fileManager: new FileManager(core, localCopies),
    uploadInbox: new UploadInbox({ ...core, ledger }),
    ...createSearchServices(core, localCopies, ledger),
    purchase: new Purchase(core),
    encryptionMigration: new EncryptionMigration(core, localCopies),
    appLock: new AppLock(core, [localCopies, thumbnails]),
    corruptState: new CorruptState(ports.keyValue),
  };

  const lifecycle = new Lifecycle(core, Object.values(features));
  return {
    ...core,
    ...features,
    start: () => lifecycle.start(),
    stop: () => lifecycle.stop(),
    runBackgroundTask: (signal: AbortSignal) => lifecycle.runBackgroundTask(signal),
  };
}
