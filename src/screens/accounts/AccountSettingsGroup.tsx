import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Gauge from 'lucide-react-native/icons/gauge';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useEngine } from '../../hooks/useEngine';
import { formatBytes } from '../../i18n/format';
import type { Account } from '../../services/accounts/account';
import type { AccountSettings } from '../../services/accounts/accounts';
import {
  cleanText,
  MAX_LABEL_LENGTH,
  parseQuota,
  parseSize,
} from '../../services/accounts/parse-input';
import { EngineError } from '../../services/common/errors';
import { showPromptDialog } from '../../ui/dialogs';
import type { PromptOptions } from '../../ui/PromptDialog';
import { SettingsGroup } from '../../ui/SettingsGroup';
import { SettingsRow, SwitchRow } from '../../ui/SettingsRow';
import { GIB, MIB } from '../../utils/bytes';

/** Has no grouping and at most two decimals, so that `parseSize` finds it unambiguous. */
function formatEditableSize(sizeBytes: number | null, unitBytes: number): string {
  return sizeBytes === null ? '' : String(Number((sizeBytes / unitBytes).toFixed(2)));
}

function parseLabel(text: string): string {
  const label = cleanText(text);
  if (label === '') throw new EngineError('fieldRequired');
  return label;
}

export function AccountSettingsGroup({ account }: { account: Account }) {
  const { t } = useTranslation();
  const { accounts, migration } = useEngine();
  const isMigrating = useStore(
    migration.saved,
    (saved) => saved.migration?.accountId === account.id,
  );

  /** The dialog shows any error that `parseText` throws. */
  function editSetting(
    options: Omit<PromptOptions, 'confirmLabel'>,
    parseText: (text: string) => Partial<AccountSettings>,
  ) {
    void showPromptDialog({
      ...options,
      confirmLabel: t('common.save'),
      validate(text) {
        accounts.updateAccount(account.id, parseText(text));
        return null;
      },
    });
  }

  function editLabel() {
    editSetting(
      {
        title: t('accounts.detail.renameTitle'),
        label: t('accounts.detail.name'),
        initialValue: account.label,
        fieldProps: { maxLength: MAX_LABEL_LENGTH },
      },
      (text) => ({ label: parseLabel(text) }),
    );
  }

  function editQuota() {
    editSetting(
      {
        title: t('accounts.detail.quota'),
        message: t('accounts.detail.quotaMessage'),
        label: t('accounts.detail.size'),
        initialValue: formatEditableSize(account.manualQuotaBytes, GIB),
        fieldProps: { inputMode: 'decimal', suffix: t('accounts.units.gigabytes') },
      },
      (text) => ({ manualQuotaBytes: parseQuota(text) }),
    );
  }

  function editKeepFreeBytes() {
    editSetting(
      {
        title: t('accounts.detail.keepFree'),
        message: t('accounts.detail.keepFreeMessage'),
        label: t('accounts.detail.size'),
        initialValue: formatEditableSize(account.keepFreeBytes, MIB),
        fieldProps: { inputMode: 'decimal', suffix: t('accounts.units.megabytes') },
      },
      (text) => ({ keepFreeBytes: parseSize(text, MIB) ?? 0 }),
    );
  }

  return (
    <SettingsGroup title={t('routes.settings')}>
      <SettingsRow icon={Pencil} label={t('common.rename')} onPress={editLabel} />
      <SwitchRow
        icon={CloudUpload}
        label={t('accounts.detail.acceptsUploads')}
        hint={t('accounts.detail.acceptsUploadsHint')}
        value={account.acceptsUploads}
        disabled={isMigrating}
        onChange={(acceptsUploads) => accounts.updateAccount(account.id, { acceptsUploads })}
      />
      <SettingsRow
        icon={Gauge}
        label={t('accounts.detail.quota')}
        value={
          account.manualQuotaBytes === null
            ? t('accounts.detail.quotaNone')
            : formatBytes(account.manualQuotaBytes)
        }
        onPress={editQuota}
      />
      {account.quotaBytes !== null && (
        <SettingsRow
          icon={HardDrive}
          label={t('accounts.detail.keepFree')}
          value={formatBytes(account.keepFreeBytes)}
          onPress={editKeepFreeBytes}
        />
      )}
    </SettingsGroup>
  );
}
