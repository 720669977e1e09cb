import FileSearch from 'lucide-react-native/icons/file-search';
import ScanText from 'lucide-react-native/icons/scan-text';
import { useTranslation } from 'react-i18next';
import { useEngine } from '../../hooks/useEngine';
import { usePreferences, useUpdatePreferences } from '../../hooks/usePreferences';
import { isConsentRequired } from '../../services/search/recognition/recognizer-gate';
import { SettingsGroup } from '../../ui/SettingsGroup';
import { SwitchRow } from '../../ui/SettingsRow';
import { RecognitionStatus } from './RecognitionStatus';

export function SearchSettings() {
  const { t } = useTranslation();
  const engine = useEngine();
  const updatePreferences = useUpdatePreferences();
  const isEnabled = usePreferences((preferences) => preferences.textRecognitionEnabled);
  const consent = usePreferences((preferences) => preferences.imageRecognitionConsent);
  const setConsent = (isGranted: boolean) =>
    updatePreferences({ imageRecognitionConsent: isGranted ? 'granted' : 'declined' });
  return (
    <SettingsGroup title={t('common.search')}>
      <SwitchRow
        icon={FileSearch}
        label={t('search.recognition.label')}
        hint={t('search.recognition.hint')}
        value={isEnabled}
        onChange={(textRecognitionEnabled) => updatePreferences({ textRecognitionEnabled })}
      />
      {isEnabled && isConsentRequired(engine) && (
        <SwitchRow
          icon={ScanText}
          label={t('search.recognition.imagesLabel')}
          hint={t('search.recognition.imagesHint')}
          value={consent === 'granted'}
          onChange={setConsent}
        />
      )}
      {isEnabled && <RecognitionStatus />}
    </SettingsGroup>
  );
}
