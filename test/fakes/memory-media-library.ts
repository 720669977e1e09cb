import type {
  AssetResource,
  IncompleteReason,
  MediaAsset,
  MediaCollection,
  MediaLibrary,
  OpenAssetResult,
} from '../../src/ports/media-library';
import { joinUri, type MemoryFileSystem } from './memory-file-system';

export interface MemoryAsset extends MediaAsset {
  collection: MediaCollection;
  resources: AssetResource[];
  incompleteReason: IncompleteReason | null;
  isInCloud: boolean;
}

export class MemoryMediaLibrary implements MediaLibrary {
  collections: MediaCollection[] = ['all', 'camera', 'videos', 'screenshots', 'messagingMedia'];
  deletionNeedsPrompt = false;
  deletionReachesCloud = false;
  acceptsDeletion = true;
  readonly assets = new Map<string, MemoryAsset>();
  private nextAssetNumber = 1;

  constructor(private readonly files: MemoryFileSystem) {}

  addAsset(name: string, bytes: Uint8Array, overrides: Partial<MemoryAsset> = {}) {
    const id = `asset-${this.nextAssetNumber++}`;
    const uri = joinUri('file:///media', id, name);
    this.files.setFile(uri, bytes);
    const asset: MemoryAsset = {
      id,
      name,
      mediaType: 'photo',
      capturedAt: Date.now(),
      modifiedAt: Date.now(),
      durationMs: null,
      isFavorite: false,
      collection: 'camera',
      resources: [{ role: 'primary', uri, name, isTemporary: false }],
      incompleteReason: null,
      isInCloud: false,
      ...overrides,
    };
    this.assets.set(asset.id, asset);
    return asset;
  }

  async listAssets(collection: MediaCollection, page: { offset: number; limit: number }) {
    const matches = [...this.assets.values()]
      .filter((asset) => collection === 'all' || asset.collection === collection)
      .sort((a, b) => b.capturedAt - a.capturedAt);
    const endOffset = page.offset + page.limit;
    return {
      assets: matches.slice(page.offset, endOffset),
      nextOffset: endOffset < matches.length ? endOffset : null,
    };
  }

  async openAsset(assetId: string, options: { allowNetwork: boolean }): Promise<OpenAssetResult> {
    const asset = this.assets.get(assetId);
    if (!asset) return { status: 'missing' };
    if (asset.isInCloud && !options.allowNetwork) return { status: 'inCloud' };
    return {
      status: 'opened',
      resources: asset.resources,
      incompleteReason: asset.incompleteReason,
    };
  }

  async deleteAssets(assetIds: string[]) {
    if (!this.acceptsDeletion) return false;
    for (const assetId of assetIds) {
      for (const { uri } of this.assets.get(assetId)?.resources ?? []) this.files.files.delete(uri);
      this.assets.delete(assetId);
    }
    return true;
  }

  async saveAsset(uri: string) {
    const name = decodeURIComponent(uri.slice(uri.lastIndexOf('/') + 1));
    this.addAsset(name, this.files.getBytes(uri));
  }
}
