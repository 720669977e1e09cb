import type { Clock } from '../../ports/device';
import type { FileItem } from './model';
import { getFileSortKey, sortFiles, sortFilesInSlices, type SortOrder } from './sorting';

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
    this.previousFiles.forEach((file) => {
      if (files[keptCount] === file) keptCount++;
      else removedFiles.add(file);
    });
    this.previousFiles = files;
    if (removedFiles.size > 0) {
      this.sortedFiles = this.sortedFiles.filter((file) => !removedFiles.has(file));
    }
    if (keptCount < files.length) this.sortedFiles = this.insertFiles(files.slice(keptCount));
    return this.sortedFiles;
  }

  private insertFiles(newFiles: FileItem[]): FileItem[] {
    if (newFiles.length > this.sortedFiles.length * MAX_INSERTED_FRACTION) {
      return sortFiles(this.sortedFiles.concat(newFiles), this.order);
    }
    const merged: FileItem[] = [];
    let start = 0;
    for (const file of sortFiles(newFiles, this.order)) {
      const end = this.findInsertIndex(file, start);
      this.sortedFiles.slice(start, end).forEach((keptFile) => merged.push(keptFile));
      merged.push(file);
      start = end;
    }
    return merged.concat(this.sortedFiles.slice(start));
  }

  /** The index in `sortedFiles`, from `start` on, before which `file` belongs. */
  private findInsertIndex(file: FileItem, start: number): number {
    const { sortField, sortDescending } = this.order;
    const key = getFileSortKey(file, sortField);
    let low = start;
    let high = this.sortedFiles.length;
    while (low < high) {
      const middle = Math.floor((low + high) / 2);
      const middleFile = this.sortedFiles[middle] as FileItem;
      const isLower = key < getFileSortKey(middleFile, sortField);
      if (isLower === sortDescending) low = middle + 1;
      else high = middle;
    }
    return low;
  }
}
