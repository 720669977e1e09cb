import { withMainActivity, type ConfigPlugin } from 'expo/config-plugins';
import { editSource, type SourceEdit } from './project-files';

const ACTIVITY_METHODS = `
  override fun onNewIntent(intent: Intent) {
    retypeSharedTextFile(intent)
    super.onNewIntent(intent)
  }

  private fun retypeSharedTextFile(intent: Intent) {
    if (intent.type == "text/plain" && intent.hasExtra(Intent.EXTRA_STREAM)) {
      intent.setType("application/octet-stream")
    }
  }
`;

const EDITS: SourceEdit[] = [
  [/^import android\.os\.Bundle$/m, 'import android.content.Intent\n$&'],
  [/^( +)super\.onCreate\(/m, '$1retypeSharedTextFile(intent)\n$&'],
  [/}\s*$/, `${ACTIVITY_METHODS}$&`],
];

/**
 * expo-sharing reads only the text extra of a `text/plain` share and so loses a shared text file.
 * This makes MainActivity give such an intent a generic type before expo-sharing sees it.
 */
export const withTextFileShares: ConfigPlugin = (config) =>
  withMainActivity(config, (mod) => {
    editSource(mod.modResults, 'retypeSharedTextFile', EDITS);
    return mod;
  });
