import { t } from 'i18next';
import Camera from 'lucide-react-native/icons/camera';
import Download from 'lucide-react-native/icons/download';
import FileText from 'lucide-react-native/icons/file-text';
import Folder from 'lucide-react-native/icons/folder';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Video from 'lucide-react-native/icons/video';
import { isolateText } from '../../i18n/bidi';
import { joinDetails } from '../../i18n/format';
import type { BackupRule, RuleKind } from '../../services/backup/rule';

/** `tintIndex` is an index into the theme's category tints. */
export const RULE_KIND_STYLES = {
  camera: { icon: Camera, tintIndex: 0, labelKey: 'backup.kind.camera' },
  videos: { icon: Video, tintIndex: 4, labelKey: 'backup.kind.videos' },
  screenshots: { icon: Smartphone, tintIndex: 3, labelKey: 'backup.kind.screenshots' },
  messagingMedia: { icon: MessageCircle, tintIndex: 2, labelKey: 'backup.kind.messagingMedia' },
  downloads: { icon: Download, tintIndex: 5, labelKey: 'backup.kind.downloads' },
  documents: { icon: FileText, tintIndex: 1, labelKey: 'backup.kind.documents' },
  custom: { icon: Folder, tintIndex: 0, labelKey: 'backup.kind.custom' },
} as const;

export function getKindName(kind: RuleKind): string {
  return t(RULE_KIND_STYLES[kind].labelKey);
}

export function getRuleName({ kind, directoryName }: BackupRule): string {
  return kind === 'custom' && directoryName ? isolateText(directoryName) : getKindName(kind);
}

export function getDefaultTargetPath(
  kind: RuleKind,
  directoryName: string | null = null,
): string[] {
  return [t('routes.backup'), (kind === 'custom' && directoryName) || getKindName(kind)];
}

/** "Every hour · Wi-Fi only" */
export function formatSchedule(rule: BackupRule): string {
  return joinDetails(
    rule.intervalHours === 1
      ? t('backup.hourly')
      : t('backup.interval', { count: rule.intervalHours }),
    rule.wifiOnly && t('backup.rule.wifiOnly'),
    rule.chargingOnly && t('backup.rule.chargingOnly'),
    rule.deleteLocalAfter && t('backup.rule.deleteAfter'),
  );
}
