import { STANDARD_DIRECTORIES } from '../../device/directories';
import { getEntry, type AssetMetadata } from '../../device/file-store';
import { writeBlob } from '../../device/file-system';
import { addAsset } from '../../device/media-library';
import { getPermission, setPermission } from '../../device/permissions';
import { getStorageUri } from '../../device/uris';
import {
  CAMERA_FOLDER_PATH,
  createPhotoFile,
  formatCaptureTime,
  SAMPLE_PHOTOS,
} from '../photo-list';

type Photo = Parameters<typeof createPhotoFile>[0];

const FAVORITE_NAME = 'IMG_2045.jpg';
const captureTime = formatCaptureTime(3, '12:30', '+01:00');

/** The camera photos are also in the pool. The others are only on the device. */
const ASSETS: [AssetMetadata['collection'], Photo[]][] = [
  ['camera', SAMPLE_PHOTOS.filter((photo) => photo.folderPath === CAMERA_FOLDER_PATH)],
  [
    'screenshots',
    [{ name: 'Screenshot_0412.jpg', subject: 'city', palette: 'sunset', seed: 1, captureTime }],
  ],
  [
    'messagingMedia',
    [{ name: 'Received_0077.jpg', subject: 'sailing', palette: 'dawn', seed: 2, captureTime }],
  ],
];

const TEXT_FILES = {
  'Documents/Notes.txt': 'Call the dentist.\nReturn the library books.\n',
  'Documents/Recipes/Lentil soup.txt': 'Soften an onion, add lentils and stock, and simmer.\n',
  'Download/Bus timetable.csv': 'Stop,First,Last\nHarbour,06:10,23:40\nOld town,06:22,23:52\n',
};

export async function addDeviceFiles(): Promise<void> {
  if (getPermission('media') === 'undetermined') setPermission('media', 'granted');
  for (const [collection, photos] of ASSETS) {
    for (const photo of photos) {
      if (await getEntry(getStorageUri(`${STANDARD_DIRECTORIES[collection]}/${photo.name}`)))
        continue;
      await addAsset(createPhotoFile(photo), {
        collection,
        isFavorite: photo.name === FAVORITE_NAME,
      });
    }
  }
  for (const [path, text] of Object.entries(TEXT_FILES)) {
    const uri = getStorageUri(path);
    if (!(await getEntry(uri))) await writeBlob(uri, new Blob([text]));
  }
}
