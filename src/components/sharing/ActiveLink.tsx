import Copy from 'lucide-react-native/icons/copy';
import Globe from 'lucide-react-native/icons/globe';
import Share2 from 'lucide-react-native/icons/share-2';
import Unlink from 'lucide-react-native/icons/unlink';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ShareLink } from '../../services/sharing/share-link';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { useSheet } from '../../ui/Sheet';
import { LinkFacts } from './LinkFacts';
import { useLinkActions } from './useLinkActions';
import { useSharingStyles } from './useSharingStyles';

export function ActiveLink({ link, fileName }: { link: ShareLink; fileName: string }) {
  const { t } = useTranslation();
  const styles = useSharingStyles();
  const sheet = useSheet();
  const { copyLink, sendLink, revokeLink, hasUrl } = useLinkActions(link, fileName);
  return (
    <>
      <Notice tone="success" icon={Globe} title={t('links.active')} message={t('links.audience')} />
      <View style={styles.panel}>
        <LinkFacts link={link} />
      </View>
      {hasUrl && (
        <View style={styles.buttonRow}>
          <Button icon={Copy} label={t('links.copy')} onPress={copyLink} style={styles.button} />
          <Button
            variant="secondary"
            icon={Share2}
            label={t('links.send')}
            onPress={sendLink}
            style={styles.button}
          />
        </View>
      )}
      <Button
        variant="dangerSecondary"
        icon={Unlink}
        label={t('links.revoke')}
        onPress={() => revokeLink(() => sheet.close())}
      />
    </>
  );
}
