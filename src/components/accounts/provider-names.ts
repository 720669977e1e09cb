import { t } from 'i18next';
import type { ProviderType } from '../../ports/providers';

const NAME_KEYS = {
  googleDrive: 'providers.googleDrive',
  oneDrive: 'providers.oneDrive',
  dropbox: 'providers.dropbox',
  telegram: 'providers.telegram',
  s3: 'providers.s3',
  webdav: 'providers.webdav',
} as const;

export function getProviderName(type: ProviderType): string {
  return t(NAME_KEYS[type]);
}
