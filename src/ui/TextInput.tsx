import { useBottomSheetInternal } from '@gorhom/bottom-sheet';
import { use, type Ref } from 'react';
import {
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
} from 'react-native';
import { getFontStyle } from './fonts';
import { InertContext } from './InertView';
import { createThemedStyles, useTheme } from './useTheme';

export interface TextInputProps extends NativeTextInputProps {
  ref?: Ref<NativeTextInput>;
}

/** The themed, unframed input. Inside a sheet it reports focus, so the sheet clears the keyboard. */
export function TextInput({ style, onFocus, onBlur, ...props }: TextInputProps) {
  const { colors, isDark } = useTheme();
  const styles = useStyles();
  const isInert = use(InertContext);
  const keyboardState = useBottomSheetInternal(true)?.animatedKeyboardState;
  return (
    <NativeTextInput
      placeholderTextColor={colors.secondary}
      cursorColor={colors.accent}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      maxFontSizeMultiplier={2}
      {...props}
      {...(isInert && { readOnly: true })}
      onFocus={(event) => {
        const { target } = event.nativeEvent;
        keyboardState?.set((state) => ({ ...state, target }));
        onFocus?.(event);
      }}
      onBlur={(event) => {
        const { target } = event.nativeEvent;
        keyboardState?.set((state) =>
          state.target === target ? { ...state, target: undefined } : state,
        );
        onBlur?.(event);
      }}
      style={[styles.input, style]}
    />
  );
}

const useStyles = createThemedStyles(({ colors, direction, script }) => ({
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    padding: 0,
    color: colors.text,
    ...getFontStyle(script, 400),
    fontSize: 16,
    // Unlike Text, an input is aligned by physical side.
    textAlign: direction === 'rtl' ? 'right' : 'left',
    // The surrounding frame shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
