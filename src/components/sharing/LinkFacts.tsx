import type { LucideIcon } from 'lucide-react-native';
import Clock from 'lucide-react-native/icons/clock';
import Cloud from 'lucide-react-native/icons/cloud';
import Layers from 'lucide-react-native/icons/layers';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAccount } from '../../hooks/useAccounts';
import { useEngine } from '../../hooks/useEngine';
import { useFile } from '../../hooks/useFile';
import { formatDate } from '../../i18n/format';
import type { ShareLink } from '../../services/sharing/share-link';
import { Icon } from '../../ui/Icon';
import { layoutStyles } from '../../ui/layout-styles';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/useTheme';

export function LinkFact({ icon, text }: { icon: LucideIcon; text: string }) {
  const { colors } = useTheme();
  return (
    <View style={styles.fact}>
      <Icon icon={icon} size={16} color={colors.secondary} />
      <Text variant="small" color="secondary" style={layoutStyles.shrink}>
        {text}
      </Text>
    </View>
  );
}

/** Where a link is served from, when it ends, and anything unusual about it. */
export function LinkFacts({ link }: { link: ShareLink }) {
  const { t } = useTranslation();
  const { links } = useEngine();
  const account = useAccount(link.accountId);
  const file = useFile(link.fileId);
  const expiry =
    link.expiresAt === null
      ? t('links.neverExpires')
      : t('links.expiresOn', { date: formatDate(link.expiresAt, 'dateTime') });
  return (
    <>
      {account && <LinkFact icon={Cloud} text={t('links.servedBy', { name: account.label })} />}
      <LinkFact icon={Clock} text={expiry} />
      {link.isPlainCopy && <LinkFact icon={LockOpen} text={t('links.plainCopy')} />}
      {file && file.currentVersionId !== link.versionId && (
        <LinkFact icon={Layers} text={t('links.earlierVersion')} />
      )}
      {!links.hasUrl(link.id) && <LinkFact icon={Smartphone} text={t('links.otherDevice')} />}
    </>
  );
}

const styles = StyleSheet.create({
  fact: { flexDirection: 'row', alignItems: 'center', gap: 10 },
});
