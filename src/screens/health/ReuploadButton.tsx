import SearchX from 'lucide-react-native/icons/search-x';
import Upload from 'lucide-react-native/icons/upload';
import { useTranslation } from 'react-i18next';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useEngine } from '../../hooks/useEngine';
import type { FileItem } from '../../services/catalog/model';
import { reuploadFiles } from '../../services/health/reupload';
import { Button } from '../../ui/Button';
import { showMessageDialog } from '../../ui/dialogs';
import { showToast } from '../../ui/toast';

export function ReuploadButton({ files }: { files: FileItem[] }) {
  const { t } = useTranslation();
  const engine = useEngine();
  const [startReupload, isPending] = useAsyncAction(async () => {
    const count = await reuploadFiles(engine, files);
    if (count > 0) return showToast(t('health.reupload.started', { count }));
    void showMessageDialog({
      icon: SearchX,
      tone: 'warning',
      title: t('health.reupload.noneTitle'),
      message: t('health.reupload.noneMessage'),
    });
  });
  return (
    <Button
      variant="secondary"
      icon={Upload}
      label={t('health.reupload.action')}
      isPending={isPending}
      onPress={startReupload}
    />
  );
}
