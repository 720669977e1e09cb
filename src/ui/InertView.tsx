import { createContext, useEffect, type PropsWithChildren } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { layoutStyles } from './layout-styles';

/** Controls disable themselves while this is true, since a hardware keyboard reaches hidden views. */
export const InertContext = createContext(false);

/** While `isInert`, keeps `children` mounted but out of sight, touch, focus and screen readers. */
export function InertView({ isInert, children }: PropsWithChildren<{ isInert: boolean }>) {
  useEffect(() => {
    if (isInert) Keyboard.dismiss();
  }, [isInert]);

  return (
    <View
      aria-hidden={isInert}
      collapsable={false}
      style={[layoutStyles.fill, isInert && styles.inert]}
    >
      <InertContext value={isInert}>{children}</InertContext>
    </View>
  );
}

const styles = StyleSheet.create({
  // `display: 'none'` would destroy the native views and lose their scroll positions.
  inert: { opacity: 0, pointerEvents: 'none' },
});
