import Cloud from 'lucide-react-native/icons/cloud';
import Globe from 'lucide-react-native/icons/globe';
import Link from 'lucide-react-native/icons/link';
import Unlink from 'lucide-react-native/icons/unlink';
import { useTranslation } from 'react-i18next';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useEngine } from '../../hooks/useEngine';
import type { Account } from '../../services/accounts/account';
import { Button } from '../../ui/Button';
import { LinkFact } from './LinkFacts';
import { LinkPanel } from './LinkPanel';

export function NewLink({ fileId, account }: { fileId: string; account: Account }) {
  const { t } = useTranslation();
  const { links } = useEngine();
  const [createLink, isCreating] = useAsyncAction(() => links.createLink(fileId));
  return (
    <>
      <LinkPanel>
        <LinkFact icon={Globe} text={t('links.audience')} />
        <LinkFact icon={Cloud} text={t('links.servedBy', { name: account.label })} />
        <LinkFact icon={Unlink} text={t('links.revocable')} />
      </LinkPanel>
      <Button icon={Link} label={t('links.create')} isPending={isCreating} onPress={createLink} />
    </>
  );
}
