import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';

interface RadioTileProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  style: StyleProp<ViewStyle>;
  /** The graphic above the label. */
  children: ReactNode;
}

export function RadioTile({ label, isSelected, children, ...props }: RadioTileProps) {
  return (
    <Touchable role="radio" aria-checked={isSelected} {...props}>
      {children}
      <Text
        variant="detail"
        weight={isSelected ? 700 : 500}
        color={isSelected ? 'accent' : 'secondary'}
        isCentered
      >
        {label}
      </Text>
    </Touchable>
  );
}
