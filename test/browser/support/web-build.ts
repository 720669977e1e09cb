import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { PROJECT_DIRECTORY, spawnExpo } from '../../../dev/expo-cli';
import { writeVendorFiles } from '../../../dev/vendor-files';

export const WEB_BUILD_DIRECTORY = path.join(PROJECT_DIRECTORY, 'build/web');
const SOURCE_HASH_FILE = path.join(WEB_BUILD_DIRECTORY, 'source-hash.txt');
const SOURCE_PATHS = [
  'adapters',
  'assets',
  'dev',
  'plugins',
  'src',
  'test/fakes',
  'package-lock.json',
];

/** Skips generated directories: dev/.data, dev/.expo and dev/public/vendor. */
function listSourceFiles(sourcePath: string): string[] {
  if (!existsSync(sourcePath)) return [];
  if (!statSync(sourcePath).isDirectory()) return [sourcePath];
  return readdirSync(sourcePath)
    .filter((name) => !name.startsWith('.') && name !== 'vendor')
    .flatMap((name) => listSourceFiles(path.join(sourcePath, name)));
}

function hashSources(): string {
  const hash = createHash('sha1');
  for (const sourcePath of SOURCE_PATHS) {
    for (const file of listSourceFiles(path.join(PROJECT_DIRECTORY, sourcePath))) {
      hash.update(file).update(readFileSync(file));
    }
  }
  return hash.digest('hex');
}

/** Playwright's global setup. Exports the dev entry unless the last export is up to date. */
export default async function exportWebBuild(): Promise<void> {
  const sourceHash = hashSources();
  if (existsSync(SOURCE_HASH_FILE) && readFileSync(SOURCE_HASH_FILE, 'utf8') === sourceHash) return;
  await writeVendorFiles();
  // Without minification the export is faster and stack traces stay readable.
  const args = ['--platform', 'web', '--no-minify', '--output-dir', WEB_BUILD_DIRECTORY];
  const [exitCode] = await once(spawnExpo(['export', ...args]), 'exit');
  if (exitCode !== 0) throw new Error(`expo export exited with code ${exitCode}`);
  writeFileSync(SOURCE_HASH_FILE, sourceHash);
}
