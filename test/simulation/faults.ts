import type { TestDevice } from '../support/test-device';
import type { Action } from './user-actions';
import type { World } from './world';

const flippedObjects = new WeakSet();

function listChunks({ engine: { catalog } }: TestDevice) {
  return catalog
    .listAllFiles()
    .flatMap((file) => catalog.getVersions(file.id))
    .flatMap((version) =>
      version.chunks.map((chunk) => ({ ...chunk, contentHash: version.sha256 })),
    );
}

function findProvider({ providers }: World, remoteId: string) {
  return providers.find((provider) => provider.objects.has(remoteId));
}

function hasIntactReplica(world: World, chunk) {
  return chunk.replicas.some(({ remoteId }) => {
    const object = findProvider(world, remoteId)?.objects.get(remoteId);
    return object && !flippedObjects.has(object);
  });
}

function damageReplica(world: World, device: TestDevice) {
  const { random, devices } = world;
  // A migration may already have verified this replica, and be about to remove the other.
  if (devices.some(({ engine }) => engine.migration.saved.getState().migration)) return;
  const chunk = random.pickOne(listChunks(device));
  const remoteId = chunk && random.pickOne(chunk.replicas)?.remoteId;
  const provider = findProvider(world, remoteId);
  if (!provider) return;

  if (random.getBoolean()) {
    provider.objects.delete(remoteId);
  } else {
    provider.flipBit(remoteId, random.getInteger(chunk.storedBytes));
    flippedObjects.add(provider.objects.get(remoteId));
  }
  const views = devices.flatMap(listChunks).filter(({ id }) => id === chunk.id);
  if (!views.every((view) => hasIntactReplica(world, view)))
    world.expendableHashes.add(chunk.contentHash);
}

export const FAULTS: Record<string, Action> = {
  damageReplica,
  damageIndexFile({ random, providers: [provider], providersWithDamagedIndex }) {
    providersWithDamagedIndex.add(provider);
    const path = random.pickOne(
      [...provider.objects.keys()].filter((key) => key.includes('/index/')),
    );
    if (path) provider.flipBit(path, random.getInteger(provider.objects.get(path).bytes.length));
  },
  scheduleKill({ random }, { process }) {
    process.killAtStep = process.stepCount + 1 + random.getInteger(60);
  },
  loseResponse: (world) => world.loseNextResponse(world.random.pickOne(world.providers)),
  breakAccount({ random, providers }) {
    random.pickOne(providers).fault = random.pickOne(['unreachable', 'full', 'throttled']);
  },
  goOffline: (_, { ports }) => ports.device.setState({ network: 'offline' }),
  skewClock({ random }, { ports }) {
    ports.clockSkew.offsetMs = random.pickOne([-9000, -1, 1, 9000]) * 3_600_000;
  },
  clearFaults: (world) => world.clearFaults(),
};
