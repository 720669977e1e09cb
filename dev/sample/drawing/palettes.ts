export interface Palette {
  /** From the zenith to the horizon. */
  sky: [string, string, string];
  light: string;
  farLand: string;
  nearLand: string;
  isNight: boolean;
}

function createPalette(
  sky: Palette['sky'],
  [light, farLand, nearLand]: [string, string, string],
  isNight = false,
): Palette {
  return { sky, light, farLand, nearLand, isNight };
}

export const PALETTES = {
  dawn: createPalette(['#5f7fc9', '#eba9b8', '#ffe2b8'], ['#fff3d6', '#9c8cc0', '#1f2548']),
  noon: createPalette(['#1c6fd1', '#69b7f0', '#dff3fb'], ['#ffffff', '#6c9bcb', '#0e3b34']),
  spring: createPalette(['#3d94e0', '#9bd6f2', '#f6f8dc'], ['#fffde6', '#a5cf7c', '#1f6b35']),
  golden: createPalette(['#3f86ad', '#f2c98a', '#ffdf8e'], ['#fff6cf', '#e39a54', '#6b2c17']),
  sunset: createPalette(['#35286b', '#dd5577', '#ffb65c'], ['#ffe9b0', '#b0517e', '#20123a']),
  mist: createPalette(['#86b3b8', '#cfe3dc', '#f7f3df'], ['#fffdf0', '#8fb8ae', '#0d302f']),
  autumn: createPalette(['#5b9bc9', '#cfdfdc', '#fde6bd'], ['#fff5db', '#e2b061', '#8a2c16']),
  winter: createPalette(['#4673b8', '#aac8ea', '#fbe9e4'], ['#ffffff', '#a9bfe3', '#1d3560']),
  lavender: createPalette(['#6a74cf', '#e2b4dc', '#ffe6c4'], ['#fff4dc', '#bb9ad6', '#45248a']),
  lagoon: createPalette(['#0d86cf', '#45cbdc', '#d9f8ec'], ['#ffffff', '#59b8ae', '#07484f']),
  dusk: createPalette(['#101a4a', '#53469a', '#f5956f'], ['#ffe3b8', '#544a8c', '#0b0d26'], true),
  night: createPalette(['#040a20', '#0d2a52', '#2d6b86'], ['#dcefff', '#27507a', '#030914'], true),
};
