import { createContext, use, useEffect, useRef, useState, type RefObject } from 'react';
import { View, type LayoutChangeEvent, type ScrollView, type ViewProps } from 'react-native';

interface FieldScroll {
  scrollRef: RefObject<ScrollView | null>;
  viewportHeight: number;
}

const FieldScrollContext = createContext<
  (FieldScroll & { contentRef: RefObject<View | null> }) | null
>(null);

/** Spread `scrollProps` on a scroll view, and `contentProps` on the `FieldScrollContent` in it. */
export function useFieldScroll() {
  const scrollRef = useRef<ScrollView>(null);
  const [viewportHeight, setViewportHeight] = useState(0);
  const onLayout = (event: LayoutChangeEvent) => setViewportHeight(event.nativeEvent.layout.height);
  return { scrollProps: { ref: scrollRef, onLayout }, contentProps: { scrollRef, viewportHeight } };
}

/** Must be the scroll view's only child, because fields are measured against it. */
export function FieldScrollContent({
  scrollRef,
  viewportHeight,
  ...props
}: FieldScroll & ViewProps) {
  const contentRef = useRef<View>(null);
  return (
    <FieldScrollContext value={{ scrollRef, viewportHeight, contentRef }}>
      <View ref={contentRef} collapsable={false} {...props} />
    </FieldScrollContext>
  );
}

/**
 * Returns the props of a view that is centred in its scroll view while `isFocused`, also after the
 * keyboard or an error appears. The system scrolls to the input alone, without its label and error.
 */
export function useScrollIntoView(isFocused: boolean) {
  const { scrollRef, contentRef, viewportHeight } = use(FieldScrollContext) ?? {};
  const fieldRef = useRef<View>(null);
  const [fieldHeight, setFieldHeight] = useState(0);

  useEffect(() => {
    if (!isFocused || !viewportHeight || !contentRef?.current) return;
    fieldRef.current?.measureLayout(contentRef.current, (_left, top) => {
      const margin = Math.max(0, viewportHeight - fieldHeight) / 2;
      scrollRef?.current?.scrollTo({ y: Math.max(0, top - margin) });
    });
  }, [isFocused, viewportHeight, fieldHeight, scrollRef, contentRef]);

  const onLayout = (event: LayoutChangeEvent) => setFieldHeight(event.nativeEvent.layout.height);
  return { ref: fieldRef, onLayout };
}
