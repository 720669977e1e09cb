import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useEngine } from '../../hooks/useEngine';
import { useFocusedStore } from '../../hooks/useFocusedStore';
import { formatNumber } from '../../i18n/format';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { countPending } from '../../services/transfers/queue-counts';
import { IconButton } from '../../ui/IconButton';
import { Text } from '../../ui/Text';
import { radii } from '../../ui/tokens';
import { createThemedStyles } from '../../ui/useTheme';

/** Opens Transfers, and shows how many are unfinished. */
export function TransfersButton() {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const count = useFocusedStore(useEngine().transfers.list.summaryStore, countPending);
  return (
    <View>
      <IconButton
        variant="card"
        icon={ArrowDownUp}
        label={count > 0 ? t('home.activeTransfers', { count }) : t('routes.transfers')}
        onPress={() => navigation.navigate('Transfers')}
      />
      {count > 0 && (
        <View aria-hidden style={styles.badgeRow}>
          <View style={styles.badge}>
            <Text variant="tab" color="onAccent" isCentered maxFontSizeMultiplier={1.3}>
              {formatNumber(count)}
            </Text>
          </View>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  badgeRow: {
    position: 'absolute',
    top: -4,
    end: -4,
    width: 96,
    alignItems: 'flex-end',
    pointerEvents: 'none',
  },
  badge: {
    minWidth: 20,
    minHeight: 20,
    justifyContent: 'center',
    paddingHorizontal: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
}));
