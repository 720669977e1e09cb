import { t } from 'i18next';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import type { Ports } from '../../ports';
import { getRuleSource, type BackupRule } from '../../services/backup/rule';
import { showConfirmDialog } from '../../ui/dialogs';
import { getRuleName } from './rule-kinds';

function getPickerExplanation({ system }: Ports, { kind }: BackupRule): string {
  if (kind === 'messagingMedia') return t('backup.picker.messagingBarred');
  if (kind === 'downloads' && system.platform === 'android')
    return t('backup.picker.downloadsBarred');
  return t('backup.picker.message');
}

/** Resolves to null if the user cancels. */
export async function pickRuleDirectory(
  { pickers }: Ports,
  rule: BackupRule,
): Promise<BackupRule | null> {
  const startAt = (['messagingMedia', 'downloads', 'documents'] as const).find(
    (kind) => kind === rule.kind,
  );
  const directory = await pickers.pickDirectory(startAt);
  return directory && { ...rule, directoryUri: directory.uri, directoryName: directory.name };
}

/** Returns `rule` with a source on this device, asking for a directory if it needs one. */
export async function chooseSource(ports: Ports, rule: BackupRule): Promise<BackupRule | null> {
  if (getRuleSource(ports, rule)) return rule;
  const directoryUri = ports.system.downloadsDirectoryUri;
  if (
    rule.kind === 'downloads' &&
    directoryUri &&
    (await ports.permissions.getStatus('allFiles')) !== 'unavailable'
  ) {
    return { ...rule, directoryUri, directoryName: null };
  }

  const needsExplanation = rule.kind !== 'custom' || rule.directoryName !== null;
  const shouldPick =
    !needsExplanation ||
    (await showConfirmDialog({
      icon: FolderOpen,
      title: t('backup.picker.title', { name: getRuleName(rule) }),
      message: getPickerExplanation(ports, rule),
      confirmLabel: t('backup.picker.confirm'),
    }));
  return shouldPick ? pickRuleDirectory(ports, rule) : null;
}
