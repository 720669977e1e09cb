import { renameItem, setStarred } from '../../src/services/catalog/edits';
import { ensureFolderPath } from '../../src/services/catalog/folders';
import { ROOT_FOLDER_ID } from '../../src/services/catalog/model';
import { moveItems } from '../../src/services/catalog/move';
import { listLiveFiles } from '../../src/services/catalog/queries';
import {
  listTrash,
  purgeItems,
  restoreItems,
  trashItems,
} from '../../src/services/catalog/trash-bin';
import { removeOldVersions, restoreVersion } from '../../src/services/catalog/versions';
import { deleteLocalCopies } from '../../src/services/cleanup/delete-local-copies';
import { computeSha256 } from '../support/bytes';
import type { TestDevice } from '../support/test-device';
import type { World } from './world';

export type Action = (world: World, device: TestDevice) => unknown;

/** Few names, so that they conflict. */
const NAMES = ['a.bin', 'b.bin', 'c.bin'];
const FOLDER_PATHS = [[], ['A'], ['B'], ['A', 'B']];

const CAMERA_RULE = {
  id: 'camera',
  kind: 'camera',
  directoryName: null,
  directoryUri: null,
  targetFolderId: null,
  targetPath: ['Camera'],
  intervalHours: 1,
  wifiOnly: true,
  chargingOnly: false,
};

function pickFolderId({ random }: World, { engine }: TestDevice) {
  return ensureFolderPath(engine.catalog, ROOT_FOLDER_ID, random.pickOne(FOLDER_PATHS)).id;
}

/** Runs `action` on a random live file, if there is one. */
function withFile(action): Action {
  return (world, device) => {
    const file = world.random.pickOne(listLiveFiles(device.engine.catalog));
    return file && action({ world, device, file, catalog: device.engine.catalog });
  };
}

/** Runs `action` on a random live file or on its folder. */
function withItem(action): Action {
  return withFile((context) => {
    const { id, folderId } = context.file;
    const isFolder = folderId !== ROOT_FOLDER_ID && context.world.random.getInteger(3) === 0;
    return action({
      ...context,
      ref: isFolder ? { type: 'folder', id: folderId } : { type: 'file', id },
    });
  });
}

export const USER_ACTIONS: Record<string, Action> = {
  uploadFile: (world, device) =>
    device.enqueueUpload(world.random.pickOne(NAMES), world.createContent(), {
      folderId: pickFolderId(world, device),
    }),
  editFile: withFile(({ world, device, file }) =>
    device.enqueueUpload(file.name, world.createContent(), {
      fileId: file.id,
      folderId: file.folderId,
    }),
  ),
  cancelTransfers: (_, { engine: { transfers } }) =>
    transfers.cancelTransfers(transfers.list.listTransfers().map(({ id }) => id)),
  starFile: withFile(({ catalog, file }) => setStarred(catalog, [file.id], !file.starred)),
  renameItem: withItem(({ world, catalog, ref }) =>
    renameItem(catalog, ref, world.random.pickOne(NAMES)),
  ),
  moveItem: withItem(({ world, device, catalog, ref }) =>
    moveItems(
      catalog,
      [ref],
      pickFolderId(world, device),
      world.random.pickOne(['keepBoth', 'replace']),
    ),
  ),
  trashItem: withItem(({ catalog, ref }) => trashItems(catalog, [ref])),
  restoreTrash: (_, { engine: { catalog } }) => restoreItems(catalog, listTrash(catalog)),
  emptyTrash(world, device) {
    world.markTrashExpendable(device);
    return purgeItems(device.engine.catalog, listTrash(device.engine.catalog));
  },
  restoreOldestVersion: withFile(({ catalog, file }) =>
    restoreVersion(catalog, file.id, catalog.getVersions(file.id).at(-1).id),
  ),
  removeOldVersions: withFile(({ world, catalog, file }) => {
    for (const { sha256 } of catalog.getVersions(file.id).slice(1))
      world.expendableHashes.add(sha256);
    return removeOldVersions(catalog, file.id);
  }),
  backUpPhoto(world, device) {
    const bytes = world.createContent();
    const asset = device.ports.mediaLibrary.addAsset('DSC_0001.JPG', bytes);
    world.photos.push({ device, assetId: asset.id, sha256: computeSha256(bytes) });
    return device.engine.backup.saveRule({
      ...CAMERA_RULE,
      deleteLocalAfter: world.random.getBoolean(),
    });
  },
  async freeUpSpace(_, { engine }) {
    await engine.cleanup.searchDevice();
    await deleteLocalCopies(engine, engine.cleanup.store.getState().copies);
  },
  checkHealth: ({ random }, { engine }) =>
    engine.healthCheck.runCheck({ depth: random.pickOne(['light', 'deep']) }),
  migrateAccount(world, { engine }) {
    if (world.hasStartedMigration) return;
    world.hasStartedMigration = true;
    return engine.migration.startMigration(world.random.pickOne(engine.accounts.listAccounts()).id);
  },
  async setPassword(world, device) {
    const { encryptionMigration } = device.engine;
    await world.setPassword(device);
    await encryptionMigration.startMigration();
  },
  unlockPool: (world, device) => world.unlockDevice(device),
};
