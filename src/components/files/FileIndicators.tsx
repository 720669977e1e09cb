import type { LucideIcon } from 'lucide-react-native';
import CircleArrowDown from 'lucide-react-native/icons/circle-arrow-down';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Lock from 'lucide-react-native/icons/lock';
import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useOfflineStatus } from '../../hooks/useOfflineStatus';
import type { FileItem } from '../../services/catalog/model';
import { Icon } from '../../ui/Icon';
import type { ColorName } from '../../ui/theme';
import { useTheme } from '../../ui/useTheme';
import { CopiesBadge } from './CopiesBadge';

/** The copies badge, then the encryption, offline and star marks. Render it inside a row. */
export function FileIndicators({ file }: { file: FileItem }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const offlineStatus = useOfflineStatus(file.id);
  return (
    <>
      <CopiesBadge fileId={file.id} />
      {file.encrypted && <Indicator icon={Lock} label={t('files.encrypted')} />}
      {offlineStatus === 'available' && (
        <Indicator icon={CircleArrowDown} color="success" label={t('files.offline.available')} />
      )}
      {offlineStatus === 'pending' && (
        <Indicator icon={CircleDashed} label={t('files.offline.pending')} />
      )}
      {file.starred && (
        <Indicator icon={Star} color="warning" fill={colors.star} label={t('files.starred')} />
      )}
    </>
  );
}

interface IndicatorProps {
  icon: LucideIcon;
  label: string;
  color?: ColorName;
  fill?: string;
}

function Indicator({ icon, label, color = 'secondary', fill }: IndicatorProps) {
  const { colors } = useTheme();
  return (
    <View role="img" aria-label={label}>
      <Icon
        icon={icon}
        size={14}
        strokeWidth={fill ? 1.5 : 2.25}
        color={colors[color]}
        fill={fill}
      />
    </View>
  );
}
