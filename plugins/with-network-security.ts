import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  type ConfigPlugin,
} from 'expo/config-plugins';
import { writeProjectFile } from './project-files';

/** The hosted providers never need plain HTTP or a user-installed certificate authority. */
const PROVIDER_DOMAINS = [
  'googleapis.com',
  'microsoft.com',
  'microsoftonline.com',
  'dropboxapi.com',
  'telegram.org',
];

const NETWORK_SECURITY_CONFIG = `<?xml version="1.0" encoding="utf-8"?>
<network-security-config>
  <base-config cleartextTrafficPermitted="true">
    <trust-anchors>
      <certificates src="system" />
      <certificates src="user" />
    </trust-anchors>
  </base-config>
  <domain-config cleartextTrafficPermitted="false">
${PROVIDER_DOMAINS.map((domain) => `    <domain includeSubdomains="true">${domain}</domain>`).join('\n')}
    <trust-anchors>
      <certificates src="system" />
    </trust-anchors>
  </domain-config>
</network-security-config>
`;

/** Lets Android reach a self-hosted server. The app asks for consent before it uses plain HTTP. */
export const withNetworkSecurity: ConfigPlugin = (config) => {
  const configWithResource = withDangerousMod(config, [
    'android',
    (mod) => {
      writeProjectFile(
        mod.modRequest,
        'app/src/main/res/xml/network_security_config.xml',
        NETWORK_SECURITY_CONFIG,
      );
      return mod;
    },
  ]);
  return withAndroidManifest(configWithResource, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:networkSecurityConfig'] = '@xml/network_security_config';
    return mod;
  });
};
