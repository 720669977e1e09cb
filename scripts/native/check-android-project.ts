import { AndroidConfig } from 'expo/config-plugins';
import assert from 'node:assert/strict';
import path from 'node:path';
import { FILE_MANAGER_TASK } from '../../modules/tarn-files/file-manager-request';
import { ROOT_FOLDER_ID } from '../../src/services/catalog/model';
import { assertFileContains } from './assertions';

const { readAndroidManifestAsync, getMainApplicationOrThrow, getMainActivityOrThrow } =
  AndroidConfig.Manifest;

const MAIN_DIRECTORY = 'android/app/src/main';
const MODULE_DIRECTORY = 'modules/tarn-files/android/src/main';

/** Libraries add theirs later, when Gradle merges the manifests. */
const EXPECTED_PERMISSIONS = [
  'ACCESS_MEDIA_LOCATION',
  'BILLING',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_DATA_SYNC',
  'INTERNET',
  'READ_EXTERNAL_STORAGE',
  'READ_MEDIA_IMAGES',
  'READ_MEDIA_VIDEO',
  'READ_MEDIA_VISUAL_USER_SELECTED',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
  'VIBRATE',
  'WAKE_LOCK',
  'WRITE_EXTERNAL_STORAGE',
];

function readManifest(projectRoot: string, directory: string) {
  return readAndroidManifestAsync(path.join(projectRoot, directory, 'AndroidManifest.xml'));
}

export async function checkAndroidPermissions(
  projectRoot: string,
  extraNames: string[],
): Promise<void> {
  const { manifest } = await readManifest(projectRoot, MAIN_DIRECTORY);
  const permissions = (manifest['uses-permission'] ?? []).map(({ $ }) => $);
  const names = permissions
    .filter((permission) => permission['tools:node'] !== 'remove')
    .map((permission) => permission['android:name'].split('.').at(-1));
  assert.deepEqual(names.sort(), [...EXPECTED_PERMISSIONS, ...extraNames].sort());

  const photoPermission = permissions.find((permission) =>
    permission['android:name'].endsWith('READ_MEDIA_IMAGES'),
  );
  assert.equal(photoPermission?.['tools:node'], 'replace');
}

async function checkApplication(projectRoot: string, appId: string): Promise<void> {
  const manifest = await readManifest(projectRoot, MAIN_DIRECTORY);
  const application = getMainApplicationOrThrow(manifest);
  assert.equal(application.$['android:allowBackup'], 'false');
  assert.equal(
    application.$['android:dataExtractionRules'],
    '@xml/secure_store_data_extraction_rules',
  );
  assert.equal(application.$['android:supportsRtl'], 'true');
  assert.equal(application.$['android:networkSecurityConfig'], '@xml/network_security_config');
  assert.deepEqual(
    application.service?.map(({ $ }) => $['android:foregroundServiceType']),
    ['dataSync'],
  );
  assert.deepEqual(AndroidConfig.Scheme.getSchemesFromManifest(manifest).filter(Boolean), [
    'tarn',
    appId,
  ]);

  const filters = getMainActivityOrThrow(manifest)['intent-filter'] ?? [];
  const actions = filters
    .flatMap((filter) => filter.action ?? [])
    .map(({ $ }) => $['android:name']);
  for (const action of ['android.intent.action.SEND', 'android.intent.action.SEND_MULTIPLE']) {
    assert.ok(actions.includes(action), `MainActivity has no filter for ${action}`);
  }
}

function checkDocumentsProvider(projectRoot: string): void {
  const directory = path.join(projectRoot, MODULE_DIRECTORY);
  assertFileContains(directory, 'AndroidManifest.xml', [
    'android:name="expo.modules.tarnfiles.PoolDocumentsProvider"',
    'android:exported="true"',
    'android:grantUriPermissions="true"',
    'android:permission="android.permission.MANAGE_DOCUMENTS"',
    'android.content.action.DOCUMENTS_PROVIDER',
  ]);
  const sourceDirectory = path.join(directory, 'java/expo/modules/tarnfiles');
  assertFileContains(sourceDirectory, 'PoolDocumentsProvider.kt', [
    `ROOT_FOLDER_ID = "${ROOT_FOLDER_ID}"`,
  ]);
  assertFileContains(sourceDirectory, 'EngineClient.kt', [`TASK_NAME = "${FILE_MANAGER_TASK}"`]);
}

export async function checkAndroidProject(projectRoot: string, appId: string): Promise<void> {
  await checkAndroidPermissions(projectRoot, []);
  await checkApplication(projectRoot, appId);
  checkDocumentsProvider(projectRoot);
  assertFileContains(projectRoot, 'android/gradle.properties', ['AsyncStorage_db_size_in_MB=2048']);

  const directory = path.join(projectRoot, MAIN_DIRECTORY);
  const sourceDirectory = path.join(directory, 'java', ...appId.split('.'));
  assertFileContains(directory, 'res/xml/network_security_config.xml', [
    '<certificates src="user" />',
  ]);
  assertFileContains(directory, 'res/drawable-mdpi/notification_icon.png', ['PNG']);
  assertFileContains(directory, 'assets/document-page.html', ["default-src 'none'"]);
  assertFileContains(sourceDirectory, 'MainActivity.kt', [
    'dropReplayedShare(intent, savedInstanceState)',
    'retypeSharedTextFile(intent)',
  ]);
  assertFileContains(sourceDirectory, 'MainApplication.kt', ['maxRequestsPerHost']);
}
