import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePreferences, useUpdatePreferences } from '../../hooks/usePreferences';
import { Gradient } from '../../ui/Gradient';
import { Icon } from '../../ui/Icon';
import { ACCENTS } from '../../ui/palette';
import { radii, spacing } from '../../ui/tokens';
import { createThemedStyles, useTheme } from '../../ui/useTheme';
import { RadioTile } from './RadioTile';

const ACCENT_OPTIONS = [
  { accent: 'blue', labelKey: 'appearance.blue' },
  { accent: 'violet', labelKey: 'appearance.violet' },
  { accent: 'teal', labelKey: 'appearance.teal' },
  { accent: 'green', labelKey: 'appearance.green' },
  { accent: 'amber', labelKey: 'appearance.amber' },
  { accent: 'rose', labelKey: 'appearance.rose' },
] as const;

export function AccentPicker() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const selectedAccent = usePreferences((preferences) => preferences.accent);
  const updatePreferences = useUpdatePreferences();
  return (
    <View role="radiogroup" aria-label={t('appearance.color')} style={styles.options}>
      {ACCENT_OPTIONS.map(({ accent, labelKey }) => {
        const isSelected = accent === selectedAccent;
        return (
          <RadioTile
            key={accent}
            label={t(labelKey)}
            isSelected={isSelected}
            onPress={() => updatePreferences({ accent })}
            style={styles.option}
          >
            <View style={[styles.ring, isSelected && styles.selectedRing]}>
              <View style={styles.swatch}>
                <Gradient
                  colors={[ACCENTS[accent].dark, ACCENTS[accent].light]}
                  radius={radii.pill}
                />
                {isSelected && <Icon icon={Check} strokeWidth={3} color={colors.onGradient} />}
              </View>
            </View>
          </RadioTile>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  options: { flexDirection: 'row', flexWrap: 'wrap', padding: spacing.sm },
  option: {
    flexGrow: 1,
    flexBasis: '30%',
    alignItems: 'center',
    gap: 2,
    paddingVertical: spacing.sm,
  },
  ring: { padding: 3, borderRadius: radii.pill, borderWidth: 2, borderColor: 'transparent' },
  selectedRing: { borderColor: colors.accent },
  swatch: { width: 42, height: 42, alignItems: 'center', justifyContent: 'center' },
}));
