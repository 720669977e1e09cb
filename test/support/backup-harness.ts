import { millisecondsInHour } from 'date-fns/constants';
import type { BackupRule } from '../../src/services/backup/rule';
import { getRuleState } from '../../src/services/backup/rule-state';
import { listLiveFiles } from '../../src/services/catalog/queries';
import { KIB } from '../../src/utils/bytes';
import { joinUri } from '../fakes/memory-file-system';
import type { MemoryAsset } from '../fakes/memory-media-library';
import { createBytes } from './bytes';
import type { TestDevice } from './test-device';
import { createTestPool } from './test-pool';

export const DIRECTORY_URI = 'file:///storage/Documents';
export const DOCUMENTS_RULE: Partial<BackupRule> = {
  kind: 'documents',
  directoryUri: DIRECTORY_URI,
  directoryName: 'Documents',
};

/** Plays the user of a device that has a media library and one granted directory. */
export class BackupHarness {
  constructor(readonly device: TestDevice) {}

  get engine() {
    return this.device.engine;
  }

  get ports() {
    return this.device.ports;
  }

  takePhoto(name: string, overrides: Partial<MemoryAsset> = {}, bytes = createBytes(KIB, name)) {
    return this.ports.mediaLibrary.addAsset(name, bytes, overrides);
  }

  takePhotos(count: number, overrides: Partial<MemoryAsset> = {}) {
    return Array.from({ length: count }, (_, index) =>
      this.takePhoto(`IMG_${index}.jpg`, overrides),
    );
  }

  /** Returns the file's URI. By default it was last modified an hour ago. */
  writeFile(
    path: string,
    content: string | Uint8Array,
    modifiedAt = Date.now() - millisecondsInHour,
  ) {
    const uri = joinUri(DIRECTORY_URI, ...path.split('/'));
    const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
    this.ports.files.setFile(uri, bytes, modifiedAt);
    return uri;
  }

  /** Saves a rule, for the camera by default, without waiting for its first run. */
  async saveRule(overrides: Partial<BackupRule> = {}) {
    const rule = { ...this.engine.backup.rules.createDraft('camera', ['Backup']), ...overrides };
    await this.engine.backup.saveRule(rule);
    return rule;
  }

  /** Saves a rule and waits for its first run. */
  async runNewRule(overrides: Partial<BackupRule> = {}) {
    const rule = await this.saveRule(overrides);
    await this.engine.backup.waitUntilIdle();
    return rule;
  }

  /** Runs the background task as if `elapsedMs` had passed. */
  fireSchedule(elapsedMs = millisecondsInHour, signal = new AbortController().signal) {
    this.ports.clockSkew.offsetMs += elapsedMs;
    return this.engine.runBackgroundTask(signal);
  }

  /** The status of the first rule. */
  getStatus() {
    const [status] = this.engine.backup.store.getState().statuses;
    return { ...status, state: getRuleState(status) };
  }

  listReportItems(status) {
    return this.engine.backup.listFiles(this.getStatus().rule.id, status);
  }

  listPoolFiles() {
    return listLiveFiles(this.engine.catalog);
  }

  listPoolNames() {
    return this.listPoolFiles()
      .map(({ name }) => name)
      .sort();
  }

  listDeviceNames() {
    const uris = [
      ...this.ports.files.listUris('file:///media'),
      ...this.ports.files.listUris(DIRECTORY_URI),
    ];
    return uris.map((uri) => decodeURIComponent(uri.split('/').at(-1))).sort();
  }

  recordAlerts() {
    const alerts = [];
    this.engine.alerts.subscribe((alert) => alerts.push(alert));
    return alerts;
  }
}

export async function createBackupPool(...args: Parameters<typeof createTestPool>) {
  const pool = await createTestPool(...args);
  return { ...pool, harness: new BackupHarness(pool.device) };
}

/** The path of the replica of an unencrypted file whose name starts with `stem`. */
export function findReplicaPath(provider, stem: string) {
  return provider.listDataPaths().find((path) => path.includes(`/${stem}-`));
}
