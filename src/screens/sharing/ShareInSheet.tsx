import Cloud from 'lucide-react-native/icons/cloud';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useHasAccounts } from '../../hooks/useAccounts';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useEngine } from '../../hooks/useEngine';
import { useIsLocked } from '../../hooks/useIsLocked';
import { usePreferences } from '../../hooks/usePreferences';
import { useUpload } from '../../hooks/useUpload';
import { formatBytes, formatList, joinDetails } from '../../i18n/format';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useCurrentRoute } from '../../navigation/useCurrentRoute';
import type { PickedFile } from '../../ports/sharing';
import { ROOT_FOLDER_ID } from '../../services/catalog/model';
import { Button } from '../../ui/Button';
import { showConfirmDialog } from '../../ui/dialogs';
import { Logo } from '../../ui/Logo';
import { Notice } from '../../ui/Notice';
import { Sheet, type SheetHandle } from '../../ui/Sheet';
import { sumSizes } from '../../utils/bytes';
import { ShareDestination } from './ShareDestination';
import { SharedFileList } from './SharedFileList';

type Choice = 'upload' | 'addAccount' | 'discard' | 'postpone';

/** Open whenever a share is pending, so a choice that is cancelled brings it back. */
export function ShareInSheet() {
  const { t } = useTranslation();
  const { catalog, pendingShares } = useEngine();
  const navigation = useAppNavigation();
  const { uploadFiles } = useUpload();
  const { files, failedNames } = useStore(pendingShares.store);
  const isLocked = useIsLocked();
  const hasAccounts = useHasAccounts();
  const isOnboarding = usePreferences((preferences) => !preferences.onboardingCompleted);
  const isAddingAccount = useCurrentRoute()?.name === 'AddAccount';
  const sheetRef = useRef<SheetHandle>(null);
  const choiceRef = useRef<Choice>(null);
  const [postponedFiles, setPostponedFiles] = useState<PickedFile[]>();
  const [chosenFolderId, setChosenFolderId] = useState(ROOT_FOLDER_ID);
  const folderId = catalog.isFolderWritable(chosenFolderId) ? chosenFolderId : ROOT_FOLDER_ID;
  const needsAccount = !hasAccounts && files.length > 0;

  function confirmDiscard(): Promise<boolean> {
    return showConfirmDialog({
      icon: Trash,
      title: t('shareIn.discardTitle', { count: files.length }),
      message: t('shareIn.discardMessage'),
      confirmLabel: t('common.discard'),
      cancelLabel: t('shareIn.keep'),
      isDestructive: true,
    });
  }

  const [applyChoice, isApplying] = useAsyncAction(async () => {
    const choice = choiceRef.current ?? (needsAccount ? 'postpone' : 'discard');
    choiceRef.current = null;
    if (choice === 'upload') {
      if (await uploadFiles(files, folderId)) await pendingShares.releaseFiles(files);
    } else if (choice === 'discard') {
      if (files.length === 0 || (await confirmDiscard())) await pendingShares.discardFiles(files);
    } else {
      setPostponedFiles(files);
      if (choice === 'addAccount') navigation.navigate('AddAccount');
    }
  });

  function closeWithChoice(choice: Choice) {
    choiceRef.current = choice;
    sheetRef.current?.close();
  }

  const isSettingUp = !hasAccounts || isOnboarding || isAddingAccount;
  const isPostponed = isSettingUp && postponedFiles === files;
  if (files.length + failedNames.length === 0 || isLocked || isPostponed || isApplying) return null;

  const actions = needsAccount ? (
    <>
      <Button
        icon={Plus}
        label={t('common.addAccount')}
        onPress={() => closeWithChoice('addAccount')}
      />
      <Button
        variant="ghost"
        label={t('common.discard')}
        onPress={() => closeWithChoice('discard')}
      />
    </>
  ) : (
    <ShareDestination
      folderId={folderId}
      onChangeFolder={setChosenFolderId}
      onUpload={() => closeWithChoice('upload')}
    />
  );
  const summary = joinDetails(
    t('common.fileCount', { count: files.length }),
    formatBytes(sumSizes(files)),
  );

  return (
    <Sheet
      ref={sheetRef}
      title={t('shareIn.title')}
      subtitle={files.length > 0 ? summary : undefined}
      leading={<Logo />}
      footer={files.length > 0 && actions}
      onClose={applyChoice}
    >
      {failedNames.length > 0 && (
        <Notice
          tone="danger"
          title={t('shareIn.failedTitle', { count: failedNames.length })}
          message={t('shareIn.failedMessage', { names: formatList(failedNames) })}
        />
      )}
      {needsAccount && (
        <Notice
          icon={Cloud}
          title={t('shareIn.noAccountTitle')}
          message={t('shareIn.noAccountMessage')}
        />
      )}
      <SharedFileList files={files} />
    </Sheet>
  );
}
