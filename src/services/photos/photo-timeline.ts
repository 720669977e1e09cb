import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { createStore } from 'zustand/vanilla';
import { CoalescedTask } from '../../utils/coalesced-task';
import { getOrCreate } from '../../utils/maps';
import { forEachInSlices, yieldIfDue } from '../../utils/time-slicer';
import { getFileTime } from '../catalog/file-time';
import { sortByKeyInSlices, type KeyOrder } from '../catalog/key-sort';
import type { FileItem } from '../catalog/model';
import { listLiveFiles } from '../catalog/queries';
import type { Core, Service } from '../core';
import { getMediaKind } from './media-kind';

export interface PhotoDay {
  /** Midnight UTC of the calendar day, so it is formatted in UTC. */
  date: number;
  /** The latest first. */
  files: FileItem[];
  videoCount: number;
}

/** The calendar day of `time` as a `PhotoDay.date`. The offset defaults to this device's. */
export function getCalendarDate(time: number, offsetMinutes: number | null = null): number {
  const offsetMs = (offsetMinutes ?? -new Date(time).getTimezoneOffset()) * millisecondsInMinute;
  return Math.floor((time + offsetMs) / millisecondsInDay) * millisecondsInDay;
}

/** The day at the place of capture, whatever the time zone of the device that shows it. */
export function getCaptureDate(file: FileItem): number {
  return getCalendarDate(getFileTime(file), file.captureOffsetMinutes);
}

const LATEST_FIRST: KeyOrder<FileItem> = {
  getKey: (file) => -getFileTime(file),
  // The shots of a burst share their second, and their names are numbered.
  isTieBefore: (left, right) => left.name > right.name,
};

function createDay(date: number, files: FileItem[]): PhotoDay {
  return { date, files, videoCount: files.filter((file) => getMediaKind(file) === 'video').length };
}

/** The pool's photos and videos by day. A refresh regroups only the days whose files changed. */
export class PhotoTimeline implements Service {
  /** The latest day first. Null until the first refresh. */
  readonly store = createStore<{ days: PhotoDay[] | null }>(() => ({ days: null }));

  private readonly daysByDate = new Map<number, PhotoDay>();
  private readonly datesByFileId = new Map<string, number>();
  /** Null when every file has to be read again. */
  private changedFileIds: Set<string> | null = null;
  private readonly refreshTask = new CoalescedTask(() => this.applyChanges());

  constructor(private readonly core: Pick<Core, 'catalog' | 'ports'>) {}

  start(): void {
    this.core.catalog.changes.subscribe(({ fileIds, folderIds }) => {
      // Trashing a folder hides its files without changing them.
      if (folderIds.length > 0) this.changedFileIds = null;
      fileIds.forEach((id) => this.changedFileIds?.add(id));
    });
  }

  refresh(): Promise<void> {
    return this.refreshTask.requestRun();
  }

  private async applyChanges(): Promise<void> {
    const { catalog, ports } = this.core;
    const { changedFileIds } = this;
    this.changedFileIds = new Set();
    /** Has an entry for each day that gains or loses a file. */
    const addedFilesByDate = new Map<number, FileItem[]>();
    const addFile = (file: FileItem) => {
      if (!getMediaKind(file)) return;
      const date = getCaptureDate(file);
      this.datesByFileId.set(file.id, date);
      getOrCreate(addedFilesByDate, date, () => []).push(file);
    };

    if (changedFileIds) {
      await forEachInSlices(ports.clock, [...changedFileIds], (fileId) => {
        const previousDate = this.datesByFileId.get(fileId);
        if (previousDate !== undefined) getOrCreate(addedFilesByDate, previousDate, () => []);
        this.datesByFileId.delete(fileId);
        const file = catalog.getFile(fileId);
        if (file && catalog.isFileLive(file)) addFile(file);
      });
      if (addedFilesByDate.size === 0) return;
    } else {
      this.daysByDate.clear();
      this.datesByFileId.clear();
      await forEachInSlices(ports.clock, listLiveFiles(catalog), addFile);
    }

    for (const [date, addedFiles] of addedFilesByDate) {
      await yieldIfDue(ports.clock);
      const previousFiles = this.daysByDate.get(date)?.files ?? [];
      const keptFiles = previousFiles.filter(({ id }) => !changedFileIds?.has(id));
      const files = await sortByKeyInSlices(
        ports.clock,
        keptFiles.concat(addedFiles),
        LATEST_FIRST,
      );
      if (files.length > 0) this.daysByDate.set(date, createDay(date, files));
      else this.daysByDate.delete(date);
    }
    const days = await sortByKeyInSlices(ports.clock, [...this.daysByDate.values()], {
      getKey: ({ date }) => -date,
    });
    this.store.setState({ days });
  }
}
