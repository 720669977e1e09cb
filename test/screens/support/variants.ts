export interface Variant {
  themeMode: 'light' | 'dark';
  language: string;
  viewport: { width: number; height: number };
  textScale: number;
}

export const BASE_VARIANT: Variant = {
  themeMode: 'light',
  language: 'en',
  viewport: { width: 390, height: 844 },
  textScale: 1,
};

const VARIANTS: Record<string, Partial<Variant>> = {
  light: {},
  dark: { themeMode: 'dark' },
  ar: { language: 'ar' },
  de: { language: 'de' },
  hi: { language: 'hi' },
  ja: { language: 'ja' },
  narrow: { viewport: { width: 320, height: 640 } },
  tablet: { viewport: { width: 820, height: 1180 } },
  landscape: { viewport: { width: 844, height: 390 } },
  'large-text': { textScale: 2 },
};

const KEYBOARD_HEIGHTS = { portrait: 330, landscape: 200 };

/** A browser shows no keyboard, so the window is cut by the height of one. */
export function subtractKeyboard(variant: Variant): Variant {
  const { width, height } = variant.viewport;
  const keyboardHeight = width > height ? KEYBOARD_HEIGHTS.landscape : KEYBOARD_HEIGHTS.portrait;
  return { ...variant, viewport: { width, height: height - keyboardHeight } };
}

/** `name` may combine variants, as in `de+narrow`. */
function parseVariant(name: string): Variant {
  const overrides = name.split('+').map((part) => {
    if (part in VARIANTS) return VARIANTS[part];
    throw new Error(`Unknown variant "${part}". Use all, or: ${Object.keys(VARIANTS).join(', ')}`);
  });
  return Object.assign({}, BASE_VARIANT, ...overrides);
}

/** The variants that the comma-separated environment variable VARIANTS selects. */
export function getSelectedVariants(): (Variant & { name: string })[] {
  const selection = process.env.VARIANTS || 'light,dark,ar';
  const names = selection === 'all' ? Object.keys(VARIANTS) : selection.trim().split(/\s*,\s*/);
  return names.map((name) => ({ name, ...parseVariant(name) }));
}
