/** Every collection but `all` is disjoint from the others. `camera` holds photos only. */
export type MediaCollection = 'all' | 'camera' | 'videos' | 'screenshots' | 'messagingMedia';

/** Has no size: the system reports one only for an opened asset. */
export interface MediaAsset {
  id: string;
  name: string;
  mediaType: 'photo' | 'video';
  capturedAt: number;
  modifiedAt: number;
  durationMs: number | null;
  isFavorite: boolean;
}

export interface AssetResource {
  /** `pairedVideo` is the video of a Live Photo. */
  role: 'primary' | 'pairedVideo';
  uri: string;
  name: string;
  /** True for an exported copy, which the caller deletes. */
  isTemporary: boolean;
}

/** Why the resources are not an exact copy of the asset, which therefore must never be deleted. */
export type IncompleteReason = 'locationRedacted' | 'edited' | 'unexportableResource';

export type OpenAssetResult =
  | { status: 'opened'; resources: AssetResource[]; incompleteReason: IncompleteReason | null }
  /** The original is only in iCloud and `allowNetwork` was false. */
  | { status: 'inCloud' }
  | { status: 'missing' };

export interface MediaLibrary {
  /** The collections that this system can tell apart. */
  collections: readonly MediaCollection[];
  /** True when `deleteAssets` shows a system prompt, so that it works only in the foreground. */
  deletionNeedsPrompt: boolean;
  /** True when a deletion may also reach iCloud and the user's other devices. */
  deletionReachesCloud: boolean;
  /** Newest first. A page may be short; `nextOffset` is null after the last one. */
  listAssets(
    collection: MediaCollection,
    page: { offset: number; limit: number },
  ): Promise<{ assets: MediaAsset[]; nextOffset: number | null }>;
  openAsset(assetId: string, options: { allowNetwork: boolean }): Promise<OpenAssetResult>;
  /** At most 2,000 ids a call. Resolves to false when the user declines the prompt. */
  deleteAssets(assetIds: string[]): Promise<boolean>;
  /** Copies an app file into the library under the file's own name. Needs `mediaWrite`. */
  saveAsset(uri: string): Promise<void>;
}
