import FileDown from 'lucide-react-native/icons/file-down';
import FileUp from 'lucide-react-native/icons/file-up';
import Merge from 'lucide-react-native/icons/merge';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useEngine } from '../../hooks/useEngine';
import { isEngineError } from '../../services/common/errors';
import { exportIndex } from '../../services/pool-index/export-index';
import { importIndex } from '../../services/pool-index/import-index';
import type { OtherPool } from '../../services/pool-index/pool-selection';
import { SettingsGroup } from '../../ui/SettingsGroup';
import { SettingsRow } from '../../ui/SettingsRow';
import { showToast } from '../../ui/toast';
import { promptForPassword } from '../security/password-prompts';
import { formatAccountNames, promptOtherPool } from './pool-dialogs';

export function IndexSettings() {
  const { t } = useTranslation();
  const engine = useEngine();
  const { files, pickers, sharing } = engine.ports;
  const { poolId, otherPools } = useStore(engine.poolIndex.store);

  async function importFile(uri: string, password?: string) {
    const { fileCount } = await importIndex(engine, uri, password);
    showToast(t('fileList.imported', { count: fileCount }));
  }

  const [shareExport, isExporting] = useAsyncAction(async () => {
    const { uri, mime } = await exportIndex(engine);
    await sharing.shareFile(uri, mime);
  });
  const [pickAndImport, isImporting] = useAsyncAction(async () => {
    const [file] = await pickers.pickFiles({ multiple: false });
    if (!file) return;
    try {
      await importFile(file.uri);
    } catch (error) {
      if (!isEngineError(error, 'passwordNeeded')) throw error;
      await promptForPassword({
        title: t('poolPrompts.password.title'),
        message: t('fileList.passwordMessage'),
        confirmLabel: t('fileList.importAction'),
        onSubmit: (password) => importFile(file.uri, password),
      });
    } finally {
      if (file.isCopy) await files.deleteEntry(file.uri);
    }
  });
  const [offerMerge, isMerging] = useAsyncAction((pool: OtherPool) =>
    promptOtherPool(engine, pool),
  );

  return (
    <SettingsGroup title={t('fileList.title')} hint={t('fileList.hint')}>
      <SettingsRow
        icon={FileUp}
        label={t('fileList.export')}
        hint={t('fileList.exportHint')}
        disabled={poolId === null}
        isPending={isExporting}
        onPress={shareExport}
      />
      <SettingsRow
        icon={FileDown}
        label={t('fileList.import')}
        hint={t('fileList.importHint')}
        isPending={isImporting}
        onPress={pickAndImport}
      />
      {otherPools.map((pool) => (
        <SettingsRow
          key={pool.poolId}
          icon={Merge}
          label={t('poolPrompts.other.row')}
          hint={t('poolPrompts.other.rowHint', {
            names: formatAccountNames(engine, pool.accountIds),
          })}
          isPending={isMerging}
          onPress={() => offerMerge(pool)}
        />
      ))}
    </SettingsGroup>
  );
}
