import Moon from 'lucide-react-native/icons/moon';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sun from 'lucide-react-native/icons/sun';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePreferences, useUpdatePreferences } from '../../hooks/usePreferences';
import { Icon } from '../../ui/Icon';
import { radii, spacing } from '../../ui/tokens';
import { createThemedStyles, useTheme } from '../../ui/useTheme';
import { RadioTile } from './RadioTile';

export const THEME_MODES = {
  system: { themeMode: 'system', icon: Smartphone, labelKey: 'appearance.system' },
  light: { themeMode: 'light', icon: Sun, labelKey: 'appearance.light' },
  dark: { themeMode: 'dark', icon: Moon, labelKey: 'appearance.dark' },
} as const;

export function ThemeModePicker() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const selectedMode = usePreferences((preferences) => preferences.themeMode);
  const updatePreferences = useUpdatePreferences();
  return (
    <View role="radiogroup" aria-label={t('appearance.theme')} style={styles.options}>
      {Object.values(THEME_MODES).map(({ themeMode, icon, labelKey }) => {
        const isSelected = themeMode === selectedMode;
        return (
          <RadioTile
            key={themeMode}
            label={t(labelKey)}
            isSelected={isSelected}
            onPress={() => updatePreferences({ themeMode })}
            style={[styles.option, isSelected && styles.selectedOption]}
          >
            <Icon icon={icon} size={22} color={isSelected ? colors.accent : colors.secondary} />
          </RadioTile>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ tones }) => ({
  options: { flexDirection: 'row', padding: 6 },
  option: {
    flex: 1,
    alignItems: 'center',
    gap: 6,
    paddingVertical: spacing.md,
    borderRadius: radii.control,
  },
  selectedOption: { backgroundColor: tones.accent.wash },
}));
