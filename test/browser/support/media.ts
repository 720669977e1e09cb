import type { Page } from '@playwright/test';
import type { AppDriver } from './app-driver';

export async function openPreview(app: AppDriver, fileName: string) {
  const fileId = await app.page.evaluate(
    (name) => window.tarn.engine.catalog.listAllFiles().find((file) => file.name === name).id,
    fileName,
  );
  await app.navigateTo('Preview', { fileId });
}

/** The document viewer's page. */
export function getDocument(page: Page, fileName: string) {
  return page.getByTitle(fileName).contentFrame();
}

/** Uploads a generated camera photo for each name, a day apart and the first the latest. */
export async function uploadPhotos(app: AppDriver, names: string[]) {
  await app.page.evaluate(async (photoNames) => {
    const { engine, device } = window.tarn;
    const { mediaLibrary, files } = engine.ports;
    await device.setPermission('media', 'granted');
    for (const [index, name] of photoNames.entries()) {
      await device.takePhoto({ name, capturedAt: Date.UTC(2024, 5, 20 - index, 12) });
    }
    const { assets } = await mediaLibrary.listAssets('all', { offset: 0, limit: 100 });
    for (const { id, name } of assets) {
      const { resources } = await mediaLibrary.openAsset(id, { allowNetwork: false });
      const sourceUri = resources[0].uri;
      const { sizeBytes } = await files.statFile(sourceUri);
      await engine.transfers.enqueueUploads([{ sourceUri, name, sizeBytes, folderId: 'root' }]);
    }
  }, names);
  await app.waitForTransfers();
}
