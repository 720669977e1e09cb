import { withMainActivity, type ConfigPlugin } from 'expo/config-plugins';
import { editSource, type SourceEdit } from './project-files';

const BEFORE_CREATE = `\
    dropReplayedShare(intent, savedInstanceState)
    retypeSharedTextFile(intent)
`;

const ACTIVITY_METHODS = `
  override fun onNewIntent(intent: Intent) {
    retypeSharedTextFile(intent)
    super.onNewIntent(intent)
  }

  /** Android restores a task with the intent that started it, whose share was handled then. */
  private fun dropReplayedShare(intent: Intent, savedInstanceState: Bundle?) {
    val isFromHistory = (intent.flags and Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if (isFromHistory || savedInstanceState != null) {
      intent.setAction(Intent.ACTION_MAIN)
    }
  }

  /** expo-sharing reads only the text extra of a text/plain share, and so loses a text file. */
  private fun retypeSharedTextFile(intent: Intent) {
    if (intent.type == "text/plain" && intent.hasExtra(Intent.EXTRA_STREAM)) {
      intent.setType("application/octet-stream")
    }
  }
`;

const EDITS: SourceEdit[] = [
  [/^import android\.os\.Bundle$/m, 'import android.content.Intent\n$&'],
  [/^ +super\.onCreate\(/m, `${BEFORE_CREATE}$&`],
  [/}\s*$/, `${ACTIVITY_METHODS}$&`],
];

/** Makes MainActivity correct a share's intent before expo-sharing sees it. */
export const withShareIntents: ConfigPlugin = (config) =>
  withMainActivity(config, (mod) => {
    editSource(mod.modResults, 'retypeSharedTextFile', EDITS);
    return mod;
  });
