import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Hint } from './Hint';
import { Text } from './Text';
import { layoutStyles } from './layout-styles';

interface RowTextProps {
  title: string;
  hint?: string;
  /** Limits the lines of a `title` that the user typed. */
  numberOfLines?: number;
  /** Extra lines below the hint. */
  children?: ReactNode;
}

/** A title above its hint. It fills the free width of a row. */
export function RowText({ title, hint, numberOfLines, children }: RowTextProps) {
  return (
    <View style={layoutStyles.rowText}>
      <Text variant="row" numberOfLines={numberOfLines}>
        {title}
      </Text>
      <Hint text={hint} />
      {children}
    </View>
  );
}
