import { registerRootComponent } from 'expo';
import { createDocumentAdapters } from '../../adapters/documents/document-adapters';
import { App } from '../../src/App';
import { startNotifications } from '../../src/notifications/start-notifications';
import type { Views } from '../../src/ports/views';
import { createEngine } from '../../src/services/engine';
import { backHandler } from '../device/back-handler';
import { createStandardDirectories } from '../device/directories';
import { startFileServer } from '../device/file-server';
import { fileSystem } from '../device/file-system';
import { AdBanner } from '../views/AdBanner';
import { DocumentFrame } from '../views/DocumentFrame';
import { RefreshControl } from '../views/RefreshControl';
import { createDevHandle, HANDLE_READY_EVENT } from './handle';
import { createBrowserPorts } from './ports';
import { createLocalDescriptors } from './providers';
import { runScheduledReset } from './reset';
import { showSampleProgress } from './sample-progress';
import { acquireTabLock } from './tab-lock';

export async function startApp(): Promise<void> {
  acquireTabLock();
  await runScheduledReset();
  const [providers] = await Promise.all([
    createLocalDescriptors(),
    startFileServer(),
    createStandardDirectories(),
  ]);

  const { pdfReader, ...documentViews } = createDocumentAdapters(DocumentFrame, fileSystem);
  const engine = createEngine(createBrowserPorts({ providers, pdfReader }));
  const views: Views = { ...documentViews, AdBanner, RefreshControl, backHandler };
  startNotifications(engine);
  const mountApp = () => registerRootComponent(() => <App engine={engine} views={views} />);
  const isSampleRequested = new URLSearchParams(location.search).has('sample');
  // In React's development build, re-rendering Home would double the sample's loading time.
  if (!isSampleRequested) mountApp();

  // The app itself reports a failed start, and offers to retry.
  await Promise.allSettled([engine.start()]);
  window.tarn = createDevHandle(engine);
  window.parent.dispatchEvent(new Event(HANDLE_READY_EVENT));

  if (isSampleRequested) {
    const sampleLoad = window.tarn.loadSample();
    await showSampleProgress(engine, sampleLoad);
    mountApp();
    await sampleLoad;
    // Otherwise a reload would bring back the sample files that the user has since renamed.
    for (const { history } of [window, window.parent]) history.replaceState(null, '', '/');
  }
}
