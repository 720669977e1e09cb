import type { Sharing } from '../../src/ports/sharing';
import { deviceStore } from './device-store';
import { readBlob } from './file-store';
import { showSystemDialog } from './system-dialog';
import { getUriName } from './uris';

const OBJECT_URL_LIFETIME_MS = 60_000;

/** A browser download takes the role of the app that receives a file. */
export async function downloadFile(uri: string, name = getUriName(uri)): Promise<void> {
  const href = URL.createObjectURL(await readBlob(uri));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), OBJECT_URL_LIFETIME_MS);
}

export const sharing: Sharing = {
  shareFile: (uri) => downloadFile(uri),
  openFileWith: (uri) => downloadFile(uri),

  async shareText(text) {
    await showSystemDialog({ title: 'Share', message: text, choices: { Done: true } });
  },

  async copyText(clipboardText) {
    deviceStore.setState({ clipboardText });
    await navigator.clipboard.writeText(clipboardText);
  },
};
