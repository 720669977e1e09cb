import BatteryCharging from 'lucide-react-native/icons/battery-charging';
import Clock from 'lucide-react-native/icons/clock';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Trash from 'lucide-react-native/icons/trash';
import Wifi from 'lucide-react-native/icons/wifi';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { shallow } from 'zustand/shallow';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useEngine } from '../../hooks/useEngine';
import type { ScreenProps } from '../../navigation/routes';
import { MAX_INTERVAL_HOURS, RULE_KINDS, type BackupRule } from '../../services/backup/rule';
import type { Rules } from '../../services/backup/rules';
import { Button } from '../../ui/Button';
import { showConfirmDialog } from '../../ui/dialogs';
import { Header } from '../../ui/Header';
import { Screen } from '../../ui/Screen';
import { SettingsGroup } from '../../ui/SettingsGroup';
import { StepperRow, SwitchRow } from '../../ui/SettingsRow';
import { getDefaultTargetPath, getRuleName } from './rule-kinds';
import { RuleLocationFields } from './RuleLocationFields';
import { useStartRules } from './useStartRules';

const INTERVAL_STEPS = Array.from({ length: MAX_INTERVAL_HOURS }, (_, index) => index + 1);

function createInitialState(rules: Rules, ruleId: string | undefined) {
  const savedRule = ruleId === undefined ? undefined : rules.getRule(ruleId);
  if (savedRule) return { initialRule: savedRule, kinds: [], isNew: false };
  const kinds = RULE_KINDS.filter(
    (kind) => kind === 'custom' || !rules.listRules().some((rule) => rule.kind === kind),
  );
  const [kind = 'custom'] = kinds;
  return { initialRule: rules.createDraft(kind, getDefaultTargetPath(kind)), kinds, isNew: true };
}

export function BackupRuleScreen({ route, navigation }: ScreenProps<'BackupRule'>) {
  const { t } = useTranslation();
  const { backup, settings, ports } = useEngine();
  const startRules = useStartRules();
  const [{ initialRule, kinds, isNew }] = useState(() =>
    createInitialState(backup.rules, route.params?.ruleId),
  );
  const [rule, setRule] = useState(initialRule);
  const updateRule = (patch: Partial<BackupRule>) =>
    setRule((current) => ({ ...current, ...patch }));
  const disableGuard = useDiscardGuard(!shallow(rule, initialRule));
  const needsPrompt = rule.directoryUri === null && ports.mediaLibrary.deletionNeedsPrompt;

  function closeScreen() {
    disableGuard();
    navigation.goBack();
  }

  const [saveRule, isSaving] = useAsyncAction(async () => {
    if (!isNew) await backup.saveRule(rule);
    else if ((await startRules([rule])) === 0) return;
    closeScreen();
  });

  const [removeRule, isRemoving] = useAsyncAction(async () => {
    const isConfirmed = await showConfirmDialog({
      icon: Trash,
      title: t('backup.rule.removeTitle', { name: getRuleName(rule) }),
      message: t('backup.rule.removeMessage'),
      confirmLabel: t('common.remove'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await backup.removeRule(rule.id);
    closeScreen();
  });

  const [setDeleteLocalAfter] = useAsyncAction(async (isEnabled: boolean) => {
    const hasSingleCopy = settings.store.getState().copies === 1;
    const deleteLocalAfter =
      isEnabled &&
      (await showConfirmDialog({
        icon: Sparkles,
        tone: 'warning',
        title: t('backup.rule.deleteAfterTitle'),
        message: hasSingleCopy
          ? t('backup.rule.deleteAfterSingleCopy')
          : t('backup.rule.deleteAfterMessage'),
        confirmLabel: t('backup.rule.deleteAfterConfirm'),
      }));
    updateRule({ deleteLocalAfter });
  });

  return (
    <Screen
      header={<Header title={isNew ? t('backup.rule.newTitle') : getRuleName(initialRule)} />}
      footer={
        <Button
          label={isNew ? t('backup.start') : t('common.save')}
          isPending={isSaving}
          onPress={saveRule}
        />
      }
    >
      <RuleLocationFields rule={rule} kinds={kinds} onChange={setRule} />
      <SettingsGroup title={t('backup.rule.when')} hint={t('backup.rule.whenHint')}>
        <StepperRow
          icon={Clock}
          label={t('backup.rule.interval')}
          steps={INTERVAL_STEPS}
          value={rule.intervalHours}
          formatValue={(hours) => t('backup.rule.hours', { hours })}
          onChange={(intervalHours) => updateRule({ intervalHours })}
        />
        <SwitchRow
          icon={Wifi}
          label={t('backup.rule.wifiOnly')}
          hint={t('backup.rule.wifiOnlyHint')}
          value={rule.wifiOnly}
          onChange={(wifiOnly) => updateRule({ wifiOnly })}
        />
        <SwitchRow
          icon={BatteryCharging}
          tone="success"
          label={t('backup.rule.chargingOnly')}
          hint={t('backup.rule.chargingOnlyHint')}
          value={rule.chargingOnly}
          onChange={(chargingOnly) => updateRule({ chargingOnly })}
        />
      </SettingsGroup>
      <SettingsGroup
        title={t('backup.rule.afterwards')}
        hint={rule.deleteLocalAfter && needsPrompt ? t('backup.rule.deleteAfterPrompt') : undefined}
      >
        <SwitchRow
          icon={Sparkles}
          tone="warning"
          label={t('backup.rule.deleteAfter')}
          hint={t('backup.rule.deleteAfterHint')}
          value={rule.deleteLocalAfter}
          onChange={setDeleteLocalAfter}
        />
      </SettingsGroup>
      {!isNew && (
        <Button
          variant="dangerSecondary"
          icon={Trash}
          label={t('backup.rule.remove')}
          isPending={isRemoving}
          onPress={removeRule}
        />
      )}
    </Screen>
  );
}
