import type { FileItem } from './model';

/** The time by which Photos and Search order files. */
export function getFileTime(file: FileItem): number {
  return file.capturedAt ?? file.modifiedAt;
}
