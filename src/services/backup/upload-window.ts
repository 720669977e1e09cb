import type { FileSystem } from '../../ports/file-system';
import { MIB } from '../../utils/bytes';
import { LOW_SPACE_BYTES } from '../device-files/open-file';

export const MAX_QUEUED_FILE_COUNT = 128;
const MAX_TEMPORARY_BYTES = 256 * MIB;

/** Bounds the files that one run has in the transfer queue, and the space of their exported copies. */
export class UploadWindow {
  private fileCount = 0;
  private temporaryBytes = 0;
  private activeCount = 0;
  private notifySettled = () => {};

  constructor(private readonly files: FileSystem) {}

  /** `settled` resolves to true if the file is stalled in the queue, where it keeps its share. */
  addFile(temporaryBytes: number, settled: Promise<boolean>): void {
    this.fileCount++;
    this.activeCount++;
    this.temporaryBytes += temporaryBytes;
    void settled.then((isStalled) => {
      this.activeCount--;
      if (!isStalled) {
        this.fileCount--;
        this.temporaryBytes -= temporaryBytes;
      }
      this.notifySettled();
    });
  }

  /** Resolves to false if the window is full of stalled files. */
  async waitForCapacity(): Promise<boolean> {
    for (;;) {
      const isSpaceLow =
        this.temporaryBytes > 0 && (await this.files.getFreeBytes()) < LOW_SPACE_BYTES;
      const maxTemporaryBytes = isSpaceLow ? 0 : MAX_TEMPORARY_BYTES;
      if (this.fileCount < MAX_QUEUED_FILE_COUNT && this.temporaryBytes <= maxTemporaryBytes)
        return true;
      if (this.activeCount === 0) return false;
      await this.waitForNextSettled();
    }
  }

  async waitUntilIdle(): Promise<void> {
    while (this.activeCount > 0) await this.waitForNextSettled();
  }

  private waitForNextSettled(): Promise<void> {
    return new Promise((resolve) => (this.notifySettled = resolve));
  }
}
