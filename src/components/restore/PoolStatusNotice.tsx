import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useEngine } from '../../hooks/useEngine';
import { translateErrorInfo } from '../../i18n/errors';
import { Notice } from '../../ui/Notice';
import { reopenPrompt } from './dismissed-prompts';

/** Says why the pool cannot be opened, and reopens the prompt about it. Otherwise renders nothing. */
export function PoolStatusNotice() {
  const { t } = useTranslation();
  const status = useStore(useEngine().poolIndex.store, (state) => state.status);
  if (status === 'ready' || status === 'connecting') return null;
  const action = {
    label:
      status === 'passwordNeeded' ? t('poolPrompts.password.action') : t('poolPrompts.showOptions'),
    onPress: () => reopenPrompt(status),
  };
  return (
    <Notice
      tone="warning"
      message={translateErrorInfo({ code: status, params: {} })}
      action={status === 'keysUnavailable' ? undefined : action}
    />
  );
}
