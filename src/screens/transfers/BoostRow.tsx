import Zap from 'lucide-react-native/icons/zap';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useEngine } from '../../hooks/useEngine';
import { MAX_PARALLEL_PARTS } from '../../services/settings/pool-settings';
import { SwitchRow } from '../../ui/SettingsRow';

export function BoostRow() {
  const { t } = useTranslation();
  const { settings } = useEngine();
  const isBoosted = useStore(settings.store, (state) => state.boost);
  return (
    <SwitchRow
      icon={Zap}
      tone="warning"
      label={t('transfers.boost.label')}
      hint={t('transfers.boost.hint', { count: MAX_PARALLEL_PARTS })}
      value={isBoosted}
      onChange={(boost) => settings.update({ boost })}
    />
  );
}
