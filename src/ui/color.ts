/** Returns the red, green and blue channels, from 0 to 255, of a `#RRGGBB` colour. */
export function parseChannels(color: string): [number, number, number] {
  const value = Number.parseInt(color.slice(1), 16);
  return [value >> 16, (value >> 8) & 0xff, value & 0xff];
}

/** Returns the opaque colour of `foreground` at `alpha` over `background`. */
export function blendColors(foreground: string, background: string, alpha: number): string {
  const top = parseChannels(foreground);
  const bottom = parseChannels(background);
  const digits = ([0, 1, 2] as const)
    .map((index) => Math.round(top[index] * alpha + bottom[index] * (1 - alpha)))
    .map((channel) => channel.toString(16).padStart(2, '0'));
  return `#${digits.join('')}`;
}

export function applyAlpha(color: string, alpha: number): string {
  return `rgba(${parseChannels(color).join(', ')}, ${alpha})`;
}
