import { StyleSheet, View } from 'react-native';
import { splitExtension } from '../../services/catalog/names';
import { layoutStyles } from '../../ui/layout-styles';
import { Text } from '../../ui/Text';
import type { TextVariant } from '../../ui/tokens';
import { useTheme } from '../../ui/useTheme';

/** Matches when the first letter is Hebrew or Arabic. */
const RIGHT_TO_LEFT_START = /^\P{L}*[\u05d0-\u065f\u066e-\u06ef\u06fa-\u08ff]/u;
const RIGHT_TO_LEFT_MARK = '\u200f';

/** One line in the name's own direction. A long name is truncated before its extension. */
export function FileName({ name, variant = 'row' }: { name: string; variant?: TextVariant }) {
  const { direction } = useTheme();
  const { stem, extension } = splitExtension(name);
  const writingDirection = RIGHT_TO_LEFT_START.test(stem) ? 'rtl' : 'ltr';
  const flexDirection = writingDirection === direction ? 'row' : 'row-reverse';
  return (
    <View aria-label={name} style={[styles.name, { flexDirection }]}>
      <Text
        variant={variant}
        weight={600}
        numberOfLines={1}
        style={[layoutStyles.shrink, { writingDirection }]}
      >
        {stem}
      </Text>
      <Text
        variant={variant}
        weight={600}
        numberOfLines={1}
        style={[styles.extension, { writingDirection }]}
      >
        {writingDirection === 'rtl' ? RIGHT_TO_LEFT_MARK + extension : extension}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  name: { alignSelf: 'flex-start', maxWidth: '100%' },
  extension: { flexShrink: 0, maxWidth: '70%' },
});
