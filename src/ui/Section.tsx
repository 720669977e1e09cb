import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { SectionTitle, type SectionTitleProps } from './SectionTitle';
import { spacing } from './tokens';

/** A part of a screen. Its margin keeps the title closer to `children` than to the content above. */
export function Section({
  title,
  children,
  ...titleProps
}: PropsWithChildren<Partial<SectionTitleProps>>) {
  return (
    <View style={styles.section}>
      {title ? <SectionTitle title={title} {...titleProps} /> : null}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md, marginTop: spacing.sm },
});
