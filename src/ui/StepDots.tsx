import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { radii } from './tokens';
import { createThemedStyles } from './useTheme';

export interface Step {
  /** Zero-based. */
  index: number;
  count: number;
}

export function StepDots({ index, count }: Step) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View
      accessible
      role="img"
      aria-label={t('ui.step', { step: index + 1, total: count })}
      style={styles.dots}
    >
      {Array.from({ length: count }, (_, dotIndex) => (
        <View
          key={dotIndex}
          style={[
            styles.dot,
            dotIndex <= index && styles.reachedDot,
            dotIndex === index && styles.currentDot,
          ]}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  dots: { flexDirection: 'row', alignSelf: 'center', gap: 6 },
  dot: {
    width: 8,
    height: 8,
    borderRadius: radii.pill,
    borderWidth: 1.5,
    borderColor: colors.outline,
  },
  reachedDot: { borderWidth: 0, backgroundColor: colors.accent },
  currentDot: { width: 24 },
}));
