import type { Billing } from './billing';
import type { CryptoPrimitives } from './crypto';
import type {
  BackgroundExecution,
  Clock,
  DeviceAuthentication,
  DeviceState,
  Notifications,
  Observable,
  Permissions,
  SystemInfo,
} from './device';
import type { FileManagerBridge } from './file-manager';
import type { FileSystem } from './file-system';
import type { KeyValueStore, SecretStore } from './key-value';
import type { TextRecognizer, Thumbnailer } from './media-analysis';
import type { MediaLibrary } from './media-library';
import type { PdfReader } from './pdf';
import type { ProviderDescriptor } from './providers';
import type { IncomingShares, Pickers, Sharing } from './sharing';

/** Everything outside the app, as an entry point provides it. */
export interface Ports {
  providers: ProviderDescriptor[];
  crypto: CryptoPrimitives;
  keyValue: KeyValueStore;
  secrets: SecretStore;
  files: FileSystem;
  mediaLibrary: MediaLibrary;
  device: Observable<DeviceState>;
  clock: Clock;
  system: SystemInfo;
  permissions: Permissions;
  notifications: Notifications;
  background: BackgroundExecution;
  authentication: DeviceAuthentication;
  pickers: Pickers;
  sharing: Sharing;
  incomingShares: IncomingShares;
  thumbnailer: Thumbnailer;
  textRecognizer: TextRecognizer;
  pdfReader: PdfReader;
  /** Null on iOS, where the `shared` app directory appears in Files instead. */
  fileManager: FileManagerBridge | null;
  /** Null when the build has no product id. */
  billing: Billing | null;
  reportCrash: (error: unknown) => void;
}
