import { StyleSheet, View } from 'react-native';
import { splitExtension } from '../../services/catalog/names';
import { layoutStyles } from '../../ui/layout-styles';
import { Text } from '../../ui/Text';
import type { TextVariant } from '../../ui/tokens';
import { useTheme } from '../../ui/useTheme';

/** Matches when the first letter is Hebrew or Arabic. */
const RIGHT_TO_LEFT_START = /^\P{L}*[\u05d0-\u065f\u066e-\u06ef\u06fa-\u08ff]/u;
const RIGHT_TO_LEFT_MARK = '\u200f';
/** Often all that tells two long names apart, as in `Scan 0042` or `Lease (2)`. */
const TRAILING_NUMBER = /(\(\d{1,4}\)|\d{1,4})$/;

/** One line in the name's own direction. A long name keeps its number and its extension. */
export function FileName({ name, variant = 'row' }: { name: string; variant?: TextVariant }) {
  const { direction } = useTheme();
  const { stem, extension } = splitExtension(name);
  const writingDirection = RIGHT_TO_LEFT_START.test(stem) ? 'rtl' : 'ltr';
  const flexDirection = writingDirection === direction ? 'row' : 'row-reverse';
  const number = writingDirection === 'ltr' ? (TRAILING_NUMBER.exec(stem)?.[0] ?? '') : '';
  return (
    <View aria-label={name} style={[styles.name, { flexDirection }]}>
      <Text
        variant={variant}
        weight={600}
        numberOfLines={1}
        style={[layoutStyles.shrink, { writingDirection }]}
      >
        {stem.slice(0, stem.length - number.length)}
      </Text>
      <Text
        variant={variant}
        weight={600}
        numberOfLines={1}
        style={[styles.extension, { writingDirection }]}
      >
        {writingDirection === 'rtl' ? RIGHT_TO_LEFT_MARK + extension : number + extension}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  name: { alignSelf: 'flex-start', maxWidth: '100%' },
  extension: { flexShrink: 0, maxWidth: '70%' },
});
