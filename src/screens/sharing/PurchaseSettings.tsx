import BadgeCheck from 'lucide-react-native/icons/badge-check';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useEngine } from '../../hooks/useEngine';
import { usePreferences } from '../../hooks/usePreferences';
import { useViews } from '../../ui/useViews';
import type { PurchaseResult } from '../../ports/billing';
import type { RestoreResult } from '../../services/purchase/purchase';
import { SettingsGroup } from '../../ui/SettingsGroup';
import { SettingsRow } from '../../ui/SettingsRow';
import { showToast } from '../../ui/toast';

const RESULT_TOASTS = {
  purchased: { key: 'purchase.purchased', tone: 'success' },
  cancelled: { key: 'purchase.cancelled', tone: 'accent' },
  pending: { key: 'purchase.pending', tone: 'warning' },
  failed: { key: 'purchase.failed', tone: 'danger' },
  restored: { key: 'purchase.restored', tone: 'success' },
  notFound: { key: 'purchase.notFound', tone: 'accent' },
  unreachable: { key: 'purchase.unreachable', tone: 'danger' },
} as const;

export function PurchaseSettings() {
  const { t } = useTranslation();
  const { purchase, ports } = useEngine();
  const { AdBanner } = useViews();
  const isAdFree = usePreferences((preferences) => preferences.adFree);

  function showResult(result: PurchaseResult | RestoreResult) {
    const { key, tone } = RESULT_TOASTS[result];
    showToast(t(key), { tone });
  }

  const [buyUpgrade, isBuying] = useAsyncAction(() => purchase.buyUpgrade().then(showResult));
  const [restoreUpgrade, isRestoring] = useAsyncAction(() =>
    purchase.restoreUpgrade().then(showResult),
  );

  if (!AdBanner || !ports.billing) return null;
  if (isAdFree) {
    return (
      <SettingsGroup title={t('purchase.title')}>
        <SettingsRow
          icon={BadgeCheck}
          tone="success"
          label={t('purchase.adFree')}
          hint={t('purchase.adFreeHint')}
        />
      </SettingsGroup>
    );
  }
  return (
    <SettingsGroup title={t('purchase.title')}>
      <SettingsRow
        icon={Sparkles}
        label={t('purchase.removeAds')}
        hint={t('purchase.removeAdsHint')}
        isPending={isBuying}
        disabled={isRestoring}
        onPress={buyUpgrade}
      />
      <SettingsRow
        icon={RotateCcw}
        label={t('purchase.restore')}
        isPending={isRestoring}
        disabled={isBuying}
        onPress={restoreUpgrade}
      />
    </SettingsGroup>
  );
}
