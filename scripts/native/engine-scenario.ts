/** Runs on Hermes: uploads, encrypts, resumes after a kill, and rebuilds the pool on a new device. */
import { equalBytes } from '@noble/ciphers/utils.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { nobleCrypto } from '../../adapters/crypto/noble-crypto';
import type { CryptoPrimitives } from '../../src/ports/crypto';
import { ROOT_FOLDER_ID } from '../../src/services/catalog/model';
import { createEngine, type Engine } from '../../src/services/engine';
import { parseTerms } from '../../src/services/search/search-terms';
import { KIB } from '../../src/utils/bytes';
import type { FakePorts } from '../../test/fakes/fake-ports';
import { MemoryProvider } from '../../test/fakes/memory-provider';
import {
  assertNoReportedErrors,
  connectAccounts,
  createDevicePorts,
  createUploadRequest,
  uploadFiles,
} from '../hermes/memory-device';
import { runMain } from '../hermes/run-main';

const PASSWORD = 'correct horse bättery staple';
const PLAIN_FILE = { name: 'Résumé 京都.txt', bytes: utf8ToBytes('Crème brûlée in 京都 🍮') };
const SECRET_TEXT = 'Confidential line';
const SECRET_FILE = {
  name: 'Secret.bin',
  bytes: utf8ToBytes(Array.from({ length: 30_000 }, (_, line) => SECRET_TEXT + line).join('\n')),
};
const PIECE_BYTES = 128 * KIB;
const PIECES_BEFORE_KILL = 3;

const crypto: CryptoPrimitives = {
  ...nobleCrypto,
  deriveKey: (password, salt, params) =>
    nobleCrypto.deriveKey(password, salt, { ...params, N: 16 }),
};

interface Device {
  ports: FakePorts;
  provider: MemoryProvider;
  engine: Engine;
}

function assert(condition: unknown, message: string): asserts condition {
  if (!condition) throw new Error(message);
}

function createDevice(provider = new MemoryProvider({ pieceBytes: PIECE_BYTES })): Device {
  const ports = createDevicePorts(crypto, [provider]);
  return { ports, provider, engine: createEngine(ports) };
}

function copyEntries<T>(source: Map<string, T>, target: Map<string, T>): void {
  source.forEach((value, key) => target.set(key, value));
}

/** Returns a device and an account that hold only what `device` has made durable so far. */
function cloneStorage({ ports, provider }: Device): Device {
  const clone = createDevice();
  copyEntries(ports.keyValue.values, clone.ports.keyValue.values);
  copyEntries(ports.secrets.values, clone.ports.secrets.values);
  copyEntries(ports.files.files, clone.ports.files.files);
  copyEntries(provider.objects, clone.provider.objects);
  copyEntries(provider.uploadSessions, clone.provider.uploadSessions);
  return clone;
}

function uploadFile({ engine, ports }: Device, { name, bytes }: typeof PLAIN_FILE): Promise<void> {
  return uploadFiles(engine, [createUploadRequest(ports, ROOT_FOLDER_ID, name, bytes)]);
}

/** Resolves to what a restart finds. The killed engine's request never settles. */
function killDuringUpload(device: Device): Promise<Device> {
  return new Promise((resolve, reject) => {
    let pieceCount = 0;
    device.provider.beforeRequest = async ({ operation, path }) => {
      const isDataPiece = operation === 'putChunk' && path.includes('/data/');
      if (!isDataPiece || pieceCount++ < PIECES_BEFORE_KILL) return;
      resolve(cloneStorage(device));
      await new Promise(() => {});
    };
    uploadFile(device, SECRET_FILE).catch(reject);
  });
}

async function resumeUpload({ engine, provider }: Device): Promise<void> {
  await engine.start();
  const upload = engine.transfers.list
    .listTransfers()
    .find(({ name }) => name === SECRET_FILE.name);
  assert(upload, 'The upload did not survive the kill');
  await engine.transfers.waitForTransfer(upload.id);
  assert(
    provider.receivedBytes < SECRET_FILE.bytes.length - (PIECES_BEFORE_KILL - 1) * PIECE_BYTES,
    `The resumed upload sent ${provider.receivedBytes} of ${SECRET_FILE.bytes.length} bytes`,
  );
  await engine.poolIndex.runMaintenance();
}

function assertNotStored(provider: MemoryProvider, plaintext: string): void {
  const plaintextHex = bytesToHex(utf8ToBytes(plaintext));
  provider.objects.forEach(({ bytes }, path) =>
    assert(!bytesToHex(bytes).includes(plaintextHex), `Object ${path} contains "${plaintext}"`),
  );
}

async function rebuildPool({ engine, provider }: Device): Promise<void> {
  await engine.start();
  await connectAccounts(engine, [provider]);
  const { status } = engine.poolIndex.store.getState();
  assert(status === 'passwordNeeded', `The encrypted pool has status ${status} on a new device`);
  await engine.keyring.unlock(PASSWORD);
  await engine.poolIndex.sync();
}

async function assertDownloadMatches({ engine, ports }: Device, expected: typeof PLAIN_FILE) {
  const file = engine.catalog.findFileByName(ROOT_FOLDER_ID, expected.name);
  assert(file, `The rebuilt pool lacks ${expected.name}`);
  const bytes = ports.files.getBytes(await engine.localCopies.fetchLocalUri(file.id));
  assert(equalBytes(bytes, expected.bytes), `${expected.name} differs after the download`);
}

async function assertTextSearchable({ engine }: Device): Promise<void> {
  await engine.textRecognition.recognizePendingFiles();
  await engine.search.updateIndex();
  const { textMatches } = await engine.search.findItems({ terms: parseTerms('BRULEE') });
  assert(textMatches.length === 1, `A search of the text found ${textMatches.length} files`);
}

runMain(async () => {
  const device = createDevice();
  await device.engine.start();
  await connectAccounts(device.engine, [device.provider]);
  await uploadFile(device, PLAIN_FILE);
  await device.engine.keyring.setUp(PASSWORD);

  const restartedDevice = await killDuringUpload(device);
  await resumeUpload(restartedDevice);
  assertNotStored(restartedDevice.provider, SECRET_TEXT);
  assertNotStored(restartedDevice.provider, SECRET_FILE.name);

  const newDevice = createDevice(restartedDevice.provider);
  await rebuildPool(newDevice);
  await assertTextSearchable(newDevice);
  await assertDownloadMatches(newDevice, PLAIN_FILE);
  await assertDownloadMatches(newDevice, SECRET_FILE);

  for (const { ports } of [device, restartedDevice, newDevice]) assertNoReportedErrors(ports);
  return 'uploaded, encrypted, resumed after a kill, rebuilt on a new device, identical bytes';
});
