import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { MIB } from '../../src/utils/bytes';
import { PROJECT_ROOT, runExpo } from './run-expo';

const PLATFORMS = ['android', 'ios'];
const PROVIDER_DIRECTORIES = ['google-drive', 'onedrive', 'dropbox', 'telegram', 's3', 'webdav'];

const BUILD_SETTINGS = {
  EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID: 'check-google-client-id',
  EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: 'check-google-client-id',
  EXPO_PUBLIC_ONEDRIVE_CLIENT_ID: 'check-onedrive-client-id',
  EXPO_PUBLIC_DROPBOX_CLIENT_ID: 'check-dropbox-client-id',
  EXPO_PUBLIC_TELEGRAM_API_ID: '1',
  EXPO_PUBLIC_TELEGRAM_API_HASH: 'check-telegram-api-hash',
};

function readJson(...segments: string[]) {
  return JSON.parse(readFileSync(path.join(...segments), 'utf8'));
}

function checkBundle(outputDirectory: string, platform: string): void {
  const bundlePath: string = readJson(outputDirectory, 'metadata.json').fileMetadata[platform]
    .bundle;
  const bundle = readFileSync(path.join(outputDirectory, bundlePath));
  const sourceMap: { sources: string[] } = readJson(outputDirectory, `${bundlePath}.map`);
  const sources = sourceMap.sources.map((source) => source.replace(PROJECT_ROOT, ''));

  const expectedSources = [
    '/index.ts',
    '/src/App.tsx',
    '/adapters/storage/telegram/mtproto/client.ts',
    ...PROVIDER_DIRECTORIES.map((name) => `/adapters/storage/${name}/descriptor.ts`),
  ];
  for (const source of expectedSources) {
    assert.ok(sources.includes(source), `The ${platform} bundle lacks ${source}`);
  }
  for (const [name, value] of Object.entries(BUILD_SETTINGS)) {
    assert.ok(bundle.includes(value), `The ${platform} bundle lacks the value of ${name}`);
  }
  const devSources = sources.filter((source) => /^\/(dev|test|bench)\//.test(source));
  assert.deepEqual(devSources, [], `The ${platform} bundle contains ${devSources.join(', ')}`);

  console.log(
    `${platform} bundle: ${sources.length} modules, ${(bundle.length / MIB).toFixed(1)} MiB, none from dev/ or test/`,
  );
}

export function checkBundles(temporaryDirectory: string): void {
  const outputDirectory = path.join(temporaryDirectory, 'bundles');
  const args = ['export', '--source-maps', '--output-dir', outputDirectory];
  for (const platform of PLATFORMS) args.push('--platform', platform);
  // The Hermes compiler has no build for Linux on Arm.
  if (process.platform === 'linux' && process.arch === 'arm64') args.push('--no-bytecode');
  // Metro caches inlined settings in TMPDIR, from where these values must not reach a real build.
  runExpo(PROJECT_ROOT, args, { ...BUILD_SETTINGS, TMPDIR: temporaryDirectory });
  for (const platform of PLATFORMS) checkBundle(outputDirectory, platform);
}
