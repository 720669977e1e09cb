import type { Account } from '../accounts/account';
import type { UploadRule } from '../settings/pool-settings';

/** An account is eligible for a chunk only with this multiple of its size free. */
export const FREE_SPACE_MARGIN = 1.05;

export type Candidate = Pick<
  Account,
  'id' | 'type' | 'orderIndex' | 'freeBytes' | 'inFlightBytes' | 'maxChunkBytes'
>;

export interface PlacementRequest {
  /** The writable accounts, in the user's order. */
  candidates: readonly Candidate[];
  rule: UploadRule;
  /** The index in `candidates` at which `roundRobin` starts looking. */
  roundRobinCursor: number;
  storedBytes: number;
  excludedIds: readonly string[];
}

function hasRoom(candidate: Candidate, storedBytes: number): boolean {
  return (
    storedBytes <= (candidate.maxChunkBytes ?? Infinity) &&
    storedBytes * FREE_SPACE_MARGIN <= (candidate.freeBytes ?? Infinity)
  );
}

/** Unlimited accounts take only the overflow and the extra copies, and Telegram comes last. */
function getTier(candidate: Candidate): number {
  if (candidate.type === 'telegram') return 2;
  return candidate.freeBytes === null ? 1 : 0;
}

function compareByFreeSpace(a: Candidate, b: Candidate): number {
  return (
    getTier(a) - getTier(b) ||
    (b.freeBytes ?? 0) - (a.freeBytes ?? 0) ||
    a.inFlightBytes - b.inFlightBytes ||
    a.orderIndex - b.orderIndex
  );
}

function rankCandidates({ candidates, rule, roundRobinCursor }: PlacementRequest) {
  switch (rule) {
    case 'mostFree':
      return [...candidates].sort(compareByFreeSpace);
    case 'roundRobin': {
      const startIndex = roundRobinCursor % candidates.length;
      return [...candidates.slice(startIndex), ...candidates.slice(0, startIndex)];
    }
    case 'customOrder':
      return candidates;
  }
}

export function chooseAccount(request: PlacementRequest): Candidate | undefined {
  return rankCandidates(request).find(
    (candidate) =>
      !request.excludedIds.includes(candidate.id) && hasRoom(candidate, request.storedBytes),
  );
}
