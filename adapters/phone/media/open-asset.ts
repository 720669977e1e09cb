import { Paths } from 'expo-file-system';
import { Asset, MediaSubtype } from 'expo-media-library';
import { getIosModule } from '../../../modules/tarn-files/ios-module';
import type {
  AssetResource,
  IncompleteReason,
  MediaLibrary,
  OpenAssetResult,
} from '../../../src/ports/media-library';
import { copyFile, deleteEntry, moveFile, statFile } from '../files/operations';
import { createTemporaryUri } from '../files/uris';
import { hasErrorCode } from '../native-errors';
import { permissions } from '../permissions';
import { IS_ANDROID } from '../system';

async function openAndroidAsset(asset: Asset): Promise<OpenAssetResult> {
  const uri = await asset.getUri();
  if (!statFile(uri)) return { status: 'missing' };
  // Without this permission, Android zeroes the GPS tags in the bytes that it returns.
  const isRedacted = (await permissions.getStatus('mediaLocation')) === 'denied';
  return {
    status: 'opened',
    resources: [{ role: 'primary', uri, name: await asset.getFilename(), isTemporary: false }],
    incompleteReason: isRedacted ? 'locationRedacted' : null,
  };
}

/** expo-media-library writes paired and slow-motion videos to `tmp` and never deletes them. */
function isTemporaryExport(uri: string): boolean {
  return uri.includes('/tmp/');
}

/** Access to a file inside the photo library ends with the process, so the app takes a copy. */
async function exportResource(
  role: AssetResource['role'],
  sourceUri: string,
  assetName: string,
): Promise<AssetResource> {
  // An edited HEIC photo is a JPEG file, and a paired video is a MOV file.
  const name = assetName.replace(/\.[^.]*$/, '') + Paths.extname(sourceUri);
  const uri = createTemporaryUri(name);
  await (isTemporaryExport(sourceUri) ? moveFile(sourceUri, uri) : copyFile(sourceUri, uri));
  return { role, uri, name, isTemporary: true };
}

async function exportPairedVideo(asset: Asset, assetName: string): Promise<AssetResource[]> {
  if (!(await asset.getMediaSubtypes()).includes(MediaSubtype.LIVE_PHOTO)) return [];
  const videoUri = await asset.getLivePhotoVideoUri();
  if (!videoUri) throw new Error('The Live Photo has no exportable video');
  return [await exportResource('pairedVideo', videoUri, assetName)];
}

/**
 * Only an asset of exactly one resource can be restored as it was. The library exports neither a RAW
 * partner nor both sides of an edit, and it cannot rejoin a Live Photo.
 */
async function getIncompleteReason(assetId: string): Promise<IncompleteReason | null> {
  try {
    const { resourceCount, isEdited } = await getIosModule().inspectAsset(
      assetId.replace('ph://', ''),
    );
    if (isEdited) return 'edited';
    return resourceCount === 1 ? null : 'unexportableResource';
  } catch {
    // An asset that cannot be inspected is still backed up, but it is never deleted.
    return 'unexportableResource';
  }
}

async function openIosAsset(asset: Asset, allowNetwork: boolean): Promise<OpenAssetResult> {
  // `getUri` downloads the original from iCloud.
  if (!allowNetwork && (await asset.getIsInCloud())) return { status: 'inCloud' };
  const name = await asset.getFilename();
  const sourceUri = await asset.getUri();
  // An exported slow-motion video has been re-encoded, so it is not the original.
  const incompleteReason = isTemporaryExport(sourceUri)
    ? 'unexportableResource'
    : await getIncompleteReason(asset.id);
  const primary = await exportResource('primary', sourceUri, name);
  try {
    const resources = [primary, ...(await exportPairedVideo(asset, name))];
    return { status: 'opened', resources, incompleteReason };
  } catch (error) {
    deleteEntry(primary.uri);
    throw error;
  }
}

export const openAsset: MediaLibrary['openAsset'] = async (assetId, { allowNetwork }) => {
  const asset = new Asset(assetId);
  try {
    return await (IS_ANDROID ? openAndroidAsset(asset) : openIosAsset(asset, allowNetwork));
  } catch (error) {
    if (hasErrorCode(error, 'ERR_ASSET_NOT_FOUND', 'ERR_ASSET_PROPERTY_NOT_FOUND')) {
      return { status: 'missing' };
    }
    throw error;
  }
};
