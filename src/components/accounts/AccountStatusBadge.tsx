import { useTranslation } from 'react-i18next';
import type { Account } from '../../services/accounts/account';
import { Badge } from '../../ui/Badge';

const STATUS_BADGES = {
  ok: { labelKey: 'accountStatus.ok', tone: 'success' },
  needsReauth: { labelKey: 'accountStatus.needsReauth', tone: 'danger' },
  unreachable: { labelKey: 'accountStatus.unreachable', tone: 'warning' },
  full: { labelKey: 'accountStatus.full', tone: 'warning' },
  removed: { labelKey: 'accountStatus.removed', tone: 'neutral' },
  notSignedIn: { labelKey: 'accountStatus.notSignedIn', tone: 'warning' },
  throttled: { labelKey: 'accountStatus.throttled', tone: 'warning' },
  uploadsOff: { labelKey: 'accountStatus.uploadsOff', tone: 'neutral' },
} as const;

function selectBadge({ status, isSignedIn, isThrottled, acceptsUploads }: Account) {
  if (status === 'needsReauth' && !isSignedIn) return STATUS_BADGES.notSignedIn;
  if (status === 'ok' && isThrottled) return STATUS_BADGES.throttled;
  if (status === 'ok' && !acceptsUploads) return STATUS_BADGES.uploadsOff;
  return STATUS_BADGES[status];
}

export function AccountStatusBadge({ account }: { account: Account }) {
  const { t } = useTranslation();
  const { labelKey, tone } = selectBadge(account);
  return <Badge label={t(labelKey)} tone={tone} />;
}
