import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useAsyncAction } from '../hooks/useAsyncAction';
import { useEngine } from '../hooks/useEngine';
import { formatList } from '../i18n/format';
import { Notice } from '../ui/Notice';

export function CorruptStateNotice() {
  const { t } = useTranslation();
  const { corruptState } = useEngine();
  const { areaNames } = useStore(corruptState.store);
  const [dismissReport] = useAsyncAction(() => corruptState.dismissReport());
  if (areaNames.length === 0) return null;
  return (
    <Notice
      tone="warning"
      message={t('home.corruptState', {
        names: formatList(areaNames.map((name) => t(`routes.${name}`))),
      })}
      action={{ label: t('common.done'), onPress: dismissReport }}
    />
  );
}
