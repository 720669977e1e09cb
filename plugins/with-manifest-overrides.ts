import {
  AndroidConfig,
  withAndroidManifest,
  type AndroidManifest,
  type ConfigPlugin,
} from 'expo/config-plugins';

const TRANSFER_SERVICE = 'com.asterinet.react.bgactions.RNBackgroundActionsTask';
const READ_MEDIA_IMAGES = 'android.permission.READ_MEDIA_IMAGES';

interface NamedElement {
  $: { 'android:name': string };
}

function replaceElement<T extends NamedElement>(elements: T[] = [], replacement: T): T[] {
  const name = replacement.$['android:name'];
  return [...elements.filter((element) => element.$['android:name'] !== name), replacement];
}

/** react-native-background-actions declares its service without the type that Android 14 requires. */
function setTransferServiceType(androidManifest: AndroidManifest): void {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(androidManifest);
  application.service = replaceElement(application.service, {
    $: { 'android:name': TRANSFER_SERVICE, 'android:foregroundServiceType': 'dataSync' },
  });
}

/**
 * expo-screen-capture declares this permission with `maxSdkVersion="33"`. Merged into the app's
 * declaration, that limit would deny all photo access from Android 14.
 */
function removePhotoPermissionLimit({ manifest }: AndroidManifest): void {
  manifest['uses-permission'] = replaceElement(manifest['uses-permission'], {
    $: { 'android:name': READ_MEDIA_IMAGES, 'tools:node': 'replace' },
  });
}

/** Overrides entries that libraries contribute to the merged Android manifest. */
export const withManifestOverrides: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    AndroidConfig.Manifest.ensureToolsAvailable(mod.modResults);
    setTransferServiceType(mod.modResults);
    removePhotoPermissionLimit(mod.modResults);
    return mod;
  });
