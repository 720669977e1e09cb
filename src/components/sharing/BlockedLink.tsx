import CloudOff from 'lucide-react-native/icons/cloud-off';
import File from 'lucide-react-native/icons/file';
import Link from 'lucide-react-native/icons/link';
import Lock from 'lucide-react-native/icons/lock';
import Puzzle from 'lucide-react-native/icons/puzzle';
import Share2 from 'lucide-react-native/icons/share-2';
import Unlink from 'lucide-react-native/icons/unlink';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { FileItem } from '../../services/catalog/model';
import type { BlockedLinkPlan } from '../../services/sharing/link-plan';
import { Button } from '../../ui/Button';
import { Hint } from '../../ui/Hint';
import { Notice } from '../../ui/Notice';
import { ProgressBar } from '../../ui/ProgressBar';
import { useSheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { useFileActions } from '../files/useFileActions';
import { LinkPanel } from './LinkPanel';
import { usePlainCopyLink } from './usePlainCopyLink';

const OBSTACLES = {
  empty: { icon: File, title: 'links.blocked.emptyTitle', message: 'links.blocked.emptyMessage' },
  encrypted: {
    icon: Lock,
    title: 'links.blocked.encryptedTitle',
    message: 'links.blocked.encryptedMessage',
  },
  split: { icon: Puzzle, title: 'links.blocked.splitTitle', message: 'links.blocked.splitMessage' },
  providerWithoutLinks: {
    icon: Unlink,
    title: 'links.blocked.providerTitle',
    message: 'links.blocked.providerMessage',
  },
  accountUnavailable: {
    icon: CloudOff,
    title: 'links.blocked.unavailableTitle',
    message: 'links.blocked.unavailableMessage',
  },
} as const;

/** Says why the stored file cannot be linked to, and offers the alternatives. */
export function BlockedLink({ file, plan }: { file: FileItem; plan: BlockedLinkPlan }) {
  const { t } = useTranslation();
  const sheet = useSheet();
  const { shareFile } = useFileActions();
  const { progress, startCopy, cancelCopy } = usePlainCopyLink(file);
  const { icon, title, message } = OBSTACLES[plan.obstacle];
  const { copyAccount } = plan;

  if (progress !== null) {
    return (
      <>
        <LinkPanel>
          <Text variant="row">{t('links.consent.progress')}</Text>
          <ProgressBar label={t('links.consent.progress')} progress={progress || null} />
          <Hint text={t('links.consent.progressHint')} />
        </LinkPanel>
        <Button variant="secondary" label={t('common.cancel')} onPress={cancelCopy} />
      </>
    );
  }

  return (
    <>
      <Notice icon={icon} title={t(title)} message={t(message)} style={styles.notice} />
      <Button
        icon={Share2}
        label={t('links.blocked.shareFile')}
        onPress={() => sheet.close(() => shareFile(file))}
      />
      {copyAccount && (
        <Button
          variant="secondary"
          icon={Link}
          label={t('links.consent.offer')}
          onPress={() => startCopy(copyAccount)}
        />
      )}
      {!copyAccount && plan.obstacle !== 'empty' && (
        <Text variant="detail" color="secondary" isCentered>
          {t('links.blocked.noCopyAccount', { sizeBytes: file.sizeBytes })}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({ notice: { marginBottom: spacing.sm } });
