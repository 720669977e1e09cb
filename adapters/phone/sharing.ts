import { setStringAsync } from 'expo-clipboard';
import { File } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import type { Sharing } from '../../src/ports/sharing';
import { resolveUri } from './files/bookmarks';
import { IS_ANDROID } from './system';

const FLAG_GRANT_READ_URI_PERMISSION = 1;

async function shareFile(uri: string, mime: string): Promise<void> {
  await shareAsync(await resolveUri(uri), { mimeType: mime });
}

export const sharing: Sharing = {
  shareFile,
  async openFileWith(uri, mime) {
    // The iOS share sheet lists the apps that can open the file.
    if (!IS_ANDROID) return shareFile(uri, mime);
    try {
      await startActivityAsync('android.intent.action.VIEW', {
        data: new File(uri).contentUri,
        type: mime,
        flags: FLAG_GRANT_READ_URI_PERMISSION,
      });
    } catch {
      // No installed app views this type, but one may still accept it as a share.
      await shareFile(uri, mime);
    }
  },
  async shareText(message) {
    await Share.share({ message });
  },
  async copyText(text) {
    await setStringAsync(text);
  },
};
