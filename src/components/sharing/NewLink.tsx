import Cloud from 'lucide-react-native/icons/cloud';
import Globe from 'lucide-react-native/icons/globe';
import Link from 'lucide-react-native/icons/link';
import Unlink from 'lucide-react-native/icons/unlink';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useEngine } from '../../hooks/useEngine';
import type { Account } from '../../services/accounts/account';
import { Button } from '../../ui/Button';
import { LinkFact } from './LinkFacts';
import { useSharingStyles } from './useSharingStyles';

export function NewLink({ fileId, account }: { fileId: string; account: Account }) {
  const { t } = useTranslation();
  const { links } = useEngine();
  const styles = useSharingStyles();
  const [createLink, isCreating] = useAsyncAction(() => links.createLink(fileId));
  return (
    <>
      <View style={styles.panel}>
        <LinkFact icon={Globe} text={t('links.audience')} />
        <LinkFact icon={Cloud} text={t('links.servedBy', { name: account.label })} />
        <LinkFact icon={Unlink} text={t('links.revocable')} />
      </View>
      <Button icon={Link} label={t('links.create')} isPending={isCreating} onPress={createLink} />
    </>
  );
}
