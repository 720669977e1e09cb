import { expect, test } from 'vitest';
import { getReplicaStatus } from '../../../src/services/placement/replica-status';

const ACCOUNTS = [
  { id: 'first', status: 'ok' },
  { id: 'second', status: 'unreachable' },
  { id: 'removed', status: 'removed' },
];

const createReplica = (accountId, state = 'stored') => ({ accountId, state });
const [FIRST, SECOND] = [createReplica('first'), createReplica('second')];

test.each([
  ['includes a replica on an unreachable account', [[FIRST, SECOND]], 2],
  ['excludes a damaged replica', [[FIRST, createReplica('second', 'damaged')]], 1],
  ['excludes a replica on a removed account', [[FIRST, createReplica('removed')]], 1],
  ['counts two replicas on one account once', [[FIRST, FIRST]], 1],
  ['follows the least replicated chunk', [[FIRST, SECOND], []], 0],
  ['is complete for an empty file', [], 2],
])('heldCopies %s', (_behaviour, replicasByChunk, expectedCount) => {
  const version = { requiredCopies: 2, chunks: replicasByChunk.map((replicas) => ({ replicas })) };
  expect(getReplicaStatus(version, ACCOUNTS).heldCopies).toBe(expectedCount);
});
