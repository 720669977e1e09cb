import plist from '@expo/plist';
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { createIosLocales, readPermissionPrompts } from '../../plugins/permission-prompts';
import { assertFileContains } from './assertions';

export function checkIosProject(projectRoot: string, appId: string): void {
  const directory = path.join(projectRoot, 'ios');
  const readPlist = (relativePath: string) =>
    plist.parse(readFileSync(path.join(directory, relativePath), 'utf8'));

  const info = readPlist('Tarn/Info.plist');
  assert.equal(info.CFBundleDisplayName, 'Tarn');
  assert.deepEqual(info.CFBundleURLTypes[0].CFBundleURLSchemes, ['tarn', appId]);
  assert.equal(info.UIFileSharingEnabled, true);
  assert.equal(info.LSSupportsOpeningDocumentsInPlace, true);
  assert.equal(info.NSAppTransportSecurity.NSAllowsLocalNetworking, true);
  assert.equal(info.ExpoLocalization_supportsRTL, true);
  assert.ok(info.UIBackgroundModes.includes('processing'), 'UIBackgroundModes lacks processing');
  assert.ok(info.UIApplicationSceneManifest, 'Info.plist lacks UIApplicationSceneManifest');

  const prompts = Object.entries(info).filter(([key]) => key.endsWith('UsageDescription'));
  assert.deepEqual(Object.fromEntries(prompts), readPermissionPrompts('en'));
  for (const [language, { ios }] of Object.entries(createIosLocales())) {
    assertFileContains(
      directory,
      `Tarn/Supporting/${language}.lproj/InfoPlist.strings`,
      Object.values(ios),
    );
  }

  assert.deepEqual(
    { ...readPlist('Tarn/Tarn.entitlements') },
    { 'com.apple.security.application-groups': [`group.${appId}`] },
  );
  assert.equal(readPlist('expo-sharing-extension/Info.plist').MainTargetUrlScheme, 'tarn');
  assertFileContains(directory, 'Tarn/AppDelegate.swift', [
    'ExpoReactNativeFactoryProvider',
    'initializeReactHost',
    'httpMaximumConnectionsPerHost',
  ]);
  // Xcode 27 refuses some pods' own deployment targets. react-native-quick-crypto raises them all.
  assertFileContains(directory, 'Podfile', ['IPHONEOS_DEPLOYMENT_TARGET']);
  assertFileContains(directory, 'document-page.html', ["default-src 'none'"]);
  assertFileContains(directory, 'Tarn.xcodeproj/project.pbxproj', [
    'document-page.html in Resources',
  ]);
}
