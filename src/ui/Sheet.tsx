import BottomSheet from '@gorhom/bottom-sheet';
import { Portal } from '@gorhom/portal';
import {
  createContext,
  use,
  useEffect,
  useId,
  useImperativeHandle,
  useRef,
  useState,
  type Ref,
} from 'react';
import { Keyboard, Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { Easing, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SheetContent, type SheetContentProps } from './SheetContent';
import { showDiscardDialog } from './dialogs';
import { layoutStyles } from './layout-styles';
import { motion, radii, spacing } from './tokens';
import { useModal } from './useModal';
import { createThemedStyles } from './useTheme';

export interface SheetHandle {
  /** Slides the sheet away, then calls its `onClose`, then `onClosed`. */
  close(onClosed?: () => void): void;
}

interface SheetProps extends SheetContentProps {
  /** Called once the sheet has closed. The parent must then unmount it. */
  onClose: () => void;
  ref?: Ref<SheetHandle>;
}

const ANIMATION = { duration: motion.durationMs, easing: Easing.out(Easing.cubic) };
const CLOSED_INDEX = -1;
const LIST_SNAP_POINTS = ['88%'];

interface SheetControls extends SheetHandle {
  setHasUnsavedInput(hasUnsavedInput: boolean): void;
}

const SheetContext = createContext<SheetControls | null>(null);

export function useSheet(): SheetControls {
  const sheet = use(SheetContext);
  if (!sheet) throw new Error('useSheet must be called inside a Sheet.');
  return sheet;
}

/** Makes the enclosing sheet ask for confirmation before the user dismisses it. */
export function useSheetDiscardGuard(hasUnsavedInput: boolean): void {
  const { setHasUnsavedInput } = useSheet();
  useEffect(() => setHasUnsavedInput(hasUnsavedInput), [hasUnsavedInput, setHasUnsavedInput]);
}

/** A bottom sheet that is open for as long as it is mounted. */
export function Sheet({ onClose, ...props }: SheetProps) {
  const sheetId = useId();
  // A new key reopens a sheet that stays mounted, whose invisible scrim would block the app.
  const [closeCount, setCloseCount] = useState(0);

  function handleClose() {
    setCloseCount(closeCount + 1);
    onClose();
  }

  return (
    <Portal>
      <SheetLayer key={`${sheetId}-${closeCount}`} {...props} onClose={handleClose} />
    </Portal>
  );
}

function SheetLayer({ onClose, ref, ...contentProps }: SheetProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // The gutter is not part of `topInset`: after a resize, the library ignores a position of 0.
  const maxHeight = useWindowDimensions().height - insets.top - spacing.gutter;
  const bottomSheetRef = useRef<BottomSheet>(null);
  const onClosedRef = useRef<() => void>(undefined);
  const [hasUnsavedInput, setHasUnsavedInput] = useState(false);
  const animatedIndex = useSharedValue(CLOSED_INDEX);
  const scrimStyle = useAnimatedStyle(() => ({ opacity: animatedIndex.get() + 1 }));

  function handleClosed() {
    const onClosed = onClosedRef.current;
    onClosedRef.current = undefined;
    onClose();
    onClosed?.();
  }

  const handle: SheetHandle = {
    close(onClosed) {
      onClosedRef.current ??= onClosed;
      Keyboard.dismiss();
      // The library reports no close for a sheet that has not started to open.
      if (animatedIndex.get() <= CLOSED_INDEX) handleClosed();
      else bottomSheetRef.current?.forceClose();
    },
  };

  async function dismissSheet() {
    if (!hasUnsavedInput || (await showDiscardDialog())) handle.close();
  }

  useImperativeHandle(ref, () => handle);
  useModal('sheet', dismissSheet);

  return (
    <View
      role="dialog"
      aria-modal
      aria-label={contentProps.title}
      onAccessibilityEscape={dismissSheet}
      style={StyleSheet.absoluteFill}
    >
      <Animated.View style={[StyleSheet.absoluteFill, styles.scrim, scrimStyle]}>
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={dismissSheet}
          style={layoutStyles.fill}
        />
      </Animated.View>
      <View style={[layoutStyles.column, styles.container]}>
        <BottomSheet
          ref={bottomSheetRef}
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          animatedIndex={animatedIndex}
          animationConfigs={ANIMATION}
          backgroundComponent={SheetBackground}
          handleComponent={SheetGrip}
          enablePanDownToClose={!hasUnsavedInput}
          enableDynamicSizing={!contentProps.hasOwnList}
          snapPoints={contentProps.hasOwnList ? LIST_SNAP_POINTS : undefined}
          keyboardBlurBehavior="restore"
          topInset={insets.top}
          maxDynamicContentSize={maxHeight}
          onClose={handleClosed}
        >
          <SheetContext value={{ ...handle, setHasUnsavedInput }}>
            <SheetContent {...contentProps} onDismiss={dismissSheet} />
          </SheetContext>
        </BottomSheet>
      </View>
    </View>
  );
}

// The library's own background and handle carry untranslated accessibility labels.
function SheetBackground() {
  return <View style={[StyleSheet.absoluteFill, useStyles().background]} />;
}

function SheetGrip() {
  return <View style={useStyles().grip} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  scrim: { backgroundColor: colors.scrim },
  container: { flex: 1, pointerEvents: 'box-none' },
  background: {
    borderTopStartRadius: radii.sheet,
    borderTopEndRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  grip: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginTop: 10,
    marginBottom: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.outline,
    opacity: 0.4,
  },
}));
