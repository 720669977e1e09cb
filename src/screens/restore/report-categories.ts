import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CopyCheck from 'lucide-react-native/icons/copy-check';
import Download from 'lucide-react-native/icons/download';
import PencilLine from 'lucide-react-native/icons/pencil-line';

export const REPORT_CATEGORIES = ['saved', 'skipped', 'renamed', 'failed'] as const;

export type ReportCategory = (typeof REPORT_CATEGORIES)[number];

export const CATEGORY_STYLES = {
  saved: { labelKey: 'restore.report.saved', icon: Download, tone: 'success' },
  skipped: { labelKey: 'restore.report.skipped', icon: CopyCheck, tone: 'accent' },
  renamed: { labelKey: 'restore.report.renamed', icon: PencilLine, tone: 'warning' },
  failed: { labelKey: 'restore.report.failed', icon: CircleAlert, tone: 'danger' },
} as const;
