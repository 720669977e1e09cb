import { describe, expect, it, vi } from 'vitest';
import { permissions } from '../../../adapters/phone/permissions';
import { writeText } from './support/fake-expo-file-system';
import { library, mediaLibraryModule } from './support/fake-expo-media-library';
import { createCodedError, mockPlatform } from './support/mock-platform';

vi.mock('../../../adapters/phone/permissions', () => ({ permissions: { getStatus: vi.fn() } }));
vi.mock('expo-media-library/legacy', () => ({}));
vi.doMock('expo-media-library', () => mediaLibraryModule);
mockPlatform('android');
const { mediaLibrary } = await import('../../../adapters/phone/media/media-library');

describe('collections', () => {
  async function listAssetIds(collection) {
    const assetIds = [];
    for (let offset = 0; offset !== null;) {
      const page = await mediaLibrary.listAssets(collection, { offset, limit: 2 });
      assetIds.push(...page.assets.map(({ id }) => id));
      offset = page.nextOffset;
    }
    return assetIds;
  }

  it.each([
    ['camera', ['photo', 'otherCameraPhoto']],
    ['videos', ['video']],
    ['screenshots', ['screenshot']],
    ['messagingMedia', ['chatPhoto', 'chatVideo']],
  ])('lists %s across pages', async (collection, expectedIds) => {
    library.assets = [
      { id: 'photo', mediaType: 'image', albumTitle: 'Camera' },
      { id: 'video', mediaType: 'video', albumTitle: 'Camera' },
      { id: 'screenshot', mediaType: 'image', albumTitle: 'Screenshots' },
      { id: 'chatPhoto', mediaType: 'image', albumTitle: 'WhatsApp Images' },
      { id: 'chatVideo', mediaType: 'video', albumTitle: 'Telegram' },
      { id: 'otherCameraPhoto', mediaType: 'image', albumTitle: '100ANDRO' },
    ];
    expect(await listAssetIds(collection)).toEqual(expectedIds);
  });
});

describe('opening an asset', () => {
  const photo = { id: 'photo', filename: 'a.jpg', uri: 'file:///sdcard/DCIM/a.jpg' };

  it.each([
    ['granted', null],
    ['unavailable', null],
    ['denied', 'locationRedacted'],
  ])('with the location permission %s gives the reason %s', async (status, incompleteReason) => {
    library.assets = [photo];
    writeText(photo.uri, 'jpeg');
    permissions.getStatus.mockResolvedValue(status);
    expect(await mediaLibrary.openAsset('photo', { allowNetwork: false })).toEqual({
      status: 'opened',
      resources: [{ role: 'primary', uri: photo.uri, name: 'a.jpg', isTemporary: false }],
      incompleteReason,
    });
  });

  it('reports a library row without a file as missing', async () => {
    library.assets = [photo];
    expect(await mediaLibrary.openAsset('photo', { allowNetwork: false })).toEqual({
      status: 'missing',
    });
  });
});

it('returns false when the user declines the deletion prompt', async () => {
  mediaLibraryModule.Asset.delete.mockRejectedValue(createCodedError('ERR_PERMISSIONS'));
  expect(await mediaLibrary.deleteAssets(['photo'])).toBe(false);
});
