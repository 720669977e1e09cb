import { z } from 'zod';
import type { KeyValueStore } from '../../ports/key-value';
import { createPersistedStore, type PersistedStore } from '../common/persisted-store';

const preferencesSchema = z.object({
  themeMode: z.enum(['system', 'light', 'dark']).catch('system'),
  accent: z.enum(['blue', 'violet', 'teal', 'green', 'amber', 'rose']).catch('blue'),
  trueBlack: z.boolean().catch(false),
  /** Null follows the device's language. */
  language: z.string().nullable().catch(null),
  sortField: z.enum(['name', 'date', 'size', 'type']).catch('name'),
  sortDescending: z.boolean().catch(false),
  viewMode: z.enum(['list', 'grid']).catch('list'),
  onboardingCompleted: z.boolean().catch(false),
  notificationPromptShown: z.boolean().catch(false),
  lockEnabled: z.boolean().catch(false),
  adFree: z.boolean().catch(false),
  fileManagerEnabled: z.boolean().catch(false),
  /**
   * The directories in the iOS Files app. They are named once, in the language then in use, because
   * queued uploads and other apps hold paths inside them.
   */
  sharedDirectoryNames: z.object({ inbox: z.string(), offline: z.string() }).nullable().catch(null),
  textRecognitionEnabled: z.boolean().catch(true),
  /** Whether Android's image recogniser, which reports its use to Google, may run. */
  imageRecognitionConsent: z.enum(['unasked', 'granted', 'declined']).catch('unasked'),
});

/** Settings that belong to this device. `PoolSettings` travel with the pool. */
export type Preferences = z.infer<typeof preferencesSchema>;

/** The lock may have been enabled, so corruption must not disable it. */
const CORRUPTION_FALLBACK = { lockEnabled: true, onboardingCompleted: true };

export function createPreferences(keyValue: KeyValueStore): PersistedStore<Preferences> {
  return createPersistedStore(keyValue, 'preferences', preferencesSchema, CORRUPTION_FALLBACK);
}
