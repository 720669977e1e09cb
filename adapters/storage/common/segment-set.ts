import type { RemoteObject } from '../../../src/ports/storage';
import { getBaseName, joinPath } from './paths';

export interface SegmentLayout {
  totalBytes: number;
  segmentBytes: number;
}

export interface SegmentSet extends SegmentLayout {
  /** By segment index. `''` stands for a segment whose opaque id is unknown. */
  objectIds: string[];
}

/** Whether a store's object id is the object's path, or an id that the provider assigns. */
export type Addressing = 'path' | 'opaque';

const SEGMENT_NAME_PATTERN = /^(.+)\.(\d+)-([1-9]\d*)-([1-9]\d*)\.tarnpart$/s;
/** No object id starts with a slash, so a set's id is never mistaken for one. */
const SET_ID_PATTERN = /^\/(\d+)\/(\d+)\/(.*)$/s;

function countSegments({ totalBytes, segmentBytes }: SegmentLayout): number {
  return Math.ceil(totalBytes / segmentBytes);
}

export function getSegmentLength(layout: SegmentLayout, index: number): number {
  return Math.min(layout.segmentBytes, layout.totalBytes - index * layout.segmentBytes);
}

/** Every name carries the layout, so any one segment reveals which others must exist. */
function formatSegmentPath(path: string, layout: SegmentLayout, index: number): string {
  const number = String(index + 1).padStart(4, '0');
  return `${path}.${number}-${layout.segmentBytes}-${layout.totalBytes}.tarnpart`;
}

export function listSegmentPaths(path: string, layout: SegmentLayout): string[] {
  return Array.from({ length: countSegments(layout) }, (_, index) =>
    formatSegmentPath(path, layout, index),
  );
}

function parseSegmentName(name: string) {
  const [, chunkName, number, segmentBytes, totalBytes] = SEGMENT_NAME_PATTERN.exec(name) ?? [];
  if (chunkName === undefined) return null;
  const layout = { segmentBytes: Number(segmentBytes), totalBytes: Number(totalBytes) };
  const index = Number(number) - 1;
  return index >= 0 && index < countSegments(layout) ? { chunkName, index, layout } : null;
}

export function formatSetId(addressing: Addressing, path: string, set: SegmentSet): string {
  const locator = addressing === 'path' ? path : set.objectIds.join(',');
  return `/${set.totalBytes}/${set.segmentBytes}/${locator}`;
}

/** Returns null if `remoteId` is the id of a plain object. */
export function parseSetId(addressing: Addressing, remoteId: string): SegmentSet | null {
  const [, totalBytes, segmentBytes, locator] = SET_ID_PATTERN.exec(remoteId) ?? [];
  if (locator === undefined) return null;
  const layout = { totalBytes: Number(totalBytes), segmentBytes: Number(segmentBytes) };
  const objectIds = addressing === 'path' ? listSegmentPaths(locator, layout) : locator.split(',');
  return { ...layout, objectIds };
}

/**
 * Presents `segments` as one object, or as null if none exists. Only segments of the expected
 * length add to its size, so an incomplete set is always smaller than the chunk.
 */
export function mergeSegments(
  remoteId: string,
  layout: SegmentLayout,
  segments: (RemoteObject | null)[],
): RemoteObject | null {
  const first = segments.find((segment) => segment !== null);
  if (!first) return null;
  let sizeBytes = 0;
  let modifiedAt = first.modifiedAt;
  for (const [index, segment] of segments.entries()) {
    if (!segment) continue;
    if (segment.sizeBytes === getSegmentLength(layout, index)) sizeBytes += segment.sizeBytes;
    if ((segment.modifiedAt ?? 0) > (modifiedAt ?? 0)) modifiedAt = segment.modifiedAt;
  }
  return { remoteId, name: getChunkName(first.name), sizeBytes, hash: null, modifiedAt };
}

/** The name of the chunk that an object holds, whole or in part. */
export function getChunkName(objectName: string): string {
  return parseSegmentName(objectName)?.chunkName ?? objectName;
}

/** A name that imitates a segment's is stored as a set, so that listings cannot misread it. */
export function isStoredWhole(path: string, layout: SegmentLayout): boolean {
  return countSegments(layout) === 1 && parseSegmentName(getBaseName(path)) === null;
}

/** Replaces the segments among `objects` with one object for each set, complete or not. */
export function foldSegments(
  addressing: Addressing,
  directoryPath: string,
  objects: RemoteObject[],
): RemoteObject[] {
  const result: RemoteObject[] = [];
  const groups = new Map<
    string,
    { path: string; layout: SegmentLayout; segments: (RemoteObject | null)[] }
  >();

  for (const object of objects) {
    const parsed = parseSegmentName(object.name);
    if (!parsed) {
      result.push(object);
      continue;
    }
    const { chunkName, layout, index } = parsed;
    const key = formatSegmentPath(chunkName, layout, 0);
    const group = groups.get(key) ?? {
      path: joinPath(directoryPath, chunkName),
      layout,
      segments: new Array<RemoteObject | null>(countSegments(layout)).fill(null),
    };
    groups.set(key, group);
    // A segment that was sent twice leaves its older upload as an orphan.
    const superseded = group.segments[index];
    if (superseded) result.push(superseded);
    group.segments[index] = object;
  }

  for (const { path, layout, segments } of groups.values()) {
    const objectIds = segments.map((segment) => segment?.remoteId ?? '');
    const remoteId = formatSetId(addressing, path, { ...layout, objectIds });
    const merged = mergeSegments(remoteId, layout, segments);
    if (merged) result.push(merged);
  }
  return result;
}
