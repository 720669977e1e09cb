import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useEngine } from '../../hooks/useEngine';
import type { ButtonAction } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { reopenPrompt } from './dismissed-prompts';

/** Says what keeps the pool from syncing, and reopens the prompt about it. */
export function PoolStatusNotice() {
  const { t } = useTranslation();
  const { catalog, poolIndex } = useEngine();
  const { status, plainIndexAccountIds } = useStore(poolIndex.store);
  const createAction = (promptKey: string, label: string = t('poolPrompts.showOptions')) => ({
    label,
    onPress: () => reopenPrompt(promptKey),
  });
  const renderNotice = (message: string, action?: ButtonAction) => (
    <Notice tone="warning" message={message} action={action} />
  );

  switch (status) {
    case 'connecting':
      return null;
    case 'ready':
      if (plainIndexAccountIds.length === 0) return null;
      return renderNotice(t('poolPrompts.plain.title'), createAction('plainIndex'));
    case 'passwordNeeded':
      return renderNotice(
        t('errors.passwordNeeded'),
        createAction(status, t('poolPrompts.password.action')),
      );
    case 'keysUnavailable':
      return renderNotice(t('errors.keysUnavailable'));
    case 'keysMissing':
      return renderNotice(t('errors.keysMissing'), createAction(status));
    case 'updateNeeded':
      // A device that holds files cannot start a new pool, so the prompt would offer nothing.
      return renderNotice(
        t('poolPrompts.updateMessage'),
        catalog.hasFiles() ? undefined : createAction(status),
      );
  }
}
