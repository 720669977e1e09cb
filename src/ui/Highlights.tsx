import { Fragment } from 'react';
import { Text as NativeText } from 'react-native';
import type { TextRange } from '../utils/text-range';
import { useTheme } from './useTheme';

interface HighlightsProps {
  text: string;
  /** Sorted and disjoint. */
  ranges?: readonly TextRange[];
  /** The offset of `text` in the string that `ranges` refer to. */
  offset?: number;
}

/** The content of a `Text`, with `ranges` marked. It inherits the font of that `Text`. */
export function Highlights({ text, ranges = [], offset = 0 }: HighlightsProps) {
  const { color, wash } = useTheme().tones.accent;
  const sliceText = (start = 0, end = Infinity) =>
    text.slice(Math.max(0, start - offset), Math.max(0, end - offset));
  const ownRanges = ranges.filter(({ start, end }) => sliceText(start, end) !== '');
  return (
    <>
      {ownRanges.map(({ start, end }, index) => (
        <Fragment key={start}>
          {sliceText(ownRanges[index - 1]?.end, start)}
          <NativeText testID="highlight" style={{ color, backgroundColor: wash }}>
            {sliceText(start, end)}
          </NativeText>
        </Fragment>
      ))}
      {sliceText(ownRanges.at(-1)?.end)}
    </>
  );
}
