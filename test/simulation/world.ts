import { StorageError } from '../../src/ports/storage';
import { ignoreExpectedError } from '../../src/services/common/errors';
import { UPLOAD_RULES } from '../../src/services/settings/pool-settings';
import { KIB, MIB } from '../../src/utils/bytes';
import { MemoryProvider } from '../fakes/memory-provider';
import { testCrypto, TestDevice } from '../support/test-device';
import { SeededRandom } from './random';

/** Two devices, three accounts, and a model of the content that must survive. */
export class World {
  readonly random: SeededRandom;
  readonly providers: MemoryProvider[];
  readonly devices: TestDevice[] = [];
  /** Every password that was set, oldest first. */
  readonly passwords: string[] = [];
  /** Hashes of the content that a device reported as stored. */
  readonly storedHashes = new Set<string>();
  /** Hashes of the content that the user deleted for good, or whose last replica was damaged. */
  readonly expendableHashes = new Set<string>();
  readonly photos: { device: TestDevice; assetId: string; sha256: string }[] = [];
  readonly unexpectedErrors: unknown[] = [];
  readonly providersWithDamagedIndex = new Set<MemoryProvider>();
  hasStartedMigration = false;

  constructor(seed: number) {
    this.random = new SeededRandom(seed);
    this.providers = [0, 1, 2].map(
      () =>
        new MemoryProvider({
          pieceBytes: KIB,
          hasHash: this.random.getBoolean(),
          latencyMs: this.random.pickOne([0, 40, 700]),
        }),
    );
  }

  async setUp() {
    const firstDevice = await this.startDevice(this.providers);
    firstDevice.engine.settings.update({
      copies: this.random.pickOne([1, 2, 2, 3]),
      uploadRule: this.random.pickOne(UPLOAD_RULES),
      chunkMB: (2 * KIB) / MIB,
      parallelParts: 2,
    });
    if (this.random.getInteger(3) === 0) await this.setPassword(firstDevice);
    await firstDevice.engine.poolIndex.sync();
    this.devices.push(firstDevice, await this.startDevice(this.providers));
  }

  async startDevice(providers: MemoryProvider[]) {
    const device = new TestDevice(this.providers, {
      ...testCrypto,
      getRandomBytes: this.random.getBytes,
    });
    device.ports.reportCrash = (error) => this.unexpectedErrors.push(error);
    await this.restartDevice(device);
    for (const provider of providers) {
      await device.connectAccount(provider);
      await this.unlockDevice(device);
    }
    return device;
  }

  async restartDevice(device: TestDevice) {
    const startup = device.restart();
    const { transfers } = device.engine;
    transfers.addUploadHook(async ({ upload, version }) => {
      if (upload.origin !== 'system') this.storedHashes.add(version.sha256);
    });
    // The user acts as soon as the screens appear, which is before the first sync ends.
    await Promise.race([startup, device.engine.start()]);
  }

  async setPassword({ engine: { keyring } }: TestDevice) {
    const currentPassword = this.passwords.at(-1);
    const password = `password ${this.passwords.length}`;
    if (currentPassword && keyring.store.getState().status !== 'unlocked') return;
    this.passwords.push(password);
    await (currentPassword
      ? keyring.changePassword(currentPassword, password)
      : keyring.setUp(password));
  }

  async unlockDevice({ engine, ports }: TestDevice) {
    if (engine.keyring.store.getState().status !== 'locked') return;
    for (const password of this.passwords) {
      await engine.keyring.unlock(password).catch(ignoreExpectedError(ports));
    }
    await engine.poolIndex.sync();
  }

  /** Up to two chunks of up to two pieces. */
  createContent() {
    return this.random.getBytes(16 + this.random.getInteger(3 * KIB));
  }

  loseNextResponse(provider: MemoryProvider) {
    provider.afterWrite = () => {
      provider.afterWrite = undefined;
      throw new StorageError('unreachable', 'Connection reset');
    };
  }

  clearFaults() {
    for (const provider of this.providers)
      Object.assign(provider, { fault: null, afterWrite: undefined });
    for (const { ports } of this.devices) ports.device.setState({ network: 'wifi' });
  }

  /** Marks every version of every file that `device` shows as trashed. */
  markTrashExpendable({ engine: { catalog } }: TestDevice) {
    for (const file of catalog.listAllFiles().filter((item) => catalog.isFileTrashed(item))) {
      for (const { sha256 } of catalog.getVersions(file.id)) this.expendableHashes.add(sha256);
    }
  }
}
