import { useTranslation } from 'react-i18next';
import { useEngine } from '../../hooks/useEngine';
import { useShowError } from '../../hooks/useShowError';
import { ChipStrip } from '../../ui/Chip';
import { LocalCopiesReview } from './LocalCopiesReview';
import { useLocalCopies } from './useLocalCopies';

const MIN_AGE_DAYS_OPTIONS = [0, 30, 90, 365];

export function LocalCopiesScreen() {
  const { t } = useTranslation();
  const { cleanup } = useEngine();
  const showError = useShowError();
  const { copies, progress, minAgeDays } = useLocalCopies();
  const options = MIN_AGE_DAYS_OPTIONS.map((days) => ({
    value: days,
    label: days === 0 ? t('cleanup.local.anyAge') : t('cleanup.local.olderThan', { count: days }),
  }));
  return (
    <LocalCopiesReview
      title={t('cleanup.local.title')}
      copies={progress !== null && copies.length === 0 ? undefined : copies}
      filter={
        <ChipStrip
          label={t('cleanup.local.age')}
          options={options}
          value={minAgeDays}
          onChange={(days) => cleanup.settings.update({ minAgeDays: days }).catch(showError)}
        />
      }
      onRefresh={() => cleanup.searchDevice()}
    />
  );
}
