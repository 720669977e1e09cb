import FolderInput from 'lucide-react-native/icons/folder-input';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatFolderPath } from '../../components/files/folder-text';
import { FolderPicker } from '../../components/files/FolderPicker';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useEngine } from '../../hooks/useEngine';
import { isolateText } from '../../i18n/bidi';
import { getRuleSource, type BackupRule, type RuleKind } from '../../services/backup/rule';
import { OptionSheet } from '../../ui/OptionSheet';
import { SettingsGroup } from '../../ui/SettingsGroup';
import { SettingsRow } from '../../ui/SettingsRow';
import { chooseSource, pickRuleDirectory } from './choose-source';
import { getDefaultTargetPath, getKindName, RULE_KIND_STYLES } from './rule-kinds';

interface RuleLocationFieldsProps {
  rule: BackupRule;
  /** The sources to choose from. Empty for a saved rule, whose kind is fixed. */
  kinds: RuleKind[];
  onChange(rule: BackupRule): void;
}

/** Where a rule reads from, and where it stores. */
export function RuleLocationFields({ rule, kinds, onChange }: RuleLocationFieldsProps) {
  const { t } = useTranslation();
  const { ports, catalog } = useEngine();
  const [openSheet, setOpenSheet] = useState<'kind' | 'target' | null>(null);
  const { kind, directoryName, targetFolderId, targetPath } = rule;
  const liveTargetId =
    targetFolderId && catalog.isFolderWritable(targetFolderId) ? targetFolderId : undefined;

  /** Deletion is allowed for one source at a time, and a default target follows the source. */
  function changeSource(next: BackupRule | null) {
    if (!next) return;
    const defaultPath = getDefaultTargetPath(next.kind, next.directoryName);
    onChange({
      ...next,
      deleteLocalAfter: false,
      targetPath: targetFolderId ? targetPath : defaultPath,
    });
  }
  const [changeKind] = useAsyncAction(async (nextKind: RuleKind) =>
    changeSource(
      await chooseSource(ports, {
        ...rule,
        kind: nextKind,
        directoryUri: null,
        directoryName: null,
      }),
    ),
  );
  const [changeDirectory] = useAsyncAction(async () =>
    changeSource(await (directoryName ? pickRuleDirectory : chooseSource)(ports, rule)),
  );

  function changeTarget(folderId: string) {
    const path = catalog.tree.getPath(folderId).slice(1);
    onChange({ ...rule, targetFolderId: folderId, targetPath: path.map(({ name }) => name) });
  }

  return (
    <>
      <SettingsGroup title={t('backup.rule.whatAndWhere')}>
        <SettingsRow
          icon={RULE_KIND_STYLES[kind].icon}
          label={t('backup.rule.source')}
          hint={getKindName(kind)}
          onPress={kinds.length > 0 ? () => setOpenSheet('kind') : undefined}
        />
        {(directoryName !== null || !getRuleSource(ports, rule)) && (
          <SettingsRow
            icon={FolderOpen}
            label={t('backup.rule.directory')}
            hint={directoryName ? isolateText(directoryName) : t('backup.picker.confirm')}
            onPress={changeDirectory}
          />
        )}
        <SettingsRow
          icon={FolderInput}
          label={t('backup.rule.target')}
          hint={
            liveTargetId
              ? formatFolderPath(catalog, liveTargetId)
              : [t('routes.files'), ...targetPath.map(isolateText)].join(' › ')
          }
          onPress={() => setOpenSheet('target')}
        />
      </SettingsGroup>
      {openSheet === 'kind' && (
        <OptionSheet
          title={t('backup.rule.source')}
          options={kinds.map((value) => ({
            value,
            label: getKindName(value),
            icon: RULE_KIND_STYLES[value].icon,
          }))}
          value={kind}
          onChange={changeKind}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'target' && (
        <FolderPicker
          title={t('backup.rule.target')}
          confirmLabel={t('backup.rule.targetConfirm')}
          initialFolderId={liveTargetId}
          onPick={changeTarget}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </>
  );
}
