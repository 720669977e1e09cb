import { hash } from 'node:crypto';
import { chown, mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import {
  createWebDavDescriptor,
  WEBDAV_SEGMENT_BYTES,
} from '../../adapters/storage/webdav/descriptor';
import { describeStorageContract } from '../contract/storage-contract';
import { nativeCrypto } from '../contract/storage-fixture';
import { startServerProcess } from './server-process';

const USERNAME = 'tarn';
const PASSWORD = 'pässword:1';
const REALM = 'dav';
const NOBODY_ID = 65534;
const APACHE_MODULES =
  'mpm_event dav dav_fs auth_basic auth_digest authn_core authn_file authz_core authz_user'.split(
    ' ',
  );
const APACHE_USER_RECORDS = {
  Basic: `${USERNAME}:{SHA}${hash('sha1', PASSWORD, 'base64')}`,
  Digest: `${USERNAME}:${REALM}:${hash('md5', `${USERNAME}:${REALM}:${PASSWORD}`)}`,
};

function formatApacheConfig(directory: string, address: string, authType: string) {
  return `
    ${APACHE_MODULES.map((name) => `LoadModule ${name}_module /usr/lib/apache2/modules/mod_${name}.so`).join('\n')}
    ServerName localhost
    Listen ${address}
    User "#${NOBODY_ID}"
    Group "#${NOBODY_ID}"
    DefaultRuntimeDir "${directory}"
    PidFile "${directory}/apache.pid"
    ErrorLog "${directory}/error.log"
    DavLockDB "${directory}/locks"
    DocumentRoot "${directory}/data"
    <Directory "${directory}/data">
      Dav On
      AuthType ${authType}
      AuthName ${REALM}
      AuthUserFile "${directory}/users"
      Require valid-user
    </Directory>`;
}

function startApache(authType: 'Basic' | 'Digest') {
  return startServerProcess({
    command: 'apache2',
    packageName: "Debian's apache2-bin",
    async configure({ directory, address }) {
      const configPath = join(directory, 'apache.conf');
      await writeFile(configPath, formatApacheConfig(directory, address, authType));
      await writeFile(join(directory, 'users'), `${APACHE_USER_RECORDS[authType]}\n`);
      await mkdir(join(directory, 'data'));
      // Only when started as root does Apache switch to the configured user.
      if (process.getuid?.() === 0) {
        await chown(directory, NOBODY_ID, NOBODY_ID);
        await chown(join(directory, 'data'), NOBODY_ID, NOBODY_ID);
      }
      return {
        // NO_DETACH gives Apache its own process group, which it signals when it stops.
        args: ['-d', directory, '-f', configPath, '-D', 'NO_DETACH'],
        // Debian leaves /usr/sbin off the PATH of users other than root.
        env: { PATH: `${process.env.PATH}:/usr/sbin` },
      };
    },
  });
}

function startRclone() {
  return startServerProcess({
    command: 'rclone',
    packageName: 'rclone from Debian or conda-forge',
    configure: async ({ directory, address }) => ({
      args: ['serve', 'webdav', directory, '--addr', address, '--config', ''],
      env: { RCLONE_USER: USERNAME, RCLONE_PASS: PASSWORD },
    }),
  });
}

const SERVERS = {
  'Apache mod_dav with Basic authentication': () => startApache('Basic'),
  'Apache mod_dav with Digest authentication': () => startApache('Digest'),
  'rclone serve webdav': startRclone,
};

for (const [name, startServer] of Object.entries(SERVERS)) {
  describeStorageContract(
    name,
    async () => {
      const { origin, close } = await startServer();
      const credentials = { url: origin, username: USERNAME, password: PASSWORD };
      const descriptor = createWebDavDescriptor({ fetch, crypto: nativeCrypto });
      return {
        close,
        openConnection: () => descriptor.openConnection(credentials, async () => {}),
      };
    },
    { pieceBytes: WEBDAV_SEGMENT_BYTES, faults: [] },
  );
}
