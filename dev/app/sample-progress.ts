import { ROOT_FOLDER_ID } from '../../src/services/catalog/model';
import type { Engine } from '../../src/services/engine';
import { waitWithTimeout } from '../../src/utils/async';
import './sample-progress.css';

/** The uploads may be waiting for something that only the app can ask for, such as a password. */
const PROGRESS_TIMEOUT_MS = 20_000;

/** Covers the page with a count of the stored files until `sampleLoad` settles or times out. */
export async function showSampleProgress({ catalog }: Engine, sampleLoad: Promise<void>) {
  const element = Object.assign(document.createElement('div'), {
    className: 'sample-progress',
    role: 'status',
    innerHTML: '<h1>Making the sample pool</h1>',
  });
  const detail = element.appendChild(document.createElement('p'));
  detail.textContent = 'Connecting the test accounts';
  const unsubscribe = catalog.changes.subscribe(() => {
    const { fileCount } = catalog.getFolderStats(ROOT_FOLDER_ID);
    if (fileCount > 0) detail.textContent = `Files uploaded: ${fileCount}`;
  });
  document.body.append(element);
  await waitWithTimeout(Promise.allSettled([sampleLoad]), PROGRESS_TIMEOUT_MS);
  unsubscribe();
  element.remove();
}
