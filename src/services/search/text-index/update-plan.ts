import type { StoredSegment } from './segment-store';

interface UpdatePlan {
  sourceIdsToIndex: Set<string>;
  /** To be deleted once `sourceIdsToIndex` are indexed. */
  replacedSegments: StoredSegment[];
}

/** The segments that hold text from a source that no longer exists. */
export function listStaleSegments(segments: StoredSegment[], sourceIds: string[]): StoredSegment[] {
  const existingIds = new Set(sourceIds);
  return segments.filter(({ header }) => header.sourceIds.some((id) => !existingIds.has(id)));
}

export function listUnindexedIds(segments: StoredSegment[], sourceIds: string[]): string[] {
  const indexedIds = new Set(segments.flatMap(({ header }) => header.sourceIds));
  return sourceIds.filter((id) => !indexedIds.has(id));
}

/**
 * Merges a partial segment into the new one only if that at least doubles it. So the number of
 * partial segments, and the number of times that a source is indexed, are both logarithmic.
 */
export function planUpdate(segments: StoredSegment[], sourceIds: string[]): UpdatePlan {
  const replacedSegments = listStaleSegments(segments, sourceIds);
  const validSegments = segments.filter((segment) => !replacedSegments.includes(segment));
  const sourceIdsToIndex = new Set(listUnindexedIds(validSegments, sourceIds));
  const partialSegments = validSegments
    .filter(({ header }) => !header.isFull)
    .sort((left, right) => left.header.sourceIds.length - right.header.sourceIds.length);
  for (const segment of partialSegments) {
    if (segment.header.sourceIds.length > sourceIdsToIndex.size) break;
    segment.header.sourceIds.forEach((id) => sourceIdsToIndex.add(id));
    replacedSegments.push(segment);
  }
  return { sourceIdsToIndex, replacedSegments };
}
