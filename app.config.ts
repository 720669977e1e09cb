// Expo compiles only this file. tsx lets it import the TypeScript plugins.
import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';
import {
  createIosLocales,
  listLanguages,
  readPermissionPrompts,
  toIosLanguage,
} from './plugins/permission-prompts';
import { withAsyncStorageSize } from './plugins/with-async-storage-size';
import { withBackgroundLaunch } from './plugins/with-background-launch';
import { withDocumentPage } from './plugins/with-document-page';
import { withHttpClient } from './plugins/with-http-client';
import { withManifestOverrides } from './plugins/with-manifest-overrides';
import { withNetworkSecurity } from './plugins/with-network-security';
import { withShareIntents } from './plugins/with-share-intents';
import { withoutPushEntitlement } from './plugins/without-push-entitlement';

const APP_ID = process.env.TARN_APP_ID || 'com.example.tarn';
const BUILD_NUMBER = process.env.TARN_BUILD_NUMBER || '1';
const HAS_ALL_FILES_ACCESS = process.env.EXPO_PUBLIC_ALL_FILES_ACCESS === 'true';

const BRAND_COLOR = '#1D5BDB';
const MAX_SHARED_ITEM_COUNT = 1000;

const baseConfig: ExpoConfig = {
  name: 'Tarn',
  slug: 'tarn',
  // expo-sharing's plugin accepts only a single scheme here.
  scheme: 'tarn',
  version,
  platforms: ['android', 'ios'],
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  locales: createIosLocales(),
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: BUILD_NUMBER,
    supportsTablet: true,
    infoPlist: readPermissionPrompts('en'),
  },
  android: {
    package: APP_ID,
    versionCode: Number(BUILD_NUMBER),
    // Google's sign-in redirects to the app id. On iOS, Expo registers that scheme by default.
    scheme: APP_ID,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: BRAND_COLOR },
    allowBackup: false,
    permissions: [
      'android.permission.FOREGROUND_SERVICE',
      'android.permission.FOREGROUND_SERVICE_DATA_SYNC',
      'android.permission.WAKE_LOCK',
      ...(HAS_ALL_FILES_ACCESS ? ['android.permission.MANAGE_EXTERNAL_STORAGE'] : []),
    ],
    blockedPermissions: [
      'android.permission.READ_MEDIA_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'com.google.android.c2dm.permission.RECEIVE',
      'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
    ],
  },
  plugins: [
    'expo-background-task',
    // Built with Xcode 27, an app without the scene life cycle crashes at launch.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    ['expo-file-system', { enableFileSharing: true, supportsOpeningDocumentsInPlace: true }],
    'expo-iap',
    'expo-local-authentication',
    [
      'expo-localization',
      {
        supportsRTL: true,
        supportedLocales: { android: listLanguages(), ios: listLanguages().map(toIosLanguage) },
      },
    ],
    [
      'expo-media-library',
      {
        isAccessMediaLocationEnabled: true,
        granularPermissions: ['photo', 'video'],
        preventAutomaticLimitedAccessAlert: true,
      },
    ],
    ['expo-navigation-bar', { enforceContrast: false }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: BRAND_COLOR }],
    'expo-secure-store',
    [
      'expo-sharing',
      {
        android: { enabled: true, singleShareMimeTypes: ['*/*'], multipleShareMimeTypes: ['*/*'] },
        ios: {
          enabled: true,
          appGroupId: `group.${APP_ID}`,
          extensionBundleIdentifier: `${APP_ID}.share`,
          activationRule: {
            supportsFileWithMaxCount: MAX_SHARED_ITEM_COUNT,
            supportsImageWithMaxCount: MAX_SHARED_ITEM_COUNT,
            supportsMovieWithMaxCount: MAX_SHARED_ITEM_COUNT,
          },
        },
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 160,
        backgroundColor: '#F7F8FC',
        dark: { image: './assets/splash-icon.png', backgroundColor: '#0D0F1A' },
      },
    ],
    'react-native-quick-crypto',
  ],
};

const localPlugins = [
  withAsyncStorageSize,
  withBackgroundLaunch,
  withDocumentPage,
  withHttpClient,
  withManifestOverrides,
  withNetworkSecurity,
  withShareIntents,
  withoutPushEntitlement,
];

export default localPlugins.reduce((config, applyPlugin) => applyPlugin(config), baseConfig);
