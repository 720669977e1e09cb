import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useEngine } from '../../hooks/useEngine';
import { formatList } from '../../i18n/format';
import { Button } from '../../ui/Button';
import { OfferCard } from './OfferCard';
import { getRuleName } from './rule-kinds';
import { useStartRules } from './useStartRules';

/** Offers the rules of the user's other devices. Renders nothing if there are none. */
export function ResumeRulesCard() {
  const { t } = useTranslation();
  const { backup } = useEngine();
  const offeredRules = useStore(backup.store, (state) => state.offeredRules);
  const [startRules, isStarting] = useAsyncAction(useStartRules());
  const [dismissRules] = useAsyncAction(() => backup.rules.dismissOfferedRules());
  if (offeredRules.length === 0) return null;

  return (
    <OfferCard
      icon={RotateCcw}
      tone="accent"
      title={t('backup.resume.title')}
      message={t('backup.resume.message', { names: formatList(offeredRules.map(getRuleName)) })}
    >
      <Button
        label={t('backup.resume.confirm')}
        isPending={isStarting}
        onPress={() => startRules(offeredRules)}
      />
      <Button variant="ghost" label={t('backup.resume.dismiss')} onPress={dismissRules} />
    </OfferCard>
  );
}
