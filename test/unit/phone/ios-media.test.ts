import { beforeEach, expect, it, vi } from 'vitest';
import { listFileKeys, readText, writeText } from './support/fake-expo-file-system';
import { library, mediaLibraryModule } from './support/fake-expo-media-library';
import { mockPlatform, nativeModule } from './support/mock-platform';

vi.mock('../../../adapters/phone/permissions', () => ({}));
vi.mock('expo-media-library/legacy', () => ({
  getAssetsAsync: async () => ({ assets: [{ id: 'screenshot' }], hasNextPage: false }),
}));
vi.doMock('expo-media-library', () => mediaLibraryModule);
mockPlatform('ios');
const { mediaLibrary } = await import('../../../adapters/phone/media/media-library');

const PHOTO = { id: 'ph://photo', filename: 'IMG_1.HEIC', uri: 'file:///Media/IMG_1.HEIC' };

function openPhoto(overrides = {}) {
  library.assets = [{ ...PHOTO, ...overrides }];
  return mediaLibrary.openAsset(PHOTO.id, { allowNetwork: false });
}

beforeEach(() => writeText(PHOTO.uri, 'still'));

it('leaves screenshots out of the camera collection', async () => {
  library.assets = [PHOTO, { id: 'ph://screenshot' }];
  const { assets } = await mediaLibrary.listAssets('camera', { offset: 0, limit: 10 });
  expect(assets).toMatchObject([{ id: PHOTO.id }]);
});

it('does not download an iCloud original without permission to use the network', async () => {
  expect(await openPhoto({ isInCloud: true })).toEqual({ status: 'inCloud' });
});

it('reports a deleted asset as missing', async () => {
  expect(await openPhoto({ id: 'ph://other' })).toEqual({ status: 'missing' });
});

it('exports both resources of a Live Photo under one base name', async () => {
  writeText('file:///var/tmp/random.MOV', 'video');
  const { resources } = await openPhoto({ pairedVideoUri: 'file:///var/tmp/random.MOV' });
  expect(resources.map(({ name, uri }) => [name, readText(uri)])).toEqual([
    ['IMG_1.HEIC', 'still'],
    ['IMG_1.MOV', 'video'],
  ]);
});

it('fails a Live Photo without a video and leaves no temporary file', async () => {
  await expect(openPhoto({ pairedVideoUri: null })).rejects.toThrow('Live Photo');
  expect(listFileKeys('/')).toEqual(['/Media/IMG_1.HEIC']);
});

it.each([
  [{ resourceCount: 1, isEdited: false }, null],
  [{ resourceCount: 2, isEdited: false }, 'unexportableResource'],
  [{ resourceCount: 3, isEdited: true }, 'edited'],
])('gives an asset with %o the reason %s', async (inspection, incompleteReason) => {
  nativeModule.inspectAsset.mockResolvedValue(inspection);
  expect(await openPhoto()).toMatchObject({ status: 'opened', incompleteReason });
});

it('opens a video that the library has re-encoded as incomplete', async () => {
  const uri = 'file:///var/tmp/slowMoVideo.mov';
  writeText(uri, 'video');
  nativeModule.inspectAsset.mockResolvedValue({ resourceCount: 1, isEdited: false });
  expect(await openPhoto({ uri })).toMatchObject({ incompleteReason: 'unexportableResource' });
});

it('opens an asset as incomplete when the native module fails', async () => {
  nativeModule.inspectAsset.mockRejectedValue(new Error('Cannot find native module'));
  expect(await openPhoto()).toMatchObject({
    status: 'opened',
    incompleteReason: 'unexportableResource',
  });
});
