import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { EncryptionSetupSheet } from '../../components/security/EncryptionSetupSheet';
import { useAccounts } from '../../hooks/useAccounts';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useEngine } from '../../hooks/useEngine';
import { RULE_KINDS, type BackupRule } from '../../services/backup/rule';
import { Button } from '../../ui/Button';
import { Chip } from '../../ui/Chip';
import { SwitchRow } from '../../ui/SettingsRow';
import { radii, spacing } from '../../ui/tokens';
import { useGridTileStyle } from '../../ui/useGridTileStyle';
import { useIsNarrow } from '../../ui/useIsNarrow';
import { createThemedStyles } from '../../ui/useTheme';
import { WelcomeLayout } from '../../ui/WelcomeLayout';
import { BackupArt } from './BackupArt';
import { getDefaultTargetPath, getRuleName, RULE_KIND_STYLES } from './rule-kinds';
import { useStartRules } from './useStartRules';

const STEP = { index: 1, count: 3 };
const STANDARD_KINDS = RULE_KINDS.filter((kind) => kind !== 'custom');

/** One rule for each source: this device's own, another device's, or else a default one. */
function useRuleChoices() {
  const { backup } = useEngine();
  const offeredRules = useStore(backup.store, (state) => state.offeredRules);
  const [drafts] = useState(() =>
    STANDARD_KINDS.map((kind) => backup.rules.createDraft(kind, getDefaultTargetPath(kind))),
  );
  const [toggles, setToggles] = useState<Record<string, boolean>>({});

  const knownRules = [...backup.rules.listRules(), ...offeredRules];
  const rules = [
    ...drafts.map((draft) => knownRules.find(({ kind }) => kind === draft.kind) ?? draft),
    ...offeredRules.filter(({ kind }) => kind === 'custom'),
  ];
  const isPreselected = (rule: BackupRule) =>
    knownRules.length > 0
      ? knownRules.includes(rule)
      : rule.kind === 'camera' || rule.kind === 'videos';
  const isSelected = (rule: BackupRule) => toggles[rule.id] ?? isPreselected(rule);
  const toggleRule = (rule: BackupRule) => setToggles({ ...toggles, [rule.id]: !isSelected(rule) });
  return { rules, isSelected, toggleRule, isResuming: offeredRules.length > 0 };
}

/** Onboarding's second step. No rule is saved, and so nothing is uploaded, until it is confirmed. */
export function BackupSetupStep({ onDone, onBack }: { onDone: () => void; onBack?: () => void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { backup, keyring, settings } = useEngine();
  const { rules, isSelected, toggleRule, isResuming } = useRuleChoices();
  const accountCount = useAccounts().length;
  const encryption = useStore(keyring.store);
  const copies = useStore(settings.store, (state) => state.copies);
  const [isEncryptionSheetOpen, setIsEncryptionSheetOpen] = useState(false);
  const sourceStyle = useGridTileStyle();
  const isNarrow = useIsNarrow();
  const startRules = useStartRules();

  const [startBackup, isStarting] = useAsyncAction(async () => {
    const deselectedRules = rules.filter(
      (rule) => !isSelected(rule) && backup.rules.getRule(rule.id),
    );
    for (const { id } of deselectedRules) await backup.removeRule(id);
    if ((await startRules(rules.filter(isSelected))) > 0) onDone();
  });

  return (
    <WelcomeLayout
      art={<BackupArt />}
      step={STEP}
      title={isResuming ? t('backup.setup.resumeTitle') : t('backup.setup.title')}
      message={isResuming ? t('backup.setup.resumeMessage') : t('backup.setup.message')}
      onBack={onBack}
    >
      <View role="group" aria-label={t('backup.rule.source')} style={styles.sources}>
        {rules.map((rule) => (
          <View key={rule.id} style={sourceStyle}>
            <Chip
              role="checkbox"
              icon={isNarrow ? undefined : RULE_KIND_STYLES[rule.kind].icon}
              label={getRuleName(rule)}
              isSelected={isSelected(rule)}
              onPress={() => toggleRule(rule)}
            />
          </View>
        ))}
      </View>
      <View style={styles.options}>
        <SwitchRow
          label={t('backup.setup.encrypt')}
          hint={t('backup.setup.encryptHint')}
          value={encryption.isEnabled}
          disabled={encryption.status !== 'none'}
          onChange={() => setIsEncryptionSheetOpen(true)}
        />
        <SwitchRow
          label={t('backup.setup.secondCopy')}
          hint={
            accountCount > 1 ? t('backup.setup.secondCopyHint') : t('backup.setup.secondCopyLater')
          }
          value={copies > 1}
          onChange={(isEnabled) => settings.update({ copies: isEnabled ? 2 : 1 })}
        />
      </View>
      <Button
        size="large"
        label={t('backup.start')}
        disabled={!rules.some(isSelected)}
        isPending={isStarting}
        onPress={startBackup}
      />
      <Button variant="ghost" label={t('common.skip')} disabled={isStarting} onPress={onDone} />
      {isEncryptionSheetOpen && (
        <EncryptionSetupSheet onClose={() => setIsEncryptionSheetOpen(false)} />
      )}
    </WelcomeLayout>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  sources: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  options: { marginBottom: spacing.sm, borderRadius: radii.card, backgroundColor: colors.page },
}));
