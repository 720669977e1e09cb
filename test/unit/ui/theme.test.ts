import { describe, expect, it } from 'vitest';
import { blendColors, parseChannels } from '../../../src/ui/color';
import { ACCENTS } from '../../../src/ui/palette';
import { createTheme } from '../../../src/ui/theme';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_GRAPHIC_CONTRAST = 3;
const MIN_WASH_CONTRAST = 1.1;

function getLuminance(color) {
  const [red, green, blue] = parseChannels(color)
    .map((channel) => channel / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(first, second) {
  const luminances = [getLuminance(first), getLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function expectContrast(foregrounds, backgrounds, minimum = MIN_TEXT_CONTRAST) {
  for (const foreground of foregrounds) {
    for (const background of backgrounds) {
      const contrast = getContrast(foreground, background);
      expect.soft(contrast, `${foreground} on ${background}`).toBeGreaterThanOrEqual(minimum);
    }
  }
}

const THEME_OPTIONS = Object.keys(ACCENTS).flatMap((accent) => [
  { accent, mode: 'light', trueBlack: false },
  { accent, mode: 'dark', trueBlack: false },
  { accent, mode: 'dark', trueBlack: true },
]);

describe.each(THEME_OPTIONS)('$accent $mode theme, trueBlack $trueBlack', (options) => {
  const { colors, tones, graphicColors, typeTints, folderTints, categoryTints, gradient } =
    createTheme(options);
  const surfaces = [colors.page, colors.card, colors.inset];

  it('has readable main and secondary text on every surface and wash', () => {
    const washes = [...Object.values(tones), ...folderTints].map(({ wash }) => wash);
    expectContrast([colors.text, colors.secondary], [...surfaces, ...washes]);
  });

  it('has readable text of each tone on every surface and on its own wash', () => {
    for (const { color, wash } of Object.values(tones))
      expectContrast([color], [...surfaces, wash]);
  });

  it('has readable text on a fill of each tone', () => {
    const fills = Object.values(tones).map(({ color }) => color);
    expectContrast([colors.onAccent], fills);
  });

  it('has readable text on the gradient, including its highlight circles', () => {
    const highlights = gradient.map((stop) => blendColors(colors.onGradient, stop, 0.1));
    expectContrast([colors.onGradient], [...gradient, ...highlights]);
  });

  it('has readable text on a toast', () => {
    expectContrast([colors.onGradient], [colors.toast]);
  });

  it('has a readable glyph for each file type', () => {
    for (const { color, wash } of Object.values(typeTints)) expectContrast([color], [wash]);
  });

  it('has a visible graphic colour for each tone', () => {
    expectContrast(Object.values(graphicColors), surfaces, MIN_GRAPHIC_CONTRAST);
  });

  it('has a neutral wash that is visible on the page and on a card', () => {
    expectContrast([tones.neutral.wash], [colors.page, colors.card], MIN_WASH_CONTRAST);
  });

  it('has visible chart colours and control outlines', () => {
    const graphics = [colors.outline, ...categoryTints.map(({ color }) => color)];
    expectContrast(graphics, surfaces, MIN_GRAPHIC_CONTRAST);
  });
});

describe('trueBlack', () => {
  it('makes the dark page black', () => {
    expect(createTheme({ accent: 'blue', mode: 'dark', trueBlack: true }).colors.page).toBe(
      '#000000',
    );
  });

  it('does not change the light theme', () => {
    const options = { accent: 'blue', mode: 'light' };
    expect(createTheme({ ...options, trueBlack: true })).toEqual(
      createTheme({ ...options, trueBlack: false }),
    );
  });
});
