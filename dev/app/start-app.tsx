import { registerRootComponent } from 'expo';
import { App } from '../../src/App';
import type { Views } from '../../src/ports/views';
import { createEngine } from '../../src/services/engine';
import { createStandardDirectories } from '../device/directories';
import { startFileServer } from '../device/file-server';
import { AdBanner } from '../views/AdBanner';
import { DocumentViewer } from '../views/DocumentViewer';
import { createBrowserPorts } from './ports';

const views: Views = { DocumentViewer, PdfReaderHost: null, AdBanner };

export async function startApp(): Promise<void> {
  await Promise.all([startFileServer(), createStandardDirectories()]);
  const engine = createEngine(createBrowserPorts([]));
  registerRootComponent(() => <App engine={engine} views={views} />);
  Object.assign(window, { tarn: { engine } });
}
