import { Children, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Hint } from './Hint';
import { Section } from './Section';
import { spacing } from './tokens';
import { createThemedStyles } from './useTheme';

interface SettingsGroupProps {
  title?: string;
  /** A note below the card. */
  hint?: string;
  children: ReactNode;
}

/** A card with a divider between its direct children. */
export function SettingsGroup({ title, hint, children }: SettingsGroupProps) {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Section title={title}>
      <View style={styles.card}>
        {rows.map((row, index) => (
          <View key={row.key} style={index > 0 && styles.dividedRow}>
            {row}
          </View>
        ))}
      </View>
      <Hint text={hint} style={styles.hint} />
    </Section>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  card: { borderRadius: 18, backgroundColor: colors.card, boxShadow: shadows.card },
  dividedRow: { borderTopWidth: 1, borderTopColor: colors.line },
  hint: { paddingHorizontal: spacing.xs },
}));
