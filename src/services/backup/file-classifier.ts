import type { FileItem } from '../catalog/model';
import { mayHaveLostReplicas } from '../catalog/record-prefilters';
import { getFileReplicaStatus } from '../cleanup/verify-file';
import type { DeviceFilesContext } from '../device-files/context';
import type { DeviceFile } from '../device-files/device-file';
import type { LocalSeen } from '../device-files/ledger';
import { listRemovedAccountIds } from '../health/chunks';
import { getReplicaStatus } from '../placement/replica-status';
import { BACKED_UP, WAITING, type FileOutcome, type SkipReason } from './report';
import { findUploadedVersion } from './uploaded-version';

/** Trashed and unfinished files, and the markers and caches that systems keep beside real ones. */
const SYSTEM_FILE_NAME =
  /^\.(trashed|pending)-\d+-|^\.(nomedia|DS_Store)$|\.(crdownload|tarn-partial)$/;
const SYSTEM_DIRECTORY_NAME = /^\.(thumbnails|Trash)$|^\.trashed-\d+-/;
const ICLOUD_PLACEHOLDER_NAME = /^\..+\.icloud$/;

/** `absent` also covers content whose every replica is lost. */
type ContentState = 'stored' | 'deleted' | 'absent';

function findSkipReason(file: DeviceFile): SkipReason | null {
  const isInSystemDirectory =
    file.type === 'file' && file.directoryNames.some((name) => SYSTEM_DIRECTORY_NAME.test(name));
  if (isInSystemDirectory || SYSTEM_FILE_NAME.test(file.name)) return 'systemFile';
  return ICLOUD_PLACEHOLDER_NAME.test(file.name) ? 'notDownloaded' : null;
}

/** Decides from the ledger and the catalog alone whether a device file still has to be backed up. */
export class FileClassifier {
  private readonly removedAccountIds: string[];

  constructor(
    private readonly context: DeviceFilesContext,
    private readonly hasLocationAccess: boolean,
  ) {
    this.removedAccountIds = listRemovedAccountIds(context.accounts);
  }

  classifyFile(file: DeviceFile): FileOutcome {
    const reason = findSkipReason(file);
    if (reason) return { status: 'skipped', reason };
    const entry = this.context.ledger.getCurrentEntry(file);
    if (!entry || (entry.incompleteReason === 'locationRedacted' && this.hasLocationAccess))
      return WAITING;
    return this.classifyEntry(entry);
  }

  classifyEntry(entry: LocalSeen): FileOutcome {
    const states = entry.contents.map(({ sha256 }) => this.getContentState(entry, sha256));
    if (states.length === 0 || states.includes('absent')) {
      return entry.error ? { status: 'failed', error: entry.error } : WAITING;
    }
    return states.includes('deleted')
      ? { status: 'skipped', reason: 'deletedFromPool' }
      : BACKED_UP;
  }

  getContentState({ upload, isRequested }: LocalSeen, sha256: string): ContentState {
    const { accounts, catalog } = this.context;
    const matches = catalog.findFilesByHash(sha256);
    const liveMatches = matches.filter((file) => catalog.isFileLive(file));
    if (liveMatches.length > 0)
      return liveMatches.some((file) => this.isReadable(file)) ? 'stored' : 'absent';

    // The uploaded version may since have become an old version of its file, or been dropped.
    const oldVersion = findUploadedVersion(catalog, upload, sha256)?.version;
    if (oldVersion) {
      const { heldCopies } = getReplicaStatus(oldVersion, accounts.store.getState().accounts);
      return heldCopies > 0 ? 'stored' : 'absent';
    }

    const isDeleted =
      (upload?.sha256 === sha256 && catalog.getFile(upload.fileId) !== undefined) ||
      matches.some((file) => catalog.isFileTrashed(file)) ||
      catalog.hasPurgedContent(sha256);
    return isDeleted && !isRequested ? 'deleted' : 'absent';
  }

  private isReadable(file: FileItem): boolean {
    return (
      !mayHaveLostReplicas(this.context.catalog, file.id, this.removedAccountIds) ||
      getFileReplicaStatus(this.context, file).heldCopies > 0
    );
  }
}
