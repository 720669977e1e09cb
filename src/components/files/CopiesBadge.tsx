import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { useReplicaStatus } from '../../hooks/useReplicaStatus';
import { formatRatio } from '../../i18n/format';
import { Badge } from '../../ui/Badge';

export function CopiesBadge({ fileId }: { fileId: string }) {
  const { t } = useTranslation();
  const status = useReplicaStatus(fileId);
  if (!status) return null;
  const { heldCopies, requiredCopies } = status;
  const isComplete = heldCopies === requiredCopies;
  const incompleteTone = heldCopies === 0 ? 'danger' : 'warning';
  return (
    <Badge
      label={formatRatio(heldCopies, requiredCopies)}
      accessibilityLabel={t('files.heldCopies', { heldCopies, count: requiredCopies })}
      tone={isComplete ? 'success' : incompleteTone}
      icon={isComplete ? undefined : TriangleAlert}
    />
  );
}
