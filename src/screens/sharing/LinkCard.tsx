import Copy from 'lucide-react-native/icons/copy';
import File from 'lucide-react-native/icons/file';
import Unlink from 'lucide-react-native/icons/unlink';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FileName } from '../../components/files/FileName';
import { FileThumbnail } from '../../components/media/FileThumbnail';
import { LinkFacts } from '../../components/sharing/LinkFacts';
import { useLinkActions } from '../../components/sharing/useLinkActions';
import { useAccount } from '../../hooks/useAccounts';
import { useEngine } from '../../hooks/useEngine';
import { useFile } from '../../hooks/useFile';
import { formatDate } from '../../i18n/format';
import type { ShareLink } from '../../services/sharing/share-link';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { Card } from '../../ui/Card';
import { Hint } from '../../ui/Hint';
import { IconTile } from '../../ui/IconTile';
import { Notice } from '../../ui/Notice';
import { layoutStyles } from '../../ui/layout-styles';
import { spacing } from '../../ui/tokens';

export function LinkCard({ link }: { link: ShareLink }) {
  const { t } = useTranslation();
  const file = useFile(link.fileId);
  const name = file?.name ?? t('links.deletedFile');
  const { hasUrl, copyLink, revokeLink, isRevocationRunning } = useLinkActions(link, name);
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        {file ? <FileThumbnail file={file} /> : <IconTile icon={File} tone="neutral" />}
        <View style={layoutStyles.rowText}>
          <FileName name={name} />
          <Hint text={t('links.createdOn', { date: formatDate(link.createdAt) })} />
        </View>
      </View>
      {link.isRevoking && !isRevocationRunning ? (
        <PendingRevocationNotice accountId={link.accountId} />
      ) : (
        <>
          <View style={styles.facts}>
            <LinkFacts link={link} />
          </View>
          <ButtonRow>
            {hasUrl && (
              <Button
                variant="secondary"
                size="small"
                icon={Copy}
                label={t('links.copy')}
                accessibilityLabel={t('links.copyFor', { name })}
                disabled={link.isRevoking}
                onPress={copyLink}
              />
            )}
            <Button
              variant="dangerSecondary"
              size="small"
              icon={Unlink}
              label={t('links.revoke')}
              accessibilityLabel={t('links.revokeFor', { name })}
              isPending={link.isRevoking}
              onPress={revokeLink}
            />
          </ButtonRow>
        </>
      )}
    </Card>
  );
}

function PendingRevocationNotice({ accountId }: { accountId: string }) {
  const { t } = useTranslation();
  const { accounts } = useEngine();
  // `useAccount` omits a disconnected account, which the notice must still name.
  const account = useAccount(accountId) ?? accounts.getAccount(accountId);
  const message =
    account?.status === 'removed' || account?.status === 'needsReauth'
      ? t('links.revokeNeedsSignIn', { name: account.label })
      : t('links.revokePending');
  return <Notice tone="warning" title={t('links.revokingTitle')} message={message} />;
}

const styles = StyleSheet.create({
  card: {
    gap: 14,
    marginHorizontal: spacing.list,
    marginVertical: spacing.sm,
    padding: spacing.lg,
  },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  facts: { gap: 6 },
});
