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
