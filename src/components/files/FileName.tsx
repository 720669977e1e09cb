import { StyleSheet, View } from 'react-native';
import { getTextDirection } from '../../i18n/bidi';
import { NO_BREAK_SPACE } from '../../i18n/format';
import { splitExtension } from '../../services/catalog/names';
import { Highlights } from '../../ui/Highlights';
import { layoutStyles } from '../../ui/layout-styles';
import { Text } from '../../ui/Text';
import type { TextVariant } from '../../ui/tokens';
import { useTheme } from '../../ui/useTheme';
import type { TextRange } from '../../utils/text-range';

/** Often all that tells two long names apart, as in `Scan 0042` or `Lease (2)`. */
const TRAILING_NUMBER = / ?(\(\d{1,4}\)|\d{1,4})$/;
const RIGHT_TO_LEFT_MARK = '\u200f';

/** `head` may be truncated and `tail` may not. */
function splitForDisplay(name: string) {
  const { stem, extension } = splitExtension(name);
  if (getTextDirection(stem) === 'rtl')
    return { head: stem, tail: extension, writingDirection: 'rtl' } as const;
  const head = stem.replace(TRAILING_NUMBER, '');
  // A plain space would lose its width at the edge of a text.
  const tail = name.slice(head.length).replace(' ', NO_BREAK_SPACE);
  return { head, tail, writingDirection: 'ltr' } as const;
}

interface FileNameProps {
  name: string;
  variant?: TextVariant;
  highlights?: readonly TextRange[];
}

/** One line in the name's own direction. A long name keeps its number and its extension. */
export function FileName({ name, variant = 'row', highlights }: FileNameProps) {
  const { direction } = useTheme();
  const { head, tail, writingDirection } = splitForDisplay(name);
  const flexDirection = writingDirection === direction ? 'row' : 'row-reverse';
  const textProps = { variant, weight: 600, numberOfLines: 1 } as const;
  return (
    <View aria-label={name} style={[styles.name, { flexDirection }]}>
      <Text {...textProps} style={[layoutStyles.shrink, { writingDirection }]}>
        <Highlights text={head} ranges={highlights} />
      </Text>
      <Text {...textProps} style={[styles.tail, { writingDirection }]}>
        {writingDirection === 'rtl' && RIGHT_TO_LEFT_MARK}
        <Highlights text={tail} ranges={highlights} offset={head.length} />
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  name: { alignSelf: 'flex-start', maxWidth: '100%' },
  tail: { flexShrink: 0, maxWidth: '100%' },
});
