import { StyleSheet, View } from 'react-native';
import type { ButtonAction } from './Button';
import { layoutStyles } from './layout-styles';
import { Text } from './Text';
import { sizes, spacing } from './tokens';
import { Touchable } from './Touchable';

export function SectionTitle({ title, action }: { title: string; action?: ButtonAction }) {
  return (
    <View style={styles.row}>
      <Text role="heading" variant="section" color="secondary" style={layoutStyles.fill}>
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
