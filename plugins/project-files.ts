import type { ModProps } from 'expo/config-plugins';
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

/** `relativePath` starts at the generated `android` or `ios` directory. */
export function writeProjectFile(
  request: Pick<ModProps, 'platformProjectRoot'>,
  relativePath: string,
  content: string,
): void {
  const filePath = path.join(request.platformProjectRoot, relativePath);
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(filePath, content);
}

export type SourceEdit = [pattern: RegExp, replacement: string];

/**
 * Applies `edits` unless the file already contains `marker`. Throws when a pattern is absent, so
 * that a change in Expo's project template cannot drop an edit unnoticed.
 */
export function editSource(
  file: { path: string; contents: string },
  marker: string,
  edits: SourceEdit[],
): void {
  if (file.contents.includes(marker)) return;
  for (const [pattern, replacement] of edits) {
    if (!pattern.test(file.contents)) throw new Error(`${file.path} does not match ${pattern}`);
    file.contents = file.contents.replace(pattern, replacement);
  }
}
