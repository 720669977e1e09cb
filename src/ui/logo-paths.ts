export const LOGO_STROKE_WIDTH = 3.5;
export const LOGO_CORNER_RATIO = 0.3;

/** Two peaks above the ripples of their pool, in a 64 × 64 view box. */
export const LOGO_PATHS = [
  { path: 'M32 33 41.5 20.5 51 33Z', opacity: 0.6 },
  { path: 'M13 33 27 14 41 33Z', opacity: 1 },
  { path: 'M15 40.5H36M42.5 40.5H49', opacity: 0.9 },
  { path: 'M20.5 46H24M30.5 46H43.5', opacity: 0.65 },
  { path: 'M27.5 51.5H36.5', opacity: 0.4 },
];
