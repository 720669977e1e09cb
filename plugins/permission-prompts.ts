import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';

const LOCALES_DIRECTORY = path.join(__dirname, '../src/i18n/locales');

const localeSchema = z.object({
  permissionPrompts: z.object({
    readPhotos: z.string(),
    savePhotos: z.string(),
    faceId: z.string(),
    localNetwork: z.string(),
  }),
});

export function listLanguages(): string[] {
  return readdirSync(LOCALES_DIRECTORY)
    .filter((name) => !name.startsWith('.'))
    .map((name) => path.basename(name, '.json'));
}

/** Returns the texts of the iOS permission prompts, by Info.plist key. */
export function readPermissionPrompts(language: string): Record<string, string> {
  const json = readFileSync(path.join(LOCALES_DIRECTORY, `${language}.json`), 'utf8');
  const { permissionPrompts } = localeSchema.parse(JSON.parse(json));
  return {
    NSPhotoLibraryUsageDescription: permissionPrompts.readPhotos,
    NSPhotoLibraryAddUsageDescription: permissionPrompts.savePhotos,
    NSFaceIDUsageDescription: permissionPrompts.faceId,
    NSLocalNetworkUsageDescription: permissionPrompts.localNetwork,
  };
}

/** iOS names Chinese by its script. */
export function toIosLanguage(language: string): string {
  return language === 'zh' ? 'zh-Hans' : language;
}

/** Returns the `locales` field of the app config. */
export function createIosLocales() {
  const entries = listLanguages().map((language) => {
    // Expo writes each text between double quotes without escaping it.
    const escapedPrompts = Object.entries(readPermissionPrompts(language)).map(
      ([key, text]) => [key, text.replace(/["\\]/g, '\\$&')] as const,
    );
    return [toIosLanguage(language), { ios: Object.fromEntries(escapedPrompts) }] as const;
  });
  return Object.fromEntries(entries);
}
