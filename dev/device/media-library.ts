import { lookup } from 'mime-types';
import type { MediaAsset, MediaLibrary } from '../../src/ports/media-library';
import { deviceStore } from './device-store';
import { STANDARD_DIRECTORIES } from './directories';
import {
  deleteTree,
  getEntry,
  listDescendants,
  readBlob,
  setAssetMetadata,
  type AssetMetadata,
  type FileEntry,
} from './file-store';
import { writeBlob } from './file-system';
import { getPermission } from './permissions';
import { showSystemDialog } from './system-dialog';
import { getStorageUri, getUriName, STORAGE_URI } from './uris';

type AssetEntry = FileEntry & { asset: AssetMetadata };

/** With limited access, the app sees only this many of the oldest assets. */
const LIMITED_ASSET_COUNT = 3;

/** Newest first. */
async function listAccessibleAssets(): Promise<AssetEntry[]> {
  const status = getPermission('media');
  if (status !== 'granted' && status !== 'limited') {
    throw new Error(`The media permission is ${status}`);
  }
  const entries = (await listDescendants(STORAGE_URI))
    .filter((entry): entry is AssetEntry => entry.asset !== undefined)
    .sort((first, second) => second.asset.capturedAt - first.asset.capturedAt);
  return status === 'limited' ? entries.slice(-LIMITED_ASSET_COUNT) : entries;
}

function toMediaAsset({ uri, modifiedAt, asset }: AssetEntry): MediaAsset {
  const { collection, isInCloud, incompleteReason, ...fields } = asset;
  return { ...fields, name: getUriName(uri), modifiedAt };
}

async function findUnusedPath(directory: string, name: string): Promise<string> {
  let path = `${directory}/${name}`;
  for (let suffix = 1; await getEntry(getStorageUri(path)); suffix++) {
    path = `${directory}/${name.replace(/(\.[^.]*)?$/, ` (${suffix})$1`)}`;
  }
  return path;
}

/** Adds `file` to the photo library and returns its path in the device's storage. */
export async function addAsset(file: File, metadata: Partial<AssetMetadata> = {}): Promise<string> {
  const isVideo = (lookup(file.name) || '').startsWith('video/');
  const asset: AssetMetadata = {
    id: crypto.randomUUID(),
    collection: isVideo ? 'videos' : 'camera',
    mediaType: isVideo ? 'video' : 'photo',
    capturedAt: file.lastModified,
    durationMs: null,
    isFavorite: false,
    isInCloud: false,
    incompleteReason: null,
    ...metadata,
  };
  const path = await findUnusedPath(STANDARD_DIRECTORIES[asset.collection], file.name);
  await writeBlob(getStorageUri(path), file, asset.capturedAt);
  await setAssetMetadata(getStorageUri(path), asset);
  return path;
}

export const mediaLibrary: MediaLibrary = {
  collections: ['all', 'camera', 'videos', 'screenshots', 'messagingMedia'],

  deletionNeedsPrompt: true,

  get deletionReachesCloud() {
    return deviceStore.getState().platform === 'ios';
  },

  async listAssets(collection, { offset, limit }) {
    const entries = (await listAccessibleAssets()).filter(
      ({ asset }) => collection === 'all' || asset.collection === collection,
    );
    const end = offset + limit;
    return {
      assets: entries.slice(offset, end).map(toMediaAsset),
      nextOffset: end < entries.length ? end : null,
    };
  },

  async openAsset(assetId, { allowNetwork }) {
    const entry = (await listAccessibleAssets()).find(({ asset }) => asset.id === assetId);
    if (!entry) return { status: 'missing' };
    if (entry.asset.isInCloud && !allowNetwork) return { status: 'inCloud' };
    const { uri, asset } = entry;
    return {
      status: 'opened',
      resources: [{ role: 'primary', uri, name: getUriName(uri), isTemporary: false }],
      incompleteReason:
        getPermission('mediaLocation') === 'denied' ? 'locationRedacted' : asset.incompleteReason,
    };
  },

  async deleteAssets(assetIds) {
    const isAllowed = await showSystemDialog({
      title: 'Allow Tarn to delete from your library?',
      message: `Selected: ${assetIds.length}`,
      choices: { Allow: true, Deny: false },
    });
    if (!isAllowed) return false;
    for (const { uri, asset } of await listAccessibleAssets()) {
      if (assetIds.includes(asset.id)) await deleteTree(uri);
    }
    return true;
  },

  async saveAsset(uri) {
    await addAsset(new File([await readBlob(uri)], getUriName(uri)));
  },
};
