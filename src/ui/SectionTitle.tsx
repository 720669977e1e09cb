import { StyleSheet, View } from 'react-native';
import type { ButtonAction } from './Button';
import { layoutStyles } from './layout-styles';
import { Text } from './Text';
import { sizes, spacing } from './tokens';
import { Touchable } from './Touchable';
import { useTheme } from './useTheme';

export interface SectionTitleProps {
  title: string;
  /** For a `title` that contains a name which the user typed. */
  preservesCase?: boolean;
  action?: ButtonAction;
}

export function SectionTitle({ title, preservesCase, action }: SectionTitleProps) {
  // Without capitals, the `section` variant is too small for a heading.
  const isUppercase = useTheme().script === 'latin' && !preservesCase;
  return (
    <View style={styles.row}>
      <Text
        role="heading"
        variant={isUppercase ? 'section' : 'small'}
        weight={700}
        color="secondary"
        style={layoutStyles.fill}
      >
        {title}
      </Text>
      {action && (
        <Touchable onPress={() => action.onPress()} style={styles.action}>
          <Text variant="detail" weight={600} color="accent">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.xs,
  },
  action: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    marginVertical: -spacing.md,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
