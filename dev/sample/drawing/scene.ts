import type { DrawingContext } from '../../media/canvas';
import type { Palette } from './palettes';

/** Scenes are drawn in these units and scaled to the canvas. */
export const WIDTH = 1200;
export const HEIGHT = 900;

export type Point = [x: number, y: number];

export interface Scene {
  context: DrawingContext;
  palette: Palette;
  /** A seeded pseudorandom number in `[min, max)`. */
  getRandom: (min: number, max: number) => number;
}

/** A Park-Miller generator. */
export function createRandom(seed: number): Scene['getRandom'] {
  const modulus = 2 ** 31 - 1;
  let state = ((seed + 1) * 1_103_515_245) % modulus;
  return (min, max) => {
    state = (state * 48_271) % modulus;
    return min + (state / modulus) * (max - min);
  };
}

export function mixColors(first: string, second: string, secondShare: number): string {
  return `color-mix(in oklab, ${first}, ${second} ${Math.round(secondShare * 100)}%)`;
}

export function applyAlpha(color: string, alpha: number): string {
  return `rgb(from ${color} r g b / ${alpha.toFixed(3)})`;
}

function addColorStops(gradient: CanvasGradient, colors: string[]): CanvasGradient {
  colors.forEach((color, index) => gradient.addColorStop(index / (colors.length - 1), color));
  return gradient;
}

export function createVerticalGradient(
  scene: Scene,
  top: number,
  bottom: number,
  colors: string[],
) {
  return addColorStops(scene.context.createLinearGradient(0, top, 0, bottom), colors);
}

export function createPolygon(points: Point[]): Path2D {
  const path = new Path2D();
  for (const point of points) path.lineTo(...point);
  return path;
}

export function fillPolygon({ context }: Scene, points: Point[], fill: string | CanvasGradient) {
  context.fillStyle = fill;
  context.fill(createPolygon(points));
}

export function fillEllipse({ context }: Scene, center: Point, radii: Point, fill: string) {
  context.fillStyle = fill;
  context.beginPath();
  context.ellipse(...center, ...radii, 0, 0, 2 * Math.PI);
  context.fill();
}

/** An ellipse that fades from `alpha` at its centre to nothing at its edge. */
export function fillGlow(scene: Scene, center: Point, radii: Point, color: string, alpha: number) {
  const { context } = scene;
  const colors = [1, 0.62, 0.28, 0.08, 0].map((share) => applyAlpha(color, alpha * share));
  context.save();
  context.translate(...center);
  context.scale(...radii);
  context.fillStyle = addColorStops(context.createRadialGradient(0, 0, 0, 0, 0, 1), colors);
  context.fillRect(-1, -1, 2, 2);
  context.restore();
}

/** Fills SVG path data, scaled about its origin and moved to `position`. */
export function fillSvgPath(
  scene: Scene,
  data: string,
  position: Point,
  scale: number,
  fill: string,
) {
  const path = new Path2D();
  path.addPath(new Path2D(data), new DOMMatrix().translate(...position).scale(scale));
  scene.context.fillStyle = fill;
  scene.context.fill(path);
}
