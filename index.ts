import './adapters/phone/polyfills';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { BackHandler, RefreshControl } from 'react-native';
import { createStoreBilling } from './adapters/billing';
import { startCrashReports } from './adapters/crash-reports';
import { createNativeCrypto } from './adapters/crypto/native-crypto';
import { createDocumentAdapters } from './adapters/documents/document-adapters';
import { authentication } from './adapters/phone/authentication';
import { background, defineBackgroundTask } from './adapters/phone/background';
import { deviceState, watchDeviceState } from './adapters/phone/device-state';
import { DocumentWebView } from './adapters/phone/DocumentWebView';
import { AndroidFileManager } from './adapters/phone/file-manager';
import { fileSystem } from './adapters/phone/files/file-system';
import { incomingShares } from './adapters/phone/incoming-shares';
import { keyValueStore } from './adapters/phone/key-value-store';
import { mediaLibrary } from './adapters/phone/media/media-library';
import { textRecognizer } from './adapters/phone/media/text-recognizer';
import { clearImageCacheOnForeground, thumbnailer } from './adapters/phone/media/thumbnailer';
import { notifications } from './adapters/phone/notifications';
import { permissions } from './adapters/phone/permissions';
import { pickers } from './adapters/phone/pickers';
import { createProviders } from './adapters/phone/providers';
import { quickCrypto } from './adapters/phone/quick-crypto';
import { secretStore } from './adapters/phone/secret-store';
import { sharing } from './adapters/phone/sharing';
import { clock, IS_ANDROID, systemInfo } from './adapters/phone/system';
import { App } from './src/App';
import { startNotifications } from './src/notifications/start-notifications';
import { createEngine } from './src/services/engine';

const reportCrash = startCrashReports(
  process.env.EXPO_PUBLIC_SENTRY_DSN,
  `tarn@${systemInfo.appVersion}`,
);
const productId = process.env.EXPO_PUBLIC_AD_FREE_PRODUCT_ID;
const crypto = createNativeCrypto(quickCrypto);
const fileManager = IS_ANDROID ? new AndroidFileManager() : null;
const { DocumentViewer, PdfReaderHost, pdfReader } = createDocumentAdapters(
  DocumentWebView,
  fileSystem,
);

watchDeviceState();
clearImageCacheOnForeground();

const engine = createEngine({
  providers: createProviders(crypto),
  crypto,
  keyValue: keyValueStore,
  secrets: secretStore,
  files: fileSystem,
  mediaLibrary,
  device: deviceState,
  clock,
  system: systemInfo,
  permissions,
  notifications,
  background,
  authentication,
  pickers,
  sharing,
  incomingShares,
  thumbnailer,
  textRecognizer,
  pdfReader,
  fileManager,
  billing: productId ? createStoreBilling(productId) : null,
  reportCrash,
});

startNotifications(engine);
fileManager?.registerTask(() => engine.start());
defineBackgroundTask(async (signal) => {
  await engine.runBackgroundTask(signal);
  // After a headless start, Android destroys the runtime soon after this task returns.
  await fileManager?.waitForRequests(signal);
}, reportCrash);

const views = {
  DocumentViewer,
  PdfReaderHost,
  AdBanner: null,
  RefreshControl,
  backHandler: BackHandler,
};
registerRootComponent(() => createElement(App, { engine, views }));
