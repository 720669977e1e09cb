import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';
import { getTextDirection } from '../i18n/bidi';
import { Text } from './Text';

interface NameTextProps extends Omit<ComponentProps<typeof Text>, 'children'> {
  name: string;
}

/** One line in the direction of `name`, so that truncation removes its end in every language. */
export function NameText({ name, style, ...textProps }: NameTextProps) {
  const writingDirection = getTextDirection(name);
  return (
    <Text {...textProps} numberOfLines={1} style={[styles.name, { writingDirection }, style]}>
      {name}
    </Text>
  );
}

const styles = StyleSheet.create({
  name: { flexShrink: 1, maxWidth: '100%' },
});
