import { getOrCreate } from '../../../utils/maps';
import { EngineError, isEngineError } from '../../common/errors';
import type { Download, DownloadResult } from '../transfer';
import type { JobControl, TransferContext } from '../transfer-context';
import { DestinationDirectory } from './destination-directory';
import { LibraryContents } from './library-contents';
import { toSafeLocalName } from './local-names';
import { discardDownload, VersionFetch } from './version-fetch';

const EXPORT_ENTRY = 'export';
const LIBRARY_SAVE_ENTRY = 'library-save';

interface ExportTarget {
  directoryUri: string;
}

export function throwDestinationError(): never {
  throw new EngineError('destinationUnavailable');
}

/** Runs a download: fetches the content, verifies it, and only then gives it its final name. */
export class Downloader {
  private readonly directories = new Map<string, Promise<DestinationDirectory>>();
  private library: Promise<LibraryContents> | undefined;

  constructor(private readonly context: TransferContext) {}

  async runDownload(download: Download, control: JobControl): Promise<DownloadResult> {
    const { destination } = download;
    if (destination.kind === 'directory') {
      await this.deleteInterruptedExport(download.id).catch(throwDestinationError);
      const directory = await this.openDirectory(destination.directoryUri);
      const existingFile = await directory.findIdenticalFile(download, control.signal);
      if (existingFile) return existingFile;
    } else if (await this.wasSavedToMediaLibrary(download).catch(throwDestinationError)) {
      return { uri: null, savedName: toSafeLocalName(download.name), wasAlreadyPresent: false };
    }
    const verifiedUri = await this.fetchContent(download, control);
    return this.deliverFile(download, verifiedUri).catch(throwDestinationError);
  }

  async discardProgress(transferId: string): Promise<void> {
    // The directory may no longer be accessible.
    await this.deleteInterruptedExport(transferId).catch(() => {});
    await discardDownload(this.context, transferId);
  }

  /** Called between batches, since other apps may change the destinations meanwhile. */
  clearListings(): void {
    this.directories.clear();
    this.library = undefined;
  }

  private async fetchContent(download: Download, control: JobControl): Promise<string> {
    const { catalog } = this.context;
    const versions = catalog
      .getVersions(download.fileId)
      .filter(({ sha256 }) => sha256 === download.sha256);
    const currentVersionId = catalog.getFile(download.fileId)?.currentVersionId;
    const version = versions.find(({ id }) => id === currentVersionId) ?? versions[0];
    if (!version) throw new EngineError('fileRemoved');
    try {
      return await new VersionFetch(this.context, download, version, control).fetchVerifiedFile();
    } catch (error) {
      // Encrypting a file replaces its version with another of the same content.
      if (isEngineError(error, 'fileRemoved')) return this.fetchContent(download, control);
      throw error;
    }
  }

  private async deliverFile(download: Download, verifiedUri: string): Promise<DownloadResult> {
    const { destination } = download;
    switch (destination.kind) {
      case 'directory':
        return this.saveToDirectory(download, verifiedUri, destination.directoryUri);
      case 'appFile':
        await this.context.ports.files.moveFile(verifiedUri, destination.uri);
        return { uri: destination.uri, savedName: download.name, wasAlreadyPresent: false };
      case 'mediaLibrary':
        return this.saveToMediaLibrary(download, verifiedUri);
    }
  }

  private async saveToDirectory(
    download: Download,
    verifiedUri: string,
    directoryUri: string,
  ): Promise<DownloadResult> {
    const { progressJournal } = this.context;
    const directory = await this.openDirectory(directoryUri);
    const target: ExportTarget = { directoryUri };
    await progressJournal.saveEntry(download.id, EXPORT_ENTRY, target);
    const result = await directory.saveFile(download, verifiedUri);
    await progressJournal.removeEntry(download.id, EXPORT_ENTRY);
    return result;
  }

  private async deleteInterruptedExport(transferId: string): Promise<void> {
    const target = this.context.progressJournal.getEntry<ExportTarget>(transferId, EXPORT_ENTRY);
    if (!target) return;
    const directory = await this.openDirectory(target.directoryUri);
    await directory.deletePartialFile(transferId);
  }

  /** True if an earlier run saved the asset and ended before it could record that. */
  private async wasSavedToMediaLibrary({
    id,
    name,
    sha256,
    bytesTotal,
  }: Download): Promise<boolean> {
    const { ports, progressJournal } = this.context;
    if (!progressJournal.getEntry(id, LIBRARY_SAVE_ENTRY)) return false;
    this.library ??= LibraryContents.load(ports);
    return (await this.library).hasIdenticalAsset({ name, sha256, sizeBytes: bytesTotal });
  }

  private async saveToMediaLibrary(
    download: Download,
    verifiedUri: string,
  ): Promise<DownloadResult> {
    const { files, mediaLibrary } = this.context.ports;
    const savedName = toSafeLocalName(download.name);
    // The library takes the asset's name and type from the file's name.
    const namedUri = files.getAppUri('cache', 'temporary', download.id, savedName);
    await this.context.progressJournal.saveEntry(download.id, LIBRARY_SAVE_ENTRY, {});
    await files.moveFile(verifiedUri, namedUri);
    try {
      await mediaLibrary.saveAsset(namedUri);
    } finally {
      await files.deleteEntry(files.getAppUri('cache', 'temporary', download.id));
    }
    return { uri: null, savedName, wasAlreadyPresent: false };
  }

  private openDirectory(directoryUri: string): Promise<DestinationDirectory> {
    const { ports } = this.context;
    return getOrCreate(this.directories, directoryUri, async () => {
      const entries = await ports.files.listDirectory(directoryUri).catch(throwDestinationError);
      return new DestinationDirectory(ports, directoryUri, entries);
    });
  }
}
