import type { ViewProps } from 'react-native';

interface SliderOptions {
  label: string;
  /** An integer from 0 to `maxValue`. */
  value: number;
  maxValue: number;
  valueText: string;
  onStep: (step: 1 | -1) => void;
}

/** Accessibility props that let a screen reader adjust a control which is otherwise dragged. */
export function getSliderProps({ label, value, maxValue, valueText, onStep }: SliderOptions) {
  return {
    accessible: true,
    // iOS gives `role: 'slider'` no trait, so VoiceOver could not adjust it.
    accessibilityRole: 'adjustable',
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': maxValue,
    'aria-valuenow': value,
    'aria-valuetext': valueText,
    accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
    onAccessibilityAction: ({ nativeEvent }) =>
      onStep(nativeEvent.actionName === 'increment' ? 1 : -1),
  } satisfies ViewProps;
}
