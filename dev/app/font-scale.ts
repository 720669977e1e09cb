import { Dimensions } from 'react-native';

let fontScale = 1;

// Registered before any component's listener, which therefore sees the changed value.
Dimensions.addEventListener('change', ({ window }) => {
  window.fontScale = fontScale;
});

/** A browser has no system font scale. This reports one to layouts, without resizing any text. */
export function setFontScale(scale: number): void {
  fontScale = scale;
  window.visualViewport?.dispatchEvent(new Event('resize'));
}
