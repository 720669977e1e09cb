import type { Core } from '../core';
import type { ShareLinks } from '../sharing/share-links';
import { AccountMigration } from './account-migration';
import { ChunkRunner } from './chunk-runner';
import { HealthCheck } from './health-check';
import { createInterruptedCopySweep } from './interrupted-copy-sweep';
import { RedundancyMonitor } from './redundancy-monitor';
import { ReplicaRepair } from './replica-repair';
import { WeeklyCheck } from './weekly-check';

/** Each service comes after the ones that it uses. */
export function createHealthServices(core: Core, links: ShareLinks) {
  const chunkRunner = new ChunkRunner(core);
  const redundancy = new RedundancyMonitor(core);
  const replicaRepair = new ReplicaRepair(core, redundancy, chunkRunner);
  const healthCheck = new HealthCheck(core, redundancy, replicaRepair);
  const migration = new AccountMigration(core, chunkRunner, links);
  return {
    redundancy,
    replicaRepair,
    healthCheck,
    weeklyCheck: new WeeklyCheck(core, healthCheck),
    migration,
    interruptedCopySweep: createInterruptedCopySweep(core, migration),
  };
}
