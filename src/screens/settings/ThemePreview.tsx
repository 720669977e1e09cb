import Folder from 'lucide-react-native/icons/folder';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CheckIndicator } from '../../ui/Checkbox';
import { HeroCard } from '../../ui/HeroCard';
import { IconTile } from '../../ui/IconTile';
import { ProgressBar } from '../../ui/ProgressBar';
import { Text } from '../../ui/Text';
import { radii, spacing } from '../../ui/tokens';
import { createThemedStyles } from '../../ui/useTheme';

/** A non-interactive sample of the current theme's gradient, surfaces and accent. */
export function ThemePreview() {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <HeroCard accessible role="img" aria-label={t('appearance.preview')} style={styles.hero}>
      <View>
        <Text variant="title" color="onGradient">
          {t('common.appName')}
        </Text>
        <Text variant="detail" color="onGradient">
          {t('common.tagline')}
        </Text>
      </View>
      <View aria-hidden style={styles.row}>
        <IconTile icon={Folder} isFilled />
        <View style={styles.rowBody}>
          <Text weight={600}>{t('appearance.preview')}</Text>
          <ProgressBar progress={0.62} label={t('appearance.preview')} />
        </View>
        <CheckIndicator isChecked isRound />
      </View>
    </HeroCard>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  hero: { gap: spacing.lg, padding: spacing.gutter },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    padding: 14,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  rowBody: { flex: 1, gap: 6 },
}));
