import { useTranslation } from 'react-i18next';
import { PermissionNotice } from '../../components/permissions/PermissionNotice';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useEngine } from '../../hooks/useEngine';
import { usePermission } from '../../hooks/usePermission';
import { needsAllFilesAccess, type BackupRule } from '../../services/backup/rule';
import { Notice } from '../../ui/Notice';
import { useStartRules } from './useStartRules';

/** A notice for each permission that keeps `rules` from reading their sources whole. */
export function BackupPermissions({ rules }: { rules: BackupRule[] }) {
  const { t } = useTranslation();
  const { ports } = useEngine();
  const [startRules] = useAsyncAction(useStartRules());
  const mediaStatus = usePermission('media').status;
  const allFilesStatus = usePermission('allFiles').status;
  const needsMedia = rules.some(({ directoryUri }) => directoryUri === null);
  const needsAllFiles = rules.some((rule) => needsAllFilesAccess(ports, rule));
  // The system resets the permissions of an app that has not been opened for months.
  const canPrompt =
    (needsMedia && mediaStatus === 'undetermined') ||
    (needsAllFiles && allFilesStatus === 'undetermined');
  const canReadMedia = mediaStatus === 'granted' || mediaStatus === 'limited';

  return (
    <>
      {canPrompt && (
        <Notice
          tone="warning"
          message={t('backup.accessNeeded')}
          action={{ label: t('permissions.allow'), onPress: () => startRules(rules) }}
        />
      )}
      {needsMedia && <PermissionNotice kind="media" />}
      {(canReadMedia || !needsMedia) && <PermissionNotice kind="mediaLocation" />}
      {needsAllFiles && <PermissionNotice kind="allFiles" />}
    </>
  );
}
