import type { Ports } from '../../../ports';
import type { DirectoryEntry } from '../../../ports/file-system';
import { hashFile } from '../../common/hash-file';
import type { Download, DownloadResult } from '../transfer';
import { getLocalNameKey, toSafeLocalName } from './local-names';

function getPartialName(transferId: string): string {
  return `.${transferId}.tarn-partial`;
}

/** A granted directory that downloads are saved into. It is listed once for a whole batch. */
export class DestinationDirectory {
  private readonly entriesByNameKey: Map<string, DirectoryEntry>;
  /** Names taken by this batch, so that two concurrent downloads never choose the same one. */
  private readonly claimedNameKeys = new Set<string>();

  constructor(
    private readonly ports: Ports,
    private readonly directoryUri: string,
    entries: DirectoryEntry[],
  ) {
    this.entriesByNameKey = new Map(entries.map((entry) => [getLocalNameKey(entry.name), entry]));
  }

  /** Also finds the file under a numbered name that an earlier download gave it. */
  async findIdenticalFile(download: Download, signal: AbortSignal): Promise<DownloadResult | null> {
    for (let copyNumber = 1; ; copyNumber++) {
      const nameKey = getLocalNameKey(toSafeLocalName(download.name, copyNumber));
      const entry = this.entriesByNameKey.get(nameKey);
      if (!entry) return null;
      if (entry.isDirectory) continue;
      // The listing may be old, so the size is read again.
      const stat = await this.ports.files.statFile(entry.uri);
      if (stat?.sizeBytes !== download.bytesTotal) continue;
      if ((await hashFile(this.ports, { ...stat, uri: entry.uri }, signal)) === download.sha256) {
        return { uri: entry.uri, savedName: entry.name, wasAlreadyPresent: true };
      }
    }
  }

  /** Deletes what a killed `saveFile` of the transfer left behind. */
  async deletePartialFile(transferId: string): Promise<void> {
    const entry = this.entriesByNameKey.get(getLocalNameKey(getPartialName(transferId)));
    if (entry) await this.ports.files.deleteEntry(entry.uri);
  }

  async saveFile(download: Download, verifiedUri: string): Promise<DownloadResult> {
    const name = this.claimUnusedName(download.name);
    const partialName = getPartialName(download.id);
    const uri = await this.ports.files.exportFile(
      verifiedUri,
      this.directoryUri,
      name,
      partialName,
    );
    const entry = { uri, name, isDirectory: false, sizeBytes: download.bytesTotal, modifiedAt: 0 };
    this.entriesByNameKey.set(getLocalNameKey(name), entry);
    return { uri, savedName: name, wasAlreadyPresent: false };
  }

  private claimUnusedName(fileName: string): string {
    for (let copyNumber = 1; ; copyNumber++) {
      const name = toSafeLocalName(fileName, copyNumber);
      const nameKey = getLocalNameKey(name);
      if (this.entriesByNameKey.has(nameKey) || this.claimedNameKeys.has(nameKey)) continue;
      this.claimedNameKeys.add(nameKey);
      return name;
    }
  }
}
