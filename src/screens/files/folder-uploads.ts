import { isFinished, isListed, type Transfer } from '../../services/transfers/transfer';
import type { TransferList } from '../../services/transfers/transfer-list';
import { createThrottle } from '../../utils/throttle';

/** More rows would bury the folder's files. Transfers lists the rest. */
const MAX_LISTED_UPLOAD_COUNT = 5;
const UPDATE_INTERVAL_MS = 150;

export interface FolderUploads {
  /** The first unfinished uploads, in the order of queueing. */
  transferIds: string[];
  remainingCount: number;
}

export const NO_UPLOADS: FolderUploads = { transferIds: [], remainingCount: 0 };

function selectListedUploads(pendingIds: ReadonlySet<string>): FolderUploads {
  if (pendingIds.size === 0) return NO_UPLOADS;
  const transferIds: string[] = [];
  for (const id of pendingIds) {
    if (transferIds.length === MAX_LISTED_UPLOAD_COUNT) break;
    transferIds.push(id);
  }
  return { transferIds, remainingCount: pendingIds.size - transferIds.length };
}

/** Calls `onChange` now and after each change, and scans the queue only once. Returns the unsubscriber. */
export function watchFolderUploads(
  list: TransferList,
  folderId: string,
  onChange: (uploads: FolderUploads) => void,
): () => void {
  const pendingIds = new Set<string>();
  const update = createThrottle(
    () => onChange(selectListedUploads(pendingIds)),
    UPDATE_INTERVAL_MS,
  );

  function trackTransfer(transfer: Transfer) {
    if (transfer.direction !== 'up' || transfer.folderId !== folderId) return;
    const previousCount = pendingIds.size;
    if (isListed(transfer) && !isFinished(transfer)) pendingIds.add(transfer.id);
    else pendingIds.delete(transfer.id);
    if (pendingIds.size !== previousCount) update.schedule();
  }

  list.listTransfers().forEach(trackTransfer);
  update.flush();
  const unsubscribe = list.changes.subscribe(trackTransfer);
  return () => {
    unsubscribe();
    update.cancel();
  };
}
