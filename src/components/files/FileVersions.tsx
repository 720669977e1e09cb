import { useTranslation } from 'react-i18next';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useEngine } from '../../hooks/useEngine';
import { formatBytes, formatDate, joinDetails } from '../../i18n/format';
import type { FileItem, Version } from '../../services/catalog/model';
import { MAX_VERSION_COUNT, restoreVersion } from '../../services/catalog/versions';
import { Badge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { SettingsGroup } from '../../ui/SettingsGroup';
import { SettingsRow } from '../../ui/SettingsRow';
import { showToast } from '../../ui/toast';

export function FileVersions({ file, versions }: { file: FileItem; versions: Version[] }) {
  const { t } = useTranslation();
  return (
    <SettingsGroup
      title={t('files.versions.title')}
      hint={t('files.versions.hint', { count: MAX_VERSION_COUNT })}
    >
      {versions.map((version) => (
        <VersionRow key={version.id} file={file} version={version} />
      ))}
    </SettingsGroup>
  );
}

function VersionRow({ file, version }: { file: FileItem; version: Version }) {
  const { t } = useTranslation();
  const { catalog } = useEngine();
  const date = formatDate(version.createdAt, 'dateTime');
  const time = formatDate(version.createdAt, 'time');
  const [makeCurrent] = useAsyncAction(() => {
    restoreVersion(catalog, file.id, version.id);
    showToast(t('files.versions.restored'));
  });
  const trailing =
    version.id === file.currentVersionId ? (
      <Badge tone="accent" label={t('files.versions.current')} />
    ) : (
      <Button
        variant="secondary"
        size="small"
        label={t('common.restore')}
        accessibilityLabel={t('files.versions.restoreLabel', { date })}
        onPress={makeCurrent}
      />
    );
  return (
    <SettingsRow
      label={formatDate(version.createdAt)}
      hint={joinDetails(
        time,
        formatBytes(version.sizeBytes),
        version.keyId && t('files.encrypted'),
      )}
      trailing={trailing}
    />
  );
}
