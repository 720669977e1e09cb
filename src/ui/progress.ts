/** Limits `progress` to the range 0 to 1. NaN, the result of 0 / 0, becomes 0. */
export function clampProgress(progress: number): number {
  return Math.min(Math.max(progress || 0, 0), 1);
}

/** Accessibility props of a progress indicator. A null `progress` is indeterminate. */
export function getProgressProps(label: string, progress: number | null) {
  return {
    accessible: true,
    role: 'progressbar',
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': progress === null ? undefined : Math.round(clampProgress(progress) * 100),
  } as const;
}
