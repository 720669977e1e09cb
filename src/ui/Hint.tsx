import type { StyleProp, TextStyle } from 'react-native';
import { Text } from './Text';

/** The secondary line under a label. Renders nothing without `text`. */
export function Hint({ text, style }: { text?: string; style?: StyleProp<TextStyle> }) {
  if (!text) return null;
  return (
    <Text variant="detail" weight={400} color="secondary" style={style}>
      {text}
    </Text>
  );
}
