import { t } from 'i18next';
import { isolateText } from '../../i18n/bidi';
import type { ProviderType } from '../../ports/providers';
import type { Account } from '../../services/accounts/account';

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

/** The provider's name or, if the label already is that name, the user's name at the provider. */
export function getAccountSubtitle({ type, label, displayName }: Account): string {
  const providerName = getProviderName(type);
  return label === providerName ? isolateText(displayName) : providerName;
}
