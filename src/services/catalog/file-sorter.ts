import type { Clock } from '../../ports/device';
import { concatArrays, removeItems } from '../../utils/arrays';
import type { FileItem } from './model';
import { isFileBefore, sortFiles, sortFilesInSlices, type SortOrder } from './sorting';

/** With more new files than this, one full sort is faster than a search for each. */
const MAX_INSERTED_FRACTION = 0.25;

/** Sorts a list that changes little between calls, such as an open folder's files. */
export class FileSorter {
  private previousFiles: readonly FileItem[] = [];
  private sortedFiles: FileItem[] = [];

  constructor(private readonly order: SortOrder) {}

  /** Does the first sort of a long list without blocking the event loop. */
  async presortFiles(clock: Clock, files: readonly FileItem[]): Promise<void> {
    this.sortedFiles = await sortFilesInSlices(clock, files, this.order);
    this.previousFiles = files;
  }

  /**
   * Returns the same array when nothing has changed. Fast if `files` keeps its order between calls
   * and has its new files last, as `Catalog.listFiles` does.
   */
  sortFiles(files: readonly FileItem[]): FileItem[] {
    let keptCount = 0;
    const removedFiles = new Set<FileItem>();
    for (const file of this.previousFiles) {
      if (files[keptCount] === file) keptCount++;
      else removedFiles.add(file);
    }
    this.previousFiles = files;
    if (removedFiles.size > 0) this.sortedFiles = removeItems(this.sortedFiles, removedFiles);
    if (keptCount < files.length) this.sortedFiles = this.insertFiles(files.slice(keptCount));
    return this.sortedFiles;
  }

  private insertFiles(newFiles: FileItem[]): FileItem[] {
    if (newFiles.length > this.sortedFiles.length * MAX_INSERTED_FRACTION) {
      return sortFiles(this.sortedFiles.concat(newFiles), this.order);
    }
    const runs: FileItem[][] = [];
    let start = 0;
    for (const file of sortFiles(newFiles, this.order)) {
      const end = this.findInsertIndex(file, start);
      runs.push(this.sortedFiles.slice(start, end), [file]);
      start = end;
    }
    return concatArrays([...runs, this.sortedFiles.slice(start)]);
  }

  /** The index in `sortedFiles`, from `start` on, before which `file` belongs. */
  private findInsertIndex(file: FileItem, start: number): number {
    let low = start;
    let high = this.sortedFiles.length;
    while (low < high) {
      const middle = Math.floor((low + high) / 2);
      if (isFileBefore(this.sortedFiles[middle] as FileItem, file, this.order)) low = middle + 1;
      else high = middle;
    }
    return low;
  }
}
