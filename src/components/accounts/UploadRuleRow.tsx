import ChartPie from 'lucide-react-native/icons/chart-pie';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Repeat from 'lucide-react-native/icons/repeat';
import Route from 'lucide-react-native/icons/route';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useEngine } from '../../hooks/useEngine';
import { UPLOAD_RULES } from '../../services/settings/pool-settings';
import { OptionSheet } from '../../ui/OptionSheet';
import { SettingsRow } from '../../ui/SettingsRow';
import { showSheet } from '../../ui/sheets';

const RULE_OPTIONS = {
  mostFree: {
    icon: ChartPie,
    labelKey: 'transfers.settings.mostFree',
    hintKey: 'transfers.settings.mostFreeHint',
  },
  roundRobin: {
    icon: Repeat,
    labelKey: 'transfers.settings.roundRobin',
    hintKey: 'transfers.settings.roundRobinHint',
  },
  customOrder: {
    icon: ListOrdered,
    labelKey: 'transfers.settings.customOrder',
    hintKey: 'transfers.settings.customOrderHint',
  },
} as const;

export function UploadRuleRow() {
  const { t } = useTranslation();
  const { settings } = useEngine();
  const currentRule = useStore(settings.store, (state) => state.uploadRule);
  const options = UPLOAD_RULES.map((value) => {
    const { icon, labelKey, hintKey } = RULE_OPTIONS[value];
    return { value, icon, label: t(labelKey), hint: t(hintKey) };
  });

  function showRuleSheet() {
    showSheet((onClose) => (
      <OptionSheet
        title={t('transfers.settings.rule')}
        subtitle={t('transfers.settings.ruleHint')}
        options={options}
        value={currentRule}
        onChange={(uploadRule) => settings.update({ uploadRule })}
        onClose={onClose}
      />
    ));
  }

  return (
    <SettingsRow
      icon={Route}
      label={t('transfers.settings.rule')}
      value={t(RULE_OPTIONS[currentRule].labelKey)}
      onPress={showRuleSheet}
    />
  );
}
