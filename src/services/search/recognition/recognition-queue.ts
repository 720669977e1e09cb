/**
 * What a file waits for: the user's consent, the system's image recogniser, the PDF reader, a
 * download over Wi-Fi, or its second attempt.
 */
export type Blocker = 'consent' | 'recognizer' | 'pdfReader' | 'download' | 'retry';

/** The ids of the files that lack text. A blocked file costs nothing until it is released. */
export class RecognitionQueue {
  private readonly queuedIds = new Set<string>();
  /** A stack, so that a new upload does not wait behind the backlog. */
  private readonly readyIds: string[] = [];
  private readonly blockedIds: Record<Blocker, string[]> = {
    consent: [],
    recognizer: [],
    pdfReader: [],
    download: [],
    retry: [],
  };

  getCount(): number {
    return this.queuedIds.size;
  }

  getBlockedCount(blocker: Blocker): number {
    return this.blockedIds[blocker].length;
  }

  hasReadyFiles(): boolean {
    return this.readyIds.length > 0;
  }

  /** Does nothing if the file is already queued. */
  addFile(fileId: string, blocker: Blocker | null = null): void {
    if (this.queuedIds.has(fileId)) return;
    this.queuedIds.add(fileId);
    (blocker ? this.blockedIds[blocker] : this.readyIds).push(fileId);
  }

  takeNextFileId(): string | undefined {
    const fileId = this.readyIds.pop();
    if (fileId !== undefined) this.queuedIds.delete(fileId);
    return fileId;
  }

  releaseFiles(blocker: Blocker): void {
    for (const fileId of this.blockedIds[blocker].splice(0)) this.readyIds.push(fileId);
  }
}
