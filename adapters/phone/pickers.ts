import { getDocumentAsync, type DocumentPickerAsset } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { getAndroidModule } from '../../modules/tarn-files/android-module';
import type { PickedDirectory, PickedFile, Pickers } from '../../src/ports/sharing';
import { MIB } from '../../src/utils/bytes';
import { createBookmarkUri } from './files/bookmarks';
import { copyFile, deleteEntry, moveFile } from './files/operations';
import { createImportUri, isContentUri, joinUri } from './files/uris';
import { hasErrorCode } from './native-errors';
import { IS_ANDROID } from './system';

const MIN_FREE_BYTES_AFTER_COPY = 500 * MIB;

const ANDROID_DOCUMENT_BASE_URI = 'content://com.android.externalstorage.documents/document';
const ANDROID_START_DOCUMENT_IDS = {
  messagingMedia: 'primary:Android/media/com.whatsapp/WhatsApp/Media',
  downloads: 'primary:Download',
  documents: 'primary:Documents',
};

/** The picker gives a grant that ends with the process on Android, and a temporary copy on iOS. */
async function importAsset({ uri, name, size = 0 }: DocumentPickerAsset): Promise<PickedFile> {
  if (
    isContentUri(uri) &&
    Paths.availableDiskSpace - size < MIN_FREE_BYTES_AFTER_COPY &&
    size > 0
  ) {
    return { uri, name, sizeBytes: size, isCopy: false };
  }
  const importUri = createImportUri(name);
  await (IS_ANDROID ? copyFile(uri, importUri) : moveFile(uri, importUri));
  return { uri: importUri, name, sizeBytes: new File(importUri).size, isCopy: true };
}

async function describeDirectory(directory: Directory): Promise<PickedDirectory> {
  if (!IS_ANDROID) return { uri: await createBookmarkUri(directory.uri), name: directory.name };
  // expo-file-system has already taken a persistable grant.
  const uri = joinUri(directory.uri);
  return { uri, name: (await getAndroidModule().getDocumentName(uri)) ?? directory.name };
}

export const pickers: Pickers = {
  async pickFiles({ multiple }) {
    // The picker's own copying would block Android's main thread.
    const { assets } = await getDocumentAsync({ multiple, copyToCacheDirectory: false });
    const files: PickedFile[] = [];
    try {
      for (const asset of assets ?? []) files.push(await importAsset(asset));
    } catch (error) {
      for (const file of files) if (file.isCopy) deleteEntry(file.uri);
      throw error;
    }
    return files;
  },

  async pickDirectory(startAt) {
    const initialUri =
      IS_ANDROID && startAt
        ? `${ANDROID_DOCUMENT_BASE_URI}/${encodeURIComponent(ANDROID_START_DOCUMENT_IDS[startAt])}`
        : undefined;
    try {
      return await describeDirectory(await Directory.pickDirectoryAsync(initialUri));
    } catch (error) {
      if (hasErrorCode(error, 'ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED')) return null;
      throw error;
    }
  },
};
