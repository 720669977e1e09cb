import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useAccounts } from '../../hooks/useAccounts';
import { useEngine } from '../../hooks/useEngine';
import { useFile } from '../../hooks/useFile';
import { isolateText } from '../../i18n/bidi';
import type { FileItem } from '../../services/catalog/model';
import { planLink } from '../../services/sharing/link-plan';
import { Notice } from '../../ui/Notice';
import { Sheet } from '../../ui/Sheet';
import { showSheet } from '../../ui/sheets';
import { FileThumbnail } from '../media/FileThumbnail';
import { ActiveLink } from './ActiveLink';
import { BlockedLink } from './BlockedLink';
import { NewLink } from './NewLink';

export function showShareLinkSheet(fileId: string): void {
  showSheet((onClose) => <ShareLinkSheet fileId={fileId} onClose={onClose} />);
}

function ShareLinkSheet({ fileId, onClose }: { fileId: string; onClose: () => void }) {
  const { t } = useTranslation();
  const { catalog } = useEngine();
  const file = useFile(fileId);
  return (
    <Sheet
      title={t('links.title')}
      subtitle={file && isolateText(file.name)}
      leading={file && <FileThumbnail file={file} />}
      onClose={onClose}
    >
      {file && catalog.isFileLive(file) ? (
        <LinkOptions file={file} />
      ) : (
        <Notice tone="warning" message={t('errors.fileRemoved')} />
      )}
    </Sheet>
  );
}

function LinkOptions({ file }: { file: FileItem }) {
  const { catalog, links } = useEngine();
  const accounts = useAccounts();
  const activeLink = useStore(links.store, (state) =>
    state.links.find(
      ({ versionId, isRevoking }) => versionId === file.currentVersionId && !isRevoking,
    ),
  );
  if (activeLink) return <ActiveLink link={activeLink} fileName={file.name} />;

  const plan = planLink(catalog, accounts, file);
  return plan.kind === 'direct' ? (
    <NewLink fileId={file.id} account={plan.account} />
  ) : (
    <BlockedLink file={file} plan={plan} />
  );
}
