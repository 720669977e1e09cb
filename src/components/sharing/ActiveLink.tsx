import Copy from 'lucide-react-native/icons/copy';
import Globe from 'lucide-react-native/icons/globe';
import Share2 from 'lucide-react-native/icons/share-2';
import Unlink from 'lucide-react-native/icons/unlink';
import { useTranslation } from 'react-i18next';
import type { ShareLink } from '../../services/sharing/share-link';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { Notice } from '../../ui/Notice';
import { useSheet } from '../../ui/Sheet';
import { LinkFacts } from './LinkFacts';
import { LinkPanel } from './LinkPanel';
import { useLinkActions } from './useLinkActions';

export function ActiveLink({ link, fileName }: { link: ShareLink; fileName: string }) {
  const { t } = useTranslation();
  const sheet = useSheet();
  const { copyLink, sendLink, revokeLink, hasUrl } = useLinkActions(link, fileName);
  return (
    <>
      <Notice tone="success" icon={Globe} title={t('links.active')} message={t('links.audience')} />
      <LinkPanel>
        <LinkFacts link={link} />
      </LinkPanel>
      {hasUrl && (
        <ButtonRow>
          <Button icon={Copy} label={t('links.copy')} onPress={copyLink} />
          <Button variant="secondary" icon={Share2} label={t('links.send')} onPress={sendLink} />
        </ButtonRow>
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
