import SearchX from 'lucide-react-native/icons/search-x';
import Upload from 'lucide-react-native/icons/upload';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useEngine } from '../../hooks/useEngine';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import type { FileItem } from '../../services/catalog/model';
import { reuploadFiles } from '../../services/health/reupload';
import { Button } from '../../ui/Button';
import { showMessageDialog } from '../../ui/dialogs';
import { Hint } from '../../ui/Hint';
import { showToast } from '../../ui/toast';
import { spacing } from '../../ui/tokens';
import { FileSample } from './FileSample';

export function UnrepairableFiles() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const group = useStore(useEngine().redundancy.store, ({ filesByCondition }) =>
    filesByCondition.get('unrepairable'),
  );
  if (!group) return null;
  return (
    <View style={styles.section}>
      <FileSample
        title={t('health.condition.unrepairable')}
        files={group.files}
        onSeeAll={() => navigation.navigate('DegradedFiles', { condition: 'unrepairable' })}
      />
      <ReuploadButton files={group.files} />
      <Hint text={t('health.reupload.hint')} style={styles.hint} />
    </View>
  );
}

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

const styles = StyleSheet.create({
  section: { gap: 10 },
  hint: { paddingHorizontal: spacing.xs },
});
