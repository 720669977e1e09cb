export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  list: 20,
  gutter: 24,
  xl: 32,
  xxl: 40,
} as const;

export const radii = {
  badge: 8,
  control: 12,
  row: 16,
  card: 20,
  sheet: 24,
  hero: 32,
  pill: 999,
} as const;

export const sizes = {
  touchTarget: 44,
  field: 50,
  tabBar: 70,
  /** How far the create button extends above the tab bar. */
  tabBarOverhang: 18,
  maxContentWidth: 680,
} as const;

export const motion = {
  durationMs: 250,
  entranceMs: 350,
  spring: { damping: 20, stiffness: 200, mass: 1 },
  pressedScale: 0.97,
} as const;

export const DISABLED_OPACITY = 0.45;

export type FontWeight = 400 | 500 | 600 | 700;

export const typography = {
  figure: { fontSize: 36, weight: 700 },
  headline: { fontSize: 32, weight: 400 },
  page: { fontSize: 28, weight: 700 },
  heading: { fontSize: 24, weight: 700 },
  title: { fontSize: 20, weight: 700 },
  bar: { fontSize: 18, weight: 700 },
  subtitle: { fontSize: 17, weight: 600 },
  row: { fontSize: 16, weight: 600 },
  label: { fontSize: 16, weight: 500 },
  body: { fontSize: 15, weight: 400 },
  small: { fontSize: 14, weight: 400 },
  detail: { fontSize: 13, weight: 500 },
  badge: { fontSize: 12, weight: 600 },
  section: { fontSize: 12, weight: 700 },
  tab: { fontSize: 11, weight: 600 },
} as const satisfies Record<string, { fontSize: number; weight: FontWeight }>;

export type TextVariant = keyof typeof typography;
