import type { Engine } from '../../src/services/engine';
import { connectAccounts } from './steps/accounts';
import { addArchive } from './steps/archive';
import { addAudioAndVideo } from './steps/audio-video';
import { addBackupRules } from './steps/backup-rules';
import { addDeviceFiles } from './steps/device-files';
import { addDocuments } from './steps/documents';
import { addHistory } from './steps/history';
import { addLinks } from './steps/links';
import { addOfflineFile } from './steps/offline';
import { addPhotos } from './steps/photos';

/** Steps run in this order. Each adds only what is missing and depends on no other step. */
const STEPS = {
  history: addHistory,
  archive: addArchive,
  documents: addDocuments,
  offline: addOfflineFile,
  links: addLinks,
  audioVideo: addAudioAndVideo,
  photos: addPhotos,
  deviceFiles: addDeviceFiles,
  backupRules: addBackupRules,
} satisfies Record<string, (engine: Engine) => Promise<void>>;

export type SampleStepName = keyof typeof STEPS;

export async function loadSample(engine: Engine, stepNames: string[] = Object.keys(STEPS)) {
  await connectAccounts(engine);
  // The uploads of a load that a reload interrupted are not in the catalog until they finish.
  await engine.transfers.waitUntilIdle();
  for (const [name, runStep] of Object.entries(STEPS)) {
    if (stepNames.includes(name)) await runStep(engine);
  }
  await engine.poolIndex.sync();
}
