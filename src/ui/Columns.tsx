import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { layoutStyles } from './layout-styles';
import { spacing } from './tokens';
import { useIsWide } from './useIsWide';

/** Lays `Column`s out side by side on a wide screen, and stacks them otherwise. */
export function Columns({ children }: PropsWithChildren) {
  return <View style={useIsWide() ? styles.row : styles.stack}>{children}</View>;
}

export function Column({ children }: PropsWithChildren) {
  return <View style={[styles.stack, useIsWide() && layoutStyles.fill]}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.gutter },
  stack: { gap: spacing.lg },
});
