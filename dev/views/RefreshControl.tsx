import { useRef, type PointerEvent } from 'react';
import { ActivityIndicator, StyleSheet, View, type RefreshControlProps } from 'react-native';

const MIN_PULL_DISTANCE = 120;

function isScrolledToTop(element: Element | null): boolean {
  return element === null || (element.scrollTop === 0 && isScrolledToTop(element.parentElement));
}

/** Pull to refresh with a mouse. react-native-web passes the scroll view in as `children`. */
export function RefreshControl({
  refreshing,
  onRefresh,
  tintColor,
  style,
  children,
}: RefreshControlProps) {
  const startYRef = useRef<number | null>(null);

  function startPull({ target, clientY }: PointerEvent) {
    startYRef.current = target instanceof Element && isScrolledToTop(target) ? clientY : null;
  }

  function endPull({ clientY }: PointerEvent) {
    const startY = startYRef.current;
    startYRef.current = null;
    if (startY !== null && clientY - startY >= MIN_PULL_DISTANCE) onRefresh?.();
  }

  return (
    <View style={style}>
      <div style={{ display: 'contents' }} onPointerDown={startPull} onPointerUp={endPull}>
        {children}
      </div>
      {refreshing && (
        <ActivityIndicator aria-label="Refreshing" color={tintColor} style={styles.spinner} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  spinner: { position: 'absolute', top: 12, alignSelf: 'center' },
});
