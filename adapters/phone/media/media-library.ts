import { Asset } from 'expo-media-library';
import type { MediaLibrary } from '../../../src/ports/media-library';
import { resolveUri } from '../files/bookmarks';
import { hasErrorCode } from '../native-errors';
import { ANDROID_11, hasAndroidApiLevel, IS_ANDROID } from '../system';
import { listAssets } from './list-assets';
import { openAsset } from './open-asset';

/** `PHPhotosError.userCancelled`, which reaches JavaScript only inside a localised message. */
const IOS_USER_CANCELLED_PATTERN = /\b3072\b/;

function isPromptDeclined(error: unknown): boolean {
  return hasErrorCode(error, 'ERR_PERMISSIONS') || IOS_USER_CANCELLED_PATTERN.test(String(error));
}

export const mediaLibrary: MediaLibrary = {
  collections: IS_ANDROID
    ? ['all', 'camera', 'videos', 'screenshots', 'messagingMedia']
    : ['all', 'camera', 'videos', 'screenshots'],
  deletionNeedsPrompt: !IS_ANDROID || hasAndroidApiLevel(ANDROID_11),
  deletionReachesCloud: !IS_ANDROID,
  listAssets,
  openAsset,

  async deleteAssets(assetIds) {
    try {
      await Asset.delete(assetIds.map((id) => new Asset(id)));
      return true;
    } catch (error) {
      if (isPromptDeclined(error)) return false;
      throw error;
    }
  },

  async saveAsset(uri) {
    await Asset.create(await resolveUri(uri));
  },
};
