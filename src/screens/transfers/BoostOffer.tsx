import Zap from 'lucide-react-native/icons/zap';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useStore } from 'zustand';
import { useEngine } from '../../hooks/useEngine';
import { MAX_PARALLEL_PARTS } from '../../services/settings/pool-settings';
import { Button } from '../../ui/Button';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { createThemedStyles } from '../../ui/useTheme';

export function BoostOffer({ onDecline }: { onDecline: () => void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { settings } = useEngine();
  if (useStore(settings.store, (state) => state.boost)) return null;
  return (
    <ScrollView aria-live="polite" contentContainerStyle={styles.offer}>
      <Text variant="detail">{t('transfers.boost.offer', { count: MAX_PARALLEL_PARTS })}</Text>
      <View style={styles.offerButtons}>
        <Button
          size="small"
          variant="ghost"
          label={t('common.notNow')}
          onPress={onDecline}
          style={styles.offerButton}
        />
        <Button
          size="small"
          icon={Zap}
          label={t('transfers.boost.accept')}
          onPress={() => settings.update({ boost: true })}
          style={styles.offerButton}
        />
      </View>
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  offer: {
    gap: 10,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
    borderTopWidth: 1,
    borderColor: colors.line,
  },
  offerButtons: { flexDirection: 'row', flexWrap: 'wrap-reverse', gap: spacing.sm },
  offerButton: { flexGrow: 1, maxWidth: '100%' },
}));
