import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { copyFileSync, mkdirSync, symlinkSync } from 'node:fs';
import path from 'node:path';
import { checkAndroidPermissions, checkAndroidProject } from './check-android-project';
import { checkIosProject } from './check-ios-project';
import { PROJECT_ROOT, runExpo } from './run-expo';

const APP_ID = 'com.example.check';

/** Prebuild writes into the project and edits package.json, so it runs on a copy. */
function copyProject(projectRoot: string): void {
  mkdirSync(projectRoot);
  for (const name of ['app.config.ts', 'package.json']) {
    copyFileSync(path.join(PROJECT_ROOT, name), path.join(projectRoot, name));
  }
  for (const name of ['assets', 'modules', 'node_modules', 'plugins']) {
    symlinkSync(path.join(PROJECT_ROOT, name), path.join(projectRoot, name), 'junction');
  }
}

function runPrebuild(
  projectRoot: string,
  { hasAllFilesAccess }: { hasAllFilesAccess: boolean },
): void {
  runExpo(projectRoot, ['prebuild', '--no-install', '--clean'], {
    TARN_APP_ID: APP_ID,
    EXPO_PUBLIC_ALL_FILES_ACCESS: String(hasAllFilesAccess),
  });
}

function checkModuleIsLinked(platform: 'android' | 'apple'): void {
  const args = [
    require.resolve('expo/bin/autolinking'),
    'resolve',
    '--platform',
    platform,
    '--json',
  ];
  const output = execFileSync(process.execPath, args, { cwd: PROJECT_ROOT, encoding: 'utf8' });
  assert.ok(
    output.includes('TarnFilesModule'),
    `Autolinking omits modules/tarn-files on ${platform}`,
  );
}

export async function checkProjects(temporaryDirectory: string): Promise<void> {
  const projectRoot = path.join(temporaryDirectory, 'project');
  copyProject(projectRoot);

  runPrebuild(projectRoot, { hasAllFilesAccess: false });
  await checkAndroidProject(projectRoot, APP_ID);
  checkIosProject(projectRoot, APP_ID);

  runPrebuild(projectRoot, { hasAllFilesAccess: true });
  await checkAndroidPermissions(projectRoot, ['MANAGE_EXTERNAL_STORAGE']);

  checkModuleIsLinked('android');
  checkModuleIsLinked('apple');
  console.log('The generated Android and iOS projects have the expected settings');
}
