import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useEngine } from '../../hooks/useEngine';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { Hint } from '../../ui/Hint';
import { spacing } from '../../ui/tokens';
import { FileSample } from './FileSample';
import { ReuploadButton } from './ReuploadButton';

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

const styles = StyleSheet.create({
  section: { gap: 10 },
  hint: { paddingHorizontal: spacing.xs },
});
