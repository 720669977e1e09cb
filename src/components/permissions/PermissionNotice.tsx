import { useTranslation } from 'react-i18next';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { usePermission } from '../../hooks/usePermission';
import { Notice } from '../../ui/Notice';

const DENIED_KEYS = {
  media: ['permissions.mediaTitle', 'permissions.mediaMessage'],
  mediaLocation: ['permissions.locationTitle', 'permissions.locationMessage'],
  notifications: ['permissions.notificationsTitle', 'permissions.notificationsMessage'],
  backgroundActivity: ['permissions.backgroundTitle', 'permissions.backgroundMessage'],
  allFiles: ['permissions.allFilesTitle', 'permissions.allFilesMessage'],
} as const;

const LIMITED_KEYS = {
  ...DENIED_KEYS,
  media: ['permissions.mediaLimitedTitle', 'permissions.mediaLimitedMessage'],
  backgroundActivity: [
    'permissions.backgroundLimitedTitle',
    'permissions.backgroundLimitedMessage',
  ],
} as const;

/** Explains a denied or limited permission and links to the system settings. Otherwise null. */
export function PermissionNotice({ kind }: { kind: keyof typeof DENIED_KEYS }) {
  const { t } = useTranslation();
  const permission = usePermission(kind);
  const [openSettings] = useAsyncAction(permission.openSettings);
  const isLimited = permission.status === 'limited';
  if (!isLimited && permission.status !== 'denied') return null;

  const [titleKey, messageKey] = (isLimited ? LIMITED_KEYS : DENIED_KEYS)[kind];
  // Battery optimisation is Android's default, and only delays a run.
  const isInformational = isLimited && kind === 'backgroundActivity';
  return (
    <Notice
      tone={isInformational ? 'accent' : 'warning'}
      title={t(titleKey)}
      message={t(messageKey)}
      action={{ label: t('common.openSettings'), onPress: openSettings }}
    />
  );
}
