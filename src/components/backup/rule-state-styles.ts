import { t } from 'i18next';
import BatteryCharging from 'lucide-react-native/icons/battery-charging';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import Clock from 'lucide-react-native/icons/clock';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Wifi from 'lucide-react-native/icons/wifi';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { formatRelativeTime } from '../../i18n/format';

export const RULE_STATE_STYLES = {
  permissionNeeded: {
    icon: ShieldAlert,
    tone: 'warning',
    labelKey: 'backup.state.permissionNeeded',
  },
  failed: { icon: TriangleAlert, tone: 'danger', labelKey: 'backup.state.failed' },
  uploading: { icon: CloudUpload, tone: 'accent', labelKey: 'backup.state.uploading' },
  pausedAll: { icon: CirclePause, tone: 'warning', labelKey: 'backup.state.pausedAll' },
  account: { icon: CloudOff, tone: 'warning', labelKey: 'backup.state.account' },
  offline: { icon: WifiOff, tone: 'warning', labelKey: 'backup.state.offline' },
  pool: { icon: Clock, tone: 'warning', labelKey: 'backup.state.pool' },
  wifi: { icon: Wifi, tone: 'warning', labelKey: 'backup.state.wifi' },
  charging: { icon: BatteryCharging, tone: 'warning', labelKey: 'backup.state.charging' },
  scanning: { icon: RefreshCw, tone: 'accent', labelKey: 'backup.state.scanning' },
  scheduled: { icon: Clock, tone: 'accent', labelKey: 'backup.state.scheduled' },
  upToDate: { icon: CloudCheck, tone: 'success', labelKey: 'backup.state.upToDate' },
} as const;

export function formatLastSuccess(lastSuccessAt: number | null, now: number): string {
  return lastSuccessAt === null
    ? t('backup.neverComplete')
    : t('backup.lastComplete', { time: formatRelativeTime(lastSuccessAt, now) });
}
