import { createContext, use, useLayoutEffect, useRef, type Ref } from 'react';
import { View, type ViewProps } from 'react-native';

export const RowCountContext = createContext(0);

interface ListCellProps extends ViewProps {
  index: number;
  ref?: Ref<View>;
}

/** Drops a layout event that arrives after its row was removed, on which FlashList would throw. */
export function ListCell({ index, onLayout, ...viewProps }: ListCellProps) {
  const hasRow = index < use(RowCountContext);
  const onLayoutRef = useRef(onLayout);
  useLayoutEffect(() => {
    onLayoutRef.current = hasRow ? onLayout : undefined;
    return () => {
      onLayoutRef.current = undefined;
    };
  }, [hasRow, onLayout]);
  return <View {...viewProps} onLayout={(event) => onLayoutRef.current?.(event)} />;
}
