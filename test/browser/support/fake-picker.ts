import type { Page } from '@playwright/test';

/** Makes the next pick return files with no bytes behind them, in any number and of any size. */
export function fakePickedFiles(page: Page, options: { fileCount: number; sizeBytes: number }) {
  return page.evaluate(({ fileCount, sizeBytes }) => {
    const { pickers, files } = window.tarn.engine.ports;
    const pickedFiles = Array.from({ length: fileCount }, (_, index) => {
      const name = `Picked ${index + 1}.bin`;
      return { uri: files.getAppUri('cache', name), name, sizeBytes, isCopy: false };
    });
    const { pickFiles } = pickers;
    pickers.pickFiles = async () => {
      pickers.pickFiles = pickFiles;
      return pickedFiles;
    };
  }, options);
}
