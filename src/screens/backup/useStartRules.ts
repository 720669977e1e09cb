import { useEngine } from '../../hooks/useEngine';
import { usePermission } from '../../hooks/usePermission';
import { needsAllFilesAccess, type BackupRule } from '../../services/backup/rule';
import { chooseSource } from './choose-source';

/**
 * Returns a function that asks for the directories and permissions that rules need, saves the rules
 * and resolves to how many it saved. A rule whose permission is denied is saved too, and says so.
 */
export function useStartRules(): (drafts: readonly BackupRule[]) => Promise<number> {
  const { ports, backup } = useEngine();
  const media = usePermission('media');
  const mediaLocation = usePermission('mediaLocation');
  const allFiles = usePermission('allFiles');
  const notifications = usePermission('notifications');

  async function requestPermissions(rules: BackupRule[]) {
    const needsMedia = rules.some(({ directoryUri }) => directoryUri === null);
    const isMediaDenied = needsMedia && (await media.requestPermission()) === 'denied';
    // Photos in a granted directory also lose their location without it.
    if (!isMediaDenied) await mediaLocation.requestPermission();
    if (rules.some((rule) => needsAllFilesAccess(ports, rule))) await allFiles.requestPermission();
    if (notifications.status === 'undetermined') await notifications.requestPermission();
  }

  return async function startRules(drafts) {
    const rules: BackupRule[] = [];
    for (const draft of drafts) {
      const rule = await chooseSource(ports, draft);
      if (rule) rules.push(rule);
    }
    if (rules.length > 0) await requestPermissions(rules);
    for (const rule of rules) await backup.saveRule(rule);
    return rules.length;
  };
}
