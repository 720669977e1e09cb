import { base64 } from '@scure/base';
import { createTemporaryUri } from '../../common/write-file';
import type { Core } from '../../core';

/** A white PNG of 64 by 64 pixels. */
const PROBE_IMAGE_BASE64 =
  'iVBORw0KGgoAAAANSUhEUgAAAEAAAABACAAAAACPAi4CAAAAKUlEQVR42u3MQREAAAwCIPuX1hD77SAA6VEEAoFAIBAIBAKBQCAQfA8Gpwvw4qrwDDIAAAAASUVORK5CYII=';

/** Android's recogniser reports its use to Google. The one on iOS reports nothing. */
export function isConsentRequired({ ports }: Pick<Core, 'ports'>): boolean {
  return ports.system.platform === 'android';
}

/** Decides whether the system's image recogniser may and can be used. */
export class RecognizerGate {
  private isProbed = false;
  private isAvailable = false;

  constructor(private readonly core: Core) {}

  isAllowed(): boolean {
    const { imageRecognitionConsent } = this.core.preferences.getState();
    return !isConsentRequired(this.core) || imageRecognitionConsent === 'granted';
  }

  async findBlocker(): Promise<'consent' | 'recognizer' | null> {
    if (!this.isAllowed()) return 'consent';
    if (!this.isProbed) this.isAvailable = await this.probeRecognizer();
    this.isProbed = true;
    return this.isAvailable ? null : 'recognizer';
  }

  resetProbe(): void {
    this.isProbed = false;
  }

  /** Android rejects every image until it has fetched its model, which is no fault of a file. */
  private async probeRecognizer(): Promise<boolean> {
    const { ports } = this.core;
    const uri = `${createTemporaryUri(ports)}.png`;
    try {
      await ports.files.writeBytes(uri, 0, base64.decode(PROBE_IMAGE_BASE64));
      await ports.textRecognizer.recognizeImageText(uri);
      return true;
    } catch {
      return false;
    } finally {
      await ports.files.deleteEntry(uri);
    }
  }
}
